import { describe, expect, it } from 'vitest';

import {
  addMember,
  buildClaim,
  createCaregiver,
  createPairedDevice,
  unpairDevice,
} from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { getAlerts } from '../../support/queries';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('unpairing', () => {
  it("refuses a name that is not the wearer's", async () => {
    const response = await unpairDevice(await createPairedDevice(server), 'Carme').expect(400);

    expect(response.body.error.code).toBe('wearer_name_mismatch');
  });

  it('accepts the name in another case and Unicode form, with outer spaces', async () => {
    const paired = await createPairedDevice(server, { wearerName: 'José' });

    await unpairDevice(paired, ' JOSE\u0301 ').expect(204);
  });

  it('removes the device for its members', async () => {
    const paired = await createPairedDevice(server);
    const member = await addMember(server, paired);

    await unpairDevice(paired).expect(204);

    expect((await member.client.get('/devices')).body.items).toEqual([]);
  });

  it('shows the next owner nothing of the previous wearer', async () => {
    const previous = await createPairedDevice(server);
    await sendMessages(server, previous.device, buildPosition(0, { bat: 64 }), { type: 'sos' });
    await unpairDevice(previous).expect(204);
    const owner = await createCaregiver(server);

    const { body: device } = await owner.client
      .post('/devices')
      .send(buildClaim(previous.device))
      .expect(201);

    const day = server.clock.now().toISOString().slice(0, 10);
    expect(device).toMatchObject({ lastFix: null, lastSeenAt: null, batteryPct: null });
    expect(await getAlerts({ owner, device })).toEqual([]);
    await owner.client.get(`/devices/${device.id}/fixes`).query({ day }).expect(200, { items: [] });
  });
});
