import { describe, expect, it } from 'vitest';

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
const COARSE_STAY = { durationMin: 120, accuracyM: 2000 };

describe('coarse fixes', () => {
  it('make an approximate stay on a day without an accurate fix', () => {
    const { periods } = segmentTrack(buildTrack([COARSE_STAY]));

    expect(periods).toMatchObject([{ kind: 'stay', position: { accuracyM: 2000 } }]);
  });

  it('add no distance however far they move', () => {
    expect(measureDistanceM(buildTrack([{ ...COARSE_STAY, to: getPointFromHome(30_000) }]))).toBe(
      0,
    );
  });

  it('make a stay partly approximate when they interrupt it for long', () => {
    const { periods } = segmentTrack(buildTrack([STAY, COARSE_STAY, STAY]));

    expect(periods).toMatchObject([{ endMs: getTimeAtMinute(240), isPartlyApproximate: true }]);
  });

  it('do not extend a stay that no later accurate fix confirms', () => {
    const { periods } = segmentTrack(buildTrack([STAY, COARSE_STAY]));

    expect(periods).toMatchObject([
      { endMs: getTimeAtMinute(60) },
      { position: { accuracyM: 2000 } },
    ]);
  });

  it('split a stay when they lie elsewhere', () => {
    const points = buildTrack([STAY, COARSE_STAY, STAY]).map((point) =>
      point.accuracyM === 2000 ? { ...point, ...getPointFromHome(3000) } : point,
    );

    expect(listKinds(points)).toEqual(['stay', 'stay', 'stay']);
  });
});

describe('a short run of coarse fixes', () => {
  const distantFix = { ...getPointFromHome(4000), accuracyM: 150 };
  const coarseDrive = { durationMin: 9, to: getPointFromHome(4000), accuracyM: 300 };
  const roundTrip = [STAY, coarseDrive, { ...coarseDrive, to: HOME }, STAY];

  it('is an approximate stay when two consecutive fixes are 4 km away', () => {
    const points = changePoints(buildTrack([STAY, STAY], 15), { 60: distantFix, 75: distantFix });

    expect(segmentTrack(points).periods).toMatchObject([
      { kind: 'stay', endMs: getTimeAtMinute(45) },
      { kind: 'stay', position: distantFix },
      { kind: 'stay', startMs: getTimeAtMinute(90) },
    ]);
  });

  it('is ignored when a single fix is 4 km away', () => {
    const points = changePoints(buildTrack([STAY, STAY], 15), { 60: distantFix });

    expect(listKinds(points)).toEqual(['stay']);
  });

  it('is ignored when its accuracy explains the distance', () => {
    const cellFix = { ...distantFix, accuracyM: 2000 };
    const points = changePoints(buildTrack([STAY, STAY], 15), { 60: cellFix, 75: cellFix });

    expect(listKinds(points)).toEqual(['stay']);
  });

  it('ends a stay when it is a round trip of 18 minutes', () => {
    const { periods } = segmentTrack(buildTrack(roundTrip));

    expect(periods[0]).toMatchObject({ kind: 'stay', endMs: getTimeAtMinute(60) });
  });

  it('adds no distance when it is a round trip', () => {
    expect(measureDistanceM(buildTrack(roundTrip))).toBe(0);
  });

  it('does not split a trip when it lies on the way', () => {
    const drive = { durationMin: 9, to: getPointFromHome(8000) };

    expect(listKinds(buildTrack([STAY, coarseDrive, drive, STAY]))).toEqual([
      'stay',
      'trip',
      'stay',
    ]);
  });

  it('is the last stay when the track ends 4 km away', () => {
    const points = changePoints(buildTrack([STAY]), { 59: distantFix, 60: distantFix });

    expect(segmentTrack(points).periods.at(-1)).toMatchObject({ position: distantFix });
  });
});
