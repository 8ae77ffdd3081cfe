import { describe, expect, it } from 'vitest';

import { avatarColors, darkColors, lightColors, tones } from './colors';
import type { ColorName, ColorPair } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const PAGE_BACKGROUNDS: ColorName[] = ['background', 'surface'];
const TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'primary',
  'danger',
  'accent',
  'warning',
];
const CONTAINERS: ColorName[] = [
  'surfaceMuted',
  'primaryContainer',
  'dangerContainer',
  'accentContainer',
  'warningContainer',
];

function buildPairs(foregrounds: ColorName[], backgrounds: ColorName[]): ColorPair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

/** WCAG 2.2's relative luminance of a "#RRGGBB" color. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_themeName, colors) => {
  it.each([
    ...Object.values(tones),
    ...buildPairs(TEXT_COLORS, PAGE_BACKGROUNDS),
    ...buildPairs(['text', 'textSecondary'], CONTAINERS),
  ])('$foreground on $background meets WCAG AA', ({ foreground, background }) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(PAGE_BACKGROUNDS)('the outline of a control on %s meets WCAG AA', (background) => {
    expect(getContrast(colors.controlBorder, colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});

it.each(avatarColors)('an initial on $background meets WCAG AA', ({ foreground, background }) => {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
