import { describe, expect, it } from 'vitest';

import {
  getDayInTimeZone,
  getMonthStart,
  isInHistory,
  listHistoryWeeks,
  listMonthWeeks,
} from './days';

describe('getDayInTimeZone', () => {
  it.each([
    ['Europe/Madrid', '2027-03-06'],
    ['America/Mexico_City', '2027-03-05'],
  ])('dates 23:30 UTC on 5 March in %s as %s', (timeZone, expectedDay) => {
    expect(getDayInTimeZone(Date.parse('2027-03-05T23:30:00Z'), timeZone)).toBe(expectedDay);
  });
});

describe('listHistoryWeeks', () => {
  const days = listHistoryWeeks('2027-03-05').flat();

  it('ends on today', () => {
    expect(days.at(-1)).toBe('2027-03-05');
  });

  it('has 90 days that are in the history', () => {
    expect(days.filter((day) => isInHistory(day, '2027-03-05'))).toHaveLength(90);
  });
});

describe('a month', () => {
  it('precedes January in the previous year', () => {
    expect(getMonthStart('2027-01-31', -1)).toBe('2026-12-01');
  });

  it.each([
    [0, '2027-08-01'],
    [1, '2027-07-26'],
  ])(
    'that starts on a Sunday, with first weekday %i, has weeks from %s',
    (firstWeekday, expectedDay) => {
      expect(listMonthWeeks('2027-08-01', firstWeekday).flat()[0]).toBe(expectedDay);
    },
  );
});
