import { FIX_STALE_AFTER_MS } from '@nearwell/shared';

import { getDayInTimeZone } from './days';
import type { Day } from './days';
import { createGap } from './periods';
import type { Period } from './periods';
import { segmentTrack } from './segmentTrack';
import type { DayTrack } from './track';

export interface DayHistory {
  /** Oldest first. */
  periods: Period[];
  /** The stay that was already under way at midnight. */
  overnightStay: Period | undefined;
  outlierCount: number;
}

export function buildDayHistory(track: DayTrack, day: Day, timeZone: string): DayHistory {
  const { periods, outlierCount, gapThresholdMs } = segmentTrack(track.points);
  const first = periods[0];
  const last = periods.at(-1);

  function isCovered(instantMs: number): boolean {
    return instantMs < track.loadedAtMs && getDayInTimeZone(instantMs, timeZone) === day;
  }

  const startsOvernight = first?.kind === 'stay' && !isCovered(first.startMs - gapThresholdMs);
  const endsInGap = last && isCovered(last.endMs + gapThresholdMs);
  return {
    periods: endsInGap ? [...periods, createGap(last, Infinity)] : periods,
    overnightStay: startsOvernight ? first : undefined,
    outlierCount,
  };
}

/** Returns the last period if it includes the newest fix, and that fix is recent. */
export function findOngoingPeriod(
  periods: readonly Period[],
  { points }: DayTrack,
  nowMs: number,
): Period | undefined {
  const last = periods.at(-1);
  if (!last || last.endMs !== points.at(-1)?.atMs) return undefined;
  return nowMs - last.endMs <= FIX_STALE_AFTER_MS ? last : undefined;
}

/** Returns false for a track that was loaded before `day` was over. */
export function isTrackComplete({ loadedAtMs }: DayTrack, day: Day, timeZone: string): boolean {
  return getDayInTimeZone(loadedAtMs, timeZone) > day;
}
