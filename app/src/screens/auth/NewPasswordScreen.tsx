import { zodResolver } from '@hookform/resolvers/zod';
import { PASSWORD_MIN_LENGTH, resetConfirmationSchema } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { showSuccessToast } from '../../components/toast';
import { useAfterSuccess } from '../../hooks/useAfterSuccess';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { ScreenProps } from '../../navigation/routes';
import { useRequestResetCode, useResetPassword } from '../../queries/auth';

/** Takes the emailed code and the new password. */
export function NewPasswordScreen({ navigation, route }: ScreenProps<'NewPassword'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const requestCode = useRequestResetCode();
  const resetPassword = useResetPassword();
  const form = useForm({
    resolver: zodResolver(resetConfirmationSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const { submitForm, formError } = useFormSubmission(form, resetPassword, {
    invalid_code: 'code',
  });

  // A new session unmounts this screen, so this runs only when the sign-in has failed.
  useAfterSuccess(resetPassword.isSuccess, () => {
    showSuccessToast(t('auth.reset.done'));
    navigation.reset({
      index: 1,
      routes: [{ name: 'Welcome' }, { name: 'SignIn', params: { email } }],
    });
  });

  function handleCodeResent(): void {
    form.resetField('code');
    showSuccessToast(t('auth.reset.resent'));
  }

  return (
    <FormScreen
      title={t('auth.reset.screenTitle')}
      error={formError ?? requestCode.error}
      actions={
        <Button
          label={t('auth.reset.submit')}
          isLoading={resetPassword.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScreenIntro
        illustration="mark-email-read"
        title={t('auth.reset.sentTitle')}
        message={t('auth.reset.sentMessage', { email })}
      />
      <FormField
        control={form.control}
        name="code"
        kind="code"
        label={t('auth.fields.code')}
        hint={t('auth.reset.codeHint')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('auth.fields.newPassword')}
        hint={t('auth.fields.passwordHint', { minLength: PASSWORD_MIN_LENGTH })}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button
        variant="text"
        label={t('auth.reset.resend')}
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate({ email }, { onSuccess: handleCodeResent })}
      />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !resetPassword.isSuccess} />
    </FormScreen>
  );
}
