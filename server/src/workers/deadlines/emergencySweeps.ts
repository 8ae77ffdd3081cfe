import { isApproximatePosition } from '@nearwell/shared';
import { eq } from 'drizzle-orm';

import { createSweep } from './sweep';
import type { DueBatch, Sweep } from './sweep';
import type { ServerContext } from '../../context';
import { alerts } from '../../db/schema';
import { buildAlertPosition } from '../../modules/ingest/alertRecord';
import type { AlertRecord } from '../../modules/ingest/alertRecord';
import { saveAlertChanges } from '../../modules/ingest/alertWriter';
import type { AlertChange } from '../../modules/ingest/alertWriter';
import { loadDevices } from '../../modules/ingest/deviceLoader';
import { loadLatestFixes } from '../../modules/ingest/fixRepository';
import { getNextReminderAt, openEmergency } from '../../rules/reminders';
import type { PositionFix } from '../../rules/types';

/** Opens and pushes the falls that reached their deadline without a cancel. */
export function createFallSweep({ emergencyDatabase, clock }: ServerContext): Sweep {
  return createSweep({
    database: emergencyDatabase,
    clock,
    table: alerts,
    deadlineColumn: alerts.fallDeadlineAt,
    filter: eq(alerts.state, 'pending'),
    handleBatch: (batch) => changeDueAlerts(batch, confirmFall),
  });
}

/** Pushes an unacknowledged SOS or fall again. */
export function createReminderSweep({ emergencyDatabase, clock }: ServerContext): Sweep {
  return createSweep({
    database: emergencyDatabase,
    clock,
    table: alerts,
    deadlineColumn: alerts.nextReminderAt,
    handleBatch: (batch) => changeDueAlerts(batch, advanceReminder),
  });
}

async function changeDueAlerts(
  { transaction, deviceKeys, dueCondition, now }: DueBatch,
  changeAlert: (alert: AlertRecord, now: Date) => AlertChange,
): Promise<void> {
  const dueAlerts = await transaction.select().from(alerts).where(dueCondition);
  const devices = await loadDevices(transaction, deviceKeys);
  const latestFixes = await loadLatestFixes(transaction, deviceKeys);

  const changes = dueAlerts.map((alert) => {
    const device = devices.find(({ key }) => key === alert.deviceKey);
    const fix = latestFixes.get(alert.deviceKey);
    const position =
      device && fix && isBetterFix(fix, alert) ? buildAlertPosition(device, fix) : null;
    return changeAlert({ ...alert, ...position }, now);
  });
  await saveAlertChanges(transaction, changes, now);
}

/** A pendant often reports an emergency before its GPS receiver has a fix. */
function isBetterFix(fix: PositionFix, alert: AlertRecord): boolean {
  const { fixAt, accuracyM, positionDescription } = alert;
  if (fixAt === null || accuracyM === null || fixAt < alert.occurredAt) return true;
  const isMoreAccurate = fix.at > fixAt && fix.accuracyM < accuracyM;
  return isMoreAccurate && isApproximatePosition(positionDescription, accuracyM);
}

function confirmFall(fall: AlertRecord, now: Date): AlertChange {
  return { alert: openEmergency(fall, now), eventType: 'opened', pushKind: 'alert' };
}

function advanceReminder(alert: AlertRecord, now: Date): AlertChange {
  if (alert.state !== 'open' || alert.openedAt === null) {
    return { alert: { ...alert, nextReminderAt: null } };
  }
  const nextReminderAt = getNextReminderAt(alert.openedAt, now);
  return { alert: { ...alert, nextReminderAt }, eventType: 'reminded', pushKind: 'reminder' };
}
