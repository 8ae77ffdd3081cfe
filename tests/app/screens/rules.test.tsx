import { MINUTE_MS } from '@nearwell/shared';
import { screen, waitFor } from '@testing-library/react-native';

import {
  addHomeRule,
  addParks,
  family,
  openRules,
  sendAfterEachDelay,
  waitForResponses,
} from './rulesSupport';
import { buildPosition } from '../../support/gateway';
import { getRules } from '../../support/rules';
import { updateZone } from '../../support/zones';
import { goOffline, pressControl } from '../support/actions';
import { backend } from '../support/backend';
import { network } from '../support/network';

const FAR_AWAY = buildPosition(3000);

describe('Rules', () => {
  it('says in which of its zones the wearer is', async () => {
    await addHomeRule();

    await openRules();

    expect(screen.getByText('At Home now')).toBeOnTheScreen();
  });

  it('does not confirm a zone from a 16 minute old fix', async () => {
    await addHomeRule();
    await backend.advanceClock(16 * MINUTE_MS);

    await openRules();

    expect(screen.getByText('Position not confirmed')).toBeOnTheScreen();
  });

  it('says since when the wearer is away', async () => {
    await addHomeRule();
    await sendAfterEachDelay(FAR_AWAY, [1]);

    await openRules();

    expect(screen.getByText(/^Away since \d+:\d\d$/)).toBeOnTheScreen();
  });

  it('shows a zone name that looks like markup as it was typed', async () => {
    await updateZone(family, family.homeZone.id, { name: '<b>Mum</b> & $& <3' });
    await addHomeRule();

    await openRules();

    expect(screen.getByText('<b>Mum</b> & $& <3')).toHaveStyle({ fontFamily: 'Urbanist_700Bold' });
  });

  it('names two of many zones and counts the rest', async () => {
    await addHomeRule({ zoneIds: await addParks(5) });

    await openRules();

    expect(screen.getByText(/away from Park 1, Park 2 and 3 other zones for/)).toBeOnTheScreen();
  });

  it('shows a rule as off before the server answers', async () => {
    await addHomeRule();
    await openRules();
    await waitForResponses();
    network.failure = 'stall';

    await pressControl('switch', 'Time out of zone');

    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  });

  it('saves a rule that is turned off', async () => {
    await addHomeRule();
    await openRules();

    await pressControl('switch', 'Time out of zone');

    await waitFor(async () => expect(await getRules(family)).toMatchObject([{ enabled: false }]));
  });

  it('turns the toggle back and says why when the change fails', async () => {
    await addHomeRule({ enabled: false });
    await openRules();
    await goOffline();

    await pressControl('switch', 'Time out of zone');

    expect(await screen.findByText('Reconnect to save')).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  });
});
