import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 280;

/** Returns true when large text leaves a row so little width that its words could break. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_SCREEN_WIDTH;
}
