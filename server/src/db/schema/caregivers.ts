import { ROLES } from '@nearwell/shared';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { accounts } from './accounts';
import { timestamptz } from './columns';
import { devices } from './devices';

export const membershipRole = pgEnum('membership_role', ROLES);

/** Active caregivers only. An invite is a separate row, so it can never grant access. */
export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey().defaultRandom(),
    deviceKey: integer()
      .notNull()
      .references(() => devices.key, { onDelete: 'cascade' }),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    role: membershipRole().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.deviceKey, table.accountId),
    uniqueIndex('memberships_owner_index')
      .on(table.deviceKey)
      .where(sql`${table.role} = 'owner'`),
    index().on(table.accountId),
  ],
);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    deviceKey: integer()
      .notNull()
      .references(() => devices.key, { onDelete: 'cascade' }),
    email: text().notNull(),
    codeHash: text().notNull(),
    failedAttemptCount: integer().notNull().default(0),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.deviceKey, table.email),
    index().on(table.email),
    index().on(table.expiresAt),
  ],
);

export const sosContacts = pgTable(
  'sos_contacts',
  {
    deviceKey: integer()
      .notNull()
      .references(() => devices.key, { onDelete: 'cascade' }),
    callOrder: smallint().notNull(),
    name: text().notNull(),
    phone: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.deviceKey, table.callOrder] })],
);

export const autoAnswerNumbers = pgTable(
  'auto_answer_numbers',
  {
    deviceKey: integer()
      .notNull()
      .references(() => devices.key, { onDelete: 'cascade' }),
    phone: text().notNull(),
    listIndex: integer().notNull(),
    /** The caregiver that the number was added for; the number is removed with them. */
    membershipId: uuid().references(() => memberships.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.deviceKey, table.phone] }),
    index().on(table.membershipId),
  ],
);
