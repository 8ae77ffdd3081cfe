import { findLatestCode } from '@nearwell/dev/server/InMemoryMailer';
import { expect } from '@playwright/test';

import { createCaregiver, createPairedDevice, PASSWORD } from '../../support/factories';
import { failNextInvite } from '../support/failNextInvite';
import { test } from '../support/fixtures';
import { openSettingsRow } from '../support/openSettings';

test('an owner invites a caregiver, hands the device over, leaves and deletes her account', async ({
  backend,
  phone,
  secondPhone,
}) => {
  const { owner: laura } = await createPairedDevice(backend);
  const marc = await createCaregiver(backend, { displayName: 'Marc', email: 'marc@example.com' });

  await test.step('invite', async () => {
    await phone.launchApp(laura);
    await phone.openDevice('Carmen');
    await phone.openTab('Settings');
    await phone.pressButton(/^Caregivers/);
    await phone.pressButton('Invite a caregiver');
    await phone.fillField('Their email', 'Marc@Example.com');
    await phone.pressButton('Send invite');
    await expect(phone.getButton(/^marc.*, Expires/)).toBeVisible();
  });

  await test.step('accept', async () => {
    const code = findLatestCode(await backend.getSentEmails(), marc.account.email);
    await secondPhone.launchApp(marc);
    await secondPhone.pressButton('I have an invite code');
    await secondPhone.fillField('8-digit code', code);
    await secondPhone.pressButton('Accept invite');
    await secondPhone.openTab('Settings');
    await expect(secondPhone.getText('Only the owner sees the SOS numbers.')).toBeVisible();
  });

  await test.step('transfer', async () => {
    await phone.pressButton(/^Marc,/);
    await phone.pressButton('Transfer ownership');
    await phone.pressButton('Make owner');
    await expect(secondPhone.getButton('Add a second number')).toBeVisible();
  });

  await test.step('leave', async () => {
    await phone.pressButton('Leave this device');
    await phone.pressButton('Leave');
    await expect(phone.getText('No device yet')).toBeVisible();
    await expect(secondPhone.getButton('Caregivers, Marc')).toBeVisible();
  });

  await test.step('delete the account', async () => {
    await phone.pressButton('Account');
    await phone.pressButton('Delete my account and data');
    await phone.fillField('Password', PASSWORD);
    await phone.pressButton('Delete my account and data');
    await expect(phone.getButton('Create account')).toBeVisible();
    await backend.anonymous
      .post('/auth/login')
      .send({ email: laura.account.email, password: PASSWORD })
      .expect(401);
  });
});

test('an invite can be retried after a mail failure', async ({ backend, family, phone, t }) => {
  await failNextInvite(phone.page, backend);
  await openSettingsRow({ family, phone, t }, 'caregivers.title');
  await phone.pressButton('Invite a caregiver');
  await phone.fillField('Their email', 'pau@example.com');
  await phone.pressButton('Send invite');
  await phone.getText(/^The email could not be sent/).waitFor();

  await phone.pressButton('Send invite');

  await expect(phone.getButton(/^pau.*, Expires/)).toBeVisible();
});
