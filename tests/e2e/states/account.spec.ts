import { MINUTE_MS } from '@nearwell/shared';

import { createCaregiver, PASSWORD } from '../../support/factories';
import { testState } from '../support/testState';
import type { StateContext } from '../support/testState';

async function openAccount({ family, phone, t }: StateContext, caregiver = family.owner) {
  await phone.launchApp(caregiver);
  await phone.pressButton(t('devices.openAccount'));
  await phone.getText(t('account.notifications.on')).waitFor();
}

/** A row's label is its title followed by its details. */
async function pressRow({ phone, t }: StateContext, titleKey: string) {
  await phone.pressButton(new RegExp(`^${t(titleKey)}`));
}

async function submitDeletion(context: StateContext, password: string) {
  const { family, phone, t } = context;
  await openAccount(context, family.member);
  await pressRow(context, 'account.deletion.action');
  await phone.fillField(t('auth.fields.password'), password);
  await phone.pressButton(t('account.deletion.action'));
}

testState('account/normal', openAccount);

testState('account/loading', async ({ family, phone, t }) => {
  await phone.stallRequests('/account');
  await phone.launchApp(family.owner);
  await phone.pressButton(t('devices.openAccount'));
  await phone.page.getByRole('progressbar').waitFor();
});

testState('account/error', async ({ family, phone, t }) => {
  await phone.failRequests();
  await phone.launchApp(family.owner);
  await phone.pressButton(t('devices.openAccount'));
  await phone.getButton(t('common.tryAgain')).waitFor();
});

testState('account/offline-test-failed', async (context) => {
  await openAccount(context);
  await context.phone.goOffline();
  await pressRow(context, 'account.test.idle.title');
  await context.phone.getText(context.t('account.test.failed.title')).waitFor();
});

testState('account/do-not-disturb', async ({ family, phone, t }) => {
  await phone.launchApp(family.owner, { doNotDisturb: 'blocking' });
  await phone.pressButton(t('devices.openAccount'));
  await phone.getText(t('account.doNotDisturb.title')).waitFor();
});

testState('account/alerts-off', async ({ family, phone, t }) => {
  await phone.launchApp(family.owner, { push: 'denied' });
  await phone.pressButton(t('devices.openAccount'));
  await phone.getText(t('account.notifications.offHint')).waitFor();
});

testState('account/alerts-unavailable', async ({ family, phone, t }) => {
  await phone.page.route('**/push-tokens', async (route) => {
    await route.fulfill({ response: await route.fetch(), json: { isDeliverable: false } });
  });
  await phone.launchApp(family.owner);
  await phone.getText(t('common.banners.alertsUnavailable')).waitFor();
  await phone.pressButton(t('devices.openAccount'));
  await phone.getText(t('account.notifications.title')).waitFor();
});

testState('account/alerts-not-checked', async ({ family, phone, t }) => {
  await phone.stallRequests('/push-tokens');
  await phone.launchApp(family.owner);
  await phone.pressButton(t('devices.openAccount'));
  await phone.getText(t('account.notifications.unknown')).waitFor();
});

testState('account/test-sent', async (context) => {
  await openAccount(context);
  await context.phone.failRequests('/dev/pushes/**');
  await pressRow(context, 'account.test.idle.title');
  await context.phone.getText(context.t('account.test.sent.title')).waitFor();
});

testState('account/test-received', async (context) => {
  await openAccount(context);
  await pressRow(context, 'account.test.idle.title');
  await context.phone.getText(context.t('account.test.received.title')).waitFor();
});

testState('account/test-not-received', async (context) => {
  const { phone, t } = context;
  await phone.page.clock.install();
  await openAccount(context);
  await phone.failRequests('/dev/pushes/**');
  await pressRow(context, 'account.test.idle.title');
  await phone.getText(t('account.test.sent.title')).waitFor();
  await phone.page.clock.fastForward(MINUTE_MS);
  await phone.getText(t('account.test.notReceived.title')).waitFor();
});

testState('account/edit-profile', async (context) => {
  const { phone, t } = context;
  await openAccount(context);
  await phone.pressButton(t('account.profile.edit'));
  await phone.fillField(t('auth.fields.phone'), '+34 600 11 22 33');
  await phone.getText(t('account.profile.phoneChanged')).waitFor();
});

testState('account/ring-on-silent', async (context) => {
  await openAccount(context);
  await pressRow(context, 'account.ringOnSilent.title');
  await context.phone.getText(context.t('account.ringOnSilent.introTitle')).waitFor();
});

testState('account/ring-on-silent-no-device', async (context) => {
  await openAccount(context, await createCaregiver(context.backend));
  await pressRow(context, 'account.ringOnSilent.title');
  await context.phone.getText(context.t('account.ringOnSilent.noDevices')).waitFor();
});

testState('account/sign-out', async (context) => {
  await openAccount(context);
  await pressRow(context, 'account.signOut.action');
  await context.phone.getText(context.t('account.signOut.title')).waitFor();
});

testState('account/delete', async (context) => {
  await openAccount(context, context.family.member);
  await pressRow(context, 'account.deletion.action');
  await context.phone.getText(context.t('account.deletion.title')).waitFor();
});

testState('account/delete-wrong-password', async (context) => {
  await submitDeletion(context, 'not my password');
  await context.phone.getText(context.t('errors.api.wrong_password')).waitFor();
});

testState('account/delete-blocked', async (context) => {
  await openAccount(context);
  await pressRow(context, 'account.deletion.action');
  await context.phone.getText(context.t('account.deletion.blocked.title')).waitFor();
});

testState('account/deleted', async (context) => {
  await submitDeletion(context, PASSWORD);
  await context.phone.getText(context.t('account.deletion.done')).waitFor();
});
