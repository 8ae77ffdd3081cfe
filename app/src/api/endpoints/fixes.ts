import { createListSchema, fixSchema } from '@nearwell/shared';
import type { Fix } from '@nearwell/shared';

import { requestJson } from '../httpClient';

/** Returns the fixes of `day`, "YYYY-MM-DD" in the device's time zone, oldest first. */
export async function listFixes(
  deviceId: string,
  day: string,
  signal: AbortSignal,
): Promise<Fix[]> {
  const { items } = await requestJson(createListSchema(fixSchema), {
    url: `/devices/${deviceId}/fixes`,
    params: { day },
    signal,
  });
  return items;
}
