import { useKeyboardState } from 'react-native-keyboard-controller';

import { useBottomInset } from './useBottomInset';
import { useIsSmallScreen } from './useIsSmallScreen';
import { spacing } from '../styles/layout';

interface FormFooter {
  /** The bottom padding, in points, that the keyboard may cover: it hides the home indicator. */
  keyboardOverlap: number;
  /** False where the form's status and the keyboard together would cover the focused field. */
  hasRoomForStatus: boolean;
}

/** Returns the layout of a form's footer that stays above the keyboard. */
export function useFormFooter(): FormFooter {
  const bottomInset = useBottomInset();
  const isSmallScreen = useIsSmallScreen();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  return {
    keyboardOverlap: Math.max(0, bottomInset - spacing.lg),
    hasRoomForStatus: !(isSmallScreen && isKeyboardVisible),
  };
}
