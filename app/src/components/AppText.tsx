import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';

import type { ColorName } from '../styles/colors';
import { MAX_FONT_SCALE, typography } from '../styles/typography';
import type { TextVariant } from '../styles/typography';
import { useColors } from '../styles/useColors';

/** Headings are already large, so they scale less than body text, as in the system's own apps. */
const MAX_FONT_SIZE = 44;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const variantStyle = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / variantStyle.fontSize)}
      style={[variantStyle, { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    >
      {typeof children === 'string' ? attachUnits(children) : children}
    </Text>
  );
}

/** Replaces the space in "320 m" with a no-break space, so that a line never ends between them. */
function attachUnits(text: string): string {
  return text.replace(/(\d) (k?m|min|h)\b/g, '$1\u00A0$2');
}
