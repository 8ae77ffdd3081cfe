import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { useOpenSheetRegistration } from './SheetHost';
import { sharedSheetProps } from './sheetParts';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../styles/layout';

const FADE_DURATION_MS = 150;

export interface SheetProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** False ignores the backdrop, the back button and dragging. */
  isDismissible?: boolean;
  onClose: () => void;
}

/**
 * A modal bottom sheet, open for as long as it is mounted. It hides while its screen is not
 * focused, so that it never covers an emergency. `children` render outside the navigator, without
 * its contexts, and hold no text input: a form is a screen.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  const { showBoundary } = useErrorBoundary();
  if (!isScreenFocused) return null;
  return (
    <Portal>
      {/* The portal renders outside the screen's error boundary, so this forwards an error to it. */}
      <ErrorBoundary fallback={null} onError={showBoundary}>
        <SheetOverlay {...props} />
      </ErrorBoundary>
    </Portal>
  );
}

function SheetOverlay({
  title,
  message,
  isDismissible = true,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  useOpenSheetRegistration();

  const dismissSheet = useCallback(() => {
    if (isDismissible) onClose();
  }, [isDismissible, onClose]);

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissSheet();
      return true;
    });
    return () => subscription.remove();
  }, [dismissSheet]);

  return (
    <Animated.View
      role="dialog"
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={dismissSheet}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={dismissSheet}
        style={styles.backdrop}
      />
      <BottomSheet
        {...sharedSheetProps}
        enablePanDownToClose={isDismissible}
        topInset={insets.top + spacing.xl}
        onClose={onClose}
      >
        <BottomSheetScrollView
          contentContainerStyle={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, spacing.page) },
          ]}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="textSecondary" style={styles.message}>
              {message}
            </AppText>
          )}
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(4, 12, 13, 0.55)' },
  content: { gap: 10, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
  message: { marginBottom: spacing.sm },
});
