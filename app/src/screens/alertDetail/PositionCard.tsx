import type { Alert } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';

import { getAlertPosition, getShareMessage } from './alertPosition';
import type { AlertPosition } from './alertPosition';
import { getAlertPinTone } from '../../components/alertAppearance';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/toast';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useFixCamera, useMapPin } from '../../hooks/useMapPin';
import { useServerNow } from '../../hooks/useNow';
import { replaceWithLiveMap } from '../../navigation/navigationRef';
import { useZones } from '../../queries/zones';
import { useServices } from '../../services/appServices';
import { radii, spacing } from '../../styles/layout';

const MAP_SIZE = { height: 256, radiusM: 170 };
const COMPACT_MAP_SIZE = { height: 168, radiusM: 85 };
/** Keeps the avatar bubble, which stands above the position, inside the map. */
const MAP_PADDING = { top: 44, bottom: 0 };

interface PositionCardProps {
  alert: Alert;
  /** Shortens the map, to leave room for a countdown or for emergency notes. */
  isCompact: boolean;
}

export function PositionCard({ alert, isCompact }: PositionCardProps): ReactElement {
  const { t } = useTranslation();
  const device = useCurrentDevice();
  const nowMs = useServerNow();
  const isSmallScreen = useIsSmallScreen();
  const position = getAlertPosition(alert, device, nowMs);

  if (!position) {
    return (
      <Card>
        <ListRow
          leading={<IconTile icon="location-off" tone="warning" />}
          title={t('alertDetail.position.missingTitle')}
          details={[t('alertDetail.position.missingMessage', { name: device.wearerName })]}
        />
      </Card>
    );
  }

  const message = getShareMessage(device.wearerName, position, nowMs);
  return (
    <Card>
      {/* Where the whole card may not fit, the words come before the map. */}
      <View style={[styles.content, isSmallScreen && styles.reversed]}>
        <PositionMap alert={alert} isCompact={isCompact} position={position} />
        <ListRow
          title={position.title}
          details={position.details}
          trailing={
            <IconButton
              icon="ios-share"
              color="primary"
              label={t('alertDetail.position.share')}
              onPress={() => void Share.share({ message }).catch(showErrorToast)}
            />
          }
        />
      </View>
    </Card>
  );
}

function PositionMap({
  alert,
  isCompact,
  position,
}: PositionCardProps & { position: AlertPosition }): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const device = useCurrentDevice();
  const zones = useZones(device.id).data;
  const pin = useMapPin(device, position.fix, position.isStale ? 'stale' : getAlertPinTone(alert));
  const { height, radiusM } = isCompact ? COMPACT_MAP_SIZE : MAP_SIZE;
  const camera = useFixCamera(position.fix, radiusM);

  return (
    <View style={{ height }}>
      <MapView
        isStatic
        accessibilityLabel={t('alertDetail.position.mapLabel')}
        camera={camera}
        padding={MAP_PADDING}
        pin={pin}
        zones={zones}
      />
      <View style={styles.mapButton}>
        <IconButton
          isFloating
          icon="open-in-full"
          label={t('alertDetail.position.openMap')}
          onPress={() => replaceWithLiveMap(device.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { overflow: 'hidden', borderRadius: radii.card },
  reversed: { flexDirection: 'column-reverse' },
  mapButton: { position: 'absolute', top: spacing.md, right: spacing.md },
});
