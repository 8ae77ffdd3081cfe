import { seedDatabase } from '@nearwell/dev/seed/seedDatabase';
import { createTemporaryDatabase } from '@nearwell/dev/server/databases';
import { startDevServer } from '@nearwell/dev/server/startDevServer';

import { GATEWAY_TOKEN, MIN_BCRYPT_COST } from './backend';

/** A Friday, 9:00 in Madrid, so that no test runs across midnight. */
const START_TIME = new Date('2027-03-05T08:00:00Z');

/** Starts the dev server on a database of its own. `stop` drops that database. */
export async function startTemporaryDevServer({ startTime = START_TIME, isSeeded = false } = {}) {
  const database = await createTemporaryDatabase();
  if (isSeeded) await seedDatabase(database.url, startTime);
  const server = await startDevServer({
    databaseUrl: database.url,
    host: '127.0.0.1',
    port: 0,
    gatewayToken: GATEWAY_TOKEN,
    startTime,
    bcryptCost: MIN_BCRYPT_COST,
    logLevel: 'error',
  });
  return {
    ...server,
    stop: async () => {
      await server.stop();
      await database.drop();
    },
  };
}
