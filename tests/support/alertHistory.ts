import { HOUR_MS, MINUTE_MS } from '@nearwell/shared';

import type { TestBackend } from './backend';
import type { Caregiver } from './factories';
import type { Family } from './family';
import { buildPosition, sendMessages } from './gateway';
import { getAlerts } from './queries';

export async function acknowledgeOpenAlerts(family: Family, caregiver: Caregiver) {
  for (const { id, state } of await getAlerts(family)) {
    if (state === 'open') await caregiver.client.post(`/alerts/${id}/ack`).expect(200);
  }
}

/** Raises one alert of every type over two days. Only the newest, a low battery, stays open. */
export async function createAlertHistory(backend: TestBackend, family: Family) {
  const { owner, member, device, homeZone } = family;
  const devicePath = `/devices/${device.id}`;

  async function sendAfter(delayMs: number, ...messages: object[]) {
    await backend.advanceClock(delayMs);
    await sendMessages(backend, device, ...messages);
    // Sends the pushes before the clock moves again.
    await backend.advanceClock(0);
  }

  await sendAfter(13 * MINUTE_MS, buildPosition(320, { type: 'sos' }));
  await sendAfter(1.2 * MINUTE_MS, buildPosition(150));
  await acknowledgeOpenAlerts(family, member);
  await sendAfter(23 * HOUR_MS, buildPosition(10, { type: 'fall' }), { type: 'fall_cancel' });

  await owner.client
    .patch(`${devicePath}/zones/${homeZone.id}`)
    .send({ notifyEntry: true, notifyExit: true })
    .expect(200);
  await owner.client
    .post(`${devicePath}/rules`)
    .send({ type: 'out_of_zone', zoneIds: [homeZone.id], minutes: 20 })
    .expect(201);
  await owner.client
    .post(`${devicePath}/rules`)
    .send({ type: 'inactivity', minutes: 25 })
    .expect(201);
  await sendAfter(20 * MINUTE_MS, buildPosition(210));
  await sendAfter(15 * MINUTE_MS, buildPosition(1200));
  await backend.advanceClock(5 * MINUTE_MS);
  await sendAfter(15 * MINUTE_MS, buildPosition(180));
  await sendAfter(26 * MINUTE_MS, buildPosition(10, { moving: false }));
  await acknowledgeOpenAlerts(family, owner);
  await sendAfter(9 * MINUTE_MS, buildPosition(10, { bat: 19 }));
}
