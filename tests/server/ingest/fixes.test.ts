import { DAY_MS, deviceSchema, MINUTE_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { getStatuses, getTimestamp, getTodaysFixes, sendEachMinute } from './support';
import { buildClaim, createPairedDevice, unpairDevice } from '../../support/factories';
import { buildPosition, getPointNorthOfHome, sendMessages } from '../../support/gateway';
import { getAlerts, getLatestState } from '../../support/queries';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Returns a device whose pendant was unpaired from its previous wearer just now. */
async function createReassignedDevice() {
  const { owner, device } = await createPairedDevice(server);
  await unpairDevice({ owner, device });
  const claim = buildClaim({ imei: device.imei, simNumber: device.simNumber });
  const response = await owner.client.post('/devices').send(claim).expect(201);
  return { owner, device: deviceSchema.parse(response.body) };
}

describe('fixes', () => {
  it('follows a normal fix after one dated five years ahead', async () => {
    const paired = await createPairedDevice(server);
    const futurePosition = buildPosition(900, { at: getTimestamp(server, 5 * 365 * DAY_MS) });

    await sendEachMinute(server, paired.device, futurePosition, buildPosition(50));

    expect((await getLatestState(paired)).fix).toMatchObject(getPointNorthOfHome(50));
  });

  it('keeps the first of two fixes with the same time in one batch', async () => {
    const paired = await createPairedDevice(server);

    const results = await sendMessages(server, paired.device, buildPosition(50), buildPosition(90));

    expect(getStatuses(results)).toEqual(['accepted', 'duplicate']);
    expect(await getTodaysFixes(server, paired)).toMatchObject([getPointNorthOfHome(50)]);
  });

  it('recognizes a retransmission of an older fix', async () => {
    const { device } = await createPairedDevice(server);
    const position = buildPosition(50, { at: getTimestamp(server) });
    await sendEachMinute(server, device, position, buildPosition(90));

    expect(await sendMessages(server, device, position)).toEqual([{ status: 'duplicate' }]);
  });

  it('keeps every undated fix of a batch, in order', async () => {
    const paired = await createPairedDevice(server);
    const distancesM = [50, 90, 70];
    const batch = distancesM.map((distanceM) => buildPosition(distanceM, { at: undefined }));

    await sendMessages(server, paired.device, ...batch);

    expect(await getTodaysFixes(server, paired)).toMatchObject(distancesM.map(getPointNorthOfHome));
  });

  it.each(['sos', 'fall', 'fall_cancel', 'battery', 'heartbeat'])(
    'stores the coordinates of a %s message as a fix',
    async (type) => {
      const paired = await createPairedDevice(server);

      await sendMessages(server, paired.device, buildPosition(50, { type }));

      expect((await getLatestState(paired)).fix).toMatchObject(getPointNorthOfHome(50));
    },
  );

  it('drops a fix dated before the pendant was last unpaired', async () => {
    const paired = await createReassignedDevice();
    const previousPosition = buildPosition(900, { at: getTimestamp(server, -MINUTE_MS) });

    await sendMessages(server, paired.device, previousPosition, buildPosition(50));

    expect(await getTodaysFixes(server, paired)).toMatchObject([getPointNorthOfHome(50)]);
  });

  it('alerts for an SOS dated before the unpairing, without its position', async () => {
    const paired = await createReassignedDevice();
    const sos = buildPosition(900, { type: 'sos', at: getTimestamp(server, -MINUTE_MS) });

    await sendMessages(server, paired.device, sos);

    expect(await getAlerts(paired)).toMatchObject([{ type: 'sos', lat: null }]);
  });
});
