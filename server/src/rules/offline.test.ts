import { describe, expect, it } from 'vitest';

import { evaluateSilence, isDeviceSilent, markSeen } from './offline';
import { buildDevice, getTimeAtMinute, START_TIME } from './testFactories';

const onlineDevice = buildDevice();
const offlineDevice = evaluateSilence(onlineDevice, getTimeAtMinute(30));

describe('isDeviceSilent', () => {
  it.each([
    [1, 29, false],
    [1, 30, true],
    [15, 44, false],
    [15, 45, true],
  ])('with a %i min interval, after %i min is %s', (positionIntervalMin, minute, expected) => {
    const device = buildDevice({ positionIntervalMin });

    expect(isDeviceSilent(device, getTimeAtMinute(minute))).toBe(expected);
  });

  it('is true for a device that has never reported', () => {
    expect(isDeviceSilent(buildDevice({ lastSeenAt: null }), START_TIME)).toBe(true);
  });
});

describe('markSeen', () => {
  it('changes only lastSeenAt of an online device', () => {
    const lastSeenAt = getTimeAtMinute(5);

    expect(markSeen(onlineDevice, lastSeenAt)).toEqual({ ...onlineDevice, lastSeenAt });
  });

  it('never moves lastSeenAt back', () => {
    expect(markSeen(onlineDevice, getTimeAtMinute(-1)).lastSeenAt).toEqual(START_TIME);
  });

  it('brings an offline device online and drops its pending push', () => {
    expect(markSeen(offlineDevice, getTimeAtMinute(40))).toMatchObject({
      onlineSince: getTimeAtMinute(40),
      offlineCheckAt: getTimeAtMinute(70),
      offlinePushAt: null,
    });
  });

  it('recognizes an outage that was never marked', () => {
    expect(markSeen(onlineDevice, getTimeAtMinute(40)).onlineSince).toEqual(getTimeAtMinute(40));
  });
});

describe('evaluateSilence', () => {
  it('marks a silent device offline with its push pending', () => {
    expect(evaluateSilence(onlineDevice, getTimeAtMinute(30))).toMatchObject({
      onlineSince: null,
      offlineCheckAt: null,
      offlinePushAt: getTimeAtMinute(30),
    });
  });

  it('schedules no second push for the same outage', () => {
    const notifiedDevice = { ...offlineDevice, offlinePushAt: null };

    expect(evaluateSilence(notifiedDevice, getTimeAtMinute(31)).offlinePushAt).toBeNull();
  });

  it('checks a reporting device again 30 minutes after its last message', () => {
    const device = buildDevice({ positionIntervalMin: 15, lastSeenAt: getTimeAtMinute(25) });

    expect(evaluateSilence(device, getTimeAtMinute(30)).offlineCheckAt).toEqual(
      getTimeAtMinute(55),
    );
  });

  it.each([
    [30, 31],
    [44.5, 45],
  ])('with a 45 min timeout, at minute %d checks again at minute %d', (minute, expectedMinute) => {
    const device = buildDevice({ positionIntervalMin: 15 });

    const { offlineCheckAt } = evaluateSilence(device, getTimeAtMinute(minute));

    expect(offlineCheckAt).toEqual(getTimeAtMinute(expectedMinute));
  });
});
