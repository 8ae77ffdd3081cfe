import { findDuplicates } from './findDuplicates';
import { prepareArrayStatement, prepareRecordStatement, toUnixSeconds } from './preparedStatement';
import type { Transaction } from '../../db/database';
import type { PositionFix, ReportedPosition } from '../../rules/types';

interface FixKey {
  deviceKey: number;
  at: Date;
}

type FixRow = ReportedPosition & { deviceKey: number; at: number | null };

const insertNewFixes = prepareRecordStatement<FixRow, FixKey>(
  'insert_fixes',
  `INSERT INTO fixes (device_key, at, lat, lng, accuracy_m, source, moving)
   SELECT "deviceKey", to_timestamp(at), lat, lng, "accuracyM", source, moving
   FROM json_to_recordset($1) AS input (
     "deviceKey" integer, at float8, lat float8, lng float8, "accuracyM" real,
     source fix_source, moving boolean
   )
   ON CONFLICT DO NOTHING
   RETURNING device_key AS "deviceKey", at`,
);

const selectLatestFixes = prepareArrayStatement<number, FixKey & PositionFix>(
  'select_latest_fixes',
  `SELECT device_key AS "deviceKey", at, lat, lng, accuracy_m AS "accuracyM", source, moving
   FROM device_states JOIN fixes USING (device_key)
   WHERE device_key = ANY($1) AND at = last_fix_at`,
);

/** Returns the latest fix of each device that has one, by device key. */
export async function loadLatestFixes(
  transaction: Transaction,
  deviceKeys: number[],
): Promise<Map<number, PositionFix>> {
  const rows = await selectLatestFixes(transaction, deviceKeys);
  return new Map(rows.map((row) => [row.deviceKey, row]));
}

/** Stores the fixes. An entry is a duplicate when a stored fix or an earlier entry has its time. */
export async function insertFixes<Entry extends { deviceKey: number; fix: PositionFix }>(
  transaction: Transaction,
  entries: Entry[],
): Promise<{ duplicates: Entry[] }> {
  const rows = entries.map(({ deviceKey, fix }) => ({
    deviceKey,
    ...fix,
    at: toUnixSeconds(fix.at),
  }));
  const insertedKeys = (await insertNewFixes(transaction, rows)).map(formatFixKey);

  const duplicates = findDuplicates(entries, insertedKeys, ({ deviceKey, fix }) =>
    formatFixKey({ deviceKey, at: fix.at }),
  );
  return { duplicates };
}

function formatFixKey({ deviceKey, at }: FixKey): string {
  return `${deviceKey}/${at.getTime()}`;
}
