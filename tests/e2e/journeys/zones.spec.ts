import { MINUTE_MS } from '@nearwell/shared';
import { expect } from '@playwright/test';

import { createPairedDevice } from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { getAlerts } from '../../support/queries';
import { test } from '../support/fixtures';
import { longPressMapAt, tapSlider } from '../support/gestures';

test('a caregiver draws a zone, adds a rule, and is alerted once when the wearer stays out', async ({
  backend,
  page,
  phone,
}) => {
  const paired = await createPairedDevice(backend);

  async function moveWearer(delayMin: number, distanceFromHomeM: number) {
    await backend.advanceClock(delayMin * MINUTE_MS);
    await sendMessages(backend, paired.device, buildPosition(distanceFromHomeM));
  }

  await test.step('draw a zone around the wearer', async () => {
    await moveWearer(0, 0);
    await phone.launchApp(paired.owner);
    await phone.openDevice('Carmen');
    await phone.openTab('Zones');
    await phone.pressButton('Add zone');
    const map = page.getByRole('img', { name: 'Map of this zone' });
    await phone.fillField('Zone name', 'Home');
    await longPressMapAt(map.getByTestId('map-pin-live'));
    await tapSlider(page.getByRole('slider', { name: 'Radius' }), 0.5);
    await phone.pressButton('Save');
    await expect(phone.getButton(/^Home, Here now, 500 m/)).toBeVisible();
  });

  await test.step('add a rule of 30 minutes', async () => {
    await phone.openTab('Rules');
    await phone.pressButton('Add rule');
    await phone.pressButton(/^Time out of zone,/);
    await page.getByRole('radio', { name: '30 min' }).click();
    await phone.pressButton('Save');
    await expect(phone.getText('At Home now')).toBeVisible();
  });

  await test.step('get the exit alert', async () => {
    await moveWearer(1, 700);
    await expect(phone.getText(/^Away since/)).toBeVisible();
    await phone.openTab('Alerts');
    await expect(phone.getButton(/^Left Home,/)).toBeVisible();
  });

  await test.step('get exactly one out-of-zone alert', async () => {
    for (const distanceM of [900, 1200, 1500, 1800]) await moveWearer(20, distanceM);
    await expect(page.getByRole('button', { name: /^Away for over 30 min,/ })).toHaveCount(1);
    expect(await getAlerts(paired)).toMatchObject([{ type: 'out_of_zone' }, { type: 'zone_exit' }]);
  });

  await test.step('find the walk in History', async () => {
    await phone.openTab('History');
    await expect(phone.getButton(/^Moved about/)).toBeVisible();
  });
});
