import { pushTokenResponseSchema } from '@nearwell/shared';
import type { PushTokenRequest, PushTokenResponse } from '@nearwell/shared';

import { requestJson } from '../httpClient';

export function registerPushToken(data: PushTokenRequest): Promise<PushTokenResponse> {
  return requestJson(pushTokenResponseSchema, { method: 'POST', url: '/push-tokens', data });
}
