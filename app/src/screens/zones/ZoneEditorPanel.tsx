import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormStatus } from '../../components/FormStatus';
import { ScreenFooter } from '../../components/Screen';
import { useFormFooter } from '../../hooks/useFormFooter';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { radii, shadows, spacing } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

/** The rest of the screen's height is left to the map. */
const MAX_HEIGHT_RATIO = 0.53;

interface ZoneEditorPanelProps extends PropsWithChildren {
  actions: ReactNode;
  error: Error | null;
  scrollViewRef: Ref<ScrollView>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Rests on the screen's bottom edge or on the keyboard. Its fields scroll; its actions never do. */
export function ZoneEditorPanel({
  actions,
  error,
  scrollViewRef,
  onLayout,
  children,
}: ZoneEditorPanelProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const isSmallScreen = useIsSmallScreen();
  const { keyboardOverlap, hasRoomForStatus } = useFormFooter();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-keyboardOverlap}
      pointerEvents="box-none"
      style={[styles.container, { paddingTop: insets.top }]}
    >
      <View
        onLayout={onLayout}
        style={[
          styles.panel,
          { maxHeight, backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <ScrollView
          ref={scrollViewRef}
          persistentScrollbar
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fields}
        >
          {children}
        </ScrollView>
        <View style={isSmallScreen && [styles.separatedFooter, { borderColor: colors.border }]}>
          <ScreenFooter background="surface">
            {hasRoomForStatus && <FormStatus error={error} />}
            {actions}
          </ScreenFooter>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    ...shadows.sheet,
    flexShrink: 1,
    paddingTop: spacing.md,
    // In the dark theme the shadow alone does not separate the panel from the map.
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fields: { paddingHorizontal: spacing.page, paddingTop: spacing.sm },
  separatedFooter: { borderTopWidth: 1 },
});
