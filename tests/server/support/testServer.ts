import { createTemporaryDatabase } from '@nearwell/dev/server/databases';
import { FakePushSender } from '@nearwell/dev/server/FakePushSender';
import { InMemoryMailer } from '@nearwell/dev/server/InMemoryMailer';
import type { ServerServices } from '@nearwell/server/context';
import { createPasswordHasher } from '@nearwell/server/services/passwordHasher';
import { startServer } from '@nearwell/server/startServer';
import { pino } from 'pino';
import { afterAll } from 'vitest';

import { ManualClock } from './ManualClock';
import { createHttpClients, GATEWAY_TOKEN, MIN_BCRYPT_COST } from '../../support/backend';

export const METRICS_TOKEN = 'test-metrics-token';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Starts the real server on a database of its own, until the end of the test file. Call it at the
 * top level. The file's tests share the server, so each creates its own accounts and devices.
 */
export async function startTestServer(serviceOverrides: Partial<ServerServices> = {}) {
  const database = await createTemporaryDatabase();
  const clock = new ManualClock(new Date('2027-03-01T09:00:00Z'));
  const mailer = new InMemoryMailer();
  const pushSender = new FakePushSender();
  const services = {
    clock,
    mailer,
    pushSenders: { ios: pushSender, android: pushSender },
    passwordHasher: createPasswordHasher(MIN_BCRYPT_COST),
    logger: pino({ level: process.env.LOG_LEVEL ?? 'silent' }),
    ...serviceOverrides,
  };
  const config = {
    databaseUrl: database.url,
    host: '127.0.0.1',
    gatewayToken: GATEWAY_TOKEN,
    metricsToken: METRICS_TOKEN,
    // Lets a test choose its client address with X-Forwarded-For.
    trustedProxyCount: 1,
  };

  let server = await startServer({ config: { ...config, port: 0 }, services });
  const { port } = server;
  const url = `http://127.0.0.1:${port}`;

  afterAll(async () => {
    await server.stop();
    await database.drop();
  });

  return {
    ...createHttpClients(url),
    databaseUrl: database.url,
    clock,
    mailer,
    pushSender,
    getNow: () => Promise.resolve(clock.now()),
    getSentEmails: () => Promise.resolve(mailer.sentEmails),
    getSentPushes: () => Promise.resolve(pushSender.sentPushes),
    getContext: () => server.context,
    runDueWork: () => server.workers.runDueWork(),

    /** Moves the clock, and resolves once the workers have handled all that became due. */
    advanceClock: async (durationMs: number) => {
      clock.advance(durationMs);
      await server.workers.runDueWork();
    },

    /** Stops the server, lets `downtimeMs` pass, and starts it again on the same database. */
    restartAfter: async (downtimeMs: number) => {
      await server.stop();
      clock.advance(downtimeMs);
      server = await startServer({ config: { ...config, port }, services });
      await server.workers.runDueWork();
    },
  };
}
