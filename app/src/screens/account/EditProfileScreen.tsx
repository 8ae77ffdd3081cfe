import { zodResolver } from '@hookform/resolvers/zod';
import { accountUpdateSchema, createNullablePhoneSchema, formatPhone } from '@nearwell/shared';
import type { Account } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenIntro } from '../../components/ScreenIntro';
import { showSuccessToast } from '../../components/toast';
import { useAfterSuccess } from '../../hooks/useAfterSuccess';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { getUserRegion } from '../../localization/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useAccount, useUpdateAccount } from '../../queries/account';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const accountQuery = useAccount();
  if (accountQuery.data) return <ProfileForm account={accountQuery.data} />;
  return (
    <Screen>
      <ScreenHeader title={t('account.profile.edit')} />
      <QueryFallback query={accountQuery} />
    </Screen>
  );
}

function ProfileForm({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateAccount = useUpdateAccount();
  const form = useForm({
    resolver: zodResolver(
      accountUpdateSchema.extend({ phone: createNullablePhoneSchema(getUserRegion()) }),
    ),
    defaultValues: { displayName: account.displayName, phone: formatPhone(account.phone ?? '') },
  });
  const { isDirty, dirtyFields } = form.formState;
  const { submitForm, formError } = useFormSubmission(form, updateAccount);

  useAfterSuccess(updateAccount.isSuccess, () => {
    showSuccessToast(t('account.profile.saved'));
    navigation.goBack();
  });

  return (
    <FormScreen
      title={t('account.profile.edit')}
      error={formError}
      actions={
        <Button label={t('common.save')} isLoading={updateAccount.isPending} onPress={submitForm} />
      }
    >
      <ScreenIntro
        illustration={<Avatar name={account.displayName} size={88} />}
        title={account.displayName}
        message={account.email}
      />
      <FormField
        control={form.control}
        name="displayName"
        kind="name"
        autoComplete="name"
        label={t('auth.fields.name')}
        hint={t('account.profile.nameHint')}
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
      {dirtyFields.phone && (
        <Notice
          icon="info"
          tone="warning"
          title={t('account.profile.phoneChanged')}
          message={t('account.profile.phoneChangedHint')}
        />
      )}
      <DiscardGuard hasUnsavedChanges={isDirty && !updateAccount.isSuccess} />
    </FormScreen>
  );
}
