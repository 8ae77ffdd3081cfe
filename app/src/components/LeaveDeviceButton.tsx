import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { useCurrentDevice } from '../hooks/useCurrentDevice';
import { useExitDevice } from '../hooks/useExitDevice';
import { useAccount } from '../queries/account';
import { useLeaveDevice, useMembers } from '../queries/members';

/** For a member only: the owner has to transfer or unpair the device. */
export function LeaveDeviceButton(): ReactElement | null {
  const { t } = useTranslation();
  const { id: deviceId, wearerName: name } = useCurrentDevice();
  const accountId = useAccount().data?.id;
  const ownMembership = useMembers(deviceId).data?.caregivers.find(
    (caregiver) => caregiver.accountId === accountId,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const leaving = useLeaveDevice();
  useExitDevice(leaving.isSuccess, t('caregivers.leave.done', { name }));

  if (!ownMembership) return null;
  return (
    <>
      <Button
        variant="dangerOutline"
        icon="logout"
        label={t('caregivers.leave.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('caregivers.leave.title', { name })}
          message={t('caregivers.leave.message')}
          confirmLabel={t('caregivers.leave.confirm')}
          mutation={leaving}
          offlineText={t('caregivers.offline')}
          onConfirm={() => leaving.mutate(ownMembership)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
