import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing } from '../styles/layout';
import { useColors } from '../styles/useColors';

/** By default the library presents a whole sheet to screen readers as one slider, in English. */
export const sharedSheetProps = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
};

function SheetBackground({ style }: Pick<BottomSheetBackgroundProps, 'style'>): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.surface, outlineColor: colors.border },
      ]}
    />
  );
}

export function SheetHandle(): ReactElement {
  const colors = useColors();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  background: {
    ...shadows.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    // The shadow is invisible in the dark theme.
    outlineWidth: 1,
    outlineStyle: 'solid',
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: 11,
    borderRadius: radii.pill,
  },
});
