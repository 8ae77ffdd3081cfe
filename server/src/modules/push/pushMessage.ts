import { addMs, DAY_MS, MINUTE_MS } from '@nearwell/shared';
import type { PushData } from '@nearwell/shared';

import type { Delivery } from './leaseDeliveries';
import { renderPushText } from './renderPushText';
import { getPushPriority } from '../../services/pushSender';
import type { PushMessage } from '../../services/pushSender';

const TIME_TO_LIVE_MS = DAY_MS;
/** A test push sounds the alarm, which must not happen long after the caregiver asked for it. */
const TEST_TIME_TO_LIVE_MS = 5 * MINUTE_MS;

export function buildPushMessage(delivery: Delivery, now: Date): PushMessage {
  const timeToLiveMs = delivery.kind === 'test' ? TEST_TIME_TO_LIVE_MS : TIME_TO_LIVE_MS;
  return {
    token: delivery.token,
    priority: getPushPriority(delivery.isEmergency),
    ...renderPushText(delivery, now),
    data: buildPushData(delivery),
    allowsCriticalAlerts: delivery.allowsCriticalAlerts,
    expiresAt: addMs(delivery.createdAt, timeToLiveMs),
  };
}

function buildPushData(delivery: Delivery): PushData {
  const deliveryId = delivery.id;
  if (delivery.kind === 'test') return { deliveryId, type: 'test' };

  const { deviceId } = delivery;
  if (delivery.kind === 'device_offline') return { deliveryId, type: 'device_offline', deviceId };

  const type = delivery.kind === 'acknowledged' ? 'acknowledged' : delivery.alertType;
  return { deliveryId, type, deviceId, alertId: delivery.alertId };
}
