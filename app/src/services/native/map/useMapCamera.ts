import { useEffect, useMemo, useRef, useState } from 'react';
import type { RefObject } from 'react';
import type MapView from 'react-native-maps';
import type { MapViewProps } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { toGoogleCamera, toRegion, toViewport } from './conversions';
import { hasGoogleMaps } from './provider';
import { fitCamera, getVisibleHeight, NO_PADDING } from '../../../components/map/viewport';
import type { MapSize, Viewport } from '../../../components/map/viewport';
import type { MapCamera, MapProps } from '../../map';

const CAMERA_ANIMATION_MS = 350;

interface MapCameraControls {
  /** Where the map last came to rest. */
  viewport: Viewport;
  cameraProps: MapViewProps;
}

/** Keeps `camera` fitted inside `padding`, and leaves a map that the user moved until it changes. */
export function useMapCamera(
  mapRef: RefObject<MapView | null>,
  size: MapSize,
  { camera, padding: { top, bottom } = NO_PADDING, onUserMove }: MapProps,
): MapCameraControls {
  const animationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  // Android reports readiness again each time the view is reattached, with its old camera.
  const [readyCount, setReadyCount] = useState(0);
  const layout = useMemo(
    () => ({ size, padding: { top, bottom }, isReady: readyCount > 0 }),
    [size, top, bottom, readyCount],
  );
  const visibleHeight = getVisibleHeight(size, layout.padding);
  const [initialViewport] = useState(() => fitCamera(camera, size, layout.padding));
  const [viewport, setViewport] = useState(initialViewport);
  const fittedLayoutRef = useRef(layout);
  const overriddenCameraRef = useRef<MapCamera>(null);

  useEffect(() => {
    const map = mapRef.current;
    if (!map || !layout.isReady || overriddenCameraRef.current === camera) return;
    // On Android a change of padding cancels a running animation short of its target.
    const duration = fittedLayoutRef.current === layout ? animationMs : 0;
    fittedLayoutRef.current = layout;

    const target = fitCamera(camera, layout.size, layout.padding);
    if (!hasGoogleMaps()) {
      map.animateToRegion(toRegion(target, layout.size.width, visibleHeight), duration);
    } else if (duration > 0) {
      map.animateCamera(toGoogleCamera(target), { duration });
    } else {
      map.setCamera(toGoogleCamera(target));
    }
  }, [mapRef, camera, layout, visibleHeight, animationMs]);

  function handleUserMove(): void {
    overriddenCameraRef.current = camera;
    onUserMove?.();
  }

  // Apple Maps has no zoom levels, and does not report whether a gesture caused a move.
  const providerProps: MapViewProps = hasGoogleMaps()
    ? {
        initialCamera: toGoogleCamera(initialViewport),
        onRegionChangeStart: (_region, { isGesture }) => {
          if (isGesture) handleUserMove();
        },
      }
    : {
        initialRegion: toRegion(initialViewport, size.width, visibleHeight),
        onPanDrag: handleUserMove,
      };

  return {
    viewport,
    cameraProps: {
      ...providerProps,
      mapPadding: layout.isReady ? { top, bottom, left: 0, right: 0 } : undefined,
      onMapReady: () => setReadyCount((count) => count + 1),
      onRegionChangeComplete: (region) => setViewport(toViewport(region, visibleHeight)),
    },
  };
}
