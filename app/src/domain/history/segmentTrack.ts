import { getDistanceM, MINUTE_MS } from '@nearwell/shared';

import { createGap, createStay } from './periods';
import type { Period, Stay } from './periods';
import { removeOutliers } from './removeOutliers';
import { removeRedundantCoarsePoints } from './removeRedundantCoarsePoints';
import { findClusters, segmentRun } from './segmentRun';
import {
  getLastPoint,
  getMedian,
  INDOOR_DRIFT_M,
  isApproximate,
  listPairs,
  splitByAccuracy,
  splitIntoRuns,
} from './track';
import type { Run, TrackPoint } from './track';

const MISSED_FIX_COUNT = 3;
/** The minimum exceeds the longest position interval, because the setting can change in a day. */
const GAP_THRESHOLD_RANGE_MS = { min: 20 * MINUTE_MS, max: 45 * MINUTE_MS };

interface Segmentation {
  /** Oldest first. */
  periods: Period[];
  outlierCount: number;
  /** A longer time without a fix is a gap. */
  gapThresholdMs: number;
}

/** Divides `points`, oldest first, into stays, trips and the gaps between them. */
export function segmentTrack(points: readonly TrackPoint[]): Segmentation {
  const gapThresholdMs = getGapThresholdMs(points);
  const plausiblePoints = splitAtGaps(points, gapThresholdMs).flatMap(removeAccurateOutliers);
  const significantPoints = removeRedundantCoarsePoints(plausiblePoints, gapThresholdMs);
  const periods = splitAtGaps(significantPoints, gapThresholdMs)
    .flatMap(splitByAccuracy)
    .flatMap((run) => (isApproximate(run[0]) ? findClusters(run).map(createStay) : segmentRun(run)))
    .sort((a, b) => a.startMs - b.startMs);
  return {
    periods: joinInterruptedStays(insertGaps(periods, gapThresholdMs)),
    outlierCount: points.length - plausiblePoints.length,
    gapThresholdMs,
  };
}

/** Reads the interval from `points`, since the device's setting may have changed since that day. */
function getGapThresholdMs(points: readonly TrackPoint[]): number {
  const intervalMs = getMedian(listPairs(points).map(([from, to]) => to.atMs - from.atMs));
  const { min, max } = GAP_THRESHOLD_RANGE_MS;
  return Math.min(max, Math.max(min, MISSED_FIX_COUNT * intervalMs));
}

function splitAtGaps(points: readonly TrackPoint[], gapThresholdMs: number): Run[] {
  return splitIntoRuns(points, ({ atMs }, run) => atMs - getLastPoint(run).atMs <= gapThresholdMs);
}

function removeAccurateOutliers(run: Run): TrackPoint[] {
  const acceptedPoints = new Set(removeOutliers(run.filter((point) => !isApproximate(point))));
  return run.filter((point) => isApproximate(point) || acceptedPoints.has(point));
}

function insertGaps(periods: readonly Period[], gapThresholdMs: number): Period[] {
  return periods.flatMap((period, index) => {
    const next = periods[index + 1];
    const isBeforeGap = next && next.startMs - period.endMs > gapThresholdMs;
    return isBeforeGap ? [period, createGap(period, next.startMs)] : [period];
  });
}

/** Joins two stays in one place when all between them is coarse fixes that agree with it. */
function joinInterruptedStays(periods: readonly Period[]): Period[] {
  const joined: Period[] = [];
  for (const period of periods) {
    const earlierIndex = joined.findLastIndex(isAccurateStay);
    const earlier = joined[earlierIndex];
    const isContinuation =
      earlier?.kind === 'stay' &&
      isAccurateStay(period) &&
      [...joined.slice(earlierIndex), period].every((later) =>
        isConsistentWithStay(earlier, later),
      );

    if (isContinuation) {
      joined.length = earlierIndex;
      joined.push({ ...earlier, endMs: period.endMs, isPartlyApproximate: true });
    } else {
      joined.push(period);
    }
  }
  return joined;
}

function isAccurateStay(period: Period): boolean {
  return period.kind === 'stay' && !isApproximate(period.position);
}

/** Is stricter than `isBeyondDrift`, because a joined stay can hide hours spent elsewhere. */
function isConsistentWithStay(stay: Stay, period: Period): boolean {
  if (period.kind !== 'stay') return false;
  const accuracyM = Math.max(stay.position.accuracyM, period.position.accuracyM);
  return getDistanceM(stay.position, period.position) <= INDOOR_DRIFT_M + accuracyM;
}
