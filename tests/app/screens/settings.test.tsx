import { readFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { createPairedDevice } from '../../support/factories';
import { createFamily } from '../../support/family';
import { getLatestState } from '../../support/queries';
import { confirmConfig } from '../../support/settings';
import { fillField, goOffline, pressButton, pressControl, resumeApp } from '../support/actions';
import { backend } from '../support/backend';
import { readStorage, waitForPersistedText } from '../support/cache';
import { network, timeOutStalledRequests } from '../support/network';
import { openSettings } from '../support/openSettings';

async function openAsOwner() {
  const paired = await createPairedDevice(backend);
  await openSettings(paired.owner);
  return paired;
}

describe('Confirmation by the device', () => {
  it('replaces "Waiting for the device" once the pendant confirms', async () => {
    const paired = await openAsOwner();
    await screen.findByText('Waiting for the device');

    await confirmConfig(backend, paired);
    resumeApp();

    expect(await screen.findByText(/^Confirmed by the device at 9:/)).toBeOnTheScreen();
  });

  it('waits again after a number changes', async () => {
    const family = await createFamily(backend);
    await confirmConfig(backend, family);
    await openSettings(family.owner);
    await pressButton(/^Auto-answer/);

    await pressButton('Allow Marc');

    expect(await screen.findByText('Waiting for the device')).toBeOnTheScreen();
  });
});

describe('Position interval', () => {
  it('saves the selected interval', async () => {
    const paired = await openAsOwner();

    await pressControl('radio', '15 min');

    await waitFor(async () =>
      expect((await getLatestState(paired)).device.positionIntervalMin).toBe(15),
    );
  });

  it('restores the interval when the save fails', async () => {
    await openAsOwner();
    await goOffline();

    await pressControl('radio', '15 min');

    expect(await screen.findByText('Reconnect to save')).toBeOnTheScreen();
    expect(await screen.findByRole('radio', { checked: true, name: '5 min' })).toBeOnTheScreen();
  });

  it('reports a save that fails after the user has left', async () => {
    const { device } = await openAsOwner();
    network.failure = 'stall';
    network.failingPathPattern = new RegExp(`${device.id}$`);
    await pressControl('radio', '15 min');
    await pressButton('Back');
    await screen.findByText('Hello, Laura');

    timeOutStalledRequests();

    expect(await screen.findByText('Reconnect to save')).toBeOnTheScreen();
  });
});

describe('Wearer profile', () => {
  async function addPhoto(content: BlobPart) {
    const photo = { localPhotoUri: 'file:///photo.png', file: new File([content], 'photo.png') };
    await openSettings((await createPairedDevice(backend)).owner, {
      photoPicker: { pickPhoto: () => Promise.resolve({ status: 'picked', photo }) },
    });
    await pressButton('Carmen, Name and photo');
    await pressButton('Add a photo');
  }

  it('saves the name and the emergency notes', async () => {
    await openAsOwner();
    await pressButton('Carmen, Name and photo');

    await fillField('Name', ' Carme ');
    await fillField('Emergency notes', 'Takes warfarin');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Carme, Name and photo' })).toBeOnTheScreen();
    expect(screen.getByText('Takes warfarin')).toBeOnTheScreen();
  });

  it('counts the characters of the notes', async () => {
    await openAsOwner();
    await pressButton(/^Emergency notes/);

    await fillField('Emergency notes', 'Diabetic');

    expect(await screen.findByText('8 of 500')).toBeOnTheScreen();
  });

  it('asks before discarding an edit', async () => {
    await openAsOwner();
    await pressButton(/^Emergency notes/);
    await fillField('Emergency notes', 'Diabetic');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('uploads a picked photo', async () => {
    await addPhoto(readFileSync(require.resolve('@nearwell/app/assets/icon.png')));

    expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  });

  it('explains that a picked file is not an image', async () => {
    await addPhoto('plain text');

    expect(await screen.findByText(/^That file is not a photo/)).toBeOnTheScreen();
  });
});

describe('Time zone', () => {
  it('lists the zone of the phone first', async () => {
    await openSettings((await createPairedDevice(backend, { timeZone: 'America/Lima' })).owner);

    await pressButton('Time zone, Lima');

    const [firstOption] = await screen.findAllByRole('radio');
    expect(firstOption).toHaveAccessibleName(/^Spain, .*This phone’s time zone/);
  });

  it('saves a zone that is found by a city', async () => {
    await openAsOwner();
    await pressButton('Time zone, Madrid');

    await fillField('Search for a country or city', 'tenerife');
    await pressControl('radio', /Tenerife/);

    expect(await screen.findByRole('button', { name: 'Time zone, Canary' })).toBeOnTheScreen();
  });
});

describe('Unpair', () => {
  async function submitUnpair(typedName: string) {
    await pressButton('Unpair device');
    await fillField('Wearer’s name', typedName);
    await pressButton('Unpair and delete');
  }

  it('refuses a different name', async () => {
    await openAsOwner();

    await submitUnpair('Carme');

    expect(await screen.findByText(/^That is not the same name/)).toBeOnTheScreen();
  });

  it('accepts the name in any case, and returns to a Device list without the device', async () => {
    await openAsOwner();

    await submitUnpair(' carmen ');

    expect(await screen.findByText('No device yet')).toBeOnTheScreen();
  });

  it('removes the data of the device from the phone', async () => {
    const { device } = await openAsOwner();
    await waitForPersistedText(device.id);

    await submitUnpair('Carmen');

    await waitFor(async () => expect(await readStorage()).not.toContain(device.id));
  });
});

describe('Settings of a member', () => {
  it('shows the values without a control that changes them', async () => {
    await openSettings((await createFamily(backend)).member);

    expect(await screen.findByText('Every 5 minutes')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
    expect(
      screen.queryByRole('button', { name: /^(Carmen|Emergency notes|Time zone|Unpair)/ }),
    ).toBeNull();
  });
});
