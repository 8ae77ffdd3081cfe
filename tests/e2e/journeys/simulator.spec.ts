import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { OWNER_LOGIN, TEST_PASSWORD } from '@nearwell/dev/seed/testLogins';
import { createControlApp } from '@nearwell/dev/simulator/control/createControlApp';
import { startSimulator } from '@nearwell/dev/simulator/startSimulator';
import { expect } from '@playwright/test';

import { test as baseTest } from '../support/fixtures';

const test = baseTest.extend<{ controlPageUrl: string }>({
  controlPageUrl: async ({ devServer }, provide) => {
    const simulator = await startSimulator(devServer);
    const listener = createControlApp(devServer, simulator, { themeCss: '' }).listen(
      0,
      '127.0.0.1',
    );
    await once(listener, 'listening');
    await provide(`http://127.0.0.1:${(listener.address() as AddressInfo).port}`);
    listener.close();
    await simulator.stop();
  },
});

test.use({ isSeeded: true });

test('SOS on the control page opens the alert for the seeded owner', async ({
  backend,
  controlPageUrl,
  phone,
  secondPhone,
}) => {
  const credentials = { email: OWNER_LOGIN.email, password: TEST_PASSWORD };
  await phone.launchApp((await backend.anonymous.post('/auth/login').send(credentials)).body);
  const controlPage = secondPhone.page;
  // Its frames point at the fixed ports of `npm run dev`.
  await controlPage.route(
    (url) => url.origin !== controlPageUrl,
    (route) => route.abort(),
  );
  await controlPage.goto(controlPageUrl);

  await controlPage.getByRole('button', { name: 'SOS', exact: true }).first().click();

  await expect(phone.page.getByRole('heading', { name: 'Carmen pressed SOS' })).toBeVisible();
});
