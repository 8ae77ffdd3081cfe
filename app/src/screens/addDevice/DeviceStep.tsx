import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PendantBackIllustration } from './PendantBackIllustration';
import { isDeviceRefusal, useStepNavigation } from './steps';
import type { StepProps } from './steps';
import { StepScreen } from './StepScreen';
import { FormField } from '../../components/FormField';
import { ScreenIntro } from '../../components/ScreenIntro';

export function DeviceStep({ draft: { deviceForm }, claim }: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStepNavigation();
  const refusal = isDeviceRefusal(claim.error) ? claim.error : null;

  const submitStep = deviceForm.handleSubmit(() => {
    if (refusal) claim.reset();
    navigation.navigate('WearerStep');
  });

  return (
    <StepScreen
      step="DeviceStep"
      renderIllustration={(height) => <PendantBackIllustration height={height} />}
      error={refusal}
      onSubmit={() => void submitStep()}
    >
      <ScreenIntro title={t('addDevice.device.title')} message={t('addDevice.device.message')} />
      <FormField
        control={deviceForm.control}
        name="imei"
        kind="digits"
        label={t('addDevice.device.imei')}
        returnKeyType="next"
        onSubmitEditing={() => deviceForm.setFocus('simNumber')}
      />
      <FormField
        control={deviceForm.control}
        name="simNumber"
        kind="phone"
        autoComplete="off"
        label={t('addDevice.device.simNumber')}
        hint={t('addDevice.device.simNumberHint')}
        returnKeyType="next"
        onSubmitEditing={() => void submitStep()}
      />
    </StepScreen>
  );
}
