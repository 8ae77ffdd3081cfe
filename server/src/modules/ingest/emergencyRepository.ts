import { addMs, MINUTE_MS } from '@nearwell/shared';

import type { AlertRecord } from './alertRecord';
import { findDuplicates } from './findDuplicates';
import type { GatewayMessage } from './parseMessage';
import { prepareArrayStatement, prepareRecordStatement } from './preparedStatement';
import type { Transaction } from '../../db/database';
import { LATE_CANCEL_WINDOW_MS } from '../../rules/fall';

/** Short, because a device with a stuck clock reports the same time for a new emergency. */
const RETRANSMISSION_WINDOW_MS = 2 * MINUTE_MS;

interface DeviceEvent {
  deviceKey: number;
  message: GatewayMessage;
}

interface Receipt {
  deviceKey: number;
  type: string;
  reportedAtMs: number;
}

const deleteExpiredReceipts = prepareArrayStatement<number>(
  'delete_expired_event_receipts',
  'DELETE FROM event_receipts WHERE device_key = ANY($1) AND received_at <= $2',
);

const insertNewReceipts = prepareRecordStatement<Receipt, Receipt>(
  'insert_event_receipts',
  `INSERT INTO event_receipts (device_key, type, reported_at_ms, received_at)
   SELECT input.*, $2 FROM json_to_recordset($1) AS input (
     "deviceKey" integer, type emergency_event_type, "reportedAtMs" bigint
   )
   ON CONFLICT DO NOTHING
   RETURNING device_key AS "deviceKey", type, reported_at_ms::float8 AS "reportedAtMs"`,
);

const selectEmergencies = prepareArrayStatement<number, AlertRecord>(
  'select_current_emergencies',
  `SELECT id, device_key AS "deviceKey", type, state, ref_id AS "refId",
     created_at AS "createdAt", occurred_at AS "occurredAt", fall_deadline_at AS "fallDeadlineAt",
     implausible_at_ms::float8 AS "implausibleAtMs",
     opened_at AS "openedAt", last_press_at AS "lastPressAt",
     last_press_received_at AS "lastPressReceivedAt", next_reminder_at AS "nextReminderAt",
     lat, lng, accuracy_m AS "accuracyM", fix_at AS "fixAt",
     position_description AS "positionDescription", battery_pct AS "batteryPct",
     zone_names AS "zoneNames", rule_minutes AS "ruleMinutes"
   FROM alerts
   WHERE device_key = ANY($1) AND type IN ('sos', 'fall')
     AND (state IN ('pending', 'open') OR created_at >= $2)
   ORDER BY sequence_number`,
);

/** Records the receipt of `events`, and returns the messages that repeat an earlier receipt. */
export async function recordReceipts(
  transaction: Transaction,
  events: DeviceEvent[],
  receivedAt: Date,
): Promise<{ duplicates: Set<GatewayMessage> }> {
  const entries = events.flatMap(({ deviceKey, message }) => {
    const { type, reportedAt } = message;
    if (reportedAt === null) return [];
    return [{ message, receipt: { deviceKey, type, reportedAtMs: reportedAt.getTime() } }];
  });

  const receipts = entries.map(({ receipt }) => receipt);
  const deviceKeys = receipts.map(({ deviceKey }) => deviceKey);
  const expiredAt = addMs(receivedAt, -RETRANSMISSION_WINDOW_MS);
  await deleteExpiredReceipts(transaction, deviceKeys, expiredAt);
  const insertedReceipts = await insertNewReceipts(transaction, receipts, receivedAt);

  const insertedKeys = insertedReceipts.map(formatReceiptKey);
  const duplicates = findDuplicates(entries, insertedKeys, ({ receipt }) =>
    formatReceiptKey(receipt),
  );
  return { duplicates: new Set(duplicates.map(({ message }) => message)) };
}

/** Returns the SOS and fall alerts that a new event can affect, oldest first. */
export function loadCurrentEmergencies(
  transaction: Transaction,
  deviceKeys: number[],
  now: Date,
): Promise<AlertRecord[]> {
  return selectEmergencies(transaction, deviceKeys, addMs(now, -LATE_CANCEL_WINDOW_MS));
}

function formatReceiptKey({ deviceKey, type, reportedAtMs }: Receipt): string {
  return `${deviceKey}/${type}/${reportedAtMs}`;
}
