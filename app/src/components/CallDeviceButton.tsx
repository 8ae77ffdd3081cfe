import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { useCurrentDevice } from '../hooks/useCurrentDevice';
import { useDial } from '../hooks/useDial';
import { useAppNavigation } from '../navigation/routes';
import { useAccount } from '../queries/account';

interface AutoAnswerHelp {
  hint?: string;
  action?: { label: string; open: () => void };
}

/** Opens the dialer, after a warning if the device would not answer the caller by itself. */
export function CallDeviceButton(): ReactElement {
  const { t } = useTranslation();
  const device = useCurrentDevice();
  const dial = useDial();
  const { hint, action } = useAutoAnswerHelp();
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  function callDevice(): void {
    setIsWarningOpen(false);
    dial(device.simNumber);
  }

  return (
    <>
      <Button
        icon="call"
        label={t('call.callDevice')}
        onPress={device.autoAnswersCaller ? callDevice : () => setIsWarningOpen(true)}
      />
      {isWarningOpen && (
        <Sheet
          title={t('call.notAllowed')}
          message={[t('call.mustAnswer', { name: device.wearerName }), hint].join(' ')}
          onClose={() => setIsWarningOpen(false)}
        >
          <Button icon="call" label={t('call.callAnyway')} onPress={callDevice} />
          <Button
            variant="outline"
            label={action?.label ?? t('common.cancel')}
            onPress={() => {
              setIsWarningOpen(false);
              action?.open();
            }}
          />
        </Sheet>
      )}
    </>
  );
}

/** Returns how this caregiver gets onto the auto-answer list. */
function useAutoAnswerHelp(): AutoAnswerHelp {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: deviceId, role } = useCurrentDevice();
  const hasNoPhone = useAccount().data?.phone === null;

  if (hasNoPhone) {
    const open = (): void => navigation.navigate('EditProfile');
    return { hint: t('call.noPhone'), action: { label: t('call.addPhone'), open } };
  }
  if (role === 'owner') {
    const open = (): void => navigation.navigate('Device', { deviceId, screen: 'AutoAnswer' });
    return { action: { label: t('call.allowPhone'), open } };
  }
  return { hint: t('call.askOwner') };
}
