import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';
import { tones } from '../styles/colors';
import type { ColorName } from '../styles/colors';
import { radii, sizes, spacing } from '../styles/layout';
import { useColors } from '../styles/useColors';

export type ButtonVariant =
  'primary' | 'tonal' | 'outline' | 'text' | 'emergency' | 'danger' | 'dangerOutline';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: tones.primarySolid,
  tonal: tones.primary,
  outline: { foreground: 'text', background: 'surface', border: 'border' },
  text: { foreground: 'primary' },
  emergency: tones.emergency,
  danger: tones.danger,
  dangerOutline: { foreground: 'danger', background: 'surface', border: 'border' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isLoading || isDisabled}
      aria-busy={isLoading}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: 1.5 },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} color={foreground} />}
      <AppText variant="label" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  textButton: { minHeight: sizes.touchTarget },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
