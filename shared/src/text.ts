export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Compares names regardless of case, spacing, Unicode form and apostrophe style. */
export function isSameName(typedName: string, expectedName: string): boolean {
  return normalizeName(typedName) === normalizeName(expectedName);
}

function normalizeName(name: string): string {
  // The iOS keyboard types U+2019 for an apostrophe; the Android keyboard types U+0027.
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').replace(/’/g, "'").toLowerCase();
}
