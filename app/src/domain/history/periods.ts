import { getDistanceM, MINUTE_MS } from '@nearwell/shared';

import { getCenter, getLastPoint, isBeyondDrift } from './track';
import type { Position, Run } from './track';

/** A shorter step is jitter, as while the wearer rests on a bench. */
const MIN_STEP_M = 30;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Time in one place. A stay that is made of coarse fixes has an approximate `position`. */
export interface Stay extends TimeRange {
  kind: 'stay';
  position: Position;
  /** Whether it includes a long stretch of coarse fixes only. */
  isPartlyApproximate: boolean;
}

export interface Trip extends TimeRange {
  kind: 'trip';
  path: Run;
  distanceM: number;
}

/** Time without a fix. `endMs` is Infinity when no later fix of the day is known. */
interface Gap extends TimeRange {
  kind: 'gap';
  /** The last position before the gap. */
  position: Position;
}

export type Period = Stay | Trip | Gap;

export function createStay(run: Run): Stay {
  const position = getCenter(run);
  return { kind: 'stay', ...getTimeRange(run), position, isPartlyApproximate: false };
}

export function createTrip(path: Run): Trip {
  return { kind: 'trip', ...getTimeRange(path), path, distanceM: measurePathM(path) };
}

export function createGap(previous: Period, endMs: number): Gap {
  const position = previous.kind === 'trip' ? getLastPoint(previous.path) : previous.position;
  return { kind: 'gap', startMs: previous.endMs, endMs, position };
}

export function getDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

/** Ignores seconds, so that the duration agrees with the two clock times beside it. */
export function getDurationMin({ startMs, endMs }: TimeRange): number {
  return Math.floor(endMs / MINUTE_MS) - Math.floor(startMs / MINUTE_MS);
}

export function sumTrips(periods: readonly Period[]): { distanceM: number; durationMin: number } {
  const trips = periods.filter((period) => period.kind === 'trip');
  return {
    distanceM: trips.reduce((sumM, trip) => sumM + trip.distanceM, 0),
    durationMin: trips.reduce((sumMin, trip) => sumMin + getDurationMin(trip), 0),
  };
}

/** Returns whether any stay is beyond drift of the first, with or without a trip between them. */
export function hasDistantStays(periods: readonly Period[]): boolean {
  const [first, ...laterStays] = periods.filter((period) => period.kind === 'stay');
  if (!first) return false;
  return laterStays.some(({ position }) => isBeyondDrift(first.position, position));
}

function getTimeRange(run: Run): TimeRange {
  return { startMs: run[0].atMs, endMs: getLastPoint(run).atMs };
}

function measurePathM(path: Run): number {
  let [anchor] = path;
  let distanceM = 0;
  for (const point of path) {
    const stepM = getDistanceM(anchor, point);
    if (stepM < Math.max(MIN_STEP_M, anchor.accuracyM + point.accuracyM)) continue;
    distanceM += stepM;
    anchor = point;
  }
  return distanceM + getDistanceM(anchor, getLastPoint(path));
}
