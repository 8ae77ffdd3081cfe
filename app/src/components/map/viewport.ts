import type { Coordinates } from '@nearwell/shared';

import type { MapCamera, MapProps } from '../../services/map';

export type MapPadding = NonNullable<MapProps['padding']>;

export interface MapSize {
  width: number;
  height: number;
}

export interface Viewport {
  /** The ground at the center of the area that the padding leaves visible. */
  center: Coordinates;
  metersPerPoint: number;
}

export const NO_PADDING: MapPadding = { top: 0, bottom: 0 };

/** In points. Keeps a marker on the edge of the camera's circle fully visible. */
const CAMERA_MARGIN = 20;
/** In points. Applies when the padding covers all or most of the map. */
const MIN_VISIBLE_HEIGHT = 100;

export function getVisibleHeight(size: MapSize, padding: MapPadding): number {
  return Math.max(size.height - padding.top - padding.bottom, MIN_VISIBLE_HEIGHT);
}

/** Returns the closest viewport that shows the whole circle of `camera` inside `padding`. */
export function fitCamera(camera: MapCamera, size: MapSize, padding: MapPadding): Viewport {
  const diameter = Math.min(size.width, getVisibleHeight(size, padding)) - 2 * CAMERA_MARGIN;
  return { center: camera.center, metersPerPoint: (2 * camera.radiusM) / diameter };
}
