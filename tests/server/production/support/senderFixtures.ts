import type { PushMessage } from '@nearwell/server/services/pushSender';
import { addMs, DAY_MS } from '@nearwell/shared';

export const NOW = new Date('2027-03-01T09:00:00Z');

export const SOS_PUSH: PushMessage = {
  token: 'a1b2c3',
  priority: 'high',
  title: 'Carmen pressed SOS',
  body: 'At Home.',
  data: { deliveryId: 'delivery-1', type: 'sos', deviceId: 'device-1', alertId: 'alert-1' },
  allowsCriticalAlerts: false,
  expiresAt: addMs(NOW, DAY_MS),
};

export function decodeJwt(jwt: string) {
  const [header, claims] = jwt
    .split('.', 2)
    .map((part) => JSON.parse(Buffer.from(part, 'base64url').toString()));
  return { header, claims };
}
