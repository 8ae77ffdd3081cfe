// Regenerates everything in app/assets. Run: npx tsx dev/assets/main.ts
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { dotSizes, getOverlayColors } from '@nearwell/app/src/components/map/overlayStyle';
import { darkColors, lightColors } from '@nearwell/app/src/styles/colors';
import { EMERGENCY_SOUND_FILE } from '@nearwell/shared';
import sharp from 'sharp';

import { synthesizeAlarm } from './alarmSound';
import {
  canvasRatios,
  drawAdaptiveIcon,
  drawAppIcon,
  drawPositionDot,
  drawSilhouette,
  drawSplash,
} from './drawings';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../app/assets');

async function writePng(fileName: string, sizePx: number, svg: string): Promise<void> {
  await sharp(Buffer.from(svg))
    .resize(sizePx, sizePx)
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

async function writeDot(name: string, color: string): Promise<void> {
  const svg = drawPositionDot(color);
  await writePng(`map/dot_${name}.png`, dotSizes.haloDiameter, svg);
  await writePng(`map/dot_${name}@2x.png`, 2 * dotSizes.haloDiameter, svg);
  await writePng(`map/dot_${name}@3x.png`, 3 * dotSizes.haloDiameter, svg);
}

await mkdir(path.join(OUTPUT_DIRECTORY, 'map'), { recursive: true });

await writePng('icon.png', 1024, drawAppIcon());
await writePng('adaptive-icon.png', 1024, drawAdaptiveIcon());
await writePng('monochrome-icon.png', 1024, drawSilhouette(canvasRatios.adaptiveIcon));
await writePng('notification-icon.png', 96, drawSilhouette(canvasRatios.statusBar));
await writePng('splash-light.png', 512, drawSplash(lightColors.primary));
await writePng('splash-dark.png', 512, drawSplash(darkColors.primaryContainer));

const lightPinColors = getOverlayColors('light').pin;
const darkPinColors = getOverlayColors('dark').pin;
await writeDot('live', lightPinColors.live);
await writeDot('live_dark', darkPinColors.live);
await writeDot('stale', lightPinColors.stale);
await writeDot('stale_dark', darkPinColors.stale);
await writeDot('pending', lightPinColors.pending);
await writeDot('emergency', lightPinColors.emergency);

await writeFile(path.join(OUTPUT_DIRECTORY, EMERGENCY_SOUND_FILE), synthesizeAlarm());
