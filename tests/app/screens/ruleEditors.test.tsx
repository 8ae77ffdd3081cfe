import { MINUTE_MS } from '@nearwell/shared';
import { screen, waitFor } from '@testing-library/react-native';

import {
  addHomeRule,
  addParks,
  family,
  openNewRule,
  openOnlyRule,
  openRules,
  saveRule,
  sendAfterEachDelay,
  waitForResponses,
} from './rulesSupport';
import { createZoneWithoutAlerts } from '../../support/family';
import { buildPosition } from '../../support/gateway';
import { getAlerts } from '../../support/queries';
import { createRule, getRules, updateRule } from '../../support/rules';
import { buildCenter, deleteZone } from '../../support/zones';
import { fillField, pressButton, pressControl, resumeApp } from '../support/actions';
import { backend } from '../support/backend';

const STILL_AT_HOME = buildPosition(20, { moving: false });
const FAR_AWAY = buildPosition(3000);

describe('Time out of zone editor', () => {
  it('acceptance check 8: 30 minutes outside both zones of a new rule raise exactly one alert', async () => {
    await createZoneWithoutAlerts(family, { name: 'Day centre', ...buildCenter(900) });
    await openNewRule('Time out of zone');
    await pressControl('checkbox', 'Day centre');
    await pressControl('radio', '30 min');
    await saveRule();

    await sendAfterEachDelay(FAR_AWAY, [1, 10, 10, 10, 10, 10]);
    resumeApp();

    const name = /^Alert when Carmen is away from Home and Day centre for over 30 min\. Alerted at/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    expect(await getAlerts(family)).toMatchObject([{ type: 'out_of_zone' }]);
  });

  it('previews a custom duration in the sentence', async () => {
    await openNewRule('Time out of zone');
    await pressControl('radio', 'Other');

    await fillField('Minutes', '135');

    expect(
      screen.getByText('Alert when Carmen is away from Home for over 2 h 15 min.'),
    ).toBeOnTheScreen();
  });

  it.each(['4', '7.5'])('refuses "%s" minutes beside the field', async (minutes) => {
    await openNewRule('Time out of zone');
    await pressControl('radio', 'Other');
    await fillField('Minutes', minutes);

    await pressButton('Save');

    expect(await screen.findByText('Enter a whole number from 5 to 1,440.')).toBeOnTheScreen();
  });

  it('finds one of many zones by its name without accents', async () => {
    await addParks(12);
    await createZoneWithoutAlerts(family, { name: 'Centro de día' });
    await openNewRule('Time out of zone');

    await fillField('Search zones', 'dia');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Centro de día');
  });

  it('turns a rule that lost its zones on again once it is given one', async () => {
    await addHomeRule();
    const zoneIds = await addParks(1);
    await deleteZone(family, family.homeZone.id);
    await openRules();

    await pressControl('switch', 'Time out of zone');
    await pressControl('checkbox', 'Park 1');
    await saveRule();

    expect(await getRules(family)).toMatchObject([{ enabled: true, zoneIds }]);
  });

  it('does not turn off a rule that another caregiver turned on meanwhile', async () => {
    const rule = await addHomeRule({ enabled: false });
    await openOnlyRule();
    await updateRule(family, rule.id, { enabled: true });

    await saveRule();

    expect(await getRules(family)).toMatchObject([{ enabled: true }]);
  });

  it('drops a chosen zone that another caregiver deleted meanwhile', async () => {
    await addParks(1);
    await openNewRule('Time out of zone');
    await waitForResponses();
    await deleteZone(family, family.homeZone.id);

    await pressButton('Save');

    expect(await screen.findByText('Choose at least one zone.')).toBeOnTheScreen();
  });

  it('leads to the zone editor when there is no zone, and then chooses the new zone', async () => {
    await deleteZone(family, family.homeZone.id);
    await openNewRule('Time out of zone');

    await pressButton('Add zone');
    await pressButton('Use current position');
    await fillField('Zone name', 'Flat');
    await pressButton('Save');

    expect(await screen.findByRole('checkbox', { name: 'Flat' })).toBeChecked();
  });

  it('deletes a rule after a confirmation', async () => {
    await addHomeRule();
    await openOnlyRule();
    await pressButton('Delete');

    await pressButton('Delete rule');

    expect(await screen.findByText('No rules yet')).toBeOnTheScreen();
  });

  it('does not recreate a rule that another caregiver deleted meanwhile', async () => {
    const { id, deviceId } = await addHomeRule();
    await openOnlyRule();
    await waitForResponses();
    await family.owner.client.delete(`/devices/${deviceId}/rules/${id}`).expect(204);

    await pressButton('Save');

    expect(await screen.findByText('This rule was deleted')).toBeOnTheScreen();
    expect(await getRules(family)).toEqual([]);
  });
});

describe('Inactivity editor', () => {
  async function addAllDayRuleOfOneHour() {
    await openNewRule('Inactivity');
    await pressControl('radio', '1 h');
    await pressControl('switch', 'Only at certain hours');
    await saveRule();
  }

  it('acceptance check 9: 61 minutes of stationary fixes raise an alert', async () => {
    await addAllDayRuleOfOneHour();

    await sendAfterEachDelay(STILL_AT_HOME, [20, 20, 21]);
    resumeApp();

    expect(await screen.findByText(/^Alerted at/)).toBeOnTheScreen();
    expect(await getAlerts(family)).toMatchObject([{ type: 'inactivity' }]);
  });

  it('acceptance check 9: 61 minutes with the device offline raise no alert', async () => {
    await addAllDayRuleOfOneHour();

    await backend.advanceClock(61 * MINUTE_MS);
    resumeApp();

    expect(await screen.findByText('Paused while the device is offline')).toBeOnTheScreen();
    expect(await getAlerts(family)).toEqual([]);
  });

  it('saves active hours that cross midnight', async () => {
    await createRule(family, {
      type: 'inactivity',
      minutes: 60,
      activeFrom: '20:00',
      activeTo: '23:30',
    });
    await openOnlyRule();

    await pressButton('Until: later');
    await pressButton('Until, next day: later');
    await saveRule();

    expect(await getRules(family)).toMatchObject([{ activeFrom: '20:00', activeTo: '00:30' }]);
  });

  it('refuses hours in which the rule could never alert', async () => {
    await createRule(family, {
      type: 'inactivity',
      minutes: 60,
      activeFrom: '08:00',
      activeTo: '10:00',
    });
    await openOnlyRule();
    await pressControl('radio', '2 h');

    await pressButton('Save');
    await waitForResponses();

    expect(screen.getByText(/^This would never alert/)).toBeOnTheScreen();
    expect(await getRules(family)).toMatchObject([{ minutes: 60 }]);
  });

  it('clears the error of a custom duration once the hours allow it', async () => {
    await openNewRule('Inactivity');
    await pressControl('radio', 'Other');
    await fillField('Minutes', '900');
    await pressButton('Save');
    await screen.findByHintText(/^This would never alert/);

    await pressControl('switch', 'Only at certain hours');

    await waitFor(() => expect(screen.queryAllByText(/^This would never/)).toHaveLength(0));
  });

  it('names the device’s time zone where it differs from the phone’s', async () => {
    await family.owner.client
      .patch(`/devices/${family.device.id}`)
      .send({ timeZone: 'America/New_York' })
      .expect(200);

    await openNewRule('Inactivity');

    expect(
      await screen.findByText('These are local times for Carmen (New York).'),
    ).toBeOnTheScreen();
  });
});
