import { MINUTE_MS } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from './Notice';
import { useIsSmallScreen } from '../hooks/useIsSmallScreen';
import { usePhoneNow } from '../hooks/useNow';
import { useEnablePush } from '../hooks/usePushRegistration';
import { formatElapsed } from '../localization/formatTime';
import { useHasEmergencyPollFailed } from '../queries/alerts';
import { useConnectionStore } from '../stores/connectionStore';
import { usePushStatusStore } from '../stores/pushStatusStore';
import { spacing } from '../styles/layout';

interface StatusBannersProps {
  /** The `dataUpdatedAt` of the screen's query, which the "Offline" banner shows as an age. */
  dataUpdatedAt: number;
}

/** The banners that warn of outdated data or missing alerts, inside the page margin. */
export function StatusBanners({ dataUpdatedAt }: StatusBannersProps): ReactElement | null {
  const { t } = useTranslation();
  const offlineHint = useIsSmallScreen() ? undefined : t('common.banners.alertsNotCheckedHint');
  const isOnline = useConnectionStore(({ status }) => status === 'online');
  const areAlertsOff = usePushStatusStore(({ status }) => status !== 'on' && status !== 'unknown');
  const hasEmergencyPollFailed = useHasEmergencyPollFailed();
  if (isOnline && !hasEmergencyPollFailed && !areAlertsOff) return null;
  return (
    <View aria-live="polite" style={styles.banners}>
      <ConnectionBanner dataUpdatedAt={dataUpdatedAt} offlineHint={offlineHint} />
      {isOnline && hasEmergencyPollFailed && <AlertsNotCheckedBanner />}
      {areAlertsOff && <AlertsOffBanner />}
    </View>
  );
}

export function ConnectionBanner({
  dataUpdatedAt,
  offlineHint,
}: StatusBannersProps & { offlineHint?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { status } = useConnectionStore();
  const ageMs = usePhoneNow() - dataUpdatedAt;

  if (status === 'online') return null;
  if (status === 'insecure') {
    return (
      <Notice
        icon="gpp-bad"
        tone="danger"
        title={t('errors.insecure')}
        message={t('common.banners.insecureHint')}
      />
    );
  }
  const age =
    ageMs < MINUTE_MS
      ? t('common.banners.updatedJustNow')
      : t('common.banners.updatedAgo', { elapsed: formatElapsed(ageMs) });
  const lines = [dataUpdatedAt > 0 && age, offlineHint].filter(Boolean);
  return (
    <Notice
      icon="cloud-off"
      tone="offline"
      title={t('common.banners.offline')}
      message={lines.length > 0 ? lines.join('\n') : undefined}
    />
  );
}

function AlertsNotCheckedBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="sync-problem"
      tone="warning"
      title={t('alerts.notChecked.title')}
      message={t('common.banners.alertsNotCheckedHint')}
    />
  );
}

function AlertsOffBanner(): ReactElement {
  const { t } = useTranslation();
  const { status } = usePushStatusStore();
  const enablePush = useEnablePush();
  const isUnavailable = status === 'unavailable';
  return (
    <Notice
      icon="notifications-off"
      tone="warning"
      title={t(status === 'silent' ? 'common.banners.alertsSilent' : 'common.banners.alertsOff')}
      message={isUnavailable ? t('common.banners.alertsUnavailable') : undefined}
      action={
        isUnavailable ? undefined : { label: t('common.banners.turnOn'), onPress: enablePush }
      }
    />
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
});
