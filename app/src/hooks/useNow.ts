import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServerClockStore } from '../stores/serverClockStore';

const DEFAULT_TICK_MS = 10_000;

/** Returns the phone's time in milliseconds, updated every `tickMs`. */
export function usePhoneNow(tickMs: number = DEFAULT_TICK_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setNowMs(Date.now());
    const timer = setInterval(updateNow, tickMs);
    // Timers pause in the background. Without this, an old position would briefly read as fresh.
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [tickMs]);

  return nowMs;
}

/** Returns the server's time in milliseconds. Use it for the age of anything the server dated. */
export function useServerNow(tickMs: number = DEFAULT_TICK_MS): number {
  return usePhoneNow(tickMs) + useServerClockStore(({ offsetMs }) => offsetMs);
}
