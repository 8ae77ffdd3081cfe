import { getZoneCenter } from '@nearwell/shared';
import type { Coordinates, ZoneCircle } from '@nearwell/shared';

import { fitCameraAround } from '../../domain/fitCameraAround';
import type { MapCamera } from '../../services/map';

const CLOSEST_CAMERA_RADIUS_M = 135;
const NEIGHBORHOOD_RADIUS_M = 400;
const CONTINENT_RADIUS_M = 4_000_000;
const CONTINENT_LAT = 25;
const MINUTES_PER_DEGREE_LNG = 4;

/** Zooms out by doubling, so that the circle visibly grows with the slider yet stays in view. */
export function getCircleCamera(center: Coordinates, radiusM: number): MapCamera {
  const doublingCount = Math.max(0, Math.ceil(Math.log2(radiusM / CLOSEST_CAMERA_RADIUS_M)));
  return { center, radiusM: CLOSEST_CAMERA_RADIUS_M * 2 ** doublingCount };
}

/** `zones` must not be empty. */
export function getOverviewCamera(zones: readonly ZoneCircle[]): MapCamera {
  return fitCameraAround(zones.map((zone) => ({ ...getZoneCenter(zone), radiusM: zone.radiusM })));
}

/** Returns where to look for a new zone's center: at the wearer, or else at the other zones. */
export function getSearchCamera(
  fix: (Coordinates & { accuracyM: number }) | null,
  zones: readonly ZoneCircle[],
): MapCamera {
  if (fix) return fitCameraAround([{ ...fix, radiusM: fix.accuracyM }], NEIGHBORHOOD_RADIUS_M);
  if (zones.length > 0) return getOverviewCamera(zones);

  // The app has no location permission, but the phone's UTC offset gives a rough longitude.
  const lng = Math.min(180, -new Date().getTimezoneOffset() / MINUTES_PER_DEGREE_LNG);
  return { center: { lat: CONTINENT_LAT, lng }, radiusM: CONTINENT_RADIUS_M };
}
