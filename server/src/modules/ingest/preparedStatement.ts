import { SECOND_MS } from '@nearwell/shared';
import pg from 'pg';
import type { QueryResultRow } from 'pg';

import type { Transaction } from '../../db/database';

type BatchStatement<Item, Row> = (
  transaction: Transaction,
  items: readonly Item[],
  ...otherValues: unknown[]
) => Promise<Row[]>;

// A batch reads hundreds of timestamps, and Date parses them faster than pg's own parser does.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text: string) => new Date(text));

/** Returns a named prepared statement whose $1 is the array `items`. It skips an empty batch. */
export function prepareArrayStatement<Item, Row extends QueryResultRow = never>(
  name: string,
  text: string,
): BatchStatement<Item, Row> {
  return prepareStatement(name, text, (items) => items);
}

/** Like `prepareArrayStatement`, with `items` as JSON for json_to_recordset($1). */
export function prepareRecordStatement<Item, Row extends QueryResultRow = never>(
  name: string,
  text: string,
): BatchStatement<Item, Row> {
  return prepareStatement(name, text, JSON.stringify);
}

/** For times that every message writes: JSON.stringify is far slower for a Date than a number. */
export function toUnixSeconds(date: Date | null): number | null {
  return date && date.getTime() / SECOND_MS;
}

function prepareStatement<Item, Row extends QueryResultRow>(
  name: string,
  text: string,
  encodeItems: (items: readonly Item[]) => unknown,
): BatchStatement<Item, Row> {
  return async (transaction, items, ...otherValues) => {
    if (items.length === 0) return [];
    const values = [encodeItems(items), ...otherValues];
    const { rows } = await transaction.$client.query<Row>({ name, text, values, types });
    return rows;
  };
}
