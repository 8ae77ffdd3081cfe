import { addMs, FALL_CANCEL_WINDOW_MS, MINUTE_MS, SECOND_MS } from '@nearwell/shared';

import { pairDevice } from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { testState } from '../support/testState';
import type { StateContext } from '../support/testState';

/** Opens a fall that stays pending on the server, `remainingMs` before its deadline. */
async function openPendingFall(
  { backend, family, names, phone }: StateContext,
  remainingMs: number,
) {
  await backend.pauseClock();
  await phone.launchApp(family.owner);
  await phone.openDevice(names.wearer);
  await sendMessages(backend, family.device, { type: 'fall' });
  await backend.advanceClock(FALL_CANCEL_WINDOW_MS - remainingMs);
  await phone.resumeApp();
  await phone.page.getByRole('timer').waitFor();
}

testState('alert-detail/fall-pending', async (context) => {
  await openPendingFall(context, 8 * SECOND_MS);
});

testState('alert-detail/sos-open', async ({ backend, family, phone, t }) => {
  await sendMessages(backend, family.device, buildPosition(320, { type: 'sos' }));
  await backend.advanceClock(22 * SECOND_MS);
  await phone.launchApp(family.owner);
  await phone.getButton(t('alertDetail.acknowledge')).waitFor();
});

testState('alert-detail/fall-open-with-notes', async ({ backend, family, phone, t }) => {
  const emergencyNotes = 'Warfarin 5 mg. Allergic to penicillin.\nKey safe by the door, code 2741.';
  await family.owner.client
    .patch(`/devices/${family.device.id}`)
    .send({ emergencyNotes })
    .expect(200);
  await sendMessages(backend, family.device, { type: 'fall' });
  await backend.advanceClock(15 * SECOND_MS);
  await sendMessages(backend, family.device, { type: 'fall_cancel' });
  await phone.launchApp(family.member);
  await phone.getText(t('alertDetail.notes')).waitFor();
});

testState(
  'alert-detail/no-position-delivered-late',
  async ({ backend, family, names, phone, t }) => {
    const { device } = await pairDevice(backend, family.owner, { wearerName: names.secondWearer });
    const at = addMs(await backend.getNow(), -25 * MINUTE_MS);
    await sendMessages(backend, device, { type: 'sos', at });
    await phone.launchApp(family.owner);
    await phone.getText(t('alertDetail.position.missingTitle')).waitFor();
  },
);

testState('alert-detail/old-position-pressed-twice', async ({ backend, family, phone, t }) => {
  await backend.advanceClock(25 * MINUTE_MS);
  await sendMessages(backend, family.device, { type: 'sos' });
  await backend.advanceClock(40 * SECOND_MS);
  await sendMessages(backend, family.device, { type: 'sos' });
  await phone.launchApp(family.owner);
  await phone.getText(t('alertDetail.pressCount', { count: 2 })).waitFor();
});

testState('alert-detail/two-emergencies', async ({ backend, family, names, phone, t }) => {
  const { device } = await pairDevice(backend, family.owner, { wearerName: names.secondWearer });
  await sendMessages(backend, family.device, { type: 'sos' });
  await sendMessages(backend, device, { type: 'sos' });
  await phone.launchApp(family.owner);
  await phone.getButton(t('alertDetail.acknowledge')).waitFor();
});

testState('alert-detail/map-unavailable', async ({ backend, family, phone, t }) => {
  await sendMessages(backend, family.device, buildPosition(320, { type: 'sos' }));
  await phone.launchApp(family.owner, { map: 'unavailable' });
  await phone.getText(t('map.unavailable.title')).waitFor();
});

testState('alert-detail/app-offline', async ({ backend, family, phone, t }) => {
  await sendMessages(backend, family.device, { type: 'sos' });
  await phone.launchApp(family.owner);
  await phone.getButton(t('alertDetail.acknowledge')).waitFor();
  await phone.goOffline();
  await phone.pressButton(t('alertDetail.acknowledge'));
  await phone.getText(t('errors.reconnectToSave')).waitFor();
});

testState('alert-detail/fall-outcome-unknown', async (context) => {
  const { phone, t } = context;
  await openPendingFall(context, 3 * SECOND_MS);
  await phone.goOffline();
  await phone.getText(t('alertDetail.fallUnconfirmed')).waitFor();
});
