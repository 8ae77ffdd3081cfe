import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { tones } from '../styles/colors';
import type { Tone } from '../styles/colors';
import { radii, spacing } from '../styles/layout';
import { useColors } from '../styles/useColors';

export interface ChipProps {
  text: string;
  icon?: IconName;
  tone?: Tone;
  /** What a screen reader says, where `text` relies on the icon. */
  label?: string;
}

export function Chip({ text, icon, tone = 'neutral', label }: ChipProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={17} color={foreground} />}
      <AppText variant="chip" color={foreground} accessibilityLabel={label} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: radii.card,
  },
  text: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
