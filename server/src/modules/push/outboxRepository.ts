// No statement here waits for a row lock. Unpairing and sign-out delete these rows by cascade, in
// an order that the worker cannot match, so waiting could deadlock and would delay other pushes.
// A row that `rescheduleDeliveries` skips becomes due when its lease ends.

import type { Database } from '../../db/database';

export interface DeliverySchedule {
  id: string;
  availableAt: Date;
  failedAttemptCount: number;
}

export interface DeadToken {
  token: string;
  unregisteredAt: Date;
}

const COMPLETE_SQL = `
  WITH deleted AS (
    DELETE FROM push_deliveries
    WHERE id = ANY (ARRAY(
      SELECT id FROM push_deliveries WHERE id = ANY ($1) FOR UPDATE SKIP LOCKED
    ))
    RETURNING id
  ), recipients AS (
    INSERT INTO alert_recipients (alert_id, account_id, first_sent_at)
    SELECT alerts.id, accounts.id, $3
    FROM push_deliveries
    JOIN alerts ON alerts.id = push_deliveries.alert_id
    JOIN push_tokens ON push_tokens.token = push_deliveries.token
    JOIN accounts ON accounts.id = push_tokens.account_id
    WHERE push_deliveries.id = ANY ($2) AND push_deliveries.kind <> 'acknowledged'
      AND push_tokens.is_permitted
    ORDER BY alerts.id, accounts.id
    FOR KEY SHARE OF alerts, accounts SKIP LOCKED
    ON CONFLICT DO NOTHING
  )
  SELECT id FROM push_deliveries WHERE id = ANY ($1)
  EXCEPT
  SELECT id FROM deleted`;

const RESCHEDULE_SQL = `
  UPDATE push_deliveries
  SET available_at = locked."availableAt", failed_attempt_count = locked."failedAttemptCount"
  FROM (
    SELECT schedule.*
    FROM json_to_recordset($1)
      AS schedule (id uuid, "availableAt" timestamptz, "failedAttemptCount" integer)
    JOIN push_deliveries ON push_deliveries.id = schedule.id
    FOR UPDATE OF push_deliveries SKIP LOCKED
  ) AS locked
  WHERE push_deliveries.id = locked.id`;

const DEAD_TOKENS_SQL = `
  SELECT push_tokens.token
  FROM json_to_recordset($1) AS dead (token text, "unregisteredAt" timestamptz)
  JOIN push_tokens ON push_tokens.token = dead.token
  WHERE push_tokens.updated_at <= dead."unregisteredAt"`;

const DELETE_DEAD_TOKEN_DELIVERIES_SQL = `
  DELETE FROM push_deliveries
  WHERE id = ANY (ARRAY(
    SELECT id FROM push_deliveries WHERE token IN (${DEAD_TOKENS_SQL}) FOR UPDATE SKIP LOCKED
  ))`;

const DELETE_DEAD_TOKENS_SQL = `
  DELETE FROM push_tokens
  WHERE token IN (${DEAD_TOKENS_SQL} FOR UPDATE OF push_tokens SKIP LOCKED)
    AND NOT EXISTS (SELECT FROM push_deliveries WHERE push_deliveries.token = push_tokens.token)`;

/**
 * Deletes the deliveries, and records the recipients of `sentIds` for their alerts' timelines.
 * Returns the ids of the rows that were locked, and are therefore still in the outbox.
 */
export async function completeDeliveries(
  database: Database,
  { sentIds, discardedIds }: { sentIds: string[]; discardedIds: string[] },
  now: Date,
): Promise<string[]> {
  const ids = [...sentIds, ...discardedIds];
  if (ids.length === 0) return [];
  const { rows } = await database.$client.query<{ id: string }>({
    name: 'complete_deliveries',
    text: COMPLETE_SQL,
    values: [ids, sentIds, now],
  });
  return rows.map(({ id }) => id);
}

export async function rescheduleDeliveries(
  database: Database,
  schedules: DeliverySchedule[],
): Promise<void> {
  if (schedules.length === 0) return;
  await database.$client.query(RESCHEDULE_SQL, [JSON.stringify(schedules)]);
}

/** Deletes each token with its deliveries, unless it was registered after its `unregisteredAt`. */
export async function deleteDeadTokens(database: Database, deadTokens: DeadToken[]): Promise<void> {
  if (deadTokens.length === 0) return;
  const values = [JSON.stringify(deadTokens)];
  // The deliveries go first, because the token's cascade would wait for a locked one.
  await database.$client.query(DELETE_DEAD_TOKEN_DELIVERIES_SQL, values);
  await database.$client.query(DELETE_DEAD_TOKENS_SQL, values);
}
