import type { Database } from '@nearwell/server/db/database';
import { accounts } from '@nearwell/server/db/schema/accounts';
import { devices } from '@nearwell/server/db/schema/devices';
import { inArray, sql } from 'drizzle-orm';

import { createHousehold } from './createHousehold';
import { replayWeek } from './replayWeek';
import { getLocalTime } from './schedules';
import { TEST_LOGINS } from './testLogins';
import { WEARERS } from './wearers';
import { getGatewayToken } from '../server/gatewayToken';
import { startDevServer } from '../server/startDevServer';
import type { DevServer } from '../server/startDevServer';
import { FLEET } from '../simulator/fleet';
import { GatewayClient } from '../simulator/GatewayClient';

/** The test password is public, so a slow hash would protect nothing. */
const MIN_BCRYPT_COST = 4;

/** Fills the database with a week that ends at `now`, unless an earlier run has completed. */
export async function seedDatabase(databaseUrl: string, now = new Date()): Promise<void> {
  // A server of its own keeps the week's pushes and emails out of the feeds.
  const server = await startDevServer({
    databaseUrl,
    host: '127.0.0.1',
    port: 0,
    gatewayToken: getGatewayToken(),
    startTime: getLocalTime(now, 6, '00:00'),
    bcryptCost: MIN_BCRYPT_COST,
  });
  const { database } = server.context;
  try {
    if (await hasCompletionMarker(database)) return;
    await deleteIncompleteSeed(database);
    await seedWeek(server, now);
    await createCompletionMarker(database);
  } finally {
    await server.stop();
  }
}

async function seedWeek(server: DevServer, endAt: Date): Promise<void> {
  const gateway = new GatewayClient(server.url, server.context.config.gatewayToken);
  for (const pendant of FLEET) await gateway.registerPendant(pendant);
  const caregivers = await createHousehold(server);

  const configs = await gateway.listUnconfirmedConfigs();
  const at = server.clock.now();
  await gateway.sendMessages(
    configs.map(({ imei, configVersion }) => ({ imei, type: 'config_ack', at, configVersion })),
  );
  await replayWeek(server, gateway, caregivers, endAt);
}

/** The marker is a table, because the app can delete any of the seeded data. */
async function createCompletionMarker(database: Database): Promise<void> {
  await database.execute(sql`CREATE TABLE dev_seed_completed ()`);
}

async function hasCompletionMarker(database: Database): Promise<boolean> {
  const { rowCount } = await database.execute(
    sql`SELECT FROM pg_tables WHERE tablename = 'dev_seed_completed'`,
  );
  return rowCount === 1;
}

/** Everything else that an interrupted run has left goes by cascade. */
async function deleteIncompleteSeed(database: Database): Promise<void> {
  const imeis = WEARERS.map(({ pendant }) => pendant.imei);
  const emails = TEST_LOGINS.map(({ email }) => email);
  await database.delete(devices).where(inArray(devices.imei, imeis));
  await database.delete(accounts).where(inArray(accounts.email, emails));
}
