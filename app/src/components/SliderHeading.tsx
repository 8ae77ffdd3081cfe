import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '../styles/layout';

interface SliderHeadingProps {
  label: string;
  valueText: string;
}

/** Hidden from screen readers, to which the AppSlider under it says the same. */
export function SliderHeading({ label, valueText }: SliderHeadingProps): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="label" color="primary">
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  label: { flex: 1 },
});
