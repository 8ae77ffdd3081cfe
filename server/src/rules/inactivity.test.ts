import { describe, expect, it } from 'vitest';

import { isInactivityDue } from './inactivity';
import { buildDevice, buildRule, getTimeAtMinute } from './testFactories';

const rule = buildRule({ type: 'inactivity', minutes: 60, zoneIds: [] });
const device = buildDevice();

describe('isInactivityDue', () => {
  const start = getTimeAtMinute(10);

  describe.each([
    ['the last movement', rule, { ...device, lastMovedAt: start }],
    ['enabling the rule', { ...rule, enabledAt: start }, device],
    ['coming back online', rule, { ...device, onlineSince: start }],
  ])('counting from %s', (_name, countingRule, countingDevice) => {
    it('is due after 60 minutes', () => {
      expect(isInactivityDue(countingRule, countingDevice, getTimeAtMinute(70))).toBe(true);
    });

    it('is not due after 59 minutes', () => {
      expect(isInactivityDue(countingRule, countingDevice, getTimeAtMinute(69))).toBe(false);
    });
  });

  it('is not due again once it has fired', () => {
    const firedRule = { ...rule, firedAt: getTimeAtMinute(60) };

    expect(isInactivityDue(firedRule, device, getTimeAtMinute(600))).toBe(false);
  });

  it.each([
    ['2027-03-02T07:59+01:00', false],
    ['2027-03-02T08:59+01:00', false],
    ['2027-03-02T09:00+01:00', true],
    ['2027-03-02T21:59+01:00', true],
    ['2027-03-02T22:00+01:00', false],
  ])('with active hours 08:00 to 22:00, at %s is %s', (time, expected) => {
    const dayRule = { ...rule, activeFrom: '08:00', activeTo: '22:00' };

    expect(isInactivityDue(dayRule, device, new Date(time))).toBe(expected);
  });

  it.each([
    ['2027-03-02T12:00+01:00', false],
    ['2027-03-02T23:45+01:00', false],
    ['2027-03-03T00:29+01:00', false],
    ['2027-03-03T00:30+01:00', true],
    ['2027-03-03T05:59+01:00', true],
    ['2027-03-03T06:00+01:00', false],
  ])('with active hours 23:30 to 06:00, at %s is %s', (time, expected) => {
    const nightRule = { ...rule, activeFrom: '23:30', activeTo: '06:00' };

    expect(isInactivityDue(nightRule, device, new Date(time))).toBe(expected);
  });

  it.each([
    ['2027-03-28T03:29+02:00', false],
    ['2027-03-28T03:30+02:00', true],
  ])('does not count the hour that daylight saving skips: at %s is %s', (time, expected) => {
    const nightRule = { ...rule, activeFrom: '01:30', activeTo: '06:00' };

    expect(isInactivityDue(nightRule, device, new Date(time))).toBe(expected);
  });
});
