import type { Coordinates } from '@nearwell/shared';
import type { Camera, LatLng, Region } from 'react-native-maps';

import type { Viewport } from '../../../components/map/viewport';

/** At zoom level 0, Google draws the equator 256 points long. */
const METERS_PER_POINT_AT_ZOOM_0 = 156_543.03;
const METERS_PER_DEGREE_LAT = 111_195;

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

/** A center and a zoom level, unlike a bounding box, need no special case at the antimeridian. */
export function toGoogleCamera({ center, metersPerPoint }: Viewport): Camera {
  const zoom = Math.log2((METERS_PER_POINT_AT_ZOOM_0 * getParallelScale(center)) / metersPerPoint);
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

export function toRegion(
  { center, metersPerPoint }: Viewport,
  width: number,
  visibleHeight: number,
): Region {
  const degreesPerPoint = metersPerPoint / METERS_PER_DEGREE_LAT;
  return {
    ...toLatLng(center),
    // MapKit raises an exception for a span that is larger than the world.
    latitudeDelta: Math.min(180, visibleHeight * degreesPerPoint),
    longitudeDelta: Math.min(360, (width * degreesPerPoint) / getParallelScale(center)),
  };
}

export function toViewport(region: Region, visibleHeight: number): Viewport {
  return {
    center: toCoordinates(region),
    metersPerPoint: (region.latitudeDelta * METERS_PER_DEGREE_LAT) / visibleHeight,
  };
}

/** Returns the length of the parallel through a point, relative to the equator. */
function getParallelScale({ lat }: Coordinates): number {
  return Math.cos((lat * Math.PI) / 180);
}
