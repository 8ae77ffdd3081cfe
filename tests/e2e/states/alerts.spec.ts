import { createAlertHistory } from '../../support/alertHistory';
import { buildPosition, sendMessages } from '../../support/gateway';
import { testState } from '../support/testState';
import type { StateContext } from '../support/testState';

async function openAlerts({ family, names, phone }: StateContext) {
  await phone.launchApp(family.owner);
  await phone.openDevice(names.wearer);
  await phone.openTab('Alerts');
}

testState('alerts/list', async ({ backend, family, names, phone, t }) => {
  await createAlertHistory(backend, family);
  await sendMessages(backend, family.device, buildPosition(10, { type: 'sos' }));
  await phone.launchApp(family.owner);
  await phone.pressButton(t('common.close'));
  await phone.openDevice(names.wearer);
  await phone.openTab('Alerts');
  await phone.getText(t('common.time.yesterday')).waitFor();
});

testState('alerts/empty', async (context) => {
  await openAlerts(context);
  await context.phone.getText(context.t('alerts.empty.all.title')).waitFor();
});

testState('alerts/empty-filter', async (context) => {
  const { phone, t } = context;
  await openAlerts(context);
  await phone.page.getByRole('radio', { name: t('alerts.filters.open') }).click();
  await phone.getText(t('alerts.empty.open.message')).waitFor();
});

testState('alerts/loading', async (context) => {
  await context.phone.stallRequests('/alerts*');
  await openAlerts(context);
  await context.phone.page.getByRole('progressbar').waitFor();
});

testState('alerts/error', async (context) => {
  await context.phone.failRequests('/alerts*');
  await openAlerts(context);
  await context.phone.getButton(context.t('common.tryAgain')).waitFor();
});

testState('alerts/app-offline', async (context) => {
  await createAlertHistory(context.backend, context.family);
  await openAlerts(context);
  await context.phone.goOffline();
  await context.phone.getText(context.t('common.banners.offline')).waitFor();
});

const SUMMARY_VALUES = {
  sos: {},
  possibleFall: {},
  battery: { batteryPct: 19 },
  zone_entry: {},
  zone_exit: {},
  out_of_zone: { duration: '20 min' },
  inactivity: { duration: '25 min' },
};

for (const [summaryKey, values] of Object.entries(SUMMARY_VALUES)) {
  testState(`alert-detail/past-${summaryKey}`, async (context) => {
    const { backend, family, names, phone, t } = context;
    await createAlertHistory(backend, family);
    await openAlerts(context);
    const summary = t(`alerts.summaries.${summaryKey}`, { zoneName: names.homeZone, ...values });
    await phone.pressButton(new RegExp(`^${summary},`));
    await phone.getText(t('alertDetail.timeline.title')).waitFor();
  });
}
