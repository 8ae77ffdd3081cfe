import { randomUUID } from 'node:crypto';

import { TEST_ARRIVAL_TIMEOUT_MS } from '@nearwell/app/src/screens/account/useNotificationTest';
import { FakePushGateway } from '@nearwell/dev/services/FakePushGateway';
import { formatPhone } from '@nearwell/shared';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createCaregiver, createPairedDevice, PASSWORD } from '../../support/factories';
import { createFamily } from '../../support/family';
import { fillField, goOffline, openDevice, pressButton, resumeApp } from '../support/actions';
import { backend } from '../support/backend';
import { network } from '../support/network';
import { renderApp } from '../support/renderApp';

async function openAccount(caregiver: { token: string }) {
  const services = renderApp(caregiver);
  await pressButton('Account');
  await screen.findByText('Emergency alerts are on');
  return services;
}

describe('Profile', () => {
  it('shows the saved name on the Account screen', async () => {
    await openAccount(await createCaregiver(backend));
    await pressButton('Edit profile');
    await fillField('Your name', 'Laura Puig');

    await pressButton('Save');

    await screen.findByRole('button', { name: 'Edit profile' });
    expect(screen.getByText('Laura Puig')).toBeOnTheScreen();
  });

  it('removes the phone when its field is emptied', async () => {
    await openAccount(await createCaregiver(backend));
    await pressButton('Edit profile');
    await fillField('Phone number (optional)', '');

    await pressButton('Save');

    expect(await screen.findByText('No phone number yet')).toBeOnTheScreen();
  });

  it('dials without a warning once the profile has an allowed phone', async () => {
    const { owner, device } = await createFamily(backend);
    await owner.client.patch('/account').send({ phone: null }).expect(200);
    const { dialNumber } = renderApp(owner);
    await openDevice();
    await pressButton('Call device');
    await pressButton('Add my phone number');
    await fillField('Phone number (optional)', owner.account.phone!);
    await pressButton('Save');
    await screen.findByRole('tab', { name: 'Map' });
    await waitFor(() => expect(network.pendingCount).toBe(0));

    await pressButton('Call device');

    expect(dialNumber).toHaveBeenCalledWith(device.simNumber);
  });
});

describe('Notifications', () => {
  afterEach(() => jest.useRealTimers());

  it('turns alerts on', async () => {
    const pushGateway = new FakePushGateway({
      apiUrl: backend.url,
      token: randomUUID(),
      permission: 'requestable',
    });
    renderApp(await createCaregiver(backend), { pushGateway });
    await pressButton('Account');

    await pressButton('Turn on');

    expect(await screen.findByText('Emergency alerts are on')).toBeOnTheScreen();
  });

  it('reports a test that arrives', async () => {
    await openAccount(await createCaregiver(backend));

    await pressButton(/^Send a test notification/);

    expect(await screen.findByText('Test received')).toBeOnTheScreen();
  });

  it('reports a test that has not arrived by the timeout', async () => {
    const { pushGateway } = await openAccount(await createCaregiver(backend));
    jest.spyOn(pushGateway, 'emitPush').mockImplementation();
    jest.useFakeTimers();
    await pressButton(/^Send a test notification/);

    act(() => jest.advanceTimersByTime(TEST_ARRIVAL_TIMEOUT_MS));

    expect(screen.getByText('The test has not arrived')).toBeOnTheScreen();
  });

  it('reports a test that could not be sent', async () => {
    await openAccount(await createCaregiver(backend));
    await goOffline();

    await pressButton(/^Send a test notification/);

    expect(await screen.findByText('The test was not sent')).toBeOnTheScreen();
  });
});

