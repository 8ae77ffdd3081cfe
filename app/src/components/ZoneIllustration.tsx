import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useIsSmallScreen } from '../hooks/useIsSmallScreen';
import { useColors } from '../styles/useColors';

/** A house inside a zone, with a pin on the zone's edge. */
export function ZoneIllustration(): ReactElement {
  const colors = useColors();
  const size = useIsSmallScreen() ? 140 : 228;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 300 300">
        <Circle cx={150} cy={150} r={150} fill={colors.brandTeal} opacity={0.11} />
        <Circle
          cx={150}
          cy={150}
          r={112}
          fill={colors.brandTeal}
          fillOpacity={0.16}
          stroke={colors.primary}
          strokeWidth={3}
          strokeDasharray={[4, 12]}
          strokeLinecap="round"
        />
        <Rect x={92} y={194} width={116} height={14} rx={7} fill="#0B4A49" opacity={0.12} />
        <Path
          d="M104 140 150 100 196 140V190a12 12 0 0 1-12 12H116a12 12 0 0 1-12-12Z"
          fill="#FFFFFF"
        />
        <Path
          d="M92 148 150 97 208 148"
          fill="none"
          stroke={colors.primary}
          strokeWidth={11}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d="M136 202V172a14 14 0 0 1 28 0V202Z" fill={colors.brandTerracotta} />
        <Circle cx={150} cy={136} r={7} fill={colors.brandTeal} />
        <Path
          d="M240 84C228 69 217 58 217 44a23 23 0 0 1 46 0C263 58 252 69 240 84Z"
          fill={colors.brandTerracotta}
        />
        <Circle cx={240} cy={44} r={8.5} fill="#FFFFFF" />
      </Svg>
    </View>
  );
}
