import { writeCachedDay } from '@nearwell/app/src/queries/dayCache';
import { DAY_MS, MINUTE_MS } from '@nearwell/shared';
import type { Coordinates, Device } from '@nearwell/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Marker } from 'react-native-maps';

import { createPairedDevice } from '../../support/factories';
import type { PairedDevice } from '../../support/factories';
import { createFamily, createZoneWithoutAlerts } from '../../support/family';
import { buildPosition, getPointNorthOfHome, HOME, sendMessages } from '../../support/gateway';
import { fireMapEvent } from '../native/mapSupport';
import { openDevice, openTab, pressButton, pressControl, resumeApp } from '../support/actions';
import { backend } from '../support/backend';
import { waitForPersistedText } from '../support/cache';
import { loadMap } from '../support/map';
import { network } from '../support/network';
import { killApp, renderApp } from '../support/renderApp';

const MAP_LABEL = 'Map of where Carmen was this day';
const YESTERDAY = 'Thursday 4 March';
const WALK_TITLE = 'Moved about 1.2 km';

/** Yesterday the wearer left Home at 10:20, and walked 1,200 m north at 60 m a minute. */
async function createFamilyWithWalk() {
  const family = await createFamily(backend);
  const messages = Array.from({ length: 60 }, (_message, minute) =>
    buildPosition(Math.min(1200, Math.max(0, (minute - 20) * 60)), {
      at: new Date(Date.parse('2027-03-04T10:00:00+01:00') + minute * MINUTE_MS),
    }),
  );
  await sendMessages(backend, family.device, ...messages);
  return family;
}

async function openHistory({ owner }: PairedDevice) {
  renderApp(owner);
  await openDevice();
  await openTab('History');
}

async function openWalk() {
  const family = await createFamilyWithWalk();
  await openHistory(family);
  await pressControl('radio', YESTERDAY);
  await screen.findByText(WALK_TITLE);
  await loadMap(MAP_LABEL);
  return family;
}

async function restartOffline(family: PairedDevice) {
  await waitForPersistedText(family.device.imei);
  killApp();
  network.failure = 'error';
  await openHistory(family);
}

/** Stores `dayCount` days of January with 1,440 fixes each, as viewing them would. */
async function cacheFullDays(device: Device, dayCount: number) {
  const point = { ...HOME, accuracyM: 12, atMs: Date.now(), moving: false };
  const track = { points: Array.from({ length: 1440 }, () => point), loadedAtMs: Date.now() };
  for (let dayOfMonth = 1; dayOfMonth <= dayCount; dayOfMonth++) {
    await writeCachedDay(device, `2027-01-${String(dayOfMonth).padStart(2, '0')}`, track);
  }
}

function getMapText(text: string) {
  return within(screen.getByRole('img', { name: MAP_LABEL })).getByText(text, {
    includeHiddenElements: true,
  });
}

function expectLatLng({ lat, lng }: Coordinates) {
  return { latitude: expect.closeTo(lat, 4), longitude: expect.closeTo(lng, 4) };
}

describe('a day with a walk', () => {
  it('is a polyline from where it began to where it ended', async () => {
    await openWalk();

    const { coordinates } = screen.getByTestId('map-route', { includeHiddenElements: true }).props;

    expect([coordinates[0], coordinates.at(-1)]).toEqual(
      [HOME, getPointNorthOfHome(1200)].map(expectLatLng),
    );
  });

  it('has a start and an end marker', async () => {
    await openWalk();

    const coordinates = screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.coordinate);

    expect(coordinates).toEqual(
      expect.arrayContaining([HOME, getPointNorthOfHome(1200)].map(expectLatLng)),
    );
  });

  it('totals the distance and the time moving', async () => {
    await openWalk();

    expect(screen.getByText('1.2 km · 20 min moving')).toBeOnTheScreen();
  });

  it('names a stay after the nearest zone', async () => {
    await openWalk();

    expect(await screen.findByText('1.2 km north of Home')).toBeOnTheScreen();
  });

  it('shows the time of the fix nearest to a tap', async () => {
    await openWalk();
    const { lat, lng } = getPointNorthOfHome(350);

    fireMapEvent('press', { coordinate: { latitude: lat, longitude: lng } });

    expect(getMapText('10:26')).toBeOnTheScreen();
  });

  it('shows a stay on the map when its row is pressed', async () => {
    await openWalk();

    await pressButton(/^At Home/);

    expect(getMapText('10:00 to 10:20')).toBeOnTheScreen();
  });

  it('steps to the next fix with the slider', async () => {
    await openWalk();
    await pressButton(/^Moved/);

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getMapText('10:31')).toBeOnTheScreen();
  });

  it('does not re-render the polyline when the selection changes', async () => {
    await openWalk();
    const polyline = screen.getByTestId('map-route', { includeHiddenElements: true });
    const propsBefore = polyline.props;

    await pressButton(/^Moved/);

    expect(polyline.props).toBe(propsBefore);
  });
});

