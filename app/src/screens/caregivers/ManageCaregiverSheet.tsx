import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { showSuccessToast } from '../../components/toast';
import { useAfterSuccess } from '../../hooks/useAfterSuccess';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useAppNavigation } from '../../navigation/routes';
import { useRemoveMembership, useTransferOwnership } from '../../queries/members';
import type { Caregiver } from '../../queries/members';

interface CaregiverSheetProps {
  caregiver: Caregiver;
  onClose: () => void;
}

/** The owner's actions on a member. Each leads to a confirmation. */
export function ManageCaregiverSheet({ caregiver, onClose }: CaregiverSheetProps): ReactElement {
  const { t } = useTranslation();
  const [action, setAction] = useState<'transfer' | 'remove'>();

  if (action === 'transfer') return <TransferSheet caregiver={caregiver} onClose={onClose} />;
  if (action === 'remove') return <RemovalSheet caregiver={caregiver} onClose={onClose} />;
  return (
    <Sheet title={caregiver.displayName} message={caregiver.invitedEmail} onClose={onClose}>
      <Button
        variant="tonal"
        icon="verified-user"
        label={t('caregivers.transfer.action')}
        onPress={() => setAction('transfer')}
      />
      <Button
        variant="danger"
        icon="person-remove"
        label={t('caregivers.remove.action')}
        onPress={() => setAction('remove')}
      />
      <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

function TransferSheet({ caregiver, onClose }: CaregiverSheetProps): ReactElement {
  const { t } = useTranslation();
  const { deviceId, accountId, displayName: name } = caregiver;
  const transfer = useTransferOwnership(deviceId);

  useAfterSuccess(transfer.isSuccess, () => {
    showSuccessToast(t('caregivers.transfer.done', { name }));
    onClose();
  });

  return (
    <ConfirmSheet
      title={t('caregivers.transfer.title', { name })}
      message={t('caregivers.transfer.message', { name })}
      confirmLabel={t('caregivers.transfer.confirm')}
      confirmVariant="primary"
      mutation={transfer}
      offlineText={t('caregivers.offline')}
      onConfirm={() => transfer.mutate({ accountId })}
      onClose={onClose}
    />
  );
}

function RemovalSheet({ caregiver, onClose }: CaregiverSheetProps): ReactElement {
  const { t } = useTranslation();
  const { wearerName } = useCurrentDevice();
  const removal = useRemoveMembership(caregiver);

  if (removal.isSuccess) return <ReviewNumbersSheet caregiver={caregiver} onClose={onClose} />;
  return (
    <ConfirmSheet
      title={t('caregivers.remove.title', { name: caregiver.displayName })}
      message={t('caregivers.remove.message', { wearerName })}
      confirmLabel={t('caregivers.remove.confirm')}
      mutation={removal}
      offlineText={t('caregivers.offline')}
      onConfirm={() => removal.mutate()}
      onClose={onClose}
    />
  );
}

/** Stays open behind Auto-answer, so that on return it still leads to the SOS numbers. */
function ReviewNumbersSheet({ caregiver, onClose }: CaregiverSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Sheet
      title={t('caregivers.review.title')}
      message={t('caregivers.review.message', { name: caregiver.displayName })}
      onClose={onClose}
    >
      <Button
        variant="tonal"
        icon="phone-callback"
        label={t('caregivers.review.autoAnswer')}
        onPress={() => navigation.navigate('AutoAnswer')}
      />
      <Button
        variant="tonal"
        icon="phone-forwarded"
        label={t('caregivers.review.sos')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Settings' })}
      />
      <Button variant="outline" label={t('caregivers.review.done')} onPress={onClose} />
    </Sheet>
  );
}
