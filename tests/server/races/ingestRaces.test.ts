import { MINUTE_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { raceForDeviceLock } from './support';
import { createPairedDevice, unpairDevice } from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { getAlerts } from '../../support/queries';
import { createDeviceWithOutOfZoneRule, getRules } from '../../support/rules';
import { createDeviceWithHome, deleteZone } from '../../support/zones';
import { acknowledgeNewestAlert, SOS } from '../emergencies/support';
import { getAlertTypes, getStatuses, getTimestamp } from '../ingest/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createDeviceAtHome() {
  const paired = await createDeviceWithHome(server);
  await sendMessages(server, paired.device, buildPosition(50));
  await server.advanceClock(MINUTE_MS);
  return paired;
}

describe('ingest that races with', () => {
  it('an earlier unpair ignores the batch', async () => {
    const paired = await createDeviceAtHome();

    const [, results] = await raceForDeviceLock(
      server,
      paired.device,
      () => unpairDevice(paired),
      () => sendMessages(server, paired.device, buildPosition(900), SOS),
    );

    expect(getStatuses(results)).toEqual(['ignored', 'ignored']);
  });

  it('a later unpair leaves no alert behind', async () => {
    const paired = await createDeviceAtHome();
    const configAck = { type: 'config_ack', configVersion: paired.device.configVersion };

    const [results] = await raceForDeviceLock(
      server,
      paired.device,
      () => sendMessages(server, paired.device, buildPosition(900), configAck),
      () => unpairDevice(paired),
    );

    const { rowCount } = await server
      .getContext()
      .database.$client.query('SELECT FROM alerts WHERE ref_id = $1', [paired.home.id]);
    expect(getStatuses(results)).toEqual(['accepted', 'accepted']);
    expect(rowCount).toBe(0);
  });

  it('an earlier zone deletion raises no alert for that zone', async () => {
    const paired = await createDeviceAtHome();

    await raceForDeviceLock(
      server,
      paired.device,
      () => deleteZone(paired, paired.home.id),
      () => sendMessages(server, paired.device, buildPosition(900)),
    );

    expect(await getAlerts(paired)).toEqual([]);
  });

  it('a later zone deletion leaves no rule counting', async () => {
    const paired = await createDeviceWithOutOfZoneRule(server, 10);

    await raceForDeviceLock(
      server,
      paired.device,
      () => sendMessages(server, paired.device, buildPosition(900)),
      () => deleteZone(paired, paired.home.id),
    );

    expect(await getRules(paired)).toMatchObject([{ enabled: false, outsideSince: null }]);
  });

  it('an earlier acknowledgement raises a new SOS', async () => {
    const paired = await createPairedDevice(server);
    await sendMessages(server, paired.device, { ...SOS, at: getTimestamp(server, -MINUTE_MS) });

    await raceForDeviceLock(
      server,
      paired.device,
      () => acknowledgeNewestAlert(paired),
      () => sendMessages(server, paired.device, SOS),
    );

    expect(await getAlerts(paired)).toMatchObject([{ state: 'open' }, { state: 'acknowledged' }]);
  });

  it('another fix outside the zone raises one exit', async () => {
    const paired = await createDeviceAtHome();
    const laterPosition = buildPosition(950, { at: getTimestamp(server, 1) });

    await raceForDeviceLock(
      server,
      paired.device,
      () => sendMessages(server, paired.device, buildPosition(900)),
      () => sendMessages(server, paired.device, laterPosition),
    );

    expect(await getAlertTypes(paired)).toEqual(['zone_exit']);
  });

  it.each(['pos', 'sos'])('the same %s batch in opposite order does not deadlock', async (type) => {
    const { device: first } = await createPairedDevice(server);
    const { device: middle } = await createPairedDevice(server);
    const { device: last } = await createPairedDevice(server);
    const batch = [first, middle, last].map(({ imei }) => buildPosition(50, { imei, type }));

    const results = await raceForDeviceLock(
      server,
      middle,
      () => sendMessages(server, middle, ...batch),
      () => sendMessages(server, middle, ...batch.toReversed()),
    );

    expect(results.map(getStatuses)).toEqual([
      ['accepted', 'accepted', 'accepted'],
      ['duplicate', 'duplicate', 'duplicate'],
    ]);
  });
});
