import { FIX_SOURCES } from '@nearwell/shared';
import type { PositionIntervalMin } from '@nearwell/shared';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { bytea, timestamptz } from './columns';

export const fixSource = pgEnum('fix_source', FIX_SOURCES);

/** The hardware, as registered by the gateway. The row outlives every pairing. */
export const pendants = pgTable(
  'pendants',
  {
    imei: text().primaryKey(),
    simNumber: text().notNull(),
    configVersion: integer().notNull().default(0),
    confirmedConfigVersion: integer().notNull().default(0),
    configConfirmedAt: timestamptz(),
    unpairedAt: timestamptz(),
  },
  (table) => [
    index('pendants_unconfirmed_index')
      .on(table.imei)
      .where(sql`${table.confirmedConfigVersion} < ${table.configVersion}`),
  ],
);

/** One pairing of a pendant. Unpairing deletes the row, and all the wearer's data by cascade. */
export const devices = pgTable('devices', {
  /** Other tables refer to this integer, which halves the size of a fix compared with `id`. */
  key: integer().primaryKey().generatedAlwaysAsIdentity(),
  id: uuid().notNull().unique().defaultRandom(),
  imei: text()
    .notNull()
    .unique()
    .references(() => pendants.imei),
  wearerName: text().notNull(),
  timeZone: text().notNull(),
  emergencyNotes: text().notNull().default(''),
  positionIntervalMin: smallint().$type<PositionIntervalMin>().notNull().default(5),
});

/**
 * What the device last reported; created with the device. This row is also the device's lock:
 * every transaction that changes a device's data locks it first.
 */
export const deviceStates = pgTable(
  'device_states',
  {
    deviceKey: integer()
      .primaryKey()
      .references(() => devices.key, { onDelete: 'cascade' }),
    /** A copy of `pendants.unpairedAt`, which is constant during a pairing. It saves ingest a join. */
    unpairedAt: timestamptz(),
    lastSeenAt: timestamptz(),
    /** Null while the device is offline or has never reported. */
    onlineSince: timestamptz(),
    /**
     * When the deadline worker next checks for silence; never after the real deadline. Messages do
     * not move it, so that their updates touch no index.
     */
    offlineCheckAt: timestamptz(),
    /** When the push for the current outage became due; null once it is enqueued. */
    offlinePushAt: timestamptz(),
    batteryPct: smallint(),
    batteryAt: timestamptz(),
    isBatteryArmed: boolean().notNull().default(true),
    /** With `deviceKey`, the primary key of the latest fix, until retention deletes that fix. */
    lastFixAt: timestamptz(),
    /** The receipt time of the latest fix that reported movement. */
    lastMovedAt: timestamptz(),
  },
  (table) => [
    index('device_states_offline_check_index')
      .on(table.offlineCheckAt)
      .where(sql`${table.offlineCheckAt} IS NOT NULL`),
    index('device_states_offline_push_index')
      .on(table.offlinePushAt)
      .where(sql`${table.offlinePushAt} IS NOT NULL`),
  ],
);

/** The columns are in descending order of size, which leaves no alignment padding. */
export const fixes = pgTable(
  'fixes',
  {
    at: timestamptz().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    deviceKey: integer()
      .notNull()
      .references(() => devices.key, { onDelete: 'cascade' }),
    accuracyM: real().notNull(),
    source: fixSource().notNull(),
    moving: boolean(),
  },
  (table) => [primaryKey({ columns: [table.deviceKey, table.at] })],
);

export const devicePhotos = pgTable('device_photos', {
  deviceKey: integer()
    .primaryKey()
    .references(() => devices.key, { onDelete: 'cascade' }),
  /** Changes with every upload, and is part of the photo's URL. */
  version: uuid().notNull().defaultRandom(),
  jpeg: bytea().notNull(),
});
