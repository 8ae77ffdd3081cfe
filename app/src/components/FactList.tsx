import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import type { ColorName } from '../styles/colors';
import { spacing } from '../styles/layout';

interface FactListProps {
  facts: { icon: IconName; text: string }[];
  iconColor: ColorName;
}

/** A card of short statements, each with an icon. */
export function FactList({ facts, iconColor }: FactListProps): ReactElement {
  return (
    <Card style={styles.card}>
      {facts.map(({ icon, text }) => (
        <View key={text} style={styles.fact}>
          <Icon name={icon} size={22} color={iconColor} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
