import { formatDistance, isApproximatePosition } from '@nearwell/shared';
import type { PositionDescription } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getExplanation, getHeadline } from './statusTexts';
import type { StatusInput } from './statusTexts';
import { AppText } from '../../components/AppText';
import { BatteryChip } from '../../components/BatteryChip';
import { Chip, ChipRow } from '../../components/Chip';
import { WearerAvatar } from '../../components/WearerAvatar';
import { hasLivePosition } from '../../domain/deviceStatus';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useIsUpToDate } from '../../hooks/useIsUpToDate';
import { useServerNow } from '../../hooks/useNow';
import { formatAge } from '../../localization/formatTime';
import { getLocale } from '../../localization/i18n';
import { useDeviceEmergencies, useHasEmergencyPollFailed } from '../../queries/alerts';
import { useDeviceUpdatedAt } from '../../queries/devices';
import { spacing } from '../../styles/layout';
import type { TextVariant } from '../../styles/typography';

/** A longer headline is set in smaller type. */
const SHORT_HEADLINE_LENGTH = 32;

export function StatusSummary(): ReactElement {
  const device = useCurrentDevice();
  const nowMs = useServerNow();
  const isSmallScreen = useIsSmallScreen();
  const hasEmergencyPollFailed = useHasEmergencyPollFailed();
  const isUpToDate = useIsUpToDate(useDeviceUpdatedAt(device.id)) && !hasEmergencyPollFailed;
  const hasEmergency = useDeviceEmergencies(device.id).length > 0;

  const status = { device, nowMs, isUpToDate, hasEmergency };
  const { title, subtitle } = getHeadline(status);
  const explanation = getExplanation(status);

  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        {!isSmallScreen && <WearerAvatar device={device} size={52} />}
        <View style={styles.texts}>
          <AppText role="heading" variant={getHeadlineVariant(title, isSmallScreen)}>
            {title}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      {/* Where the sheet may not fit both, the warning of an offline device comes first. */}
      <View style={[styles.details, isSmallScreen && !device.online && styles.reversed]}>
        <StatusChips {...status} />
        {explanation !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {explanation}
          </AppText>
        )}
      </View>
    </View>
  );
}

function getHeadlineVariant(title: string, isSmallScreen: boolean): TextVariant {
  const isShort = title.length <= SHORT_HEADLINE_LENGTH;
  if (isSmallScreen) return isShort ? 'subheading' : 'label';
  return isShort ? 'heading' : 'subheading';
}

function StatusChips({ device, nowMs, isUpToDate }: StatusInput): ReactElement {
  const { t } = useTranslation();
  const { lastFix, lastSeenAt, online } = device;
  const age = lastFix && formatAge(lastFix.at, nowMs);
  return (
    <ChipRow>
      {!online && (
        <Chip
          icon="sensors-off"
          text={lastSeenAt ? t('devices.offline') : t('devices.neverConnected')}
        />
      )}
      {age !== null && (
        <Chip
          icon="schedule"
          tone={isUpToDate && hasLivePosition(device, nowMs) ? 'primary' : 'neutral'}
          text={age}
          label={t('liveMap.positionAge', { age })}
        />
      )}
      <BatteryChip batteryPct={device.batteryPct} />
      {online && lastFix && (
        <AccuracyChip accuracyM={lastFix.accuracyM} description={device.positionDescription} />
      )}
    </ChipRow>
  );
}

interface AccuracyChipProps {
  accuracyM: number;
  description: PositionDescription | null;
}

function AccuracyChip({ accuracyM, description }: AccuracyChipProps): ReactElement {
  const { t } = useTranslation();
  const distance = formatDistance(accuracyM, getLocale());
  return isApproximatePosition(description, accuracyM) ? (
    <Chip icon="gps-not-fixed" tone="warning" text={t('liveMap.approximate', { distance })} />
  ) : (
    <Chip icon="gps-fixed" text={t('common.status.accuracy', { distance })} />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: 2 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  details: { gap: spacing.md },
  reversed: { flexDirection: 'column-reverse' },
});
