import { usePhoneNow } from './useNow';
import { POLL_INTERVAL_MS } from '../queries/devices';
import { useConnectionStore } from '../stores/connectionStore';

const MAX_AGE_MS = 3 * POLL_INTERVAL_MS;

/** Returns whether polled data is recent enough to support an all-clear such as "No open alerts". */
export function useIsUpToDate(dataUpdatedAt: number): boolean {
  const isOnline = useConnectionStore(({ status }) => status === 'online');
  const ageMs = usePhoneNow() - dataUpdatedAt;
  return isOnline && ageMs < MAX_AGE_MS;
}
