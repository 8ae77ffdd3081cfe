import { randomUUID } from 'node:crypto';

import { App } from '@nearwell/app/src/App';
import type { AppServices } from '@nearwell/app/src/services/appServices';
import { NativeMap } from '@nearwell/app/src/services/native/NativeMap';
import { useConnectionStore } from '@nearwell/app/src/stores/connectionStore';
import { usePushStatusStore } from '@nearwell/app/src/stores/pushStatusStore';
import { useSessionStore } from '@nearwell/app/src/stores/sessionStore';
import { disabledKeyPinning } from '@nearwell/dev/services/fakeKeyPinning';
import { FakePushGateway } from '@nearwell/dev/services/FakePushGateway';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { backend } from './backend';
import { network } from './network';

interface RenderOptions extends Partial<AppServices> {
  pushGateway?: FakePushGateway;
}

function createInMemoryTokenStorage(initialToken: string | null) {
  let token = initialToken;
  function setToken(newToken: string | null) {
    token = newToken;
    return Promise.resolve();
  }
  return {
    readToken: () => Promise.resolve(token),
    writeToken: setToken,
    deleteToken: () => setToken(null),
  };
}

/** Launches the whole app against `backend`, signed in as `caregiver` unless that is null. */
export function renderApp(caregiver: { token: string } | null, overrides: RenderOptions = {}) {
  const dialNumber = jest.fn((_phone: string) => Promise.resolve());
  const services = {
    apiUrl: backend.url,
    MapView: NativeMap,
    pushGateway: new FakePushGateway({ apiUrl: backend.url, token: randomUUID() }),
    tokenStorage: createInMemoryTokenStorage(caregiver?.token ?? null),
    dialer: { dialNumber },
    photoPicker: { pickPhoto: () => Promise.resolve({ status: 'cancelled' as const }) },
    keyPinning: disabledKeyPinning,
    ...overrides,
  };
  render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
  return { ...services, dialNumber };
}

export async function waitForPushRegistration() {
  // A late response of the previous test can set the status before this app has even started.
  await screen.findByRole('heading', { name: /^Hello,/, includeHiddenElements: true });
  await waitFor(() => expect(network.pendingCount).toBe(0));
  await waitFor(() => expect(usePushStatusStore.getState().status).toBe('on'));
}

/** Ends the app's process: its memory is lost, and its storage stays. */
export function killApp() {
  screen.unmount();
  resetStores();
}

function resetStores() {
  useSessionStore.setState(useSessionStore.getInitialState(), true);
  useConnectionStore.setState(useConnectionStore.getInitialState());
  usePushStatusStore.setState(usePushStatusStore.getInitialState());
}

beforeEach(async () => {
  resetStores();
  await AsyncStorage.clear();
});
