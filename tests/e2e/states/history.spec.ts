import { planWalks } from '@nearwell/dev/seed/outings';
import { getGridPoint } from '@nearwell/dev/streets';
import { addMs, getDestination, getElapsedMs, MINUTE_MS } from '@nearwell/shared';
import type { Coordinates } from '@nearwell/shared';
import { expect } from '@playwright/test';
import type { Locator } from '@playwright/test';

import { pairDevice } from '../../support/factories';
import { createZoneWithoutAlerts } from '../../support/family';
import { buildPosition, HOME, sendMessages } from '../../support/gateway';
import { testState } from '../support/testState';
import type { StateContext } from '../support/testState';

const TODAY = 5;
const YESTERDAY = 4;
const DAY_CENTRE = getGridPoint([6, 2]);
const MARKET = getGridPoint([-3, 5]);

/** Returns `time` on a day of March 2027 in Madrid. */
function getTime(dayOfMonth: number, time: string) {
  return new Date(`2027-03-0${dayOfMonth}T${time}:00+01:00`);
}

/** Returns a fix every five minutes, scattered by up to 30 m. */
function buildStay(center: Coordinates, startAt: Date, endAt: Date, overrides: object = {}) {
  const fixCount = Math.floor(getElapsedMs(startAt, endAt) / (5 * MINUTE_MS)) + 1;
  return Array.from({ length: fixCount }, (_fix, index) => ({
    ...buildPosition(0, { acc: 25, moving: false, ...overrides }),
    ...getDestination(center, (index * 7) % 30, index * 137),
    at: addMs(endAt, -index * 5 * MINUTE_MS),
  })).reverse();
}

/** Returns the fixes of a day at home with one walk to `destination`, from 9:18. */
function buildDay(dayOfMonth: number, destination: Coordinates) {
  const outing = { startAt: getTime(dayOfMonth, '09:18'), destination, stayMin: 150 };
  const [outbound, inbound] = planWalks(HOME, outing);
  return [
    ...buildStay(HOME, getTime(dayOfMonth, '00:00'), outbound.startAt),
    ...outbound.points.map((point) => ({ ...buildPosition(0), ...point })),
    ...buildStay(destination, outbound.endAt, inbound.startAt),
    ...inbound.points.map((point) => ({ ...buildPosition(0), ...point })),
    ...buildStay(HOME, inbound.endAt, getTime(dayOfMonth, '23:58')),
  ];
}

/** It is 10:42, and the wearer has walked to the day centre. */
async function addMorningWalk({ backend, family, names }: StateContext) {
  const now = getTime(TODAY, '10:42');
  const { lat: centerLat, lng: centerLng } = DAY_CENTRE;
  await createZoneWithoutAlerts(family, {
    name: names.secondZone,
    centerLat,
    centerLng,
    radiusM: 130,
  });
  await backend.advanceClock(getElapsedMs(await backend.getNow(), now));
  await sendMessages(
    backend,
    family.device,
    ...buildDay(TODAY, DAY_CENTRE).filter(({ at }) => at <= now),
  );
}

async function openHistory({ family, names, phone }: StateContext, wearerName = names.wearer) {
  await phone.launchApp(family.owner);
  await phone.openDevice(wearerName);
  await phone.openTab('History');
}

async function selectDay({ phone }: StateContext, dayOfMonth: number) {
  await phone.page.getByRole('radio', { name: new RegExp(` ${dayOfMonth} `) }).click();
}

function getTripRow({ phone, t }: StateContext) {
  return phone.getButton(new RegExp(`^${t('history.periods.trip', { distance: '' })}`));
}

/** The label of the sheet's handle changes when the sheet comes to rest. */
async function selectRow({ phone, t }: StateContext, row: Locator) {
  await phone.pressButton(t('history.expandSheet'));
  await phone.getButton(t('history.collapseSheet')).waitFor();
  await row.click();
  await phone.getButton(t('history.expandSheet')).waitFor();
}

