import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from './columns';
import { devices } from './devices';

export const zones = pgTable(
  'zones',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders a device's zones by creation. */
    sequenceNumber: integer().generatedAlwaysAsIdentity(),
    deviceKey: integer()
      .notNull()
      .references(() => devices.key, { onDelete: 'cascade' }),
    name: text().notNull(),
    centerLat: doublePrecision().notNull(),
    centerLng: doublePrecision().notNull(),
    radiusM: integer().notNull(),
    notifyEntry: boolean().notNull(),
    notifyExit: boolean().notNull(),
    lastInside: boolean(),
    /** The time of the entry that made `lastInside` true; null when the state was set silently. */
    enteredAt: timestamptz(),
  },
  (table) => [index().on(table.deviceKey, table.sequenceNumber)],
);
