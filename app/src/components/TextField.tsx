import { useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import type { TextInputProps } from 'react-native';

import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { IconButton } from './IconButton';
import type { ColorName } from '../styles/colors';
import { radii, sizes, spacing } from '../styles/layout';
import { fontFamilies, MAX_FONT_SCALE, typography } from '../styles/typography';
import { useColors } from '../styles/useColors';

const LABEL_LINE_HEIGHT = 18;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  label: string;
  value: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** Hides the text, and adds a button that reveals it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

/** A text input whose label floats above the text once it has focus or content. */
export function TextField({
  label,
  hint,
  error,
  isPassword = false,
  placeholder,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  const labelHeight = spacing.sm + LABEL_LINE_HEIGHT * fontScale;
  const isMasked = isPassword && !isPasswordVisible;
  const isLabelRaised = isFocused || inputProps.value !== '';
  const highlightColor = getHighlightColor(error !== undefined, isFocused);

  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: colors[highlightColor ?? 'controlBorder'],
          },
        ]}
      >
        <View
          aria-hidden
          style={[
            styles.label,
            isLabelRaised && styles.raisedLabel,
            isPassword && styles.passwordLabel,
          ]}
        >
          <AppText
            color={highlightColor ?? 'textSecondary'}
            numberOfLines={1}
            style={isLabelRaised && styles.raisedLabelText}
          >
            {label}
          </AppText>
        </View>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholder={isLabelRaised ? placeholder : undefined}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          secureTextEntry={isMasked}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          returnKeyType={getReturnKeyType(inputProps)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            !isMasked && styles.unmaskedInput,
            { color: colors.text, paddingTop: labelHeight },
            // Multiline text scrolls through its padding, where it would overlap the label.
            inputProps.multiline && [styles.multilineInput, { marginTop: labelHeight }],
          ]}
        />
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? 'visibility-off' : 'visibility'}
            label={isPasswordVisible ? t('common.hidePassword') : t('common.showPassword')}
            color="textSecondary"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
      </View>
      {/* Announcements interrupt each other, so only the focused field makes one. */}
      <FieldMessage hint={hint} error={error} isSilent={!isFocused} />
    </View>
  );
}

/** An iOS number pad has no return key, and React Native would add a toolbar with English text. */
function getReturnKeyType({
  keyboardType,
  returnKeyType,
}: TextInputProps): TextInputProps['returnKeyType'] {
  return Platform.OS === 'ios' && keyboardType?.endsWith('-pad') ? undefined : returnKeyType;
}

function getHighlightColor(hasError: boolean, isFocused: boolean): ColorName | undefined {
  if (hasError) return 'danger';
  return isFocused ? 'primary' : undefined;
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  label: {
    position: 'absolute',
    top: 17,
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
  },
  raisedLabel: { top: 7 },
  passwordLabel: { right: sizes.touchTarget },
  raisedLabelText: { fontSize: 13, lineHeight: LABEL_LINE_HEIGHT },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 58,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
    fontSize: typography.body.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Masked text keeps the system font, because Urbanist's bullets are too small to count.
  unmaskedInput: { fontFamily: fontFamilies.medium },
  multilineInput: { minHeight: 106, paddingTop: 0, textAlignVertical: 'top' },
});
