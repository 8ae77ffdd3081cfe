import { zodResolver } from '@hookform/resolvers/zod';
import { resetRequestSchema } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useAfterSuccess } from '../../hooks/useAfterSuccess';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { ScreenProps } from '../../navigation/routes';
import { useRequestResetCode } from '../../queries/auth';

/** Asks where to send the reset code. */
export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const requestCode = useRequestResetCode();
  const form = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: route.params.email },
  });
  const { submitForm, formError } = useFormSubmission(form, requestCode);

  useAfterSuccess(requestCode.isSuccess, () => {
    if (requestCode.variables) navigation.navigate('NewPassword', requestCode.variables);
    // The user can come back to correct the email.
    requestCode.reset();
  });

  return (
    <FormScreen
      title={t('auth.reset.screenTitle')}
      error={formError}
      offlineText={t('auth.reconnect')}
      actions={
        <Button
          label={t('auth.reset.sendCode')}
          isLoading={requestCode.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScreenIntro
        illustration="lock-reset"
        title={t('auth.reset.requestTitle')}
        message={t('auth.reset.requestMessage')}
      />
      <FormField
        control={form.control}
        name="email"
        kind="username"
        label={t('auth.fields.email')}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
