import { formatPhone, matchesNumberingPlan, normalizePhone } from '@nearwell/shared';
import { t } from 'i18next';

import { getUserRegion } from './i18n';

/** Shows how `text` is read, where its country is assumed or it looks mistyped. */
export function getPhoneHint(text: string): string | undefined {
  const phone = normalizePhone(text, getUserRegion());
  if (phone === null) return undefined;

  const values = { phone: formatPhone(phone) };
  if (!matchesNumberingPlan(phone)) return t('common.phoneHints.unusual', values);
  return text.includes('+') ? undefined : t('common.phoneHints.assumedCountry', values);
}
