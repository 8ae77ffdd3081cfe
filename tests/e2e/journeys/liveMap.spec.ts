import { expect } from '@playwright/test';

import { createPairedDevice } from '../../support/factories';
import { buildPosition } from '../../support/gateway';
import { test } from '../support/fixtures';

test('a position message with a years-old timestamp places the pin', async ({ backend, phone }) => {
  const { owner, device } = await createPairedDevice(backend);
  await phone.launchApp(owner);
  await phone.openDevice('Carmen');

  await backend.gateway
    .post('/gateway/messages')
    .send({ imei: device.imei, ...buildPosition(0), bat: 64, at: '2024-05-02T10:15:00Z' })
    .expect(200);

  await expect(phone.page.getByTestId('map-pin-live')).toBeVisible();
});

test('a database outage withdraws the all-clear', async ({ backend, family, phone }) => {
  await phone.launchApp(family.owner);
  await phone.openDevice('Carmen');
  await phone.getText('No open alerts').waitFor();
  const json = { error: { code: 'database_unavailable', message: 'The database is unavailable' } };
  await phone.page.route(`${backend.url}/**`, async (route) => {
    await route.fulfill({ response: await route.fetch(), status: 503, json });
  });

  // The app registers its push token again once it has noticed the outage.
  await phone.page.waitForResponse(
    (response) => response.url().endsWith('/push-tokens') && response.status() === 503,
  );

  await expect(phone.getText('Offline')).toBeVisible();
  await expect(phone.getText('No open alerts')).toBeHidden();
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
});
