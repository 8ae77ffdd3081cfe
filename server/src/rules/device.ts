import { getElapsedMs } from '@nearwell/shared';

import { evaluateBattery } from './battery';
import { getEarliestDate } from './dates';
import { isFromPreviousWearer, resolveFixes } from './fix';
import { isInactivityDue } from './inactivity';
import { getSilenceDeadline, markSeen } from './offline';
import { scheduleDeadline, trackExcursion } from './outOfZone';
import type { AlertCause, DeviceReport, PositionFix, TrackedDevice, TrackedRule } from './types';
import { evaluateZone } from './zone';
import type { Presence } from './zone';

export interface DeviceEvaluation {
  previousDevice: TrackedDevice;
  /** A copy with the new state. A zone or rule that has not changed is the same object. */
  device: TrackedDevice;
  /** The fix that moved `device.lastFixAt`, if one did. */
  newFix: PositionFix | null;
  causes: AlertCause[];
}

/** Runs the battery, zone, out-of-zone and inactivity rules on `reports`, in their order. */
export function evaluateReports(
  previousDevice: TrackedDevice,
  reports: readonly DeviceReport[],
  receivedAt: Date,
): DeviceEvaluation {
  const device = markSeen(previousDevice, receivedAt);
  const evaluation: DeviceEvaluation = { previousDevice, device, newFix: null, causes: [] };
  const fixesByReport = resolveFixes(device, reports);

  // Restores the deadlines that `evaluateDeadlines` suspended while the device was offline.
  updateRules(device, 'out_of_zone', (rule) => (rule.deadlineAt ? rule : scheduleDeadline(rule)));

  let hasCurrentReport = false;
  for (const report of reports) {
    const fix = fixesByReport.get(report);
    const sinceLastFixMs = device.lastFixAt
      ? getElapsedMs(device.lastFixAt, (fix ?? report).at)
      : Infinity;
    if (fix && sinceLastFixMs > 0) applyFix(evaluation, fix, receivedAt);
    if (!isFromPreviousWearer(report, device.unpairedAt))
      applyBattery(evaluation, report, receivedAt);
    // A device whose clock is stuck repeats the time of its latest fix.
    hasCurrentReport ||= sinceLastFixMs >= 0;
  }

  // Once per batch, because a later report of a backlog may show movement.
  if (hasCurrentReport) fireInactivityRules(evaluation, receivedAt);
  return evaluation;
}

/**
 * Fires the out-of-zone rules that became due while the device was online, however long before
 * `now` that was, and suspends those that became due afterwards.
 */
export function evaluateDeadlines(previousDevice: TrackedDevice, now: Date): DeviceEvaluation {
  const device = { ...previousDevice };
  const evaluation: DeviceEvaluation = { previousDevice, device, newFix: null, causes: [] };

  if (device.lastSeenAt !== null) {
    const onlineUntil = getSilenceDeadline(device.lastSeenAt, device.positionIntervalMin);
    fireOutOfZoneRules(evaluation, getEarliestDate(onlineUntil, now), now);
  }
  updateRules(device, 'out_of_zone', (rule) =>
    rule.deadlineAt !== null && rule.deadlineAt <= now ? { ...rule, deadlineAt: null } : rule,
  );
  return evaluation;
}

function applyFix(evaluation: DeviceEvaluation, fix: PositionFix, receivedAt: Date): void {
  const { device } = evaluation;
  evaluation.newFix = fix;
  device.lastFixAt = fix.at;

  const presenceByZoneId = new Map<string, Presence>();
  device.zones = device.zones.map((previousZone) => {
    const { zone, presence, alertType: type } = evaluateZone(previousZone, fix);
    if (presence !== 'outside') presenceByZoneId.set(zone.id, presence);
    if (type) {
      addCause(evaluation, { type, occurredAt: fix.at, refId: zone.id, zoneNames: [zone.name] });
    }
    return zone;
  });

  // A fast device clock must not fire a rule early.
  const observedAt = getEarliestDate(fix.at, receivedAt);
  updateRules(device, 'out_of_zone', (rule) => trackExcursion(rule, presenceByZoneId, observedAt));
  // A backlog can hold a whole excursion, which the deadline worker would never see.
  fireOutOfZoneRules(evaluation, observedAt, receivedAt);

  if (fix.moving) {
    device.lastMovedAt = receivedAt;
    updateRules(device, 'inactivity', (rule) => (rule.firedAt ? { ...rule, firedAt: null } : rule));
  }
}

function applyBattery(
  evaluation: DeviceEvaluation,
  { batteryPct, at }: DeviceReport,
  receivedAt: Date,
): void {
  const { device } = evaluation;
  if (batteryPct === null || (device.batteryAt !== null && at < device.batteryAt)) return;

  const { isArmed, shouldAlert } = evaluateBattery(device.isBatteryArmed, batteryPct);
  device.batteryPct = batteryPct;
  // A reading from a fast device clock must not make the following ones look old.
  device.batteryAt = getEarliestDate(at, receivedAt);
  device.isBatteryArmed = isArmed;
  if (shouldAlert) addCause(evaluation, { type: 'battery', occurredAt: at });
}

function fireOutOfZoneRules(evaluation: DeviceEvaluation, dueBy: Date, now: Date): void {
  const { device } = evaluation;
  updateRules(device, 'out_of_zone', (rule) => {
    if (rule.deadlineAt === null || rule.deadlineAt > dueBy) return rule;
    addRuleCause(evaluation, rule, rule.deadlineAt);
    return { ...rule, deadlineAt: null, firedAt: now };
  });
}

function fireInactivityRules(evaluation: DeviceEvaluation, now: Date): void {
  const { device } = evaluation;
  updateRules(device, 'inactivity', (rule) => {
    if (!isInactivityDue(rule, device, now)) return rule;
    addRuleCause(evaluation, rule, now);
    return { ...rule, firedAt: now };
  });
}

function updateRules(
  device: TrackedDevice,
  type: TrackedRule['type'],
  updateRule: (rule: TrackedRule) => TrackedRule,
): void {
  device.rules = device.rules.map((rule) => (rule.type === type ? updateRule(rule) : rule));
}

function addRuleCause(evaluation: DeviceEvaluation, rule: TrackedRule, occurredAt: Date): void {
  const zoneIds = new Set(rule.zoneIds);
  addCause(evaluation, {
    type: rule.type,
    occurredAt,
    refId: rule.id,
    zoneNames: evaluation.device.zones.filter(({ id }) => zoneIds.has(id)).map(({ name }) => name),
    ruleMinutes: rule.minutes,
  });
}

function addCause(
  { device, newFix, causes }: DeviceEvaluation,
  cause: Omit<AlertCause, 'fix' | 'batteryPct'>,
): void {
  causes.push({ ...cause, fix: newFix, batteryPct: device.batteryPct });
}
