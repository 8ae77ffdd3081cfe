import { describe, expect, it } from 'vitest';

import { getRestingOffset, getShiftOffset, getTargetIndex } from './dragGeometry';

const ROW_HEIGHTS = [60, 100, 80];

describe('getRestingOffset', () => {
  it('adds the heights of the rows passed downwards', () => {
    expect(getRestingOffset(ROW_HEIGHTS, 0, 2)).toBe(180);
  });

  it('subtracts the heights of the rows passed upwards', () => {
    expect(getRestingOffset(ROW_HEIGHTS, 2, 0)).toBe(-160);
  });
});

describe('getTargetIndex', () => {
  it.each([
    { dragOffset: -500, expectedIndex: 0 },
    { dragOffset: 49, expectedIndex: 0 },
    { dragOffset: 51, expectedIndex: 1 },
    { dragOffset: 500, expectedIndex: 2 },
  ])(
    'returns $expectedIndex for the first row dragged by $dragOffset',
    ({ dragOffset, expectedIndex }) => {
      expect(getTargetIndex(ROW_HEIGHTS, 0, dragOffset)).toBe(expectedIndex);
    },
  );
});

describe('getShiftOffset', () => {
  it('shifts a passed row by the height of the dragged row', () => {
    expect(getShiftOffset(ROW_HEIGHTS, 2, 1, 1)).toBe(80);
  });

  it('does not shift a row that has not been passed', () => {
    expect(getShiftOffset(ROW_HEIGHTS, 0, 1, 2)).toBe(0);
  });
});
