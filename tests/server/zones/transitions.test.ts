import { MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { buildPosition, sendMessages } from '../../support/gateway';
import { getAlerts, getLatestState, getPushes } from '../../support/queries';
import { buildCenter, createDeviceWithHome, createZone, getZones } from '../../support/zones';
import { getAlertTypes, getTimestamp, getTodaysFixes, sendEachMinute } from '../ingest/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('zone transitions', () => {
  it('acceptance check 7: a fix 50 m from the centre after one outside gives one entry alert', async () => {
    const paired = await createDeviceWithHome(server);
    await sendMessages(server, paired.device, buildPosition(900));

    await sendEachMinute(server, paired.device, buildPosition(50), buildPosition(50));

    expect(await getAlerts(paired)).toMatchObject([
      { type: 'zone_entry', state: 'open', refId: paired.home.id, zoneNames: ['Home'] },
    ]);
    expect(await getPushes(server, paired.owner)).toMatchObject([{ priority: 'normal' }]);
  });

  it('records when the wearer entered the zone', async () => {
    const paired = await createDeviceWithHome(server);
    await sendEachMinute(server, paired.device, buildPosition(900), buildPosition(50));
    const enteredAt = getTimestamp(server);

    await sendEachMinute(server, paired.device, buildPosition(20));

    expect((await getLatestState(paired)).device.inZoneSince).toBe(enteredAt);
  });

  it('gives no alert for stationary fixes at 190, 208, 193 and 210 m', async () => {
    const paired = await createDeviceWithHome(server);
    const positions = [190, 208, 193, 210].map((distanceM) =>
      buildPosition(distanceM, { moving: false }),
    );

    await sendEachMinute(server, paired.device, ...positions);

    expect(await getAlerts(paired)).toEqual([]);
  });

  it('alerts at each crossing for moving fixes at 190, 208, 193 and 210 m', async () => {
    const paired = await createDeviceWithHome(server);
    const positions = [190, 208, 193, 210].map((distanceM) => buildPosition(distanceM));

    await sendEachMinute(server, paired.device, ...positions);

    expect(await getAlertTypes(paired)).toEqual(['zone_exit', 'zone_entry', 'zone_exit']);
  });

  it('gives no exit for a cell fix at 900 m with accuracy 0', async () => {
    const paired = await createDeviceWithHome(server);
    const cellPosition = buildPosition(900, { src: 'cell', acc: 0 });

    await sendEachMinute(server, paired.device, buildPosition(50), cellPosition);

    expect(await getAlerts(paired)).toEqual([]);
  });

  it('takes only the battery level from a fix at 0,0', async () => {
    const paired = await createDeviceWithHome(server);
    const zeroPosition = buildPosition(0, { lat: 0, lng: 0, bat: 63 });

    await sendEachMinute(server, paired.device, buildPosition(50), zeroPosition);

    expect(await getAlerts(paired)).toEqual([]);
    expect(await getTodaysFixes(server, paired)).toHaveLength(1);
    expect((await getLatestState(paired)).device.batteryPct).toBe(63);
  });

  it('puts a late fix from inside into History only', async () => {
    const paired = await createDeviceWithHome(server);
    const [insideAt, lateAt, outsideAt] = [-19, -14, 0].map((offsetMin) =>
      getTimestamp(server, offsetMin * MINUTE_MS),
    );

    await sendEachMinute(
      server,
      paired.device,
      buildPosition(50, { at: insideAt }),
      buildPosition(900, { at: outsideAt }),
      buildPosition(50, { at: lateAt }),
    );

    const fixes = await getTodaysFixes(server, paired);
    expect(await getAlertTypes(paired)).toEqual(['zone_exit']);
    expect((await getLatestState(paired)).fix?.at).toBe(outsideAt);
    expect(fixes.map(({ at }) => at)).toEqual([insideAt, lateAt, outsideAt]);
  });

  it('alerts for every zone that one fix enters or leaves', async () => {
    const paired = await createDeviceWithHome(server);
    await createZone(paired, { name: 'Park', ...buildCenter(900) });

    await sendEachMinute(server, paired.device, buildPosition(50), buildPosition(900));

    expect(await getAlerts(paired)).toMatchObject([
      { type: 'zone_entry', zoneNames: ['Park'] },
      { type: 'zone_exit', zoneNames: ['Home'] },
    ]);
  });

  it('keeps the transitions that precede an SOS in its batch', async () => {
    const paired = await createDeviceWithHome(server);
    const backlog = [50, 900, 50].map((distanceM, index) =>
      buildPosition(distanceM, { at: getTimestamp(server, (index - 3) * SECOND_MS) }),
    );

    await sendMessages(server, paired.device, ...backlog, buildPosition(50, { type: 'sos' }));

    expect(await getAlertTypes(paired)).toEqual(['zone_exit', 'zone_entry', 'sos']);
  });

  it('tracks the state without alerts when both toggles are off', async () => {
    const paired = await createDeviceWithHome(server, { notifyEntry: false, notifyExit: false });

    await sendEachMinute(server, paired.device, buildPosition(900), buildPosition(50));

    expect(await getZones(paired)).toMatchObject([{ lastInside: true }]);
    expect(await getAlerts(paired)).toEqual([]);
  });
});
