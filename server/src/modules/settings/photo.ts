import { randomUUID } from 'node:crypto';

import type { Device } from '@nearwell/shared';
import { eq } from 'drizzle-orm';

import { encodePhoto } from './encodePhoto';
import type { ServerContext } from '../../context';
import { devicePhotos } from '../../db/schema';
import { HttpError } from '../../errors';
import { runAsOwner } from '../devices/deviceAccess';
import type { DeviceAccess } from '../devices/deviceAccess';
import { loadDevice } from '../devices/repository';

export async function getPhoto(
  { database }: ServerContext,
  { deviceId, deviceKey }: DeviceAccess,
): Promise<Buffer> {
  const [photo] = await database
    .select()
    .from(devicePhotos)
    .where(eq(devicePhotos.deviceKey, deviceKey));
  if (!photo) throw new HttpError('not_found', `Device ${deviceId} has no photo`);
  return photo.jpeg;
}

export async function replacePhoto(
  { database, clock }: ServerContext,
  access: DeviceAccess,
  upload: Buffer,
): Promise<Device> {
  const photo = { jpeg: await encodePhoto(upload), version: randomUUID() };
  return runAsOwner(database, access, async (transaction) => {
    await transaction
      .insert(devicePhotos)
      .values({ deviceKey: access.deviceKey, ...photo })
      .onConflictDoUpdate({ target: devicePhotos.deviceKey, set: photo });
    return loadDevice(transaction, access, clock.now());
  });
}

export function deletePhoto(
  { database, clock }: ServerContext,
  access: DeviceAccess,
): Promise<Device> {
  return runAsOwner(database, access, async (transaction) => {
    await transaction.delete(devicePhotos).where(eq(devicePhotos.deviceKey, access.deviceKey));
    return loadDevice(transaction, access, clock.now());
  });
}
