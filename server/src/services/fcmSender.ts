import { parse } from 'node:path';

import {
  EMERGENCY_CHANNEL_ID,
  EMERGENCY_SOUND_FILE,
  getElapsedMs,
  ROUTINE_CHANNEL_ID,
  SECOND_MS,
} from '@nearwell/shared';
import { JWT } from 'google-auth-library';

import type { Clock } from './clock';
import { classifyFcmFailure, isAccessTokenRefused, parseFcmFailure } from './fcmFailure';
import type { FcmFailure } from './fcmFailure';
import { getCollapseId, SEND_TIMEOUT_MS } from './pushSender';
import type { PushMessage, PushSender } from './pushSender';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const ANDROID_OPTIONS_BY_PRIORITY = {
  high: {
    priority: 'HIGH',
    channelId: EMERGENCY_CHANNEL_ID,
    // An Android resource is named without its extension.
    sound: parse(EMERGENCY_SOUND_FILE).name,
  },
  normal: { priority: 'NORMAL', channelId: ROUTINE_CHANNEL_ID, sound: 'default' },
};

export interface FcmConfig {
  url: string;
  /** The fields keep the names that they have in Google's key file. */
  serviceAccount: {
    project_id: string;
    client_email: string;
    private_key: string;
    token_uri: string;
  };
}

export function createFcmSender({ url, serviceAccount }: FcmConfig, clock: Clock): PushSender {
  const sendUrl = new URL(`/v1/projects/${serviceAccount.project_id}/messages:send`, url);
  const authClient = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: [MESSAGING_SCOPE],
    transporterOptions: {
      // All sends share one token request, so it must not hang.
      timeout: SEND_TIMEOUT_MS,
      // The library ignores the key file's `token_uri` in favour of a built-in address.
      fetchImplementation: (_url, request) => fetch(serviceAccount.token_uri, request),
    },
  });
  /** The payload differs by priority, so a success verifies only the payload of its own. */
  const verifiedPriorities = new Set<PushMessage['priority']>();

  async function postMessage(message: PushMessage): Promise<FcmFailure | undefined> {
    const headers = await authClient.getRequestHeaders();
    headers.set('Content-Type', 'application/json');
    const response = await fetch(sendUrl, {
      method: 'POST',
      headers,
      body: JSON.stringify({ message: buildFcmMessage(message, clock.now()) }),
      signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
    });
    // Reading the body, also of a success, frees the connection for the next request.
    const body: unknown = await response.json().catch(() => undefined);
    return response.ok ? undefined : parseFcmFailure(response, body, clock.now());
  }

  return {
    sendPush: async (message) => {
      let failure = await postMessage(message);
      if (failure && isAccessTokenRefused(failure)) {
        // An expiry date in the past makes the library request a new access token.
        authClient.setCredentials({ ...authClient.credentials, expiry_date: 1 });
        failure = await postMessage(message);
      }
      if (failure) return classifyFcmFailure(failure, verifiedPriorities.has(message.priority));

      verifiedPriorities.add(message.priority);
      return { status: 'sent' };
    },
  };
}

function buildFcmMessage(message: PushMessage, now: Date): object {
  const { token, title, body, data } = message;
  const { priority, channelId, sound } = ANDROID_OPTIONS_BY_PRIORITY[message.priority];
  const tag = getCollapseId(data);
  const ttlSeconds = Math.max(0, Math.ceil(getElapsedMs(now, message.expiresAt) / SECOND_MS));
  return {
    token,
    notification: { title, body },
    // expo-notifications parses `data.body` as the notification's data. It reads `data.tag` in the
    // foreground, while Firebase reads `android.notification.tag` in the background.
    data: { body: JSON.stringify(data), tag },
    android: {
      priority,
      ttl: `${ttlSeconds}s`,
      notification: { channel_id: channelId, tag, sound },
    },
  };
}
