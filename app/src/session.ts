import { clearCacheStorage } from './queries/cacheStorage';
import type { TokenStorage } from './services/appServices';
import { usePushStatusStore } from './stores/pushStatusStore';
import { setSessionState } from './stores/sessionStore';

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  try {
    const token = await tokenStorage.readToken();
    setSessionState(
      token ? { status: 'signed_in', token } : { status: 'signed_out', wasEndedByServer: false },
    );
  } catch {
    setSessionState({ status: 'unreadable' });
  }
}

export async function startSession(tokenStorage: TokenStorage, token: string): Promise<void> {
  // The app may have been killed before the previous sign-out had cleared the cache.
  await clearCacheStorage();
  await tokenStorage.writeToken(token);
  setSessionState({ status: 'signed_in', token });
}

/** Removes the session and its cached data from this phone. */
export async function endSession(
  tokenStorage: TokenStorage,
  { wasEndedByServer }: { wasEndedByServer: boolean },
): Promise<void> {
  setSessionState({ status: 'signed_out', wasEndedByServer });
  usePushStatusStore.setState({ status: 'unknown' });
  await Promise.all([tokenStorage.deleteToken(), clearCacheStorage()]);
}
