import { SECOND_MS } from '@nearwell/shared';
import { describe, expect, it, onTestFinished } from 'vitest';

import { FALL, SOS } from './support';
import { createPairedDevice } from '../../support/factories';
import type { Caregiver } from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { getAlerts, getLatestState, getPushes } from '../../support/queries';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Makes every insert of a fix fail until the test ends. */
async function failFixInserts() {
  const pool = server.getContext().database.$client;
  await pool.query('ALTER TABLE fixes ADD CONSTRAINT refuse_fixes CHECK (false) NOT VALID');
  onTestFinished(async () => {
    await pool.query('ALTER TABLE fixes DROP CONSTRAINT refuse_fixes');
  });
}

/** Takes every connection of the general pool, and returns the function that releases them. */
async function exhaustGeneralPool() {
  const pool = server.getContext().database.$client;
  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  return () => {
    for (const client of clients) client.release();
  };
}

/** Unlike `getPushes`, does not wait for the workers that use the general pool. */
function countSentPushes({ pushToken }: Caregiver) {
  return server.pushSender.sentPushes.filter(({ token }) => token === pushToken).length;
}

describe('emergency isolation', () => {
  it('opens and pushes an SOS although the rest of its batch fails', async () => {
    const paired = await createPairedDevice(server);
    const { imei } = paired.device;
    await failFixInserts();

    await server.gateway
      .post('/gateway/messages')
      .send([buildPosition(50, { imei }), buildPosition(60, { imei, ...SOS })])
      .expect(500);

    expect(await getAlerts(paired)).toMatchObject([{ type: 'sos', state: 'open' }]);
    expect(await getPushes(server, paired.owner)).toHaveLength(1);
  });

  it('stores no reading or alert of a batch whose fixes fail', async () => {
    const paired = await createPairedDevice(server);
    const message = buildPosition(50, { imei: paired.device.imei, bat: 19 });
    await failFixInserts();

    await server.gateway.post('/gateway/messages').send(message).expect(500);

    expect((await getLatestState(paired)).device.batteryPct).toBeNull();
    expect(await getAlerts(paired)).toEqual([]);
  });

  it('pushes an SOS while the general pool is exhausted', async () => {
    const { owner, device } = await createPairedDevice(server);
    const releasePool = await exhaustGeneralPool();

    const request = sendMessages(server, device, buildPosition(50), SOS);

    await expect.poll(() => countSentPushes(owner)).toBe(1);
    releasePool();
    await request;
  });

  it('confirms and pushes a fall while the general pool is exhausted', async () => {
    const { owner, device } = await createPairedDevice(server);
    await sendMessages(server, device, FALL);
    onTestFinished(await exhaustGeneralPool());

    server.clock.advance(10 * SECOND_MS);

    await expect.poll(() => countSentPushes(owner)).toBe(1);
  });
});
