import { MINUTE_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { createPairedDevice } from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { getAlerts, getLatestState, getPushes } from '../../support/queries';
import { getAlertTypes, getTimestamp, sendEachMinute } from '../ingest/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function buildReading(bat: number) {
  return { type: 'battery', bat };
}

describe('the battery', () => {
  it('acceptance check 6: alerts once for 21, 19 and 18', async () => {
    const paired = await createPairedDevice(server);

    await sendEachMinute(server, paired.device, ...[21, 19, 18].map(buildReading));

    expect(await getAlerts(paired)).toMatchObject([{ type: 'battery', batteryPct: 19 }]);
    expect(await getPushes(server, paired.owner)).toMatchObject([
      { priority: 'normal', data: { type: 'battery' } },
    ]);
  });

  it.each([
    ['one at a time', sendEachMinute],
    ['in one batch', sendMessages],
  ])('alerts twice for 21, 19, 22, 18, 25, 19 sent %s', async (_name, sendReadings) => {
    const paired = await createPairedDevice(server);

    await sendReadings(server, paired.device, ...[21, 19, 22, 18, 25, 19].map(buildReading));

    expect(await getAlertTypes(paired)).toEqual(['battery', 'battery']);
  });

  it.each(['pos', 'sos', 'fall', 'fall_cancel', 'battery', 'heartbeat'])(
    'alerts for a low first reading on a %s message',
    async (type) => {
      const paired = await createPairedDevice(server);

      await sendMessages(server, paired.device, buildPosition(0, { type, bat: 19.6 }));

      expect(await getAlertTypes(paired)).toContain('battery');
    },
  );

  it('is null before the first reading', async () => {
    const paired = await createPairedDevice(server);

    await sendMessages(server, paired.device, { type: 'heartbeat', bat: null });

    expect((await getLatestState(paired)).device).toMatchObject({
      batteryPct: null,
      openAlertCount: 0,
    });
  });

  it('keeps its value when a message has no reading', async () => {
    const paired = await createPairedDevice(server);

    await sendEachMinute(server, paired.device, buildReading(64), { type: 'heartbeat' });

    expect((await getLatestState(paired)).device.batteryPct).toBe(64);
  });

  it('ignores a reading older than the latest', async () => {
    const paired = await createPairedDevice(server);
    const lateReading = { ...buildReading(5), at: getTimestamp(server, -MINUTE_MS) };

    await sendEachMinute(server, paired.device, buildReading(64), lateReading);

    expect((await getLatestState(paired)).device).toMatchObject({
      batteryPct: 64,
      openAlertCount: 0,
    });
  });

  it('alerts although a stuck clock makes the fix a duplicate', async () => {
    const paired = await createPairedDevice(server);
    const positions = [21, 19].map((bat) => buildPosition(0, { bat, at: getTimestamp(server) }));

    await sendEachMinute(server, paired.device, ...positions);

    expect(await getAlertTypes(paired)).toEqual(['battery']);
  });
});
