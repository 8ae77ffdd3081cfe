import { addMs, FIX_STALE_AFTER_MS, getElapsedMs, MINUTE_MS } from '@nearwell/shared';

import { getLatestDate } from './dates';
import type { PositionFix, TrackedRule, TrackedZone } from './types';
import { getPresence } from './zone';
import type { Presence } from './zone';

/** The state of a rule that is not counting. */
export const IDLE_RULE_STATE = { outsideSince: null, deadlineAt: null, firedAt: null };

/**
 * Starts an excursion when the wearer is outside all of the rule's zones at `observedAt`, and ends
 * it when they are inside any. Returns `rule` itself when nothing changes. `presenceByZoneId` may omit
 * the zones that are "outside", which makes the lookups faster for a device with many zones.
 */
export function trackExcursion(
  rule: TrackedRule,
  presenceByZoneId: ReadonlyMap<string, Presence>,
  observedAt: Date,
): TrackedRule {
  if (rule.outsideSince !== null) {
    const isInside = rule.zoneIds.some((id) => presenceByZoneId.get(id) === 'inside');
    return isInside ? { ...rule, ...IDLE_RULE_STATE } : rule;
  }
  const isOutside = rule.zoneIds.every(
    (id) => (presenceByZoneId.get(id) ?? 'outside') === 'outside',
  );
  if (!isOutside) return rule;
  return scheduleDeadline({ ...rule, outsideSince: getLatestDate(observedAt, rule.enabledAt) });
}

/** Like `trackExcursion`, from what is already known, for a rule whose zones have just changed. */
export function recomputeExcursion(
  rule: TrackedRule,
  zones: readonly TrackedZone[],
  lastFix: PositionFix | null,
  now: Date,
): TrackedRule {
  const presenceByZoneId = new Map(
    zones.map((zone) => [zone.id, getKnownPresence(zone, lastFix, now)]),
  );
  return trackExcursion(rule, presenceByZoneId, now);
}

/** Sets the deadline of an excursion that has not fired, to `notBefore` at the earliest. */
export function scheduleDeadline(rule: TrackedRule, notBefore: Date | null = null): TrackedRule {
  if (rule.outsideSince === null || rule.firedAt !== null) return rule;
  const deadlineAt = getLatestDate(addMs(rule.outsideSince, rule.minutes * MINUTE_MS), notBefore);
  return { ...rule, deadlineAt };
}

function getKnownPresence(zone: TrackedZone, lastFix: PositionFix | null, now: Date): Presence {
  const presence = lastFix ? getPresence(zone, lastFix) : 'unknown';
  const isFresh = lastFix !== null && getElapsedMs(lastFix.at, now) < FIX_STALE_AFTER_MS;
  if (isFresh && presence !== 'unknown') return presence;
  if (zone.lastInside === false) return 'outside';
  // A coarse fix can start an excursion and leave `lastInside` true, so that alone cannot end one.
  return zone.lastInside && presence === 'inside' ? 'inside' : 'unknown';
}
