import { describe, expect, it } from 'vitest';

import { buildRoute } from './route';
import { segmentTrack } from './segmentTrack';
import { buildTrack, getPointFromHome } from './testFactories';
import type { TrackPoint } from './track';

const STAY = { durationMin: 60 };
const WALK = { durationMin: 30, to: getPointFromHome(1800) };

function getRoute(points: TrackPoint[]) {
  return buildRoute(segmentTrack(points).periods);
}

describe('buildRoute', () => {
  it('joins stays and trips into one segment', () => {
    expect(getRoute(buildTrack([STAY, WALK, STAY]))?.segments).toHaveLength(1);
  });

  it('breaks the line at a gap', () => {
    expect(getRoute(buildTrack([STAY, { ...WALK, isSilent: true }, STAY]))?.segments).toHaveLength(
      2,
    );
  });

  it('breaks the line at a stretch of coarse fixes', () => {
    expect(getRoute(buildTrack([STAY, { ...WALK, accuracyM: 2000 }, STAY]))?.segments).toHaveLength(
      2,
    );
  });

  it('has no end for a day in one place', () => {
    expect(getRoute(buildTrack([STAY]))).toHaveProperty('end', undefined);
  });

  it('returns no route for coarse fixes only', () => {
    expect(getRoute(buildTrack([{ ...WALK, accuracyM: 2000 }]))).toBeUndefined();
  });
});
