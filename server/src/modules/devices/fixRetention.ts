import { addMs, HOUR_MS } from '@nearwell/shared';
import { gt } from 'drizzle-orm';

import { getHistoryStart } from './history';
import type { ServerContext } from '../../context';
import { devices } from '../../db/schema';

const SWEEP_INTERVAL_MS = HOUR_MS;
const DEVICE_BATCH_SIZE = 500;
const FIX_BATCH_SIZE = 5000;

// The only index on fixes is (device_key, at), so LATERAL probes it once for each device.
// SKIP LOCKED avoids a deadlock with the cascade of a concurrent unpairing.
const DELETE_EXPIRED_FIXES_SQL = `
  DELETE FROM fixes
  WHERE ctid = ANY (ARRAY(
    SELECT expired.ctid
    FROM unnest($1::integer[]) AS device (key),
    LATERAL (
      SELECT ctid FROM fixes
      WHERE device_key = device.key AND at < $2
      ORDER BY at
      FOR UPDATE SKIP LOCKED
    ) AS expired
    LIMIT $3
  ))`;

/**
 * Returns a polling worker's `runBatch` that visits every device once an hour and deletes its
 * expired fixes. The cursor is only progress: after a restart the sweep begins again.
 */
export function createFixSweep({ database, clock }: ServerContext): () => Promise<boolean> {
  let nextSweepAt = clock.now();
  /** The last device key that the sweep in progress has finished; null between sweeps. */
  let cursor: number | null = null;

  return async () => {
    const now = clock.now();
    if (cursor === null) {
      if (now < nextSweepAt) return false;
      nextSweepAt = addMs(now, SWEEP_INTERVAL_MS);
      cursor = 0;
    }

    const deviceRows = await database
      .select({ key: devices.key })
      .from(devices)
      .where(gt(devices.key, cursor))
      .orderBy(devices.key)
      .limit(DEVICE_BATCH_SIZE);
    const deviceKeys = deviceRows.map((row) => row.key);
    const { rowCount } = await database.$client.query(DELETE_EXPIRED_FIXES_SQL, [
      deviceKeys,
      getHistoryStart(now),
      FIX_BATCH_SIZE,
    ]);

    if (rowCount !== FIX_BATCH_SIZE) cursor = deviceKeys.at(-1) ?? null;
    return true;
  };
}
