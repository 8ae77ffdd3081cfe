import type { AlertType, Locale, PositionDescription, PushPlatform } from '@nearwell/shared';

import type { Database } from '../../db/database';
import type { PushKind } from '../../db/schema';

interface BaseDelivery {
  id: string;
  /** Deliveries with the same key are sent one at a time. */
  concurrencyKey: string;
  isEmergency: boolean;
  createdAt: Date;
  failedAttemptCount: number;
  token: string;
  tokenUpdatedAt: Date;
  platform: PushPlatform;
  locale: Locale;
  allowsCriticalAlerts: boolean;
}

interface DeviceDelivery extends BaseDelivery {
  deviceId: string;
  wearerName: string;
}

interface TestDelivery extends BaseDelivery {
  kind: 'test';
}

export interface OfflineDelivery extends DeviceDelivery {
  kind: 'device_offline';
  lastSeenAt: Date;
  isDeviceOnline: boolean;
}

export interface AlertDelivery extends DeviceDelivery {
  kind: Exclude<PushKind, 'test' | 'device_offline'>;
  alertId: string;
  alertType: AlertType;
  /** For the kind "repeated", the time of the latest press. */
  occurredAt: Date;
  positionDescription: PositionDescription | null;
  accuracyM: number | null;
  fixAt: Date | null;
  batteryPct: number | null;
  zoneNames: string[];
  ruleMinutes: number | null;
  isAcknowledged: boolean;
  ackByName: string | null;
  /** Whether another push of this alert to this token has failed and is still in the outbox. */
  isOtherPushRetrying: boolean;
}

/** An outbox row, with the current state of all that its text refers to. */
export type Delivery = TestDelivery | OfflineDelivery | AlertDelivery;

interface LeaseRequest {
  isEmergency: boolean;
  /** Deliveries that become available after this time are left in the outbox. */
  dueAt: Date;
  leaseEndsAt: Date;
  excludedConcurrencyKeys: string[];
  maxCount: number;
}

// A token gets its routine pushes one at a time, so that a slow token with a long backlog occupies
// one send slot. An emergency waits for nothing.
const CONCURRENCY_KEY_SQL = 'CASE WHEN is_emergency THEN id::text ELSE token END';

// When an outage ends, a routine push can become due before the next retry of an emergency.
const IS_EMERGENCY_RETRYING_SQL = `EXISTS (
  SELECT FROM push_deliveries AS other
  WHERE other.token = push_deliveries.token AND other.is_emergency AND other.failed_attempt_count > 0
)`;

const FIND_DUE_SQL = `
  SELECT FROM push_deliveries WHERE is_emergency = $1 AND available_at <= $2
  ORDER BY available_at
  LIMIT 1`;

const LEASE_SQL = `
  WITH due AS (
    SELECT id, sequence_number, ${CONCURRENCY_KEY_SQL} AS concurrency_key
    FROM push_deliveries
    WHERE is_emergency = $1 AND available_at <= $2 AND ${CONCURRENCY_KEY_SQL} <> ALL ($4)
      AND ($1 OR NOT ${IS_EMERGENCY_RETRYING_SQL})
    ORDER BY available_at, sequence_number
    LIMIT $5
    FOR UPDATE SKIP LOCKED
  ), selected AS (
    SELECT DISTINCT ON (concurrency_key) id
    FROM due
    ORDER BY concurrency_key, sequence_number
  ), leased AS (
    UPDATE push_deliveries SET available_at = $3
    WHERE id = ANY (ARRAY(SELECT id FROM selected))
    RETURNING *, ${CONCURRENCY_KEY_SQL} AS concurrency_key
  )
  SELECT
    leased.id, leased.kind, leased.token,
    leased.concurrency_key AS "concurrencyKey",
    leased.is_emergency AS "isEmergency",
    leased.created_at AS "createdAt",
    leased.failed_attempt_count AS "failedAttemptCount",
    push_tokens.platform, push_tokens.locale,
    push_tokens.updated_at AS "tokenUpdatedAt",
    push_tokens.allows_critical_alerts AS "allowsCriticalAlerts",
    devices.id AS "deviceId",
    devices.wearer_name AS "wearerName",
    device_states.last_seen_at AS "lastSeenAt",
    device_states.online_since IS NOT NULL AS "isDeviceOnline",
    alerts.id AS "alertId",
    alerts.type AS "alertType",
    CASE leased.kind WHEN 'repeated' THEN alerts.last_press_at ELSE alerts.occurred_at END
      AS "occurredAt",
    alerts.position_description AS "positionDescription",
    alerts.accuracy_m AS "accuracyM",
    alerts.fix_at AS "fixAt",
    alerts.battery_pct AS "batteryPct",
    alerts.zone_names AS "zoneNames",
    alerts.rule_minutes AS "ruleMinutes",
    alerts.state = 'acknowledged' AS "isAcknowledged",
    accounts.display_name AS "ackByName",
    EXISTS (
      SELECT FROM push_deliveries AS other
      WHERE other.alert_id = leased.alert_id AND other.token = leased.token
        AND other.id <> leased.id AND other.failed_attempt_count > 0
    ) AS "isOtherPushRetrying"
  FROM leased
  JOIN push_tokens ON push_tokens.token = leased.token
  LEFT JOIN memberships ON memberships.id = leased.membership_id
  LEFT JOIN devices ON devices.key = memberships.device_key
  LEFT JOIN device_states ON device_states.device_key = memberships.device_key
  LEFT JOIN alerts ON alerts.id = leased.alert_id
  LEFT JOIN accounts ON accounts.id = alerts.ack_by AND accounts.deletion_requested_at IS NULL
  ORDER BY leased.sequence_number`;

/** Returns due deliveries, oldest first, and hides them from all workers until `leaseEndsAt`. */
export async function leaseDeliveries(
  database: Database,
  { isEmergency, dueAt, leaseEndsAt, excludedConcurrencyKeys, maxCount }: LeaseRequest,
): Promise<Delivery[]> {
  // Most polls find nothing, and LEASE_SQL takes far longer to plan than this check takes to run.
  const { rowCount } = await database.$client.query({
    name: 'find_due_delivery',
    text: FIND_DUE_SQL,
    values: [isEmergency, dueAt],
  });
  if (rowCount === 0) return [];

  const { rows } = await database.$client.query<Delivery>({
    name: 'lease_deliveries',
    text: LEASE_SQL,
    values: [isEmergency, dueAt, leaseEndsAt, excludedConcurrencyKeys, maxCount],
  });
  return rows;
}
