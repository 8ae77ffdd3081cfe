import type { MapProps } from '@nearwell/app/src/services/map';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ViewportControls } from './useViewport';

/** The wheel distance, in pixels, that halves or doubles the scale. */
const WHEEL_DISTANCE_PER_ZOOM_LEVEL = 300;

interface WheelEvent {
  nativeEvent: { deltaY: number; offsetX: number; offsetY: number };
}

interface GestureLayerProps extends Pick<MapProps, 'onPress' | 'onLongPress' | 'onUserMove'> {
  controls: ViewportControls;
}

export function GestureLayer({
  controls: { projection, panBy, zoomBy },
  onPress,
  onLongPress,
  onUserMove,
}: GestureLayerProps): ReactElement {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onStart(() => onUserMove?.())
    .onChange(({ changeX, changeY }) => panBy(changeX, changeY));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => onUserMove?.())
    .onChange(({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, { x: focalX, y: focalY }));
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart((point) => onLongPress?.(projection.toCoordinates(point)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((point) => onPress?.(projection.toCoordinates(point)));

  // react-native-web forwards `onWheel`. React Native neither declares nor reads it.
  const wheelProps = {
    onWheel: ({ nativeEvent: { deltaY, offsetX, offsetY } }: WheelEvent): void => {
      onUserMove?.();
      zoomBy(2 ** (-deltaY / WHEEL_DISTANCE_PER_ZOOM_LEVEL), { x: offsetX, y: offsetY });
    },
  };

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill} {...wheelProps} />
    </GestureDetector>
  );
}
