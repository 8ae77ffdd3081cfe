import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { useIsSmallScreen } from '../hooks/useIsSmallScreen';
import { tones } from '../styles/colors';
import type { Tone } from '../styles/colors';
import { radii, spacing } from '../styles/layout';
import { useColors } from '../styles/useColors';

interface EmptyStateProps extends PropsWithChildren {
  /** An icon to draw in a circle, or a drawing. */
  illustration: IconName | ReactElement;
  tone?: Tone;
  title: string;
  message: string;
}

/** Fills the free space of a screen. `children` are its actions. */
export function EmptyState({
  illustration,
  tone = 'primary',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const iconSize = useIsSmallScreen() ? 24 : 40;
  return (
    <View style={styles.container}>
      {typeof illustration === 'string' ? (
        <View style={[styles.outerCircle, { borderColor: colors[background] }]}>
          <View
            style={[
              styles.innerCircle,
              { padding: iconSize * 0.6, backgroundColor: colors[background] },
            ]}
          >
            <Icon name={illustration} size={iconSize} color={foreground} />
          </View>
        </View>
      ) : (
        illustration
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.page,
    paddingVertical: spacing.lg,
  },
  outerCircle: { padding: spacing.sm, borderWidth: 2, borderRadius: radii.pill },
  innerCircle: { borderRadius: radii.pill },
  texts: { maxWidth: 320, gap: spacing.sm },
});
