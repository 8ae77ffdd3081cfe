import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { ChoiceProps } from '../../components/ChoiceChips';
import { Touchable } from '../../components/Touchable';
import { radii, shadows, sizes, spacing } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  const colors = useColors();
  const selectedColors = { backgroundColor: colors.surface, borderColor: colors.controlBorder };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              if (!isSelected) onSelect(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && [shadows.card, selectedColors]]}>
              <AppText variant="secondaryBold" color={isSelected ? 'text' : 'textSecondary'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text the segments wrap, so that no label breaks inside a word.
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.field },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.field - spacing.xs,
  },
});
