import type { PinTone } from '../../services/map';
import { darkColors, lightColors } from '../../styles/colors';
import type { Colors } from '../../styles/colors';

export type MapTheme = 'light' | 'dark';

export interface OverlayColors {
  pin: Record<PinTone, string>;
  zoneStroke: string;
  zoneFill: string;
  zoneLabelText: string;
  route: string;
  routeCasing: string;
  routeEnd: string;
  selection: string;
  selectionText: string;
}

/** Separates a marker from any tile under it. */
export const MARKER_OUTLINE_COLOR = '#FFFFFF';

/** In points, like the stroke widths and the dash pattern. */
export const dotSizes = { diameter: 18, outlineWidth: 3, haloDiameter: 52 } as const;
export const strokeWidths = { zone: 1.5, route: 4.5, routeCasing: 8, routeGap: 3 } as const;
export const ROUTE_GAP_DASH_PATTERN = [6, 7];

const ZONE_FILL_ALPHA_HEX = '26';
const ACCURACY_FILL_ALPHA_HEX = '2E';

function createOverlayColors(
  colors: Colors,
  grey: string,
): Record<'normal' | 'muted', OverlayColors> {
  const normal = {
    pin: {
      live: colors.primary,
      stale: grey,
      pending: colors.pendingFall,
      emergency: colors.emergency,
    },
    zoneStroke: colors.primary,
    zoneFill: colors.brandTeal + ZONE_FILL_ALPHA_HEX,
    zoneLabelText: colors.onPrimary,
    route: colors.primary,
    routeCasing: colors.surface,
    routeEnd: lightColors.accent,
    selection: colors.text,
    selectionText: colors.surface,
  };
  return { normal, muted: { ...normal, zoneStroke: grey, zoneFill: grey + ZONE_FILL_ALPHA_HEX } };
}

const overlayColors = {
  light: createOverlayColors(lightColors, '#6B6B6B'),
  dark: createOverlayColors(darkColors, '#A3A3A3'),
};

/** Satellite imagery is dark, so its overlays take the dark theme's colors. */
export function getOverlayTheme(isDarkTheme: boolean, isSatellite: boolean): MapTheme {
  return isDarkTheme || isSatellite ? 'dark' : 'light';
}

/** Equal arguments return the same object, so the result can be a prop of a memoized overlay. */
export function getOverlayColors(theme: MapTheme, isMuted = false): OverlayColors {
  return overlayColors[theme][isMuted ? 'muted' : 'normal'];
}

/** Returns the translucent fill of the accuracy circle and of the position dot's halo. */
export function getAccuracyFill(pinColor: string): string {
  return pinColor + ACCURACY_FILL_ALPHA_HEX;
}
