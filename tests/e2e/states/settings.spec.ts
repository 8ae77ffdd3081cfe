import { DAY_MS } from '@nearwell/shared';

import { confirmConfig, createInvite, setSosContacts } from '../../support/settings';
import { openSettings, openSettingsRow } from '../support/openSettings';
import { testState } from '../support/testState';
import type { StateContext } from '../support/testState';

async function setContactCount({ family, names }: StateContext, contactCount: number) {
  const contacts = [
    { name: names.owner, phone: family.owner.account.phone! },
    { name: names.member, phone: family.member.account.phone! },
    { name: names.contact, phone: '+34622000001' },
  ];
  await setSosContacts(family, contacts.slice(0, contactCount));
}

testState('settings/owner-confirmed', async (context) => {
  const { backend, family, phone, t } = context;
  await setContactCount(context, 2);
  await createInvite(family, 'anna@example.com');
  await confirmConfig(backend, family);
  await openSettings(context);
  await phone.getText(t('settings.sos.addThird')).waitFor();
});

testState('settings/owner-waiting-full', async (context) => {
  await setContactCount(context, 3);
  await openSettings(context);
  await context.phone.getText(context.t('settings.sos.full')).waitFor();
});

testState('settings/reordering', async (context) => {
  const { page } = context.phone;
  await setContactCount(context, 3);
  await openSettings(context);
  const { x, y, height } = (await page.getByTestId('drag-handle').first().boundingBox())!;
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 20 + height * 1.4, { steps: 20 });
});

testState('settings/member', async (context) => {
  const { backend, family, phone, t } = context;
  await family.owner.client
    .patch(`/devices/${family.device.id}`)
    .send({
      emergencyNotes: 'Takes warfarin. Allergic to penicillin.\nThe neighbour in 2B has a key.',
    })
    .expect(200);
  await confirmConfig(backend, family);
  await backend.advanceClock(2 * DAY_MS);
  await openSettings(context, family.member);
  await phone.getText(t('caregivers.leave.action')).waitFor();
});

testState('settings/loading', async (context) => {
  await context.phone.stallRequests('/**/{sos-contacts,auto-answer-numbers,members}');
  await openSettings(context);
  await context.phone.page.getByRole('progressbar').waitFor();
});

testState('settings/error', async (context) => {
  await context.phone.failRequests('/**/{sos-contacts,auto-answer-numbers,members}');
  await openSettings(context);
  await context.phone.getButton(context.t('common.tryAgain')).waitFor();
});

testState('settings/offline-change-refused', async (context) => {
  const { phone, t } = context;
  await openSettings(context);
  await phone.getText(t('settings.sos.addSecond')).waitFor();
  await phone.goOffline();
  await phone.getText(t('settings.interval.option', { minutes: 1 })).click();
  await phone.getText(t('errors.reconnectToSave')).waitFor();
});

testState('settings/sos-new', async (context) => {
  await openSettingsRow(context, 'settings.sos.addSecond');
  await context.phone.getText(context.t('settings.sosEditor.suggestions')).waitFor();
});

testState('settings/sos-duplicate', async (context) => {
  const { phone, t } = context;
  await openSettingsRow(context, 'settings.sos.addSecond');
  await phone.fillField(t('settings.phoneLabel'), '0034 622-00-00-01');
  await phone.pressButton(t('common.save'));
  await phone.getText(t('validation.phone_duplicate')).waitFor();
});

testState('settings/sos-number-hint', async (context) => {
  const { phone, t } = context;
  await openSettingsRow(context, 'settings.sos.addSecond');
  await phone.fillField(t('settings.phoneLabel'), '0034 622000002');
  await phone
    .getText(t('common.phoneHints.assumedCountry', { phone: '+34 622 00 00 02' }))
    .waitFor();
});

testState('settings/sos-replaced-number', async (context) => {
  const { names, phone, t } = context;
  await openSettings(context);
  await phone.getText(names.contact).click();
  await phone.fillField(t('settings.phoneLabel'), '+34622000002');
  await phone.pressButton(t('common.save'));
  await phone.getText(t('settings.sosEditor.stillAutoAnsweredHint')).waitFor();
});

testState('settings/sos-only-number-offline', async (context) => {
  const { names, phone, t } = context;
  await openSettings(context);
  await phone.getText(names.contact).click();
  await phone.goOffline();
  await phone.getText(t('errors.reconnectToSave')).waitFor();
});

testState('settings/sos-edit', async (context) => {
  await setContactCount(context, 3);
  await openSettings(context);
  await context.phone.getText(context.names.member).click();
  await context.phone.getButton(context.t('settings.removeNumber')).waitFor();
});

testState('settings/sos-remove', async (context) => {
  const { names, phone, t } = context;
  await setContactCount(context, 2);
  await openSettings(context);
  await phone.getText(names.member).click();
  await phone.pressButton(t('settings.removeNumber'));
  await phone.page.getByRole('dialog').waitFor();
});

testState('settings/unpair', async (context) => {
  await openSettingsRow(context, 'settings.unpair.title');
  await context.phone.getText(context.t('settings.unpair.warning')).waitFor();
});

testState('settings/unpair-wrong-name', async (context) => {
  const { names, phone, t } = context;
  await openSettingsRow(context, 'settings.unpair.title');
  await phone.fillField(t('settings.unpair.nameLabel'), names.secondWearer);
  await phone.pressButton(t('settings.unpair.action'));
  await phone.getText(t('errors.api.wearer_name_mismatch')).waitFor();
});
