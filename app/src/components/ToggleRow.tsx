import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { radii, sizes, spacing } from '../styles/layout';
import { useColors } from '../styles/useColors';

const THUMB_TRAVEL = 20;

interface ToggleRowProps {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
  leading?: ReactNode;
}

/** The whole row is the switch, which makes a larger target than the platform's control. */
export function ToggleRow({ title, value, onChange, leading }: ToggleRowProps): ReactElement {
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      label={title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {leading}
      <AppText variant="label" style={styles.title}>
        {title}
      </AppText>
      <View
        style={[styles.track, { backgroundColor: value ? colors.primary : colors.controlBorder }]}
      >
        <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1 },
  track: { width: 52, padding: 3, borderRadius: radii.pill },
  thumb: { width: 26, height: 26, borderRadius: radii.pill },
});
