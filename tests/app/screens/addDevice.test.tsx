import { randomUUID } from 'node:crypto';

import { findLatestCode } from '@nearwell/dev/server/InMemoryMailer';
import { FakePushGateway, RefusingPushGateway } from '@nearwell/dev/services/FakePushGateway';
import { screen } from '@testing-library/react-native';

import { createCaregiver, createPairedDevice, registerPendant } from '../../support/factories';
import { fillField, goOffline, pressButton } from '../support/actions';
import { backend } from '../support/backend';
import { renderApp } from '../support/renderApp';

interface Pendant {
  imei: string;
  simNumber: string;
}

async function openWearerStep({ imei, simNumber }: Pendant) {
  await pressButton('Add device');
  await fillField('Device ID', imei);
  await fillField('SIM phone number', simNumber);
  await pressButton('Continue');
  await screen.findByText('Step 2 of 3');
}

async function submitWearerStep() {
  await fillField('Wearer’s name', 'Carmen');
  await pressButton('Continue');
  await screen.findByText('Step 3 of 3');
}

async function submitAllSteps(pendant: Pendant) {
  await openWearerStep(pendant);
  await submitWearerStep();
  await pressButton('Finish');
}

function findLiveMapTab() {
  return screen.findByRole('tab', { name: 'Map', selected: true });
}

describe('Add device', () => {
  it('acceptance check 1: a valid ID, SIM number, name and SOS number open the Live map', async () => {
    renderApp(await createCaregiver(backend, { phone: null }));
    await openWearerStep(await registerPendant(backend));
    await submitWearerStep();
    await fillField('SOS phone number', '622 00 00 01');

    await pressButton('Finish');

    expect(await findLiveMapTab()).toBeOnTheScreen();
  });

  it('acceptance check 2: a claimed device "belongs to another account"', async () => {
    const { device } = await createPairedDevice(backend);
    renderApp(await createCaregiver(backend));

    await submitAllSteps(device);

    expect(
      await screen.findByText(
        'This device belongs to another account; ask its owner for an invite.',
      ),
    ).toBeOnTheScreen();
  });

  it('tells an owner that they already have the device', async () => {
    const { owner, device } = await createPairedDevice(backend);
    renderApp(owner);

    await submitAllSteps(device);

    expect(await screen.findByText('You already have this device')).toBeOnTheScreen();
    expect(screen.queryByText(/another account/)).toBeNull();
  });

  it('returns to step 1 when the device is not found', async () => {
    renderApp(await createCaregiver(backend));

    await submitAllSteps({ imei: '490154203237518', simNumber: '+34611999999' });

    expect(await screen.findByText(/^We could not find that device/)).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });

  it('keeps all other input while a wrong SIM number is corrected', async () => {
    const pendant = await registerPendant(backend);
    renderApp(await createCaregiver(backend));
    await submitAllSteps({ ...pendant, simNumber: '+34611999999' });

    await fillField('SIM phone number', pendant.simNumber);
    await pressButton('Continue');
    await screen.findByText('Step 2 of 3');
    await pressButton('Continue');
    await pressButton('Finish');

    expect(await findLiveMapTab()).toBeOnTheScreen();
  });

  it('stays on step 1 while the device ID is incomplete', async () => {
    renderApp(await createCaregiver(backend));
    await pressButton('Add device');
    await fillField('Device ID', '3569');

    await pressButton('Continue');

    expect(await screen.findByText('Enter all 15 digits of the device ID.')).toBeOnTheScreen();
  });

  it('fills the SOS contact from the profile', async () => {
    renderApp(await createCaregiver(backend, { phone: '+34600112233' }));
    await openWearerStep(await registerPendant(backend));

    await submitWearerStep();

    expect(screen.getByLabelText('Contact name')).toHaveDisplayValue('Laura');
    expect(screen.getByLabelText('SOS phone number')).toHaveDisplayValue('+34 600 11 22 33');
  });

  it('gives the device the time zone of the phone', async () => {
    const caregiver = await createCaregiver(backend);
    renderApp(caregiver);

    await submitAllSteps(await registerPendant(backend));

    await findLiveMapTab();
    const response = await caregiver.client.get('/devices');
    expect(response.body.items).toMatchObject([{ timeZone: 'Europe/Madrid' }]);
  });

  it('goes back one step at a time', async () => {
    renderApp(await createCaregiver(backend));
    await openWearerStep(await registerPendant(backend));
    await submitWearerStep();

    await pressButton('Back');

    expect(await screen.findByText('Step 2 of 3')).toBeOnTheScreen();
  });

  it('leaves an edited step 1 only after a confirmation', async () => {
    renderApp(await createCaregiver(backend));
    await pressButton('Add device');
    await fillField('Device ID', '3569');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('No device yet')).toBeOnTheScreen();
  });

  it('leaves the Device list beneath the Live map', async () => {
    renderApp(await createCaregiver(backend));
    await submitAllSteps(await registerPendant(backend));
    await findLiveMapTab();

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Carmen,/ })).toBeOnTheScreen();
  });

  it('pairs although the photo cannot be uploaded', async () => {
    const photo = { localPhotoUri: 'file:///photo.jpg', file: new File(['text'], 'photo.jpg') };
    renderApp(await createCaregiver(backend), {
      photoPicker: { pickPhoto: () => Promise.resolve({ status: 'picked', photo }) },
    });
    await openWearerStep(await registerPendant(backend));
    await pressButton('Add a photo');
    await submitWearerStep();

    await pressButton('Finish');

    expect(await screen.findByText('The photo could not be saved')).toBeOnTheScreen();
    expect(await findLiveMapTab()).toBeOnTheScreen();
  });

  it('shows "Reconnect to save" while offline', async () => {
    renderApp(await createCaregiver(backend));
    await pressButton('Add device');

    await goOffline();

    expect(await screen.findByText('Reconnect to save')).toBeOnTheScreen();
  });
});

