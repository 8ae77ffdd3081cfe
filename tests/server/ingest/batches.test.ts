import { describe, expect, it } from 'vitest';

import { getAlertTypes, getStatuses, getTimestamp, getTodaysFixes } from './support';
import {
  buildClaim,
  createCaregiver,
  createPairedDevice,
  registerPendant,
} from '../../support/factories';
import { buildPosition, HOME, sendMessages } from '../../support/gateway';
import { getLatestState } from '../../support/queries';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function getMessageCount(status: string) {
  const { values } = await server.getContext().metrics.gatewayMessages.get();
  return values.find(({ labels }) => labels.status === status)?.value ?? 0;
}

describe('POST /gateway/messages', () => {
  it('moves the pin for a single message that is not in an array', async () => {
    const paired = await createPairedDevice(server);
    const message = { ...buildPosition(0, HOME), bat: 64, at: '2024-05-02T10:15:00Z' };

    await server.gateway
      .post('/gateway/messages')
      .send({ imei: paired.device.imei, ...message })
      .expect(200, { results: [{ status: 'accepted' }] });

    expect(await getLatestState(paired)).toMatchObject({
      fix: { ...HOME, accuracyM: 12, source: 'gps', moving: true, at: getTimestamp(server) },
      device: { batteryPct: 64, online: true },
    });
  });

  it('rejects a position with lat 214.7 alone, naming the field', async () => {
    const { device } = await createPairedDevice(server);
    const batch = [buildPosition(0, { lat: 214.7 }), { type: 'sos' }, buildPosition(0)];

    expect(await sendMessages(server, device, ...batch)).toEqual([
      { status: 'rejected', reason: expect.stringMatching(/^lat: /) },
      { status: 'accepted' },
      { status: 'accepted' },
    ]);
  });

  it('rejects an unregistered IMEI, naming the field', async () => {
    expect(await sendMessages(server, { imei: '999999999999999' }, { type: 'sos' })).toEqual([
      { status: 'rejected', reason: expect.stringMatching(/^imei: /) },
    ]);
  });

  it('ignores an unclaimed pendant and keeps nothing for its first owner', async () => {
    const pendant = await registerPendant(server);
    const owner = await createCaregiver(server);

    const results = await sendMessages(server, pendant, { type: 'sos' }, buildPosition(0));
    const response = await owner.client.post('/devices').send(buildClaim(pendant)).expect(201);

    expect(getStatuses(results)).toEqual(['ignored', 'ignored']);
    expect(response.body).toMatchObject({ lastFix: null, lastSeenAt: null, openAlertCount: 0 });
  });

  it('applies each message of a mixed batch to its own device', async () => {
    const first = await createPairedDevice(server);
    const second = await createPairedDevice(server);
    const sos = { type: 'sos', imei: second.device.imei };

    await sendMessages(server, first.device, sos, { type: 'battery', bat: 5 });

    expect(await getAlertTypes(first)).toEqual(['battery']);
    expect(await getAlertTypes(second)).toEqual(['sos']);
  });

  it('stores a batch of 1,000 messages', async () => {
    const paired = await createPairedDevice(server);
    const batch = Array.from({ length: 1000 }, (_, index) =>
      buildPosition(index, { at: getTimestamp(server, index - 1000) }),
    );

    await sendMessages(server, paired.device, ...batch);

    expect(await getTodaysFixes(server, paired)).toHaveLength(1000);
  });

  it('answers 413 to 1,001 messages', async () => {
    const batch = Array.from({ length: 1001 }, () => ({}));

    const response = await server.gateway.post('/gateway/messages').send(batch).expect(413);

    expect(response.body.error.code).toBe('payload_too_large');
  });

  it('answers 401 to a caregiver token', async () => {
    const { owner, device } = await createPairedDevice(server);

    const response = await owner.client
      .post('/gateway/messages')
      .send({ imei: device.imei, type: 'sos' });

    expect(response.status).toBe(401);
  });

  it.each([[1e308], [-1e308], [5e-324], ['\0'], ['\ud800'], ['0000-01-01T00:00:00Z'], [{}], [[1]]])(
    'loses no SOS to %j in any field of its neighbours',
    async (value) => {
      const paired = await createPairedDevice(server);
      const fields = ['imei', 'type', 'at', 'lat', 'lng', 'acc', 'src', 'moving', 'bat'];
      const neighbours = ['pos', 'fall', 'config_ack'].flatMap((type) =>
        [...fields, 'configVersion'].map((field) =>
          buildPosition(0, { type, at: undefined, configVersion: 1, [field]: value }),
        ),
      );

      await sendMessages(server, paired.device, ...neighbours, { type: 'sos' });

      expect(await getAlertTypes(paired)).toContain('sos');
    },
  );

  it('counts results in the metrics', async () => {
    const { device } = await createPairedDevice(server);
    const previousCount = await getMessageCount('duplicate');

    await sendMessages(server, device, buildPosition(0), buildPosition(0), buildPosition(0));

    expect(await getMessageCount('duplicate')).toBe(previousCount + 2);
  });
});

it.each(['application/json; charset=ISO-8859-1', 'text/plain; charset=utf8'])(
  'accepts an SOS with the content type "%s"',
  async (contentType) => {
    const { device } = await createPairedDevice(server);

    const response = await server.gateway
      .post('/gateway/messages')
      .type(contentType)
      .send(JSON.stringify({ imei: device.imei, type: 'sos' }));

    expect(response.body).toEqual({ results: [{ status: 'accepted' }] });
  },
);
