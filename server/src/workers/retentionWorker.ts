import { addMs, SECOND_MS } from '@nearwell/shared';
import { isNotNull, lte, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { combineWorkers, startPollingWorker } from './pollingWorker';
import type { Worker } from './pollingWorker';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { accounts, invites, passwordResets, rateLimits, sessions } from '../db/schema';
import { SESSION_IDLE_TIMEOUT_MS } from '../modules/auth/sessions';
import { createFixSweep } from '../modules/devices/fixRetention';

const POLL_INTERVAL_MS = 5 * SECOND_MS;
const ROW_BATCH_SIZE = 500;

export function startRetentionWorker(context: ServerContext): Worker {
  const options = { intervalMs: POLL_INTERVAL_MS, logger: context.logger };
  const worker = combineWorkers([
    startPollingWorker({
      ...options,
      name: 'retention',
      runBatch: () => deleteExpiredRows(context),
    }),
    startPollingWorker({ ...options, name: 'fixRetention', runBatch: createFixSweep(context) }),
  ]);
  // A failure is only logged. It would recur on every instance, and /health would then take them all
  // out of service.
  return { ...worker, isHealthy: () => true };
}

/** Resolves to true when a table may hold more expired rows. */
async function deleteExpiredRows({ database, clock }: ServerContext): Promise<boolean> {
  const now = clock.now();
  const idleCutoff = addMs(now, -SESSION_IDLE_TIMEOUT_MS);
  const rowCounts = [
    await deleteBatch(database, accounts, isNotNull(accounts.deletionRequestedAt)),
    await deleteBatch(database, sessions, lte(sessions.lastUsedAt, idleCutoff)),
    await deleteBatch(database, invites, lte(invites.expiresAt, now)),
    await deleteBatch(database, passwordResets, lte(passwordResets.expiresAt, now)),
    // rate-limiter-flexible writes `expire` in system time, not in the time of `clock`.
    await deleteBatch(database, rateLimits, lte(rateLimits.expire, Date.now())),
  ];
  return rowCounts.includes(ROW_BATCH_SIZE);
}

/** Returns the number of rows deleted. A row that is locked is left for a later run. */
async function deleteBatch(
  database: Database,
  table: PgTable,
  condition: SQL,
): Promise<number | null> {
  const { rowCount } = await database.execute(sql`
    DELETE FROM ${table}
    WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${ROW_BATCH_SIZE} FOR UPDATE SKIP LOCKED
    ))`);
  return rowCount;
}
