import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/**
 * A request in flight when the app is suspended would suppress the reload on return, and its old
 * answer would then pass for a fresh one.
 */
export function useCancelQueriesInBackground(): void {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (!isFocused) void queryClient.cancelQueries();
      }),
    [queryClient],
  );
}
