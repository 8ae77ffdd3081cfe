import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../styles/layout';

interface ScreenScrollViewProps extends PropsWithChildren {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling body of a screen: page margins, and a gap between its children. */
export function ScreenScrollView({ onRefresh, children }: ScreenScrollViewProps): ReactElement {
  const paddingBottom = Math.max(useBottomInset(), spacing.lg);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
  },
});
