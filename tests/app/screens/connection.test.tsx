import { setImmediate as flushPromises } from 'node:timers/promises';

import { Sheet } from '@nearwell/app/src/components/Sheet';
import { failingKeyPinning } from '@nearwell/dev/services/fakeKeyPinning';
import { act, screen, waitFor } from '@testing-library/react-native';

import { pairDevice } from '../../support/factories';
import { createFamily } from '../../support/family';
import { sendMessages } from '../../support/gateway';
import {
  goOffline,
  openDevice,
  openTab,
  pressButton,
  pressControl,
  resumeApp,
} from '../support/actions';
import { backend } from '../support/backend';
import { readStorage, waitForPersistedText } from '../support/cache';
import { network, timeOutStalledRequests } from '../support/network';
import { killApp, renderApp, waitForPushRegistration } from '../support/renderApp';

/** Runs the app once, so that the phone's storage holds the family's data. */
async function createCachedFamily() {
  const family = await createFamily(backend);
  renderApp(family.owner);
  await waitForPersistedText('Carmen');
  killApp();
  network.requests = [];
  return family;
}

describe('offline', () => {
  it('renders the cached position before any response arrives', async () => {
    const { owner } = await createCachedFamily();
    network.failure = 'stall';

    renderApp(owner);
    await openDevice();

    expect(await screen.findByText('Carmen is at Home')).toBeOnTheScreen();
  });

  it('keeps the data under the "Offline" banner after a failed reload', async () => {
    renderApp((await createFamily(backend)).owner);
    await openDevice();

    await goOffline();

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Carmen is at Home')).toBeOnTheScreen();
  });

  it('withdraws "No open alerts"', async () => {
    renderApp((await createFamily(backend)).owner);
    await openDevice();
    await screen.findByText('No open alerts');

    await goOffline();

    expect(screen.queryByText('No open alerts')).not.toBeOnTheScreen();
  });

  it('shows "Offline" when a request reaches its 10 s timeout', async () => {
    const { owner } = await createCachedFamily();
    network.failure = 'timeout';

    renderApp(owner);

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(network.requests[0]?.timeoutMs).toBe(10_000);
  });

  it('ignores the timeout of a request that was sent before a suspension', async () => {
    renderApp((await createFamily(backend)).owner);
    await waitForPushRegistration();
    network.failure = 'stall';
    network.failingPathPattern = /^\/devices$/;
    resumeApp();
    await waitFor(() => expect(network.stalledRequests).toHaveLength(1));
    network.failure = null;
    resumeApp();
    await act(() => flushPromises());
    await waitFor(() => expect(network.pendingCount).toBe(0));

    timeOutStalledRequests();
    await act(() => flushPromises());

    expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
  });

  it('answers "Acknowledge" with "Reconnect to save"', async () => {
    const { owner, device } = await createFamily(backend);
    await sendMessages(backend, device, { type: 'battery', bat: 19 });
    renderApp(owner);
    await openDevice();
    await openTab('Alerts');
    await goOffline();
    await pressButton(/^Battery low, 19%/);

    await pressButton('Acknowledge');

    expect(await screen.findByText('Reconnect to save')).toBeOnTheScreen();
  });

  it('loads after "Try again" when nothing is cached', async () => {
    network.failure = 'error';
    renderApp((await createFamily(backend)).owner);
    await screen.findByText('This could not be loaded');
    network.failure = null;

    await pressButton('Try again');

    expect(await screen.findByText('Carmen')).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
  });
});

describe('a failure of the emergency poll alone', () => {
  async function openLiveMapWithFailingPoll() {
    const { owner } = await createFamily(backend);
    network.failure = 'error';
    network.failingPathPattern = /^\/alerts$/;
    renderApp(owner);
    await openDevice();
    await waitFor(() => expect(network.pendingCount).toBe(0));
    await waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen());
  }

  it('shows a banner', async () => {
    await openLiveMapWithFailingPoll();

    expect(screen.getByText('A new SOS or fall may not show here.')).toBeOnTheScreen();
  });

  it('withdraws "No open alerts"', async () => {
    await openLiveMapWithFailingPoll();

    expect(screen.queryByText('No open alerts')).not.toBeOnTheScreen();
  });
});

