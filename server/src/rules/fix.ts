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
 * Returns the fixes to store, including late and retransmitted ones. A fix without a device time is
 * dated after the latest fix, because the messages of a batch share one receipt time and would count
 * as duplicates.
 */
export function resolveFixes(
  device: Pick<TrackedDevice, 'lastFixAt' | 'unpairedAt'>,
  reports: readonly DeviceReport[],
): Map<DeviceReport, PositionFix> {
  const fixesByReport = new Map<DeviceReport, PositionFix>();
  let { lastFixAt } = device;
  for (const report of reports) {
    const fix = getReportedFix(report, device.unpairedAt);
    if (fix === null) continue;
    if (lastFixAt && !report.hasDeviceTime) fix.at = getLatestDate(fix.at, addMs(lastFixAt, 1));
    fixesByReport.set(report, fix);
    lastFixAt = getLatestDate(fix.at, lastFixAt);
  }
  return fixesByReport;
}
