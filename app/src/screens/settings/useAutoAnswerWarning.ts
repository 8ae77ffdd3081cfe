import { formatPhone } from '@nearwell/shared';
import { useTranslation } from 'react-i18next';

import { AUTO_ANSWER_LIST } from '../../api/endpoints/phoneLists';
import { showToast } from '../../components/toast';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { usePhoneList } from '../../queries/phoneLists';

const TOAST_DURATION_MS = 10_000;

/**
 * Returns a function that warns when `formerSosPhone` is still on the auto-answer list. Pairing puts
 * the first SOS number on both lists.
 */
export function useAutoAnswerWarning(): (formerSosPhone: string) => void {
  const { t } = useTranslation();
  const allowedNumbers = usePhoneList(useCurrentDevice().id, AUTO_ANSWER_LIST).data ?? [];

  return (formerSosPhone) => {
    if (!allowedNumbers.some(({ phone }) => phone === formerSosPhone)) return;
    const title = t('settings.sosEditor.stillAutoAnswered', { phone: formatPhone(formerSosPhone) });
    const message = t('settings.sosEditor.stillAutoAnsweredHint');
    showToast({ icon: 'hearing', tone: 'warning', title, message }, TOAST_DURATION_MS);
  };
}
