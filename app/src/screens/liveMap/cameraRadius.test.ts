import { getDestination } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { getCameraRadiusM } from './cameraRadius';

const HOME = { lat: 41.3874, lng: 2.1686 };

function buildZone(radiusM: number) {
  return { centerLat: HOME.lat, centerLng: HOME.lng, radiusM };
}

describe('getCameraRadiusM', () => {
  it.each([
    { zoneRadiusM: 50, expectedRadiusM: 150 },
    { zoneRadiusM: 100, expectedRadiusM: 170 },
    { zoneRadiusM: 5000, expectedRadiusM: 340 },
  ])(
    'is $expectedRadiusM m inside a zone of $zoneRadiusM m',
    ({ zoneRadiusM, expectedRadiusM }) => {
      expect(getCameraRadiusM(HOME, [buildZone(zoneRadiusM)])).toBe(expectedRadiusM);
    },
  );

  it('ignores a zone that the wearer is outside', () => {
    expect(getCameraRadiusM(getDestination(HOME, 150, 0), [buildZone(100)])).toBe(340);
  });
});
