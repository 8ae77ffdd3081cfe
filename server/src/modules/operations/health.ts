import type { Database } from '../../db/database';
import { waitWithTimeout } from '../../services/timeout';
import type { Worker } from '../../workers/pollingWorker';

const DATABASE_CHECK_TIMEOUT_MS = 3000;

interface Health {
  isDatabaseAvailable: boolean;
  areWorkersHealthy: boolean;
}

export async function getHealth(database: Database, workers: Worker): Promise<Health> {
  return {
    isDatabaseAvailable: await isDatabaseResponding(database),
    areWorkersHealthy: workers.isHealthy(),
  };
}

async function isDatabaseResponding(database: Database): Promise<boolean> {
  try {
    await waitWithTimeout(database.$client.query('SELECT 1'), DATABASE_CHECK_TIMEOUT_MS);
    return true;
  } catch {
    return false;
  }
}
