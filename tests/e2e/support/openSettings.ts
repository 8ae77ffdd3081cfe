import type { StateContext } from './testState';
import type { Caregiver } from '../../support/factories';

type SettingsContext = Pick<StateContext, 'family' | 'phone' | 't'>;

/** Launches the app on the Settings tab, by default as the owner. */
export async function openSettings(
  { family, phone }: SettingsContext,
  caregiver: Caregiver = family.owner,
) {
  await phone.launchApp(caregiver);
  await phone.openDevice(family.device.wearerName);
  await phone.openTab('Settings');
}

/** Launches the app and presses the row of Settings whose title has the key `titleKey`. */
export async function openSettingsRow(
  context: SettingsContext,
  titleKey: string,
  caregiver?: Caregiver,
) {
  await openSettings(context, caregiver);
  await context.phone.getText(context.t(titleKey)).click();
}
