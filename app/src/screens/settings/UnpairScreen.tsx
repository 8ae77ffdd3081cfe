import { zodResolver } from '@hookform/resolvers/zod';
import { isSameName, unpairRequestSchema } from '@nearwell/shared';
import type { ApiErrorCode } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FactList } from '../../components/FactList';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useExitDevice } from '../../hooks/useExitDevice';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useUnpairDevice } from '../../queries/devices';

export function UnpairScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: deviceId, wearerName: name } = useCurrentDevice();
  const confirmationSchema = unpairRequestSchema.refine(
    ({ wearerName }) => isSameName(wearerName, name),
    {
      error: 'wearer_name_mismatch' satisfies ApiErrorCode,
      path: ['wearerName'],
    },
  );
  const form = useForm({
    resolver: zodResolver(confirmationSchema),
    defaultValues: { wearerName: '' },
  });
  const unpairing = useUnpairDevice(deviceId);
  const { submitForm, formError } = useFormSubmission(form, unpairing, {
    wearer_name_mismatch: 'wearerName',
  });
  useExitDevice(unpairing.isSuccess, t('settings.unpair.done'));

  return (
    <FormScreen
      title={t('settings.unpair.title')}
      subtitle={name}
      error={formError}
      offlineText={t('settings.unpair.offline')}
      actions={
        <Button
          variant="danger"
          icon="link-off"
          label={t('settings.unpair.action')}
          isLoading={unpairing.isPending}
          onPress={submitForm}
        />
      }
    >
      <Notice
        icon="warning"
        tone="danger"
        title={t('settings.unpair.warning')}
        message={t('settings.unpair.warningHint', { name })}
      />
      <Section title={t('settings.unpair.deleted')}>
        <FactList
          facts={[
            { icon: 'route', text: t('settings.unpair.history') },
            { icon: 'share-location', text: t('settings.unpair.zones') },
            { icon: 'call', text: t('settings.unpair.numbers') },
            { icon: 'person', text: t('settings.unpair.profile') },
          ]}
          iconColor="textSecondary"
        />
      </Section>
      <AppText variant="label">{t('settings.unpair.confirm', { name })}</AppText>
      <FormField
        control={form.control}
        name="wearerName"
        kind="name"
        label={t('settings.unpair.nameLabel')}
        autoComplete="off"
        returnKeyType="done"
      />
    </FormScreen>
  );
}
