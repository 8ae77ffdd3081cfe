import { addMs, DAY_MIN, DAY_MS, getDestination, MINUTE_MS } from '@nearwell/shared';
import { expect } from '@playwright/test';

import type { TestBackend } from '../../support/backend';
import { createZoneWithoutAlerts } from '../../support/family';
import type { Family } from '../../support/family';
import { buildPosition, HOME, sendMessages } from '../../support/gateway';
import { createRule } from '../../support/rules';
import { test } from '../support/fixtures';

const ZONE_COUNT = 500;
const RULE_COUNT = 100;
const MAX_MOUNTED_ROW_COUNT = 150;
/** The start of the test server's first day, in the device's time zone. */
const MIDNIGHT = new Date('2027-03-05T00:00:00+01:00');

/** Adds zones until there are ZONE_COUNT, counting Home. */
async function createZones(family: Family) {
  for (let index = 1; index < ZONE_COUNT; index += 1) {
    const { lat, lng } = getDestination(HOME, 400 + 10 * index, index * 137);
    await createZoneWithoutAlerts(family, {
      name: `Zone ${index}`,
      centerLat: lat,
      centerLng: lng,
      radiusM: 80,
    });
  }
}

async function createLargeData(backend: TestBackend, family: Family) {
  await createZones(family);
  await backend.advanceClock(DAY_MS);
  const fixes = Array.from({ length: DAY_MIN }, (_, minute) =>
    buildPosition(900 * Math.sin(minute / 20), { at: addMs(MIDNIGHT, minute * MINUTE_MS) }),
  );
  await sendMessages(backend, family.device, ...fixes.slice(0, 720));
  await sendMessages(backend, family.device, ...fixes.slice(720), buildPosition(0));
  for (let index = 0; index < RULE_COUNT; index += 1) {
    await createRule(family, {
      type: 'out_of_zone',
      zoneIds: [family.homeZone.id],
      minutes: 30 + index,
    });
  }
}

test('every tab opens with 500 zones, 100 rules and a day of 1,440 fixes', async ({
  backend,
  family,
  phone,
}) => {
  await createLargeData(backend, family);
  await phone.launchApp(family.owner);
  await phone.getText('Carmen').waitFor();

  await test.step('Live map', async () => {
    await phone.openDevice('Carmen');
    await expect(phone.getText('Home')).toBeVisible();
  });

  await test.step('Zones', async () => {
    await phone.openTab('Zones');
    await expect(phone.getText('500 zones')).toBeVisible();
  });

  await test.step('Rules', async () => {
    await phone.openTab('Rules');
    await expect(phone.getText('At Home now')).toBeVisible();
  });

  await test.step('History', async () => {
    await phone.openTab('History');
    await phone.page.getByRole('radio', { name: 'Friday 5 March' }).click();
    await expect(phone.getButton(/^Moved about/)).toBeVisible();
  });

  await test.step('Alerts', async () => {
    await phone.openTab('Alerts');
    await expect(phone.getText('No alerts yet')).toBeVisible();
  });

  await test.step('Settings', async () => {
    await phone.openTab('Settings');
    await expect(phone.getText('SOS numbers, called in this order')).toBeVisible();
  });
});

test('the list of 500 zones keeps at most 150 rows mounted', async ({ family, phone }) => {
  await createZones(family);
  await phone.launchApp(family.owner);
  await phone.openDevice('Carmen');
  await phone.openTab('Zones');
  const rows = phone.page.getByRole('button', { name: /^Zone \d+,/ });

  // FlatList mounts rows in batches, so a count taken before scrolling is low for any windowSize.
  await rows.first().hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1000);
    expect(await phone.getButton(/^Zone 200,/).count()).toBe(1);
  }).toPass({ intervals: [100] });

  expect(await rows.count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});
