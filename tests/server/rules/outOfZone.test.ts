import { HOUR_MS, MINUTE_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { buildPosition, sendMessages } from '../../support/gateway';
import { getAlerts, getPushes } from '../../support/queries';
import {
  createDeviceWithOutOfZoneRule,
  createRule,
  getRules,
  sendPeriodicMessages,
  NO_ZONE_ALERTS,
  updateRule,
} from '../../support/rules';
import {
  buildCenter,
  createDeviceWithHome,
  createZone,
  deleteZone,
  updateZone,
} from '../../support/zones';
import { getAlertTypes, getTimestamp, sendEachMinute } from '../ingest/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const AT_HOME = buildPosition(50);
const IN_PARK = buildPosition(900);
const OUTSIDE = buildPosition(3000);

/** Returns a device whose wearer has just left the only zone of its rule. */
async function startExcursion(minutes: number) {
  const paired = await createDeviceWithOutOfZoneRule(server, minutes);
  await sendMessages(server, paired.device, OUTSIDE);
  return paired;
}

async function createDeviceWithTwoZoneRule(minutes: number) {
  const paired = await createDeviceWithHome(server, NO_ZONE_ALERTS);
  const park = await createZone(paired, { name: 'Park', ...buildCenter(900), ...NO_ZONE_ALERTS });
  const zoneIds = [paired.home.id, park.id];
  const rule = await createRule(paired, { type: 'out_of_zone', zoneIds, minutes });
  return { ...paired, park, rule };
}

describe('an out-of-zone rule', () => {
  it('acceptance check 8: sends exactly one alert after 30 minutes outside both zones', async () => {
    const paired = await createDeviceWithTwoZoneRule(30);
    await sendMessages(server, paired.device, OUTSIDE);

    await sendPeriodicMessages(server, paired.device, OUTSIDE, 30);

    expect(await getAlerts(paired)).toMatchObject([
      { type: 'out_of_zone', refId: paired.rule.id, zoneNames: ['Home', 'Park'], ruleMinutes: 30 },
    ]);
    expect(await getPushes(server, paired.owner)).toHaveLength(1);
  });

  it('does not fire while the wearer is inside one of its zones', async () => {
    const paired = await createDeviceWithTwoZoneRule(30);

    await sendPeriodicMessages(server, paired.device, IN_PARK, 60);

    expect(await getAlerts(paired)).toEqual([]);
  });

  it('fires at its deadline without waiting for a fix', async () => {
    const paired = await startExcursion(10);

    await server.advanceClock(10 * MINUTE_MS);

    expect(await getAlertTypes(paired)).toEqual(['out_of_zone']);
  });

  it('does not fire before its deadline', async () => {
    const paired = await startExcursion(10);

    await server.advanceClock(10 * MINUTE_MS - 1);

    expect(await getAlerts(paired)).toEqual([]);
  });

  it('fires once for each excursion, however long', async () => {
    const paired = await startExcursion(10);
    await sendPeriodicMessages(server, paired.device, OUTSIDE, 40);

    await sendEachMinute(server, paired.device, AT_HOME);
    await sendPeriodicMessages(server, paired.device, OUTSIDE, 40);

    expect(await getAlertTypes(paired)).toEqual(['out_of_zone', 'out_of_zone']);
  });

  it('does not fire when the wearer returns in time', async () => {
    const paired = await startExcursion(10);

    await sendEachMinute(server, paired.device, AT_HOME);
    await server.advanceClock(20 * MINUTE_MS);

    expect(await getAlerts(paired)).toEqual([]);
  });

  it('keeps counting, with no entry, after a cell fix at 50 m with accuracy 2,500', async () => {
    const paired = await startExcursion(10);
    await updateZone(paired, paired.home.id, { notifyEntry: true, notifyExit: true });

    await sendEachMinute(server, paired.device, buildPosition(50, { src: 'cell', acc: 2500 }));
    await server.advanceClock(9 * MINUTE_MS);

    expect(await getAlertTypes(paired)).toEqual(['out_of_zone']);
  });

  it.each([
    { distanceM: 3000, expectedTypes: ['out_of_zone'] },
    { distanceM: 2600, expectedTypes: [] },
  ])('gives $expectedTypes for a fix at $distanceM m with accuracy 2,500', async (testCase) => {
    const paired = await createDeviceWithOutOfZoneRule(server, 10);
    const coarsePosition = buildPosition(testCase.distanceM, { acc: 2500 });

    await sendEachMinute(server, paired.device, AT_HOME, coarsePosition);
    await server.advanceClock(10 * MINUTE_MS);

    expect(await getAlertTypes(paired)).toEqual(testCase.expectedTypes);
  });
});

describe('an out-of-zone rule of a silent device', () => {
  it('does not fire when the device is offline at the deadline', async () => {
    const paired = await startExcursion(60);

    await server.advanceClock(2 * HOUR_MS);

    expect(await getAlerts(paired)).toEqual([]);
  });

  it.each([
    ['a fix outside', OUTSIDE, ['out_of_zone']],
    ['a heartbeat', { type: 'heartbeat' }, ['out_of_zone']],
    ['a fix at home', AT_HOME, []],
  ])('is judged again when the device returns with %s', async (_name, message, expectedTypes) => {
    const paired = await startExcursion(60);
    await server.advanceClock(2 * HOUR_MS);

    await sendMessages(server, paired.device, message);
    await server.runDueWork();

    expect(await getAlertTypes(paired)).toEqual(expectedTypes);
  });

  it.each([
    ['a clock jump', server.advanceClock],
    ['a server outage', server.restartAfter],
  ])('fires after %s when it was due before the device went offline', async (_name, skipTime) => {
    const paired = await startExcursion(10);
    const deadline = getTimestamp(server, 10 * MINUTE_MS);

    await skipTime(2 * HOUR_MS);

    expect(await getAlerts(paired)).toMatchObject([{ type: 'out_of_zone', occurredAt: deadline }]);
  });

  it('does not fire when its minutes are shortened while the device is offline', async () => {
    const paired = await startExcursion(120);
    await server.advanceClock(HOUR_MS);

    await updateRule(paired, paired.rule.id, { minutes: 5 });
    await server.runDueWork();

    expect(await getAlerts(paired)).toEqual([]);
  });
});

describe('editing an out-of-zone rule or its zones', () => {
  it('counts from its creation when the wearer is already outside', async () => {
    const paired = await createDeviceWithHome(server);
    await sendPeriodicMessages(server, paired.device, OUTSIDE, 20);
    const input = { type: 'out_of_zone', zoneIds: [paired.home.id], minutes: 5 };

    expect(await createRule(paired, input)).toMatchObject({ outsideSince: getTimestamp(server) });
  });

  it('does not fire once disabled', async () => {
    const paired = await startExcursion(10);

    await updateRule(paired, paired.rule.id, { enabled: false });
    await sendPeriodicMessages(server, paired.device, OUTSIDE, 30);

    expect(await getAlerts(paired)).toEqual([]);
  });

  it('counts from being enabled again', async () => {
    const paired = await startExcursion(10);
    await updateRule(paired, paired.rule.id, { enabled: false });
    await server.advanceClock(5 * MINUTE_MS);

    await updateRule(paired, paired.rule.id, { enabled: true });
    await server.advanceClock(10 * MINUTE_MS);

    expect(await getAlerts(paired)).toMatchObject([{ occurredAt: getTimestamp(server) }]);
  });

  it('keeps the start of the excursion when its minutes change', async () => {
    const paired = await startExcursion(10);
    await server.advanceClock(5 * MINUTE_MS);

    await updateRule(paired, paired.rule.id, { minutes: 20 });
    await server.advanceClock(15 * MINUTE_MS);

    expect(await getAlerts(paired)).toMatchObject([{ occurredAt: getTimestamp(server) }]);
  });

  it('does not fire again in the same excursion when its minutes change', async () => {
    const paired = await startExcursion(10);
    await server.advanceClock(10 * MINUTE_MS);

    await updateRule(paired, paired.rule.id, { minutes: 15 });
    await sendPeriodicMessages(server, paired.device, OUTSIDE, 20);

    expect(await getAlerts(paired)).toHaveLength(1);
  });

  it('starts counting when it loses the zone that the wearer is in', async () => {
    const paired = await createDeviceWithTwoZoneRule(10);
    await sendMessages(server, paired.device, IN_PARK);

    const rule = await updateRule(paired, paired.rule.id, { zoneIds: [paired.home.id] });

    expect(rule).toMatchObject({ outsideSince: getTimestamp(server) });
  });

  it('starts counting when the zone that the wearer is in is deleted', async () => {
    const paired = await createDeviceWithTwoZoneRule(10);
    await sendMessages(server, paired.device, IN_PARK);

    await deleteZone(paired, paired.park.id);

    expect(await getRules(paired)).toMatchObject([
      { enabled: true, zoneIds: [paired.home.id], outsideSince: getTimestamp(server) },
    ]);
  });

  it('is disabled and does not fire once its last zone is deleted', async () => {
    const paired = await startExcursion(10);

    await deleteZone(paired, paired.home.id);
    await server.advanceClock(10 * MINUTE_MS);

    expect(await getRules(paired)).toMatchObject([{ enabled: false, zoneIds: [] }]);
    expect(await getAlerts(paired)).toEqual([]);
  });

  it('stops counting when its zone is moved onto the wearer', async () => {
    const paired = await startExcursion(10);

    await updateZone(paired, paired.home.id, buildCenter(3000));
    await server.advanceClock(10 * MINUTE_MS);

    expect(await getAlerts(paired)).toEqual([]);
  });
});
