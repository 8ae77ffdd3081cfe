import { randomUUID } from 'node:crypto';

import { describePosition } from '@nearwell/shared';

import type { alerts } from '../../db/schema';
import type { AlertCause, PositionFix, TrackedDevice } from '../../rules/types';

export type AlertRecord = Omit<typeof alerts.$inferSelect, 'sequenceNumber' | 'ackAt' | 'ackBy'>;

type AlertPosition = Pick<
  AlertRecord,
  'lat' | 'lng' | 'accuracyM' | 'fixAt' | 'positionDescription'
>;

/** Returns a new open alert. It has its id already, so that events and pushes can refer to it. */
export function buildAlert(device: TrackedDevice, cause: AlertCause, now: Date): AlertRecord {
  return {
    id: randomUUID(),
    deviceKey: device.key,
    type: cause.type,
    state: 'open',
    refId: cause.refId ?? null,
    createdAt: now,
    occurredAt: cause.occurredAt,
    fallDeadlineAt: null,
    implausibleAtMs: null,
    openedAt: null,
    lastPressAt: null,
    lastPressReceivedAt: null,
    nextReminderAt: null,
    batteryPct: cause.batteryPct,
    zoneNames: cause.zoneNames ?? [],
    ruleMinutes: cause.ruleMinutes ?? null,
    ...buildAlertPosition(device, cause.fix),
  };
}

export function buildAlertPosition(device: TrackedDevice, fix: PositionFix | null): AlertPosition {
  if (!fix)
    return { lat: null, lng: null, accuracyM: null, fixAt: null, positionDescription: null };
  return {
    lat: fix.lat,
    lng: fix.lng,
    accuracyM: fix.accuracyM,
    fixAt: fix.at,
    positionDescription: describePosition(fix, device.zones),
  };
}