describe('a session that the server has ended', () => {
  async function launchWithEndedSession() {
    const { owner } = await createCachedFamily();
    await owner.client.post('/auth/logout').expect(204);
    const app = renderApp(owner);
    await screen.findByRole('button', { name: 'Sign in' });
    return app;
  }

  it('removes the token from the keystore', async () => {
    const { tokenStorage } = await launchWithEndedSession();

    expect(await tokenStorage.readToken()).toBeNull();
  });

  it('clears the cache', async () => {
    await launchWithEndedSession();

    await waitFor(async () => expect(await readStorage()).not.toContain('Carmen'));
  });
});

describe('lost access to a device', () => {
  it('replaces its screens with an explanation', async () => {
    const { owner, member, device } = await createFamily(backend);
    renderApp(member);
    await openDevice();

    await owner.client
      .post(`/devices/${device.id}/unpair`)
      .send({ wearerName: 'Carmen' })
      .expect(204);
    resumeApp();

    expect(await screen.findByText('You no longer have access')).toBeOnTheScreen();
  });
});

describe('a refused change', () => {
  it('shows the reason after ownership has passed to someone else', async () => {
    const { owner, member, device } = await createFamily(backend);
    renderApp(owner);
    await openDevice();
    await openTab('Settings');
    await owner.client
      .post(`/devices/${device.id}/transfer`)
      .send({ accountId: member.account.id })
      .expect(200);

    await pressControl('radio', '15 min');

    expect(await screen.findByText(/^Only the owner of this device can do that/)).toBeOnTheScreen();
  });
});

describe('an unreadable keystore', () => {
  it('keeps the session, and resumes it after "Try again"', async () => {
    const { owner } = await createFamily(backend);
    const readToken = jest
      .fn()
      .mockRejectedValueOnce(new Error('Locked'))
      .mockResolvedValue(owner.token);
    renderApp(null, { tokenStorage: { readToken, writeToken: jest.fn(), deleteToken: jest.fn() } });

    await pressButton('Try again');

    expect(await screen.findByText('Carmen')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  function ThrowingView(): never {
    throw new Error('Render failed');
  }

  function ThrowingSheet() {
    return (
      <Sheet title="Sheet" onClose={jest.fn()}>
        <ThrowingView />
      </Sheet>
    );
  }

  let logError: jest.SpyInstance;
  beforeEach(() => {
    logError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => logError.mockRestore());

  it.each([
    ['screen', ThrowingView],
    ['sheet', ThrowingSheet],
  ])('in a %s does not keep an SOS from opening', async (_location, MapView) => {
    const { owner } = await createFamily(backend);
    // This device has no position, so its SOS screen renders no MapView.
    const { device } = await pairDevice(backend, owner, { wearerName: 'Josep' });
    renderApp(owner, { MapView });
    await pressButton(/^Carmen,/);
    await screen.findByText('Something went wrong');

    await sendMessages(backend, device, { type: 'sos' });
    resumeApp();

    expect(await screen.findByRole('heading', { name: 'Josep pressed SOS' })).toBeOnTheScreen();
  });

  it('is recoverable with "Try again"', async () => {
    renderApp((await createFamily(backend)).owner, { MapView: ThrowingView });
    await pressButton(/^Carmen,/);

    await pressButton('Try again');

    expect(await screen.findByText('Hello, Laura')).toBeOnTheScreen();
  });
});

describe('key pinning', () => {
  it('sends nothing when it fails to initialize', async () => {
    renderApp((await createFamily(backend)).owner, { keyPinning: failingKeyPinning });

    await screen.findAllByText('Secure connection failed');

    expect(network.requests).toEqual([]);
  });

  it('replaces "Offline" when a mismatch is reported after the request has failed', async () => {
    const onMismatch = jest.fn((_handler: () => void) => jest.fn());
    const keyPinning = { initialize: () => Promise.resolve(), onMismatch };
    renderApp((await createFamily(backend)).owner, { keyPinning });
    await screen.findByText('Carmen');
    await goOffline();

    act(onMismatch.mock.calls[0]![0]);

    expect(screen.getByText('Secure connection failed')).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
  });

  it('still lets the user call the device', async () => {
    const { owner, device } = await createCachedFamily();
    const { dialNumber } = renderApp(owner, { keyPinning: failingKeyPinning });
    await openDevice();

    await pressButton('Call device');

    expect(dialNumber).toHaveBeenCalledWith(device.simNumber);
  });
});
