/** Returns the latest of its arguments, ignoring null. */
export function getLatestDate(first: Date, ...others: (Date | null)[]): Date {
  return others.reduce<Date>((latest, date) => (date && date > latest ? date : latest), first);
}

export function getEarliestDate(first: Date, second: Date): Date {
  return second < first ? second : first;
}
