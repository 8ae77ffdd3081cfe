import { MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Circle } from 'react-native-maps';

import { createPairedDevice } from '../../support/factories';
import type { PairedDevice } from '../../support/factories';
import { createFamily, createZoneWithoutAlerts } from '../../support/family';
import { buildPosition, getPointNorthOfHome, sendMessages } from '../../support/gateway';
import { goOffline, openDevice, openTab, pressButton, setAppState } from '../support/actions';
import { backend } from '../support/backend';
import { loadMap } from '../support/map';
import { network } from '../support/network';
import { advancePolls } from '../support/polling';
import { renderApp } from '../support/renderApp';

const MAP_LABEL = 'Map of where Carmen is';

async function openLiveMap({ owner }: PairedDevice) {
  renderApp(owner);
  await openDevice();
  await loadMap(MAP_LABEL);
}

function findPin(tone: string) {
  return screen.findByTestId(`map-pin-${tone}`, { includeHiddenElements: true });
}

async function findCircleProps() {
  await screen.findByText('Home', { includeHiddenElements: true });
  return screen.UNSAFE_getAllByType(Circle).map((circle) => circle.props);
}

describe('Live map overlays', () => {
  it('draws the accuracy circle around the latest fix', async () => {
    await openLiveMap(await createFamily(backend));

    const { lat, lng } = getPointNorthOfHome(20);
    expect(await findCircleProps()).toContainEqual(
      expect.objectContaining({ center: { latitude: lat, longitude: lng }, radius: 12 }),
    );
  });

  it('draws a zone as a labelled circle', async () => {
    await openLiveMap(await createFamily(backend));

    expect(await findCircleProps()).toContainEqual(expect.objectContaining({ radius: 200 }));
  });

  it('re-renders no overlay after an unchanged poll', async () => {
    await openLiveMap(await createFamily(backend));
    const propsBefore = [...(await findCircleProps()), (await findPin('live')).props];

    await advancePolls(10 * SECOND_MS);

    const propsAfter = [...(await findCircleProps()), (await findPin('live')).props];
    expect(propsAfter.filter((props) => !propsBefore.includes(props))).toHaveLength(0);
  });

  it('turns the pin red during an open emergency', async () => {
    const family = await createFamily(backend);
    await sendMessages(backend, family.device, { type: 'sos' });
    renderApp(family.owner);
    await pressButton('Close');

    await openDevice();
    await loadMap(MAP_LABEL);

    expect(await findPin('emergency')).toBeOnTheScreen();
  });
});

describe('Live map in an unfocused tab', () => {
  it('keeps its native map mounted on iOS only', async () => {
    await openLiveMap(await createFamily(backend));

    await openTab('Alerts');

    expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  it('shows the pin again on return', async () => {
    await openLiveMap(await createFamily(backend));
    await openTab('Alerts');

    await openTab('Map');
    await loadMap(MAP_LABEL);

    expect(await findPin('live')).toBeOnTheScreen();
  });
});

describe('Live map polling', () => {
  it('requests the latest position every 10 s', async () => {
    const family = await createFamily(backend);
    await openLiveMap(family);

    expect(await advancePolls(10 * SECOND_MS)).toContain(`/devices/${family.device.id}/latest`);
  });

  it('follows the wearer out of a zone', async () => {
    const family = await createFamily(backend);
    await openLiveMap(family);

    await sendMessages(backend, family.device, buildPosition(320));
    await advancePolls(10 * SECOND_MS);

    expect(await screen.findByText('Carmen is 320 m north of Home')).toBeOnTheScreen();
  });

  it('stops in the background', async () => {
    await openLiveMap(await createFamily(backend));

    setAppState('background');

    expect(await advancePolls(30 * SECOND_MS)).toEqual([]);
  });
});

describe('Live map status', () => {
  it.each(['Carmen is at Home', 'No open alerts', 'Just now', '64%', 'Within 12 m'])(
    'shows "%s" for a fresh fix at Home',
    async (text) => {
      await openLiveMap(await createFamily(backend));

      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );

  it('shows a fix older than 15 min as a grey "Last known position"', async () => {
    const family = await createFamily(backend);
    await backend.advanceClock(16 * MINUTE_MS);

    await openLiveMap(family);

    expect(await screen.findByText('Last known position')).toBeOnTheScreen();
    expect(await findPin('stale')).toBeOnTheScreen();
  });

  it('says that alerts cannot arrive while the device is offline', async () => {
    const family = await createFamily(backend);
    await backend.advanceClock(31 * MINUTE_MS);

    await openLiveMap(family);

    expect(await screen.findByText(/SOS and fall alerts cannot reach you/)).toBeOnTheScreen();
  });

  it('marks a cell fix as approximate', async () => {
    const family = await createFamily(backend);
    await sendMessages(backend, family.device, buildPosition(50, { src: 'cell', acc: 2000 }));

    await openLiveMap(family);

    expect(await screen.findByText('Carmen is near Home')).toBeOnTheScreen();
    expect(screen.getByText('Approximate, within 2 km')).toBeOnTheScreen();
  });

  it('marks a 100 m fix in a 50 m zone as approximate', async () => {
    const paired = await createPairedDevice(backend);
    await createZoneWithoutAlerts(paired, { radiusM: 50 });
    await sendMessages(backend, paired.device, buildPosition(0, { acc: 100 }));

    await openLiveMap(paired);

    expect(await screen.findByText('Approximate, within 100 m')).toBeOnTheScreen();
  });

  it('offers "Add Home" when the device has no zone', async () => {
    const paired = await createPairedDevice(backend);
    await sendMessages(backend, paired.device, buildPosition(0));

    await openLiveMap(paired);

    expect(await screen.findByRole('button', { name: 'Add Home' })).toBeOnTheScreen();
  });
});

describe("Today's alerts", () => {
  it('says that they are being checked while they load', async () => {
    renderApp((await createFamily(backend)).owner);
    await screen.findByText('Carmen');
    network.failure = 'stall';

    await openDevice();

    expect(screen.getByText('Checking for alerts…')).toBeOnTheScreen();
  });

  it('says that they could not be checked after a failed reload', async () => {
    await openLiveMap(await createFamily(backend));
    await screen.findByText('No alerts today.');

    await goOffline();

    expect(await screen.findByText('Alerts could not be checked')).toBeOnTheScreen();
  });
});
