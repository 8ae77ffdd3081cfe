import { startPollingWorker } from '@nearwell/server/workers/pollingWorker';
import { SECOND_MS } from '@nearwell/shared';

import { GatewayClient } from './GatewayClient';
import type { PendantAction } from './pendantAction';
import type { PendantStatus } from './SimulatedPendant';
import { Simulator } from './Simulator';
import { listPairings } from '../server/queries';
import type { DevServer } from '../server/startDevServer';

/** Short enough that no alert raised within a step counts as delivered late. */
const CLOCK_STEP_MS = 100 * SECOND_MS;

export interface RunningSimulator {
  listStatuses: () => PendantStatus[];
  performAction: (imei: string, action: PendantAction) => Promise<void>;
  /** Moves the server's clock in steps, so that the pendants keep reporting through the jump. */
  advanceClock: (durationMs: number) => Promise<void>;
  stop: () => Promise<void>;
}

export async function startSimulator(server: DevServer): Promise<RunningSimulator> {
  const { config, database, logger } = server.context;
  const simulator = new Simulator({
    gateway: new GatewayClient(server.url, config.gatewayToken),
    clock: server.clock,
    listPairings: () => listPairings(database),
  });
  await simulator.connectPendants();

  const worker = startPollingWorker({
    name: 'simulator',
    intervalMs: SECOND_MS,
    logger,
    runBatch: async () => {
      await simulator.sendDueMessages();
      return false;
    },
  });

  return {
    listStatuses: () => simulator.listStatuses(),
    performAction: (imei, action) => simulator.performAction(imei, action),
    advanceClock: async (durationMs) => {
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= CLOCK_STEP_MS) {
        server.clock.advance(Math.min(remainingMs, CLOCK_STEP_MS));
        await simulator.sendDueMessages();
        await server.workers.runDueWork();
      }
    },
    stop: worker.stop,
  };
}
