import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SosCallIllustration } from './SosCallIllustration';
import { isDeviceRefusal, useStepNavigation } from './steps';
import type { StepProps } from './steps';
import { StepScreen } from './StepScreen';
import { FormField } from '../../components/FormField';
import { ScreenIntro } from '../../components/ScreenIntro';

export function SosStep({ draft, claim }: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStepNavigation();
  const { sosForm, wearerForm } = draft;

  const submitStep = sosForm.handleSubmit(() => {
    if (!claim.isPending) claim.mutate(draft.buildClaim());
  });

  const isRefused = isDeviceRefusal(claim.error);
  useEffect(() => {
    if (isRefused) navigation.popTo('DeviceStep');
  }, [isRefused, navigation]);

  return (
    <StepScreen
      step="SosStep"
      renderIllustration={(height) => <SosCallIllustration height={height} />}
      error={isRefused ? null : claim.error}
      isSubmitting={claim.isPending}
      onSubmit={() => void submitStep()}
    >
      <ScreenIntro
        title={t('addDevice.sos.title')}
        message={t('addDevice.sos.message', { name: wearerForm.getValues('wearerName').trim() })}
      />
      <FormField
        control={sosForm.control}
        name="name"
        kind="name"
        label={t('addDevice.sos.name')}
        returnKeyType="next"
        onSubmitEditing={() => sosForm.setFocus('phone')}
      />
      <FormField
        control={sosForm.control}
        name="phone"
        kind="phone"
        label={t('addDevice.sos.phone')}
        hint={t('addDevice.sos.phoneHint')}
        returnKeyType="done"
        onSubmitEditing={() => void submitStep()}
      />
    </StepScreen>
  );
}
