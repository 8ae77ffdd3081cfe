import { describe, expect, it } from 'vitest';

import { evaluateDeadlines, evaluateReports } from './device';
import {
  buildDevice,
  buildReport,
  buildRule,
  buildZone,
  getTimeAtMinute,
  START_TIME,
} from './testFactories';

function buildDeviceAtHome(minutes: number) {
  const zone = buildZone({ lastInside: true, notifyEntry: false, notifyExit: false });
  return buildDevice({ zones: [zone], rules: [buildRule({ minutes })] });
}

/** Returns a device whose wearer left Home at START_TIME, and that goes offline 30 minutes later. */
function buildDeviceOutside(minutes: number) {
  return evaluateReports(buildDeviceAtHome(minutes), [buildReport(900, 0)], START_TIME).device;
}

describe('evaluateReports', () => {
  it('does not modify its argument', () => {
    const device = buildDeviceAtHome(10);

    evaluateReports(device, [buildReport(900, 1)], getTimeAtMinute(1));

    expect(device).toEqual(buildDeviceAtHome(10));
  });

  it('returns an unchanged zone and rule as the same objects', () => {
    const previousDevice = buildDeviceOutside(10);

    const { device } = evaluateReports(previousDevice, [buildReport(950, 1)], getTimeAtMinute(1));

    expect(device.zones[0]).toBe(previousDevice.zones[0]);
    expect(device.rules[0]).toBe(previousDevice.rules[0]);
  });

  it('fires for a backlog that holds a whole excursion past the deadline', () => {
    const backlog = [buildReport(900, 1), buildReport(900, 11), buildReport(0, 12)];

    const { causes } = evaluateReports(buildDeviceAtHome(10), backlog, getTimeAtMinute(20));

    expect(causes).toMatchObject([{ type: 'out_of_zone', occurredAt: getTimeAtMinute(11) }]);
  });

  it('does not fire for a backlog whose excursion ended in time', () => {
    const backlog = [buildReport(900, 1), buildReport(900, 9), buildReport(0, 10)];

    const { causes } = evaluateReports(buildDeviceAtHome(10), backlog, getTimeAtMinute(20));

    expect(causes).toEqual([]);
  });

  it('does not fire early for a fix from a fast clock', () => {
    const reports = [buildReport(900, 10)];

    expect(evaluateReports(buildDeviceOutside(10), reports, getTimeAtMinute(9)).causes).toEqual([]);
  });

  it.each([
    { moving: false, expectedCount: 1 },
    { moving: true, expectedCount: 0 },
  ])('judges inactivity on a whole backlog that ends with moving $moving', (testCase) => {
    const device = buildDevice({ rules: [buildRule({ type: 'inactivity', minutes: 15 })] });
    const backlog = [
      buildReport(0, 5, { moving: false }),
      buildReport(0, 10, { moving: testCase.moving }),
    ];

    const { causes } = evaluateReports(device, backlog, getTimeAtMinute(20));

    expect(causes).toHaveLength(testCase.expectedCount);
  });
});

describe('evaluateDeadlines', () => {
  it('fires at the deadline', () => {
    expect(evaluateDeadlines(buildDeviceOutside(10), getTimeAtMinute(10)).causes).toMatchObject([
      { type: 'out_of_zone', refId: 'rule', zoneNames: ['Home'], ruleMinutes: 10 },
    ]);
  });

  it('does not fire before the deadline', () => {
    expect(evaluateDeadlines(buildDeviceOutside(10), getTimeAtMinute(9)).causes).toEqual([]);
  });

  it('fires hours late when the device was still online at the deadline', () => {
    expect(evaluateDeadlines(buildDeviceOutside(30), getTimeAtMinute(300)).causes).toHaveLength(1);
  });

  it('suspends a deadline at which the device was offline', () => {
    expect(evaluateDeadlines(buildDeviceOutside(31), getTimeAtMinute(300))).toMatchObject({
      causes: [],
      device: { rules: [{ outsideSince: START_TIME, deadlineAt: null, firedAt: null }] },
    });
  });
});
