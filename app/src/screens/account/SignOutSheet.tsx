import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useSignOut } from '../../queries/auth';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.confirm')}
      cancelLabel={t('account.signOut.cancel')}
      offlineText={t('account.signOut.reconnect')}
      mutation={signOut}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
}
