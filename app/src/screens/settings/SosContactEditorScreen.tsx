import { zodResolver } from '@hookform/resolvers/zod';
import { createSosContactInputSchema, formatPhone } from '@nearwell/shared';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CaregiverSuggestions } from './CaregiverSuggestions';
import { removeEntry, upsertEntry } from './listEdits';
import { rejectDuplicatePhone } from './rejectDuplicatePhone';
import { SegmentedControl } from './SegmentedControl';
import { useAutoAnswerWarning } from './useAutoAnswerWarning';
import { SOS_LIST } from '../../api/endpoints/phoneLists';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useAfterSuccess } from '../../hooks/useAfterSuccess';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { getUserRegion } from '../../localization/i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useEditPhoneList, usePhoneList } from '../../queries/phoneLists';

const ORDINALS = ['first', 'second', 'third'] as const;

export function SosContactEditorScreen({
  navigation,
  route,
}: ScreenProps<'SosContactEditor'>): ReactElement {
  const { t } = useTranslation();
  const device = useCurrentDevice();
  // The list as it was on opening, so that the form does not change when a save updates the cache.
  const [contacts] = useState(usePhoneList(device.id, SOS_LIST, { isEnabled: false }).data ?? []);
  const contact = contacts.find(({ phone }) => phone === route.params.phone);
  const otherContacts = removeEntry(contacts, contact?.phone);
  const initialIndex = contact ? contacts.indexOf(contact) : contacts.length;

  const [callIndex, setCallIndex] = useState(initialIndex);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const form = useForm({
    resolver: zodResolver(
      rejectDuplicatePhone(createSosContactInputSchema(getUserRegion()), otherContacts),
    ),
    defaultValues: { name: contact?.name ?? '', phone: contact ? formatPhone(contact.phone) : '' },
  });
  const save = useEditPhoneList(device.id, SOS_LIST);
  const removal = useEditPhoneList(device.id, SOS_LIST);
  const isEdited = form.formState.isDirty || callIndex !== initialIndex;
  const isFinished = save.isSuccess || removal.isSuccess;
  const warnIfAutoAnswered = useAutoAnswerWarning();
  useAfterSuccess(isFinished, () => {
    const isStillListed = save.data?.some(({ phone }) => phone === contact?.phone);
    if (contact && !isStillListed) warnIfAutoAnswered(contact.phone);
    navigation.goBack();
  });

  const submitForm = form.handleSubmit((values) =>
    save.mutate((entries) => upsertEntry(removeEntry(entries, contact?.phone), values, callIndex)),
  );

  return (
    <FormScreen
      title={contact ? t('settings.sosEditor.editTitle') : t('settings.sosEditor.addTitle')}
      subtitle={device.wearerName}
      error={save.error}
      actions={
        <Button
          label={t('common.save')}
          isLoading={save.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <AppText color="textSecondary">{t('settings.sosEditor.intro')}</AppText>
      <FormField
        control={form.control}
        name="name"
        kind="name"
        label={t('settings.sosEditor.nameLabel')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormField
        control={form.control}
        name="phone"
        kind="phone"
        label={t('settings.phoneLabel')}
        returnKeyType="done"
      />
      {!contact && (
        <CaregiverSuggestions
          contacts={contacts}
          onSelect={(suggestion) => {
            form.setValue('name', suggestion.name, { shouldDirty: true, shouldValidate: true });
            form.setValue('phone', suggestion.phone, { shouldDirty: true, shouldValidate: true });
          }}
        />
      )}
      {otherContacts.length === 0 ? (
        <Notice
          icon="info-outline"
          tone="neutral"
          title={t('settings.sosEditor.lastNumber')}
          message={t('settings.sosEditor.lastNumberHint')}
        />
      ) : (
        <Section title={t('settings.sosEditor.order')} footnote={t('settings.sos.voicemail')}>
          <SegmentedControl
            label={t('settings.sosEditor.order')}
            options={ORDINALS.slice(0, otherContacts.length + 1).map((ordinal, index) => ({
              value: index,
              label: t(`settings.sosEditor.ordinals.${ordinal}`),
            }))}
            selectedValue={callIndex}
            onSelect={setCallIndex}
          />
        </Section>
      )}
      {contact && otherContacts.length > 0 && (
        <Button
          variant="dangerOutline"
          icon="delete-outline"
          label={t('settings.removeNumber')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {contact && isConfirmingRemoval && (
        <ConfirmSheet
          title={t('settings.sosEditor.removeTitle', { name: contact.name })}
          message={t('settings.sosEditor.removeMessage')}
          confirmLabel={t('settings.remove')}
          mutation={removal}
          onConfirm={() => removal.mutate((entries) => removeEntry(entries, contact.phone))}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={isEdited && !isFinished} />
    </FormScreen>
  );
}
