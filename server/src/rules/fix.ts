import { addMs } from '@nearwell/shared';

import { getLatestDate } from './dates';
import type { DeviceReport, PositionFix, TrackedDevice } from './types';

export function isFromPreviousWearer({ at }: DeviceReport, unpairedAt: Date | null): boolean {
  return unpairedAt !== null && at < unpairedAt;
}

/** Returns null when `report` has no position, or has that of the pendant's previous wearer. */
export function getReportedFix(report: DeviceReport, unpairedAt: Date | null): PositionFix | null {
  const { position, at } = report;
  if (position === null || isFromPreviousWearer(report, unpairedAt)) return null;
  return { at, ...position };
}

/**
 * Returns the fix to store for `report`. A fix without a device time is dated after the latest
 * fix, because the messages of a batch share one receipt time and would count as duplicates.
 */
export function resolveFix(device: TrackedDevice, report: DeviceReport): PositionFix | null {
  const fix = getReportedFix(report, device.unpairedAt);
  if (fix === null || report.hasDeviceTime || device.lastFixAt === null) return fix;
  return { ...fix, at: getLatestDate(fix.at, addMs(device.lastFixAt, 1)) };
}
