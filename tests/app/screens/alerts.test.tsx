import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import { createAlertHistory } from '../../support/alertHistory';
import { createFamily } from '../../support/family';
import type { Family } from '../../support/family';
import { sendMessages } from '../../support/gateway';
import { openDevice, openTab, pressButton, pressControl } from '../support/actions';
import { backend } from '../support/backend';
import { renderApp } from '../support/renderApp';

async function createFamilyWithHistory() {
  const family = await createFamily(backend);
  await createAlertHistory(backend, family);
  return family;
}

async function openAlerts({ owner }: Family) {
  renderApp(owner);
  await openDevice();
  await openTab('Alerts');
}

function getRowTitles() {
  const rows = screen.getAllByRole('button', { name: /, \d+:\d\d · / });
  return rows.map((row) => row.props.accessibilityLabel.split(/, \d+:/)[0]);
}

describe('Alerts', () => {
  it('lists all seven types, newest first', async () => {
    await openAlerts(await createFamilyWithHistory());
    await screen.findByText('SOS pressed');

    expect(getRowTitles()).toEqual([
      'Battery low, 19%',
      'No movement for 25 min',
      'Arrived at Home',
      'Away for over 20 min',
      'Left Home',
      'Possible fall',
      'SOS pressed',
    ]);
  });

  it.each([
    ['Open', ['Battery low, 19%']],
    ['Emergencies', ['Possible fall', 'SOS pressed']],
  ])('applies the filter "%s"', async (filterName, expectedTitles) => {
    await openAlerts(await createFamilyWithHistory());

    await pressControl('radio', filterName);

    await waitFor(() => expect(getRowTitles()).toEqual(expectedTitles));
  });

  it('still names a zone that has been deleted', async () => {
    const family = await createFamilyWithHistory();
    await family.owner.client
      .delete(`/devices/${family.device.id}/zones/${family.homeZone.id}`)
      .expect(204);
    await openAlerts(family);

    await pressButton(/^Away for over 20 min/);

    expect(await screen.findByText('Carmen was away from Home for over 20 min')).toBeOnTheScreen();
  });

  it('returns from an alert to the Live map', async () => {
    await openAlerts(await createFamilyWithHistory());
    await pressButton(/^Battery low/);

    await pressButton('Open the live map');

    expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const family = await createFamily(backend);
    const readings = Array.from({ length: 102 }, (_, index) => ({
      type: 'battery',
      bat: index % 2 ? 19 : 25,
      at: undefined,
    }));
    await sendMessages(backend, family.device, ...readings);
    await openAlerts(family);
    await screen.findByText('Today');

    fireEvent(screen.UNSAFE_getByType(SectionList), 'endReached');

    await waitFor(() =>
      expect(screen.UNSAFE_getByType(SectionList).props.sections[0].data).toHaveLength(51),
    );
  });
});
