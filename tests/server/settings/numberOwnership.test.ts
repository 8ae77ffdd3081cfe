import { describe, expect, it } from 'vitest';

import { buildClaim, createCaregiver, registerPendant } from '../../support/factories';
import { createFamily } from '../../support/family';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe("the pendant's own number as an SOS contact", () => {
  it('is refused at pairing', async () => {
    const { client } = await createCaregiver(server);
    const pendant = await registerPendant(server);
    const sosContact = { name: 'Carmen', phone: pendant.simNumber };

    const response = await client.post('/devices').send(buildClaim({ ...pendant, sosContact }));

    expect(response.body.error.fields).toEqual({ 'sosContact.phone': 'phone_is_device' });
  });

  it('is refused in the SOS list', async () => {
    const { owner, device } = await createFamily(server);

    const response = await owner.client
      .put(`/devices/${device.id}/sos-contacts`)
      .send({ items: [{ name: 'Carmen', phone: device.simNumber }] });

    expect(response.body.error.fields).toEqual({ items: 'phone_is_device' });
  });
});

describe('an auto-answer number that a member later saves in their profile', () => {
  it('is removed with that member', async () => {
    const { owner, member, device } = await createFamily(server);
    const listPath = `/devices/${device.id}/auto-answer-numbers`;
    const phone = '+34633000001';
    await owner.client
      .put(listPath)
      .send({ items: [{ phone }] })
      .expect(200);
    await member.client.patch('/account').send({ phone }).expect(200);
    const members = await owner.client.get(`/devices/${device.id}/members`);

    await owner.client
      .delete(`/devices/${device.id}/members/${String(members.body.items[1].id)}`)
      .expect(204);

    expect((await owner.client.get(listPath)).body.items).toEqual([]);
  });
});
