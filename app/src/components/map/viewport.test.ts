import { describe, expect, it } from 'vitest';

import { fitCamera, NO_PADDING } from './viewport';

const CAMERA = { center: { lat: 41.3874, lng: 2.1686 }, radiusM: 360 };
const SIZE = { width: 400, height: 800 };

describe('fitCamera', () => {
  it('fits the circle to the width, less the margins, when the height is ample', () => {
    expect(fitCamera(CAMERA, SIZE, NO_PADDING).metersPerPoint).toBe(2);
  });

  it('zooms out when the padding leaves less height than width', () => {
    expect(fitCamera(CAMERA, SIZE, { top: 100, bottom: 480 }).metersPerPoint).toBe(4);
  });

  it('keeps a positive scale when the padding covers the whole map', () => {
    expect(fitCamera(CAMERA, SIZE, { top: 500, bottom: 500 }).metersPerPoint).toBe(12);
  });
});
