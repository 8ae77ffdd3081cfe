import { Children, Fragment, isValidElement } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { radii, shadows, spacing } from '../styles/layout';
import { useColors } from '../styles/useColors';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowGroupItemProps extends PropsWithChildren {
  index: number;
  rowCount: number;
}

/** One row of a virtualized list. Consecutive items look like a RowGroup. */
export function RowGroupItem({ index, rowCount, children }: RowGroupItemProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        index === 0 && styles.firstItem,
        index === rowCount - 1 && styles.lastItem,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  card: { ...shadows.card, borderRadius: radii.card },
  firstItem: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastItem: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { height: 1, marginHorizontal: spacing.lg },
});
