import { once } from 'node:events';
import { request } from 'node:http';

import { createTemporaryDatabase, runAdminQuery } from '@nearwell/dev/server/databases';
import type { ServerConfig } from '@nearwell/server/context';
import { startServer } from '@nearwell/server/startServer';
import { describe, expect, it, onTestFinished } from 'vitest';

import { GATEWAY_TOKEN } from '../../support/backend';
import { createPairedDevice } from '../../support/factories';
import { getSentTitles } from '../push/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Returns the options of another server, on an empty database. */
async function createServerOptions(overrides: Partial<ServerConfig> = {}) {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const context = server.getContext();
  const config = { ...context.config, port: 0, databaseUrl: database.url, ...overrides };
  return { config, services: context };
}

async function countConnections({ databaseUrl }: ServerConfig) {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const statement = 'SELECT FROM pg_stat_activity WHERE datname = $1';
  return (await runAdminQuery(databaseUrl, statement, [databaseName])).rowCount;
}

describe('startServer', () => {
  it('lets two instances migrate an empty database at the same time', async () => {
    const options = await createServerOptions();

    const instances = await Promise.all([startServer(options), startServer(options)]);

    for (const { workers, stop } of instances) {
      onTestFinished(stop);
      await workers.runDueWork();
      expect(workers.isHealthy()).toBe(true);
    }
  });

  it('names DATABASE_URL when it cannot connect', async () => {
    const options = await createServerOptions({
      databaseUrl: server.databaseUrl.replace('nearwell_tmp_', 'nearwell_missing_'),
    });

    await expect(startServer(options)).rejects.toThrow(/PostgreSQL at .+; check DATABASE_URL/);
  });

  it('leaves no database connection when the port is in use', async () => {
    const options = await createServerOptions({ port: Number(new URL(server.url).port) });

    await expect(startServer(options)).rejects.toThrow('EADDRINUSE');

    await expect.poll(() => countConnections(options.config)).toBe(0);
  });

  it('leaves no database connection when it fails after starting the workers', async () => {
    const options = await createServerOptions();
    const createExtraRouter = () => {
      throw new Error('Invalid route');
    };

    await expect(startServer({ ...options, createExtraRouter })).rejects.toThrow('Invalid route');

    await expect.poll(() => countConnections(options.config)).toBe(0);
  });
});

describe('stopping the server', () => {
  it('completes a request that is in progress', async () => {
    const { owner, device } = await createPairedDevice(server);
    const sosRequest = request(`${server.url}/gateway/messages`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${GATEWAY_TOKEN}`, Expect: '100-continue' },
    });
    await once(sosRequest, 'continue');

    const restart = server.restartAfter(0);
    sosRequest.end(JSON.stringify({ imei: device.imei, type: 'sos' }));
    const [response] = await once(sosRequest, 'response');
    await restart;

    expect(response.statusCode).toBe(200);
    expect(getSentTitles(server, owner)).toEqual(['Carmen pressed SOS']);
  });
});
