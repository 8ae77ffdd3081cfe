import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../hooks/useBottomInset';
import type { ColorName } from '../styles/colors';
import { spacing } from '../styles/layout';
import { useColors } from '../styles/useColors';

interface ScreenProps extends PropsWithChildren {
  background?: ColorName;
}

/** Fills the screen below the status bar. */
export function Screen({ background = 'background', children }: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors[background] }]}>
      {children}
    </View>
  );
}

/** Holds a screen's main actions above the tab bar or the home indicator. */
export function ScreenFooter({ background = 'background', children }: ScreenProps): ReactElement {
  const backgroundColor = useColors()[background];
  const paddingBottom = Math.max(useBottomInset(), spacing.lg);
  // Cards that scroll under the footer fade out, instead of ending at an invisible edge.
  const fade = background === 'background' && { boxShadow: `0 -4px 8px 2px ${backgroundColor}` };
  return <View style={[styles.footer, { paddingBottom, backgroundColor }, fade]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: 10, paddingHorizontal: spacing.page, paddingTop: spacing.md },
});
