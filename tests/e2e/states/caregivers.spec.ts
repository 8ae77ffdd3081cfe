import { addMember, createCaregiver, pairDevice } from '../../support/factories';
import { createInvite } from '../../support/settings';
import { failNextInvite } from '../support/failNextInvite';
import { openSettingsRow } from '../support/openSettings';
import { testState } from '../support/testState';
import type { StateContext } from '../support/testState';

const TITLE_KEY = 'caregivers.title';
const INVITED_EMAIL = 'pau.serrano@example.com';

async function openMemberSheet(context: StateContext) {
  await openSettingsRow(context, TITLE_KEY);
  await context.phone.getText(context.names.member).click();
  await context.phone.page.getByRole('dialog').waitFor();
}

testState('caregivers/owner', async (context) => {
  const { backend, family, names, phone, t } = context;
  const unreachableMember = await addMember(backend, family, {
    displayName: names.contact,
    email: 'rosa@example.com',
  });
  await unreachableMember.client
    .post('/push-tokens')
    .send({ token: unreachableMember.pushToken, platform: 'ios', isPermitted: false })
    .expect(201);
  await createInvite(family, INVITED_EMAIL);
  await openSettingsRow(context, TITLE_KEY);
  await phone.getText(t('caregivers.alertsOff')).waitFor();
});

testState('caregivers/owner-alone', async (context) => {
  const { backend, names, phone, t } = context;
  const owner = await createCaregiver(backend, { displayName: names.owner });
  await pairDevice(backend, owner, { wearerName: names.wearer });
  await openSettingsRow(context, TITLE_KEY, owner);
  await phone.getText(t('caregivers.emptyTitle')).waitFor();
});

testState('caregivers/member-offline', async (context) => {
  const { family, phone, t } = context;
  await createInvite(family, INVITED_EMAIL);
  await openSettingsRow(context, TITLE_KEY, family.member);
  await phone.getText(INVITED_EMAIL).waitFor();
  await phone.goOffline();
  await phone.getText(t('common.banners.offline')).waitFor();
});

testState('caregivers/loading', async (context) => {
  await context.phone.stallRequests('/**/members');
  await openSettingsRow(context, TITLE_KEY);
  await context.phone.page.getByRole('progressbar').waitFor();
});

testState('caregivers/error', async (context) => {
  await context.phone.failRequests('/**/members');
  await openSettingsRow(context, TITLE_KEY);
  await context.phone.getButton(context.t('common.tryAgain')).waitFor();
});

testState('caregivers/invite-mail-failed', async (context) => {
  const { backend, phone, t } = context;
  await failNextInvite(phone.page, backend);
  await openSettingsRow(context, TITLE_KEY);
  await phone.pressButton(t('caregivers.invite.title'));
  await phone.fillField(t('caregivers.invite.emailLabel'), INVITED_EMAIL);
  await phone.pressButton(t('caregivers.invite.send'));
  await phone.getText(t('errors.api.mail_failed')).waitFor();
});

testState('caregivers/invite-actions', async (context) => {
  await createInvite(context.family, INVITED_EMAIL);
  await openSettingsRow(context, TITLE_KEY);
  await context.phone.getText(INVITED_EMAIL).click();
  await context.phone.page.getByRole('dialog').waitFor();
});

testState('caregivers/member-actions', openMemberSheet);

testState('caregivers/transfer', async (context) => {
  await openMemberSheet(context);
  await context.phone.pressButton(context.t('caregivers.transfer.action'));
  await context.phone.getButton(context.t('caregivers.transfer.confirm')).waitFor();
});

testState('caregivers/remove', async (context) => {
  await openMemberSheet(context);
  await context.phone.pressButton(context.t('caregivers.remove.action'));
  await context.phone.getButton(context.t('caregivers.remove.confirm')).waitFor();
});

testState('caregivers/review-numbers', async (context) => {
  const { phone, t } = context;
  await openMemberSheet(context);
  await phone.pressButton(t('caregivers.remove.action'));
  await phone.pressButton(t('caregivers.remove.confirm'));
  await phone.getText(t('caregivers.review.title')).waitFor();
});

testState('caregivers/leave', async (context) => {
  await openSettingsRow(context, TITLE_KEY, context.family.member);
  await context.phone.pressButton(context.t('caregivers.leave.action'));
  await context.phone.page.getByRole('dialog').waitFor();
});
