import { addMs, getElapsedMs } from '@nearwell/shared';

import { attemptDelivery } from './attemptDelivery';
import type { Attempt } from './attemptDelivery';
import { leaseDeliveries } from './leaseDeliveries';
import type { Delivery } from './leaseDeliveries';
import { rescheduleDeliveries } from './outboxRepository';
import { recordAttempts } from './recordAttempts';
import type { ServerContext } from '../../context';
import { startPollingWorker } from '../../workers/pollingWorker';
import type { Worker } from '../../workers/pollingWorker';

const POLL_INTERVAL_MS = 250;
/** The deliveries of a killed instance are taken over after at most this long. */
const LEASE_DURATION_MS = 3000;
const LEASE_RENEWAL_INTERVAL_MS = 1000;

interface DispatcherOptions {
  name: string;
  isEmergency: boolean;
  maxConcurrentSendCount: number;
  /** Its due sends are started before those of this dispatcher. */
  higherPriorityDispatcher?: Dispatcher;
}

interface Dispatcher extends Worker {
  /** Starts the due sends at once, and does not wait for their results. */
  pollOutbox: () => Promise<void>;
}

interface Lease {
  delivery: Delivery;
  renewedAt: Date;
  /** Resolves once the send has finished and a run has tried to record its result. */
  completion: Promise<void>;
}

/**
 * Sends the deliveries of one priority. Sends run concurrently, while all statements run in one
 * loop, so a dispatcher holds at most one connection and a renewal cannot overwrite a retry time.
 */
export function startDispatcher(context: ServerContext, options: DispatcherOptions): Dispatcher {
  const { emergencyDatabase: database, clock, logger } = context;
  const leasesById = new Map<string, Lease>();
  const unrecordedAttempts = new Set<Attempt>();
  let isStopping = false;

  const loop = startPollingWorker({
    name: options.name,
    intervalMs: POLL_INTERVAL_MS,
    logger,
    runBatch: async () => {
      await recordFinishedSends();
      await renewLeases();
      await startDueSends();
      // Each send starts the next run when it finishes.
      return false;
    },
  });

  async function recordFinishedSends(): Promise<void> {
    const attempts = [...unrecordedAttempts];
    const { lockedIds } = await recordAttempts(database, attempts, clock.now());
    for (const attempt of attempts) {
      if (!lockedIds.includes(attempt.delivery.id)) unrecordedAttempts.delete(attempt);
      leasesById.delete(attempt.delivery.id);
    }
  }

  async function renewLeases(): Promise<void> {
    const now = clock.now();
    const dueLeases = [...leasesById.values()].filter(
      ({ renewedAt }) => getElapsedMs(renewedAt, now) >= LEASE_RENEWAL_INTERVAL_MS,
    );
    const schedules = dueLeases.map(({ delivery }) => ({
      id: delivery.id,
      availableAt: addMs(now, LEASE_DURATION_MS),
      failedAttemptCount: delivery.failedAttemptCount,
    }));
    await rescheduleDeliveries(database, schedules);
    for (const lease of dueLeases) lease.renewedAt = now;
  }

  async function startDueSends(): Promise<void> {
    const freeSlotCount = options.maxConcurrentSendCount - leasesById.size;
    if (isStopping || freeSlotCount === 0) return;

    const dueAt = clock.now();
    await options.higherPriorityDispatcher?.pollOutbox();
    const leasedAt = clock.now();
    const deliveries = await leaseDeliveries(database, {
      isEmergency: options.isEmergency,
      dueAt,
      leaseEndsAt: addMs(leasedAt, LEASE_DURATION_MS),
      excludedIds: [...leasesById.keys()],
      maxCount: freeSlotCount,
    });
    for (const delivery of deliveries) {
      leasesById.set(delivery.id, { delivery, renewedAt: leasedAt, completion: runSend(delivery) });
    }
  }

  async function runSend(delivery: Delivery): Promise<void> {
    unrecordedAttempts.add(await attemptDelivery(context, delivery));
    await loop.runDueWork();
  }

  /** Resolves once every send is recorded, or as soon as the database fails. */
  async function waitUntilIdle(): Promise<void> {
    while (leasesById.size > 0 && loop.isHealthy()) {
      await Promise.all([...leasesById.values()].map(({ completion }) => completion));
      // Recording a result frees a slot, which the run in progress may be about to fill.
      await loop.runDueWork();
    }
  }

  async function runDueWork(): Promise<void> {
    await loop.runDueWork();
    await waitUntilIdle();
  }

  return {
    pollOutbox: loop.runDueWork,
    runDueWork,
    isHealthy: loop.isHealthy,
    stop: async () => {
      isStopping = true;
      await runDueWork();
      await loop.stop();
    },
  };
}
