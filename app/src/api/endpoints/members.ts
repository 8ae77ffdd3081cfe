import { createListSchema, deviceSchema, membershipSchema } from '@nearwell/shared';
import type { Device, InviteRequest, Membership, TransferRequest } from '@nearwell/shared';

import { requestJson, sendRequest } from '../httpClient';

export async function listMemberships(
  deviceId: string,
  signal: AbortSignal,
): Promise<Membership[]> {
  const { items } = await requestJson(createListSchema(membershipSchema), {
    url: `/devices/${deviceId}/members`,
    signal,
  });
  return items;
}

export function inviteCaregiver(deviceId: string, data: InviteRequest): Promise<Membership> {
  return requestJson(membershipSchema, {
    method: 'POST',
    url: `/devices/${deviceId}/members`,
    data,
  });
}

export async function deleteMembership({ id, deviceId }: Membership): Promise<void> {
  await sendRequest({ method: 'DELETE', url: `/devices/${deviceId}/members/${id}` });
}

export function transferOwnership(deviceId: string, data: TransferRequest): Promise<Device> {
  return requestJson(deviceSchema, { method: 'POST', url: `/devices/${deviceId}/transfer`, data });
}
