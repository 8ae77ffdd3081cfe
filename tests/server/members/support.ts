import { createListSchema, membershipSchema } from '@nearwell/shared';

import type { Caregiver, PairedDevice } from '../../support/factories';

export async function listMemberships({ owner, device }: PairedDevice) {
  const response = await owner.client.get(`/devices/${device.id}/members`).expect(200);
  return createListSchema(membershipSchema).parse(response.body).items;
}

export async function getMembershipPath(paired: PairedDevice, { account }: Caregiver) {
  const memberships = await listMemberships(paired);
  const membership = memberships.find(({ accountId }) => accountId === account.id);
  return `/devices/${paired.device.id}/members/${membership!.id}`;
}
