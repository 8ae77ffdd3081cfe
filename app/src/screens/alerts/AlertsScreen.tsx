import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, SectionList, StyleSheet, View } from 'react-native';

import { groupAlertsByDay } from './groupAlertsByDay';
import { NoAlerts } from './NoAlerts';
import { AlertRow } from '../../components/AlertRow';
import { AppText } from '../../components/AppText';
import { RowGroupItem } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { DeviceHeader } from '../../components/DeviceHeader';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { StatusBanners } from '../../components/StatusBanners';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useServerNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { formatDay } from '../../localization/formatTime';
import { useAccount } from '../../queries/account';
import { ALERT_FILTERS, useAlertList } from '../../queries/alerts';
import type { AlertFilter } from '../../queries/alerts';
import { spacing } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const nowMs = useServerNow();
  const accountId = useAccount().data?.id;
  const [filter, setFilter] = useState<AlertFilter>('all');
  const alertsQuery = useAlertList(useCurrentDevice().id, filter);
  const refreshControl = useRefreshControl(alertsQuery.refetch);

  function loadNextPage(): void {
    if (alertsQuery.hasNextPage && !alertsQuery.isFetchingNextPage)
      void alertsQuery.fetchNextPage();
  }

  return (
    <Screen>
      <DeviceHeader title={t('alerts.title')} />
      <StatusBanners dataUpdatedAt={alertsQuery.dataUpdatedAt} />
      <View style={styles.filters}>
        <ChoiceChips
          label={t('alerts.filterLabel')}
          options={ALERT_FILTERS.map((value) => ({ value, label: t(`alerts.filters.${value}`) }))}
          selectedValue={filter}
          onSelect={setFilter}
        />
      </View>
      {alertsQuery.data ? (
        <SectionList
          key={filter}
          sections={groupAlertsByDay(alertsQuery.data)}
          keyExtractor={(alert) => alert.id}
          renderSectionHeader={({ section }) => (
            <AppText
              role="heading"
              variant="secondaryBold"
              color="textSecondary"
              style={styles.day}
            >
              {formatDay(section.key, nowMs)}
            </AppText>
          )}
          renderItem={({ item, index, section }) => (
            <RowGroupItem index={index} rowCount={section.data.length}>
              <AlertRow alert={item} accountId={accountId} />
            </RowGroupItem>
          )}
          ListEmptyComponent={<NoAlerts filter={filter} query={alertsQuery} />}
          ListFooterComponent={
            alertsQuery.isFetchingNextPage ? (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.primary}
                style={styles.spinner}
              />
            ) : undefined
          }
          onEndReached={loadNextPage}
          stickySectionHeadersEnabled={false}
          refreshControl={refreshControl}
          contentContainerStyle={styles.list}
        />
      ) : (
        <QueryFallback query={alertsQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.page },
  list: { flexGrow: 1, paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
  day: { paddingHorizontal: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  spinner: { marginTop: spacing.lg },
});
