import { APPROXIMATE_ACCURACY_M } from '@nearwell/shared';
import type { Coordinates } from '@nearwell/shared';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CenterHint } from './CenterHint';
import { ZoneMap } from './ZoneMap';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { hasLivePosition } from '../../domain/deviceStatus';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { useServerNow } from '../../hooks/useNow';
import { useAppNavigation } from '../../navigation/routes';
import type { MapCamera } from '../../services/map';
import { radii, shadows, sizes, spacing } from '../../styles/layout';

interface ZoneEditorMapProps {
  camera: MapCamera;
  center: Coordinates | undefined;
  radiusM: number;
  hasCenterError: boolean;
  panelHeight: number;
  onSelectCenter: (center: Coordinates) => void;
}

/** The zone's circle on a full-screen map, with the controls that float over it. */
export function ZoneEditorMap({
  camera,
  center,
  radiusM,
  hasCenterError,
  panelHeight,
  onSelectCenter,
}: ZoneEditorMapProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isSmallScreen = useIsSmallScreen();
  const [topBarHeight, onTopBarLayout] = useLayoutHeight();
  const zones = useMemo(
    () => center && [{ id: 'draft', centerLat: center.lat, centerLng: center.lng, radiusM }],
    [center, radiusM],
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <ZoneMap
        accessibilityLabel={t('zones.editor.mapLabel')}
        camera={camera}
        padding={{ top: topBarHeight, bottom: panelHeight }}
        zones={zones}
        selectedPoint={center}
        onPress={() => Keyboard.dismiss()}
        onLongPress={onSelectCenter}
      />
      <View
        onLayout={onTopBarLayout}
        style={[styles.topBar, { paddingTop: insets.top + spacing.sm }]}
      >
        <IconButton
          isFloating
          icon="close"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <CenterHint hasCenter={center !== undefined} hasError={hasCenterError} />
      </View>
      <View style={[styles.bottomBar, { bottom: panelHeight }]}>
        <WearerPositionButton isLabelled={!center && !isSmallScreen} onSelect={onSelectCenter} />
      </View>
    </View>
  );
}

interface WearerPositionButtonProps {
  /** False where a label would cover the circle or most of the map. */
  isLabelled: boolean;
  onSelect: (position: Coordinates) => void;
}

function WearerPositionButton({
  isLabelled,
  onSelect,
}: WearerPositionButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const device = useCurrentDevice();
  const isLive = hasLivePosition(device, useServerNow());
  // A zone around an approximate fix could miss the wearer's real position altogether.
  if (!device.lastFix || device.lastFix.accuracyM > APPROXIMATE_ACCURACY_M) return null;

  const { lat, lng } = device.lastFix;
  const buttonProps = {
    icon: 'person-pin-circle',
    label: isLive ? t('zones.editor.useCurrentPosition') : t('zones.editor.useLastPosition'),
    onPress: () => onSelect({ lat, lng }),
  } as const;
  return isLabelled ? (
    <Button {...buttonProps} variant="tonal" style={styles.labelledButton} />
  ) : (
    <IconButton {...buttonProps} isFloating color="primary" />
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  bottomBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  labelledButton: { ...shadows.floating, minHeight: sizes.touchTarget, borderRadius: radii.pill },
});
