import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStepNavigation } from './steps';
import type { StepProps } from './steps';
import { StepScreen } from './StepScreen';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { PhotoField } from '../../components/PhotoField';
import { ScreenIntro } from '../../components/ScreenIntro';

export function WearerStep({ draft }: Pick<StepProps, 'draft'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useStepNavigation();
  const submitStep = draft.wearerForm.handleSubmit(() => navigation.navigate('SosStep'));

  return (
    <StepScreen step="WearerStep" onSubmit={() => void submitStep()}>
      <ScreenIntro title={t('addDevice.wearer.title')} message={t('addDevice.wearer.message')} />
      {/* The return key only closes the keyboard, which hides the photo and the notice. */}
      <FormField
        control={draft.wearerForm.control}
        name="wearerName"
        kind="name"
        label={t('addDevice.wearer.name')}
        returnKeyType="done"
      />
      <PhotoField localPhotoUri={draft.photo?.localPhotoUri} onChange={draft.setPhoto} />
      <Notice
        icon="forum"
        tone="primary"
        title={t('addDevice.wearer.consentTitle')}
        message={t('addDevice.wearer.consentMessage')}
      />
    </StepScreen>
  );
}
