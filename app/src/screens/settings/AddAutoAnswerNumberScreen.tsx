import { zodResolver } from '@hookform/resolvers/zod';
import { createPhoneSchema } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { upsertEntry } from './listEdits';
import { rejectDuplicatePhone } from './rejectDuplicatePhone';
import { AUTO_ANSWER_LIST } from '../../api/endpoints/phoneLists';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { useAfterSuccess } from '../../hooks/useAfterSuccess';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { getUserRegion } from '../../localization/i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useEditPhoneList, usePhoneList } from '../../queries/phoneLists';

export function AddAutoAnswerNumberScreen({
  navigation,
}: ScreenProps<'AddAutoAnswerNumber'>): ReactElement {
  const { t } = useTranslation();
  const device = useCurrentDevice();
  const allowedNumbers = usePhoneList(device.id, AUTO_ANSWER_LIST).data ?? [];
  const entrySchema = z.object({ phone: createPhoneSchema(getUserRegion()) });
  const form = useForm({
    resolver: zodResolver(rejectDuplicatePhone(entrySchema, allowedNumbers)),
    defaultValues: { phone: '' },
  });
  const save = useEditPhoneList(device.id, AUTO_ANSWER_LIST);
  useAfterSuccess(save.isSuccess, () => navigation.goBack());

  const submitForm = form.handleSubmit((entry) =>
    save.mutate((entries) => upsertEntry(entries, entry)),
  );

  return (
    <FormScreen
      title={t('settings.autoAnswer.add')}
      subtitle={t('settings.autoAnswer.title')}
      error={save.error}
      actions={
        <Button
          label={t('settings.autoAnswer.addAction')}
          isLoading={save.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormField
        control={form.control}
        name="phone"
        kind="phone"
        label={t('settings.phoneLabel')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Notice
        icon="hearing"
        tone="primary"
        title={t('settings.autoAnswer.addWarning')}
        message={t('settings.autoAnswer.addWarningHint', { name: device.wearerName })}
      />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !save.isSuccess} />
    </FormScreen>
  );
}
