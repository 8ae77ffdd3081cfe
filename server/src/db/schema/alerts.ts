import { ALERT_STATES, ALERT_TYPES } from '@nearwell/shared';
import type { PositionDescription } from '@nearwell/shared';
import { sql } from 'drizzle-orm';
import {
  bigint,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  real,
  smallint,
  uuid,
} from 'drizzle-orm/pg-core';

import { accounts } from './accounts';
import { timestamptz } from './columns';
import { devices } from './devices';

export const alertType = pgEnum('alert_type', ALERT_TYPES);
export const alertState = pgEnum('alert_state', ALERT_STATES);

/** The position, zone names and rule minutes are copies, so an alert outlives what raised it. */
export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders alerts with equal `createdAt` and `occurredAt`. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    deviceKey: integer()
      .notNull()
      .references(() => devices.key, { onDelete: 'cascade' }),
    type: alertType().notNull(),
    state: alertState().notNull(),
    refId: uuid(),
    createdAt: timestamptz().notNull(),
    occurredAt: timestamptz().notNull(),
    fallDeadlineAt: timestamptz(),
    /** The Unix time that a fall reported, when it was too implausible to be `occurredAt`. */
    implausibleAtMs: bigint({ mode: 'number' }),
    /** When an SOS or fall opened, which starts its reminder schedule. */
    openedAt: timestamptz(),
    /** The latest press of an SOS, by the device's clock and by its receipt time. */
    lastPressAt: timestamptz(),
    lastPressReceivedAt: timestamptz(),
    /** Null once no further reminder is due. */
    nextReminderAt: timestamptz(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: real(),
    fixAt: timestamptz(),
    positionDescription: jsonb().$type<PositionDescription>(),
    batteryPct: smallint(),
    zoneNames: jsonb().$type<string[]>().notNull().default([]),
    ruleMinutes: smallint(),
    ackAt: timestamptz(),
    ackBy: uuid().references(() => accounts.id, { onDelete: 'set null' }),
  },
  (table) => [
    index('alerts_page_index').on(
      table.deviceKey,
      table.createdAt,
      table.occurredAt,
      table.sequenceNumber,
    ),
    index('alerts_unresolved_index')
      .on(table.deviceKey, table.type)
      .where(sql`${table.state} IN ('pending', 'open')`),
    index('alerts_fall_deadline_index')
      .on(table.fallDeadlineAt)
      .where(sql`${table.state} = 'pending'`),
    index('alerts_reminder_index')
      .on(table.nextReminderAt)
      .where(sql`${table.nextReminderAt} IS NOT NULL`),
    index('alerts_ack_by_index')
      .on(table.ackBy)
      .where(sql`${table.ackBy} IS NOT NULL`),
  ],
);

/** The timeline events that cannot be derived from `alerts` or `alert_recipients`. */
export const alertEventType = pgEnum('alert_event_type', [
  'opened',
  'repeated',
  'reminded',
  'cancelled',
  'late_cancel',
]);

export const alertEvents = pgTable(
  'alert_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    alertId: uuid()
      .notNull()
      .references(() => alerts.id, { onDelete: 'cascade' }),
    type: alertEventType().notNull(),
    at: timestamptz().notNull(),
  },
  (table) => [index().on(table.alertId)],
);

/** The caregivers for whom a push channel accepted a push of the alert. */
export const alertRecipients = pgTable(
  'alert_recipients',
  {
    alertId: uuid()
      .notNull()
      .references(() => alerts.id, { onDelete: 'cascade' }),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    firstSentAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.alertId, table.accountId] }),
    index().on(table.accountId),
  ],
);
