import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import type { ColorName } from '../styles/colors';
import { sizes, spacing } from '../styles/layout';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Secondary lines under the title. */
  details?: readonly string[];
  /** Gives way to large text, unless `isLeadingEssential`. */
  leading?: ReactNode;
  isLeadingEssential?: boolean;
  /** A row with `onPress` shows a chevron by default. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** What a screen reader says of a row with `onPress`; by default, the title and details. */
  label?: string;
}

export function ListRow({
  title,
  titleColor,
  details = [],
  leading,
  isLeadingEssential = false,
  trailing,
  onPress,
  label,
}: ListRowProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const content = (
    <>
      {(isLeadingEssential || !isNarrowScreen) && leading}
      <View style={styles.texts}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        ))}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="textSecondary" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={label ?? [title, ...details].join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
