import { deviceSchema, HOUR_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import {
  buildClaim,
  createCaregiver,
  createPairedDevice,
  registerPendant,
} from '../../support/factories';
import { getLatestState } from '../../support/queries';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const UNREGISTERED_PENDANT = { imei: '490154203237518', simNumber: '+34611999999' };

describe('registering a pendant', () => {
  it('answers 200 to a repeated registration', async () => {
    const pendant = await registerPendant(server);

    const response = await server.gateway.put(`/gateway/devices/${pendant.imei}`).send(pendant);

    expect(response).toMatchObject({ status: 200, body: pendant });
  });

  it('replaces the SIM number of a paired pendant', async () => {
    const paired = await createPairedDevice(server);

    await server.gateway
      .put(`/gateway/devices/${paired.device.imei}`)
      .send({ simNumber: '+34611888888' })
      .expect(200);

    expect((await getLatestState(paired)).device.simNumber).toBe('+34611888888');
  });
});

describe('claiming a pendant', () => {
  it('acceptance check 1: a new account has no device', async () => {
    const { client } = await createCaregiver(server);

    expect((await client.get('/devices')).body).toEqual({ items: [] });
  });

  it('acceptance check 1: a valid IMEI, SIM number, name and SOS number add the device', async () => {
    const { client, account } = await createCaregiver(server);
    const pendant = await registerPendant(server);

    const response = await client.post('/devices').send(buildClaim(pendant)).expect(201);

    const device = deviceSchema.parse(response.body);
    expect(device).toMatchObject({
      ...pendant,
      ownerId: account.id,
      role: 'owner',
      wearerName: 'Carmen',
      sosContactNames: ['Rosa'],
    });
    expect((await client.get('/devices')).body).toEqual({ items: [device] });
  });

  it('acceptance check 2: a device of another account cannot be claimed', async () => {
    const { device } = await createPairedDevice(server);
    const { client } = await createCaregiver(server);

    const response = await client.post('/devices').send(buildClaim(device)).expect(409);

    expect(response.body.error.code).toBe('device_already_claimed');
  });

  it('answers 409 for a claimed IMEI whatever the SIM number', async () => {
    const { device } = await createPairedDevice(server);
    const { client } = await createCaregiver(server);

    await client
      .post('/devices')
      .send(buildClaim({ ...UNREGISTERED_PENDANT, imei: device.imei }))
      .expect(409);
  });

  it('reports an unregistered IMEI as not found', async () => {
    const { client } = await createCaregiver(server);

    const response = await client
      .post('/devices')
      .send(buildClaim(UNREGISTERED_PENDANT))
      .expect(404);

    expect(response.body.error.code).toBe('device_not_found');
  });

  it('reports a wrong SIM number as not found', async () => {
    const { client } = await createCaregiver(server);
    const { imei } = await registerPendant(server);

    const response = await client
      .post('/devices')
      .send(buildClaim({ ...UNREGISTERED_PENDANT, imei }))
      .expect(404);

    expect(response.body.error.code).toBe('device_not_found');
  });

  it('requires an SOS contact', async () => {
    const { client } = await createCaregiver(server);
    const claim = buildClaim({ ...(await registerPendant(server)), sosContact: undefined });

    const response = await client.post('/devices').send(claim).expect(400);

    expect(response.body.error.fields).toHaveProperty('sosContact');
  });

  it('lets exactly one of two concurrent claims win', async () => {
    const caregivers = [await createCaregiver(server), await createCaregiver(server)];
    const claim = buildClaim(await registerPendant(server));

    const responses = await Promise.all(
      caregivers.map(({ client }) => client.post('/devices').send(claim)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it('normalizes a typed IMEI and a SIM number in national format', async () => {
    const { client } = await createCaregiver(server);
    const pendant = { imei: '356938035643809', simNumber: '+447400123456' };
    await server.gateway.put(`/gateway/devices/${pendant.imei}`).send(pendant).expect(201);

    const response = await client
      .post('/devices')
      .send(buildClaim({ imei: ' 35-693803 564380-9 ', simNumber: '(07400) 123456' }));

    expect(response.body).toMatchObject(pendant);
  });

  it.each([
    {
      title: "the SOS number and the owner's phone",
      phone: '+34600111222',
      expected: ['+34622000001', '+34600111222'],
    },
    {
      title: 'only the SOS number of an owner without a phone',
      phone: null,
      expected: ['+34622000001'],
    },
    {
      title: "one entry for an SOS number that is the owner's phone",
      phone: '+34622000001',
      expected: ['+34622000001'],
    },
  ])('puts $title on the auto-answer list', async ({ phone, expected }) => {
    const { client } = await createCaregiver(server, { phone });
    const sosContact = { name: 'Rosa', phone: '622 00 00 01' };

    const { body: device } = await client
      .post('/devices')
      .send(buildClaim({ ...(await registerPendant(server)), sosContact }));

    const response = await client.get(`/devices/${device.id}/auto-answer-numbers`);
    expect(response.body.items).toMatchObject(expected.map((number) => ({ phone: number })));
  });
});

describe('the limit of 10 failed claims an hour', () => {
  async function createBlockedClient() {
    const { client } = await createCaregiver(server);
    for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1) {
      await client.post('/devices').send(buildClaim(UNREGISTERED_PENDANT)).expect(404);
    }
    return client;
  }

  it('refuses even a correct claim', async () => {
    const client = await createBlockedClient();

    await client
      .post('/devices')
      .send(buildClaim(await registerPendant(server)))
      .expect(429);
  });

  it('ends after the hour', async () => {
    const client = await createBlockedClient();

    server.clock.advance(HOUR_MS);

    await client
      .post('/devices')
      .send(buildClaim(await registerPendant(server)))
      .expect(201);
  });
});
