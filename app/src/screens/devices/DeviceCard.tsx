import { capitalizeFirstLetter, FIX_STALE_AFTER_MS, formatPosition } from '@nearwell/shared';
import type { Device } from '@nearwell/shared';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BatteryChip } from '../../components/BatteryChip';
import { Card } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import type { ChipProps } from '../../components/Chip';
import { EmergencyStrip } from '../../components/EmergencyStrip';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { WearerAvatar } from '../../components/WearerAvatar';
import { hasLivePosition } from '../../domain/deviceStatus';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useServerNow } from '../../hooks/useNow';
import { formatAge, formatElapsed, formatShortDateTime } from '../../localization/formatTime';
import { getLocale } from '../../localization/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useDeviceEmergencies } from '../../queries/alerts';
import { radii, spacing } from '../../styles/layout';

export function DeviceCard({ device }: { device: Device }): ReactElement {
  const navigation = useAppNavigation();
  const nowMs = useServerNow();
  const isSmallScreen = useIsSmallScreen();
  const emergencies = useDeviceEmergencies(device.id);

  const { wearerName, batteryPct, openAlertCount } = device;
  const positionText = getPositionText(device, nowMs);
  const connectionChip = getConnectionChip(device, nowMs);
  const openAlertsText = openAlertCount > 0 && t('common.openAlerts', { count: openAlertCount });
  const batteryText = batteryPct !== null && t('devices.battery', { batteryPct });
  const labelParts = [wearerName, positionText, connectionChip.text, batteryText, openAlertsText];

  return (
    <Card>
      <View style={styles.strips}>
        {emergencies.map((alert) => (
          <EmergencyStrip key={alert.id} alert={alert} style={styles.strip} />
        ))}
      </View>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Device', { deviceId: device.id })}
        style={styles.body}
      >
        <View style={styles.identity}>
          <WearerAvatar device={device} size={isSmallScreen ? 44 : 56} isMuted={!device.online} />
          <View style={styles.texts}>
            <AppText variant={isSmallScreen ? 'label' : 'subheading'}>{wearerName}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {positionText}
            </AppText>
          </View>
          <View aria-hidden>
            {openAlertCount > 0 ? (
              <Chip icon="notifications" tone="danger" text={String(openAlertCount)} />
            ) : (
              <Icon name="chevron-right" color="textSecondary" />
            )}
          </View>
        </View>
        <ChipRow>
          <Chip {...connectionChip} />
          <BatteryChip batteryPct={batteryPct} />
        </ChipRow>
      </Touchable>
    </Card>
  );
}

function getPositionText(device: Device, nowMs: number): string {
  if (!device.positionDescription) return t('devices.waitingForPosition');

  const position = formatPosition(device.positionDescription, getLocale());
  if (!hasLivePosition(device, nowMs)) return t('devices.lastKnownPosition', { position });
  if (!device.inZoneSince) return capitalizeFirstLetter(position);
  const time = formatShortDateTime(device.inZoneSince, nowMs);
  return capitalizeFirstLetter(t('devices.inZoneSince', { position, time }));
}

function getConnectionChip({ online, lastSeenAt }: Device, nowMs: number): ChipProps {
  if (!lastSeenAt) return { icon: 'hourglass-empty', text: t('devices.neverConnected') };

  const silenceMs = nowMs - Date.parse(lastSeenAt);
  if (!online) {
    return {
      icon: 'sensors-off',
      text: t('devices.offlineFor', { elapsed: formatElapsed(silenceMs) }),
    };
  }
  const age = formatAge(lastSeenAt, nowMs);
  const tone = silenceMs <= FIX_STALE_AFTER_MS ? 'primary' : 'neutral';
  return { icon: 'schedule', tone, text: age };
}

const styles = StyleSheet.create({
  strips: { overflow: 'hidden', borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  strip: { borderRadius: 0 },
  body: { gap: spacing.md, padding: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
