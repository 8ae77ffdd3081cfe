import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceOfflineNotice } from '../../components/DeviceOfflineNotice';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { useIsUpToDate } from '../../hooks/useIsUpToDate';
import type { AlertFilter } from '../../queries/alerts';

const FILTER_ICONS: Record<AlertFilter, IconName> = {
  all: 'notifications-none',
  open: 'done-all',
  emergencies: 'health-and-safety',
};

interface NoAlertsProps {
  filter: AlertFilter;
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'isError'>;
}

/** An empty list is an all-clear, so a cached one says that it could not be checked. */
export function NoAlerts({ filter, query }: NoAlertsProps): ReactElement {
  const { t } = useTranslation();
  const isUpToDate = useIsUpToDate(query.dataUpdatedAt);

  if (isUpToDate) {
    return (
      <>
        <DeviceOfflineNotice />
        <EmptyState
          illustration={FILTER_ICONS[filter]}
          title={t(`alerts.empty.${filter}.title`)}
          message={t(`alerts.empty.${filter}.message`)}
        />
      </>
    );
  }
  if (!query.isError) return <Skeleton />;
  return (
    <EmptyState
      illustration="cloud-off"
      tone="neutral"
      title={t('alerts.notChecked.title')}
      message={t('alerts.notChecked.message')}
    />
  );
}
