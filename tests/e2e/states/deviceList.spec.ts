import { HOUR_MS, MINUTE_MS } from '@nearwell/shared';

import { createCaregiver, pairDevice } from '../../support/factories';
import { createZoneWithoutAlerts } from '../../support/family';
import { buildPosition, sendMessages } from '../../support/gateway';
import { testState } from '../support/testState';
import type { StateContext } from '../support/testState';

/** Adds a wearer who is out walking and one who is offline. The first wearer has just come home. */
async function addTwoWearers({ backend, family, names }: StateContext) {
  const walking = await pairDevice(backend, family.owner, { wearerName: names.secondWearer });
  const offline = await pairDevice(backend, family.owner, { wearerName: names.thirdWearer });
  await createZoneWithoutAlerts(walking, { name: names.homeZone });
  await createZoneWithoutAlerts(offline, { name: names.secondZone });
  await sendMessages(backend, offline.device, buildPosition(10, { bat: 6 }));
  await backend.advanceClock(2 * HOUR_MS);
  await sendMessages(backend, family.device, buildPosition(400));
  await sendMessages(backend, family.device, buildPosition(20));
  await backend.advanceClock(1.5 * MINUTE_MS);
  await sendMessages(backend, walking.device, buildPosition(340, { bat: 82 }));
  return walking.device;
}

testState('device-list/empty', async ({ backend, names, phone, t }) => {
  await phone.launchApp(await createCaregiver(backend, { displayName: names.owner }));
  await phone.getText(t('devices.emptyTitle')).waitFor();
});

testState('device-list/normal-low-battery-offline', async (context) => {
  await addTwoWearers(context);
  await context.phone.launchApp(context.family.owner);
  await context.phone.getText(context.names.thirdWearer).waitFor();
});

testState('device-list/emergency', async (context) => {
  const { backend, family, phone, t } = context;
  await sendMessages(backend, await addTwoWearers(context), { type: 'fall' });
  await backend.advanceClock(2.5 * MINUTE_MS);
  await phone.launchApp(family.owner);
  await phone.pressButton(t('common.close'));
  await phone.getText(t('alerts.view')).waitFor();
});

testState('device-list/never-reported-alerts-off', async ({ backend, family, names, phone, t }) => {
  await pairDevice(backend, family.owner, { wearerName: names.secondWearer });
  await phone.launchApp(family.owner, { push: 'denied' });
  await phone.getText(t('devices.neverConnected')).waitFor();
});

testState('device-list/loading', async ({ family, phone }) => {
  await phone.stallRequests();
  await phone.launchApp(family.owner);
  await phone.page.getByRole('progressbar').waitFor();
});

testState('device-list/error', async ({ family, phone, t }) => {
  await phone.failRequests();
  await phone.launchApp(family.owner);
  await phone.getButton(t('common.tryAgain')).waitFor();
});

testState('device-list/app-offline', async ({ family, names, phone, t }) => {
  await phone.launchApp(family.owner);
  await phone.getText(names.wearer).waitFor();
  await phone.goOffline();
  await phone.getText(t('common.banners.offline')).waitFor();
});

testState('device-list/secure-connection-failed', async ({ family, phone, t }) => {
  await phone.launchApp(family.owner, { pinning: 'failed' });
  await phone.getText(t('errors.insecure')).waitFor();
});
