import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

import { timestamptz } from './columns';

export const accounts = pgTable(
  'accounts',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    passwordHash: text().notNull(),
    displayName: text().notNull(),
    phone: text(),
    createdAt: timestamptz().notNull(),
    deletionRequestedAt: timestamptz(),
  },
  (table) => [
    // An account that awaits its purge does not block a new sign-up with the same email.
    uniqueIndex('accounts_email_index')
      .on(table.email)
      .where(sql`${table.deletionRequestedAt} IS NULL`),
    index('accounts_deletion_index')
      .on(table.deletionRequestedAt)
      .where(sql`${table.deletionRequestedAt} IS NOT NULL`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    lastUsedAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.lastUsedAt)],
);

export const passwordResets = pgTable(
  'password_resets',
  {
    accountId: uuid()
      .primaryKey()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    codeHash: text().notNull(),
    failedAttemptCount: integer().notNull().default(0),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

/** rate-limiter-flexible dictates these column names and their order. */
export const rateLimits = pgTable(
  'rate_limits',
  {
    key: varchar({ length: 255 }).primaryKey(),
    points: integer().notNull().default(0),
    expire: bigint({ mode: 'number' }),
  },
  (table) => [index().on(table.expire)],
);
