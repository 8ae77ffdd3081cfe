import { addMs } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { resolveFix } from './fix';
import { buildDevice, buildReport, getTimeAtMinute, START_TIME } from './testFactories';

describe('resolveFix', () => {
  const device = buildDevice({ unpairedAt: getTimeAtMinute(-10), lastFixAt: START_TIME });

  it('drops a fix dated before the pendant was unpaired', () => {
    expect(resolveFix(device, buildReport(0, -11))).toBeNull();
  });

  it('keeps the time of a late fix dated after the pendant was unpaired', () => {
    expect(resolveFix(device, buildReport(0, -9))?.at).toEqual(getTimeAtMinute(-9));
  });

  it('keeps the receipt time of an undated fix', () => {
    const report = { ...buildReport(0, 1), hasDeviceTime: false };

    expect(resolveFix(device, report)?.at).toEqual(getTimeAtMinute(1));
  });

  it('dates an undated fix after a latest fix with the same receipt time', () => {
    const report = { ...buildReport(0, 0), hasDeviceTime: false };

    expect(resolveFix(device, report)?.at).toEqual(addMs(START_TIME, 1));
  });
});
