import { useConnectionStore } from '@nearwell/app/src/stores/connectionStore';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { AppStateStatus, Role } from 'react-native';

import { network } from './network';

type Name = string | RegExp;

export async function pressControl(role: Role, name: Name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function pressButton(name: Name) {
  await pressControl('button', name);
}

export async function fillField(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens a wearer's Live map from the Device list. */
export async function openDevice(wearerName = 'Carmen') {
  await pressButton(new RegExp(`^${wearerName},`));
  await screen.findByRole('tab', { name: 'Map' });
}

export async function openTab(title: string) {
  await pressControl('tab', new RegExp(`^${title}`));
}

const appStateListeners = new Set<(status: AppStateStatus) => void>();

jest.mocked(AppState).addEventListener.mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export function setAppState(status: AppStateStatus) {
  act(() => appStateListeners.forEach((listener) => listener(status)));
}

/** Leaves the app and returns to it, which reloads the visible data. */
export function resumeApp() {
  setAppState('background');
  setAppState('active');
}

/** Cuts the network, and waits until the app has noticed. */
export async function goOffline() {
  await waitFor(() => expect(network.pendingCount).toBe(0));
  network.failure = 'error';
  resumeApp();
  await waitFor(() => expect(useConnectionStore.getState().status).toBe('offline'));
}
