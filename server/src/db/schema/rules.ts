import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { timestamptz } from './columns';
import { devices } from './devices';

export const ruleType = pgEnum('rule_type', ['out_of_zone', 'inactivity']);

export const rules = pgTable(
  'rules',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders a device's rules by creation. */
    sequenceNumber: integer().generatedAlwaysAsIdentity(),
    deviceKey: integer()
      .notNull()
      .references(() => devices.key, { onDelete: 'cascade' }),
    type: ruleType().notNull(),
    minutes: smallint().notNull(),
    enabled: boolean().notNull(),
    /** When the rule was created or last enabled. It counts no time before that. */
    enabledAt: timestamptz().notNull(),
    /** Null again once entering a zone or moving resets the rule. */
    firedAt: timestamptz(),

    /** Empty for an inactivity rule. */
    zoneIds: uuid().array().notNull(),
    outsideSince: timestamptz(),
    /** When an out-of-zone rule fires; null once it has, and while it waits for an offline device. */
    deadlineAt: timestamptz(),

    /** The active hours of an inactivity rule, as "HH:mm" in the device's time zone. */
    activeFrom: text(),
    activeTo: text(),
  },
  (table) => [
    index().on(table.deviceKey, table.sequenceNumber),
    index('rules_deadline_index')
      .on(table.deadlineAt)
      .where(sql`${table.deadlineAt} IS NOT NULL`),
  ],
);
