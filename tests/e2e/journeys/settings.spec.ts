import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { getSosContacts, setSosContacts } from '../../support/settings';
import { test } from '../support/fixtures';
import { openSettings, openSettingsRow } from '../support/openSettings';

const ROSA = { name: 'Rosa', phone: '+34622000001' };
const PAU = { name: 'Pau', phone: '+34622000002' };
const ANNA = { name: 'Anna', phone: '+34622000003' };

/** Returns a handle to a list that receives each of `texts` whenever a render contains it. */
function recordRenderedTexts(page: Page, texts: string[]) {
  return page.evaluateHandle((candidates) => {
    const renderedTexts: string[] = [];
    new MutationObserver(() => {
      renderedTexts.push(...candidates.filter((text) => document.body.innerHTML.includes(text)));
    }).observe(document.body, { childList: true, subtree: true });
    return renderedTexts;
  }, texts);
}

test('dragging a handle changes the call order', async ({ family, phone, t }) => {
  await setSosContacts(family, [ROSA, PAU, ANNA]);
  await openSettings({ family, phone, t });
  const handles = phone.page.getByTestId('drag-handle');

  await handles.first().dragTo(handles.last(), { steps: 20 });

  await expect(phone.getButton(/^3, Rosa/)).toBeVisible();
  await expect.poll(() => getSosContacts(family)).toEqual([PAU, ANNA, ROSA]);
});

test('unpairing reaches the Device list without an intermediate state', async ({
  family,
  phone,
  t,
}) => {
  await openSettingsRow({ family, phone, t }, 'settings.unpair.title');
  await phone.fillField('Wearer’s name', 'Carmen');
  await expect(phone.page.getByLabel('Loading')).toHaveCount(0);
  const renderedTexts = await recordRenderedTexts(phone.page, [
    'Loading',
    'You no longer have access',
  ]);

  await phone.pressButton('Unpair and delete');

  await expect(phone.getText('No device yet')).toBeVisible();
  expect(await renderedTexts.jsonValue()).toEqual([]);
});
