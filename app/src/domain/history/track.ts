import { APPROXIMATE_ACCURACY_M, getDistanceM } from '@nearwell/shared';
import type { Coordinates, Fix } from '@nearwell/shared';

/** Indoor fixes wander this far, however good the accuracy that they report. */
export const INDOOR_DRIFT_M = 100;
/** One fix in a hundred lies outside twice its accuracy radius, which is several fixes a day. */
const ACCURACY_FACTOR = 3;

export interface Position extends Coordinates {
  accuracyM: number;
}

/** The part of a fix that History uses. */
export interface TrackPoint extends Position {
  atMs: number;
  moving: boolean | null;
}

/** Consecutive points, oldest first. */
export type Run = [TrackPoint, ...TrackPoint[]];

export interface DayTrack {
  points: TrackPoint[];
  /** The server's time when the track was loaded. It says nothing about any later time. */
  loadedAtMs: number;
}

export function toTrackPoint({ lat, lng, accuracyM, at, moving }: Fix): TrackPoint {
  return { lat, lng, accuracyM, atMs: Date.parse(at), moving };
}

export function isApproximate({ accuracyM }: Position): boolean {
  return accuracyM > APPROXIMATE_ACCURACY_M;
}

/** Returns whether `position` is too far from `origin` for measurement error to explain it. */
export function isBeyondDrift(origin: Position, position: Position): boolean {
  const accuracyM = Math.max(origin.accuracyM, position.accuracyM);
  return getDistanceM(origin, position) > Math.max(INDOOR_DRIFT_M, ACCURACY_FACTOR * accuracyM);
}

export function getLastPoint(run: Run): TrackPoint {
  return run.at(-1) ?? run[0];
}

/** Splits `points` into runs. A point extends the current run if `belongsToRun` returns true. */
export function splitIntoRuns(
  points: readonly TrackPoint[],
  belongsToRun: (point: TrackPoint, run: Run) => boolean,
): Run[] {
  const runs: Run[] = [];
  for (const point of points) {
    const run = runs.at(-1);
    if (run && belongsToRun(point, run)) run.push(point);
    else runs.push([point]);
  }
  return runs;
}

/** Splits `points` into alternating runs of accurate and coarse fixes. */
export function splitByAccuracy(points: readonly TrackPoint[]): Run[] {
  return splitIntoRuns(points, (point, [first]) => isApproximate(point) === isApproximate(first));
}

/** Uses medians, which neither a stray fix nor the antimeridian distorts. */
export function getCenter(positions: readonly Position[]): Position {
  return {
    lat: getMedian(positions.map(({ lat }) => lat)),
    lng: getMedian(positions.map(({ lng }) => lng)),
    accuracyM: getMedian(positions.map(({ accuracyM }) => accuracyM)),
  };
}

/** Returns the upper median, or 0 when `values` is empty. */
export function getMedian(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

/** Returns each item with its successor. */
export function listPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap((item, index): [Item, Item][] => {
    const nextItem = items[index + 1];
    return nextItem === undefined ? [] : [[item, nextItem]];
  });
}
