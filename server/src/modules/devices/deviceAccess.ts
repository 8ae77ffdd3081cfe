import type { Role } from '@nearwell/shared';
import { and, eq, sql } from 'drizzle-orm';

import { cacheQuery } from '../../db/cacheQuery';
import { runInTransaction } from '../../db/database';
import type { Database, Queryable, Transaction } from '../../db/database';
import { devices, deviceStates, memberships } from '../../db/schema';
import { HttpError } from '../../errors';

/** An account's membership of one device. */
export interface DeviceAccess {
  deviceId: string;
  deviceKey: number;
  accountId: string;
  membershipId: string;
  role: Role;
}

const getAccessQuery = cacheQuery((database) =>
  database
    .select({
      deviceId: devices.id,
      deviceKey: devices.key,
      accountId: memberships.accountId,
      membershipId: memberships.id,
      role: memberships.role,
    })
    .from(devices)
    .innerJoin(memberships, eq(memberships.deviceKey, devices.key))
    .where(
      and(
        eq(devices.id, sql.placeholder('deviceId')),
        eq(memberships.accountId, sql.placeholder('accountId')),
      ),
    )
    .prepare('select_device_access'),
);

/** Throws the same 404 for an unknown device and for one that the account does not care for. */
export async function getDeviceAccess(
  database: Queryable,
  accountId: string,
  deviceId: string,
): Promise<DeviceAccess> {
  const [access] = await getAccessQuery(database).execute({ accountId, deviceId });
  if (!access) throw createUnknownDeviceError(deviceId);
  return access;
}

export function createUnknownDeviceError(deviceId: string): HttpError {
  return new HttpError('not_found', `Device ${deviceId} was not found`);
}

export function assertOwner(access: DeviceAccess): void {
  if (access.role !== 'owner') {
    throw new HttpError('owner_required', `The role must be "owner", received "${access.role}"`);
  }
}

/** Serializes `transaction` with ingest, the deadline worker and other changes of the device. */
export async function lockDevice(transaction: Transaction, deviceKey: number): Promise<void> {
  await transaction
    .select({ deviceKey: deviceStates.deviceKey })
    .from(deviceStates)
    .where(eq(deviceStates.deviceKey, deviceKey))
    .for('update');
}

/** Locks every device that the account cares for, in key order like ingest. */
export async function lockDevicesOfAccount(
  transaction: Transaction,
  accountId: string,
): Promise<void> {
  await transaction
    .select({ deviceKey: deviceStates.deviceKey })
    .from(deviceStates)
    .innerJoin(memberships, eq(memberships.deviceKey, deviceStates.deviceKey))
    .where(eq(memberships.accountId, accountId))
    .orderBy(deviceStates.deviceKey)
    .for('update', { of: deviceStates });
}

/**
 * Runs `callback` in a transaction that holds the device's lock. The membership is read again under
 * the lock and passed on, because a concurrent removal or transfer may have changed it.
 */
export function runWithDeviceLock<Result>(
  database: Database,
  access: DeviceAccess,
  callback: (transaction: Transaction, currentAccess: DeviceAccess) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(database, async (transaction) => {
    await lockDevice(transaction, access.deviceKey);
    const currentAccess = await getDeviceAccess(transaction, access.accountId, access.deviceId);
    return callback(transaction, currentAccess);
  });
}

/** Like `runWithDeviceLock`, and throws a 403 unless the account is still the owner. */
export function runAsOwner<Result>(
  database: Database,
  access: DeviceAccess,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runWithDeviceLock(database, access, (transaction, currentAccess) => {
    assertOwner(currentAccess);
    return callback(transaction);
  });
}
