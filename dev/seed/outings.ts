import { addMs, getDistanceM, MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import type { Coordinates } from '@nearwell/shared';

import type { TrackPoint } from '../simulator/Wearer';
import { moveToward, planRoute } from '../streets';

const WALKING_SPEED_MPS = 0.9;
const MAX_POINT_SPACING_M = 60;

/** A walk from home, a stay at `destination`, and the walk back. */
export interface Outing {
  startAt: Date;
  destination: Coordinates;
  stayMin: number;
}

export interface Walk {
  startAt: Date;
  endAt: Date;
  destination: Coordinates;
  points: TrackPoint[];
}

export function planWalks(home: Coordinates, outing: Outing): [outbound: Walk, inbound: Walk] {
  const outbound = planWalk(home, outing.destination, outing.startAt);
  const returnAt = addMs(outbound.endAt, outing.stayMin * MINUTE_MS);
  return [outbound, planWalk(outing.destination, home, returnAt)];
}

function planWalk(origin: Coordinates, destination: Coordinates, startAt: Date): Walk {
  const points: TrackPoint[] = [];
  let point: TrackPoint = { ...origin, at: startAt };
  for (const waypoint of planRoute(origin, destination)) {
    const legM = getDistanceM(point, waypoint);
    const stepCount = Math.ceil(legM / MAX_POINT_SPACING_M);
    const stepM = legM / stepCount;
    for (let step = 0; step < stepCount; step++) {
      const at = addMs(point.at, (stepM / WALKING_SPEED_MPS) * SECOND_MS);
      point = { ...moveToward(point, waypoint, stepM), at };
      points.push(point);
    }
  }
  return { startAt, endAt: point.at, destination, points };
}
