import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenScrollView } from './ScreenScrollView';
import { Skeleton } from './Skeleton';
import { getErrorText } from '../localization/errorTexts';

interface QueryFallbackProps extends PropsWithChildren {
  query: Pick<UseQueryResult, 'error'> & { refetch: () => Promise<unknown> };
}

/** The body of a screen whose query has no data: a skeleton, or the error with "Try again". */
export function QueryFallback({ query, children }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      {children}
      {query.error ? (
        <EmptyState
          illustration="cloud-off"
          tone="neutral"
          title={t('errors.loadFailed')}
          message={getErrorText(query.error, t('errors.checkConnection'))}
        >
          <Button
            variant="tonal"
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={() => void query.refetch()}
          />
        </EmptyState>
      ) : (
        <Skeleton />
      )}
    </ScreenScrollView>
  );
}
