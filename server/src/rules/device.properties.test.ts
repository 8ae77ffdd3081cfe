import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { evaluateDeadlines, evaluateReports } from './device';
import { evaluateSilence } from './offline';
import { buildDevice, buildReport, buildRule, buildZone, getTimeAtMinute } from './testFactories';
import type { AlertCause, DeviceReport } from './types';

const RUN_OPTIONS = { seed: 20270301, numRuns: 300 };

interface Step {
  /** The time since the previous message was received. */
  gapMin: number;
  /** The age of the fix on receipt. */
  delayMin: number;
  distanceM: number;
  accuracyM: number;
  moving: boolean | null;
  isSweptFirst: boolean;
}

function generateSteps(gapRangeMin: { min: number; max: number }) {
  const step = fc.record<Step>({
    gapMin: fc.integer(gapRangeMin),
    delayMin: fc.constantFrom(0, 0, 0, 3, 45),
    distanceM: fc.oneof(fc.integer({ min: 0, max: 400 }), fc.constant(5000)),
    accuracyM: fc.constantFrom(5, 12, 150, 2000),
    moving: fc.constantFrom(true, false, null),
    isSweptFirst: fc.boolean(),
  });
  return fc.array(step, { maxLength: 40, size: 'max' });
}

/** Runs `steps` on a device with the zone Home, an out-of-zone rule and an inactivity rule. */
function simulateSteps(steps: Step[]) {
  let device = buildDevice({
    zones: [buildZone()],
    rules: [buildRule({ minutes: 10 }), buildRule({ type: 'inactivity', minutes: 15 })],
  });
  let minute = 0;
  const causes: AlertCause[] = [];
  const reports: DeviceReport[] = [];

  for (const { gapMin, delayMin, distanceM, accuracyM, moving, isSweptFirst } of steps) {
    minute += gapMin;
    const now = getTimeAtMinute(minute);
    if (isSweptFirst) {
      const sweep = evaluateDeadlines(evaluateSilence(device, now), now);
      device = sweep.device;
      causes.push(...sweep.causes);
    }
    const report = buildReport(distanceM, minute - delayMin, { accuracyM, moving });
    const evaluation = evaluateReports(device, [report], now);
    device = evaluation.device;
    causes.push(...evaluation.causes);
    reports.push(report);
  }
  return { device, reports, minute, alertTypes: causes.map(({ type }) => type) };
}

describe('the alert rules, for any sequence of fixes', () => {
  const anySteps = generateSteps({ min: 1, max: 40 });

  it('alternate the entries and exits of a zone', () => {
    const property = fc.property(anySteps, (steps) => {
      const types = simulateSteps(steps).alertTypes.filter((type) => type.startsWith('zone_'));

      expect(types.filter((type, index) => type === types[index - 1])).toEqual([]);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('add no position alert when any of the fixes are replayed', () => {
    const anyIndexes = fc.array(fc.nat(39), { maxLength: 40, size: 'max' });
    const property = fc.property(anySteps, anyIndexes, fc.nat(60), (steps, indexes, gapMin) => {
      const { device, reports, minute } = simulateSteps(steps);
      const replayedReports = indexes.flatMap((index) => reports[index] ?? []);

      const { causes } = evaluateReports(device, replayedReports, getTimeAtMinute(minute + gapMin));

      // A repeat of the latest fix may come from a stuck clock, so it can fire an inactivity rule.
      expect(causes.filter(({ type }) => type !== 'inactivity')).toEqual([]);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('fire an out-of-zone rule at most once per excursion', () => {
    const isInsideHome = (step: Step) => step.distanceM <= 200 && step.accuracyM <= 200;
    const excursions = anySteps.map((steps) => steps.filter((step) => !isInsideHome(step)));
    const property = fc.property(excursions, (steps) => {
      const types = simulateSteps(steps).alertTypes.filter((type) => type === 'out_of_zone');

      expect(types.length).toBeLessThanOrEqual(1);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('never count silence as inactivity', () => {
    const property = fc.property(generateSteps({ min: 30, max: 3000 }), (steps) => {
      expect(simulateSteps(steps).alertTypes).not.toContain('inactivity');
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
