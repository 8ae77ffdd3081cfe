import { and, arrayContains, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { getOnlyRow } from '../../db/database';
import type { Transaction } from '../../db/database';
import { rules, zones } from '../../db/schema';
import { createInputError } from '../../errors';
import { recomputeExcursion, IDLE_RULE_STATE } from '../../rules/outOfZone';
import type { TrackedRule } from '../../rules/types';
import { loadDevices } from '../ingest/deviceLoader';
import { loadLatestFixes } from '../ingest/fixRepository';
import { saveRuleStates } from '../ingest/stateWriter';

interface ZoneReference {
  id: string;
  deviceKey: number;
}

/** Returns `zoneIds` without repeats, or throws a 400 when one is not a zone of the device. */
export async function validateZoneIds(
  transaction: Transaction,
  deviceKey: number,
  zoneIds: string[],
): Promise<string[]> {
  const rows = await transaction
    .select({ id: zones.id })
    .from(zones)
    .where(eq(zones.deviceKey, deviceKey));
  const deviceZoneIds = new Set(rows.map(({ id }) => id));

  const uniqueIds = [...new Set(zoneIds)];
  const unknownId = uniqueIds.find((id) => !deviceZoneIds.has(id));
  if (unknownId) {
    throw createInputError({ zoneIds: `must name zones of this device, received ${unknownId}` });
  }
  return uniqueIds;
}

/** Starts or ends the excursions of the rules that name a moved or resized zone. */
export async function alignRulesWithZone(
  transaction: Transaction,
  zone: ZoneReference,
  now: Date,
): Promise<void> {
  const affectedRules = await transaction
    .select()
    .from(rules)
    .where(and(buildZoneCondition(zone), eq(rules.enabled, true)));
  await recomputeRules(transaction, zone.deviceKey, affectedRules, now);
}

/** Removes a deleted zone from its rules, and disables those that have no other zone. */
export async function removeZoneFromRules(
  transaction: Transaction,
  zone: ZoneReference,
  now: Date,
): Promise<void> {
  await transaction
    .update(rules)
    .set({ enabled: false, ...IDLE_RULE_STATE })
    .where(and(buildZoneCondition(zone), sql`cardinality(${rules.zoneIds}) = 1`));

  const affectedRules = await transaction
    .update(rules)
    .set({ zoneIds: sql`array_remove(${rules.zoneIds}, ${zone.id})` })
    .where(buildZoneCondition(zone))
    .returning();
  const enabledRules = affectedRules.filter(({ enabled }) => enabled);
  await recomputeRules(transaction, zone.deviceKey, enabledRules, now);
}

/** Stores and returns enabled out-of-zone rules, with their state set from the wearer's position. */
export async function recomputeRules(
  transaction: Transaction,
  deviceKey: number,
  outOfZoneRules: TrackedRule[],
  now: Date,
): Promise<TrackedRule[]> {
  const device = getOnlyRow(await loadDevices(transaction, [deviceKey]));
  const lastFix = (await loadLatestFixes(transaction, [deviceKey])).get(deviceKey) ?? null;
  const alignedRules = outOfZoneRules.map((rule) =>
    recomputeExcursion(rule, device.zones, lastFix, now),
  );
  await saveRuleStates(transaction, alignedRules);
  return alignedRules;
}

function buildZoneCondition(zone: ZoneReference): SQL | undefined {
  return and(eq(rules.deviceKey, zone.deviceKey), arrayContains(rules.zoneIds, [zone.id]));
}
