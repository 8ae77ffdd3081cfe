import { MINUTE_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import {
  addMember,
  buildClaim,
  createPairedDevice,
  registerPendant,
} from '../../support/factories';
import { createZoneWithoutAlerts } from '../../support/family';
import { buildPosition, HOME, sendMessages } from '../../support/gateway';
import { getAlerts, getLatestState } from '../../support/queries';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('the state of a device', () => {
  it('is unknown until the pendant reports', async () => {
    const { device, fix } = await getLatestState(await createPairedDevice(server));

    expect(fix).toBeNull();
    expect(device).toMatchObject({
      online: false,
      batteryPct: null,
      lastSeenAt: null,
      lastFixAt: null,
      positionDescription: null,
    });
  });

  it('has the latest fix and battery level', async () => {
    const paired = await createPairedDevice(server);
    const now = server.clock.now().toISOString();

    await sendMessages(server, paired.device, buildPosition(0, { ...HOME, bat: 64 }));

    expect(await getLatestState(paired)).toMatchObject({
      serverTime: now,
      device: { online: true, batteryPct: 64, lastSeenAt: now, lastFixAt: now },
      fix: { ...HOME, accuracyM: 12, source: 'gps', moving: true, at: now },
    });
  });

  it.each([
    { silenceMs: 30 * MINUTE_MS - 1, online: true },
    { silenceMs: 30 * MINUTE_MS, online: false },
  ])(
    'has online $online after $silenceMs ms of silence, without waiting for a worker',
    async ({ silenceMs, online }) => {
      const paired = await createPairedDevice(server);
      await sendMessages(server, paired.device, { type: 'heartbeat' });

      server.clock.advance(silenceMs);

      expect((await getLatestState(paired)).device.online).toBe(online);
    },
  );

  it('names the zone and the time of the entry', async () => {
    const paired = await createPairedDevice(server);
    await createZoneWithoutAlerts(paired);
    await sendMessages(server, paired.device, buildPosition(900));
    server.clock.advance(MINUTE_MS);
    const enteredAt = server.clock.now().toISOString();
    await sendMessages(server, paired.device, buildPosition(50));
    server.clock.advance(MINUTE_MS);

    await sendMessages(server, paired.device, buildPosition(10));

    expect((await getLatestState(paired)).device).toMatchObject({
      positionDescription: { kind: 'in_zone', zoneName: 'Home' },
      inZoneSince: enteredAt,
    });
  });

  it('describes each device in the list by its own zones', async () => {
    const paired = await createPairedDevice(server);
    const { client } = paired.owner;
    const { body: otherDevice } = await client
      .post('/devices')
      .send(buildClaim(await registerPendant(server)));
    await createZoneWithoutAlerts(paired);

    await sendMessages(server, paired.device, buildPosition(0));
    await sendMessages(server, otherDevice, buildPosition(0));

    expect((await client.get('/devices')).body.items).toMatchObject([
      { positionDescription: { kind: 'in_zone' } },
      { positionDescription: { kind: 'no_zone' } },
    ]);
  });

  it('counts open alerts, and neither pending nor acknowledged ones', async () => {
    const paired = await createPairedDevice(server);
    await sendMessages(server, paired.device, { type: 'battery', bat: 10 });
    const [batteryAlert] = await getAlerts(paired);
    await paired.owner.client.post(`/alerts/${batteryAlert!.id}/ack`).expect(200);

    await sendMessages(server, paired.device, { type: 'sos' }, { type: 'fall' });

    expect((await getLatestState(paired)).device.openAlertCount).toBe(1);
  });
});

describe('calling a device', () => {
  it('acceptance check 12: a caller on the auto-answer list gets the SIM number to dial', async () => {
    const pendant = await registerPendant(server);

    const { device } = await getLatestState(await createPairedDevice(server, pendant));

    expect(device).toMatchObject({ simNumber: pendant.simNumber, autoAnswersCaller: true });
  });

  it('acceptance check 12: a caller who is not on the list is told so, and still gets the number', async () => {
    const paired = await createPairedDevice(server);
    const member = await addMember(server, paired);

    const response = await member.client.get(`/devices/${paired.device.id}`);

    expect(response.body).toMatchObject({
      simNumber: paired.device.simNumber,
      autoAnswersCaller: false,
    });
  });

  it('does not promise auto-answer to a caller without a phone', async () => {
    const paired = await createPairedDevice(server);

    await paired.owner.client.patch('/account').send({ phone: null }).expect(200);

    expect((await getLatestState(paired)).device.autoAnswersCaller).toBe(false);
  });
});