describe('Do Not Disturb without an override', () => {
  const WARNING = /^Do Not Disturb may silence an SOS/;

  async function openAccountWithoutOverride() {
    const pushGateway = new FakePushGateway({
      apiUrl: backend.url,
      token: randomUUID(),
      overridesDoNotDisturb: false,
    });
    renderApp(await createCaregiver(backend), { pushGateway });
    await pressButton('Account');
  }

  it('shows a warning on Ring on silent', async () => {
    await openAccountWithoutOverride();

    await pressButton(/^Ring on silent/);
    await screen.findByText('Never miss an SOS call');

    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  });

  it('hides the warning once the override is turned on in system settings', async () => {
    await openAccountWithoutOverride();

    await pressButton(WARNING);
    resumeApp();

    await waitFor(() => expect(screen.queryByText(WARNING)).not.toBeOnTheScreen());
  });
});

describe('Ring on silent', () => {
  it('gives the steps of this platform', async () => {
    await openAccount(await createCaregiver(backend));

    await pressButton(/^Ring on silent/);

    const expectedStep = Platform.OS === 'ios' ? /Emergency Bypass/ : /starred contacts/;
    expect(await screen.findByText(expectedStep)).toBeOnTheScreen();
  });

  it('shows the number of the pendant', async () => {
    const { owner, device } = await createPairedDevice(backend);
    await openAccount(owner);

    await pressButton(/^Ring on silent/);

    expect(await screen.findByText(formatPhone(device.simNumber))).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  async function confirmSignOut() {
    await pressButton('Sign out');
    await pressButton('Sign out and stop alerts');
  }

  it('ends the session on the server and on the phone', async () => {
    const caregiver = await createCaregiver(backend);
    const { tokenStorage } = await openAccount(caregiver);

    await confirmSignOut();

    await screen.findByRole('button', { name: 'Create account' });
    expect((await caregiver.client.get('/account')).status).toBe(401);
    expect(await tokenStorage.readToken()).toBeNull();
  });

  it('stays signed in while offline', async () => {
    const caregiver = await createCaregiver(backend);
    const { tokenStorage } = await openAccount(caregiver);
    await waitFor(() => expect(network.pendingCount).toBe(0));
    network.failure = 'error';

    await confirmSignOut();

    expect(await screen.findByText('Reconnect to sign out')).toBeOnTheScreen();
    expect(await tokenStorage.readToken()).toBe(caregiver.token);
  });
});

describe('Delete account', () => {
  async function submitDeletion(password: string) {
    await pressButton('Delete my account and data');
    await fillField('Password', password);
    await pressButton('Delete my account and data');
  }

  it('deletes the account of an owner without members', async () => {
    const { owner } = await createPairedDevice(backend);
    await openAccount(owner);

    await submitDeletion(PASSWORD);

    await screen.findByRole('button', { name: 'Create account' });
    const credentials = { email: owner.account.email, password: PASSWORD };
    expect((await backend.anonymous.post('/auth/login').send(credentials)).status).toBe(401);
  });

  it('shows a wrong password beside its field', async () => {
    await openAccount(await createCaregiver(backend));

    await submitDeletion('not my password');

    expect(await screen.findByHintText(/^That password is wrong/)).toHaveAccessibleName('Password');
  });

  it('names the members instead of asking an owner for the password', async () => {
    await openAccount((await createFamily(backend)).owner);

    await pressButton('Delete my account and data');

    expect(await screen.findByText('Shared with Marc')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();
  });

  it('leads a blocked owner to the caregivers of the device', async () => {
    await openAccount((await createFamily(backend)).owner);
    await pressButton('Delete my account and data');

    await pressButton('Choose a new owner');

    expect(await screen.findByRole('button', { name: /^Marc/ })).toBeOnTheScreen();
  });

  it('asks for the password once ownership is transferred', async () => {
    const { owner, member, device } = await createFamily(backend);
    await openAccount(owner);
    await pressButton('Delete my account and data');
    await screen.findByText('Others rely on you');

    await owner.client
      .post(`/devices/${device.id}/transfer`)
      .send({ accountId: member.account.id })
      .expect(200);
    resumeApp();

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });
});
