import { MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { acknowledgeNewestAlert, FALL, getNewestAlert, SOS } from './support';
import { createPairedDevice } from '../../support/factories';
import type { PairedDevice } from '../../support/factories';
import { sendMessages } from '../../support/gateway';
import { getPushes } from '../../support/queries';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Returns the times of the newest alert's reminders, in minutes after its creation. */
async function getReminderMinutes(paired: PairedDevice) {
  const { events, createdAt } = await getNewestAlert(paired);
  return events
    .filter(({ type }) => type === 'reminded')
    .map(({ at }) => (Date.parse(at) - Date.parse(createdAt)) / MINUTE_MS);
}

describe('reminders', () => {
  it('follow an SOS every minute for 10 minutes, then every 5 minutes up to an hour', async () => {
    const paired = await createPairedDevice(server);
    await sendMessages(server, paired.device, SOS);

    for (let minute = 1; minute <= 70; minute++) await server.advanceClock(MINUTE_MS);

    expect(await getReminderMinutes(paired)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60,
    ]);
  });

  it('push an open fall again at high priority', async () => {
    const paired = await createPairedDevice(server);
    await sendMessages(server, paired.device, FALL);
    await server.advanceClock(10 * SECOND_MS);

    await server.advanceClock(MINUTE_MS);

    const expectedPush = { priority: 'high', data: { type: 'fall' } };
    expect(await getPushes(server, paired.owner)).toMatchObject([expectedPush, expectedPush]);
  });

  it('give the age of the latest press, not of the first', async () => {
    const { owner, device } = await createPairedDevice(server);
    await sendMessages(server, device, SOS);
    await server.advanceClock(4 * MINUTE_MS);
    await sendMessages(server, device, SOS);

    await server.advanceClock(3 * MINUTE_MS);

    expect((await getPushes(server, owner)).at(-1)?.body).toContain('This happened 3 min ago');
  });

  it('stop once the alert is acknowledged', async () => {
    const paired = await createPairedDevice(server);
    await sendMessages(server, paired.device, SOS);
    await server.advanceClock(MINUTE_MS);

    await acknowledgeNewestAlert(paired);
    await server.advanceClock(MINUTE_MS);

    expect(await getReminderMinutes(paired)).toEqual([1]);
  });

  it('resume with a single reminder after downtime', async () => {
    const paired = await createPairedDevice(server);
    await sendMessages(server, paired.device, SOS);

    await server.restartAfter(7 * MINUTE_MS);
    await server.advanceClock(MINUTE_MS);

    expect(await getReminderMinutes(paired)).toEqual([7, 8]);
  });

  it('do not follow a battery alert', async () => {
    const paired = await createPairedDevice(server);
    await sendMessages(server, paired.device, { type: 'battery', bat: 5 });

    await server.advanceClock(5 * MINUTE_MS);

    expect(await getPushes(server, paired.owner)).toHaveLength(1);
  });
});
