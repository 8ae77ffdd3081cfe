import { zodResolver } from '@hookform/resolvers/zod';
import { signInRequestSchema } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Logo } from './Logo';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { ScreenProps } from '../../navigation/routes';
import { useSignIn } from '../../queries/auth';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const { submitForm, formError } = useFormSubmission(form, signIn, {
    invalid_credentials: 'password',
  });

  return (
    <FormScreen
      title={t('auth.signIn')}
      error={formError}
      offlineText={t('auth.reconnect')}
      actions={
        <Button label={t('auth.signIn')} isLoading={signIn.isPending} onPress={submitForm} />
      }
    >
      <ScreenIntro
        illustration={<Logo size={80} />}
        title={t('auth.signInForm.title')}
        message={t('auth.signInForm.message')}
      />
      <FormField
        control={form.control}
        name="email"
        kind="username"
        label={t('auth.fields.email')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        kind="currentPassword"
        label={t('auth.fields.password')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        variant="text"
        label={t('auth.signInForm.forgotPassword')}
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
      />
    </FormScreen>
  );
}
