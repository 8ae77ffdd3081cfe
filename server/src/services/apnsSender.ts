import { EMERGENCY_SOUND_FILE, SECOND_MS } from '@nearwell/shared';
import apn from '@parse/node-apn';

import { getCollapseId, SEND_TIMEOUT_MS } from './pushSender';
import type { PushMessage, PushResult, PushSender } from './pushSender';

/** APNs gives these reasons for a bad token, and for every token under a wrong configuration. */
const AMBIGUOUS_TOKEN_REASONS = ['BadDeviceToken', 'DeviceTokenNotForTopic'];
const TRANSIENT_REASONS = ['TooManyRequests', 'IdleTimeout'];

export interface ApnsConfig {
  url: string;
  /** The PEM content of the .p8 signing key. */
  key: Buffer;
  keyId: string;
  teamId: string;
  bundleId: string;
}

interface ApnsSender extends PushSender {
  /** Closes the HTTP/2 connection, which would otherwise keep the process alive. */
  close: () => void;
}

export function createApnsSender(config: ApnsConfig): ApnsSender {
  let provider = createProvider(config);
  let isConfigVerified = false;

  async function postNotification(message: PushMessage): Promise<apn.ResponseFailure | undefined> {
    const usedProvider = provider;
    const notification = buildNotification(message, config.bundleId);
    // node-apn inserts the token into the request path as it is.
    const { failed } = await usedProvider.send(notification, encodeURIComponent(message.token));
    const [failure] = failed;

    // node-apn keeps using a connection that died silently until TCP gives up, which takes minutes.
    if (failure?.error?.message === 'apn write timeout' && provider === usedProvider) {
      provider = createProvider(config);
      void usedProvider.shutdown();
    }
    return failure;
  }

  return {
    sendPush: async (message) => {
      let failure = await postNotification(message);
      // node-apn has renewed its JWT by the time it reports this.
      if (failure?.error?.message === 'ExpiredProviderToken') {
        failure = await postNotification(message);
      }
      if (failure) return classifyFailure(failure, isConfigVerified);

      isConfigVerified = true;
      return { status: 'sent' };
    },
    close: () => void provider.shutdown(),
  };
}

function createProvider({ url, key, keyId, teamId }: ApnsConfig): apn.Provider {
  const { host, port } = new URL(url);
  return new apn.Provider({
    token: { key, keyId, teamId },
    address: host,
    port: Number(port || 443),
    requestTimeout: SEND_TIMEOUT_MS,
    // node-apn would retry at once; the outbox retries with backoff.
    connectionRetryLimit: 0,
  });
}

function buildNotification(message: PushMessage, bundleId: string): apn.Notification {
  const { title, body, data } = message;
  return new apn.Notification({
    topic: bundleId,
    pushType: 'alert',
    priority: 10,
    collapseId: getCollapseId(data),
    expiry: Math.ceil(message.expiresAt.getTime() / SECOND_MS),
    rawPayload: {
      aps: {
        alert: { title, body },
        ...getInterruptionFields(message),
        'thread-id': data.deviceId,
      },
      // expo-notifications gives the app this key, and no other, as the notification's data.
      body: data,
    },
  });
}

function getInterruptionFields({ priority, allowsCriticalAlerts }: PushMessage): object {
  if (priority === 'normal') return { sound: 'default', 'interruption-level': 'active' };
  // Without the user's consent, a critical alert may be treated as less than time-sensitive.
  if (!allowsCriticalAlerts) {
    return { sound: EMERGENCY_SOUND_FILE, 'interruption-level': 'time-sensitive' };
  }
  return {
    sound: { critical: 1, name: EMERGENCY_SOUND_FILE, volume: 1 },
    'interruption-level': 'critical',
  };
}

function classifyFailure(
  { status, response, error }: apn.ResponseFailure,
  isConfigVerified: boolean,
): PushResult {
  if (!response || status === undefined) {
    return { status: 'retry', reason: `APNs request failed: ${String(error?.message)}` };
  }
  if (status === 410) {
    const unregisteredAt = response.timestamp ? new Date(Number(response.timestamp)) : undefined;
    return { status: 'unregistered', unregisteredAt };
  }
  if (isConfigVerified && AMBIGUOUS_TOKEN_REASONS.includes(response.reason)) {
    return { status: 'unregistered' };
  }

  const isTransient = status >= 500 || TRANSIENT_REASONS.includes(response.reason);
  return {
    status: isTransient ? 'retry' : 'rejected',
    reason: `APNs ${status} ${response.reason}`,
  };
}
