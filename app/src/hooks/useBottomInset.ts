import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the height of the home indicator's area, or 0 in a tab, where the tab bar covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isInTab = use(TabBarLayoutContext) !== undefined;
  return isInTab ? 0 : insets.bottom;
}
