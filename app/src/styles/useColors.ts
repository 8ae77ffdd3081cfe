import { useColorScheme } from 'react-native';

import { darkColors, lightColors } from './colors';
import type { Colors } from './colors';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}
