import { PortalProvider } from '@gorhom/portal';
import { useEffect } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create<number>(() => 0);

/** Renders sheets above `children`, and hides those from TalkBack meanwhile: Android has no modal views. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const isCovered = useOpenSheetCount() > 0;
  return (
    <PortalProvider>
      <View
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
    </PortalProvider>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useOpenSheetRegistration(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
