import { addMs } from '@nearwell/shared';

import type { Attempt } from './attemptDelivery';
import type { Delivery } from './leaseDeliveries';
import { completeDeliveries, deleteDeadTokens, rescheduleDeliveries } from './outboxRepository';
import type { DeadToken, DeliverySchedule } from './outboxRepository';
import { getRetryDelayMs } from './retryDelay';
import type { Database } from '../../db/database';

/**
 * Writes the results of `attempts` to the outbox. Calling it again is safe, and is required for the
 * deliveries in `lockedIds`, which would otherwise be sent again when their leases end.
 */
export async function recordAttempts(
  database: Database,
  attempts: Attempt[],
  now: Date,
): Promise<{ lockedIds: string[] }> {
  const sentIds: string[] = [];
  const discardedIds: string[] = [];
  const retries: DeliverySchedule[] = [];
  const deadTokens: DeadToken[] = [];

  for (const { delivery, result, finishedAt } of attempts) {
    switch (result.status) {
      case 'sent':
        sentIds.push(delivery.id);
        break;
      case 'retry':
        retries.push(buildRetrySchedule(delivery, finishedAt, result.retryAfterMs));
        break;
      case 'unregistered':
        // Without a time from the push channel, any registration after the lease keeps the token.
        deadTokens.push({
          token: delivery.token,
          unregisteredAt: result.unregisteredAt ?? delivery.tokenUpdatedAt,
        });
        // The retry takes place only if the token is kept.
        retries.push(buildRetrySchedule(delivery, finishedAt));
        break;
      case 'rejected':
      case 'expired':
      case 'obsolete':
      case 'no_sender':
        discardedIds.push(delivery.id);
    }
  }

  const lockedIds = await completeDeliveries(database, { sentIds, discardedIds }, now);
  await rescheduleDeliveries(database, retries);
  await deleteDeadTokens(database, deadTokens);
  return { lockedIds };
}

function buildRetrySchedule(
  delivery: Delivery,
  failedAt: Date,
  retryAfterMs?: number,
): DeliverySchedule {
  return {
    id: delivery.id,
    availableAt: addMs(failedAt, getRetryDelayMs(delivery, retryAfterMs)),
    failedAttemptCount: delivery.failedAttemptCount + 1,
  };
}
