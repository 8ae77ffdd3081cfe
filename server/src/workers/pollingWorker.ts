import type { Logger } from 'pino';

export interface Worker {
  /** Resolves once all work that is due at the time of the call has been handled. */
  runDueWork: () => Promise<void>;
  isHealthy: () => boolean;
  /** Resolves once the work in progress has finished. */
  stop: () => Promise<void>;
}

interface PollingWorkerOptions {
  name: string;
  intervalMs: number;
  logger: Logger;
  /** Handles one bounded batch, and resolves to true when more work may be due. */
  runBatch: () => Promise<boolean>;
}

/** Calls `runBatch` until nothing is due, then again after `intervalMs`. Runs never overlap. */
export function startPollingWorker(options: PollingWorkerOptions): Worker {
  let isStopped = false;
  let hasLastRunFailed = false;
  let isRunQueued = false;
  let timer: NodeJS.Timeout | undefined;
  let lastRun = Promise.resolve();

  async function runBatches(): Promise<void> {
    isRunQueued = false;
    clearTimeout(timer);
    try {
      let hasMoreWork = true;
      while (hasMoreWork && !isStopped) hasMoreWork = await options.runBatch();
      hasLastRunFailed = false;
    } catch (error) {
      // One line per outage, not one per interval.
      if (!hasLastRunFailed)
        options.logger.error({ err: error, worker: options.name }, 'Worker run failed');
      hasLastRunFailed = true;
    }
    if (!isStopped) timer = setTimeout(() => void runDueWork(), options.intervalMs);
  }

  function runDueWork(): Promise<void> {
    // Callers share a run that has not started, so that a burst of calls builds no backlog.
    if (!isRunQueued) lastRun = lastRun.then(runBatches);
    isRunQueued = true;
    return lastRun;
  }

  void runDueWork();
  return {
    runDueWork,
    isHealthy: () => !isStopped && !hasLastRunFailed,
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
      return lastRun;
    },
  };
}

/** Presents `workers` as one. `runDueWork` runs them in order, so each sees the previous one's output. */
export function combineWorkers(workers: Worker[]): Worker {
  return {
    runDueWork: async () => {
      for (const worker of workers) await worker.runDueWork();
    },
    isHealthy: () => workers.every((worker) => worker.isHealthy()),
    stop: async () => {
      await Promise.all(workers.map((worker) => worker.stop()));
    },
  };
}
