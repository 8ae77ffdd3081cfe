import { zodResolver } from '@hookform/resolvers/zod';
import { inviteRequestSchema } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FactList } from '../../components/FactList';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { Section } from '../../components/Section';
import { showSuccessToast } from '../../components/toast';
import { useAfterSuccess } from '../../hooks/useAfterSuccess';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { ScreenProps } from '../../navigation/routes';
import { useInviteCaregiver } from '../../queries/members';

export function InviteCaregiverScreen({
  navigation,
}: ScreenProps<'InviteCaregiver'>): ReactElement {
  const { t } = useTranslation();
  const { id: deviceId, wearerName: name } = useCurrentDevice();
  const form = useForm({
    resolver: zodResolver(inviteRequestSchema),
    defaultValues: { email: '' },
  });
  const invitation = useInviteCaregiver(deviceId);
  const { submitForm, formError } = useFormSubmission(form, invitation, {
    already_member: 'email',
  });

  useAfterSuccess(invitation.isSuccess, () => {
    showSuccessToast(t('caregivers.invite.sent'));
    navigation.goBack();
  });

  return (
    <FormScreen
      title={t('caregivers.invite.title')}
      subtitle={name}
      error={formError}
      offlineText={t('caregivers.offline')}
      actions={
        <Button
          icon="send"
          label={t('caregivers.invite.send')}
          isLoading={invitation.isPending}
          onPress={submitForm}
        />
      }
    >
      <AppText color="textSecondary">{t('caregivers.invite.intro')}</AppText>
      <FormField
        control={form.control}
        name="email"
        kind="email"
        label={t('caregivers.invite.emailLabel')}
        // Autofill would offer the owner's own address.
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Section title={t('caregivers.invite.abilities')}>
        <FactList
          facts={[
            { icon: 'place', text: t('caregivers.invite.seePosition', { name }) },
            { icon: 'notifications', text: t('caregivers.invite.getAlerts') },
            { icon: 'share-location', text: t('caregivers.invite.editRules') },
          ]}
          iconColor="primary"
        />
      </Section>
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !invitation.isSuccess} />
    </FormScreen>
  );
}
