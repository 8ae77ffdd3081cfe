/** Returns how far the row at `fromIndex` travels to rest at `toIndex`; negative is upwards. */
export function getRestingOffset(rowHeights: number[], fromIndex: number, toIndex: number): number {
  'worklet';
  const passedHeights =
    toIndex > fromIndex
      ? rowHeights.slice(fromIndex + 1, toIndex + 1)
      : rowHeights.slice(toIndex, fromIndex);
  return Math.sign(toIndex - fromIndex) * passedHeights.reduce((sum, height) => sum + height, 0);
}

/** Returns the index whose resting offset is nearest to `dragOffset`. */
export function getTargetIndex(
  rowHeights: number[],
  fromIndex: number,
  dragOffset: number,
): number {
  'worklet';
  const distances = rowHeights.map((_height, index) =>
    Math.abs(getRestingOffset(rowHeights, fromIndex, index) - dragOffset),
  );
  return distances.indexOf(Math.min(...distances));
}

/** Returns how far the row at `index` shifts to make room for the dragged row. */
export function getShiftOffset(
  rowHeights: number[],
  fromIndex: number,
  toIndex: number,
  index: number,
): number {
  'worklet';
  const draggedHeight = rowHeights[fromIndex] ?? 0;
  if (index > fromIndex && index <= toIndex) return -draggedHeight;
  return index < fromIndex && index >= toIndex ? draggedHeight : 0;
}
