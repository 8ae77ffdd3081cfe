import { isEmergencyType } from '@nearwell/shared';

import type { AlertRecord } from './alertRecord';
import { prepareRecordStatement } from './preparedStatement';
import type { Transaction } from '../../db/database';
import type { alertEventType, PushKind } from '../../db/schema';
import { enqueuePushes } from '../push/enqueuePushes';
import type { CaregiverPush } from '../push/enqueuePushes';

type AlertEventType = (typeof alertEventType.enumValues)[number];

/** A new or changed alert, with the timeline event and the push that the change causes. */
export interface AlertChange {
  alert: AlertRecord;
  eventType?: AlertEventType;
  pushKind?: PushKind;
}

const upsertAlerts = prepareRecordStatement<AlertRecord>(
  'upsert_alerts',
  `INSERT INTO alerts (
     id, device_key, type, state, ref_id, created_at, occurred_at, fall_deadline_at,
     implausible_at_ms, opened_at, last_press_at, last_press_received_at, next_reminder_at,
     lat, lng, accuracy_m, fix_at, position_description, battery_pct, zone_names, rule_minutes
   )
   SELECT * FROM json_to_recordset($1) AS input (
     id uuid, "deviceKey" integer, type alert_type, state alert_state, "refId" uuid,
     "createdAt" timestamptz, "occurredAt" timestamptz, "fallDeadlineAt" timestamptz,
     "implausibleAtMs" bigint, "openedAt" timestamptz, "lastPressAt" timestamptz,
     "lastPressReceivedAt" timestamptz, "nextReminderAt" timestamptz,
     lat float8, lng float8, "accuracyM" real, "fixAt" timestamptz,
     "positionDescription" jsonb, "batteryPct" smallint, "zoneNames" jsonb, "ruleMinutes" smallint
   )
   ON CONFLICT (id) DO UPDATE SET
     state = excluded.state, opened_at = excluded.opened_at,
     last_press_at = excluded.last_press_at,
     last_press_received_at = excluded.last_press_received_at,
     next_reminder_at = excluded.next_reminder_at,
     lat = excluded.lat, lng = excluded.lng, accuracy_m = excluded.accuracy_m,
     fix_at = excluded.fix_at, position_description = excluded.position_description,
     battery_pct = excluded.battery_pct`,
);

const insertAlertEvents = prepareRecordStatement<{ alertId: string; type: AlertEventType }>(
  'insert_alert_events',
  `INSERT INTO alert_events (alert_id, type, at)
   SELECT "alertId", type, $2
   FROM json_to_recordset($1) AS input ("alertId" uuid, type alert_event_type)`,
);

/** Writes alerts, events and pushes together. `transaction` must hold the devices' locks. */
export async function saveAlertChanges(
  transaction: Transaction,
  changes: AlertChange[],
  now: Date,
): Promise<void> {
  // An alert can change several times in one batch; its last version is the one to store.
  const alertsById = new Map(changes.map(({ alert }) => [alert.id, alert]));
  const events = changes.flatMap(({ alert, eventType }) =>
    eventType ? [{ alertId: alert.id, type: eventType }] : [],
  );
  const pushes = changes.flatMap(({ alert, pushKind }) =>
    pushKind ? [buildPush(alert, pushKind)] : [],
  );

  await upsertAlerts(transaction, [...alertsById.values()]);
  await insertAlertEvents(transaction, events, now);
  await enqueuePushes(transaction, pushes, now);
}

function buildPush({ id, deviceKey, type }: AlertRecord, kind: PushKind): CaregiverPush {
  return { deviceKey, alertId: id, kind, isEmergency: isEmergencyType(type) };
}
