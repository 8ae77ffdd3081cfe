import { HOUR_MS, MINUTE_MS } from '@nearwell/shared';
import type { Rule } from '@nearwell/shared';

import { createZoneWithoutAlerts } from '../../support/family';
import { buildPosition, sendMessages } from '../../support/gateway';
import { createRule } from '../../support/rules';
import { buildCenter, deleteZone } from '../../support/zones';
import { testState } from '../support/testState';
import type { StateContext } from '../support/testState';

const DAYTIME_INACTIVITY = {
  type: 'inactivity',
  minutes: 180,
  activeFrom: '08:00',
  activeTo: '21:00',
};

function addHomeRule({ family }: StateContext, minutes: number) {
  return createRule(family, { type: 'out_of_zone', zoneIds: [family.homeZone.id], minutes });
}

async function addRuleOfEachType({ family, names }: StateContext) {
  const secondZone = await createZoneWithoutAlerts(family, {
    name: names.secondZone,
    ...buildCenter(900),
  });
  const zoneIds = [family.homeZone.id, secondZone.id];
  await createRule(family, { type: 'out_of_zone', zoneIds, minutes: 90 });
  await createRule(family, DAYTIME_INACTIVITY);
}

async function openRules({ family, names, phone }: StateContext) {
  await phone.launchApp(family.owner);
  await phone.openDevice(names.wearer);
  await phone.openTab('Rules');
}

async function openRule(context: StateContext, sentencePattern: RegExp) {
  await openRules(context);
  await context.phone.pressButton(sentencePattern);
  await context.phone.getButton(context.t('common.delete')).waitFor();
}

async function openNewRule(context: StateContext, type: Rule['type']) {
  await openRules(context);
  await context.phone.pressButton(context.t('rules.add'));
  await context.phone.pressButton(new RegExp(`^${context.t(`rules.types.${type}.title`)},`));
}

testState('rules/list', async (context) => {
  const { names, phone, t } = context;
  await addRuleOfEachType(context);
  await openRules(context);
  await phone.getText(t('rules.statuses.atZone', { zoneName: names.homeZone })).waitFor();
});

testState('rules/alerted-away-off', async (context) => {
  const { backend, family, phone, t } = context;
  await addHomeRule(context, 15);
  await addHomeRule(context, 120);
  await createRule(family, { type: 'inactivity', minutes: 720, enabled: false });
  await backend.advanceClock(MINUTE_MS);
  await sendMessages(backend, family.device, buildPosition(900));
  await backend.advanceClock(16 * MINUTE_MS);
  await openRules(context);
  await phone.getText(t('rules.statuses.off')).waitFor();
});

testState('rules/device-offline', async (context) => {
  await addRuleOfEachType(context);
  await context.backend.advanceClock(2 * HOUR_MS);
  await openRules(context);
  await context.phone.getText(context.t('rules.statuses.paused')).waitFor();
});

testState('rules/disabled-without-zones', async (context) => {
  await addHomeRule(context, 90);
  await deleteZone(context.family, context.family.homeZone.id);
  await openRules(context);
  await context.phone.getText(context.t('rules.statuses.noZones')).waitFor();
});

testState('rules/empty', async (context) => {
  await openRules(context);
  await context.phone.getText(context.t('rules.empty.title')).waitFor();
});

testState('rules/choose-type', async (context) => {
  await openRules(context);
  await context.phone.pressButton(context.t('rules.add'));
  await context.phone.page.getByRole('dialog').waitFor();
});

testState('rules/loading', async (context) => {
  await context.phone.stallRequests('/**/rules');
  await openRules(context);
  await context.phone.page.getByRole('progressbar').waitFor();
});

testState('rules/error', async (context) => {
  await context.phone.failRequests('/**/rules');
  await openRules(context);
  await context.phone.getButton(context.t('common.tryAgain')).waitFor();
});

testState('rules/app-offline', async (context) => {
  await addRuleOfEachType(context);
  await openRules(context);
  await context.phone.getButton(context.t('rules.add')).waitFor();
  await context.phone.goOffline();
  await context.phone.getText(context.t('rules.statuses.positionUnknown')).waitFor();
});

testState('rule-editor/out-of-zone', async (context) => {
  await addRuleOfEachType(context);
  await openRule(context, /90\smin/);
});

testState('rule-editor/out-of-zone-errors', async (context) => {
  const { names, phone, t } = context;
  await openNewRule(context, 'out_of_zone');
  await phone.page.getByRole('checkbox', { name: names.homeZone }).click();
  await phone.page.getByRole('radio', { name: t('rules.duration.custom') }).click();
  await phone.fillField(t('rules.duration.minutes'), '2');
  await phone.pressButton(t('common.save'));
  await phone.getText(t('validation.out_of_zone_minutes')).waitFor();
});

testState('rule-editor/many-zones', async (context) => {
  const { family, names, phone, t } = context;
  for (let number = 1; number <= 14; number += 1) {
    await createZoneWithoutAlerts(family, { name: `${names.homeZone} ${number}` });
  }
  await openNewRule(context, 'out_of_zone');
  await phone.getButton(t('rules.checklist.showMore')).waitFor();
});

testState('rule-editor/no-zones', async (context) => {
  await deleteZone(context.family, context.family.homeZone.id);
  await openNewRule(context, 'out_of_zone');
  await context.phone.getText(context.t('rules.noZones.title')).waitFor();
});

testState('rule-editor/inactivity', async (context) => {
  await openNewRule(context, 'inactivity');
  await context.phone.getText(context.t('rules.activeHours.from')).waitFor();
});

testState('rule-editor/inactivity-overnight-too-short-other-time-zone', async (context) => {
  const { family, phone, t } = context;
  await family.owner.client
    .patch(`/devices/${family.device.id}`)
    .send({ timeZone: 'America/New_York' })
    .expect(200);
  await createRule(family, { ...DAYTIME_INACTIVITY, activeFrom: '22:00', activeTo: '06:30' });
  await openRule(context, /3\sh/);
  await phone.page.getByRole('radio', { name: '12 h' }).click();
  await phone.getText(t('validation.inactivity_exceeds_hours')).waitFor();
});

testState('rule-editor/inactivity-all-day-off-app-offline', async (context) => {
  await createRule(context.family, { type: 'inactivity', minutes: 600, enabled: false });
  await openRule(context, /10\sh/);
  await context.phone.goOffline();
  await context.phone.getText(context.t('errors.reconnectToSave')).waitFor();
});

testState('rule-editor/delete-confirmation', async (context) => {
  await addHomeRule(context, 90);
  await openRule(context, /90\smin/);
  await context.phone.pressButton(context.t('common.delete'));
  await context.phone.getText(context.t('rules.deletion.title')).waitFor();
});
