import type { Locator } from '@playwright/test';

/** Longer than the 500 ms after which a press counts as a long one. */
const LONG_PRESS_MS = 900;

/** Presses the map where `marker` is drawn. A marker takes no pointer events, hence `force`. */
export async function longPressMapAt(marker: Locator) {
  await marker.click({ delay: LONG_PRESS_MS, force: true });
}

/** Taps a slider at `fraction` of its width. */
export async function tapSlider(slider: Locator, fraction: number) {
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}
