import { pushTokenResponseSchema } from '@nearwell/shared';
import type { PushTokenRequest, PushTokenResponse } from '@nearwell/shared';

import { requestJson, sendRequest } from '../httpClient';

export function registerPushToken(data: PushTokenRequest): Promise<PushTokenResponse> {
  return requestJson(pushTokenResponseSchema, { method: 'POST', url: '/push-tokens', data });
}

export async function deletePushTokens(): Promise<void> {
  await sendRequest({ method: 'DELETE', url: '/push-tokens' });
}
