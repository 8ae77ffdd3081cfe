import { screen } from '@testing-library/react-native';

import { createPairedDevice } from '../../support/factories';
import { createFamily } from '../../support/family';
import { createInvite } from '../../support/settings';
import { fillField, goOffline, pressButton } from '../support/actions';
import { backend } from '../support/backend';
import { openSettings } from '../support/openSettings';

async function openCaregivers(caregiver: { token: string }) {
  await openSettings(caregiver);
  await pressButton(/^Caregivers/);
}

async function countEmails(address: string) {
  return (await backend.getSentEmails()).filter((email) => email.to === address).length;
}

describe('Invites', () => {
  async function submitInvite(email: string) {
    await pressButton('Invite a caregiver');
    await fillField('Their email', email);
    await pressButton('Send invite');
  }

  async function openInviteSheet(email: string) {
    const paired = await createPairedDevice(backend);
    await createInvite(paired, email);
    await openCaregivers(paired.owner);
    await pressButton(/, Expires/);
  }

  it('lists a new invite with its expiry', async () => {
    await openCaregivers((await createPairedDevice(backend)).owner);

    await submitInvite(' Anna@Example.com ');

    expect(
      await screen.findByRole('button', { name: /^anna.*, Expires: 12 Mar/ }),
    ).toBeOnTheScreen();
  });

  it('reports the address of an existing caregiver beside the field', async () => {
    const { owner, member } = await createFamily(backend);
    await openCaregivers(owner);

    await submitInvite(member.account.email);

    expect(await screen.findByHintText('This person is already a caregiver.')).toHaveAccessibleName(
      'Their email',
    );
  });

  it('sends an invite again', async () => {
    await openInviteSheet('resent@example.com');

    await pressButton('Send again');

    await screen.findByText('Invite sent');
    expect(await countEmails('resent@example.com')).toBe(2);
  });

  it('revokes an invite', async () => {
    await openInviteSheet('revoked@example.com');

    await pressButton('Withdraw invite');

    await screen.findByText('Invite withdrawn');
    expect(screen.queryByText(/^revoked/)).toBeNull();
  });
});

describe('Caregivers', () => {
  async function removeMarc() {
    await pressButton(/^Marc,/);
    await pressButton('Remove caregiver');
    await pressButton('Remove');
  }

  it('marks a caregiver whose phone blocks notifications', async () => {
    const { owner, member } = await createFamily(backend);
    await member.client
      .post('/push-tokens')
      .send({ token: member.pushToken, platform: 'ios', isPermitted: false })
      .expect(201);

    await openCaregivers(owner);

    expect(
      await screen.findByRole('button', { name: /^Marc, .*Alerts are off$/ }),
    ).toBeOnTheScreen();
  });

  it('ends the access of a removed caregiver', async () => {
    const { owner, member, device } = await createFamily(backend);
    await openCaregivers(owner);

    await removeMarc();

    await screen.findByText('Now check both number lists');
    await member.client.get(`/devices/${device.id}`).expect(404);
  });

  it('leads to both number lists after a removal', async () => {
    await openCaregivers((await createFamily(backend)).owner);
    await removeMarc();

    await pressButton('Check auto-answer');
    expect(await screen.findByText('Allowed numbers')).toBeOnTheScreen();

    await pressButton('Back');
    await pressButton('Check SOS numbers');
    expect(await screen.findByText('SOS numbers, called in this order')).toBeOnTheScreen();
  });

  it('shows the view of a member after a transfer of ownership', async () => {
    await openCaregivers((await createFamily(backend)).owner);
    await pressButton(/^Marc,/);

    await pressButton('Transfer ownership');
    await pressButton('Make owner');

    expect(await screen.findByRole('button', { name: 'Leave this device' })).toBeOnTheScreen();
  });

  it('gives a member no control over others', async () => {
    const family = await createFamily(backend);
    await createInvite(family, 'pau@example.com');

    await openCaregivers(family.member);

    expect(await screen.findByText(/^pau/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Invite|Laura|pau)/ })).toBeNull();
  });
});

describe('Leaving', () => {
  it('returns a member to a Device list without the device', async () => {
    await openSettings((await createFamily(backend)).member);

    await pressButton('Leave this device');
    await pressButton('Leave');

    expect(await screen.findByText('No device yet')).toBeOnTheScreen();
  });

  it('asks to reconnect while offline', async () => {
    await openSettings((await createFamily(backend)).member);
    await pressButton('Leave this device');

    await goOffline();

    expect(await screen.findByText('Reconnect to continue')).toBeOnTheScreen();
  });
});
