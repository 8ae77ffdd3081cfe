import { getBearingDeg, getDestination, getDistanceM } from '@nearwell/shared';
import type { Coordinates } from '@nearwell/shared';

import type { MapCamera } from '../services/map';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** A point, or a circle when it has a radius. */
interface CameraTarget extends Coordinates {
  radiusM?: number;
}

/** Returns a camera that encloses all `targets`, of which there must be at least one. */
export function fitCameraAround(targets: readonly CameraTarget[], minRadiusM = 0): MapCamera {
  const center = getBoundsCenter(targets);
  const radiusM = targets.reduce(
    (largestM, target) => Math.max(largestM, getDistanceM(center, target) + (target.radiusM ?? 0)),
    minRadiusM,
  );
  return { center, radiusM };
}

/** Measures in meters from the first target, which needs no special case at the antimeridian. */
function getBoundsCenter(targets: readonly CameraTarget[]): Coordinates {
  const [origin] = targets;
  if (!origin) throw new RangeError('targets must have at least one item');

  const boundsM = { west: 0, east: 0, south: 0, north: 0 };
  for (const { radiusM = 0, ...point } of targets) {
    const distanceM = getDistanceM(origin, point);
    const bearing = getBearingDeg(origin, point) * RADIANS_PER_DEGREE;
    boundsM.west = Math.min(boundsM.west, distanceM * Math.sin(bearing) - radiusM);
    boundsM.east = Math.max(boundsM.east, distanceM * Math.sin(bearing) + radiusM);
    boundsM.south = Math.min(boundsM.south, distanceM * Math.cos(bearing) - radiusM);
    boundsM.north = Math.max(boundsM.north, distanceM * Math.cos(bearing) + radiusM);
  }

  const eastM = (boundsM.west + boundsM.east) / 2;
  const northM = (boundsM.south + boundsM.north) / 2;
  const bearingDeg = Math.atan2(eastM, northM) / RADIANS_PER_DEGREE;
  return getDestination(origin, Math.hypot(eastM, northM), bearingDeg);
}
