import { timeZoneSchema } from '@nearwell/shared';
import { rawTimeZones } from '@vvo/tzdb';

type TimeZoneFormatter = (date: Date, timeZone: string) => string;

/** Returns the first name that this phone's time zone data has: an old one lacks "Europe/Kyiv". */
export function findSupportedTimeZone(ianaNames: readonly string[]): string | undefined {
  return ianaNames.find((name) => timeZoneSchema.safeParse(name).success);
}

/** Returns a function that formats a date with `options` in the en-GB locale. */
export function createTimeZoneFormatter(options: Intl.DateTimeFormatOptions): TimeZoneFormatter {
  // Constructing an Intl.DateTimeFormat takes milliseconds on Hermes, so each is built once.
  const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();
  return (date, timeZone) => {
    const format =
      formatsByTimeZone.get(timeZone) ??
      new Intl.DateTimeFormat('en-GB', { ...options, timeZone: resolveTimeZone(timeZone) });
    formatsByTimeZone.set(timeZone, format);
    return format.format(date);
  };
}

/** A device's `timeZone` comes from its owner's phone, and this phone may know it by another name. */
function resolveTimeZone(timeZone: string): string {
  const equivalentNames = rawTimeZones.find(({ group }) => group.includes(timeZone))?.group ?? [];
  return findSupportedTimeZone([timeZone, ...equivalentNames]) ?? timeZone;
}
