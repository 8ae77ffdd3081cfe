import { create } from 'zustand';

/** A smaller change of the offset is network jitter, and would only make a countdown stutter. */
const MIN_OFFSET_CHANGE_MS = 750;

/** `offsetMs` is the server's time minus the phone's. */
export const useServerClockStore = create<{ offsetMs: number }>(() => ({ offsetMs: 0 }));

export function syncServerClock(serverTime: string): void {
  const offsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(offsetMs - useServerClockStore.getState().offsetMs) >= MIN_OFFSET_CHANGE_MS) {
    useServerClockStore.setState({ offsetMs });
  }
}
