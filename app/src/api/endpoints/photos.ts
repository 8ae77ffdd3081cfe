import { deviceSchema } from '@nearwell/shared';
import type { Device } from '@nearwell/shared';
import { fromByteArray } from 'base64-js';

import { requestJson, sendRequest } from '../httpClient';

/** A photo can take longer than the default timeout on a slow uplink. */
const UPLOAD_TIMEOUT_MS = 60_000;

/** Returns the photo as a data: URI. An image component would load `photoUrl` without key pinning. */
export async function downloadPhoto(photoUrl: string, signal: AbortSignal): Promise<string> {
  const jpeg = (await sendRequest({
    url: photoUrl,
    responseType: 'arraybuffer',
    signal,
  })) as ArrayBuffer;
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(jpeg))}`;
}

export function uploadPhoto(deviceId: string, file: Blob): Promise<Device> {
  const data = new FormData();
  data.append('photo', file);
  return requestJson(deviceSchema, {
    method: 'PUT',
    url: `/devices/${deviceId}/photo`,
    data,
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export function deletePhoto(deviceId: string): Promise<Device> {
  return requestJson(deviceSchema, { method: 'DELETE', url: `/devices/${deviceId}/photo` });
}
