import { fitCamera } from '@nearwell/app/src/components/map/viewport';
import type { MapPadding, MapSize, Viewport } from '@nearwell/app/src/components/map/viewport';
import type { MapCamera } from '@nearwell/app/src/services/map';
import { useMemo, useState } from 'react';

import { createProjection } from './projection';
import type { Projection, ScreenPoint } from './projection';

const MIN_METERS_PER_POINT = 0.1;
const MAX_METERS_PER_POINT = 500;

export interface ViewportControls {
  viewport: Viewport;
  projection: Projection;
  panBy: (deltaX: number, deltaY: number) => void;
  /** A `factor` above 1 zooms in. The ground under `focus` stays there. */
  zoomBy: (factor: number, focus: ScreenPoint) => void;
}

/** Fits `camera`, and then follows gestures until `camera` is a new object. */
export function useViewport(
  camera: MapCamera,
  size: MapSize,
  { top, bottom }: MapPadding,
): ViewportControls {
  const [userMove, setUserMove] = useState<{ camera: MapCamera; viewport: Viewport }>();
  const fittedViewport = useMemo(
    () => fitCamera(camera, size, { top, bottom }),
    [camera, size, top, bottom],
  );
  const viewport = userMove?.camera === camera ? userMove.viewport : fittedViewport;
  const projection = useMemo(
    () => createProjection(viewport, size, { top, bottom }),
    [viewport, size, top, bottom],
  );

  // Several gesture events can arrive between two renders, so each builds on the pending state.
  function updateViewport(update: (current: Viewport, projection: Projection) => Viewport): void {
    setUserMove((previous) => {
      const current = previous?.camera === camera ? previous.viewport : fittedViewport;
      const currentProjection = createProjection(current, size, { top, bottom });
      return { camera, viewport: update(current, currentProjection) };
    });
  }

  return {
    viewport,
    projection,
    panBy: (deltaX, deltaY) =>
      updateViewport((current, { toScreenPoint, toCoordinates }) => {
        const { x, y } = toScreenPoint(current.center);
        return { ...current, center: toCoordinates({ x: x - deltaX, y: y - deltaY }) };
      }),
    zoomBy: (factor, focus) =>
      updateViewport((current, { toScreenPoint, toCoordinates }) => {
        const metersPerPoint = Math.min(
          MAX_METERS_PER_POINT,
          Math.max(MIN_METERS_PER_POINT, current.metersPerPoint / factor),
        );
        const ratio = metersPerPoint / current.metersPerPoint;
        const { x, y } = toScreenPoint(current.center);
        const center = toCoordinates({
          x: focus.x + (x - focus.x) * ratio,
          y: focus.y + (y - focus.y) * ratio,
        });
        return { center, metersPerPoint };
      }),
  };
}
