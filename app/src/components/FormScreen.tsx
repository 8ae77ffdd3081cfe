import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { FormStatus } from './FormStatus';
import type { FormStatusProps } from './FormStatus';
import { Screen, ScreenFooter } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import type { ScreenHeaderProps } from './ScreenHeader';
import { useFormFooter } from '../hooks/useFormFooter';
import { useLayoutHeight } from '../hooks/useLayoutHeight';
import { spacing } from '../styles/layout';

/** Room under the caret for the rest of the field and an error of three lines. */
const FIELD_CLEARANCE = 80;

interface FormScreenProps extends PropsWithChildren, ScreenHeaderProps, FormStatusProps {
  /** The submit button and any other action. They stay above the keyboard. */
  actions: ReactNode;
}

export function FormScreen({
  actions,
  error,
  offlineText,
  children,
  ...headerProps
}: FormScreenProps): ReactElement {
  const navigation = useNavigation();
  const [footerHeight, onFooterLayout] = useLayoutHeight();
  const { keyboardOverlap, hasRoomForStatus } = useFormFooter();

  useEffect(() => {
    if (error) Keyboard.dismiss();
  }, [error]);
  useEffect(() => navigation.addListener('blur', () => Keyboard.dismiss()), [navigation]);

  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - keyboardOverlap + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: keyboardOverlap }} onLayout={onFooterLayout}>
        <ScreenFooter>
          {hasRoomForStatus && <FormStatus error={error} offlineText={offlineText} />}
          {actions}
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    // Lets the last field scroll far enough up for an error that has yet to appear.
    paddingBottom: FIELD_CLEARANCE,
  },
});
