import { describe, expect, it } from 'vitest';

import { toTimeOfDay } from './activeHours';

describe('toTimeOfDay', () => {
  it.each([
    [510, '08:30'],
    [-30, '23:30'],
    [1440, '00:00'],
  ])('formats minute %i as %s', (minuteOfDay, expected) => {
    expect(toTimeOfDay(minuteOfDay)).toBe(expected);
  });
});
