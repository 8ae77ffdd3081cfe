import { PLATFORMS } from '@nearwell/shared';
import type { Locale } from '@nearwell/shared';
import { bigint, boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { accounts, sessions } from './accounts';
import { alerts } from './alerts';
import { memberships } from './caregivers';
import { timestamptz } from './columns';

export const pushPlatform = pgEnum('push_platform', PLATFORMS);

export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    platform: pushPlatform().notNull(),
    locale: text().$type<Locale>().notNull(),
    allowsCriticalAlerts: boolean().notNull(),
    /**
     * False when the phone last reported notifications as blocked. It still gets every push, because
     * the app is not told when the user allows them again in system settings.
     */
    isPermitted: boolean().notNull().default(true),
    updatedAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.sessionId)],
);

export const pushKind = pgEnum('push_kind', [
  'alert',
  'repeated',
  'reminder',
  'acknowledged',
  'device_offline',
  'test',
]);
export type PushKind = (typeof pushKind.enumValues)[number];

/** The outbox: one row per push and token, deleted once the push channel has accepted it. */
export const pushDeliveries = pgTable(
  'push_deliveries',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders a token's routine deliveries, and deliveries with equal `availableAt`. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    token: text()
      .notNull()
      .references(() => pushTokens.token, { onDelete: 'cascade' }),
    /** Null for a test push. The cascade stops pushes to a removed caregiver. */
    membershipId: uuid().references(() => memberships.id, { onDelete: 'cascade' }),
    alertId: uuid().references(() => alerts.id, { onDelete: 'cascade' }),
    kind: pushKind().notNull(),
    isEmergency: boolean().notNull(),
    createdAt: timestamptz().notNull(),
    failedAttemptCount: integer().notNull().default(0),
    /** When a worker may take the row: the end of the current lease or of the retry delay. */
    availableAt: timestamptz().notNull(),
  },
  (table) => [
    index('push_deliveries_due_index').on(
      table.isEmergency,
      table.availableAt,
      table.sequenceNumber,
    ),
    index('push_deliveries_token_index').on(table.token, table.isEmergency, table.sequenceNumber),
    index().on(table.membershipId),
    index().on(table.alertId),
  ],
);
