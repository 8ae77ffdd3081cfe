import { getDistanceM, getZoneCenter } from '@nearwell/shared';
import type { Coordinates, ZoneCircle } from '@nearwell/shared';

const MIN_CAMERA_RADIUS_M = 150;
const MAX_CAMERA_RADIUS_M = 340;
/** The camera's radius as a multiple of the zone's, at which the zone spans half of the map. */
const ZONE_MARGIN_RATIO = 1.7;

/** Returns a radius that shows the nearby streets, or a closer one inside a small zone. */
export function getCameraRadiusM(position: Coordinates, zones: readonly ZoneCircle[]): number {
  const fittedRadiiM = zones
    .filter((zone) => getDistanceM(position, getZoneCenter(zone)) <= zone.radiusM)
    .map((zone) => zone.radiusM * ZONE_MARGIN_RATIO);
  return Math.max(MIN_CAMERA_RADIUS_M, Math.min(MAX_CAMERA_RADIUS_M, ...fittedRadiiM));
}
