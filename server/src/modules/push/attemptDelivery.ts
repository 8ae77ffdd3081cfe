import { getElapsedMs, SECOND_MS } from '@nearwell/shared';

import type { Delivery } from './leaseDeliveries';
import { buildPushMessage } from './pushMessage';
import type { ServerContext } from '../../context';
import { getPushPriority, SEND_TIMEOUT_MS } from '../../services/pushSender';
import type { PushResult } from '../../services/pushSender';
import { waitWithTimeout } from '../../services/timeout';

type AttemptResult = PushResult | { status: 'expired' | 'obsolete' | 'no_sender' };

export interface Attempt {
  delivery: Delivery;
  result: AttemptResult;
  finishedAt: Date;
}

/** Sends `delivery` if it is still of use. Never rejects: an error becomes the result "retry". */
export async function attemptDelivery(
  context: ServerContext,
  delivery: Delivery,
): Promise<Attempt> {
  const result = await sendDelivery(context, delivery).catch((error: unknown): PushResult => ({
    status: 'retry',
    reason: String(error),
  }));
  const attempt = { delivery, result, finishedAt: context.clock.now() };
  reportAttempt(context, attempt);
  return attempt;
}

async function sendDelivery(
  { clock, pushSenders }: ServerContext,
  delivery: Delivery,
): Promise<AttemptResult> {
  const sender = pushSenders[delivery.platform];
  if (!sender) return { status: 'no_sender' };
  if (isObsolete(delivery)) return { status: 'obsolete' };

  const now = clock.now();
  const message = buildPushMessage(delivery, now);
  if (message.expiresAt <= now) return { status: 'expired' };
  return waitWithTimeout(sender.sendPush(message), SEND_TIMEOUT_MS);
}

function isObsolete(delivery: Delivery): boolean {
  switch (delivery.kind) {
    case 'reminder':
    case 'repeated': {
      // Only an untried push yields to a retried one, so that two can never discard each other.
      const isRedundant = delivery.isOtherPushRetrying && delivery.failedAttemptCount === 0;
      return delivery.isAcknowledged || isRedundant;
    }
    case 'device_offline':
      return delivery.isDeviceOnline;
    case 'acknowledged':
      // After the push of a newer emergency, it would read as the answer to that one.
      return delivery.hasNewerEmergency;
    case 'alert':
    case 'test':
      return false;
  }
}

function reportAttempt(
  { logger, metrics }: ServerContext,
  { delivery, result, finishedAt }: Attempt,
): void {
  const { id: deliveryId, kind, platform, failedAttemptCount } = delivery;
  const priority = getPushPriority(delivery.isEmergency);
  const details = { deliveryId, kind, platform, priority, ...result };
  metrics.pushAttempts.inc({ platform, result: result.status });

  if (result.status === 'sent') {
    const latencySeconds = getElapsedMs(delivery.createdAt, finishedAt) / SECOND_MS;
    metrics.pushLatencySeconds.observe({ priority }, latencySeconds);
  } else if (result.status === 'rejected' || result.status === 'expired') {
    logger.error(details, 'Push was not delivered');
  } else if (result.status === 'retry' && failedAttemptCount === 0) {
    // One line per delivery, not one per attempt.
    logger.warn(details, 'Push failed and will be retried');
  }
}
