import { setTimeout } from 'node:timers/promises';

import { and, inArray, lte } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { runInTransaction } from '../../db/database';
import type { Database, Transaction } from '../../db/database';
import { deviceStates } from '../../db/schema';
import type { alerts, rules } from '../../db/schema';
import type { Clock } from '../../services/clock';

const BATCH_ROW_COUNT = 200;
const LOCK_RETRY_DELAY_MS = 10;

/** Handles one bounded batch, and resolves to true when more may be due. */
export type Sweep = () => Promise<boolean>;

export interface DueBatch {
  transaction: Transaction;
  /** The locked devices. Their rows may have changed before the lock, so a handler reads them. */
  deviceKeys: number[];
  /** Matches the rows of those devices that are still due. */
  dueCondition: SQL | undefined;
  now: Date;
}

interface SweepOptions {
  database: Database;
  clock: Clock;
  table: typeof alerts | typeof rules | typeof deviceStates;
  /** Needs a partial index whose predicate is `filter`, or else IS NOT NULL. */
  deadlineColumn: PgColumn;
  filter?: SQL;
  handleBatch: (batch: DueBatch) => Promise<void>;
}

/** Returns a sweep of `deadlineColumn`. `handleBatch` must leave none of its rows due. */
export function createSweep(options: SweepOptions): Sweep {
  const { database, clock, table, deadlineColumn, filter, handleBatch } = options;

  return async () => {
    const now = clock.now();
    const isDue = and(filter, lte(deadlineColumn, now));
    const dueRows = await database
      .select({ deviceKey: table.deviceKey })
      .from(table)
      .where(isDue)
      .orderBy(deadlineColumn)
      .limit(BATCH_ROW_COUNT);
    if (dueRows.length === 0) return false;

    const dueKeys = dueRows.map(({ deviceKey }) => deviceKey);
    const lockedCount = await runInTransaction(database, async (transaction) => {
      const deviceKeys = await lockAvailableDevices(transaction, dueKeys);
      const dueCondition = and(isDue, inArray(table.deviceKey, deviceKeys));
      if (deviceKeys.length > 0) await handleBatch({ transaction, deviceKeys, dueCondition, now });
      return deviceKeys.length;
    });
    if (lockedCount === 0) await setTimeout(LOCK_RETRY_DELAY_MS);
    return true;
  };
}

/** Skips a device that is locked elsewhere, because waiting for it would delay all the others. */
async function lockAvailableDevices(
  transaction: Transaction,
  deviceKeys: number[],
): Promise<number[]> {
  const rows = await transaction
    .select({ deviceKey: deviceStates.deviceKey })
    .from(deviceStates)
    .where(inArray(deviceStates.deviceKey, deviceKeys))
    .for('update', { skipLocked: true });
  return rows.map(({ deviceKey }) => deviceKey);
}
