import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';

import { lightColors } from '../../styles/colors';
import { fontFamilies } from '../../styles/typography';
import { useColors } from '../../styles/useColors';

/** The back of the pendant, with its label magnified. The pendant is white in both themes. */
export function PendantBackIllustration({ height }: { height: number }): ReactElement {
  const colors = useColors();
  const { surface, surfaceMuted, controlBorder, accentContainer, text, textSecondary } =
    lightColors;

  return (
    <Svg width={(height * 320) / 170} height={height} viewBox="0 0 320 170">
      <Path
        d="M38 -4Q50 18 64 34Q78 18 90 -4"
        fill="none"
        stroke={colors.primary}
        strokeWidth={4}
      />
      <Rect x={56} y={26} width={16} height={18} rx={5} fill={colors.primary} />
      <Rect x={22} y={43} width={84} height={112} rx={40} fill={text} opacity={0.1} />
      <Rect x={22} y={38} width={84} height={112} rx={40} fill={surface} />
      <Circle cx={56} cy={131} r={3.5} fill={colors.brandTerracotta} />
      <Circle cx={72} cy={131} r={3.5} fill={colors.brandTerracotta} />

      <Path d="M87 76L136 53V131L87 108Z" fill={colors.brandTeal} opacity={0.25} />
      <Rect
        x={38}
        y={76}
        width={52}
        height={32}
        rx={6}
        fill={surfaceMuted}
        stroke={colors.brandTeal}
        strokeWidth={2}
      />
      <Path d="M46 87H60M46 97H82" stroke={controlBorder} strokeWidth={4} strokeLinecap="round" />

      <Rect x={126} y={52} width={178} height={80} rx={14} fill={surface} />
      <Text x={141} y={77} fill={textSecondary} fontFamily={fontFamilies.bold} fontSize={14}>
        IMEI
      </Text>
      <Rect
        x={135}
        y={86}
        width={160}
        height={34}
        rx={9}
        fill={accentContainer}
        stroke={colors.brandTerracotta}
        strokeWidth={2}
      />
      <Text
        x={215}
        y={108.5}
        fill={text}
        fontFamily={fontFamilies.extraBold}
        fontSize={16}
        textAnchor="middle"
      >
        123456789012345
      </Text>
    </Svg>
  );
}
