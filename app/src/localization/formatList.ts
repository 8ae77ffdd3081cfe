import { t } from 'i18next';

/** Returns "Laura, Marc and Rosa". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  const lastItem = items.at(-1) ?? '';
  if (items.length < 2) return lastItem;
  return t('common.list', { firstItems: items.slice(0, -1).join(', '), lastItem });
}
