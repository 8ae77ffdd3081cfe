import {
  addMs,
  BATTERY_LOW_PCT,
  FALL_CANCEL_WINDOW_MS,
  getDistanceM,
  getZoneCenter,
  MINUTE_MS,
} from '@nearwell/shared';
import type { ZoneCircle } from '@nearwell/shared';

import type { Fix } from './buildFixes';
import type { Schedule } from './schedules';

/** Below the 30 min after which a device is offline, which would restart the inactivity window. */
const INACTIVE_DELIVERY_INTERVAL_MS = 26 * MINUTE_MS;

/** Returns, in no order, when messages must arrive: at each possible alert, and at the end. */
export function listDeliveryTimes(
  { wearer, events, inactivePeriod, endAt }: Schedule,
  fixes: Fix[],
): Date[] {
  const { zones, outOfZoneRule } = wearer;
  const ruleZones = zones.filter(({ name }) => outOfZoneRule.zoneNames.includes(name));
  const excursionTimes = listOnsetTimes(
    fixes,
    (fix) => !ruleZones.some((zone) => isInside(fix, zone)),
  );

  return [
    ...zones
      .filter(({ notifyEntry }) => notifyEntry)
      .flatMap((zone) => listOnsetTimes(fixes, (fix) => isInside(fix, zone))),
    ...zones
      .filter(({ notifyExit }) => notifyExit)
      .flatMap((zone) => listOnsetTimes(fixes, (fix) => !isInside(fix, zone))),
    ...excursionTimes.map((time) => addMs(time, outOfZoneRule.minutes * MINUTE_MS)),
    ...listOnsetTimes(fixes, ({ bat }) => bat < BATTERY_LOW_PCT),
    ...events.flatMap(({ type, at }) =>
      type === 'fall' ? [at, addMs(at, FALL_CANCEL_WINDOW_MS)] : [at],
    ),
    ...(inactivePeriod ? listInactiveTimes(inactivePeriod) : []),
    endAt,
  ];
}

/** Returns the times of the fixes at which `isMatch` turns from false to true. */
function listOnsetTimes(fixes: Fix[], isMatch: (fix: Fix) => boolean): Date[] {
  const matches = fixes.map(isMatch);
  return fixes
    .filter((_, index) => matches[index] && matches[index - 1] === false)
    .map(({ at }) => at);
}

function listInactiveTimes({ startAt, endAt }: { startAt: Date; endAt: Date }): Date[] {
  const times: Date[] = [];
  for (let at = startAt; at <= endAt; at = addMs(at, INACTIVE_DELIVERY_INTERVAL_MS)) times.push(at);
  return times;
}

function isInside(fix: Fix, zone: ZoneCircle): boolean {
  return getDistanceM(getZoneCenter(zone), fix) <= zone.radiusM;
}
