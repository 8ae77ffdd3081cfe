import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getLiveMapLayout } from './liveMapLayout';
import { StatusSheet } from './StatusSheet';
import { WaitingBackdrop } from './WaitingBackdrop';
import { WearerMap } from './WearerMap';
import { CallDeviceButton } from '../../components/CallDeviceButton';
import { EmergencyStrip } from '../../components/EmergencyStrip';
import { IconButton } from '../../components/IconButton';
import { ScreenFooter } from '../../components/Screen';
import { StatusBanners } from '../../components/StatusBanners';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { useAppNavigation } from '../../navigation/routes';
import { useDeviceEmergencies } from '../../queries/alerts';
import { useDeviceUpdatedAt } from '../../queries/devices';
import { shadows, spacing } from '../../styles/layout';

export function LiveMapScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isSmallScreen = useIsSmallScreen();
  const device = useCurrentDevice();
  const dataUpdatedAt = useDeviceUpdatedAt(device.id);
  const emergencies = useDeviceEmergencies(device.id);
  const emergency = emergencies.find((alert) => alert.state === 'open') ?? emergencies[0];

  const [isSatellite, setIsSatellite] = useState(false);
  const [mapHeight, onMapLayout] = useLayoutHeight();
  const [overlayHeight, onOverlayLayout] = useLayoutHeight();
  const [statusHeight, onStatusLayout] = useLayoutHeight();
  const { collapsedHeight, expandedHeight, padding } = useMemo(
    () => getLiveMapLayout({ mapHeight, overlayHeight, statusHeight, isSmallScreen }),
    [mapHeight, overlayHeight, statusHeight, isSmallScreen],
  );

  return (
    <View style={styles.fill}>
      <View onLayout={onMapLayout} style={styles.fill}>
        {device.lastFix ? (
          <WearerMap
            fix={device.lastFix}
            emergency={emergency}
            isSatellite={isSatellite}
            padding={padding}
          />
        ) : (
          <WaitingBackdrop
            top={overlayHeight}
            height={mapHeight - overlayHeight - collapsedHeight}
          />
        )}

        <View
          onLayout={onOverlayLayout}
          style={[styles.overlay, isSmallScreen && styles.reversed, { paddingTop: insets.top }]}
        >
          <View style={styles.buttons}>
            <IconButton
              isFloating
              icon="arrow-back"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
            {device.lastFix && (
              <IconButton
                isFloating
                icon={isSatellite ? 'map' : 'layers'}
                label={isSatellite ? t('liveMap.showStreets') : t('liveMap.showSatellite')}
                onPress={() => setIsSatellite(!isSatellite)}
              />
            )}
          </View>
          {emergency && <EmergencyStrip alert={emergency} style={styles.strip} />}
          <StatusBanners dataUpdatedAt={dataUpdatedAt} />
        </View>

        <StatusSheet
          collapsedHeight={collapsedHeight}
          expandedHeight={expandedHeight}
          onStatusLayout={onStatusLayout}
        />
      </View>

      <ScreenFooter background="surface">
        <CallDeviceButton />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { pointerEvents: 'box-none' },
  reversed: { flexDirection: 'column-reverse' },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  strip: { ...shadows.floating, marginHorizontal: spacing.page, marginBottom: spacing.sm },
});
