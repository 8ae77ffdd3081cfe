import { readFile } from 'node:fs/promises';

import { openSettingsRow } from '../support/openSettings';
import { testState } from '../support/testState';
import type { StateContext } from '../support/testState';

const IMAGE_URL = new URL('../../../app/assets/icon.png', import.meta.url);
const NOTES = 'Takes warfarin. Allergic to penicillin. The neighbour in 2B has a key. ';

async function choosePhoto({ phone, t }: StateContext, buffer: Buffer) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(t('common.photo.add'));
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

testState('wearer/profile', async (context) => {
  const { phone, t } = context;
  await openSettingsRow(context, 'settings.wearer.notes');
  await choosePhoto(context, await readFile(IMAGE_URL));
  await phone.fillField(t('settings.wearer.notes'), NOTES);
  await phone.getButton(t('common.photo.remove')).waitFor();
});

testState('wearer/profile-errors', async (context) => {
  const { phone, t } = context;
  await openSettingsRow(context, 'settings.wearer.notes');
  await choosePhoto(context, Buffer.from('not an image'));
  await phone.getText(t('errors.api.invalid_photo')).waitFor();
  await phone.fillField(t('settings.wearer.notes'), NOTES.repeat(8));
  await phone.pressButton(t('common.save'));
  await phone.getText(t('validation.notes_too_long')).waitFor();
});

testState('wearer/time-zone', async (context) => {
  const { family, phone, t } = context;
  await family.owner.client
    .patch(`/devices/${family.device.id}`)
    .send({ timeZone: 'Europe/Lisbon' })
    .expect(200);
  await openSettingsRow(context, 'settings.timeZone.title');
  await phone.getText(t('settings.timeZone.phoneZone')).waitFor();
});

testState('wearer/time-zone-no-match', async (context) => {
  const { phone, t } = context;
  await openSettingsRow(context, 'settings.timeZone.title');
  await phone.fillField(t('settings.timeZone.search'), 'Cadaqués');
  await phone.getText(t('settings.timeZone.emptyTitle')).waitFor();
});
