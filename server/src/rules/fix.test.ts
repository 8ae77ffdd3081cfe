import { addMs } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { resolveFixes } from './fix';
import { buildReport, getTimeAtMinute, START_TIME } from './testFactories';
import type { DeviceReport } from './types';

const device = { unpairedAt: getTimeAtMinute(-10), lastFixAt: START_TIME };

function getFixTimes(...reports: DeviceReport[]) {
  return [...resolveFixes(device, reports).values()].map(({ at }) => at);
}

function buildUndatedReport(receiptMinute: number) {
  return { ...buildReport(0, receiptMinute), hasDeviceTime: false };
}

describe('resolveFixes', () => {
  it('drops a fix dated before the pendant was unpaired', () => {
    expect(getFixTimes(buildReport(0, -11))).toEqual([]);
  });

  it('keeps the time of a late fix dated after the pendant was unpaired', () => {
    expect(getFixTimes(buildReport(0, -9))).toEqual([getTimeAtMinute(-9)]);
  });

  it('keeps the receipt time of an undated fix', () => {
    expect(getFixTimes(buildUndatedReport(1))).toEqual([getTimeAtMinute(1)]);
  });

  it('dates each undated fix after the previous fix with the same receipt time', () => {
    const fixTimes = getFixTimes(buildUndatedReport(0), buildUndatedReport(0));

    expect(fixTimes).toEqual([addMs(START_TIME, 1), addMs(START_TIME, 2)]);
  });
});
