import { combineWorkers } from './pollingWorker';
import type { Worker } from './pollingWorker';
import type { ServerContext } from '../context';
import { startDispatcher } from '../modules/push/dispatcher';
import { startOutboxListener } from '../modules/push/outboxListener';

/** Each priority has its own dispatcher, so that routine pushes cannot delay an emergency. */
export function startPushWorker(context: ServerContext): Worker {
  const emergencyDispatcher = startDispatcher(context, {
    name: 'emergencyPushes',
    isEmergency: true,
    maxConcurrentSendCount: 400,
  });
  const routineDispatcher = startDispatcher(context, {
    name: 'routinePushes',
    isEmergency: false,
    maxConcurrentSendCount: 50,
    higherPriorityDispatcher: emergencyDispatcher,
  });
  // The listener only lowers latency: without it the dispatchers still poll, and stay healthy.
  const listener = startOutboxListener(context, () => {
    void emergencyDispatcher.pollOutbox();
    void routineDispatcher.pollOutbox();
  });

  const dispatchers = combineWorkers([emergencyDispatcher, routineDispatcher]);
  return {
    ...dispatchers,
    stop: async () => {
      // An SOS from the last request must not wait for this instance to restart.
      await emergencyDispatcher.pollOutbox();
      await Promise.all([listener.stop(), dispatchers.stop()]);
    },
  };
}
