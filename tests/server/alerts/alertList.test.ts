import { addMs, alertPageSchema, MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { insertAlerts, LOW_BATTERY, raiseAlert, SOS } from './support';
import {
  buildClaim,
  createCaregiver,
  createPairedDevice,
  registerPendant,
} from '../../support/factories';
import type { Caregiver } from '../../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function getPage({ client }: Caregiver, query: object = {}) {
  const response = await client.get('/alerts').query(query).expect(200);
  return alertPageSchema.parse(response.body);
}

/** Returns an owner with an SOS from Carmen and a later one from Jordi. */
async function createOwnerOfTwoDevices() {
  const { owner, device } = await createPairedDevice(server);
  const claim = buildClaim({ ...(await registerPendant(server)), wearerName: 'Jordi' });
  const response = await owner.client.post('/devices').send(claim).expect(201);
  await raiseAlert(server, { owner, device }, SOS);
  await server.advanceClock(SECOND_MS);
  await raiseAlert(server, { owner, device: response.body }, SOS);
  return { owner, firstDeviceId: device.id };
}

describe('GET /alerts', () => {
  it("merges the alerts of the account's devices, newest first", async () => {
    const { owner } = await createOwnerOfTwoDevices();

    const { items } = await getPage(owner);

    expect(items.map(({ wearerName }) => wearerName)).toEqual(['Jordi', 'Carmen']);
  });

  it("omits other accounts' alerts", async () => {
    await raiseAlert(server, await createPairedDevice(server), SOS);

    expect(await getPage(await createCaregiver(server))).toEqual({ items: [], nextCursor: null });
  });

  it('orders alerts with the same createdAt by occurredAt', async () => {
    const paired = await createPairedDevice(server);
    await raiseAlert(server, paired, LOW_BATTERY);
    await raiseAlert(server, paired, { ...SOS, at: addMs(server.clock.now(), -MINUTE_MS) });

    const { items } = await getPage(paired.owner);

    expect(items.map(({ type }) => type)).toEqual(['battery', 'sos']);
  });

  it('filters by deviceId', async () => {
    const { owner, firstDeviceId } = await createOwnerOfTwoDevices();

    const { items } = await getPage(owner, { deviceId: firstDeviceId });

    expect(items.map(({ wearerName }) => wearerName)).toEqual(['Carmen']);
  });

  it.each([
    [{ state: 'pending,open', type: 'sos,fall' }, ['pending fall', 'open sos']],
    [{ state: 'open' }, ['open battery', 'open sos']],
    [{ type: 'sos' }, ['open sos', 'acknowledged sos']],
  ])('filters by %j', async (query, expectedAlerts) => {
    const paired = await createPairedDevice(server);
    await insertAlerts(server, paired, { count: 1, type: 'sos', state: 'acknowledged' });
    for (const message of [SOS, LOW_BATTERY, { type: 'fall' }]) {
      await raiseAlert(server, paired, message);
    }

    const { items } = await getPage(paired.owner, query);

    expect(items.map(({ state, type }) => `${state} ${type}`)).toEqual(expectedAlerts);
  });

  it('answers 404 for a device of which the account is not a caregiver', async () => {
    const { device } = await createPairedDevice(server);
    const { client } = await createCaregiver(server);

    const response = await client.get('/alerts').query({ deviceId: device.id });

    expect(response.status).toBe(404);
  });

  it.each([
    ['cursor=abc', 'cursor'],
    ['cursor=99999999999999999999_1_1', 'cursor'],
    ['state=open,closed', 'state.1'],
    ['type=sos&type=fall', 'type'],
    ['deviceId=abc', 'deviceId'],
  ])('answers 400 for %s', async (query, field) => {
    const { client } = await createCaregiver(server);

    const response = await client.get(`/alerts?${query}`).expect(400);

    expect(Object.keys(response.body.error.fields)).toEqual([field]);
  });
});

describe('pagination', () => {
  it('returns each of 100 alerts with equal times once, while a new one arrives', async () => {
    const paired = await createPairedDevice(server);
    await insertAlerts(server, paired, { count: 100, type: 'zone_exit', state: 'open' });

    const firstPage = await getPage(paired.owner);
    await raiseAlert(server, paired, SOS);
    const secondPage = await getPage(paired.owner, { cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(firstPage.items).toHaveLength(50);
    expect(new Set(ids).size).toBe(100);
  });

  it('has no nextCursor when the last page is full', async () => {
    const paired = await createPairedDevice(server);
    await insertAlerts(server, paired, { count: 50, type: 'zone_exit', state: 'open' });

    expect((await getPage(paired.owner)).nextCursor).toBeNull();
  });
});

it('treats empty query parameters as absent', async () => {
  const { owner } = await createPairedDevice(server);

  const response = await owner.client.get('/alerts?deviceId=&state=&type=&cursor=');

  expect(response.status).toBe(200);
});
