import type { Device } from '@nearwell/shared';
import { and, eq, exists, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { createUnknownDeviceError } from './deviceAccess';
import { toDevice } from './toDevice';
import type { DeviceRow } from './toDevice';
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

/** Returns the account's devices in pairing order, with two statements for any number of them. */
export async function loadAccountDevices(
  database: Queryable,
  filter: DeviceFilter,
  now: Date,
): Promise<Device[]> {
  const rows = await selectDeviceRows(database, filter);
  const deviceKeys = rows.map((row) => row.device.key);
  const zoneRows = await database.select().from(zones).where(inArray(zones.deviceKey, deviceKeys));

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

function selectDeviceRows(
  database: Queryable,
  { accountId, deviceId }: DeviceFilter,
): Promise<DeviceRow[]> {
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

  const query = database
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
    .where(
      and(eq(memberships.accountId, accountId), deviceId ? eq(devices.id, deviceId) : undefined),
    )
    .orderBy(devices.key);

  // Every open map polls this. A named statement lets each connection reuse the join's plan.
  return query.prepare(deviceId ? 'select_device' : 'select_devices').execute();
}
