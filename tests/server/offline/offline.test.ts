import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nearwell/shared';
import { describe, expect, it, vi } from 'vitest';

import { createPairedDevice } from '../../support/factories';
import type { PairedDevice } from '../../support/factories';
import { sendMessages } from '../../support/gateway';
import { getAlerts, getLatestState, getPushes } from '../../support/queries';
import { getTimestamp } from '../ingest/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const HEARTBEAT = { type: 'heartbeat' };

async function createOnlineDevice() {
  const paired = await createPairedDevice(server);
  await sendMessages(server, paired.device, HEARTBEAT);
  return paired;
}

async function setPositionInterval({ owner, device }: PairedDevice, positionIntervalMin: number) {
  await owner.client.patch(`/devices/${device.id}`).send({ positionIntervalMin }).expect(200);
}

async function simulateDatabaseOutage(durationMs: number) {
  const querySpy = vi.spyOn(server.getContext().database.$client, 'query');
  querySpy.mockRejectedValue(new Error('Connection terminated unexpectedly'));
  await server.advanceClock(durationMs);
  querySpy.mockRestore();
}

describe('a silent device', () => {
  it('is online and not pushed until 30 minutes have passed', async () => {
    const paired = await createOnlineDevice();

    await server.advanceClock(30 * MINUTE_MS - 1);

    expect((await getLatestState(paired)).device.online).toBe(true);
    expect(await getPushes(server, paired.owner)).toEqual([]);
  });

  it('goes offline after 30 minutes, with a normal push and no alert', async () => {
    const paired = await createOnlineDevice();

    await server.advanceClock(30 * MINUTE_MS);

    expect((await getLatestState(paired)).device.online).toBe(false);
    expect(await getPushes(server, paired.owner)).toMatchObject([
      { priority: 'normal', data: { type: 'device_offline', deviceId: paired.device.id } },
    ]);
    expect(await getAlerts(paired)).toEqual([]);
  });

  it('is pushed only once however long the outage lasts', async () => {
    const { owner } = await createOnlineDevice();

    await server.advanceClock(HOUR_MS);
    await server.advanceClock(DAY_MS);

    expect(await getPushes(server, owner)).toHaveLength(1);
  });

  it('is pushed again for a second outage', async () => {
    const { owner, device } = await createOnlineDevice();
    await server.advanceClock(HOUR_MS);

    await sendMessages(server, device, HEARTBEAT);
    await server.advanceClock(HOUR_MS);

    expect(await getPushes(server, owner)).toHaveLength(2);
  });

  it('comes back online at the receipt time of a message, however old it is', async () => {
    const paired = await createOnlineDevice();
    await server.advanceClock(HOUR_MS);

    await sendMessages(server, paired.device, { ...HEARTBEAT, at: getTimestamp(server, -DAY_MS) });

    const { device } = await getLatestState(paired);
    expect(device).toMatchObject({ online: true, lastSeenAt: getTimestamp(server) });
  });

  it('is not pushed when it has never reported', async () => {
    const { owner } = await createPairedDevice(server);

    await server.advanceClock(DAY_MS);

    expect(await getPushes(server, owner)).toEqual([]);
  });

  it.each([
    { silenceMin: 44, expectedCount: 0 },
    { silenceMin: 45, expectedCount: 1 },
  ])('with a 15 min interval has $expectedCount pushes after $silenceMin min', async (testCase) => {
    const paired = await createOnlineDevice();
    await setPositionInterval(paired, 15);

    await server.advanceClock(testCase.silenceMin * MINUTE_MS);

    expect(await getPushes(server, paired.owner)).toHaveLength(testCase.expectedCount);
  });

  it('follows an interval that is shortened after its last message', async () => {
    const paired = await createPairedDevice(server);
    await setPositionInterval(paired, 15);
    await sendMessages(server, paired.device, HEARTBEAT);

    await setPositionInterval(paired, 5);
    await server.advanceClock(30 * MINUTE_MS);

    expect(await getPushes(server, paired.owner)).toHaveLength(1);
  });
});

describe.each([
  ['server', server.restartAfter],
  ['database', simulateDatabaseOutage],
])('after a %s outage of an hour', (_name, simulateOutage) => {
  it('a device is offline at once, but not pushed for 5 minutes', async () => {
    const paired = await createOnlineDevice();

    await simulateOutage(HOUR_MS);
    await server.advanceClock(5 * MINUTE_MS - 1);

    expect((await getLatestState(paired)).device.online).toBe(false);
    expect(await getPushes(server, paired.owner)).toEqual([]);
  });

  it('a device that is still silent is pushed after 5 minutes', async () => {
    const { owner } = await createOnlineDevice();

    await simulateOutage(HOUR_MS);
    await server.advanceClock(5 * MINUTE_MS);

    expect(await getPushes(server, owner)).toHaveLength(1);
  });

  it('a device whose backlog arrives within 5 minutes is not pushed', async () => {
    const { owner, device } = await createOnlineDevice();
    await simulateOutage(HOUR_MS);
    await server.advanceClock(4 * MINUTE_MS);

    await sendMessages(server, device, HEARTBEAT);
    await server.advanceClock(10 * MINUTE_MS);

    expect(await getPushes(server, owner)).toEqual([]);
  });

  it('a pending push survives a restart', async () => {
    const { owner } = await createOnlineDevice();
    await simulateOutage(HOUR_MS);
    await server.advanceClock(MINUTE_MS);

    await server.restartAfter(MINUTE_MS);
    await server.advanceClock(5 * MINUTE_MS);

    expect(await getPushes(server, owner)).toHaveLength(1);
  });
});
