import { getDestination, HOUR_MS } from '@nearwell/shared';

import { pairDevice } from '../../support/factories';
import { createZoneWithoutAlerts } from '../../support/family';
import { HOME } from '../../support/gateway';
import { createRule } from '../../support/rules';
import { deleteZone, updateZone } from '../../support/zones';
import { tapSlider } from '../support/gestures';
import { testState } from '../support/testState';
import type { StateContext } from '../support/testState';

async function addSecondZone({ family, names }: StateContext) {
  await updateZone(family, family.homeZone.id, { notifyEntry: true, notifyExit: true });
  const { lat, lng } = getDestination(HOME, 560, 75);
  return createZoneWithoutAlerts(family, {
    name: names.secondZone,
    centerLat: lat,
    centerLng: lng,
    radiusM: 120,
    notifyEntry: true,
  });
}

async function openZones({ family, names, phone }: StateContext, wearerName = names.wearer) {
  await phone.launchApp(family.owner);
  await phone.openDevice(wearerName);
  await phone.openTab('Zones');
}

async function openNewZone(context: StateContext, wearerName?: string) {
  await openZones(context, wearerName);
  await context.phone.pressButton(context.t('zones.add'));
}

async function openZone(context: StateContext, zoneName: string) {
  await openZones(context);
  await context.phone.pressButton(new RegExp(`^${zoneName},`));
  await context.phone.getButton(context.t('common.save')).waitFor();
}

testState('zones/list', async (context) => {
  await addSecondZone(context);
  await openZones(context);
  await context.phone.getText(context.t('zones.hereNow')).waitFor();
});

testState('zones/device-offline', async (context) => {
  await addSecondZone(context);
  await context.backend.advanceClock(2 * HOUR_MS);
  await openZones(context);
  await context.phone.getButton(context.t('zones.add')).waitFor();
});

testState('zones/empty', async (context) => {
  await deleteZone(context.family, context.family.homeZone.id);
  await openZones(context);
  await context.phone.getText(context.t('zones.empty.title')).waitFor();
});

testState('zones/loading', async (context) => {
  await context.phone.stallRequests('/**/zones');
  await openZones(context);
  await context.phone.page.getByRole('progressbar').waitFor();
});

testState('zones/error', async (context) => {
  await context.phone.failRequests('/**/zones');
  await openZones(context);
  await context.phone.getButton(context.t('common.tryAgain')).waitFor();
});

testState('zones/app-offline', async (context) => {
  await openZones(context);
  await context.phone.goOffline();
  await context.phone.getText(context.t('common.banners.offline')).waitFor();
});

testState('zone-editor/no-centre', async (context) => {
  await openNewZone(context);
  await context.phone.getText(context.t('zones.editor.hints.setCenter')).waitFor();
});

testState('zone-editor/no-position', async (context) => {
  const { backend, family, names, phone, t } = context;
  await pairDevice(backend, family.owner, { wearerName: names.secondWearer });
  await openNewZone(context, names.secondWearer);
  await phone.getText(t('zones.editor.hints.noPosition')).waitFor();
});

testState('zone-editor/current-position-large-radius', async (context) => {
  const { phone, t } = context;
  await openNewZone(context);
  await phone.pressButton(t('zones.editor.useCurrentPosition'));
  await tapSlider(phone.page.getByRole('slider'), 0.5);
  await phone.getText('500 m').waitFor();
});

testState('zone-editor/errors', async (context) => {
  const { phone, t } = context;
  await openNewZone(context);
  await phone.pressButton(t('common.save'));
  await phone.getText(t('zones.editor.hints.centerRequired')).waitFor();
});

testState('zone-editor/existing', async (context) => {
  await addSecondZone(context);
  await openZone(context, context.names.secondZone);
});

testState('zone-editor/app-offline', async (context) => {
  await openZone(context, context.names.homeZone);
  await context.phone.goOffline();
  await context.phone.getText(context.t('errors.reconnectToSave')).waitFor();
});

testState('zone-editor/delete-confirmation', async (context) => {
  const { family, names, phone, t } = context;
  const zoneIds = [family.homeZone.id, (await addSecondZone(context)).id];
  await createRule(family, { type: 'out_of_zone', zoneIds, minutes: 90 });
  await createRule(family, { type: 'out_of_zone', zoneIds: [family.homeZone.id], minutes: 480 });
  await openZone(context, names.homeZone);
  await phone.pressButton(t('common.delete'));
  await phone.getText(t('zones.deletion.ruleTurnsOff')).waitFor();
});

testState('zone-editor/deleted-by-another-caregiver', async (context) => {
  const { family, names, phone, t } = context;
  await openZone(context, names.homeZone);
  await deleteZone(family, family.homeZone.id);
  await phone.pressButton(t('common.save'));
  await phone.getText(t('zones.missing.title')).waitFor();
});
