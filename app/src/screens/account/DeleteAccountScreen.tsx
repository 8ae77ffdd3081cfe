import { zodResolver } from '@hookform/resolvers/zod';
import { accountDeletionRequestSchema } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeletionBlocked } from './DeletionBlocked';
import { useBlockingDevices } from './useBlockingDevices';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Skeleton } from '../../components/Skeleton';
import { showSuccessToast } from '../../components/toast';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useDeleteAccount } from '../../queries/account';

const CONSEQUENCES = [
  { textKey: 'profile', icon: 'person' },
  { textKey: 'ownDevices', icon: 'link-off' },
  { textKey: 'sharedDevices', icon: 'group' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { blockingDevices, isLoading } = useBlockingDevices();

  if (!isLoading && blockingDevices.length === 0) return <DeletionForm />;
  return (
    <Screen>
      <ScreenHeader title={t('account.deletion.screenTitle')} />
      {isLoading ? (
        <ScreenScrollView>
          <Skeleton />
        </ScreenScrollView>
      ) : (
        <DeletionBlocked blockingDevices={blockingDevices} />
      )}
    </Screen>
  );
}

function DeletionForm(): ReactElement {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount(() => showSuccessToast(t('account.deletion.done')));
  const form = useForm({
    resolver: zodResolver(accountDeletionRequestSchema),
    defaultValues: { password: '' },
  });
  const { submitForm, formError } = useFormSubmission(form, deleteAccount, {
    wrong_password: 'password',
  });

  return (
    <FormScreen
      title={t('account.deletion.screenTitle')}
      error={formError}
      offlineText={t('account.deletion.reconnect')}
      actions={
        <Button
          variant="danger"
          label={t('account.deletion.action')}
          isLoading={deleteAccount.isPending}
          onPress={submitForm}
        />
      }
    >
      <Notice
        icon="warning"
        tone="danger"
        title={t('account.deletion.title')}
        message={t('account.deletion.message')}
      />
      <RowGroup>
        {CONSEQUENCES.map(({ textKey, icon }) => (
          <ListRow
            key={textKey}
            leading={<IconTile icon={icon} tone="neutral" />}
            title={t(`account.deletion.${textKey}.title`)}
            details={[t(`account.deletion.${textKey}.detail`)]}
          />
        ))}
      </RowGroup>
      {/* The return key does not submit: only the labelled button deletes. */}
      <FormField
        control={form.control}
        name="password"
        kind="currentPassword"
        label={t('auth.fields.password')}
        hint={t('account.deletion.passwordHint')}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
