import { getElapsedMs, MINUTE_MS } from '@nearwell/shared';

import type { EmergencyState } from './types';

const JOIN_WINDOW_MS = 5 * MINUTE_MS;

/**
 * Returns true when a press joins `alert` instead of raising a new one. Both clocks must agree: a
 * backlog makes distant presses arrive together, and a stuck device clock dates them together.
 */
export function canJoinSos(alert: EmergencyState, pressedAt: Date, receivedAt: Date): boolean {
  return (
    alert.type === 'sos' &&
    alert.state === 'open' &&
    isWithinJoinWindow(alert.lastPressAt, pressedAt) &&
    isWithinJoinWindow(alert.lastPressReceivedAt, receivedAt)
  );
}

function isWithinJoinWindow(previous: Date | null, current: Date): boolean {
  return previous !== null && Math.abs(getElapsedMs(previous, current)) <= JOIN_WINDOW_MS;
}
