import type { MapPadding, MapSize, Viewport } from '@nearwell/app/src/components/map/viewport';
import type { Coordinates } from '@nearwell/shared';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_MERCATOR_LAT = 85;

/** In points from the top left corner of the map. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** A Mercator projection, like the native map's. */
export interface Projection {
  size: MapSize;
  toScreenPoint: (coordinates: Coordinates) => ScreenPoint;
  toCoordinates: (point: ScreenPoint) => Coordinates;
  getPointsPerMeter: (lat: number) => number;
}

export function createProjection(
  { center, metersPerPoint }: Viewport,
  size: MapSize,
  padding: MapPadding,
): Projection {
  const centerX = size.width / 2;
  const centerY = (size.height + padding.top - padding.bottom) / 2;
  const centerNorthing = toNorthing(center.lat);
  const pointsPerRadian = getParallelRadiusM(center.lat) / metersPerPoint;
  const pointsPerDegree = pointsPerRadian * RADIANS_PER_DEGREE;

  return {
    size,
    toScreenPoint: ({ lat, lng }) => ({
      x: centerX + wrapLng(lng - center.lng) * pointsPerDegree,
      y: centerY - (toNorthing(lat) - centerNorthing) * pointsPerRadian,
    }),
    toCoordinates: ({ x, y }) => ({
      lat: toLat(centerNorthing - (y - centerY) / pointsPerRadian),
      lng: wrapLng(center.lng + (x - centerX) / pointsPerDegree),
    }),
    getPointsPerMeter: (lat) => pointsPerRadian / getParallelRadiusM(lat),
  };
}

/** Returns SVG path data with one subpath for each list of points. */
export function formatPath(subpaths: ScreenPoint[][]): string {
  return subpaths
    .filter((points) => points.length > 0)
    .map((points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');
}

function toClampedRadians(lat: number): number {
  return Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat)) * RADIANS_PER_DEGREE;
}

function getParallelRadiusM(lat: number): number {
  return EARTH_RADIUS_M * Math.cos(toClampedRadians(lat));
}

function toNorthing(lat: number): number {
  return Math.asinh(Math.tan(toClampedRadians(lat)));
}

function toLat(northing: number): number {
  return Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE;
}

function wrapLng(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}
