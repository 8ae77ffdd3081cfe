import { t } from 'i18next';

/** Spanish writes "y" as "e" before these: "e Inés" and "e Hilario", but "y Hierro". */
const I_SOUND_PATTERN = /^h?[ií](?![aeo])/i;

/** Returns "Laura, Marc and Rosa". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  const lastItem = items.at(-1) ?? '';
  if (items.length < 2) return lastItem;
  const key = I_SOUND_PATTERN.test(lastItem) ? 'common.listBeforeISound' : 'common.list';
  return t(key, { firstItems: items.slice(0, -1).join(', '), lastItem });
}
