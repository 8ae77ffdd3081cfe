import { MINUTE_MS } from '@nearwell/shared';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { createZoneWithoutAlerts, createFamily } from '../../support/family';
import type { Family } from '../../support/family';
import { buildPosition, getPointNorthOfHome, sendMessages } from '../../support/gateway';
import { getAlerts } from '../../support/queries';
import { createRule } from '../../support/rules';
import { deleteZone, getZones } from '../../support/zones';
import { fireMapEvent } from '../native/mapSupport';
import {
  fillField,
  goOffline,
  openDevice,
  openTab,
  pressButton,
  pressControl,
} from '../support/actions';
import { backend } from '../support/backend';
import { loadMap } from '../support/map';
import { network } from '../support/network';
import { renderApp } from '../support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

let family: Family;

beforeEach(async () => {
  family = await createFamily(backend);
});

async function sendLaterPosition(distanceFromHomeM: number, overrides: object = {}) {
  await backend.advanceClock(MINUTE_MS);
  await sendMessages(backend, family.device, buildPosition(distanceFromHomeM, overrides));
}

/** Signs in as the member, who may edit zones as the owner does. */
async function openLiveMap() {
  renderApp(family.member);
  await openDevice();
}

async function openZones() {
  await openLiveMap();
  await openTab('Zones');
  await screen.findByRole('button', { name: 'Add zone' });
}

async function openEditor(buttonName: string | RegExp) {
  await openZones();
  await pressButton(buttonName);
  await loadMap('Map of this zone');
}

function longPressNorthOfHome(distanceM: number) {
  const { lat, lng } = getPointNorthOfHome(distanceM);
  fireMapEvent('longPress', { coordinate: { latitude: lat, longitude: lng } });
}

describe('Zones', () => {
  it('says "Here now" of the zone that holds a live fix', async () => {
    await openZones();

    expect(screen.getByRole('button', { name: /^Home, Here now,/ })).toBeOnTheScreen();
  });

  it('does not say "Here now" of a 16 minute old fix', async () => {
    await backend.advanceClock(16 * MINUTE_MS);

    await openZones();

    expect(screen.queryByText('Here now')).toBeNull();
  });

  it('does not say "Here now" of a fix too coarse for the zone', async () => {
    await sendLaterPosition(20, { acc: 900, src: 'cell' });

    await openZones();

    expect(screen.queryByText('Here now')).toBeNull();
  });

  it('says that no alert can arrive while the device is offline', async () => {
    await backend.advanceClock(31 * MINUTE_MS);

    await openZones();

    expect(screen.getByText('No alert can reach you until it connects.')).toBeOnTheScreen();
  });

  it('withdraws "Here now" while the app is offline', async () => {
    await openZones();

    await goOffline();

    expect(screen.queryByText('Here now')).toBeNull();
  });

  it('shows another caregiver’s new zone when the tab regains focus', async () => {
    await openZones();
    await openTab('Alerts');
    await createZoneWithoutAlerts(family, { name: 'Market' });

    await openTab('Zones');

    expect(await screen.findByRole('button', { name: /^Market,/ })).toBeOnTheScreen();
  });
});

