/** Drops case, accents and punctuation, so that "dia" finds "Centro de día". */
export function normalizeForSearch(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').replace(/\p{P}/gu, ' ').trim().toLowerCase();
}
