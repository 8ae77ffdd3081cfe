import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { AccessibilityActionEvent } from 'react-native';

import { lightColors } from '../styles/colors';
import { radii, shadows, sizes } from '../styles/layout';
import { useColors } from '../styles/useColors';

const THUMB_SIZE = 28;
const ANDROID_SEEK_BAR_HEIGHT = 18;
/** A screen reader crosses the whole range in at most this many swipes. */
const MAX_SWIPE_COUNT = 50;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AppSliderProps {
  /** Names the slider for screen readers. */
  label: string;
  /** What a screen reader says for `value`, such as "200 m". */
  valueText: string;
  /** An integer from 0 to `maxValue`. */
  value: number;
  /** At least 1. */
  maxValue: number;
  onChange: (value: number) => void;
}

/**
 * The platform's slider handles the gestures. The track and thumb are drawn over it, because it
 * has no setting for the track's height or the thumb's shadow.
 */
export function AppSlider({
  label,
  valueText,
  value,
  maxValue,
  onChange,
}: AppSliderProps): ReactElement {
  const colors = useColors();

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = Math.ceil(maxValue / MAX_SWIPE_COUNT);
    if (nativeEvent.actionName === 'increment') onChange(Math.min(maxValue, value + step));
    if (nativeEvent.actionName === 'decrement') onChange(Math.max(0, value - step));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden style={styles.target}>
        <Slider
          tapToSeek
          step={1}
          value={value}
          maximumValue={maxValue}
          onValueChange={onChange}
          thumbSize={THUMB_SIZE}
          thumbTintColor="transparent"
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          style={Platform.OS === 'android' && styles.androidSlider}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.drawing]}>
        <View
          style={[styles.track, styles.leftTrack, { flex: value, backgroundColor: colors.primary }]}
        />
        <View style={[styles.thumb, { borderColor: colors.controlBorder }]} />
        <View
          style={[
            styles.track,
            styles.rightTrack,
            { flex: maxValue - value, backgroundColor: colors.border },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  // The library passes no height to the SeekBar, so only a transform enlarges its touch target.
  androidSlider: {
    opacity: 0,
    transform: [{ scaleY: sizes.touchTarget / ANDROID_SEEK_BAR_HEIGHT }],
  },
  drawing: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  track: { height: 6 },
  leftTrack: { borderTopLeftRadius: radii.pill, borderBottomLeftRadius: radii.pill },
  rightTrack: { borderTopRightRadius: radii.pill, borderBottomRightRadius: radii.pill },
  thumb: {
    ...shadows.floating,
    zIndex: 1,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.pill,
    backgroundColor: lightColors.surface,
  },
});
