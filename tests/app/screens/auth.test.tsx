import { findLatestCode } from '@nearwell/dev/server/InMemoryMailer';
import NetInfo from '@react-native-community/netinfo';
import type { NetInfoState } from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';

import { createCaregiver, PASSWORD } from '../../support/factories';
import { exhaustSignInAttempts } from '../../support/signIn';
import { fillField, pressButton } from '../support/actions';
import { backend } from '../support/backend';
import { network } from '../support/network';
import { renderApp } from '../support/renderApp';

async function createAccountEmail() {
  return (await createCaregiver(backend)).account.email;
}

async function submitSignUp(email: string, phone = '') {
  await pressButton('Create account');
  await fillField('Your name', 'Laura');
  await fillField('Email', email);
  await fillField('Password', PASSWORD);
  await fillField('Phone number (optional)', phone);
  await pressButton('Create account');
}

async function submitSignIn(email: string, password: string) {
  await pressButton('Sign in');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function requestResetCode(email: string) {
  await pressButton('Sign in');
  await fillField('Email', email);
  await pressButton('Forgot your password?');
  await pressButton('Send code');
  await screen.findByText('Check your email');
  return findLatestCode(await backend.getSentEmails(), email);
}

async function submitResetCode(code: string) {
  await fillField('8-digit code', code);
  await fillField('New password', 'a brand new password');
  await pressButton('Save and sign in');
}

describe('Welcome', () => {
  it('says that alerts have stopped when the server has ended the session', async () => {
    const caregiver = await createCaregiver(backend);
    await caregiver.client.post('/auth/logout').expect(204);

    renderApp(caregiver);

    expect(await screen.findByText(/^Alerts have stopped on this phone/)).toBeOnTheScreen();
  });
});

describe('Sign up', () => {
  it('acceptance check 1: a new account shows "No device yet"', async () => {
    renderApp(null);

    await submitSignUp('new@example.com');

    expect(await screen.findByText('No device yet')).toBeOnTheScreen();
  });

  it('stores a phone in national format with the country code of the phone', async () => {
    const { tokenStorage } = renderApp(null);

    await submitSignUp('national@example.com', '600 11 22 33');

    await screen.findByText('No device yet');
    const response = await backend.createClient((await tokenStorage.readToken())!).get('/account');
    expect(response.body.phone).toBe('+34600112233');
  });

  it('sends nothing while a field is invalid', async () => {
    renderApp(null);

    await submitSignUp('laura@example');

    expect(await screen.findByText('Enter an email such as name@example.com.')).toBeOnTheScreen();
    expect(network.requests).toEqual([]);
  });

  it('offers to sign in with an email that is taken', async () => {
    const email = await createAccountEmail();
    renderApp(null);
    await submitSignUp(email);

    await pressButton('Sign in with this email');

    await screen.findByText('Welcome back');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });

  it('asks before discarding what was typed', async () => {
    renderApp(null);
    await pressButton('Create account');
    await fillField('Your name', 'Laura');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Sign in', () => {
  it('accepts an email with capitals and outer spaces', async () => {
    const email = await createAccountEmail();
    renderApp(null);

    await submitSignIn(` ${email.toUpperCase()} `, PASSWORD);

    expect(await screen.findByText('Hello, Laura')).toBeOnTheScreen();
  });

  it('shows a wrong password beside its field', async () => {
    renderApp(null);

    await submitSignIn(await createAccountEmail(), 'not my password');

    expect(await screen.findByHintText(/^The email or password is wrong/)).toHaveAccessibleName(
      'Password',
    );
  });

  it('says to wait after too many attempts', async () => {
    const email = await createAccountEmail();
    await exhaustSignInAttempts(backend, email);
    renderApp(null);

    await submitSignIn(email, PASSWORD);

    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  });

  it('says to reconnect while offline', async () => {
    network.failure = 'error';
    renderApp(null);

    await submitSignIn('laura@example.com', PASSWORD);

    expect(await screen.findByText('Reconnect to continue')).toBeOnTheScreen();
  });

  it('stops saying to reconnect once the phone is connected again', async () => {
    network.failure = 'error';
    renderApp(null);
    await submitSignIn('laura@example.com', PASSWORD);
    await screen.findByText('Reconnect to continue');
    const [onNetworkChange] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

    network.failure = null;
    act(() => onNetworkChange({ isConnected: true } as NetInfoState));

    expect(await screen.findByText(/You are back online/)).toBeOnTheScreen();
  });

  it('hides the password until it is asked to show it', async () => {
    renderApp(null);
    await pressButton('Sign in');
    expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('Password reset', () => {
  it('ends signed in', async () => {
    renderApp(null);
    const code = await requestResetCode(await createAccountEmail());

    await submitResetCode(code);

    expect(await screen.findByText('Hello, Laura')).toBeOnTheScreen();
  });

  it('shows a wrong code beside its field', async () => {
    renderApp(null);
    await requestResetCode(await createAccountEmail());

    await submitResetCode('0000 0000');

    expect(await screen.findByHintText(/^That code is wrong/)).toHaveAccessibleName('8-digit code');
  });

  it('emails a new code on request', async () => {
    const email = await createAccountEmail();
    renderApp(null);
    const firstCode = await requestResetCode(email);

    await pressButton('Send a new code');

    await screen.findByText(/^New code sent/);
    expect(findLatestCode(await backend.getSentEmails(), email)).not.toBe(firstCode);
  });

  it('signs in even after too many wrong passwords', async () => {
    const email = await createAccountEmail();
    await exhaustSignInAttempts(backend, email);
    renderApp(null);

    await submitResetCode(await requestResetCode(email));

    expect(await screen.findByText('No device yet')).toBeOnTheScreen();
  });
});
