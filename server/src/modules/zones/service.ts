import { addMs, FIX_STALE_AFTER_MS } from '@nearwell/shared';
import type { Zone, ZoneCircle, ZoneInput, ZoneUpdate } from '@nearwell/shared';
import { and, desc, eq, gt, lte } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { getOnlyRow } from '../../db/database';
import type { Transaction } from '../../db/database';
import { fixes, zones } from '../../db/schema';
import { HttpError } from '../../errors';
import { evaluateZone } from '../../rules/zone';
import { runWithDeviceLock } from '../devices/deviceAccess';
import type { DeviceAccess } from '../devices/deviceAccess';
import { alignRulesWithZone, removeZoneFromRules } from '../rules/ruleZones';

type ZoneRow = typeof zones.$inferSelect;

export async function listZones(context: ServerContext, access: DeviceAccess): Promise<Zone[]> {
  const rows = await context.database
    .select()
    .from(zones)
    .where(eq(zones.deviceKey, access.deviceKey))
    .orderBy(zones.sequenceNumber);
  return rows.map((row) => toZone(row, access));
}

export function createZone(
  context: ServerContext,
  access: DeviceAccess,
  input: ZoneInput,
): Promise<Zone> {
  return runWithDeviceLock(context.database, access, async (transaction) => {
    const rows = await transaction
      .insert(zones)
      .values({ ...input, deviceKey: access.deviceKey })
      .returning();
    const zone = await initializeState(transaction, getOnlyRow(rows), context.clock.now());
    return toZone(zone, access);
  });
}

export function updateZone(
  context: ServerContext,
  access: DeviceAccess,
  zoneId: string,
  update: ZoneUpdate,
): Promise<Zone> {
  return runWithDeviceLock(context.database, access, async (transaction) => {
    const previousZone = await getZone(transaction, access, zoneId);
    // Drizzle refuses an UPDATE without values.
    if (Object.keys(update).length === 0) return toZone(previousZone, access);

    const zone = getOnlyRow(
      await transaction.update(zones).set(update).where(eq(zones.id, zoneId)).returning(),
    );
    if (isSameCircle(zone, previousZone)) return toZone(zone, access);

    const now = context.clock.now();
    const initializedZone = await initializeState(transaction, zone, now);
    await alignRulesWithZone(transaction, zone, now);
    return toZone(initializedZone, access);
  });
}

export function deleteZone(
  context: ServerContext,
  access: DeviceAccess,
  zoneId: string,
): Promise<void> {
  return runWithDeviceLock(context.database, access, async (transaction) => {
    const zone = await getZone(transaction, access, zoneId);
    await transaction.delete(zones).where(eq(zones.id, zone.id));
    await removeZoneFromRules(transaction, zone, context.clock.now());
  });
}

async function getZone(
  transaction: Transaction,
  { deviceKey }: DeviceAccess,
  zoneId: string,
): Promise<ZoneRow> {
  const [zone] = await transaction
    .select()
    .from(zones)
    .where(and(eq(zones.id, zoneId), eq(zones.deviceKey, deviceKey)));
  if (!zone) throw new HttpError('not_found', `Zone ${zoneId} was not found`);
  return zone;
}

/** Sets the state without an alert from the latest fresh and usable fix, or else to unknown. */
async function initializeState(
  transaction: Transaction,
  zone: ZoneRow,
  now: Date,
): Promise<ZoneRow> {
  const [fix] = await transaction
    .select()
    .from(fixes)
    .where(
      and(
        eq(fixes.deviceKey, zone.deviceKey),
        gt(fixes.at, addMs(now, -FIX_STALE_AFTER_MS)),
        lte(fixes.accuracyM, zone.radiusM),
      ),
    )
    .orderBy(desc(fixes.at))
    .limit(1);

  const lastInside = fix ? evaluateZone({ ...zone, lastInside: null }, fix).zone.lastInside : null;
  const state = { lastInside, enteredAt: null };
  await transaction.update(zones).set(state).where(eq(zones.id, zone.id));
  return { ...zone, ...state };
}

function isSameCircle(a: ZoneCircle, b: ZoneCircle): boolean {
  return a.centerLat === b.centerLat && a.centerLng === b.centerLng && a.radiusM === b.radiusM;
}

function toZone(row: ZoneRow, { deviceId }: DeviceAccess): Zone {
  const { id, name, centerLat, centerLng, radiusM, notifyEntry, notifyExit, lastInside } = row;
  return { id, deviceId, name, centerLat, centerLng, radiusM, notifyEntry, notifyExit, lastInside };
}
