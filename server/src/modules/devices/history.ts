import type { Fix } from '@nearwell/shared';
import { addMs, DAY_MS, HISTORY_RETENTION_DAYS } from '@nearwell/shared';
import { and, between, eq } from 'drizzle-orm';
import { DateTime } from 'luxon';

import type { DeviceAccess } from './deviceAccess';
import { createUnknownDeviceError } from './deviceAccess';
import type { ServerContext } from '../../context';
import { devices, fixes } from '../../db/schema';

export function toFix(deviceId: string, row: typeof fixes.$inferSelect): Fix {
  return {
    id: `${deviceId}:${row.at.getTime()}`,
    deviceId,
    lat: row.lat,
    lng: row.lng,
    accuracyM: row.accuracyM,
    source: row.source,
    at: row.at.toISOString(),
    moving: row.moving,
  };
}

/** Returns the time of the oldest fix that is still retained at `now`. */
export function getHistoryStart(now: Date): Date {
  return addMs(now, -HISTORY_RETENTION_DAYS * DAY_MS);
}

/** Returns the fixes of `day`, a calendar day in the device's time zone, oldest first. */
export async function listFixesOfDay(
  { database, clock }: ServerContext,
  { deviceId, deviceKey }: DeviceAccess,
  day: string,
): Promise<Fix[]> {
  const [device] = await database
    .select({ timeZone: devices.timeZone })
    .from(devices)
    .where(eq(devices.key, deviceKey));
  if (!device) throw createUnknownDeviceError(deviceId);

  const localDay = DateTime.fromISO(day, { zone: device.timeZone });
  const dayStart = localDay.startOf('day').toJSDate();
  const dayEnd = localDay.endOf('day').toJSDate();
  const now = clock.now();
  // This also keeps the years 0 and 10000, whose ISO form PostgreSQL rejects, out of the query.
  if (dayEnd < getHistoryStart(now) || dayStart > addMs(now, DAY_MS)) return [];

  const rows = await database
    .select()
    .from(fixes)
    .where(and(eq(fixes.deviceKey, deviceKey), between(fixes.at, dayStart, dayEnd)))
    .orderBy(fixes.at);
  return rows.map((row) => toFix(deviceId, row));
}
