import { getBearingDeg, getDestination, getDistanceM } from '@nearwell/shared';
import type { Coordinates } from '@nearwell/shared';

/** A crossing of the invented town. Streets run north-east and south-east from it. */
export const GRID_ORIGIN: Coordinates = { lat: 41.3874, lng: 2.1686 };
export const BLOCK_SIZE_M = 133;

/** The grid is planar, so it is accurate only near its origin. */
const TOWN_RADIUS_M = 10_000;
const NORTH_EAST_DEG = 45;
const SOUTH_EAST_DEG = 135;

/** In blocks. Whole numbers lead from one crossing to another. */
export type GridOffset = readonly [northEast: number, southEast: number];

export function getGridPoint(
  [northEast, southEast]: GridOffset,
  origin = GRID_ORIGIN,
): Coordinates {
  const corner = getDestination(origin, northEast * BLOCK_SIZE_M, NORTH_EAST_DEG);
  return getDestination(corner, southEast * BLOCK_SIZE_M, SOUTH_EAST_DEG);
}

/** Outside the town, returns `point` itself. */
export function snapToCrossing(point: Coordinates): Coordinates {
  return isInTown(point) ? getGridPoint(findNearestCrossing(point)) : point;
}

function findNearestCrossing(point: Coordinates): GridOffset {
  const distanceBlocks = getDistanceM(GRID_ORIGIN, point) / BLOCK_SIZE_M;
  const angleRad = ((getBearingDeg(GRID_ORIGIN, point) - NORTH_EAST_DEG) * Math.PI) / 180;
  return [
    Math.round(distanceBlocks * Math.cos(angleRad)),
    Math.round(distanceBlocks * Math.sin(angleRad)),
  ];
}

/** Returns the waypoints after `from` of a route that follows the streets and ends at `to`. */
export function planRoute(from: Coordinates, to: Coordinates): Coordinates[] {
  if (isSamePoint(from, to)) return [];
  if (!isInTown(from) || !isInTown(to)) return [to];

  const [firstColumn, firstRow] = findNearestCrossing(from);
  const [lastColumn, lastRow] = findNearestCrossing(to);
  // Turning after a third of the columns makes the way back differ from the way there.
  const turnColumn = firstColumn + Math.round((lastColumn - firstColumn) / 3);
  const waypoints = [
    getGridPoint([firstColumn, firstRow]),
    getGridPoint([turnColumn, firstRow]),
    getGridPoint([turnColumn, lastRow]),
    getGridPoint([lastColumn, lastRow]),
    to,
  ];
  return waypoints.filter((point, index) => !isSamePoint(point, waypoints[index - 1] ?? from));
}

export function moveToward(from: Coordinates, to: Coordinates, distanceM: number): Coordinates {
  return getDestination(from, distanceM, getBearingDeg(from, to));
}

function isSamePoint(first: Coordinates, second: Coordinates): boolean {
  return getDistanceM(first, second) < 1;
}

function isInTown(point: Coordinates): boolean {
  return getDistanceM(GRID_ORIGIN, point) < TOWN_RADIUS_M;
}
