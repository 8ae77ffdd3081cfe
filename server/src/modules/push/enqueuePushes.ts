import type { Transaction } from '../../db/database';
import type { PushKind } from '../../db/schema';

/** The push worker listens on this channel. */
export const PUSH_NOTIFY_CHANNEL = 'push_deliveries';

/** One push, addressed to the caregivers of a device. */
export interface CaregiverPush {
  deviceKey: number;
  alertId: string | null;
  kind: PushKind;
  isEmergency: boolean;
  excludedAccountId?: string;
}

// FOR KEY SHARE skips a token that a concurrent sign-out deletes. Without it, the foreign key
// check would fail and roll the alert back.
const ENQUEUE_SQL = `
  WITH inserted AS (
    INSERT INTO push_deliveries
      (token, membership_id, alert_id, kind, is_emergency, created_at, available_at)
    SELECT push_tokens.token, memberships.id, push."alertId", push.kind, push."isEmergency", $2, $2
    FROM ROWS FROM (json_to_recordset($1) AS (
      "deviceKey" integer, "alertId" uuid, kind push_kind, "isEmergency" boolean,
      "excludedAccountId" uuid
    )) WITH ORDINALITY AS push
    JOIN memberships ON memberships.device_key = push."deviceKey"
    JOIN push_tokens ON push_tokens.account_id = memberships.account_id
    WHERE memberships.account_id IS DISTINCT FROM push."excludedAccountId"
    ORDER BY push.ordinality
    FOR KEY SHARE OF push_tokens
  )
  SELECT pg_notify('${PUSH_NOTIFY_CHANNEL}', '')`;

/** Adds a delivery for every push token of every caregiver, to commit with `transaction`. */
export async function enqueuePushes(
  transaction: Transaction,
  pushes: CaregiverPush[],
  now: Date,
): Promise<void> {
  if (pushes.length === 0) return;
  await transaction.$client.query({
    name: 'enqueue_pushes',
    text: ENQUEUE_SQL,
    values: [JSON.stringify(pushes), now],
  });
}
