import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { HEART_PATH, PIN_PATH } from './logoPaths';
import { lightColors } from '../../styles/colors';

/** The app icon, which has the same colors in both themes. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-75 -75 150 150">
        <Rect x={-75} y={-75} width={150} height={150} rx={42} fill={lightColors.primary} />
        <Path d={PIN_PATH} fill={lightColors.onPrimary} />
        <Path d={HEART_PATH} fill={lightColors.brandTerracotta} />
      </Svg>
    </View>
  );
}
