import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '../styles/layout';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A note under the content. */
  footnote?: string;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="secondaryBold" color="textSecondary" style={styles.inset}>
        {title}
      </AppText>
      {children}
      {footnote !== undefined && (
        <AppText variant="secondary" color="textSecondary" style={styles.inset}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  inset: { paddingHorizontal: spacing.xs },
});
