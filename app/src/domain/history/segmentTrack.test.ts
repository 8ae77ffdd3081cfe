import { getDestination } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { hasDistantStays } from './periods';
import { segmentTrack } from './segmentTrack';
import {
  buildTrack,
  changePoints,
  getPointFromHome,
  getTimeAtMinute,
  HOME,
  listKinds,
  measureDistanceM,
} from './testFactories';

const STAY = { durationMin: 60 };
const WALK = { durationMin: 20, to: getPointFromHome(1200) };
const WIFI_STAY = { durationMin: 480, accuracyM: 100 };

describe('stays and trips', () => {
  it('finds no period without a fix', () => {
    expect(listKinds([])).toEqual([]);
  });

  it('makes a stay of a single fix', () => {
    expect(listKinds(buildTrack([STAY]).slice(0, 1))).toEqual(['stay']);
  });

  it('starts a trip at the last fix of one stay and ends it at the first of the next', () => {
    const { periods } = segmentTrack(buildTrack([STAY, WALK, STAY]));

    expect(periods).toMatchObject([
      { kind: 'stay', endMs: getTimeAtMinute(60) },
      { kind: 'trip', startMs: getTimeAtMinute(60), endMs: getTimeAtMinute(80) },
      { kind: 'stay', startMs: getTimeAtMinute(80) },
    ]);
  });

  it('finds no stay in a track that starts and ends on the move', () => {
    expect(listKinds(buildTrack([WALK], 5))).toEqual(['trip']);
  });

  it('keeps a pause of 5 minutes inside its trip', () => {
    const points = buildTrack([STAY, WALK, { durationMin: 5 }, { ...WALK, to: HOME }, STAY]);

    expect(listKinds(points)).toEqual(['stay', 'trip', 'stay']);
  });

  it('reads a lasting shift of 80 m as drift', () => {
    const points = buildTrack([STAY, { durationMin: 3, to: getPointFromHome(80) }, STAY]);

    expect(listKinds(points)).toEqual(['stay']);
  });

  it('reads a lasting shift of 105 m as a trip', () => {
    const points = buildTrack([STAY, { durationMin: 3, to: getPointFromHome(105) }, STAY]);

    expect(listKinds(points)).toEqual(['stay', 'trip', 'stay']);
  });

  it.each([
    ['GPS', STAY],
    ['Wi-Fi', WIFI_STAY],
  ])('reads a walk of 190 m from Wi-Fi fixes to %s fixes as a trip', (_source, destination) => {
    const walk = { durationMin: 4, to: getPointFromHome(190) };

    expect(listKinds(buildTrack([WIFI_STAY, walk, destination]))).toEqual(['stay', 'trip', 'stay']);
  });

  it.each([
    [true, ['stay', 'trip', 'stay']],
    [false, ['stay']],
  ])('reads a 220 m shift of Wi-Fi fixes with moving: %s as %j', (moving, expectedKinds) => {
    const shift = { durationMin: 1, to: getPointFromHome(220), accuracyM: 100 };
    const points = buildTrack([WIFI_STAY, shift, WIFI_STAY]);

    expect(listKinds(points.map((point) => ({ ...point, moving })))).toEqual(expectedKinds);
  });

  it('reads a moving Wi-Fi fix within three times its accuracy as drift', () => {
    const points = changePoints(buildTrack([WIFI_STAY], 15), {
      60: { ...getPointFromHome(280), moving: true },
    });

    expect(listKinds(points)).toEqual(['stay']);
  });

  it.each([
    [false, ['stay']],
    [true, ['stay', 'trip', 'stay']],
    [null, ['stay', 'trip', 'stay']],
  ])('reads 180 m there and back with moving: %s as %j', (moving, expectedKinds) => {
    const leg = { durationMin: 4, to: getPointFromHome(180) };
    const points = buildTrack([STAY, leg, { ...leg, to: HOME }, STAY]);

    expect(listKinds(points.map((point) => ({ ...point, moving })))).toEqual(expectedKinds);
  });

  it('measures a trip across the antimeridian', () => {
    const origin = { lat: -16.8, lng: 179.995 };
    const walk = { ...WALK, to: getDestination(origin, 1200, 90) };

    expect(measureDistanceM(buildTrack([STAY, walk, STAY], 1, origin))).toBeCloseTo(1200, 0);
  });
});

