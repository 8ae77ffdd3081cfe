import { MINUTE_MS } from '@nearwell/shared';
import { screen, waitFor } from '@testing-library/react-native';

import { createZoneWithoutAlerts, createFamily } from '../../support/family';
import type { Family } from '../../support/family';
import { sendMessages } from '../../support/gateway';
import { createRule } from '../../support/rules';
import { openDevice, openTab, pressButton } from '../support/actions';
import { backend } from '../support/backend';
import { network } from '../support/network';
import { renderApp } from '../support/renderApp';

/** Created anew for each test of the file that imports this module. */
export let family: Family;

beforeEach(async () => {
  family = await createFamily(backend);
});

export function addHomeRule(overrides: object = {}) {
  const zoneIds = [family.homeZone.id];
  return createRule(family, { type: 'out_of_zone', zoneIds, minutes: 90, ...overrides });
}

export async function addParks(count: number) {
  const zoneIds = [];
  for (let number = 1; number <= count; number += 1) {
    zoneIds.push((await createZoneWithoutAlerts(family, { name: `Park ${number}` })).id);
  }
  return zoneIds;
}

export async function sendAfterEachDelay(message: object, delaysMin: number[]) {
  for (const delayMin of delaysMin) {
    await backend.advanceClock(delayMin * MINUTE_MS);
    await sendMessages(backend, family.device, message);
  }
}

export async function waitForResponses() {
  await waitFor(() => expect(network.pendingCount).toBe(0));
}

/** Signs in as the member, who may edit rules as the owner does. */
export async function openRules() {
  renderApp(family.member);
  await openDevice();
  await openTab('Rules');
  await screen.findByRole('button', { name: 'Add rule' });
}

export async function openOnlyRule() {
  await openRules();
  await pressButton(/^Alert when/);
}

export async function openNewRule(title: string) {
  await openRules();
  await pressButton('Add rule');
  await pressButton(new RegExp(`^${title},`));
}

export async function saveRule() {
  await pressButton('Save');
  await screen.findByText('Your rules');
  await waitForResponses();
}