describe('other days', () => {
  it('says "No movement recorded this day" for a day without fixes', async () => {
    await openHistory(await createFamily(backend));

    await pressControl('radio', YESTERDAY);

    expect(await screen.findByText('No movement recorded this day')).toBeOnTheScreen();
  });

  it('gives the accuracy on a day of coarse fixes only', async () => {
    const paired = await createPairedDevice(backend);
    await sendMessages(backend, paired.device, buildPosition(0, { src: 'cell', acc: 2000 }));

    await openHistory(paired);

    expect(await screen.findByText('Approximate, within 2 km')).toBeOnTheScreen();
  });

  it('marks a stay of 100 m accuracy in a 50 m zone as approximate', async () => {
    const paired = await createPairedDevice(backend);
    await createZoneWithoutAlerts(paired, { radiusM: 50 });
    await sendMessages(backend, paired.device, buildPosition(0, { acc: 100 }));

    await openHistory(paired);

    expect(await screen.findByText('Approximate, within 100 m')).toBeOnTheScreen();
  });

  it('opens a day from the calendar', async () => {
    await openHistory(await createFamilyWithWalk());
    await pressButton('Choose a day');

    await pressControl('radio', YESTERDAY);

    expect(await screen.findByText(WALK_TITLE)).toBeOnTheScreen();
  });

  it('offers no day in the calendar before the last 90', async () => {
    await openHistory(await createPairedDevice(backend));
    await pressButton('Choose a day');

    for (let monthCount = 0; monthCount < 3; monthCount++) await pressButton('Previous month');

    expect(screen.getAllByRole('radio', { disabled: false })[0]).toHaveAccessibleName(
      'Sunday 6 December',
    );
  });

  it('dates today and its fixes in the time zone of the device', async () => {
    const paired = await createPairedDevice(backend, { timeZone: 'Pacific/Honolulu' });
    await sendMessages(backend, paired.device, buildPosition(0, { at: '2027-03-05T07:55:00Z' }));

    await openHistory(paired);

    expect(await screen.findByText('21:55')).toBeOnTheScreen();
    expect(screen.getByText('Shown in Honolulu time')).toBeOnTheScreen();
  });

  it('adds new fixes to today', async () => {
    const family = await createFamily(backend);
    await openHistory(family);
    await screen.findByText('No trips recorded');

    await backend.advanceClock(5 * MINUTE_MS);
    await sendMessages(backend, family.device, buildPosition(320));
    resumeApp();

    expect(await screen.findByText('Moved about 300 m')).toBeOnTheScreen();
  });
});

describe('the day cache', () => {
  it('shows a viewed day offline after a restart', async () => {
    await restartOffline(await openWalk());

    await pressControl('radio', YESTERDAY);

    expect(await screen.findByText(WALK_TITLE)).toBeOnTheScreen();
  });

  it('evicts the day that was viewed longest ago', async () => {
    const family = await openWalk();
    await cacheFullDays(family.device, 30);
    await restartOffline(family);

    await pressControl('radio', YESTERDAY);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('stores the next day after a failed write', async () => {
    const { device } = await openWalk();
    jest.mocked(AsyncStorage).setItem.mockRejectedValueOnce(new Error('The disk is full'));

    await cacheFullDays(device, 2);

    expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining('2027-01-02'));
  });

  // This test is last because it moves the server's clock to another day.
  it('marks a day that was stored before it ended as incomplete', async () => {
    const family = await createFamily(backend);
    await openHistory(family);
    await screen.findByText('No trips recorded');
    await openTab('Alerts');
    await backend.advanceClock(DAY_MS);
    resumeApp();
    await waitForPersistedText('"online":false');
    await restartOffline(family);

    await pressControl('radio', 'Friday 5 March');

    expect(await screen.findByText(/^Loaded only up to 9:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });
});
