import { zodResolver } from '@hookform/resolvers/zod';
import {
  createNullablePhoneSchema,
  PASSWORD_MIN_LENGTH,
  signUpRequestSchema,
} from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Logo } from './Logo';
import { hasErrorCode } from '../../api/errors';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { getUserRegion } from '../../localization/i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useSignUp } from '../../queries/auth';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const form = useForm({
    resolver: zodResolver(
      signUpRequestSchema.extend({ phone: createNullablePhoneSchema(getUserRegion()) }),
    ),
    defaultValues: { displayName: '', email: '', phone: '', password: '' },
  });
  const { submitForm, formError } = useFormSubmission(form, signUp, { email_taken: 'email' });

  return (
    <FormScreen
      title={t('auth.createAccount')}
      error={formError}
      offlineText={t('auth.reconnect')}
      actions={
        <Button label={t('auth.createAccount')} isLoading={signUp.isPending} onPress={submitForm} />
      }
    >
      <ScreenIntro
        illustration={<Logo size={80} />}
        title={t('auth.signUpForm.title')}
        message={t('auth.signUpForm.message')}
      />
      <FormField
        control={form.control}
        name="displayName"
        kind="name"
        autoComplete="name"
        label={t('auth.fields.name')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormField
        control={form.control}
        name="email"
        kind="username"
        label={t('auth.fields.email')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      {hasErrorCode(signUp.error, 'email_taken') && (
        <Button
          variant="tonal"
          label={t('auth.signUpForm.signInInstead')}
          onPress={() => navigation.navigate('SignIn', { email: form.getValues('email') })}
        />
      )}
      <FormField
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('auth.fields.password')}
        hint={t('auth.fields.passwordHint', { minLength: PASSWORD_MIN_LENGTH })}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormField
        control={form.control}
        name="phone"
        kind="phone"
        label={t('auth.fields.phone')}
        hint={t('auth.fields.phoneHint')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty} />
    </FormScreen>
  );
}
