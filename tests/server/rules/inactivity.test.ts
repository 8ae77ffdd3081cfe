import { HOUR_MS, MINUTE_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { createPairedDevice } from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { getAlerts } from '../../support/queries';
import { createRule, sendPeriodicMessages, updateRule } from '../../support/rules';
import { getAlertTypes, getTimestamp, sendEachMinute } from '../ingest/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const TIME_ZONE = 'Asia/Kolkata';
const MOVING = buildPosition(50, { moving: true });
const STATIONARY = buildPosition(50, { moving: false });

/** Returns a device with a 60-minute inactivity rule, whose wearer has just moved. */
async function createDeviceWithInactivityRule(overrides: object = {}) {
  const paired = await createPairedDevice(server, { timeZone: TIME_ZONE });
  const rule = await createRule(paired, { type: 'inactivity', minutes: 60, ...overrides });
  await sendMessages(server, paired.device, MOVING);
  return { ...paired, rule };
}

/** Returns the device's time of day `offsetMs` from now, as "HH:mm". */
function getLocalTime(offsetMs: number) {
  const time = new Date(getTimestamp(server, offsetMs));
  return time.toLocaleTimeString('en-GB', { timeZone: TIME_ZONE, timeStyle: 'short' });
}

describe('an inactivity rule of 60 minutes', () => {
  it('acceptance check 9: alerts after 61 minutes of stationary fixes', async () => {
    const paired = await createDeviceWithInactivityRule();

    await sendPeriodicMessages(server, paired.device, STATIONARY, 61);

    expect(await getAlerts(paired)).toMatchObject([
      { type: 'inactivity', state: 'open', refId: paired.rule.id, ruleMinutes: 60 },
    ]);
  });

  it('acceptance check 9: does not alert when the device is offline instead', async () => {
    const paired = await createDeviceWithInactivityRule();

    await server.advanceClock(61 * MINUTE_MS);

    expect(await getAlerts(paired)).toEqual([]);
  });

  it('counts from the last movement', async () => {
    const paired = await createDeviceWithInactivityRule();
    await sendPeriodicMessages(server, paired.device, STATIONARY, 50);

    await sendEachMinute(server, paired.device, MOVING);
    await sendPeriodicMessages(server, paired.device, STATIONARY, 59);

    expect(await getAlerts(paired)).toEqual([]);
  });

  it('counts from the device coming back online', async () => {
    const paired = await createDeviceWithInactivityRule();
    await server.advanceClock(2 * HOUR_MS);

    await sendMessages(server, paired.device, STATIONARY);
    await sendPeriodicMessages(server, paired.device, STATIONARY, 60);

    expect(await getAlerts(paired)).toMatchObject([{ createdAt: getTimestamp(server) }]);
  });

  it('counts from being enabled', async () => {
    const paired = await createDeviceWithInactivityRule({ enabled: false });
    await sendPeriodicMessages(server, paired.device, STATIONARY, 70);

    await updateRule(paired, paired.rule.id, { enabled: true });
    await sendPeriodicMessages(server, paired.device, STATIONARY, 60);

    expect(await getAlerts(paired)).toMatchObject([{ createdAt: getTimestamp(server) }]);
  });

  it('counts from the start of its active hours in the device’s time zone', async () => {
    const activeHours = { activeFrom: getLocalTime(HOUR_MS), activeTo: getLocalTime(5 * HOUR_MS) };
    const paired = await createDeviceWithInactivityRule(activeHours);

    await sendPeriodicMessages(server, paired.device, STATIONARY, 120);

    expect(await getAlerts(paired)).toMatchObject([{ createdAt: getTimestamp(server) }]);
  });

  it('keeps its count when its minutes change', async () => {
    const paired = await createDeviceWithInactivityRule();
    await sendPeriodicMessages(server, paired.device, STATIONARY, 30);

    await updateRule(paired, paired.rule.id, { minutes: 40, enabled: true });
    await sendPeriodicMessages(server, paired.device, STATIONARY, 10);

    expect(await getAlertTypes(paired)).toEqual(['inactivity']);
  });

  it('fires once for each period without movement, however long', async () => {
    const paired = await createDeviceWithInactivityRule();
    await sendPeriodicMessages(server, paired.device, STATIONARY, 130);

    await sendEachMinute(server, paired.device, MOVING);
    await sendPeriodicMessages(server, paired.device, STATIONARY, 60);

    expect(await getAlertTypes(paired)).toEqual(['inactivity', 'inactivity']);
  });

  it.each([
    ['heartbeats', { type: 'heartbeat' }],
    ['fixes that do not report movement', buildPosition(50, { moving: undefined })],
  ])('alerts when only %s arrive', async (_name, message) => {
    const paired = await createDeviceWithInactivityRule();

    await sendPeriodicMessages(server, paired.device, message, 60);

    expect(await getAlertTypes(paired)).toEqual(['inactivity']);
  });

  it('is not reset by a late moving fix', async () => {
    const paired = await createDeviceWithInactivityRule();
    await sendPeriodicMessages(server, paired.device, STATIONARY, 50);

    await sendMessages(server, paired.device, { ...MOVING, at: getTimestamp(server, -MINUTE_MS) });
    await sendPeriodicMessages(server, paired.device, STATIONARY, 10);

    expect(await getAlertTypes(paired)).toEqual(['inactivity']);
  });
});
