import type { Coordinates, ZoneCircle } from '@nearwell/shared';

/** The circle that the map fits into its viewport, inside its padding. */
export interface MapCamera {
  center: Coordinates;
  radiusM: number;
}

/** "stale" is grey, "pending" is terracotta and "emergency" is red. */
export type PinTone = 'live' | 'stale' | 'pending' | 'emergency';

/** The wearer's position: a dot, an accuracy circle and an avatar bubble. */
export interface MapPin extends Coordinates {
  accuracyM: number;
  tone: PinTone;
  wearerName: string;
  localPhotoUri?: string;
}

export interface MapZone extends ZoneCircle {
  id: string;
  /** A zone without a name has no label. */
  name?: string;
}

export interface MapRoute {
  /** Each segment is a solid line. A dashed line spans the gap between consecutive segments. */
  segments: Coordinates[][];
  start: Coordinates;
  /** Absent when the route is a single point. */
  end?: Coordinates;
}

/** A dot with an optional label above it. */
export interface MapPoint extends Coordinates {
  label?: string;
}

/** The map fills its parent. An overlay re-renders only when its own prop changes. */
export interface MapProps {
  accessibilityLabel: string;
  /** The map starts here, and moves whenever this is a new object. */
  camera: MapCamera;
  /** The heights that other views cover. */
  padding?: { top: number; bottom: number };
  pin?: MapPin;
  zones?: readonly MapZone[];
  route?: MapRoute;
  selectedPoint?: MapPoint;
  isSatellite?: boolean;
  /** Draws the tiles and zones in grey, for a device that is offline. */
  isMuted?: boolean;
  /** Ignores gestures, for a map inside a scroll view. */
  isStatic?: boolean;
  onPress?: (point: Coordinates) => void;
  onLongPress?: (point: Coordinates) => void;
  /** Called when a gesture pans or zooms the map. */
  onUserMove?: () => void;
}
