import { zodResolver } from '@hookform/resolvers/zod';
import { inviteAcceptanceSchema } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOpenNewDevice } from './useOpenNewDevice';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useAccount } from '../../queries/account';
import { useAcceptInvite } from '../../queries/devices';

export function AcceptInviteScreen(): ReactElement {
  const { t } = useTranslation();
  const email = useAccount().data?.email ?? t('addDevice.invite.yourEmail');
  const acceptInvite = useAcceptInvite();
  const form = useForm({
    resolver: zodResolver(inviteAcceptanceSchema),
    defaultValues: { code: '' },
  });
  const { submitForm, formError } = useFormSubmission(form, acceptInvite, { invalid_code: 'code' });

  useOpenNewDevice(acceptInvite.data);

  return (
    <FormScreen
      title={t('addDevice.invite.screenTitle')}
      error={formError}
      offlineText={t('auth.reconnect')}
      actions={
        <Button
          label={t('addDevice.invite.submit')}
          isLoading={acceptInvite.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScreenIntro
        illustration="diversity-1"
        title={t('addDevice.invite.title')}
        message={t('addDevice.invite.message', { email })}
      />
      <FormField
        control={form.control}
        name="code"
        kind="code"
        label={t('auth.fields.code')}
        hint={t('addDevice.invite.codeHint')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !acceptInvite.isSuccess} />
    </FormScreen>
  );
}
