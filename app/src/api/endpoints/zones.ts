import { createListSchema, zoneSchema } from '@nearwell/shared';
import type { Zone, ZoneInput, ZoneUpdate } from '@nearwell/shared';

import { requestJson, sendRequest } from '../httpClient';

export async function listZones(deviceId: string, signal: AbortSignal): Promise<Zone[]> {
  const { items } = await requestJson(createListSchema(zoneSchema), {
    url: `/devices/${deviceId}/zones`,
    signal,
  });
  return items;
}

export function createZone(deviceId: string, data: ZoneInput): Promise<Zone> {
  return requestJson(zoneSchema, { method: 'POST', url: `/devices/${deviceId}/zones`, data });
}

export function updateZone(deviceId: string, zoneId: string, data: ZoneUpdate): Promise<Zone> {
  const url = `/devices/${deviceId}/zones/${zoneId}`;
  return requestJson(zoneSchema, { method: 'PATCH', url, data });
}

export async function deleteZone(deviceId: string, zoneId: string): Promise<void> {
  await sendRequest({ method: 'DELETE', url: `/devices/${deviceId}/zones/${zoneId}` });
}
