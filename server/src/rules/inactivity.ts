import { getElapsedMs, MINUTE_MS } from '@nearwell/shared';
import { DateTime } from 'luxon';

import { getLatestDate } from './dates';
import type { TrackedDevice, TrackedRule } from './types';

type ActivityState = Pick<TrackedDevice, 'lastMovedAt' | 'onlineSince' | 'timeZone'>;

/**
 * Returns true when an inactivity rule fires for a message received at `now`. It counts from the
 * latest of the last movement, `enabledAt`, `onlineSince` and the start of the active hours.
 */
export function isInactivityDue(rule: TrackedRule, device: ActivityState, now: Date): boolean {
  const hasWindowElapsed = (start: Date): boolean =>
    getElapsedMs(start, now) >= rule.minutes * MINUTE_MS;

  const inactiveSince = getLatestDate(rule.enabledAt, device.lastMovedAt, device.onlineSince);
  if (rule.firedAt !== null || !hasWindowElapsed(inactiveSince)) return false;
  if (rule.activeFrom === null || rule.activeTo === null) return true;

  // Time zone conversion is slow, so it comes after the checks that settle most messages.
  const localNow = DateTime.fromJSDate(now, { zone: device.timeZone });
  const activeSince = getActiveHoursStart(rule.activeFrom, rule.activeTo, localNow);
  return activeSince !== null && hasWindowElapsed(activeSince);
}

/** Returns null when `localNow` is outside [activeFrom, activeTo), which may cross midnight. */
function getActiveHoursStart(
  activeFrom: string,
  activeTo: string,
  localNow: DateTime,
): Date | null {
  // Zero-padded "HH:mm" strings sort in time order. The default locale may use other digits.
  const time = localNow.toFormat('HH:mm', { numberingSystem: 'latn' });
  const hasStartedToday = time >= activeFrom;
  const isBeforeEnd = time < activeTo;
  const crossesMidnight = activeFrom > activeTo;
  const isActive = crossesMidnight
    ? hasStartedToday || isBeforeEnd
    : hasStartedToday && isBeforeEnd;
  if (!isActive) return null;

  const [hour, minute] = activeFrom.split(':').map(Number);
  const startDay = hasStartedToday ? localNow : localNow.minus({ days: 1 });
  return startDay.set({ hour, minute, second: 0, millisecond: 0 }).toJSDate();
}
