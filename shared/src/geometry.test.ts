import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getBearingDeg, getDestination, getDistanceM } from './geometry';

const PROPERTY_OPTIONS = { seed: 20_270_108 };
const latitudes = fc.double({ min: -80, max: 80, noNaN: true });
const smallAngles = fc.double({ min: 0, max: 1, noNaN: true });

describe('getDistanceM', () => {
  it('measures one degree of latitude as 111.195 km', () => {
    expect(getDistanceM({ lat: 41, lng: 2 }, { lat: 42, lng: 2 })).toBeCloseTo(111_195, 0);
  });

  it('measures half the circumference between antipodes', () => {
    expect(getDistanceM({ lat: 30, lng: 10 }, { lat: -30, lng: -170 })).toBeCloseTo(20_015_114, -1);
  });

  it('gives the same distance across the antimeridian as across the prime meridian', () => {
    const property = fc.property(latitudes, smallAngles, smallAngles, (lat, westDeg, eastDeg) => {
      const expectedM = getDistanceM({ lat, lng: -westDeg }, { lat, lng: eastDeg });

      const distanceM = getDistanceM({ lat, lng: 180 - westDeg }, { lat, lng: eastDeg - 180 });

      expect(distanceM).toBeCloseTo(expectedM, 2);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('getBearingDeg', () => {
  it('points east across the antimeridian', () => {
    expect(getBearingDeg({ lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 })).toBeCloseTo(90);
  });
});

describe('getDestination', () => {
  it('returns a point at the requested distance', () => {
    const distances = fc.integer({ min: 1, max: 100_000 });
    const property = fc.property(
      latitudes,
      distances,
      fc.nat(359),
      (lat, distanceM, bearingDeg) => {
        const origin = { lat, lng: 179.9 };

        const destination = getDestination(origin, distanceM, bearingDeg);

        expect(getDistanceM(origin, destination)).toBeCloseTo(distanceM, 2);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('wraps the longitude at the antimeridian', () => {
    expect(getDestination({ lat: 0, lng: 179.5 }, 111_195, 90).lng).toBeCloseTo(-179.5);
  });
});
