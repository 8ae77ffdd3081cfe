import { createFallSweep, createReminderSweep } from './deadlines/emergencySweeps';
import { createOfflineSweeps } from './deadlines/offlineSweeps';
import { createOutOfZoneSweep } from './deadlines/outOfZoneSweep';
import type { Sweep } from './deadlines/sweep';
import { combineWorkers, startPollingWorker } from './pollingWorker';
import type { Worker } from './pollingWorker';
import type { ServerContext } from '../context';

const POLL_INTERVAL_MS = 100;

/** Returns a sweep for each kind of deadline, by name. */
export function createDeadlineSweeps(context: ServerContext): Record<string, Sweep> {
  return {
    falls: createFallSweep(context),
    reminders: createReminderSweep(context),
    outOfZone: createOutOfZoneSweep(context),
    ...createOfflineSweeps(context),
  };
}

/** Each kind of deadline has its own loop, so that a backlog of one never delays another. */
export function startDeadlineWorker(context: ServerContext): Worker {
  return combineWorkers(
    Object.entries(createDeadlineSweeps(context)).map(([name, runBatch]) =>
      startPollingWorker({ name, intervalMs: POLL_INTERVAL_MS, logger: context.logger, runBatch }),
    ),
  );
}