describe('outliers', () => {
  const farAway = { ...getPointFromHome(3000), moving: true };

  it('removes three fixes that jump away for three minutes', () => {
    const points = changePoints(buildTrack([STAY]), { 30: farAway, 31: farAway, 32: farAway });

    expect(segmentTrack(points).outlierCount).toBe(3);
  });

  it('removes an outlier that is the first fix', () => {
    expect(listKinds(changePoints(buildTrack([STAY]), { 0: farAway }))).toEqual(['stay']);
  });

  it('keeps a distant last fix, which may be the start of a trip', () => {
    expect(listKinds(changePoints(buildTrack([STAY], 5), { 60: farAway }))).toEqual([
      'stay',
      'trip',
    ]);
  });

  it('adds no distance for an outlier during a trip', () => {
    const points = changePoints(buildTrack([STAY, WALK, STAY]), { 70: farAway });

    expect(measureDistanceM(points)).toBeCloseTo(1200, 0);
  });

  it('keeps the turning point of a drive there and back', () => {
    const drive = { durationMin: 10, to: getPointFromHome(8000) };
    const points = buildTrack([STAY, drive, { ...drive, to: HOME }, STAY], 5);

    expect(measureDistanceM(points)).toBeCloseTo(16_000, 0);
  });

  it.each([
    [400, true],
    [400, null],
    [400, false],
    [2000, true],
    [2000, null],
  ])('keeps a single fix %i m and 15 min away with moving: %s', (distanceM, moving) => {
    const points = changePoints(buildTrack([STAY, STAY], 15), {
      60: { ...getPointFromHome(distanceM), moving },
    });

    expect(measureDistanceM(points)).toBeCloseTo(2 * distanceM, 0);
  });

  it('removes a single fix beyond walking reach that reports no movement', () => {
    const points = changePoints(buildTrack([STAY, STAY], 15), { 60: getPointFromHome(2000) });

    expect(segmentTrack(points).outlierCount).toBe(1);
  });

  it('removes a single moving fix beyond driving reach', () => {
    const points = changePoints(buildTrack([STAY, STAY], 15), {
      60: { ...getPointFromHome(20_000), moving: true },
    });

    expect(segmentTrack(points).outlierCount).toBe(1);
  });

  it('keeps two fixes that agree on a place within driving reach', () => {
    const points = changePoints(buildTrack([STAY, STAY], 15), { 60: farAway, 75: farAway });

    expect(listKinds(points)).toEqual(['stay', 'trip', 'stay', 'trip', 'stay']);
  });
});

describe('gaps', () => {
  it('does not assume that the wearer stayed in place during a silence', () => {
    const points = buildTrack([STAY, { durationMin: 120, isSilent: true }, STAY]);

    expect(listKinds(points)).toEqual(['stay', 'gap', 'stay']);
  });

  it('adds no distance across a gap', () => {
    expect(measureDistanceM(buildTrack([STAY, { ...WALK, isSilent: true }, STAY]))).toBe(0);
  });

  it.each([
    [1, ['stay', 'gap', 'stay']],
    [15, ['stay']],
  ])('reads 25 silent minutes at an interval of %i min as %j', (intervalMin, expectedKinds) => {
    const points = buildTrack([STAY, { durationMin: 25, isSilent: true }, STAY], intervalMin);

    expect(listKinds(points)).toEqual(expectedKinds);
  });

  it('finds no gap after the interval changes from 1 to 15 minutes', () => {
    const points = buildTrack([STAY, STAY]).filter(
      (_point, minute) => minute < 60 || minute % 15 === 0,
    );

    expect(listKinds(points)).toEqual(['stay']);
  });
});

describe('hasDistantStays', () => {
  it.each([
    [1200, true],
    [80, false],
  ])('for stays %i m apart around a gap is %s', (distanceM, expected) => {
    const silentWalk = { ...WALK, to: getPointFromHome(distanceM), isSilent: true };
    const { periods } = segmentTrack(buildTrack([STAY, silentWalk, STAY]));

    expect(hasDistantStays(periods)).toBe(expected);
  });
});
