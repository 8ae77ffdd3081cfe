import { MINUTE_MS, SECOND_MS } from '@nearwell/shared';

const INITIAL_DELAY_MS = SECOND_MS;
const MAX_EMERGENCY_DELAY_MS = 5 * SECOND_MS;
/** The token's later routine pushes wait for this retry. */
const MAX_ROUTINE_DELAY_MS = MINUTE_MS;

/**
 * Returns an exponential delay with jitter, or `retryAfterMs` when that is longer.
 * `failedAttemptCount` excludes the attempt that has just failed.
 */
export function getRetryDelayMs(
  { isEmergency, failedAttemptCount }: { isEmergency: boolean; failedAttemptCount: number },
  retryAfterMs = 0,
): number {
  const maxDelayMs = isEmergency ? MAX_EMERGENCY_DELAY_MS : MAX_ROUTINE_DELAY_MS;
  const backoffMs = Math.min(INITIAL_DELAY_MS * 2 ** failedAttemptCount, maxDelayMs);
  const jitterFactor = 0.5 + Math.random() / 2;
  return Math.max(Math.round(backoffMs * jitterFactor), retryAfterMs);
}
