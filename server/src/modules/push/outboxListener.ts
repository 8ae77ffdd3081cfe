import pg from 'pg';

import { PUSH_NOTIFY_CHANNEL } from './enqueuePushes';
import type { ServerContext } from '../../context';
import { waitWithTimeout } from '../../services/timeout';
import { startPollingWorker } from '../../workers/pollingWorker';

const CHECK_INTERVAL_MS = 1000;
const CHECK_TIMEOUT_MS = 5000;

/** Calls `onEnqueue` whenever any instance commits deliveries. Reconnects until it is stopped. */
export function startOutboxListener(
  { emergencyDatabase, logger }: ServerContext,
  onEnqueue: () => void,
): { stop: () => Promise<void> } {
  let client: pg.Client | undefined;

  async function openConnection(): Promise<pg.Client> {
    // In pipeline mode, `end` would wait for the unanswered query of a dead connection.
    const newClient = new pg.Client({ ...emergencyDatabase.$client.options, pipeline: false });
    newClient.on('notification', onEnqueue);
    newClient.on('error', (error) => logger.warn({ err: error }, 'LISTEN connection lost'));
    await newClient.connect();
    return newClient;
  }

  async function closeConnection(): Promise<void> {
    await client?.end();
    client = undefined;
  }

  const loop = startPollingWorker({
    name: 'outboxListener',
    intervalMs: CHECK_INTERVAL_MS,
    logger,
    runBatch: async () => {
      client ??= await openConnection();
      try {
        // LISTEN is idempotent, so repeating it also detects a connection that died silently.
        await waitWithTimeout(client.query(`LISTEN ${PUSH_NOTIFY_CHANNEL}`), CHECK_TIMEOUT_MS);
      } catch (error) {
        await closeConnection();
        throw error;
      }
      return false;
    },
  });

  return {
    stop: async () => {
      await loop.stop();
      await closeConnection();
    },
  };
}