describe('Enable alerts', () => {
  async function pairWithoutPermission(Gateway: typeof FakePushGateway) {
    const pushGateway = new Gateway({
      apiUrl: backend.url,
      token: randomUUID(),
      permission: 'requestable',
    });
    renderApp(await createCaregiver(backend), { pushGateway });
    await submitAllSteps(await registerPendant(backend));
  }

  it('opens the Live map with alerts on once notifications are allowed', async () => {
    await pairWithoutPermission(FakePushGateway);

    await pressButton('Allow notifications');

    await findLiveMapTab();
    expect(screen.queryByText('Emergency alerts are off')).not.toBeOnTheScreen();
  });

  it('offers system settings once notifications are refused', async () => {
    await pairWithoutPermission(RefusingPushGateway);

    await pressButton('Allow notifications');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('opens the Live map with a warning after "Not now"', async () => {
    await pairWithoutPermission(FakePushGateway);

    await pressButton('Not now');

    await findLiveMapTab();
    expect(screen.getByText('Emergency alerts are off')).toBeOnTheScreen();
  });
});

describe('Invite code', () => {
  async function submitInviteCode(code: string) {
    await pressButton('I have an invite code');
    await fillField('8-digit code', code);
    await pressButton('Accept invite');
  }

  it('opens the Live map of the shared device', async () => {
    const { owner, device } = await createPairedDevice(backend);
    const invitee = await createCaregiver(backend);
    const { email } = invitee.account;
    await owner.client.post(`/devices/${device.id}/members`).send({ email }).expect(201);
    renderApp(invitee);

    await submitInviteCode(findLatestCode(await backend.getSentEmails(), email));

    expect(await findLiveMapTab()).toBeOnTheScreen();
  });

  it('shows a wrong code beside its field', async () => {
    renderApp(await createCaregiver(backend));

    await submitInviteCode('00000000');

    expect(await screen.findByHintText(/^That code is wrong/)).toHaveAccessibleName('8-digit code');
  });
});
