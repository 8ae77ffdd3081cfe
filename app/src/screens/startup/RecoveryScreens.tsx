import type { PropsWithChildren, ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { clearCacheStorage } from '../../queries/cacheStorage';
import { useServices } from '../../services/appServices';
import { endSession, restoreSession } from '../../session';

/** A locked keystore recovers by itself. One that cannot decrypt the token needs a new sign-in. */
export function KeystoreErrorScreen(): ReactElement {
  const { t } = useTranslation();
  const { tokenStorage } = useServices();
  return (
    <RecoveryLayout message={t('errors.recovery.keystore')}>
      <Button
        icon="refresh"
        label={t('common.tryAgain')}
        onPress={() => void restoreSession(tokenStorage)}
      />
      <Button
        variant="outline"
        label={t('errors.recovery.signInAgain')}
        onPress={() => void endSession(tokenStorage, { wasEndedByServer: false })}
      />
    </RecoveryLayout>
  );
}

/** Shown after a render error. The retry drops the cache, in case its data caused the error. */
export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RecoveryLayout message={t('errors.recovery.renderError')}>
      <Button
        icon="refresh"
        label={t('common.tryAgain')}
        onPress={() => void clearCacheStorage().finally(resetErrorBoundary)}
      />
    </RecoveryLayout>
  );
}

function RecoveryLayout({
  message,
  children,
}: PropsWithChildren<{ message: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          illustration="error-outline"
          tone="neutral"
          title={t('errors.recovery.title')}
          message={message}
        />
      </ScreenScrollView>
      <ScreenFooter>{children}</ScreenFooter>
    </Screen>
  );
}
