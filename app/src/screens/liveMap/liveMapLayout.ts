import { AVATAR_BUBBLE_HEIGHT } from '../../components/map/AvatarBubble';

/** However long the status is, the collapsed sheet leaves this much of the map in view. */
const MIN_MAP_HEIGHT = 104;
/** The sheet's handle and the first lines of the headline. */
const MIN_SHEET_HEIGHT = 88;

interface MeasuredHeights {
  mapHeight: number;
  /** The buttons and banners at the top. */
  overlayHeight: number;
  statusHeight: number;
}

interface LiveMapLayout {
  collapsedHeight: number;
  expandedHeight: number;
  padding: { top: number; bottom: number };
}

export function getLiveMapLayout({
  mapHeight,
  overlayHeight,
  statusHeight,
}: MeasuredHeights): LiveMapLayout {
  const expandedHeight = Math.max(MIN_SHEET_HEIGHT + MIN_MAP_HEIGHT, mapHeight - overlayHeight);
  const collapsedHeight = Math.min(
    Math.max(MIN_SHEET_HEIGHT, statusHeight),
    expandedHeight - MIN_MAP_HEIGHT,
  );
  // The avatar bubble stands above the position. In a short map, the position moves down for it.
  const bubbleClearance = Math.max(
    0,
    2 * AVATAR_BUBBLE_HEIGHT - (expandedHeight - collapsedHeight),
  );
  return {
    collapsedHeight,
    expandedHeight,
    padding: { top: overlayHeight + bubbleClearance, bottom: collapsedHeight },
  };
}
