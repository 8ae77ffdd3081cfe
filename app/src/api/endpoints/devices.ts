import { createListSchema, deviceSchema, latestResponseSchema } from '@nearwell/shared';
import type {
  ClaimRequest,
  Device,
  DeviceUpdate,
  InviteAcceptance,
  UnpairRequest,
} from '@nearwell/shared';

import { requestJson, sendRequest } from '../httpClient';

export async function listDevices(signal: AbortSignal): Promise<Device[]> {
  const { items } = await requestJson(createListSchema(deviceSchema), { url: '/devices', signal });
  return items;
}

export async function getLatestDevice(deviceId: string, signal: AbortSignal): Promise<Device> {
  const { device } = await requestJson(latestResponseSchema, {
    url: `/devices/${deviceId}/latest`,
    signal,
  });
  return device;
}

export function claimDevice(data: ClaimRequest): Promise<Device> {
  return requestJson(deviceSchema, { method: 'POST', url: '/devices', data });
}

export function acceptInvite(data: InviteAcceptance): Promise<Device> {
  return requestJson(deviceSchema, { method: 'POST', url: '/invites/accept', data });
}

export function updateDevice(deviceId: string, data: DeviceUpdate): Promise<Device> {
  return requestJson(deviceSchema, { method: 'PATCH', url: `/devices/${deviceId}`, data });
}

export async function unpairDevice(deviceId: string, data: UnpairRequest): Promise<void> {
  await sendRequest({ method: 'POST', url: `/devices/${deviceId}/unpair`, data });
}
