import { navigationRef } from '@nearwell/app/src/navigation/navigationRef';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPairedDevice } from '../../support/factories';
import { createFamily } from '../../support/family';
import {
  getAutoAnswerPhones,
  getSosContacts,
  setAutoAnswerPhones,
  setSosContacts,
} from '../../support/settings';
import { fillField, goOffline, pressButton, pressControl } from '../support/actions';
import { backend } from '../support/backend';
import { network } from '../support/network';
import { openSettings } from '../support/openSettings';

const ROSA = { name: 'Rosa', phone: '+34622000001' };
const PAU = { name: 'Pau', phone: '+34622000002' };
const ANNA = { name: 'Anna', phone: '+34622000003' };

async function openWithSosContacts(contacts = [ROSA]) {
  const paired = await createPairedDevice(backend);
  await setSosContacts(paired, contacts);
  await openSettings(paired.owner);
  await screen.findByRole('button', { name: /^1, Rosa/ });
  return paired;
}

async function submitSecondContact(name: string, phone: string) {
  await pressButton('Add a second number');
  await fillField('Name', name);
  await fillField('Phone number', phone);
  await pressButton('Save');
}

function moveFirstContactDown() {
  fireEvent(screen.getByRole('button', { name: /^1, / }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
}

describe('SOS numbers', () => {
  it('acceptance check 10: blocks adding a fourth number', async () => {
    await openWithSosContacts([ROSA, PAU, ANNA]);

    expect(screen.getByText(/^The device holds 3 numbers/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
  });

  it('acceptance check 10: does not let a member open the editor', async () => {
    const { member } = await createFamily(backend);

    await openSettings(member);

    expect(await screen.findByText('Only the owner sees the SOS numbers.')).toBeOnTheScreen();
    expect(screen.queryByText(/^Add|Rosa|622 00/)).toBeNull();
    const deviceStack = navigationRef.getRootState()!.routes.at(-1)!.state!;
    expect(deviceStack.routeNames).not.toContain('SosContactEditor');
  });

  it('saves a number typed in national format as E.164', async () => {
    const paired = await openWithSosContacts();

    await submitSecondContact('Pau', '622 00 00 02');

    await screen.findByRole('button', { name: '2, Pau, +34 622 00 00 02' });
    expect(await getSosContacts(paired)).toEqual([ROSA, PAU]);
  });

  it.each([
    ['622 00 00 02', 'Read as +34 622 00 00 02. For another country, start with +.'],
    ['+44 7400 12345', '+44 740012345 looks unusual. Check each digit.'],
  ])('shows how "%s" is read', async (text, expectedHint) => {
    await openWithSosContacts();
    await pressButton('Add a second number');

    await fillField('Phone number', text);

    expect(await screen.findByHintText(expectedHint)).toHaveAccessibleName('Phone number');
  });

  it('says that a replaced number is still answered automatically', async () => {
    await openWithSosContacts();
    await pressButton(/^1, Rosa/);

    await fillField('Phone number', ANNA.phone);
    await pressButton('Save');

    expect(await screen.findByText('+34 622 00 00 01 can still listen in')).toBeOnTheScreen();
  });

  it('does not offer to cancel a removal that has been sent', async () => {
    await openWithSosContacts([ROSA, PAU]);
    await pressButton(/^2, Pau/);
    await pressButton('Remove number');
    network.failure = 'stall';

    await pressButton('Remove');

    expect(await screen.findByRole('button', { name: 'Cancel', disabled: true })).toBeOnTheScreen();
  });

  it('reports a duplicate that is typed differently beside the field', async () => {
    await openWithSosContacts();

    await submitSecondContact('Pau', '0034 (622) 000-001');

    expect(await screen.findByHintText(/already on the list/)).toHaveAccessibleName('Phone number');
  });

  it('fills the form from a caregiver', async () => {
    const paired = await openWithSosContacts();
    await pressButton('Add a second number');

    await pressButton(/^Laura,/);
    await pressButton('Save');

    await screen.findByRole('button', { name: /^2, Laura/ });
    expect(await getSosContacts(paired)).toEqual([
      ROSA,
      { name: 'Laura', phone: paired.owner.account.phone },
    ]);
  });

  it('replaces an edited number at its index', async () => {
    const paired = await openWithSosContacts([ROSA, PAU]);
    await pressButton(/^1, Rosa/);

    await fillField('Phone number', ANNA.phone);
    await pressButton('Save');

    await screen.findByRole('button', { name: /^2, Pau/ });
    expect(await getSosContacts(paired)).toEqual([{ ...ROSA, phone: ANNA.phone }, PAU]);
  });

  it('keeps a number that another phone has added meanwhile', async () => {
    const paired = await openWithSosContacts();
    await setSosContacts(paired, [ROSA, ANNA]);

    await submitSecondContact(PAU.name, PAU.phone);

    expect(await screen.findByRole('button', { name: /^3, Anna/ })).toBeOnTheScreen();
  });

  it('removes a number after a confirmation', async () => {
    const paired = await openWithSosContacts([ROSA, PAU]);
    await pressButton(/^1, Rosa/);

    await pressButton('Remove number');
    await pressButton('Remove');

    await screen.findByRole('button', { name: /^1, Pau/ });
    expect(await getSosContacts(paired)).toEqual([PAU]);
  });

  it('does not offer to remove the last number', async () => {
    await openWithSosContacts();

    await pressButton(/^1, Rosa/);

    expect(await screen.findByText('This is the only SOS number')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove number' })).toBeNull();
  });

  it('changes the call order in the editor', async () => {
    const paired = await openWithSosContacts([ROSA, PAU, ANNA]);
    await pressButton(/^3, Anna/);

    await pressControl('radio', 'First');
    await pressButton('Save');

    await screen.findByRole('button', { name: /^1, Anna/ });
    expect(await getSosContacts(paired)).toEqual([ANNA, ROSA, PAU]);
  });

  it('changes the call order by an accessibility action', async () => {
    const paired = await openWithSosContacts([ROSA, PAU]);

    moveFirstContactDown();

    await waitFor(async () => expect(await getSosContacts(paired)).toEqual([PAU, ROSA]));
  });

  it('shows a new order before the server answers', async () => {
    await openWithSosContacts([ROSA, PAU]);
    network.failure = 'error';

    moveFirstContactDown();

    expect(screen.getByRole('button', { name: /^1, Pau/ })).toBeOnTheScreen();
  });

  it('restores the order when the save fails', async () => {
    await openWithSosContacts([ROSA, PAU]);
    await goOffline();

    moveFirstContactDown();

    expect(await screen.findByText('Reconnect to save')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^1, Rosa/ })).toBeOnTheScreen();
  });
});

describe('Auto-answer', () => {
  async function openAutoAnswer(caregiver: { token: string }) {
    await openSettings(caregiver);
    await pressButton(/^Auto-answer/);
  }

  it('allows two caregivers who are tapped in quick succession', async () => {
    const family = await createFamily(backend);
    await setAutoAnswerPhones(family, []);
    await openAutoAnswer(family.owner);

    const allowButtons = await screen.findAllByRole('button', { name: /^Allow / });
    allowButtons.forEach((button) => fireEvent.press(button));

    const expectedPhones = [family.owner.account.phone, family.member.account.phone];
    await waitFor(async () => expect(await getAutoAnswerPhones(family)).toEqual(expectedPhones));
  });

  it('adds a typed number', async () => {
    await openAutoAnswer((await createPairedDevice(backend)).owner);
    await pressButton('Add a number');

    await fillField('Phone number', '933 000 000');
    await pressButton('Allow this number');

    expect(await screen.findByText('+34 933 00 00 00')).toBeOnTheScreen();
  });

  it('reports a duplicate beside the field', async () => {
    await openAutoAnswer((await createPairedDevice(backend)).owner);
    await pressButton('Add a number');

    await fillField('Phone number', ROSA.phone);
    await pressButton('Allow this number');

    expect(await screen.findByHintText(/already on the list/)).toHaveAccessibleName('Phone number');
  });

  it('removes a number after a confirmation', async () => {
    const paired = await createPairedDevice(backend);
    await openAutoAnswer(paired.owner);

    await pressButton('Remove Rosa');
    await pressButton('Remove');

    await waitFor(() => expect(screen.queryAllByText(/Rosa/).length).toBe(0));
    expect(await getAutoAnswerPhones(paired)).toEqual([paired.owner.account.phone]);
  });

  it('is read-only for a member', async () => {
    await openAutoAnswer((await createFamily(backend)).member);

    expect(await screen.findByText('Caregivers not on the list')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Add|Allow|Remove)/ })).toBeNull();
  });
});
