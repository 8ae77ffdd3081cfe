import { TEST_PASSWORD } from '@nearwell/dev/seed/testLogins';
import type { TestLogin } from '@nearwell/dev/seed/testLogins';
import type { DevServer } from '@nearwell/dev/server/startDevServer';
import type { Alert, Device } from '@nearwell/shared';
import supertest from 'supertest';
import { afterAll } from 'vitest';

import { startTemporaryDevServer } from '../../support/temporaryDevServer';

type Client = ReturnType<typeof createClient>;

/** Starts a dev server until the end of the test file; with `seededAt`, on a seeded database. */
export async function startTestDevServer({ seededAt }: { seededAt?: Date } = {}) {
  const server = await startTemporaryDevServer({
    startTime: seededAt ?? new Date(),
    isSeeded: seededAt !== undefined,
  });
  afterAll(server.stop);
  return server;
}

export function createClient({ url }: DevServer, bearerToken: string) {
  return supertest.agent(url).auth(bearerToken, { type: 'bearer' });
}

export async function signIn(server: DevServer, { email }: TestLogin) {
  const credentials = { email, password: TEST_PASSWORD };
  const { body } = await supertest(server.url).post('/auth/login').send(credentials);
  return createClient(server, body.token);
}

export async function getDevice(client: Client, wearerName: string): Promise<Device> {
  const devices: Device[] = (await client.get('/devices')).body.items;
  return devices.find((device) => device.wearerName === wearerName)!;
}

export async function listAlerts(
  client: Client,
  query: Record<string, string> = {},
): Promise<Alert[]> {
  const { items, nextCursor: cursor } = (await client.get('/alerts').query(query)).body;
  return cursor ? [...items, ...(await listAlerts(client, { ...query, cursor }))] : items;
}

/** Signs up an account with `pushToken`, and returns a function that sends it a test push. */
export async function createPushRecipient(server: DevServer, pushToken: string) {
  const credentials = { email: `${pushToken}@example.com`, password: TEST_PASSWORD };
  const { body } = await supertest(server.url).post('/auth/signup').send(credentials);
  const client = createClient(server, body.token);
  await client.post('/push-tokens').send({ token: pushToken, platform: 'ios' });
  return async () => {
    await client.post('/account/test-notification');
    await server.workers.runDueWork();
  };
}
