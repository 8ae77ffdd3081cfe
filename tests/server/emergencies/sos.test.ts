import { DAY_MS, MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { acknowledgeNewestAlert, getNewestAlert, SOS } from './support';
import { addMember, createPairedDevice } from '../../support/factories';
import { buildPosition, getPointNorthOfHome, sendMessages } from '../../support/gateway';
import { getAlerts, getPushes } from '../../support/queries';
import { createDeviceWithHome } from '../../support/zones';
import { getStatuses, getTimestamp, sendEachMinute } from '../ingest/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('an SOS', () => {
  it('acceptance check 3: opens an alert and pushes to both caregivers at high priority', async () => {
    const paired = await createPairedDevice(server);
    const member = await addMember(server, paired);

    await sendMessages(server, paired.device, SOS);

    const alert = await getNewestAlert(paired);
    const expectedPushes = [{ priority: 'high', data: { type: 'sos', alertId: alert.id } }];
    expect(alert).toMatchObject({ type: 'sos', state: 'open' });
    expect(await getPushes(server, paired.owner)).toMatchObject(expectedPushes);
    expect(await getPushes(server, member)).toMatchObject(expectedPushes);
  });

  it('opens and is pushed with lat "n/a" and no time', async () => {
    const paired = await createPairedDevice(server);

    await sendMessages(server, paired.device, { ...SOS, lat: 'n/a', at: undefined });

    expect(await getAlerts(paired)).toMatchObject([{ type: 'sos', state: 'open', lat: null }]);
    expect(await getPushes(server, paired.owner)).toHaveLength(1);
  });

  it('copies its position, described from the nearest zone, and the battery level', async () => {
    const paired = await createDeviceWithHome(server);

    await sendMessages(server, paired.device, buildPosition(320, { ...SOS, bat: 64 }));

    expect(await getNewestAlert(paired)).toMatchObject({
      ...getPointNorthOfHome(320),
      positionDescription: { zoneName: 'Home', distanceM: 320, direction: 'north' },
      batteryPct: 64,
    });
  });

  it('shows the last known position with its time when it has none', async () => {
    const paired = await createPairedDevice(server);
    const fixAt = getTimestamp(server);
    await sendMessages(server, paired.device, buildPosition(50));

    await sendEachMinute(server, paired.device, SOS);

    expect(await getNewestAlert(paired)).toMatchObject({ ...getPointNorthOfHome(50), fixAt });
  });

  it('shows an earlier position of the same batch when it has none', async () => {
    const paired = await createPairedDevice(server);

    await sendMessages(server, paired.device, buildPosition(50), SOS);

    expect(await getNewestAlert(paired)).toMatchObject(getPointNorthOfHome(50));
  });

  it('alerts although it is a day older than the latest fix', async () => {
    const paired = await createPairedDevice(server);
    const at = getTimestamp(server, -DAY_MS);

    await sendEachMinute(server, paired.device, buildPosition(50), { ...SOS, at });

    expect(await getAlerts(paired)).toMatchObject([{ state: 'open', occurredAt: at }]);
  });

  it('is accepted although its fix is a duplicate', async () => {
    const { device } = await createPairedDevice(server);

    const results = await sendMessages(server, device, buildPosition(50), buildPosition(50, SOS));

    expect(getStatuses(results)).toEqual(['accepted', 'accepted']);
  });
});

describe('a retransmitted SOS', () => {
  it('gives one alert and one push when sent 100 times', async () => {
    const paired = await createPairedDevice(server);

    await Promise.all(Array.from({ length: 100 }, () => sendMessages(server, paired.device, SOS)));

    expect(await getAlerts(paired)).toHaveLength(1);
    expect(await getPushes(server, paired.owner)).toHaveLength(1);
  });

  it('is a duplicate within one batch', async () => {
    const { device } = await createPairedDevice(server);

    const results = await sendMessages(server, device, SOS, SOS);

    expect(getStatuses(results)).toEqual(['accepted', 'duplicate']);
  });

  it('is recognized by its reported time, even an implausible one', async () => {
    const { device } = await createPairedDevice(server);
    const sos = { ...SOS, at: '1980-01-06T00:00:00Z' };
    await sendMessages(server, device, sos);
    await server.advanceClock(119 * SECOND_MS);

    expect(await sendMessages(server, device, sos)).toEqual([{ status: 'duplicate' }]);
  });

  it('is a new press 2 minutes after its first receipt', async () => {
    const { device } = await createPairedDevice(server);
    const sos = { ...SOS, at: getTimestamp(server) };
    await sendEachMinute(server, device, sos, sos);
    await server.advanceClock(MINUTE_MS);

    expect(await sendMessages(server, device, sos)).toEqual([{ status: 'accepted' }]);
  });

  it('is never a duplicate without a time', async () => {
    const { device } = await createPairedDevice(server);
    const sos = { ...SOS, at: undefined };

    const results = await sendMessages(server, device, sos, sos);

    expect(getStatuses(results)).toEqual(['accepted', 'accepted']);
  });
});

describe('another SOS press', () => {
  it('joins the timeline of the open alert and is pushed again', async () => {
    const paired = await createPairedDevice(server);
    const firstPress = { ...SOS, at: getTimestamp(server, -SECOND_MS) };

    await sendMessages(server, paired.device, firstPress, SOS);

    expect(await getAlerts(paired)).toHaveLength(1);
    expect((await getNewestAlert(paired)).eventTypes).toContain('repeated');
    expect(await getPushes(server, paired.owner)).toHaveLength(2);
  });

  it('moves the alert to its newer position', async () => {
    const paired = await createPairedDevice(server);

    await sendEachMinute(server, paired.device, buildPosition(50, SOS), buildPosition(120, SOS));

    expect(await getAlerts(paired)).toMatchObject([getPointNorthOfHome(120)]);
  });

  it('does not move the alert to an older position', async () => {
    const paired = await createPairedDevice(server);
    const latePress = buildPosition(120, { ...SOS, at: getTimestamp(server) });

    await sendEachMinute(server, paired.device, buildPosition(50, SOS), latePress);

    expect(await getAlerts(paired)).toMatchObject([getPointNorthOfHome(50)]);
  });

  it.each([
    { gapMin: 4, expectedCount: 1 },
    { gapMin: 6, expectedCount: 3 },
  ])('gives $expectedCount alerts for 3 presses $gapMin minutes apart', async (testCase) => {
    const paired = await createPairedDevice(server);

    for (let pressIndex = 0; pressIndex < 3; pressIndex++) {
      await sendMessages(server, paired.device, SOS);
      await server.advanceClock(testCase.gapMin * MINUTE_MS);
    }

    expect(await getAlerts(paired)).toHaveLength(testCase.expectedCount);
  });

  it('is a new alert once the first is acknowledged', async () => {
    const paired = await createPairedDevice(server);
    await sendMessages(server, paired.device, SOS);
    await acknowledgeNewestAlert(paired);

    await sendEachMinute(server, paired.device, SOS);

    expect(await getAlerts(paired)).toMatchObject([{ state: 'open' }, { state: 'acknowledged' }]);
  });
});
