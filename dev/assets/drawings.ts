import {
  dotSizes,
  getAccuracyFill,
  MARKER_OUTLINE_COLOR,
} from '@nearwell/app/src/components/map/overlayStyle';
import { HEART_PATH, PIN_PATH } from '@nearwell/app/src/screens/auth/logoPaths';
import { lightColors } from '@nearwell/app/src/styles/colors';

/** The side of a logo's square canvas, as a multiple of the pin's height. */
export const canvasRatios = {
  tile: 1.5,
  /** Android may mask everything outside the central 66 of 108 dp. */
  adaptiveIcon: 2.3,
  statusBar: 1.1,
} as const;

const COLOR_LOGO = `<path d="${PIN_PATH}" fill="white"/>
  <path d="${HEART_PATH}" fill="${lightColors.brandTerracotta}"/>`;

/** The system rounds the corners. */
export function drawAppIcon(): string {
  const side = 100 * canvasRatios.tile;
  return wrapSvg(side, drawSquare(side, 0, lightColors.primary) + COLOR_LOGO);
}

export function drawAdaptiveIcon(): string {
  return wrapSvg(100 * canvasRatios.adaptiveIcon, COLOR_LOGO);
}

/** Android reads only the alpha channel, so the heart is a hole. */
export function drawSilhouette(canvasRatio: number): string {
  const logo = `<path d="${PIN_PATH}${HEART_PATH}" fill="white" fill-rule="evenodd"/>`;
  return wrapSvg(100 * canvasRatio, logo);
}

export function drawSplash(tileColor: string): string {
  const side = 100 * canvasRatios.tile;
  return wrapSvg(side, drawSquare(side, side * 0.28, tileColor) + COLOR_LOGO);
}

export function drawPositionDot(color: string): string {
  const radius = dotSizes.diameter / 2;
  return wrapSvg(
    dotSizes.haloDiameter,
    `<circle r="${dotSizes.haloDiameter / 2}" fill="${getAccuracyFill(color)}"/>
     <circle r="${radius}" fill="${MARKER_OUTLINE_COLOR}"/>
     <circle r="${radius - dotSizes.outlineWidth}" fill="${color}"/>`,
  );
}

function drawSquare(side: number, cornerRadius: number, color: string): string {
  return `<rect x="${-side / 2}" y="${-side / 2}" width="${side}" height="${side}"
    rx="${cornerRadius}" fill="${color}"/>`;
}

function wrapSvg(side: number, content: string): string {
  const viewBox = [-side / 2, -side / 2, side, side].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}
