import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlertRow } from '../../components/AlertRow';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useIsUpToDate } from '../../hooks/useIsUpToDate';
import { useServerNow } from '../../hooks/useNow';
import { useAppNavigation } from '../../navigation/routes';
import { useAccount } from '../../queries/account';
import { useLatestAlerts } from '../../queries/alerts';
import { spacing } from '../../styles/layout';

const MAX_ROW_COUNT = 10;

export function TodaysAlerts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nowMs = useServerNow();
  const accountId = useAccount().data?.id;
  const { data = [], dataUpdatedAt, isError } = useLatestAlerts(useCurrentDevice().id);
  const isUpToDate = useIsUpToDate(dataUpdatedAt);
  const alerts = data
    .slice(0, MAX_ROW_COUNT)
    .filter((alert) => dayjs(alert.occurredAt).isSame(nowMs, 'day'));
  const uncheckedText = isError ? t('alerts.notChecked.title') : t('liveMap.checkingAlerts');

  return (
    <View>
      <AppText role="heading" variant="secondaryBold" color="textSecondary" style={styles.text}>
        {t('liveMap.todaysAlerts')}
      </AppText>
      {alerts.length === 0 && (
        <AppText style={styles.text}>
          {isUpToDate ? t('liveMap.noAlertsToday') : uncheckedText}
        </AppText>
      )}
      {alerts.map((alert) => (
        <View key={alert.id} style={styles.row}>
          <AlertRow alert={alert} accountId={accountId} />
          <Divider />
        </View>
      ))}
      <Button
        variant="text"
        label={t('alerts.showAll')}
        onPress={() => navigation.navigate('Alerts')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.page, paddingTop: spacing.xs },
  row: { paddingHorizontal: spacing.xs },
});
