import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PendantBackIllustration } from './PendantBackIllustration';
import { isDeviceRefusal, useStepNavigation } from './steps';
import type { StepProps } from './steps';
import { StepScreen } from './StepScreen';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useDevices } from '../../queries/devices';

export function DeviceStep({ draft: { deviceForm }, claim }: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStepNavigation();
  const refusal = isDeviceRefusal(claim.error) ? claim.error : null;
  // The retry of a claim whose response was lost is refused like a stranger's.
  const listedDevice = useDevices().data?.find(({ imei }) => imei === claim.variables?.imei);
  const isOwnDevice = refusal !== null && listedDevice?.role === 'owner';

  const submitStep = deviceForm.handleSubmit(() => {
    if (refusal) claim.reset();
    navigation.navigate('WearerStep');
  });

  return (
    <StepScreen
      step="DeviceStep"
      renderIllustration={(height) => <PendantBackIllustration height={height} />}
      error={isOwnDevice ? null : refusal}
      onSubmit={() => void submitStep()}
    >
      <ScreenIntro title={t('addDevice.device.title')} message={t('addDevice.device.message')} />
      {isOwnDevice && (
        <Notice
          icon="check-circle"
          tone="primary"
          title={t('addDevice.device.alreadyAdded')}
          message={t('addDevice.device.alreadyAddedHint')}
        />
      )}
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
