import { RefusingPushGateway } from '@nearwell/dev/services/FakePushGateway';
import { MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { acknowledgeOpenAlerts } from '../../support/alertHistory';
import { pairDevice } from '../../support/factories';
import { createFamily } from '../../support/family';
import { sendMessages } from '../../support/gateway';
import { getAlerts, getPushes } from '../../support/queries';
import { openDevice, openTab, pressButton, resumeApp } from '../support/actions';
import { backend } from '../support/backend';
import { network } from '../support/network';
import { advancePolls } from '../support/polling';
import { renderApp, waitForPushRegistration } from '../support/renderApp';

const SOS_HEADLINE = { name: 'Carmen pressed SOS' };
const UNACKNOWLEDGED = /Nobody has acknowledged yet/;

// On a running clock, a fall's deadline or a reminder could become due during a slow test.
beforeAll(async () => {
  await backend.pauseClock();
});

/** Launches the owner's app on a new SOS or fall, and waits for its full-screen view. */
async function launchOnEmergency(type: 'sos' | 'fall') {
  const family = await createFamily(backend);
  const app = renderApp(family.owner);
  await waitForPushRegistration();
  await sendMessages(backend, family.device, { type });
  resumeApp();
  await screen.findByRole('button', { name: 'Close' });
  return { ...family, ...app };
}

describe('SOS', () => {
  it.each(['owner', 'member'] as const)(
    'acceptance check 3: opens from the push, full-screen over the current screen for the %s',
    async (role) => {
      const family = await createFamily(backend);
      renderApp(family[role]);
      await waitForPushRegistration();
      await openDevice();
      await openTab('Alerts');
      // The poll for emergencies would open the screen too.
      network.failure = 'stall';
      network.failingPathPattern = /^\/alerts$/;
      await waitFor(() => expect(network.pendingCount).toBe(0));

      await sendMessages(backend, family.device, { type: 'sos' });

      expect(await screen.findByRole('heading', SOS_HEADLINE)).toBeOnTheScreen();
    },
  );

  it('opens from the poll when notifications are denied', async () => {
    const { owner, device } = await createFamily(backend);
    renderApp(owner, {
      pushGateway: new RefusingPushGateway({ apiUrl: backend.url, token: 'none' }),
    });
    await screen.findByText('Emergency alerts are off');

    await sendMessages(backend, device, { type: 'sos' });
    await advancePolls(10 * SECOND_MS);

    expect(await screen.findByRole('heading', SOS_HEADLINE)).toBeOnTheScreen();
  });

  it('is announced to screen readers', async () => {
    jest.mocked(AccessibilityInfo).announceForAccessibility.mockClear();

    await launchOnEmergency('sos');
    await advancePolls(0);

    const announcements = jest.mocked(AccessibilityInfo).announceForAccessibility.mock.calls;
    expect(announcements).toContainEqual([expect.stringMatching(/^Carmen pressed\sSOS$/)]);
  });

  it('is acknowledged for everyone by "Acknowledge"', async () => {
    const family = await launchOnEmergency('sos');

    await pressButton('Acknowledge');

    await screen.findByText('You acknowledged');
    expect(await getAlerts(family)).toMatchObject([{ state: 'acknowledged', ackByName: 'Laura' }]);
  });

  it('shows the acknowledgement of another caregiver without a refresh', async () => {
    const family = await launchOnEmergency('sos');

    await acknowledgeOpenAlerts(family, family.member);

    expect(await screen.findByRole('button', { name: 'Call Marc' })).toBeOnTheScreen();
  });

  it('stays open when its screen is closed', async () => {
    const family = await launchOnEmergency('sos');

    await pressButton('Close');

    expect(await screen.findByText('Carmen may need help')).toBeOnTheScreen();
    expect(await getAlerts(family)).toMatchObject([{ state: 'open' }]);
  });

  it('does not reopen on the next poll', async () => {
    await launchOnEmergency('sos');
    await advancePolls(0);
    await pressButton('Close');

    await advancePolls(10 * SECOND_MS);

    expect(screen.queryByText(UNACKNOWLEDGED)).not.toBeOnTheScreen();
  });

  it('reopens on a reminder', async () => {
    await launchOnEmergency('sos');
    await pressButton('Close');

    await backend.advanceClock(MINUTE_MS);

    expect(await screen.findByText('Reminder sent')).toBeOnTheScreen();
  });

  it('leaves one copy of its screen after the live map and a reminder', async () => {
    await launchOnEmergency('sos');
    await pressButton('Open the live map');
    await screen.findByRole('tab', { name: 'Map' });

    await backend.advanceClock(MINUTE_MS);

    await screen.findByText('Reminder sent');
    expect(screen.getAllByText(UNACKNOWLEDGED, { includeHiddenElements: true })).toHaveLength(1);
  });

  it('is polled for on return to the app, even if an earlier poll was never answered', async () => {
    renderApp((await createFamily(backend)).owner);
    await waitForPushRegistration();
    network.failure = 'stall';
    await advancePolls(10 * SECOND_MS);
    network.requests = [];

    resumeApp();

    await waitFor(() => expect(network.requests.map(({ path }) => path)).toContain('/alerts'));
  });

  it('reopens on another press', async () => {
    const { device } = await launchOnEmergency('sos');
    await pressButton('Close');
    await backend.advanceClock(5 * SECOND_MS);

    await sendMessages(backend, device, { type: 'sos' });

    expect(await screen.findByText('Pressed 2 times')).toBeOnTheScreen();
  });
});

describe('a second emergency', () => {
  async function launchOnTwoEmergencies() {
    const { owner } = await launchOnEmergency('sos');
    const { device } = await pairDevice(backend, owner, { wearerName: 'Josep' });
    await sendMessages(backend, device, { type: 'sos' });
    await screen.findByRole('button', { name: /^Josep pressed\sSOS.*View$/ });
  }

  it('does not hide the first', async () => {
    await launchOnTwoEmergencies();

    expect(screen.getByRole('heading', SOS_HEADLINE)).toBeOnTheScreen();
  });

  it('is announced once by the poll when notifications are denied', async () => {
    const { owner, pushGateway } = await launchOnEmergency('sos');
    pushGateway.setPermission('denied');
    const { device } = await pairDevice(backend, owner, { wearerName: 'Josep' });
    await advancePolls(0);
    const announce = jest.mocked(AccessibilityInfo).announceForAccessibility.mockClear();

    await sendMessages(backend, device, { type: 'sos' });
    await advancePolls(10 * SECOND_MS);
    await advancePolls(10 * SECOND_MS);

    expect(announce.mock.calls).toEqual([[expect.stringMatching(/^Josep pressed\sSOS$/)]]);
  });

  it('opens when the first is closed', async () => {
    await launchOnTwoEmergencies();

    await pressButton('Close');

    expect(await screen.findByRole('heading', { name: 'Josep pressed SOS' })).toBeOnTheScreen();
  });
});

describe('fall', () => {
  it('shows a countdown while it is pending', async () => {
    await launchOnEmergency('fall');

    expect(screen.getByRole('timer', { name: /^\d+ seconds?$/ })).toBeOnTheScreen();
  });

  it('cannot be acknowledged while it is pending', async () => {
    await launchOnEmergency('fall');

    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
  });

  it('acceptance check 4: turns cancelled in place, with no push', async () => {
    const { device, member } = await launchOnEmergency('fall');

    await sendMessages(backend, device, { type: 'fall_cancel' });

    expect(await screen.findByText(/Nobody was alerted/)).toBeOnTheScreen();
    expect(await getPushes(backend, member)).toEqual([]);
  });

  it('reopens as open without a reload, if it opened while its screen was closed', async () => {
    const { owner, device } = await createFamily(backend);
    await sendMessages(backend, device, { type: 'fall' });
    renderApp(owner, {
      pushGateway: new RefusingPushGateway({ apiUrl: backend.url, token: 'none' }),
    });
    await pressButton('Close');
    await advancePolls(0);
    network.failure = 'stall';
    network.failingPathPattern = /^\/alerts\/.+/;

    await backend.advanceClock(10 * SECOND_MS);
    await advancePolls(10 * SECOND_MS);

    expect(await screen.findByText(UNACKNOWLEDGED)).toBeOnTheScreen();
  });

  it('acceptance check 5: turns open in place after 10 s', async () => {
    await launchOnEmergency('fall');

    await backend.advanceClock(10 * SECOND_MS);

    expect(await screen.findByText(UNACKNOWLEDGED)).toBeOnTheScreen();
    expect(
      screen.getAllByText('Carmen may have fallen', { includeHiddenElements: true }),
    ).toHaveLength(1);
  });
});
