import { describe, expect, it } from 'vitest';

import { findMiddleIndex, findNearestIndex, listMoments } from './moments';
import { segmentTrack } from './segmentTrack';
import { buildTrack, getPointFromHome, getTimeAtMinute } from './testFactories';

const DESTINATION = getPointFromHome(1200);

const { periods } = segmentTrack(
  buildTrack([{ durationMin: 600 }, { durationMin: 20, to: DESTINATION }, { durationMin: 60 }]),
);
const moments = listMoments(periods);

describe('listMoments', () => {
  it('has one moment for a stay of ten hours', () => {
    expect(moments.filter(({ period }) => period === periods[0])).toHaveLength(1);
  });
});

describe('findNearestIndex', () => {
  it('finds the nearest fix of a trip', () => {
    const index = findNearestIndex(moments, getPointFromHome(310, 5));

    expect(moments[index]?.atMs).toBe(getTimeAtMinute(605));
  });

  it('prefers a stay to the end of the trip that leads to it', () => {
    expect(moments[findNearestIndex(moments, DESTINATION)]?.period).toBe(periods[2]);
  });
});

describe('findMiddleIndex', () => {
  it('finds the fix halfway through a trip', () => {
    expect(moments[findMiddleIndex(moments, periods[1]!)]?.atMs).toBe(getTimeAtMinute(610));
  });
});
