import type { EmergencyType } from '@nearwell/shared';

import { buildAlert, buildAlertPosition } from './alertRecord';
import type { AlertRecord } from './alertRecord';
import type { AlertChange } from './alertWriter';
import type { GatewayMessage } from './parseMessage';
import { getLatestDate } from '../../rules/dates';
import { evaluateFallCancel, getFallDeadline } from '../../rules/fall';
import type { EventTime } from '../../rules/fall';
import { getReportedFix } from '../../rules/fix';
import { openEmergency } from '../../rules/reminders';
import { canJoinSos } from '../../rules/sos';
import type { AlertCause, PositionFix, TrackedDevice } from '../../rules/types';

export interface LocatedDevice extends TrackedDevice {
  lastFix: PositionFix | null;
}

interface EventContext {
  device: LocatedDevice;
  /** Oldest first, including the changes of the batch's earlier events. */
  alerts: AlertRecord[];
  receivedAt: Date;
}

/** Applies one device's `sos`, `fall` and `fall_cancel` to its current alerts, in order. */
export function applyEmergencyEvents(
  device: LocatedDevice,
  currentAlerts: AlertRecord[],
  events: GatewayMessage[],
  receivedAt: Date,
): AlertChange[] {
  const alertsById = new Map(currentAlerts.map((alert) => [alert.id, alert]));
  return events.flatMap((event) => {
    const changes = applyEvent({ device, alerts: [...alertsById.values()], receivedAt }, event);
    for (const { alert } of changes) alertsById.set(alert.id, alert);
    return changes;
  });
}

function applyEvent(context: EventContext, event: GatewayMessage): AlertChange[] {
  if (event.type === 'sos') return [applySos(context, event)];
  if (event.type === 'fall') return [applyFall(context, event)];
  return applyFallCancel(context, event);
}

function applySos(
  { device, alerts, receivedAt }: EventContext,
  event: GatewayMessage,
): AlertChange {
  const cause = buildCause(device, 'sos', event);
  const openSos = alerts.findLast((alert) => canJoinSos(alert, event.at, receivedAt));
  const press = {
    lastPressAt: getLatestDate(event.at, openSos?.lastPressAt ?? null),
    lastPressReceivedAt: receivedAt,
  };
  if (!openSos) {
    const alert = { ...buildAlert(device, cause, receivedAt), ...press };
    return { alert: openEmergency(alert, receivedAt), pushKind: 'alert' };
  }

  // The wearer may have moved between presses, and the push names the alert's position.
  const { fix, batteryPct } = cause;
  const isFixCurrent = fix !== null && (openSos.fixAt === null || fix.at >= openSos.fixAt);
  const position = isFixCurrent ? buildAlertPosition(device, fix) : null;
  const alert = { ...openSos, ...press, ...position, batteryPct };
  return { alert, eventType: 'repeated', pushKind: 'repeated' };
}

function applyFall({ device, receivedAt }: EventContext, event: GatewayMessage): AlertChange {
  const alert = buildAlert(device, buildCause(device, 'fall', event), receivedAt);
  const fallDeadlineAt = getFallDeadline(receivedAt);
  return { alert: { ...alert, ...getEventTime(event), state: 'pending', fallDeadlineAt } };
}

function applyFallCancel(
  { alerts, receivedAt }: EventContext,
  event: GatewayMessage,
): AlertChange[] {
  const { cancelledFalls, lateFall } = evaluateFallCancel(alerts, getEventTime(event), receivedAt);
  if (lateFall) return [{ alert: lateFall, eventType: 'late_cancel' }];
  return cancelledFalls.map((fall) => ({
    alert: { ...fall, state: 'cancelled' },
    eventType: 'cancelled',
  }));
}

function getEventTime({ at, hasDeviceTime, reportedAt }: GatewayMessage): EventTime {
  const implausibleAtMs = reportedAt && !hasDeviceTime ? reportedAt.getTime() : null;
  return { occurredAt: at, implausibleAtMs };
}

function buildCause(device: LocatedDevice, type: EmergencyType, event: GatewayMessage): AlertCause {
  const fix = getReportedFix(event, device.unpairedAt) ?? device.lastFix;
  return { type, occurredAt: event.at, fix, batteryPct: device.batteryPct };
}
