import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { PendantIllustration } from '../../components/PendantIllustration';
import { radii, spacing } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

/** The pendant calling a phone. */
export function SosCallIllustration({ height }: { height: number }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.row, { height }]}>
      <PendantIllustration size={height * 0.88} />
      <Icon name="more-horiz" size={height * 0.26} color="brandTeal" />
      <View style={[styles.phone, { padding: height * 0.12, backgroundColor: colors.primary }]}>
        <Icon name="phone-in-talk" size={height * 0.24} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  phone: { borderRadius: radii.pill },
});
