import { getDestination, POSITION_INTERVALS_MIN } from '@nearwell/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sumTrips } from './periods';
import { segmentTrack } from './segmentTrack';
import { buildTrack, getPointFromHome, getTimeAtMinute, HOME } from './testFactories';
import { listPairs } from './track';
import type { TrackPoint } from './track';

const RUN_OPTIONS = { seed: 20270305, numRuns: 60 };
const STAY = { durationMin: 120 };
/** One fix in this many can be a fault. */
const FAULT_SPACING = 7;

interface Noise {
  errorM: number;
  bearingDeg: number;
  accuracyM: number;
  moving: boolean | null;
}

const bearingsDeg = fc.integer({ min: 0, max: 359 });

/** `moving` is random, so it is as often wrong or missing as it is right. */
function generateNoise(errorRangeM: fc.IntegerConstraints, accuracyRangeM: fc.IntegerConstraints) {
  return fc.noBias(
    fc.record<Noise>({
      errorM: fc.integer(errorRangeM),
      bearingDeg: bearingsDeg,
      accuracyM: fc.integer(accuracyRangeM),
      moving: fc.constantFrom(true, false, null),
    }),
  );
}

const outdoorNoise = generateNoise({ min: 0, max: 12 }, { min: 6, max: 15 });
const indoorDrift = generateNoise({ min: 0, max: 55 }, { min: 15, max: 60 });

/** Leaves out the fixes that the wearer could reach in `intervalMin`, which read as outings. */
function generateFaults(intervalMin: number) {
  const beyondWalkingReachM = { min: Math.max(400, 60 * intervalMin), max: 15_000 };
  const beyondDrivingReachM = { min: 1000 * intervalMin, max: 500_000 };
  return fc.oneof(
    generateNoise({ min: 0, max: 3000 }, { min: 500, max: 2500 }),
    generateNoise(beyondDrivingReachM, { min: 5, max: 60 }),
    generateNoise(beyondWalkingReachM, { min: 5, max: 60 }).filter(
      ({ moving }) => moving === false,
    ),
  );
}

function generateNoisyTrack(
  points: TrackPoint[],
  getNoise: (index: number) => fc.Arbitrary<Noise>,
) {
  return fc.tuple(
    ...points.map((point, index) =>
      getNoise(index).map(({ errorM, bearingDeg, ...reported }) => ({
        ...point,
        ...getDestination(point, errorM, bearingDeg),
        ...reported,
      })),
    ),
  );
}

describe.each(POSITION_INTERVALS_MIN)('at an interval of %i min', (intervalMin) => {
  it('a day indoors with drift, outliers and coarse fixes is one stay', () => {
    const faults = generateFaults(intervalMin);
    const tracks = generateNoisyTrack(buildTrack([{ durationMin: 1439 }], intervalMin), (index) =>
      index % FAULT_SPACING === 3 ? fc.oneof(indoorDrift, faults) : indoorDrift,
    );

    fc.assert(
      fc.property(fc.noShrink(tracks), (points) => {
        expect(segmentTrack(points).periods.map(({ kind }) => kind)).toEqual(['stay']);
      }),
      RUN_OPTIONS,
    );
  });

  it.each([
    ['a walk at 0.5 m/s', [{ durationMin: 45, to: getPointFromHome(1350) }], 1350],
    [
      'a round trip without a stop',
      [
        { durationMin: 15, to: getPointFromHome(700) },
        { durationMin: 15, to: getPointFromHome(700, 60) },
        { durationMin: 15, to: HOME },
      ],
      2100,
    ],
    ['a drive', [{ durationMin: 30, to: getPointFromHome(40_000) }], 40_000],
  ])('%s is one trip, measured to within a tenth', (_title, legs, expectedM) => {
    const tracks = generateNoisyTrack(
      buildTrack([STAY, ...legs, STAY], intervalMin),
      () => outdoorNoise,
    );

    fc.assert(
      fc.property(fc.noShrink(tracks), (points) => {
        const { periods } = segmentTrack(points);

        expect(periods.map(({ kind }) => kind)).toEqual(['stay', 'trip', 'stay']);
        expect(Math.abs(sumTrips(periods).distanceM - expectedM)).toBeLessThan(expectedM / 10);
      }),
      RUN_OPTIONS,
    );
  });
});

describe('any track', () => {
  const tracks = fc
    .uniqueArray(
      fc.record({
        minute: fc.integer({ min: 0, max: 600 }),
        distanceM: fc.constantFrom(0, 0, 0, 40, 130, 600, 9000),
        accuracyM: fc.constantFrom(10, 10, 100, 2000),
        moving: fc.constantFrom(true, false, null),
      }),
      { selector: ({ minute }) => minute, minLength: 1, maxLength: 80, size: 'max' },
    )
    .map((fixes) =>
      fixes
        .sort((a, b) => a.minute - b.minute)
        .map(({ minute, distanceM, ...reported }) => ({
          ...getPointFromHome(distanceM),
          ...reported,
          atMs: getTimeAtMinute(minute),
        })),
    );
  const runOptions = { ...RUN_OPTIONS, numRuns: 1000 };

  it('has at least one period', () => {
    fc.assert(
      fc.property(tracks, (points) => {
        expect(segmentTrack(points).periods).not.toEqual([]);
      }),
      runOptions,
    );
  });

  it('has no periods that overlap', () => {
    fc.assert(
      fc.property(tracks, (points) => {
        const pairs = listPairs(segmentTrack(points).periods);

        expect(pairs.filter(([earlier, later]) => earlier.endMs > later.startMs)).toEqual([]);
      }),
      runOptions,
    );
  });
});
