import { useWindowDimensions } from 'react-native';

const SMALL_SCREEN_HEIGHT = 680;

/** Returns true on a small phone, and on any phone whose text size leaves as little room. */
export function useIsSmallScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SMALL_SCREEN_HEIGHT;
}