testState('history/today', async (context) => {
  await addMorningWalk(context);
  await openHistory(context);
  await getTripRow(context).waitFor();
});

testState('history/selected-point', async (context) => {
  await addMorningWalk(context);
  await openHistory(context);
  await selectRow(context, getTripRow(context));
});

testState('history/gap', async (context) => {
  const { backend, family, phone, t } = context;
  const fixes = buildDay(YESTERDAY, MARKET).filter(
    ({ at }) => at < getTime(YESTERDAY, '12:16') || at > getTime(YESTERDAY, '13:30'),
  );
  await sendMessages(backend, family.device, ...fixes);
  await openHistory(context);
  await selectDay(context, YESTERDAY);
  await selectRow(context, phone.getButton(new RegExp(`^${t('history.periods.gap')}`)));
});

testState('history/expanded-sheet', async (context) => {
  const { backend, family, phone, t } = context;
  await sendMessages(
    backend,
    family.device,
    ...buildDay(YESTERDAY, MARKET).filter(({ at }) => at < getTime(YESTERDAY, '16:00')),
    ...buildStay(HOME, getTime(YESTERDAY, '16:00'), getTime(YESTERDAY, '19:40'), {
      src: 'cell',
      acc: 900,
    }),
    buildPosition(7000, { at: getTime(YESTERDAY, '03:00') }),
  );
  await openHistory(context);
  await selectDay(context, YESTERDAY);
  await phone.pressButton(t('history.expandSheet'));
});

testState('history/day-indoors', async (context) => {
  const fixes = buildStay(HOME, getTime(3, '00:00'), getTime(3, '23:58'));
  await sendMessages(context.backend, context.family.device, ...fixes);
  await openHistory(context);
  await selectDay(context, 3);
  await context.phone.getText(context.t('history.noTrips')).waitFor();
});

testState('history/coarse-fixes-only', async (context) => {
  const fixes = buildStay(MARKET, getTime(2, '00:00'), getTime(2, '23:58'), {
    src: 'cell',
    acc: 1200,
  });
  await sendMessages(context.backend, context.family.device, ...fixes);
  await openHistory(context);
  await selectDay(context, 2);
  await context.phone.page.getByTestId('map-pin-stale').waitFor();
});

testState('history/one-fix-other-time-zone', async (context) => {
  const { backend, family, names, phone, t } = context;
  const { device } = await pairDevice(backend, family.owner, {
    wearerName: names.secondWearer,
    timeZone: 'America/Argentina/Buenos_Aires',
  });
  await sendMessages(backend, device, buildPosition(0));
  await openHistory(context, names.secondWearer);
  await phone.getText(t('history.periods.singleFix')).waitFor();
});

testState('history/empty-day', async (context) => {
  const { phone, t } = context;
  await openHistory(context);
  await phone.pressButton(t('history.calendar.title'));
  for (let monthCount = 0; monthCount < 3; monthCount++) {
    await phone.pressButton(t('history.calendar.previousMonth'));
  }
  await selectDay(context, 7);
  await phone.getText(t('history.empty.title')).waitFor();
  await expect(phone.page.getByRole('radio', { checked: true }).first()).toBeInViewport();
});

testState('history/calendar', async (context) => {
  await openHistory(context);
  await selectDay(context, 2);
  await context.phone.pressButton(context.t('history.calendar.title'));
});

testState('history/loading', async (context) => {
  await context.phone.stallRequests('/devices/*/fixes*');
  await openHistory(context);
  await context.phone.page.getByRole('progressbar').waitFor();
});

testState('history/error', async (context) => {
  await context.phone.failRequests('/devices/*/fixes*');
  await openHistory(context);
  await context.phone.getButton(context.t('common.tryAgain')).waitFor();
});

testState('history/app-offline', async (context) => {
  await addMorningWalk(context);
  await openHistory(context);
  await getTripRow(context).waitFor();
  await context.phone.goOffline();
  await context.phone.getText(context.t('history.incomplete', { time: '10:42' })).waitFor();
});
