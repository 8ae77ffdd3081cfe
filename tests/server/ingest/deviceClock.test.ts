import { MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { getTimestamp } from './support';
import { buildClaim, createPairedDevice } from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { getAlerts, getPushes } from '../../support/queries';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('the time that a device reports', () => {
  it('does not prevent an inactivity alert when it is stuck', async () => {
    const paired = await createPairedDevice(server);
    const { owner, device } = paired;
    await owner.client
      .post(`/devices/${device.id}/rules`)
      .send({ type: 'inactivity', minutes: 15 });
    const stuckFix = buildPosition(0, { moving: false, at: getTimestamp(server, 0) });
    await sendMessages(server, device, stuckFix);
    await server.advanceClock(16 * MINUTE_MS);

    await sendMessages(server, device, stuckFix);

    expect(await getAlerts(paired)).toMatchObject([{ type: 'inactivity' }]);
  });

  it('does not hide the next battery reading when it is 90 s ahead', async () => {
    const paired = await createPairedDevice(server);
    await sendMessages(server, paired.device, {
      type: 'battery',
      bat: 21,
      at: getTimestamp(server, 90 * SECOND_MS),
    });

    await sendMessages(server, paired.device, { type: 'battery', bat: 19 });

    expect(await getAlerts(paired)).toMatchObject([{ type: 'battery' }]);
  });

  it('excludes a battery reading from before the pendant was unpaired', async () => {
    const { owner, device } = await createPairedDevice(server);
    await owner.client
      .post(`/devices/${device.id}/unpair`)
      .send({ wearerName: 'Carmen' })
      .expect(204);
    const response = await owner.client.post('/devices').send(buildClaim(device)).expect(201);

    await sendMessages(server, device, {
      type: 'battery',
      bat: 5,
      at: getTimestamp(server, -MINUTE_MS),
    });

    expect(await getAlerts({ owner, device: response.body })).toEqual([]);
  });

  it('gives a delayed second press its age in the push', async () => {
    const { owner, device } = await createPairedDevice(server);
    await sendMessages(server, device, { type: 'sos', at: getTimestamp(server, -41 * MINUTE_MS) });
    await server.runDueWork();

    await sendMessages(server, device, { type: 'sos', at: getTimestamp(server, -40 * MINUTE_MS) });

    expect((await getPushes(server, owner)).at(-1)?.body).toContain('40 min ago');
  });
});
