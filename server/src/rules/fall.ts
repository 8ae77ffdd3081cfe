import { addMs, FALL_CANCEL_WINDOW_MS, getElapsedMs, HOUR_MS } from '@nearwell/shared';

import type { EmergencyState } from './types';

/** A cancel received longer than this after a fall is not attributed to that fall. */
export const LATE_CANCEL_WINDOW_MS = HOUR_MS;

export type EventTime = Pick<EmergencyState, 'occurredAt' | 'implausibleAtMs'>;

interface FallCancelEvaluation<Alert> {
  cancelledFalls: Alert[];
  /** The fall that stays in force, and whose timeline notes the cancel. */
  lateFall: Alert | null;
}

export function getFallDeadline(receivedAt: Date): Date {
  return addMs(receivedAt, FALL_CANCEL_WINDOW_MS);
}

/** Selects the falls that a `fall_cancel` affects. `alerts` is oldest first. */
export function evaluateFallCancel<Alert extends EmergencyState>(
  alerts: readonly Alert[],
  cancel: EventTime,
  receivedAt: Date,
): FallCancelEvaluation<Alert> {
  const falls = alerts.filter(
    (alert) =>
      alert.type === 'fall' &&
      getDeviceElapsedMs(alert, cancel) >= 0 &&
      getElapsedMs(alert.createdAt, receivedAt) <= LATE_CANCEL_WINDOW_MS,
  );

  // A fall past its deadline is still "pending" until the deadline worker opens it.
  const pendingFalls = falls.filter(
    ({ state, fallDeadlineAt }) =>
      state === 'pending' && fallDeadlineAt !== null && receivedAt < fallDeadlineAt,
  );
  // A backlog can make an earlier, uncancelled fall pending together with the cancelled one.
  const sinceLatestFallMs = Math.min(...falls.map((fall) => getDeviceElapsedMs(fall, cancel)));
  const cancelledFalls = pendingFalls.filter(
    (fall) => getDeviceElapsedMs(fall, cancel) <= sinceLatestFallMs + FALL_CANCEL_WINDOW_MS,
  );
  if (cancelledFalls.length > 0) return { cancelledFalls, lateFall: null };

  const latestFall = falls.at(-1) ?? null;
  return { cancelledFalls, lateFall: latestFall?.state === 'cancelled' ? null : latestFall };
}

/** Uses `implausibleAtMs` when both events have it, because the clock's offset cancels out. */
function getDeviceElapsedMs(from: EventTime, to: EventTime): number {
  return from.implausibleAtMs !== null && to.implausibleAtMs !== null
    ? to.implausibleAtMs - from.implausibleAtMs
    : getElapsedMs(from.occurredAt, to.occurredAt);
}
