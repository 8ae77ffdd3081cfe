import { describe, expect, it } from 'vitest';

import { recomputeExcursion, IDLE_RULE_STATE, scheduleDeadline, trackExcursion } from './outOfZone';
import { buildFix, buildRule, buildZone, getTimeAtMinute, START_TIME } from './testFactories';
import type { Presence } from './zone';

const idleRule = buildRule({ zoneIds: ['home', 'park'] });
const countingRule = { ...idleRule, outsideSince: START_TIME, deadlineAt: getTimeAtMinute(30) };
const firedRule = { ...countingRule, deadlineAt: null, firedAt: getTimeAtMinute(30) };

function buildPresences(home: Presence, park: Presence) {
  return new Map(Object.entries({ home, park }));
}

describe('trackExcursion', () => {
  it('starts when the wearer is outside all zones', () => {
    const rule = trackExcursion(idleRule, buildPresences('outside', 'outside'), getTimeAtMinute(5));

    expect(rule).toMatchObject({
      outsideSince: getTimeAtMinute(5),
      deadlineAt: getTimeAtMinute(35),
    });
  });

  it.each(['inside', 'unknown'] as const)('does not start while one zone is %s', (presence) => {
    expect(trackExcursion(idleRule, buildPresences('outside', presence), START_TIME)).toBe(
      idleRule,
    );
  });

  it('counts no time from before the rule was enabled', () => {
    const rule = trackExcursion(
      idleRule,
      buildPresences('outside', 'outside'),
      getTimeAtMinute(-9),
    );

    expect(rule.outsideSince).toEqual(idleRule.enabledAt);
  });

  it('resets a fired rule when the wearer is inside any zone', () => {
    const rule = trackExcursion(
      firedRule,
      buildPresences('outside', 'inside'),
      getTimeAtMinute(40),
    );

    expect(rule).toMatchObject(IDLE_RULE_STATE);
  });

  it.each(['outside', 'unknown'] as const)('keeps counting while the zones are %s', (presence) => {
    const presences = buildPresences(presence, presence);

    expect(trackExcursion(countingRule, presences, getTimeAtMinute(5))).toBe(countingRule);
  });
});

describe('recomputeExcursion', () => {
  const coarseFix = buildFix(5000, { accuracyM: 2000 });

  it('starts now from the tracked state of the zones', () => {
    const zones = [buildZone({ lastInside: false })];
    const now = getTimeAtMinute(20);

    expect(recomputeExcursion(buildRule(), zones, null, now).outsideSince).toEqual(now);
  });

  it('starts now from a fresh coarse fix that is clear of the zones', () => {
    const now = getTimeAtMinute(14);

    expect(recomputeExcursion(buildRule(), [buildZone()], coarseFix, now).outsideSince).toEqual(
      now,
    );
  });

  it('keeps an excursion when only the tracked state of a zone says inside', () => {
    const zones = [buildZone({ lastInside: true })];
    const inconclusiveFix = buildFix(1000, { accuracyM: 2000 });

    expect(recomputeExcursion(countingRule, zones, inconclusiveFix, START_TIME)).toBe(countingRule);
  });

  it('ends an excursion when a stale fix agrees with the tracked state of a zone', () => {
    const zones = [buildZone({ lastInside: true })];

    const rule = recomputeExcursion(countingRule, zones, buildFix(50), getTimeAtMinute(20));

    expect(rule.outsideSince).toBeNull();
  });

  it('does not start from a stale fix', () => {
    const now = getTimeAtMinute(15);

    expect(recomputeExcursion(buildRule(), [buildZone()], coarseFix, now).outsideSince).toBeNull();
  });
});

describe('scheduleDeadline', () => {
  it('moves a deadline that has passed to notBefore', () => {
    const notBefore = getTimeAtMinute(45);

    expect(scheduleDeadline(countingRule, notBefore).deadlineAt).toEqual(notBefore);
  });

  it('gives a fired rule no second deadline', () => {
    expect(scheduleDeadline(firedRule).deadlineAt).toBeNull();
  });
});
