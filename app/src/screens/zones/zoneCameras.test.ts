import { getDistanceM } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { RADIUS_STEPS_M } from './radiusSteps';
import { getCircleCamera, getSearchCamera } from './zoneCameras';

const HOME = { lat: 41.3874, lng: 2.1686 };
const HOME_ZONE = { centerLat: HOME.lat, centerLng: HOME.lng, radiusM: 200 };

describe('getCircleCamera', () => {
  it('shows the whole circle at every step of the slider', () => {
    const clippedStepsM = RADIUS_STEPS_M.filter(
      (stepM) => getCircleCamera(HOME, stepM).radiusM < stepM,
    );

    expect(clippedStepsM).toEqual([]);
  });

  it('keeps its zoom from 150 m to 250 m, so that the circle grows', () => {
    expect(getCircleCamera(HOME, 250)).toEqual(getCircleCamera(HOME, 150));
  });
});

describe('getSearchCamera', () => {
  it('centers on the wearer, not on the zones', () => {
    const fix = { lat: 40.4168, lng: -3.7038, accuracyM: 12 };

    expect(getDistanceM(getSearchCamera(fix, [HOME_ZONE]).center, fix)).toBeLessThan(1);
  });

  it('centers on the zones when there is no fix', () => {
    expect(getDistanceM(getSearchCamera(null, [HOME_ZONE]).center, HOME)).toBeLessThan(1);
  });
});
