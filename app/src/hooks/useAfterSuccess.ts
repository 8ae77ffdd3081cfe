import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `leaveScreen` once `isSuccess` is true. Unlike a mutation's callback, it runs after the
 * render that lifts a DiscardGuard, and waits while an emergency covers the screen.
 */
export function useAfterSuccess(isSuccess: boolean, leaveScreen: () => void): void {
  const isFocused = useIsFocused();
  const handleSuccess = useEffectEvent(leaveScreen);

  useEffect(() => {
    if (isSuccess && isFocused) handleSuccess();
  }, [isSuccess, isFocused]);
}
