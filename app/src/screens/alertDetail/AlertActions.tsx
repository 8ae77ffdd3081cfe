import type { Alert } from '@nearwell/shared';
import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AcknowledgeButton } from './AcknowledgeButton';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { ButtonVariant } from '../../components/Button';
import { CallDeviceButton } from '../../components/CallDeviceButton';
import { FormStatus } from '../../components/FormStatus';
import { showSuccessToast } from '../../components/toast';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useDial } from '../../hooks/useDial';
import { isActiveEmergency, useOtherEmergencies } from '../../queries/alerts';
import type { Mutation } from '../../queries/queryClient';

interface AlertActionsProps {
  alert: Alert;
  acknowledgement: Mutation<Alert>;
}

export function AlertActions({ alert, acknowledgement }: AlertActionsProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = acknowledgement;
  const hasOtherEmergency = useOtherEmergencies(alert.id).length > 0;

  function confirmAcknowledgement(): void {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    // The next emergency is about to cover this screen, and could pass for a failed tap.
    if (hasOtherEmergency)
      showSuccessToast(t('alertDetail.acknowledgedFor', { name: alert.wearerName }));
  }

  return (
    <>
      {alert.state === 'open' && error && (
        <FormStatus error={error} consequence={t('alertDetail.notAcknowledged')} />
      )}
      {isActiveEmergency(alert) ? (
        <EmergencyCallButton variant={alert.state === 'pending' ? 'primary' : 'emergency'} />
      ) : (
        <CallDeviceButton />
      )}
      <AcknowledgeButton
        alert={alert}
        isLoading={isPending}
        onPress={() => mutate(undefined, { onSuccess: confirmAcknowledgement })}
      />
    </>
  );
}

/** Shows the auto-answer warning beside the button, so that the dialer is always one tap away. */
export function EmergencyCallButton({ variant }: { variant: ButtonVariant }): ReactElement {
  const { t } = useTranslation();
  const { autoAnswersCaller, simNumber } = useCurrentDevice();
  const dial = useDial();
  return (
    <>
      {!autoAnswersCaller && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t('call.notAllowed')}
        </AppText>
      )}
      <Button
        variant={variant}
        icon="call"
        label={autoAnswersCaller ? t('call.callDevice') : t('call.callAnyway')}
        onPress={() => dial(simNumber)}
      />
    </>
  );
}
