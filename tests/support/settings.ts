import type { SosContactInput } from '@nearwell/shared';

import type { TestBackend } from './backend';
import type { PairedDevice } from './factories';
import { sendMessages } from './gateway';
import { getLatestState } from './queries';

export async function setSosContacts({ owner, device }: PairedDevice, items: SosContactInput[]) {
  await owner.client.put(`/devices/${device.id}/sos-contacts`).send({ items }).expect(200);
}

export async function getSosContacts({ owner, device }: PairedDevice): Promise<SosContactInput[]> {
  const response = await owner.client.get(`/devices/${device.id}/sos-contacts`).expect(200);
  return response.body.items.map(({ name, phone }: SosContactInput) => ({ name, phone }));
}

export async function setAutoAnswerPhones({ owner, device }: PairedDevice, phones: string[]) {
  const items = phones.map((phone) => ({ phone }));
  await owner.client.put(`/devices/${device.id}/auto-answer-numbers`).send({ items }).expect(200);
}

export async function getAutoAnswerPhones({ owner, device }: PairedDevice): Promise<string[]> {
  const response = await owner.client.get(`/devices/${device.id}/auto-answer-numbers`).expect(200);
  return response.body.items.map((item: { phone: string }) => item.phone);
}

/** Has the pendant confirm its current configuration. */
export async function confirmConfig(backend: TestBackend, paired: PairedDevice) {
  const { configVersion } = (await getLatestState(paired)).device;
  await sendMessages(backend, paired.device, { type: 'config_ack', configVersion });
}

export async function createInvite({ owner, device }: PairedDevice, email: string) {
  await owner.client.post(`/devices/${device.id}/members`).send({ email }).expect(201);
}
