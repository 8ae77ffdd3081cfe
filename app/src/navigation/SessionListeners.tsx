import { useCancelQueriesInBackground } from '../hooks/useCancelQueriesInBackground';
import { useEmergencyPresenter } from '../hooks/useEmergencyPresenter';
import { usePushMessages } from '../hooks/usePushMessages';
import { usePushRegistration } from '../hooks/usePushRegistration';

/** Runs what must work on every screen while signed in. */
export function SessionListeners(): null {
  useCancelQueriesInBackground();
  usePushRegistration();
  usePushMessages();
  useEmergencyPresenter();
  return null;
}
