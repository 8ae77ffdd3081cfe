import { AVATAR_BUBBLE_HEIGHT } from '../../components/map/AvatarBubble';
import { sizes, spacing } from '../../styles/layout';

const BUTTON_ROW_HEIGHT = sizes.touchTarget + spacing.lg;
/** However long the status is, the collapsed sheet leaves this much of the map to the pin. */
const MIN_PIN_AREA_HEIGHT = 2 * BUTTON_ROW_HEIGHT;
/** The sheet's handle and the first lines of the headline. */
const MIN_SHEET_HEIGHT = 88;

interface LayoutInput {
  mapHeight: number;
  /** The buttons and banners at the top. */
  overlayHeight: number;
  statusHeight: number;
  /** On a small screen the buttons are the overlay's last row, and the pin stands between them. */
  isSmallScreen: boolean;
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
  isSmallScreen,
}: LayoutInput): LiveMapLayout {
  const pinAreaTop = isSmallScreen ? Math.max(0, overlayHeight - BUTTON_ROW_HEIGHT) : overlayHeight;
  const collapsedHeight = Math.max(
    MIN_SHEET_HEIGHT,
    Math.min(statusHeight, mapHeight - pinAreaTop - MIN_PIN_AREA_HEIGHT),
  );
  const expandedHeight = Math.max(collapsedHeight + BUTTON_ROW_HEIGHT, mapHeight - overlayHeight);
  const pinAreaHeight = Math.max(MIN_PIN_AREA_HEIGHT, mapHeight - pinAreaTop - collapsedHeight);
  // The avatar bubble stands above the position. In a short map, the position moves down for it.
  const bubbleClearance = Math.max(0, 2 * AVATAR_BUBBLE_HEIGHT - pinAreaHeight);
  return {
    collapsedHeight,
    expandedHeight,
    padding: { top: pinAreaTop + bubbleClearance, bottom: collapsedHeight },
  };
}
