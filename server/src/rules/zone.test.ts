import { describe, expect, it } from 'vitest';

import { buildFix, buildZone, START_TIME } from './testFactories';
import { evaluateZone, getPresence } from './zone';

const insideZone = buildZone({ lastInside: true, enteredAt: START_TIME });
const outsideZone = buildZone({ lastInside: false });

describe('evaluateZone', () => {
  it('sets the state from the first fix without an alert or an entry time', () => {
    expect(evaluateZone(buildZone(), buildFix(50))).toMatchObject({
      zone: { lastInside: true, enteredAt: null },
      alertType: null,
    });
  });

  it('alerts on entry and records its time', () => {
    expect(evaluateZone(outsideZone, buildFix(199))).toMatchObject({
      zone: { lastInside: true, enteredAt: START_TIME },
      alertType: 'zone_entry',
    });
  });

  it('does not count an overlapping accuracy circle as an entry', () => {
    expect(evaluateZone(outsideZone, buildFix(201, { moving: false })).alertType).toBeNull();
  });

  it('clears the entry time without an alert when a coarse fix is far outside', () => {
    expect(evaluateZone(insideZone, buildFix(10_000, { accuracyM: 2000 }))).toMatchObject({
      zone: { lastInside: true, enteredAt: null },
      alertType: null,
    });
  });

  it('alerts on exit and clears the entry time', () => {
    expect(evaluateZone(insideZone, buildFix(201))).toMatchObject({
      zone: { lastInside: false, enteredAt: null },
      alertType: 'zone_exit',
    });
  });

  it('does not count a stationary fix that overlaps the zone as an exit', () => {
    expect(evaluateZone(insideZone, buildFix(211, { moving: false })).alertType).toBeNull();
  });

  it('counts a stationary fix that is clear of the zone as an exit', () => {
    expect(evaluateZone(insideZone, buildFix(213, { moving: false })).alertType).toBe('zone_exit');
  });

  it('does not treat unknown movement as stationary', () => {
    expect(evaluateZone(insideZone, buildFix(211, { moving: null })).alertType).toBe('zone_exit');
  });

  it('uses a fix whose accuracy equals the radius', () => {
    expect(evaluateZone(insideZone, buildFix(900, { accuracyM: 200 })).alertType).toBe('zone_exit');
  });

  it('makes no transition for a fix whose accuracy is worse than the radius', () => {
    expect(evaluateZone(insideZone, buildFix(900, { accuracyM: 201 }))).toMatchObject({
      zone: { lastInside: true },
      alertType: null,
    });
  });

  it('tracks an entry without an alert when notifyEntry is off', () => {
    expect(evaluateZone({ ...outsideZone, notifyEntry: false }, buildFix(50))).toMatchObject({
      zone: { lastInside: true },
      alertType: null,
    });
  });

  it('tracks an exit without an alert when notifyExit is off', () => {
    expect(evaluateZone({ ...insideZone, notifyExit: false }, buildFix(900))).toMatchObject({
      zone: { lastInside: false },
      alertType: null,
    });
  });
});

describe('getPresence of a coarse fix', () => {
  it('is outside when the distance minus the accuracy exceeds the radius', () => {
    expect(getPresence(insideZone, buildFix(2201, { accuracyM: 2000 }))).toBe('outside');
  });

  it.each([2199, 50])('is unknown at %i m, where it overlaps the zone', (distanceM) => {
    expect(getPresence(insideZone, buildFix(distanceM, { accuracyM: 2000 }))).toBe('unknown');
  });
});
