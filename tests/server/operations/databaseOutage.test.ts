import { runAdminQuery } from '@nearwell/dev/server/databases';
import { startOutboxListener } from '@nearwell/server/modules/push/outboxListener';
import { SECOND_MS } from '@nearwell/shared';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createPairedDevice } from '../../support/factories';
import { sendMessages } from '../../support/gateway';
import { raiseAlert, SOS } from '../alerts/support';
import { blockSends, getSentTitles, RETRY } from '../push/support';
import { METRICS_TOKEN, startTestServer } from '../support/testServer';

const server = await startTestServer();
const databaseName = new URL(server.databaseUrl).pathname.slice(1);

async function setConnectionsAllowed(isAllowed: boolean) {
  const statement = `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${String(isAllowed)}`;
  await runAdminQuery(server.databaseUrl, statement);
}

/** Cuts every connection to this file's database, and refuses new ones. */
async function startOutage() {
  await setConnectionsAllowed(false);
  const statement = 'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1';
  await expect
    .poll(() => runAdminQuery(server.databaseUrl, statement, [databaseName]))
    .toMatchObject({ rowCount: 0 });
}

async function endOutage() {
  await setConnectionsAllowed(true);
  await server.runDueWork();
}

async function countListeners() {
  const statement = `SELECT FROM pg_stat_activity
    WHERE datname = $1 AND state = 'idle' AND query LIKE 'LISTEN %'`;
  return (await runAdminQuery(server.databaseUrl, statement, [databaseName])).rowCount;
}

afterEach(endOutage);

describe('while database connections are cut and refused', () => {
  it('answers the gateway and the app with 503', async () => {
    const { owner, device } = await createPairedDevice(server);
    await startOutage();

    const responses = [
      await server.gateway.post('/gateway/messages').send({ imei: device.imei, ...SOS }),
      await owner.client.get('/alerts'),
    ];

    const expected = { status: 503, body: { error: { code: 'database_unavailable' } } };
    expect(responses).toMatchObject([expected, expected]);
  });

  it('answers /health with 503', async () => {
    await startOutage();

    const response = await server.anonymous.get('/health').expect(503);

    expect(response.body.isDatabaseAvailable).toBe(false);
  });

  it("serves /metrics without the outbox's age", async () => {
    const client = server.createClient(METRICS_TOKEN);
    await client.get('/metrics').expect(200);
    await startOutage();

    const response = await client.get('/metrics').expect(200);

    expect(response.text).not.toMatch(/^nearwell_oldest_undelivered_push_age_seconds/m);
  });
});

describe('after a database outage of 30 s', () => {
  async function runOutage() {
    await startOutage();
    await server.advanceClock(30 * SECOND_MS);
    await endOutage();
  }

  it('is healthy again', async () => {
    await runOutage();

    expect((await server.anonymous.get('/health')).status).toBe(200);
  });

  it('delivers an SOS that was accepted before it', async () => {
    const paired = await createPairedDevice(server);
    server.pushSender.queueResults(paired.owner.pushToken, RETRY);
    await raiseAlert(server, paired, SOS);

    await runOutage();

    expect(getSentTitles(server, paired.owner)).toEqual(['Carmen pressed SOS']);
  });

  it('pushes a fall whose deadline passed during it', async () => {
    const paired = await createPairedDevice(server);
    await raiseAlert(server, paired, { type: 'fall' });

    await runOutage();

    expect(getSentTitles(server, paired.owner)).toEqual(['Carmen may have fallen']);
  });

  it('does not repeat a push whose send finished during it', async () => {
    const { owner, device } = await createPairedDevice(server);
    const { blockedPushes, release } = blockSends(server, owner);
    await sendMessages(server, device, SOS);
    await expect.poll(() => blockedPushes).toHaveLength(1);

    await startOutage();
    release();
    await server.advanceClock(30 * SECOND_MS);
    await endOutage();

    expect(getSentTitles(server, owner)).toEqual(['Carmen pressed SOS']);
  });

  it('receives NOTIFY again', async () => {
    const { device } = await createPairedDevice(server);
    const onEnqueue = vi.fn();
    onTestFinished(startOutboxListener(server.getContext(), onEnqueue).stop);
    await expect.poll(countListeners).toBe(2);

    await runOutage();
    await expect.poll(countListeners).toBe(2);
    onEnqueue.mockClear();
    await sendMessages(server, device, SOS);

    await expect.poll(() => onEnqueue).toHaveBeenCalled();
  });
});
