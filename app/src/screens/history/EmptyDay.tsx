import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';

interface EmptyDayProps {
  dayName: string;
  /** The clock time up to which the day is known, unless all of it is. */
  cutoffTime: string | undefined;
}

export function EmptyDay({ dayName, cutoffTime }: EmptyDayProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="route"
        title={t('history.empty.title')}
        message={
          cutoffTime
            ? t('history.empty.messageUntil', { time: cutoffTime })
            : t('history.empty.message')
        }
      >
        <Chip icon="event" text={dayName} />
      </EmptyState>
    </ScreenScrollView>
  );
}
