import { expect } from '@playwright/test';

import { pairDevice, PASSWORD } from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { test } from '../support/fixtures';

test('a caregiver follows the wearer, gets an SOS, calls, and acknowledges it for the other', async ({
  backend,
  family,
  phone,
  secondPhone,
}) => {
  await test.step('sign in', async () => {
    await secondPhone.launchApp(family.member);
    await phone.launchApp(null);
    await phone.pressButton('Sign in');
    await phone.fillField('Email', family.owner.account.email);
    await phone.fillField('Password', PASSWORD);
    await phone.pressButton('Sign in');
    await phone.openDevice('Carmen');
    await expect(phone.getText('Carmen is at Home')).toBeVisible();
  });

  await test.step('see the wearer move', async () => {
    await sendMessages(backend, family.device, buildPosition(320));
    await expect(phone.getText('Carmen is 320 m north of Home')).toBeVisible();
  });

  await test.step('get the SOS on both phones', async () => {
    await sendMessages(backend, family.device, { type: 'sos' });
    await expect(phone.getText(/Nobody has acknowledged yet/)).toBeVisible();
    await expect(secondPhone.getText(/Nobody has acknowledged yet/)).toBeVisible();
  });

  await test.step('call the device', async () => {
    await phone.pressButton('Call device');
    await expect(phone.getText(`Dialer: ${family.device.simNumber}`)).toBeVisible();
  });

  await test.step('acknowledge', async () => {
    await phone.pressButton('Acknowledge');
    await expect(phone.getText('You acknowledged')).toBeVisible();
    await expect(secondPhone.getText('Laura acknowledged')).toBeVisible();
  });
});

test('a second emergency comes into view on a scrolled emergency screen', async ({
  backend,
  family,
  phone,
}) => {
  const { device } = await pairDevice(backend, family.owner, { wearerName: 'Josep' });
  await sendMessages(backend, family.device, { type: 'sos' });
  await phone.launchApp(family.owner, { push: 'denied' });
  await phone.getText(/^Sent to /).scrollIntoViewIfNeeded();

  await sendMessages(backend, device, { type: 'sos' });
  await phone.resumeApp();

  await expect(phone.getButton(/^Josep pressed\sSOS/)).toBeInViewport({ ratio: 1 });
});
