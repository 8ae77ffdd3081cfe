import { describe, expect, it } from 'vitest';

import { describePosition } from './describePosition';
import type { DescribedFix } from './describePosition';
import { formatPosition } from './formatPosition';
import { getDestination, getZoneCenter } from './geometry';

const HOME = { id: 'home', name: 'Home', centerLat: 41.3874, centerLng: 2.1686, radiusM: 200 };

function buildFix(distanceM: number, { bearingDeg = 0, accuracyM = 12 } = {}): DescribedFix {
  return {
    ...getDestination(getZoneCenter(HOME), distanceM, bearingDeg),
    accuracyM,
    moving: false,
  };
}

function getPhrase(fix: DescribedFix, zones = [HOME]) {
  return formatPosition(describePosition(fix, zones), 'en');
}

describe('position in words', () => {
  it('names the zone that contains an accurate fix', () => {
    expect(getPhrase(buildFix(50))).toBe('at Home');
  });

  it('gives the distance and direction from the zone for a fix outside it', () => {
    expect(getPhrase(buildFix(318, { bearingDeg: 45 }))).toBe('320 m north-east of Home');
  });

  it('reads a bearing of 350 degrees as north', () => {
    expect(getPhrase(buildFix(1240, { bearingDeg: 350 }))).toBe('1.2 km north of Home');
  });

  it('does not place a fix in a zone that is smaller than its accuracy', () => {
    expect(getPhrase(buildFix(50, { accuracyM: 2500 }))).toBe('near Home');
  });

  it('rounds the distance of a coarse fix and marks it as approximate', () => {
    expect(getPhrase(buildFix(3860, { accuracyM: 2000 }))).toBe('about 4 km north of Home');
  });

  it('names the smallest of nested zones', () => {
    const district = { ...HOME, id: 'district', name: 'District', radiusM: 2000 };

    expect(getPhrase(buildFix(50), [district, HOME])).toBe('at Home');
  });

  it('measures from the nearest zone', () => {
    const market = { ...HOME, id: 'market', name: 'Market', centerLat: buildFix(2000).lat };

    expect(getPhrase(buildFix(1700), [HOME, market])).toBe('300 m south of Market');
  });

  it.each([
    [true, 'on the move'],
    [false, 'staying in one place'],
    [null, 'at the point on the map'],
  ])('without zones, reads moving=%s as "%s"', (moving, expected) => {
    expect(getPhrase({ ...buildFix(0), moving }, [])).toBe(expected);
  });

  it('uses Spanish words and the decimal comma for the locale "es"', () => {
    const description = describePosition(buildFix(1240, { bearingDeg: 225 }), [HOME]);

    expect(formatPosition(description, 'es')).toBe('a 1,2 km al suroeste de Home');
  });
});
