/** Returns the latest of its arguments, ignoring null. */
export function getLatestDate(first: Date, ...others: (Date | null)[]): Date {
  return others.reduce<Date>(
    (latest, date) => (date && isAfter(date, latest) ? date : latest),
    first,
  );
}

export function getEarliestDate(first: Date, second: Date): Date {
  return isAfter(first, second) ? second : first;
}

/** Several times faster than `date > other`, which matters once per gateway message. */
function isAfter(date: Date, other: Date): boolean {
  return date.getTime() > other.getTime();
}
