import { PASSWORD } from '../../support/factories';
import { exhaustSignInAttempts } from '../../support/signIn';
import { requestResetCode } from '../support/onboarding';
import { testState } from '../support/testState';
import type { StateContext } from '../support/testState';

async function submitSignIn({ family, phone, t }: StateContext, password: string) {
  await phone.launchApp(null);
  await phone.pressButton(t('auth.signIn'));
  await phone.fillField(t('auth.fields.email'), family.owner.account.email);
  await phone.fillField(t('auth.fields.password'), password);
  await phone.pressButton(t('auth.signIn'));
}

async function openSignUp({ phone, t }: StateContext) {
  await phone.launchApp(null);
  await phone.pressButton(t('auth.createAccount'));
  await phone.getText(t('auth.signUpForm.title')).waitFor();
}

testState('auth/welcome', async ({ phone, t }) => {
  await phone.launchApp(null);
  await phone.getText(t('auth.welcome.title')).waitFor();
});

testState('auth/signed-out-by-server', async ({ family, phone, t }) => {
  await family.owner.client.post('/auth/logout').expect(204);
  await phone.launchApp(family.owner);
  await phone.getText(t('auth.welcome.signedOutTitle')).waitFor();
});

testState('auth/sign-in', async ({ phone, t }) => {
  await phone.launchApp(null);
  await phone.pressButton(t('auth.signIn'));
  await phone.getText(t('auth.signInForm.title')).waitFor();
});

testState('auth/wrong-password-shown', async (context) => {
  const { phone, t } = context;
  await submitSignIn(context, 'not my password');
  await phone.getText(t('errors.api.invalid_credentials')).waitFor();
  await phone.pressButton(t('common.showPassword'));
});

testState('auth/too-many-attempts', async (context) => {
  const { backend, family, phone, t } = context;
  await exhaustSignInAttempts(backend, family.owner.account.email);
  await submitSignIn(context, PASSWORD);
  await phone.getText(t('errors.api.rate_limited')).waitFor();
});

testState('auth/offline', async (context) => {
  await context.phone.failRequests();
  await submitSignIn(context, PASSWORD);
  await context.phone.getText(context.t('auth.reconnect')).waitFor();
});

testState('auth/sign-up', openSignUp);

testState('auth/sign-up-invalid', async (context) => {
  const { phone, t } = context;
  await openSignUp(context);
  await phone.fillField(t('auth.fields.email'), 'laura@example');
  await phone.fillField(t('auth.fields.phone'), '600');
  await phone.pressButton(t('auth.createAccount'));
  await phone.getText(t('validation.email_invalid')).waitFor();
});

testState('auth/email-taken', async (context) => {
  const { family, names, phone, t } = context;
  await openSignUp(context);
  await phone.fillField(t('auth.fields.name'), names.owner);
  await phone.fillField(t('auth.fields.email'), family.owner.account.email);
  await phone.fillField(t('auth.fields.password'), PASSWORD);
  await phone.pressButton(t('auth.createAccount'));
  await phone.getText(t('errors.api.email_taken')).waitFor();
});

testState('auth/reset', async ({ phone, t }) => {
  await phone.launchApp(null);
  await phone.pressButton(t('auth.signIn'));
  await phone.pressButton(t('auth.signInForm.forgotPassword'));
  await phone.getText(t('auth.reset.requestTitle')).waitFor();
});

testState('auth/code-sent', async (context) => {
  await context.phone.launchApp(null);
  await requestResetCode(context, context.family.owner.account.email);
});

testState('auth/wrong-code', async (context) => {
  const { family, phone, t } = context;
  await phone.launchApp(null);
  await requestResetCode(context, family.owner.account.email);
  await phone.fillField(t('auth.fields.code'), '00000000');
  await phone.fillField(t('auth.fields.newPassword'), PASSWORD);
  await phone.pressButton(t('auth.reset.submit'));
  await phone.getText(t('errors.api.invalid_code')).waitFor();
});
