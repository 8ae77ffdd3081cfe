import { fileURLToPath } from 'node:url';

import type { Fixtures } from './fixtures';

const PHOTO_PATH = fileURLToPath(new URL('../../../app/assets/icon.png', import.meta.url));

type Context = Pick<Fixtures, 'phone' | 't'>;

/** Opens Add device from the Device list, and completes its first step. */
export async function submitDeviceStep(
  { phone, t }: Context,
  pendant: { imei: string; simNumber: string },
) {
  await phone.pressButton(t('devices.add'));
  await phone.fillField(t('addDevice.device.imei'), pendant.imei);
  await phone.fillField(t('addDevice.device.simNumber'), pendant.simNumber);
  await phone.pressButton(t('addDevice.continue'));
}

export async function submitWearerStep({ phone, t }: Context, wearerName: string) {
  await phone.fillField(t('addDevice.wearer.name'), wearerName);
  await phone.pressButton(t('addDevice.continue'));
}

export async function pickPhoto({ phone, t }: Context) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(t('common.photo.add'));
  await (await fileChooser).setFiles(PHOTO_PATH);
}

/** Goes from Welcome to the screen that asks for the reset code. */
export async function requestResetCode({ phone, t }: Context, email: string) {
  await phone.pressButton(t('auth.signIn'));
  await phone.fillField(t('auth.fields.email'), email);
  await phone.pressButton(t('auth.signInForm.forgotPassword'));
  await phone.pressButton(t('auth.reset.sendCode'));
  await phone.getText(t('auth.reset.sentTitle')).waitFor();
}
