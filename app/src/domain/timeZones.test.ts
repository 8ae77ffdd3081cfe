import { afterEach, describe, expect, it, vi } from 'vitest';

import { createTimeZoneFormatter } from './timeZones';

/** Makes Intl reject `missingTimeZone`, as a phone with old time zone data does. */
function stubIntlWithout(missingTimeZone: string) {
  class DateTimeFormat extends Intl.DateTimeFormat {
    constructor(locale: string, options: Intl.DateTimeFormatOptions) {
      if (options.timeZone === missingTimeZone) {
        throw new RangeError(`Invalid time zone specified: ${missingTimeZone}`);
      }
      super(locale, options);
    }
  }
  vi.stubGlobal('Intl', { DateTimeFormat });
}

afterEach(() => vi.unstubAllGlobals());

describe('createTimeZoneFormatter', () => {
  it('uses an equivalent name for a time zone that the phone lacks', () => {
    stubIntlWithout('Europe/Kyiv');
    const formatHour = createTimeZoneFormatter({ hour: '2-digit' });

    expect(formatHour(new Date('2027-03-05T10:00:00Z'), 'Europe/Kyiv')).toBe('12');
  });
});
