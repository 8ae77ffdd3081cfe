import type { Device } from '@nearwell/shared';
import { and, eq, exists, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { createUnknownDeviceError } from './deviceAccess';
import { toDevice } from './toDevice';
import type { DeviceRow } from './toDevice';
import { cacheQuery } from '../../db/cacheQuery';
import type { Queryable } from '../../db/database';
import {
  accounts,
  alerts,
  autoAnswerNumbers,
  devicePhotos,
  devices,
  deviceStates,
  fixes,
  memberships,
  pendants,
  sosContacts,
  zones,
} from '../../db/schema';

const ownerMemberships = alias(memberships, 'owner_memberships');

// Literals, because a cached plan cannot match a parameter to a partial index.
const isOwnerMembership = sql`${ownerMemberships.role} = 'owner'`;
const isOpenAlert = sql`${alerts.state} = 'open'`;

interface DeviceFilter {
  accountId: string;
  deviceId?: string;
}

interface DeviceQuery {
  execute: (placeholderValues: Record<string, unknown>) => Promise<DeviceRow[]>;
}

const getAllDevicesQuery = cacheQuery((database) => prepareDeviceQuery(database, 'select_devices'));
const getOneDeviceQuery = cacheQuery((database) =>
  prepareDeviceQuery(database, 'select_device', eq(devices.id, sql.placeholder('deviceId'))),
);
const getZonesQuery = cacheQuery((database) =>
  database
    .select()
    .from(zones)
    .where(sql`${zones.deviceKey} = ANY(${sql.placeholder('deviceKeys')})`)
    .prepare('select_zones_of_devices'),
);

/** Returns the account's devices in pairing order, with two statements for any number of them. */
export async function loadAccountDevices(
  database: Queryable,
  { accountId, deviceId }: DeviceFilter,
  now: Date,
): Promise<Device[]> {
  const query = deviceId ? getOneDeviceQuery(database) : getAllDevicesQuery(database);
  const rows = await query.execute({ accountId, deviceId });
  const deviceKeys = rows.map((row) => row.device.key);
  const zoneRows = await getZonesQuery(database).execute({ deviceKeys });

  return rows.map((row) => {
    const deviceZones = zoneRows.filter((zone) => zone.deviceKey === row.device.key);
    return toDevice(row, deviceZones, now);
  });
}

export async function loadDevice(
  database: Queryable,
  filter: Required<DeviceFilter>,
  now: Date,
): Promise<Device> {
  const [device] = await loadAccountDevices(database, filter, now);
  if (!device) throw createUnknownDeviceError(filter.deviceId);
  return device;
}

function prepareDeviceQuery(database: Queryable, name: string, condition?: SQL): DeviceQuery {
  const sosContactNamesQuery = database
    .select({ name: sosContacts.name })
    .from(sosContacts)
    .where(eq(sosContacts.deviceKey, devices.key))
    .orderBy(sosContacts.callOrder);
  const callerNumberQuery = database
    .select({ phone: autoAnswerNumbers.phone })
    .from(autoAnswerNumbers)
    .where(
      and(
        eq(autoAnswerNumbers.deviceKey, devices.key),
        eq(autoAnswerNumbers.phone, accounts.phone),
      ),
    );

  return database
    .select({
      device: devices,
      pendant: pendants,
      state: deviceStates,
      fix: fixes,
      role: memberships.role,
      ownerId: ownerMemberships.accountId,
      photoVersion: devicePhotos.version,
      sosContactNames: sql<string[]>`ARRAY${sosContactNamesQuery}`,
      autoAnswersCaller: exists(callerNumberQuery).mapWith(Boolean),
      openAlertCount: database.$count(alerts, and(eq(alerts.deviceKey, devices.key), isOpenAlert)),
    })
    .from(memberships)
    .innerJoin(accounts, eq(accounts.id, memberships.accountId))
    .innerJoin(devices, eq(devices.key, memberships.deviceKey))
    .innerJoin(pendants, eq(pendants.imei, devices.imei))
    .innerJoin(deviceStates, eq(deviceStates.deviceKey, devices.key))
    .innerJoin(
      ownerMemberships,
      and(eq(ownerMemberships.deviceKey, devices.key), isOwnerMembership),
    )
    .leftJoin(fixes, and(eq(fixes.deviceKey, devices.key), eq(fixes.at, deviceStates.lastFixAt)))
    .leftJoin(devicePhotos, eq(devicePhotos.deviceKey, devices.key))
    .where(and(eq(memberships.accountId, sql.placeholder('accountId')), condition))
    .orderBy(devices.key)
    .prepare(name);
}
