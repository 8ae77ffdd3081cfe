import { getDistanceM, MINUTE_MS, SECOND_MS } from '@nearwell/shared';

import { isBeyondDrift, listPairs } from './track';
import type { TrackPoint } from './track';

/** The numbers of consecutive fixes that are tested as one detour. */
const DETOUR_LENGTHS = [1, 2, 3];
/** A jump is this many times longer than the steps around it. */
const MIN_JUMP_RATIO = 3;
const MIN_OUTING_MS = 5 * MINUTE_MS;
/** Speeds are averages over the straight line between two fixes, stops included. */
const MAX_WALKING_SPEED_MPS = 0.8;
const MAX_DRIVING_SPEED_MPS = 15;

/** Fixes under test, between the fixes that surround them. */
interface Detour {
  before: TrackPoint;
  points: TrackPoint[];
  after: TrackPoint;
}

/**
 * Removes fixes that jump away and straight back, unless they can be a short outing. The last fix
 * always stays: nothing contradicts it yet, and it may be the start of a trip.
 */
export function removeOutliers(points: readonly TrackPoint[]): TrackPoint[] {
  const accepted: TrackPoint[] = [];
  let resumeIndex = 0;
  for (const [index, point] of points.entries()) {
    if (index < resumeIndex) continue;
    const outlierCount = countOutliersAt(points, index, accepted);
    if (outlierCount === 0) accepted.push(point);
    resumeIndex = index + outlierCount;
  }
  return accepted;
}

function countOutliersAt(
  points: readonly TrackPoint[],
  index: number,
  accepted: readonly TrackPoint[],
): number {
  for (const length of DETOUR_LENGTHS) {
    const afterIndex = index + length;
    const after = points[afterIndex];
    if (!after) break;
    const before = accepted.at(-1) ?? after;
    // The first fixes have no step before them, so the step after them gives the pace.
    const previous = accepted.at(-2);
    const [from, to] = previous ? [previous, before] : [after, points[afterIndex + 1]];
    if (!to) break;

    const detour = { before, points: points.slice(index, afterIndex), after };
    if (isJump(detour, getDistanceM(from, to)) && !isPlausibleOuting(detour)) return length;
  }
  return 0;
}

function isJump({ before, points, after }: Detour, stepM: number): boolean {
  if (!points.every((point) => isBeyondDrift(before, point))) return false;
  const minJumpM = MIN_JUMP_RATIO * Math.max(stepM, getDistanceM(before, after));
  return points.every((point) => getDistanceM(before, point) > minJumpM);
}

/** At a long position interval, a real outing can be as short as one or two fixes. */
function isPlausibleOuting({ before, points, after }: Detour): boolean {
  if (after.atMs - before.atMs < MIN_OUTING_MS) return false;

  const speedMps = Math.max(...listPairs([before, ...points, after]).map(getSpeedMps));
  if (speedMps <= MAX_WALKING_SPEED_MPS) return true;
  if (speedMps > MAX_DRIVING_SPEED_MPS) return false;

  const doFixesAgree = listPairs(points).some(
    ([from, to]) =>
      getDistanceM(from, to) < Math.max(getDistanceM(before, from), getDistanceM(before, to)),
  );
  return doFixesAgree || points.some(({ moving }) => moving !== false);
}

function getSpeedMps([from, to]: [TrackPoint, TrackPoint]): number {
  return getDistanceM(from, to) / ((to.atMs - from.atMs) / SECOND_MS);
}
