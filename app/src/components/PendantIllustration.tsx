import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';

import { fontFamilies } from '../styles/typography';
import { useColors } from '../styles/useColors';

/** The pendant on its cord, inside two rings. */
export function PendantIllustration({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 300 300">
        <Circle cx={150} cy={150} r={150} fill={colors.brandTeal} opacity={0.11} />
        <Circle cx={150} cy={150} r={112} fill={colors.brandTeal} opacity={0.16} />
        <Path
          d="M91 13C108 52 129 80 150 100 171 80 192 52 209 13"
          fill="none"
          stroke={colors.primary}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
        <Rect x={141} y={90} width={18} height={20} rx={6} fill={colors.primary} />
        <Rect x={100} y={110} width={100} height={131} rx={48} fill="#0B4A49" opacity={0.06} />
        <Rect x={103} y={110} width={94} height={126} rx={45} fill="#0B4A49" opacity={0.1} />
        <Rect x={103} y={104} width={94} height={126} rx={45} fill="#FFFFFF" />
        <Circle cx={150} cy={158} r={30} fill={colors.brandTerracotta} />
        <Text
          x={150}
          y={164.5}
          fill="#FFFFFF"
          fontFamily={fontFamilies.extraBold}
          fontSize={18}
          textAnchor="middle"
        >
          SOS
        </Text>
        {[138, 150, 162].map((x) => (
          <Circle key={x} cx={x} cy={207} r={2.8} fill="#B8C4C5" />
        ))}
      </Svg>
    </View>
  );
}
