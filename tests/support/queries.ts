import { alertPageSchema, latestResponseSchema } from '@nearwell/shared';

import type { TestBackend } from './backend';
import type { Caregiver, PairedDevice } from './factories';

/** Returns the first page of the device's alerts, newest first. */
export async function getAlerts({ owner, device }: PairedDevice) {
  const response = await owner.client.get('/alerts').query({ deviceId: device.id }).expect(200);
  return alertPageSchema.parse(response.body).items;
}

export async function getLatestState({ owner, device }: PairedDevice) {
  const response = await owner.client.get(`/devices/${device.id}/latest`).expect(200);
  return latestResponseSchema.parse(response.body);
}

/** Returns the pushes sent to `caregiver`, oldest first, once nothing in the outbox is due. */
export async function getPushes(backend: TestBackend, caregiver: Pick<Caregiver, 'pushToken'>) {
  await backend.advanceClock(0);
  const pushes = await backend.getSentPushes();
  return pushes.filter((push) => push.token === caregiver.pushToken);
}
