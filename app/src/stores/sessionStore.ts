import { create } from 'zustand';

export type SessionState =
  | { status: 'restoring' }
  /** The keystore could not be read. The stored session may still be valid. */
  | { status: 'unreadable' }
  | { status: 'signed_out'; wasEndedByServer: boolean }
  | { status: 'signed_in'; token: string };

export const useSessionStore = create<SessionState>(() => ({ status: 'restoring' }));

export function setSessionState(state: SessionState): void {
  useSessionStore.setState(state, true);
}

export function getSessionToken(): string | null {
  const session = useSessionStore.getState();
  return session.status === 'signed_in' ? session.token : null;
}
