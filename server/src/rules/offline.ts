import { addMs, MINUTE_MS } from '@nearwell/shared';

import { getEarliestDate, getLatestDate } from './dates';

const MISSED_REPORT_COUNT = 3;
const MIN_SILENCE_TIMEOUT_MS = 30 * MINUTE_MS;
const RECHECK_INTERVAL_MS = MINUTE_MS;

interface ReportingState {
  lastSeenAt: Date | null;
  positionIntervalMin: number;
}

export interface ConnectionState extends ReportingState {
  onlineSince: Date | null;
  offlineCheckAt: Date | null;
  offlinePushAt: Date | null;
}

/** Returns when a device that sends nothing after `lastSeenAt` goes offline. */
export function getSilenceDeadline(lastSeenAt: Date, positionIntervalMin: number): Date {
  const timeoutMs = MISSED_REPORT_COUNT * positionIntervalMin * MINUTE_MS;
  return addMs(lastSeenAt, Math.max(timeoutMs, MIN_SILENCE_TIMEOUT_MS));
}

/** Returns true from the silence deadline on, and for a device that has never reported. */
export function isDeviceSilent(state: ReportingState, now: Date): boolean {
  if (state.lastSeenAt === null) return true;
  return now >= getSilenceDeadline(state.lastSeenAt, state.positionIntervalMin);
}

/** Records a message received at `receivedAt`, which ends an outage and its pending push. */
export function markSeen<State extends ConnectionState>(state: State, receivedAt: Date): State {
  // The deadline worker may not have marked the outage yet.
  const wasOffline = state.onlineSince === null || isDeviceSilent(state, receivedAt);
  return {
    ...state,
    // Concurrent requests can take the device's lock out of receipt order.
    lastSeenAt: getLatestDate(receivedAt, state.lastSeenAt),
    onlineSince: wasOffline ? receivedAt : state.onlineSince,
    offlineCheckAt: state.offlineCheckAt ?? addMs(receivedAt, MIN_SILENCE_TIMEOUT_MS),
    offlinePushAt: null,
  };
}

/** Marks a silent device offline with its push pending, or schedules the next check. */
export function evaluateSilence<State extends ConnectionState>(state: State, now: Date): State {
  const { lastSeenAt, positionIntervalMin } = state;
  // Another instance may have marked the outage, which must not be pushed twice.
  if (lastSeenAt === null || state.onlineSince === null) return { ...state, offlineCheckAt: null };
  if (isDeviceSilent(state, now)) {
    return { ...state, onlineSince: null, offlineCheckAt: null, offlinePushAt: now };
  }

  // A change of `positionIntervalMin` can shorten the timeout to its minimum at any time.
  const earliestDeadline = addMs(lastSeenAt, MIN_SILENCE_TIMEOUT_MS);
  if (now < earliestDeadline) return { ...state, offlineCheckAt: earliestDeadline };

  const deadline = getSilenceDeadline(lastSeenAt, positionIntervalMin);
  return { ...state, offlineCheckAt: getEarliestDate(deadline, addMs(now, RECHECK_INTERVAL_MS)) };
}
