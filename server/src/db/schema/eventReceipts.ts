import { bigint, integer, pgEnum, pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { timestamptz } from './columns';
import { devices } from './devices';

export const emergencyEventType = pgEnum('emergency_event_type', ['sos', 'fall', 'fall_cancel']);

/**
 * The first receipt of each recent emergency event, which identifies its retransmissions. A
 * device's next event deletes its expired rows, so the table needs no retention job.
 */
export const eventReceipts = pgTable(
  'event_receipts',
  {
    deviceKey: integer()
      .notNull()
      .references(() => devices.key, { onDelete: 'cascade' }),
    type: emergencyEventType().notNull(),
    /** Unix time, because a wrong device clock can report a year that timestamptz refuses. */
    reportedAtMs: bigint({ mode: 'number' }).notNull(),
    receivedAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.deviceKey, table.type, table.reportedAtMs] })],
);
