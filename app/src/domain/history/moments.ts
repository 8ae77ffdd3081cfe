import { getDistanceM } from '@nearwell/shared';
import type { Coordinates } from '@nearwell/shared';

import type { Period } from './periods';
import type { Position } from './track';

/** What can be selected: a whole stay or gap, or one fix of a trip. */
export interface Moment {
  period: Period;
  position: Position;
  atMs: number;
}

/** A stay is one moment however long it is, so that most of the slider's length goes to trips. */
export function listMoments(periods: readonly Period[]): Moment[] {
  return periods.flatMap((period): Moment[] =>
    period.kind === 'trip'
      ? period.path.map((point) => ({ period, position: point, atMs: point.atMs }))
      : [{ period, position: period.position, atMs: period.startMs }],
  );
}

/** A stay shares its position with the ends of its trips, and takes precedence over them. */
export function findNearestIndex(moments: readonly Moment[], point: Coordinates): number {
  const [nearest] = moments
    .map(({ period, position }, index) => ({
      index,
      distanceM: getDistanceM(point, position),
      rank: period.kind === 'stay' ? 0 : 1,
    }))
    .sort((a, b) => a.distanceM - b.distanceM || a.rank - b.rank);
  return nearest?.index ?? -1;
}

/** Returns the index of the moment halfway through `period`. */
export function findMiddleIndex(moments: readonly Moment[], period: Period): number {
  const isInPeriod = (moment: Moment): boolean => moment.period === period;
  return Math.round((moments.findIndex(isInPeriod) + moments.findLastIndex(isInPeriod)) / 2);
}
