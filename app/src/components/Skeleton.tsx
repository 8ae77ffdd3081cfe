import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';
import { ICON_TILE_SIZE } from './IconTile';
import { radii, spacing } from '../styles/layout';
import { useColors } from '../styles/useColors';

const LINE_WIDTHS = ['55%', '70%', '45%'] as const;

/** Pulsing cards that stand for a list while it loads. */
export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().border };
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulse]}
    >
      {LINE_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill, { width }]} />
            <View style={[styles.line, fill]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  tile: { width: ICON_TILE_SIZE, height: ICON_TILE_SIZE, borderRadius: radii.field },
  lines: { flex: 1, gap: 10 },
  line: { width: '85%', height: 12, borderRadius: radii.pill },
});
