import { addMember } from '../../support/factories';
import { confirmConfig, getAutoAnswerPhones, setAutoAnswerPhones } from '../../support/settings';
import { openSettingsRow } from '../support/openSettings';
import { testState } from '../support/testState';

const TITLE_KEY = 'settings.autoAnswer.title';

testState('auto-answer/owner', async (context) => {
  const { backend, family, phone, t } = context;
  await addMember(backend, family, { displayName: 'Anna', phone: null });
  await setAutoAnswerPhones(family, [...(await getAutoAnswerPhones(family)), '+34933000000']);
  await confirmConfig(backend, family);
  await openSettingsRow(context, TITLE_KEY);
  await phone.getText(t('settings.autoAnswer.allow')).waitFor();
});

testState('auto-answer/member-without-phone', async (context) => {
  const { family, phone, t } = context;
  await family.member.client.patch('/account').send({ phone: null }).expect(200);
  await openSettingsRow(context, TITLE_KEY, family.member);
  await phone.getText(t('settings.autoAnswer.ownNoPhone')).waitFor();
});

testState('auto-answer/empty-offline', async (context) => {
  const { family, phone, t } = context;
  await setAutoAnswerPhones(family, []);
  await openSettingsRow(context, TITLE_KEY);
  await phone.getText(t('settings.autoAnswer.emptyHint')).waitFor();
  await phone.goOffline();
  await phone.getText(t('common.banners.offline')).waitFor();
});

testState('auto-answer/remove', async (context) => {
  const { names, phone, t } = context;
  await openSettingsRow(context, TITLE_KEY);
  await phone.pressButton(t('settings.autoAnswer.removeLabel', { name: names.contact }));
  await phone.page.getByRole('dialog').waitFor();
});

testState('auto-answer/add-invalid', async (context) => {
  const { phone, t } = context;
  await openSettingsRow(context, TITLE_KEY);
  await phone.pressButton(t('settings.autoAnswer.add'));
  await phone.fillField(t('settings.phoneLabel'), '622 00');
  await phone.pressButton(t('settings.autoAnswer.addAction'));
  await phone.getText(t('validation.phone_invalid')).waitFor();
});

testState('auto-answer/loading', async (context) => {
  await context.phone.stallRequests('/**/auto-answer-numbers');
  await openSettingsRow(context, TITLE_KEY);
  await context.phone.page.getByRole('progressbar').waitFor();
});

testState('auto-answer/error', async (context) => {
  await context.phone.failRequests('/**/auto-answer-numbers');
  await openSettingsRow(context, TITLE_KEY);
  await context.phone.getButton(context.t('common.tryAgain')).waitFor();
});
