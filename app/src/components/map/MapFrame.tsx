import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';

import { getTileColors } from './tileColors';
import type { MapSize } from './viewport';
import { useIsDarkTheme } from '../../styles/useColors';

interface MapFrameProps {
  accessibilityLabel: string;
  /** Called once the frame has a size, because a camera cannot be fitted without one. */
  children: (size: MapSize) => ReactNode;
}

/** Fills its parent, and presents the map inside it to screen readers as one labelled image. */
export function MapFrame({ accessibilityLabel, children }: MapFrameProps): ReactElement {
  const [size, setSize] = useState<MapSize>();
  const backgroundColor = getTileColors(useIsDarkTheme(), false).land;

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen reports an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[StyleSheet.absoluteFill, styles.frame, { backgroundColor }]}
      onLayout={handleLayout}
    >
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
