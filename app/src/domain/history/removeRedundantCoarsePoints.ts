import { getDistanceM } from '@nearwell/shared';

import { getLastPoint, isApproximate, isBeyondDrift, listPairs, splitByAccuracy } from './track';
import type { Run, TrackPoint } from './track';

/**
 * Removes each run of coarse fixes that adds nothing to the accurate fixes around it. A run is kept
 * if it covers more than `gapThresholdMs`, or shows that the wearer went elsewhere.
 */
export function removeRedundantCoarsePoints(
  points: readonly TrackPoint[],
  gapThresholdMs: number,
): TrackPoint[] {
  return splitByAccuracy(points).flatMap((run, index, runs) => {
    if (!isApproximate(run[0]) || runs.length === 1) return run;

    const before = runs[index - 1]?.at(-1);
    const after = runs[index + 1]?.[0];
    const durationMs = (after ?? getLastPoint(run)).atMs - (before ?? run[0]).atMs;
    return durationMs > gapThresholdMs || isDetour(run, before, after) ? run : [];
  });
}

/** Requires two consecutive fixes off the route from `before` to `after`: one can be an outlier. */
function isDetour(run: Run, before?: TrackPoint, after?: TrackPoint): boolean {
  const neighbors = [before, after].filter((neighbor) => neighbor !== undefined);
  const directDistanceM = before && after ? getDistanceM(before, after) : 0;

  function isOffRoute(point: TrackPoint): boolean {
    return neighbors.every(
      (neighbor) =>
        isBeyondDrift(neighbor, point) && getDistanceM(neighbor, point) > directDistanceM,
    );
  }
  return listPairs(run).some((pair) => pair.every(isOffRoute));
}
