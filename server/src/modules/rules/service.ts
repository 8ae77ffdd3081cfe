import { isDeepStrictEqual } from 'node:util';

import {
  inactivityRuleUpdateSchema,
  outOfZoneRuleUpdateSchema,
  ruleInputSchema,
} from '@nearwell/shared';
import type { Rule, RuleInput } from '@nearwell/shared';
import { and, eq } from 'drizzle-orm';

import { recomputeRules, validateZoneIds } from './ruleZones';
import type { ServerContext } from '../../context';
import { getOnlyRow } from '../../db/database';
import type { Transaction } from '../../db/database';
import { rules } from '../../db/schema';
import { HttpError, parseInput } from '../../errors';
import { IDLE_RULE_STATE, scheduleDeadline } from '../../rules/outOfZone';
import { runWithDeviceLock } from '../devices/deviceAccess';
import type { DeviceAccess } from '../devices/deviceAccess';

type RuleRow = typeof rules.$inferSelect;

export async function listRules(context: ServerContext, access: DeviceAccess): Promise<Rule[]> {
  const rows = await context.database
    .select()
    .from(rules)
    .where(eq(rules.deviceKey, access.deviceKey))
    .orderBy(rules.sequenceNumber);
  return rows.map((row) => toRule(row, access));
}

export function createRule(
  context: ServerContext,
  access: DeviceAccess,
  input: RuleInput,
): Promise<Rule> {
  return runWithDeviceLock(context.database, access, async (transaction) => {
    const now = context.clock.now();
    const zoneIds = await resolveZoneIds(transaction, access, input);
    const rows = await transaction
      .insert(rules)
      .values({ ...input, zoneIds, deviceKey: access.deviceKey, enabledAt: now })
      .returning();
    return toRule(await recomputeRule(transaction, getOnlyRow(rows), now), access);
  });
}

/** Takes the request body unparsed, because the stored rule's type selects its schema. */
export function updateRule(
  context: ServerContext,
  access: DeviceAccess,
  ruleId: string,
  body: unknown,
): Promise<Rule> {
  return runWithDeviceLock(context.database, access, async (transaction) => {
    const now = context.clock.now();
    const previousRule = await getRule(transaction, access, ruleId);
    const input = parseMergedRule(previousRule, body);
    const zoneIds = await resolveZoneIds(transaction, access, input);

    const rows = await transaction
      .update(rules)
      .set({ ...input, zoneIds, ...getStateUpdate(previousRule, input, now) })
      .where(eq(rules.id, ruleId))
      .returning();
    const rule = getOnlyRow(rows);

    const isStateCurrent = previousRule.enabled && isDeepStrictEqual(zoneIds, previousRule.zoneIds);
    return toRule(isStateCurrent ? rule : await recomputeRule(transaction, rule, now), access);
  });
}

export function deleteRule(
  context: ServerContext,
  access: DeviceAccess,
  ruleId: string,
): Promise<void> {
  return runWithDeviceLock(context.database, access, async (transaction) => {
    const rule = await getRule(transaction, access, ruleId);
    await transaction.delete(rules).where(eq(rules.id, rule.id));
  });
}

async function getRule(
  transaction: Transaction,
  { deviceKey }: DeviceAccess,
  ruleId: string,
): Promise<RuleRow> {
  const [rule] = await transaction
    .select()
    .from(rules)
    .where(and(eq(rules.id, ruleId), eq(rules.deviceKey, deviceKey)));
  if (!rule) throw new HttpError('not_found', `Rule ${ruleId} was not found`);
  return rule;
}

function parseMergedRule(rule: RuleRow, body: unknown): RuleInput {
  const { type, zoneIds, minutes, enabled } = rule;
  if (type === 'inactivity') {
    return parseInput(ruleInputSchema, {
      ...rule,
      ...parseInput(inactivityRuleUpdateSchema, body),
    });
  }
  const merged = {
    type,
    zoneIds,
    minutes,
    enabled,
    ...parseInput(outOfZoneRuleUpdateSchema, body),
  };
  // A rule whose zones were all deleted can be edited, but needs a zone to be enabled.
  return merged.enabled ? parseInput(ruleInputSchema, merged) : merged;
}

async function resolveZoneIds(
  transaction: Transaction,
  { deviceKey }: DeviceAccess,
  input: RuleInput,
): Promise<string[]> {
  return input.type === 'out_of_zone' ? validateZoneIds(transaction, deviceKey, input.zoneIds) : [];
}

/** Disabling resets a rule, enabling starts its count, and any other edit keeps the count. */
function getStateUpdate(rule: RuleRow, input: RuleInput, now: Date): Partial<RuleRow> {
  if (!input.enabled) return IDLE_RULE_STATE;
  if (!rule.enabled) return { enabledAt: now };
  // A deadline in the past could fire the rule for a device that has since gone offline.
  return { deadlineAt: scheduleDeadline({ ...rule, minutes: input.minutes }, now).deadlineAt };
}

async function recomputeRule(transaction: Transaction, rule: RuleRow, now: Date): Promise<RuleRow> {
  if (rule.type !== 'out_of_zone' || !rule.enabled) return rule;
  return { ...rule, ...getOnlyRow(await recomputeRules(transaction, rule.deviceKey, [rule], now)) };
}

function toRule(row: RuleRow, { deviceId }: DeviceAccess): Rule {
  const { id, type, minutes, enabled } = row;
  const common = { id, deviceId, minutes, enabled, firedAt: row.firedAt?.toISOString() ?? null };
  if (type === 'inactivity') {
    return { ...common, type, activeFrom: row.activeFrom, activeTo: row.activeTo };
  }
  const outsideSince = row.outsideSince?.toISOString() ?? null;
  return { ...common, type, zoneIds: row.zoneIds, outsideSince };
}
