import type { Device, DeviceUpdate, LatestResponse } from '@nearwell/shared';
import { eq } from 'drizzle-orm';

import { runAsOwner } from './deviceAccess';
import type { DeviceAccess } from './deviceAccess';
import { loadDevice, loadAccountDevices } from './repository';
import type { ServerContext } from '../../context';
import { devices } from '../../db/schema';
import { incrementConfigVersion } from '../gateway/configVersion';

export function listDevices(
  { database, clock }: ServerContext,
  accountId: string,
): Promise<Device[]> {
  return loadAccountDevices(database, { accountId }, clock.now());
}

export function getDevice(
  { database, clock }: ServerContext,
  access: DeviceAccess,
): Promise<Device> {
  return loadDevice(database, access, clock.now());
}

export async function getLatestState(
  { database, clock }: ServerContext,
  access: DeviceAccess,
): Promise<LatestResponse> {
  const now = clock.now();
  const device = await loadDevice(database, access, now);
  return { serverTime: now.toISOString(), device, fix: device.lastFix };
}

export function updateDevice(
  { database, clock }: ServerContext,
  access: DeviceAccess,
  update: DeviceUpdate,
): Promise<Device> {
  const { deviceKey } = access;
  return runAsOwner(database, access, async (transaction) => {
    const now = clock.now();
    const previous = await loadDevice(transaction, access, now);
    const { wearerName, timeZone, positionIntervalMin, emergencyNotes } = {
      ...previous,
      ...update,
    };
    await transaction
      .update(devices)
      .set({ wearerName, timeZone, positionIntervalMin, emergencyNotes })
      .where(eq(devices.key, deviceKey));

    if (positionIntervalMin !== previous.positionIntervalMin) {
      await incrementConfigVersion(transaction, deviceKey);
    }
    return loadDevice(transaction, access, now);
  });
}
