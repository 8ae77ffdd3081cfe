import type { Database } from '@nearwell/server/db/database';
import { accounts } from '@nearwell/server/db/schema/accounts';
import { alerts } from '@nearwell/server/db/schema/alerts';
import { devices, deviceStates, fixes } from '@nearwell/server/db/schema/devices';
import { pushTokens } from '@nearwell/server/db/schema/push';
import { getLatestDate } from '@nearwell/server/rules/dates';
import { and, eq, max } from 'drizzle-orm';

import type { Pairing } from '../simulator/SimulatedPendant';

export function listPairings(database: Database): Promise<Pairing[]> {
  return database
    .select({
      imei: devices.imei,
      wearerName: devices.wearerName,
      positionIntervalMin: devices.positionIntervalMin,
      batteryPct: deviceStates.batteryPct,
      lastFix: { at: fixes.at, lat: fixes.lat, lng: fixes.lng },
    })
    .from(devices)
    .innerJoin(deviceStates, eq(deviceStates.deviceKey, devices.key))
    .leftJoin(fixes, and(eq(fixes.deviceKey, devices.key), eq(fixes.at, deviceStates.lastFixAt)));
}

export async function getNamesByPushToken(database: Database): Promise<Map<string, string>> {
  const rows = await database
    .select({ token: pushTokens.token, displayName: accounts.displayName })
    .from(pushTokens)
    .innerJoin(accounts, eq(accounts.id, pushTokens.accountId));
  return new Map(rows.map(({ token, displayName }) => [token, displayName]));
}

/** Returns the time of the latest message, alert or acknowledgement; without any, the Unix epoch. */
export async function getLatestStoredTime(database: Database): Promise<Date> {
  const rows = [
    ...(await database.select({ time: max(deviceStates.lastSeenAt) }).from(deviceStates)),
    ...(await database.select({ time: max(alerts.createdAt) }).from(alerts)),
    ...(await database.select({ time: max(alerts.ackAt) }).from(alerts)),
  ];
  return getLatestDate(new Date(0), ...rows.map(({ time }) => time));
}
