import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a failed submit focuses the first invalid field', async ({ phone }) => {
  await phone.launchApp(null);
  await phone.pressButton('Create account');
  await phone.fillField('Your name', 'Laura');

  await phone.pressButton('Create account');

  await expect(phone.page.getByLabel('Email')).toBeFocused();
});

test('the return key focuses the next field', async ({ phone }) => {
  await phone.launchApp(null);
  await phone.pressButton('Create account');

  await phone.page.getByLabel('Your name').press('Enter');

  await expect(phone.page.getByLabel('Email')).toBeFocused();
});
