import { acknowledgeAlert } from '@nearwell/server/modules/alerts/acknowledgeAlert';
import { listAlerts } from '@nearwell/server/modules/alerts/alertService';
import { getEarliestDate } from '@nearwell/server/rules/dates';
import { addMs, isEmergencyType, MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import type { Alert } from '@nearwell/shared';

import { buildFixes } from './buildFixes';
import type { Caregivers } from './createHousehold';
import { listDeliveryTimes } from './listDeliveryTimes';
import { buildSchedules } from './schedules';
import { RAMON } from './wearers';
import type { DevServer } from '../server/startDevServer';
import type { GatewayClient, PendantMessage } from '../simulator/GatewayClient';

const EMERGENCY_ACK_DELAY_MS = 40 * SECOND_MS;

/**
 * Sends the messages from the server's time to `endAt`, so that the server's own rules raise the
 * alerts. The clock stops only where an alert is raised or acknowledged; the fixes in between
 * arrive as a backlog.
 */
export async function replayWeek(
  server: DevServer,
  gateway: GatewayClient,
  caregivers: Caregivers,
  endAt: Date,
): Promise<void> {
  let time = server.clock.now();
  const { messages, deliveryTimes } = buildTimeline(time, endAt);
  let ackTimes: Date[] = [];

  while (time < endAt) {
    const previousTime = time;
    const nextTime = [...deliveryTimes, ...ackTimes]
      .filter((at) => at > previousTime)
      .reduce(getEarliestDate, endAt);
    server.clock.advanceTo(nextTime);
    await gateway.sendMessages(messages.filter(({ at }) => at > previousTime && at <= nextTime));
    await server.workers.runDueWork();
    ackTimes = await acknowledgeDueAlerts(server, caregivers);
    time = nextTime;
  }
}

function buildTimeline(
  startAt: Date,
  endAt: Date,
): { messages: PendantMessage[]; deliveryTimes: Date[] } {
  const messages: PendantMessage[] = [];
  const deliveryTimes: Date[] = [];
  for (const schedule of buildSchedules(endAt)) {
    const { imei } = schedule.wearer.pendant;
    const fixes = buildFixes(schedule, startAt);
    // An event carries the position and battery level of the fix before it.
    const events = schedule.events.map((event) => ({
      ...fixes.findLast(({ at }) => at <= event.at),
      imei,
      ...event,
    }));
    messages.push(...fixes, ...events);
    deliveryTimes.push(...listDeliveryTimes(schedule, fixes));
  }
  messages.sort((first, second) => first.at.getTime() - second.at.getTime());
  return { messages, deliveryTimes };
}

/** Returns the times at which the remaining alerts are to be acknowledged. */
async function acknowledgeDueAlerts(
  { context, clock }: DevServer,
  { ownerId, memberId }: Caregivers,
): Promise<Date[]> {
  const { items } = await listAlerts(context.database, ownerId, { state: ['open'] });
  const ackTimes: Date[] = [];
  for (const alert of items.filter(shouldAcknowledge)) {
    const createdAt = new Date(alert.createdAt);
    // The minute varies the caregiver and the delay, and is the same on every call.
    const minute = createdAt.getMinutes();
    const delayMs = isEmergencyType(alert.type)
      ? EMERGENCY_ACK_DELAY_MS
      : (1 + (minute % 5)) * MINUTE_MS;
    const ackAt = addMs(createdAt, delayMs);
    if (ackAt > clock.now()) ackTimes.push(ackAt);
    else await acknowledgeAlert(context, minute % 2 === 0 ? ownerId : memberId, alert.id);
  }
  return ackTimes;
}

/** Ramon's battery alert stays open: nobody saw it, which is why his pendant is offline. */
function shouldAcknowledge({ type, wearerName }: Alert): boolean {
  return type !== 'battery' || wearerName !== RAMON.wearerName;
}
