import { formatPhone, MINUTE_MS } from '@nearwell/shared';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/toast';
import { useServices } from '../services/appServices';

/** Returns a function that opens the dialer, or shows the number where there is no dialer. */
export function useDial(): (phone: string) => void {
  const { t } = useTranslation();
  const { dialer } = useServices();

  return (phone) => {
    dialer.dialNumber(phone).catch(() => {
      const message = t('call.dialElsewhere', { phone: formatPhone(phone) });
      showToast(
        { icon: 'phone-disabled', tone: 'danger', title: t('call.dialFailed'), message },
        MINUTE_MS,
      );
    });
  };
}
