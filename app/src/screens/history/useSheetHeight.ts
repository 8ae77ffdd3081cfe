import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';

import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';

/** The share of the view that the collapsed sheet may cover. */
const MAX_SHEET_RATIO = 0.56;
/** The handle, the title and the slider. */
const MIN_SHEET_HEIGHT = 116;
/** Also shows the top of the first row, as a sign that the list goes on. */
const COMPACT_SHEET_HEIGHT = 152;

interface SheetHeight {
  /** The height of the collapsed sheet. */
  sheetHeight: number;
  /** Measures the view that the map and the sheet share. */
  onViewLayout: (event: LayoutChangeEvent) => void;
  setContentHeight: (height: number) => void;
}

/** A short list shows in full. On a small screen a long one leaves most of the view to the map. */
export function useSheetHeight(): SheetHeight {
  const { fontScale } = useWindowDimensions();
  const isSmallScreen = useIsSmallScreen();
  const [viewHeight, onViewLayout] = useLayoutHeight();
  const [contentHeight, setContentHeight] = useState(Infinity);

  const maxHeight = viewHeight * MAX_SHEET_RATIO;
  const isCompact = isSmallScreen && contentHeight > maxHeight;
  const preferredHeight = isCompact ? COMPACT_SHEET_HEIGHT * fontScale : contentHeight;
  const sheetHeight = Math.max(MIN_SHEET_HEIGHT, Math.min(preferredHeight, maxHeight));
  return { sheetHeight, onViewLayout, setContentHeight };
}
