import type { PhoneEntry } from '../../api/endpoints/phoneLists';

export function hasPhone(entries: readonly PhoneEntry[], phone: string | null): boolean {
  return entries.some((entry) => entry.phone === phone);
}

export function removeEntry<Entry extends PhoneEntry>(
  entries: Entry[],
  phone: string | undefined,
): Entry[] {
  return entries.filter((entry) => entry.phone !== phone);
}

/** Inserts `entry` at `index`, by default last. It replaces an entry with the same phone. */
export function upsertEntry<Entry extends PhoneEntry>(
  entries: Entry[],
  entry: Entry,
  index = entries.length,
): Entry[] {
  const otherEntries = removeEntry(entries, entry.phone);
  return [...otherEntries.slice(0, index), entry, ...otherEntries.slice(index)];
}

/** Returns `entries` unchanged when none has `phone`. */
export function moveEntry<Entry extends PhoneEntry>(
  entries: Entry[],
  phone: string,
  index: number,
): Entry[] {
  const movedEntry = entries.find((entry) => entry.phone === phone);
  return movedEntry ? upsertEntry(entries, movedEntry, index) : entries;
}
