import { describe, expect, it } from 'vitest';

import { getNextReminderAt, openEmergency } from './reminders';
import { buildEmergency, getTimeAtMinute, START_TIME } from './testFactories';

describe('getNextReminderAt', () => {
  it.each([
    [0, 1],
    [1, 2],
    [7.5, 8],
    [9, 10],
    [10, 15],
    [23, 25],
    [55, 60],
  ])('at minute %d returns minute %d', (minute, expectedMinute) => {
    const nextReminderAt = getNextReminderAt(START_TIME, getTimeAtMinute(minute));

    expect(nextReminderAt).toEqual(getTimeAtMinute(expectedMinute));
  });

  it('returns null after an hour', () => {
    expect(getNextReminderAt(START_TIME, getTimeAtMinute(60))).toBeNull();
  });
});

describe('openEmergency', () => {
  it('starts the reminders of a fall that opens late from its opening', () => {
    const fall = buildEmergency({ type: 'fall', state: 'pending' });

    expect(openEmergency(fall, getTimeAtMinute(120))).toMatchObject({
      state: 'open',
      nextReminderAt: getTimeAtMinute(121),
    });
  });
});
