/** Returns the entries that an INSERT … ON CONFLICT DO NOTHING skipped, given the keys it returned. */
export function findDuplicates<Entry>(
  entries: readonly Entry[],
  insertedKeys: readonly string[],
  getKey: (entry: Entry) => string,
): Entry[] {
  if (insertedKeys.length === entries.length) return [];

  const unmatchedKeys = new Set(insertedKeys);
  // `delete` is true only for the first entry with an inserted key.
  return entries.filter((entry) => !unmatchedKeys.delete(getKey(entry)));
}
