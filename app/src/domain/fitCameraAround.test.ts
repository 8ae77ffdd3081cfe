import { getDestination, getDistanceM } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { fitCameraAround } from './fitCameraAround';

const HOME = { lat: 41.3874, lng: 2.1686 };

describe('fitCameraAround', () => {
  it('gives a single point the minimum radius', () => {
    expect(fitCameraAround([HOME], 150).radiusM).toBe(150);
  });

  it('centers between the outermost points, however many lie at one end', () => {
    const { center } = fitCameraAround([HOME, HOME, HOME, getDestination(HOME, 1000, 225)]);

    expect(getDistanceM(center, getDestination(HOME, 500, 225))).toBeLessThan(1);
  });

  it('encloses the far edges of circles', () => {
    const circles = [
      { ...HOME, radiusM: 200 },
      { ...getDestination(HOME, 1000, 90), radiusM: 400 },
    ];

    expect(fitCameraAround(circles).radiusM).toBeCloseTo(800, 0);
  });

  it('spans the short way across the antimeridian', () => {
    const west = { lat: -16.8, lng: 179.99 };
    const east = { lat: -16.8, lng: -179.99 };

    expect(fitCameraAround([west, east]).radiusM).toBeCloseTo(getDistanceM(west, east) / 2, 0);
  });

  it('rejects an empty list', () => {
    expect(() => fitCameraAround([])).toThrow(RangeError);
  });
});
