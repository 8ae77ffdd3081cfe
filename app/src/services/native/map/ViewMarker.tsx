import type { Coordinates } from '@nearwell/shared';
import { useEffect, useRef, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from 'react-native-maps';

import { toLatLng } from './conversions';

/** Long enough for layout, and for a local photo to be decoded. */
const VIEW_TRACKING_MS = 1500;

interface ViewMarkerProps extends PropsWithChildren {
  position: Coordinates;
  zIndex: number;
  /** Must change whenever `children` would look different. */
  appearanceKey: string;
  /** The height of a view that stands on `position`. Without it, the view is centered there. */
  standingHeight?: number;
}

/**
 * Draws a view on the map. Google Maps copies the view into a bitmap on every frame while
 * `tracksViewChanges` is on, so it is on only for a moment after each change of appearance.
 */
export function ViewMarker({
  position,
  zIndex,
  appearanceKey,
  standingHeight = 0,
  children,
}: ViewMarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  const [drawnAppearanceKey, setDrawnAppearanceKey] = useState<string>();

  useEffect(() => {
    // Android's tracking sees only changes of layout, not a new color or a decoded photo.
    markerRef.current?.redraw();
    const timer = setTimeout(() => {
      markerRef.current?.redraw();
      setDrawnAppearanceKey(appearanceKey);
    }, VIEW_TRACKING_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(position)}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: standingHeight > 0 ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: -standingHeight / 2 }}
      zIndex={zIndex}
      tappable={false}
      tracksViewChanges={drawnAppearanceKey !== appearanceKey}
    >
      {/* The marker takes its size from its first native child, which must not be flattened. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}
