import type { Alert, Fix } from '@nearwell/shared';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCameraRadiusM } from './cameraRadius';
import { getAlertPinTone } from '../../components/alertAppearance';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { hasLivePosition } from '../../domain/deviceStatus';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useFixCamera, useMapPin } from '../../hooks/useMapPin';
import { useServerNow } from '../../hooks/useNow';
import { useAppNavigation } from '../../navigation/routes';
import { useZones } from '../../queries/zones';
import { useServices } from '../../services/appServices';
import type { MapCamera } from '../../services/map';
import { radii, shadows, sizes, spacing } from '../../styles/layout';

const SMALL_SCREEN_CAMERA_RADIUS_M = 220;

interface WearerMapProps {
  fix: Fix;
  emergency: Alert | undefined;
  isSatellite: boolean;
  padding: { top: number; bottom: number };
}

/** The map follows the wearer until the user moves it, and again after a recentre. */
export function WearerMap({ fix, emergency, isSatellite, padding }: WearerMapProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { MapView } = useServices();
  const device = useCurrentDevice();
  const zones = useZones(device.id).data;

  const isLive = hasLivePosition(device, useServerNow());
  const liveTone = emergency ? getAlertPinTone(emergency) : 'live';
  const pin = useMapPin(device, fix, isLive ? liveTone : 'stale');

  const isSmallScreen = useIsSmallScreen();
  const fixCamera = useFixCamera(
    fix,
    isSmallScreen ? SMALL_SCREEN_CAMERA_RADIUS_M : getCameraRadiusM(fix, zones ?? []),
  );
  const [frozenCamera, setFrozenCamera] = useState<MapCamera | null>(null);
  // The copy makes a recentre move the map even though the fix has not changed.
  const camera = useMemo(() => frozenCamera ?? { ...fixCamera }, [frozenCamera, fixCamera]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        accessibilityLabel={t('liveMap.mapLabel', { name: device.wearerName })}
        camera={camera}
        padding={padding}
        pin={pin}
        zones={zones}
        isSatellite={isSatellite}
        isMuted={!device.online}
        onUserMove={() => setFrozenCamera(camera)}
      />
      <View style={[styles.controls, { bottom: padding.bottom }]}>
        <IconButton
          isFloating
          icon={frozenCamera ? 'center-focus-weak' : 'center-focus-strong'}
          color={frozenCamera ? 'text' : 'primary'}
          label={t('liveMap.recenter', { name: device.wearerName })}
          onPress={() => setFrozenCamera(null)}
        />
        {zones?.length === 0 && !emergency && (
          <Button
            variant="tonal"
            icon="add-home"
            label={t('liveMap.addHome')}
            onPress={() =>
              navigation.navigate('ZoneEditor', { suggestedName: t('liveMap.homeZoneName') })
            }
            style={styles.addHome}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  addHome: { ...shadows.floating, minHeight: sizes.touchTarget, borderRadius: radii.pill },
});
