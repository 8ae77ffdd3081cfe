import { registerPendant } from '../../support/factories';
import { pickPhoto, submitDeviceStep, submitWearerStep } from '../support/onboarding';
import { testState } from '../support/testState';
import type { StateContext } from '../support/testState';

async function openWearerStep(context: StateContext, previewParameters?: Record<string, string>) {
  await context.phone.launchApp(context.family.owner, previewParameters);
  await submitDeviceStep(context, await registerPendant(context.backend));
  await context.phone.getText(context.t('addDevice.wearer.title')).waitFor();
}

async function submitRemainingSteps(context: StateContext) {
  await submitWearerStep(context, context.names.secondWearer);
  await context.phone.pressButton(context.t('addDevice.finish'));
}

async function openInviteCode({ family, phone, t }: StateContext) {
  await phone.launchApp(family.member);
  await phone.pressButton(t('devices.enterInviteCode'));
  await phone.getText(t('addDevice.invite.title')).waitFor();
}

testState('add-device/device', async ({ family, phone, t }) => {
  await phone.launchApp(family.owner);
  await phone.pressButton(t('devices.add'));
  await phone.getText(t('addDevice.device.title')).waitFor();
});

testState('add-device/wearer', openWearerStep);

testState('add-device/wearer-with-photo', async (context) => {
  const { names, phone, t } = context;
  await openWearerStep(context);
  await phone.fillField(t('addDevice.wearer.name'), names.secondWearer);
  await pickPhoto(context);
  await phone.getButton(t('common.photo.remove')).waitFor();
});

testState('add-device/photo-skipped', async (context) => {
  const { phone, t } = context;
  await openWearerStep(context, { photos: 'denied' });
  await phone.pressButton(t('common.photo.add'));
  await phone.getText(t('common.photo.skipped')).waitFor();
});

testState('add-device/sos-number', async (context) => {
  await openWearerStep(context);
  await submitWearerStep(context, context.names.secondWearer);
  await context.phone.getText(context.t('addDevice.sos.title')).waitFor();
});

testState('add-device/not-found', async (context) => {
  const { family, phone, t } = context;
  await phone.launchApp(family.owner);
  await submitDeviceStep(context, { imei: '490154203237518', simNumber: '+34 611 99 99 99' });
  await submitRemainingSteps(context);
  await phone.getText(t('errors.api.device_not_found')).waitFor();
});

testState('add-device/claimed', async (context) => {
  const { family, phone, t } = context;
  await phone.launchApp(family.member);
  await submitDeviceStep(context, family.device);
  await submitRemainingSteps(context);
  await phone.getText(t('errors.api.device_already_claimed')).waitFor();
});

testState('add-device/already-added', async (context) => {
  const { family, phone, t } = context;
  await phone.launchApp(family.owner);
  await submitDeviceStep(context, family.device);
  await submitRemainingSteps(context);
  await phone.getText(t('addDevice.device.alreadyAdded')).waitFor();
});

testState('add-device/discard', async ({ family, phone, t }) => {
  await phone.launchApp(family.owner);
  await phone.pressButton(t('devices.add'));
  await phone.fillField(t('addDevice.device.imei'), '35693803');
  await phone.pressButton(t('common.back'));
  await phone.getText(t('common.discard.title')).waitFor();
});

testState('add-device/enable-alerts', async (context) => {
  await openWearerStep(context, { push: 'requestable' });
  await submitRemainingSteps(context);
  await context.phone.getButton(context.t('addDevice.alerts.allow')).waitFor();
});

testState('add-device/enable-alerts-denied', async (context) => {
  await openWearerStep(context, { push: 'denied' });
  await submitRemainingSteps(context);
  await context.phone.getButton(context.t('addDevice.alerts.openSettings')).waitFor();
});

testState('add-device/invite-code', openInviteCode);

testState('add-device/invite-code-wrong', async (context) => {
  const { phone, t } = context;
  await openInviteCode(context);
  await phone.fillField(t('auth.fields.code'), '00000000');
  await phone.pressButton(t('addDevice.invite.submit'));
  await phone.getText(t('errors.api.invalid_code')).waitFor();
});
