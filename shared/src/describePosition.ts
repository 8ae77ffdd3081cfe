import { doCirclesOverlap, getBearingDeg, getDistanceM, getZoneCenter } from './geometry';
import type { Coordinates, ZoneCircle } from './geometry';
import { APPROXIMATE_ACCURACY_M } from './limits';
import { COMPASS_DIRECTIONS } from './schemas/position';
import type { CompassDirection, PositionDescription } from './schemas/position';

export interface DescribedFix extends Coordinates {
  accuracyM: number;
  moving: boolean | null;
}

export interface NamedZone extends ZoneCircle {
  id: string;
  name: string;
}

interface MeasuredZone {
  zone: NamedZone;
  distanceM: number;
}

/** Describes `fix` relative to `zones`. It reads the fix alone, never a zone's tracked state. */
export function describePosition(
  fix: DescribedFix,
  zones: readonly NamedZone[],
): PositionDescription {
  const measuredZones = zones
    .map((zone): MeasuredZone => ({ zone, distanceM: getDistanceM(getZoneCenter(zone), fix) }))
    .sort((a, b) => a.distanceM - b.distanceM);

  const [nearest] = measuredZones;
  if (!nearest) return { kind: 'no_zone', moving: fix.moving };

  // Of nested zones the smallest is the most informative: "Home", not "Neighbourhood".
  const [containing] = measuredZones
    .filter(({ zone, distanceM }) => distanceM <= zone.radiusM && fix.accuracyM <= zone.radiusM)
    .sort((a, b) => a.zone.radiusM - b.zone.radiusM);
  if (containing) {
    return { kind: 'in_zone', zoneId: containing.zone.id, zoneName: containing.zone.name };
  }

  const { zone, distanceM } = nearest;
  const isApproximate = fix.accuracyM > Math.min(zone.radiusM, APPROXIMATE_ACCURACY_M);
  if (isApproximate && doCirclesOverlap(distanceM, fix.accuracyM, zone.radiusM)) {
    return { kind: 'near_zone', zoneName: zone.name };
  }

  return {
    kind: 'outside_zone',
    zoneName: zone.name,
    distanceM: Math.round(distanceM),
    direction: getCompassDirection(getBearingDeg(getZoneCenter(zone), fix)),
    isApproximate,
  };
}

/** Returns true for a fix that is coarse in itself, or too coarse for the zone that describes it. */
export function isApproximatePosition(
  description: PositionDescription | null,
  accuracyM: number,
): boolean {
  return (
    accuracyM > APPROXIMATE_ACCURACY_M ||
    description?.kind === 'near_zone' ||
    (description?.kind === 'outside_zone' && description.isApproximate)
  );
}

function getCompassDirection(bearingDeg: number): CompassDirection {
  const sectorIndex = Math.round(bearingDeg / 45);
  // Bearings from 337.5 degrees round to index 8, which is north again.
  return COMPASS_DIRECTIONS[sectorIndex] ?? 'north';
}
