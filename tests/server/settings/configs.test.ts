import { pendants } from '@nearwell/server/db/schema/index';
import { describe, expect, it } from 'vitest';

import {
  buildClaim,
  createPairedDevice,
  registerPendant,
  unpairDevice,
} from '../../support/factories';
import { sendMessages } from '../../support/gateway';
import { getLatestState } from '../../support/queries';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const ROSA = { name: 'Rosa', phone: '+34622000001' };
const MARC = { name: 'Marc', phone: '+34622000002' };

async function findConfig({ imei }: { imei: string }) {
  const response = await server.gateway.get('/gateway/configs').expect(200);
  return response.body.items.find((config: { imei: string }) => config.imei === imei);
}

async function createConfirmedDevice() {
  const paired = await createPairedDevice(server);
  await sendMessages(server, paired.device, { type: 'config_ack', configVersion: 1 });
  return paired;
}

describe('configs for the gateway', () => {
  it('has none for a pendant that was never paired', async () => {
    expect(await findConfig(await registerPendant(server))).toBeUndefined();
  });

  it('queues the numbers of a new pairing', async () => {
    const { owner, device } = await createPairedDevice(server);

    expect(await findConfig(device)).toEqual({
      imei: device.imei,
      configVersion: 1,
      sosNumbers: [ROSA.phone],
      autoAnswerNumbers: [ROSA.phone, owner.account.phone],
      positionIntervalMin: 5,
    });
  });

  it('omits a confirmed config', async () => {
    const { device } = await createConfirmedDevice();

    expect(await findConfig(device)).toBeUndefined();
  });

  it('queues changed SOS numbers in call order', async () => {
    const { owner, device } = await createConfirmedDevice();

    await owner.client.put(`/devices/${device.id}/sos-contacts`).send({ items: [MARC, ROSA] });

    expect(await findConfig(device)).toMatchObject({
      configVersion: 2,
      sosNumbers: [MARC.phone, ROSA.phone],
    });
  });

  it('queues changed auto-answer numbers', async () => {
    const { owner, device } = await createConfirmedDevice();

    await owner.client.put(`/devices/${device.id}/auto-answer-numbers`).send({ items: [MARC] });

    expect(await findConfig(device)).toMatchObject({
      configVersion: 2,
      autoAnswerNumbers: [MARC.phone],
    });
  });

  it('queues a changed interval', async () => {
    const { owner, device } = await createConfirmedDevice();

    await owner.client.patch(`/devices/${device.id}`).send({ positionIntervalMin: 1 });

    expect(await findConfig(device)).toMatchObject({ configVersion: 2, positionIntervalMin: 1 });
  });

  it("queues nothing when only a contact's name changes", async () => {
    const { owner, device } = await createConfirmedDevice();
    const items = [{ ...ROSA, name: 'Rosa Vidal' }];

    await owner.client.put(`/devices/${device.id}/sos-contacts`).send({ items }).expect(200);

    expect(await findConfig(device)).toBeUndefined();
  });

  it('queues an empty config on unpairing', async () => {
    const paired = await createConfirmedDevice();

    await unpairDevice(paired).expect(204);

    expect(await findConfig(paired.device)).toMatchObject({
      configVersion: 2,
      sosNumbers: [],
      autoAnswerNumbers: [],
    });
  });

  it('continues configVersion in the next pairing', async () => {
    const paired = await createConfirmedDevice();
    await unpairDevice(paired).expect(204);

    const response = await paired.owner.client.post('/devices').send(buildClaim(paired.device));

    expect(response.body).toMatchObject({ configVersion: 3, firmwareAckAt: null });
  });

  it('returns 500 configs a page', async () => {
    const imeis = Array.from({ length: 501 }, (_, index) => String(990_000_000_000_001 + index));
    const rows = imeis.map((imei) => ({ imei, simNumber: '+34611000000', configVersion: 1 }));
    await server.getContext().database.insert(pendants).values(rows);

    const { body: firstPage } = await server.gateway.get('/gateway/configs?cursor=990000000000000');
    const { body: lastPage } = await server.gateway
      .get('/gateway/configs')
      .query({ cursor: firstPage.nextCursor });

    expect(firstPage.items).toHaveLength(500);
    expect(lastPage).toMatchObject({ items: [{ imei: imeis[500] }], nextCursor: null });
  });
});

describe('firmwareAckAt', () => {
  it('is the time at which the pendant confirmed the current version', async () => {
    const { device } = await getLatestState(await createConfirmedDevice());

    expect(device.firmwareAckAt).toBe(server.clock.now().toISOString());
  });

  it('is null while only an earlier version is confirmed', async () => {
    const { owner, device } = await createConfirmedDevice();

    const response = await owner.client
      .patch(`/devices/${device.id}`)
      .send({ positionIntervalMin: 1 });

    expect(response.body.firmwareAckAt).toBeNull();
  });
});
