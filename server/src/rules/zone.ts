import { doCirclesOverlap, getDistanceM, getZoneCenter } from '@nearwell/shared';

import type { PositionFix, TrackedZone } from './types';

/** "unknown" is not "outside": it neither starts nor ends anything. */
export type Presence = 'inside' | 'outside' | 'unknown';

interface ZoneEvaluation {
  /** The same object as the argument when the state has not changed. */
  zone: TrackedZone;
  presence: Presence;
  alertType: 'zone_entry' | 'zone_exit' | null;
}

/** Returns where `fix` puts the wearer. A coarse fix can prove "outside", but never "inside". */
export function getPresence(zone: TrackedZone, fix: PositionFix): Presence {
  const distanceM = getDistanceM(getZoneCenter(zone), fix);
  const overlapsZone = doCirclesOverlap(distanceM, fix.accuracyM, zone.radiusM);
  if (isTooCoarse(zone, fix)) return overlapsZone ? 'unknown' : 'outside';

  // GPS drifts across the boundary while the wearer sits near it.
  const isDrift = zone.lastInside === true && fix.moving === false && overlapsZone;
  return distanceM <= zone.radiusM || isDrift ? 'inside' : 'outside';
}

/** Applies the device's newest fix. The first usable fix sets the state without an alert. */
export function evaluateZone(zone: TrackedZone, fix: PositionFix): ZoneEvaluation {
  const presence = getPresence(zone, fix);
  const lastInside = presence === 'inside';
  if (isTooCoarse(zone, fix)) {
    // It is no transition, but it can disprove that the wearer has stayed since the entry.
    const hasLeft = presence === 'outside' && zone.enteredAt !== null;
    return { zone: hasLeft ? { ...zone, enteredAt: null } : zone, presence, alertType: null };
  }
  if (lastInside === zone.lastInside) return { zone, presence, alertType: null };
  if (zone.lastInside === null) {
    return { zone: { ...zone, lastInside }, presence, alertType: null };
  }
  if (lastInside) {
    const alertType = zone.notifyEntry ? 'zone_entry' : null;
    return { zone: { ...zone, lastInside, enteredAt: fix.at }, presence, alertType };
  }
  const alertType = zone.notifyExit ? 'zone_exit' : null;
  return { zone: { ...zone, lastInside, enteredAt: null }, presence, alertType };
}

function isTooCoarse(zone: TrackedZone, fix: PositionFix): boolean {
  return fix.accuracyM > zone.radiusM;
}
