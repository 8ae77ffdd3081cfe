export interface Coordinates {
  lat: number;
  lng: number;
}

export interface ZoneCircle {
  centerLat: number;
  centerLng: number;
  radiusM: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function getZoneCenter(zone: ZoneCircle): Coordinates {
  return { lat: zone.centerLat, lng: zone.centerLng };
}

/** Returns the haversine distance. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const deltaLat = (to.lat - from.lat) * RADIANS_PER_DEGREE;
  const deltaLng = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin(deltaLat / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(deltaLng / 2) ** 2;
  // Rounding can push `haversine` above 1 for antipodal points.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function doCirclesOverlap(
  centerDistanceM: number,
  firstRadiusM: number,
  secondRadiusM: number,
): boolean {
  return centerDistanceM <= firstRadiusM + secondRadiusM;
}

/** Returns the initial bearing, clockwise from north, in [0, 360). */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const deltaLng = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLng) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLng);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the point `distanceM` from `origin` along the great circle at `bearingDeg`. */
export function getDestination(
  origin: Coordinates,
  distanceM: number,
  bearingDeg: number,
): Coordinates {
  const angle = distanceM / EARTH_RADIUS_M;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const lat = Math.asin(
    Math.sin(originLat) * Math.cos(angle) +
      Math.cos(originLat) * Math.sin(angle) * Math.cos(bearing),
  );
  const deltaLng = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(originLat),
    Math.cos(angle) - Math.sin(originLat) * Math.sin(lat),
  );
  const unwrappedLng = origin.lng + deltaLng / RADIANS_PER_DEGREE;
  return { lat: lat / RADIANS_PER_DEGREE, lng: ((unwrappedLng + 540) % 360) - 180 };
}
