import { getDistanceM, MINUTE_MS } from '@nearwell/shared';

import { createStay, createTrip, getDurationMs } from './periods';
import type { Stay, TimeRange, Trip } from './periods';
import { getCenter, getLastPoint, INDOOR_DRIFT_M, isBeyondDrift, splitIntoRuns } from './track';
import type { Position, Run, TrackPoint } from './track';

const MIN_STAY_MS = 10 * MINUTE_MS;
const MIN_CLUSTER_RADIUS_M = 50;
/** Only its first fixes locate a cluster, so that it cannot follow a slow walker. */
const ANCHOR_POINT_COUNT = 5;
/** Fixes that report no movement can wander this far and back without being a trip. */
const MAX_STATIONARY_DRIFT_M = 250;

/** Groups consecutive points that are in the same place, as far as their accuracy can tell. */
export function findClusters(run: Run): Run[] {
  return splitIntoRuns(run, (point, cluster) =>
    isInCluster(getCenter(cluster.slice(0, ANCHOR_POINT_COUNT)), point),
  );
}

function isInCluster(center: Position, point: Position): boolean {
  const errorM = center.accuracyM + point.accuracyM;
  return getDistanceM(center, point) <= Math.max(MIN_CLUSTER_RADIUS_M, errorM);
}

/** Divides an uninterrupted run of accurate fixes into stays and trips, in no particular order. */
export function segmentRun(run: Run): (Stay | Trip)[] {
  const stops = findClusters(run)
    .map(createStay)
    .filter((stop) => getDurationMs(stop) >= MIN_STAY_MS);
  const trips = listRunsBetween(run, stops)
    .map((path) => snapEndsToStays(path, stops))
    .filter(isTrip)
    .map(createTrip);
  if (trips.length === 0) return [createStay(run)];

  // Stops with nothing but drift between them become one stay, which has a center of its own.
  const stays = listRunsBetween(run, trips).map(createStay);
  return [...stays, ...trips.map(({ path }) => createTrip(snapEndsToStays(path, stays)))];
}

/** Returns whether `path` ends in another place, or goes somewhere before it returns. */
function isTrip(path: Run): boolean {
  const [origin] = path;
  if (isRelocation(path)) return true;
  return path
    .filter((point) => isBeyondDrift(origin, point))
    .some(
      (point) => point.moving !== false || getDistanceM(origin, point) > MAX_STATIONARY_DRIFT_M,
    );
}

/** Reported movement confirms a change of position that the accuracy alone leaves in doubt. */
function isRelocation(path: Run): boolean {
  const [origin] = path;
  const destination = getLastPoint(path);
  if (isBeyondDrift(origin, destination)) return true;
  return (
    getDistanceM(origin, destination) > INDOOR_DRIFT_M &&
    path.some(({ moving }) => moving) &&
    path.some((point) => !isInCluster(origin, point))
  );
}

/** Returns the parts of `run` around the sorted `ranges`. Each includes its two boundary fixes. */
function listRunsBetween(run: Run, ranges: readonly TimeRange[]): Run[] {
  const startTimesMs = [run[0].atMs, ...ranges.map(({ endMs }) => endMs)];
  return startTimesMs
    .map((startMs, index) => {
      const endMs = ranges[index]?.startMs ?? getLastPoint(run).atMs;
      return run.filter(({ atMs }) => atMs >= startMs && atMs <= endMs);
    })
    .filter((points): points is Run => points.length > 1);
}

/** Moves each end of `path` that is also a fix of a stay to the center of that stay. */
function snapEndsToStays([first, ...rest]: Run, stays: readonly Stay[]): Run {
  function snapPoint(point: TrackPoint): TrackPoint {
    const stay = stays.find(({ startMs, endMs }) => point.atMs === startMs || point.atMs === endMs);
    return stay ? { ...point, lat: stay.position.lat, lng: stay.position.lng } : point;
  }
  return [snapPoint(first), ...rest.map(snapPoint)];
}
