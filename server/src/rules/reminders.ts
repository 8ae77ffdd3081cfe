import { addMs, getElapsedMs, HOUR_MS, MINUTE_MS } from '@nearwell/shared';

import type { EmergencyState } from './types';

/** `endMs` is measured from the opening of the alert. */
const REMINDER_PHASES = [
  { intervalMs: MINUTE_MS, endMs: 10 * MINUTE_MS },
  { intervalMs: 5 * MINUTE_MS, endMs: HOUR_MS },
];

/** Returns the first scheduled reminder after `now`, which skips those missed during downtime. */
export function getNextReminderAt(openedAt: Date, now: Date): Date | null {
  const elapsedMs = getElapsedMs(openedAt, now);
  const phase = REMINDER_PHASES.find(({ endMs }) => elapsedMs < endMs);
  if (!phase) return null;
  const intervalCount = Math.floor(elapsedMs / phase.intervalMs) + 1;
  return addMs(openedAt, intervalCount * phase.intervalMs);
}

/** Opens an SOS or a confirmed fall, and starts its reminders. */
export function openEmergency<Alert extends EmergencyState>(alert: Alert, now: Date): Alert {
  return { ...alert, state: 'open', openedAt: now, nextReminderAt: getNextReminderAt(now, now) };
}