describe('Zone editor', () => {
  it('acceptance check 7: a fix 50 m from the centre of a new 200 m zone raises one entry alert', async () => {
    await openEditor('Add zone');
    longPressNorthOfHome(1000);
    await fillField('Zone name', 'Market');
    await pressButton('Save');
    await screen.findByRole('button', { name: /^Market, 200 m/ });

    await sendLaterPosition(950);
    await openTab('Alerts');

    expect(await screen.findByRole('button', { name: /^Arrived at Market,/ })).toBeOnTheScreen();
    expect(await getAlerts(family)).toMatchObject([{ type: 'zone_entry' }]);
  });

  it('acceptance check 11: offline, the map shows "Offline" and saving a zone shows "Reconnect to save"', async () => {
    await openZones();
    await openTab('Map');
    await goOffline();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    await openTab('Zones');
    await pressButton(/^Home,/);
    await fillField('Zone name', 'Flat');

    await pressButton('Save');

    expect(await screen.findByText('Reconnect to save')).toBeOnTheScreen();
    expect(await getZones(family)).toMatchObject([{ name: 'Home' }]);
    expect(screen.getByLabelText('Zone name')).toHaveDisplayValue('Flat');
  });

  it('marks a long press with a haptic', async () => {
    await openEditor('Add zone');
    jest.mocked(Haptics.impactAsync).mockClear();

    longPressNorthOfHome(300);

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  it('grows the circle on the map with the slider', async () => {
    await openEditor(/^Home,/);
    const slider = screen.getByRole('adjustable', { name: 'Radius' });

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(slider).toHaveAccessibilityValue({ text: '250 m' });
    expect(screen.getByTestId('map-zone', { includeHiddenElements: true })).toHaveProp(
      'radius',
      250,
    );
  });

  it('asks for a centre before it saves', async () => {
    await openEditor('Add zone');
    await fillField('Zone name', 'Market');

    await pressButton('Save');

    expect(await screen.findByText(/^Set the centre first/)).toBeOnTheScreen();
  });

  it('centres the zone on the wearer with "Use current position"', async () => {
    await sendLaterPosition(700);
    await openEditor(/^Home,/);

    await pressButton('Use current position');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Home, Here now,/ })).toBeOnTheScreen();
  });

  it('does not offer "Use current position" for a cell position', async () => {
    await sendLaterPosition(900, { src: 'cell', acc: 2000 });

    await openEditor('Add zone');

    expect(screen.queryByRole('button', { name: 'Use current position' })).toBeNull();
  });

  it('shows a changed toggle in the list', async () => {
    await openEditor(/^Home,/);

    await pressControl('switch', 'Notify on exit');
    await pressButton('Save');

    expect(await screen.findByText('200 m · Notifies on exit only')).toBeOnTheScreen();
  });

  it('starts "Add Home" on a live position, so that saving it updates the headline', async () => {
    await deleteZone(family, family.homeZone.id);
    await openLiveMap();

    await pressButton('Add Home');
    await pressButton('Save');

    expect(await screen.findByText('Carmen is at Home')).toBeOnTheScreen();
  });

  it('does not start "Add Home" on an approximate position', async () => {
    await deleteZone(family, family.homeZone.id);
    await sendLaterPosition(20, { acc: 900, src: 'cell' });
    await openLiveMap();

    await pressButton('Add Home');

    expect(await screen.findByText('Press and hold to set the centre')).toBeOnTheScreen();
  });

  it('asks before discarding a moved centre', async () => {
    await openEditor(/^Home,/);
    longPressNorthOfHome(300);

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('names the rule that a deletion would turn off', async () => {
    await createRule(family, { type: 'out_of_zone', zoneIds: [family.homeZone.id], minutes: 90 });
    await openEditor(/^Home,/);

    await pressButton('Delete');

    expect(
      await screen.findByText('Alert when Carmen is away from Home for over 90 min.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Turns off: this is its only zone')).toBeOnTheScreen();
  });

  it('deletes an edited zone without asking to discard the edit', async () => {
    await openEditor(/^Home,/);
    await fillField('Zone name', 'Flat');
    await pressButton('Delete');

    await pressButton('Delete zone');

    expect(await screen.findByText('No zones yet')).toBeOnTheScreen();
  });

  it('does not recreate a zone that another caregiver deleted meanwhile', async () => {
    await openEditor(/^Home,/);
    await waitFor(() => expect(network.pendingCount).toBe(0));
    await deleteZone(family, family.homeZone.id);

    await pressButton('Save');

    expect(await screen.findByText('This zone was deleted')).toBeOnTheScreen();
    expect(await getZones(family)).toEqual([]);
  });
});
