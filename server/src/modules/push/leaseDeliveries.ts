import type { AlertType, Locale, PositionDescription, PushPlatform } from '@nearwell/shared';

import type { Database } from '../../db/database';
import type { PushKind } from '../../db/schema';

interface BaseDelivery {
  id: string;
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
  /** For an SOS, the time of the latest press. */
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
  /** Whether the device has an open emergency that opened after this push was enqueued. */
  hasNewerEmergency: boolean;
}

/** An outbox row, with the current state of all that its text refers to. */
export type Delivery = TestDelivery | OfflineDelivery | AlertDelivery;

interface LeaseRequest {
  isEmergency: boolean;
  /** Deliveries that become available after this time are left in the outbox. */
  dueAt: Date;
  leaseEndsAt: Date;
  excludedIds: string[];
  maxCount: number;
}

// A token gets its routine pushes in order, so that a retried "arrived" cannot follow "left". A slow
// token with a long backlog thereby occupies only one send slot.
const HAS_EARLIER_ROUTINE_PUSH_SQL = `EXISTS (
  SELECT FROM push_deliveries AS other
  WHERE other.token = push_deliveries.token AND NOT other.is_emergency
    AND other.sequence_number < push_deliveries.sequence_number
)`;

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
    SELECT id FROM push_deliveries
    WHERE is_emergency = $1 AND available_at <= $2 AND id <> ALL ($4)
      AND ($1 OR (NOT ${HAS_EARLIER_ROUTINE_PUSH_SQL} AND NOT ${IS_EMERGENCY_RETRYING_SQL}))
    ORDER BY available_at, sequence_number
    LIMIT $5
    FOR UPDATE SKIP LOCKED
  ), leased AS (
    UPDATE push_deliveries SET available_at = $3
    WHERE id = ANY (ARRAY(SELECT id FROM due))
    RETURNING *
  )
  SELECT
    leased.id, leased.kind, leased.token,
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
    coalesce(alerts.last_press_at, alerts.occurred_at) AS "occurredAt",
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
    ) AS "isOtherPushRetrying",
    EXISTS (
      SELECT FROM alerts AS other
      WHERE other.device_key = alerts.device_key AND other.type IN ('sos', 'fall')
        AND other.state = 'open' AND other.opened_at > leased.created_at
    ) AS "hasNewerEmergency"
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
  { isEmergency, dueAt, leaseEndsAt, excludedIds, maxCount }: LeaseRequest,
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
    values: [isEmergency, dueAt, leaseEndsAt, excludedIds, maxCount],
  });
  return rows;
}
