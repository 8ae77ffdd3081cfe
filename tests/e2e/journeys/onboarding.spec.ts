import { findLatestCode } from '@nearwell/dev/server/InMemoryMailer';
import { expect } from '@playwright/test';

import { PASSWORD, registerPendant } from '../../support/factories';
import { test } from '../support/fixtures';
import {
  pickPhoto,
  requestResetCode,
  submitDeviceStep,
  submitWearerStep,
} from '../support/onboarding';

const EMAIL = 'laura@example.com';

test('a new caregiver signs up and pairs a pendant', async ({ backend, phone, t }) => {
  const context = { phone, t };
  await phone.launchApp(null, { push: 'requestable' });

  await test.step('sign up', async () => {
    await phone.pressButton('Create account');
    await phone.fillField('Your name', 'Laura');
    await phone.fillField('Email', EMAIL);
    await phone.fillField('Password', PASSWORD);
    await phone.pressButton('Create account');
    await expect(phone.getText('No device yet')).toBeVisible();
  });

  await test.step('pair with a photo', async () => {
    await submitDeviceStep(context, await registerPendant(backend));
    await pickPhoto(context);
    await submitWearerStep(context, 'Carmen');
    await phone.fillField('SOS phone number', '+34 600 00 00 01');
    await phone.pressButton('Finish');
  });

  await test.step('allow notifications and reach the Live map', async () => {
    await phone.pressButton('Allow notifications');
    await expect(phone.getButton('Call device')).toBeVisible();
  });

  await test.step('see the photo on the Device list', async () => {
    await phone.pressButton('Back');
    await expect(phone.getButton(/^Carmen,/).locator('img')).toHaveAttribute(
      'src',
      /^data:image\/jpeg/,
    );
  });
});

test('a caregiver returns to their devices by a password reset', async ({
  backend,
  family,
  phone,
  t,
}) => {
  const { email } = family.owner.account;
  await phone.launchApp(null);
  await requestResetCode({ phone, t }, email);

  await phone.fillField('8-digit code', findLatestCode(await backend.getSentEmails(), email));
  await phone.fillField('New password', 'a brand new password');
  await phone.pressButton('Save and sign in');

  await expect(phone.getButton(/^Carmen,/)).toBeVisible();
});
