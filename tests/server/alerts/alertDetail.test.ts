import { randomUUID } from 'node:crypto';

import { addMs, FALL_CANCEL_WINDOW_MS, MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { acknowledgeAlert, getAlert, raiseAlert, SOS } from './support';
import { addMember, createCaregiver, createPairedDevice, PASSWORD } from '../../support/factories';
import { RETRY } from '../push/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('GET /alerts/:id', () => {
  it('returns the same alert as the list', async () => {
    const paired = await createPairedDevice(server);
    const listedAlert = await raiseAlert(server, paired, SOS);

    expect(await getAlert(paired.owner, listedAlert)).toEqual(listedAlert);
  });

  it("answers 404 for another account's alert, an unknown id and a malformed id", async () => {
    const alert = await raiseAlert(server, await createPairedDevice(server), SOS);
    const { client } = await createCaregiver(server);

    const responses = await Promise.all(
      [alert.id, randomUUID(), 'abc'].map((id) => client.get(`/alerts/${id}`)),
    );

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });

  it('shows nothing of an account that awaits deletion', async () => {
    const paired = await createPairedDevice(server);
    const member = await addMember(server, paired);
    const alert = await acknowledgeAlert(member, await raiseAlert(server, paired, SOS));

    await member.client.post('/account/deletion').send({ password: PASSWORD }).expect(202);

    expect(await getAlert(paired.owner, alert)).toMatchObject({
      state: 'acknowledged',
      ackBy: null,
      ackByName: null,
      ackByPhone: null,
      events: [
        { type: 'raised' },
        { type: 'sent', names: ['Laura'] },
        { type: 'acknowledged', names: [] },
      ],
    });
  });
});

describe('the timeline', () => {
  it('lists the events of a fall, oldest first', async () => {
    const paired = await createPairedDevice(server);
    const alert = await raiseAlert(server, paired, { type: 'fall' });
    await server.advanceClock(FALL_CANCEL_WINDOW_MS);
    await server.advanceClock(MINUTE_MS);

    const { events } = await acknowledgeAlert(paired.owner, alert);

    expect(events).toMatchObject([
      { type: 'raised' },
      { type: 'opened' },
      { type: 'sent', names: ['Laura'] },
      { type: 'reminded' },
      { type: 'acknowledged', names: ['Laura'] },
    ]);
  });

  it.each([-10 * MINUTE_MS, MINUTE_MS])(
    "starts at the device's time when that is %i ms from the server's",
    async (offsetMs) => {
      const at = addMs(server.clock.now(), offsetMs).toISOString();

      const { events } = await raiseAlert(server, await createPairedDevice(server), { ...SOS, at });

      expect(events[0]).toEqual({ type: 'raised', at, names: [] });
    },
  );

  it('has one "sent" event, at the first delivery, that names each recipient once', async () => {
    const paired = await createPairedDevice(server);
    await addMember(server, paired);
    server.pushSender.queueResults(paired.owner.pushToken, RETRY);
    const alert = await raiseAlert(server, paired, SOS);
    await server.advanceClock(SECOND_MS);
    await server.advanceClock(MINUTE_MS);

    const { events } = await getAlert(paired.owner, alert);

    expect(events.filter(({ type }) => type === 'sent')).toEqual([
      { type: 'sent', at: alert.createdAt, names: ['Marc', 'Laura'] },
    ]);
  });

  it('does not name a caregiver who received only the acknowledgement', async () => {
    const paired = await createPairedDevice(server);
    const member = await addMember(server, paired);
    server.pushSender.queueResults(member.pushToken, {
      status: 'rejected',
      reason: 'APNs 400 BadTopic',
    });
    const alert = await acknowledgeAlert(paired.owner, await raiseAlert(server, paired, SOS));
    await server.runDueWork();

    const { events } = await getAlert(paired.owner, alert);

    expect(events.find(({ type }) => type === 'sent')?.names).toEqual(['Laura']);
  });
});
