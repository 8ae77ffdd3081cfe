import { getElapsedMs, SECOND_MS } from '@nearwell/shared';
import { eq, min } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { getOnlyRow } from '../../db/database';
import { isDatabaseUnavailable } from '../../db/databaseErrors';
import { pushDeliveries } from '../../db/schema';
import { getPushPriority } from '../../services/pushSender';

/** Returns the metrics in Prometheus text format. A database outage omits only the outbox's age. */
export async function renderMetrics(context: ServerContext): Promise<string> {
  try {
    await updateOldestPushAge(context);
  } catch (error) {
    if (!isDatabaseUnavailable(error)) throw error;
    context.metrics.oldestPushAgeSeconds.reset();
  }
  return context.metrics.registry.metrics();
}

async function updateOldestPushAge({ database, clock, metrics }: ServerContext): Promise<void> {
  for (const isEmergency of [true, false]) {
    const { createdAt } = getOnlyRow(
      await database
        .select({ createdAt: min(pushDeliveries.createdAt) })
        .from(pushDeliveries)
        .where(eq(pushDeliveries.isEmergency, isEmergency)),
    );
    const ageSeconds = createdAt ? getElapsedMs(createdAt, clock.now()) / SECOND_MS : 0;
    metrics.oldestPushAgeSeconds.set({ priority: getPushPriority(isEmergency) }, ageSeconds);
  }
}
