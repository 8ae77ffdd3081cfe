import { MINUTE_MS } from '@nearwell/shared';

import { pairDevice } from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { testState } from '../support/testState';

testState('live-map/in-zone', async ({ backend, family, names, phone }) => {
  await sendMessages(backend, family.device, buildPosition(400));
  await sendMessages(backend, family.device, buildPosition(-30));
  await backend.advanceClock(1.5 * MINUTE_MS);
  await phone.launchApp(family.owner);
  await phone.openDevice(names.wearer);
  await phone.getText(new RegExp(names.homeZone)).waitFor();
});

testState('live-map/outside-zones-satellite', async ({ backend, family, names, phone, t }) => {
  await sendMessages(backend, family.device, buildPosition(320));
  await phone.launchApp(family.owner);
  await phone.openDevice(names.wearer);
  await phone.pressButton(t('liveMap.showSatellite'));
  await phone.getText(new RegExp(names.homeZone)).waitFor();
});

testState('live-map/no-zone', async ({ backend, family, names, phone, t }) => {
  const { device } = await pairDevice(backend, family.owner, { wearerName: names.secondWearer });
  await sendMessages(backend, device, buildPosition(0, { bat: 100 }));
  await phone.launchApp(family.owner);
  await phone.openDevice(names.secondWearer);
  await phone.getButton(t('liveMap.addHome')).waitFor();
});

testState('live-map/waiting-for-first-position', async ({ backend, family, names, phone, t }) => {
  await pairDevice(backend, family.owner, { wearerName: names.secondWearer });
  await phone.launchApp(family.owner);
  await phone.openDevice(names.secondWearer);
  await phone.getText(t('liveMap.explanations.neverConnected')).waitFor();
});

testState('live-map/approximate', async ({ backend, family, names, phone }) => {
  await sendMessages(backend, family.device, buildPosition(3900, { src: 'cell', acc: 2000 }));
  await phone.launchApp(family.owner);
  await phone.openDevice(names.wearer);
  await phone.getText(new RegExp(names.homeZone)).waitFor();
});

testState('live-map/last-known-position', async ({ backend, family, names, phone }) => {
  await backend.advanceClock(22 * MINUTE_MS);
  await phone.launchApp(family.owner);
  await phone.openDevice(names.wearer);
  await phone.getText(new RegExp(names.homeZone)).waitFor();
});

testState('live-map/device-offline-alerts-off', async ({ backend, family, names, phone }) => {
  await sendMessages(backend, family.device, buildPosition(320, { acc: 90, bat: 6 }));
  await backend.advanceClock(47.5 * MINUTE_MS);
  await phone.launchApp(family.owner, { push: 'denied' });
  await phone.openDevice(names.wearer);
  await phone.getText(new RegExp(names.homeZone)).waitFor();
});

testState('live-map/open-emergency', async ({ backend, family, names, phone, t }) => {
  await sendMessages(backend, family.device, buildPosition(320, { type: 'sos' }));
  await phone.launchApp(family.owner);
  await phone.pressButton(t('common.close'));
  await phone.openDevice(names.wearer);
  await phone.getText(new RegExp(names.homeZone)).waitFor();
});

testState('live-map/expanded-sheet', async ({ backend, family, names, phone, t }) => {
  await sendMessages(backend, family.device, { type: 'fall' }, { type: 'fall_cancel' });
  await backend.advanceClock(12 * MINUTE_MS);
  await sendMessages(backend, family.device, buildPosition(10, { bat: 19 }));
  await phone.launchApp(family.owner);
  await phone.openDevice(names.wearer);
  await phone.pressButton(t('liveMap.expandSheet'));
  await phone.getText(t('alerts.summaries.possibleFall')).waitFor();
});

testState('live-map/call-warning', async ({ family, names, phone, t }) => {
  await phone.launchApp(family.member);
  await phone.openDevice(names.wearer);
  await phone.pressButton(t('call.callDevice'));
});

testState('live-map/app-offline', async ({ family, names, phone, t }) => {
  await phone.launchApp(family.owner);
  await phone.openDevice(names.wearer);
  await phone.goOffline();
  await phone.getText(t('common.banners.offline')).waitFor();
});

testState('live-map/map-unavailable', async ({ family, names, phone, t }) => {
  await phone.launchApp(family.owner, { map: 'unavailable' });
  await phone.openDevice(names.wearer);
  await phone.getText(t('map.unavailable.title')).waitFor();
});

testState('live-map/unparseable-alerts', async ({ backend, family, names, phone, t }) => {
  await phone.page.route(`${backend.url}/alerts?*`, async (route) => {
    await route.fulfill({ response: await route.fetch(), json: { items: [{}] } });
  });
  await phone.launchApp(family.owner);
  await phone.openDevice(names.wearer);
  await phone.getText(t('common.banners.alertsNotCheckedHint')).waitFor();
});

testState('live-map/access-lost', async ({ family, names, phone, t }) => {
  await phone.launchApp(family.member);
  await phone.openDevice(names.wearer);
  await family.owner.client
    .post(`/devices/${family.device.id}/unpair`)
    .send({ wearerName: names.wearer })
    .expect(204);
  await phone.resumeApp();
  await phone.getText(t('errors.noAccess.title')).waitFor();
});
