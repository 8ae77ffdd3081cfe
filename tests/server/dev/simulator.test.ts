import { OWNER_LOGIN } from '@nearwell/dev/seed/testLogins';
import { startSimulator } from '@nearwell/dev/simulator/startSimulator';
import { getDistanceM, HOUR_MS, MINUTE_MS } from '@nearwell/shared';
import { afterAll, expect, it } from 'vitest';

import { createClient, getDevice, listAlerts, signIn, startTestDevServer } from './support';
import { GATEWAY_TOKEN } from '../../support/backend';

const server = await startTestDevServer({ seededAt: new Date('2027-03-03T10:42') });
const simulator = await startSimulator(server);
afterAll(simulator.stop);
const owner = await signIn(server, OWNER_LOGIN);
const unclaimedPendants = simulator.listStatuses().filter(({ wearerName }) => wearerName === null);

async function pairUnclaimedPendant(wearerName: string) {
  const { imei, simNumber } = unclaimedPendants.pop()!;
  const sosContact = { name: 'Laura', phone: OWNER_LOGIN.phone };
  await owner
    .post('/devices')
    .send({ imei, simNumber, wearerName, timeZone: 'Europe/Madrid', sosContact })
    .expect(201);
  return { imei };
}

it('keeps Josep walking', async () => {
  const previousFix = (await getDevice(owner, 'Josep')).lastFix!;

  await simulator.advanceClock(MINUTE_MS);

  const fix = (await getDevice(owner, 'Josep')).lastFix!;
  expect(getDistanceM(previousFix, fix)).toBeGreaterThan(30);
});

it('reports for a newly paired pendant', async () => {
  await pairUnclaimedPendant('Teresa');

  await expect.poll(() => getDevice(owner, 'Teresa')).toHaveProperty('lastFix.source', 'gps');
});

it('confirms a new config', async () => {
  const { id, configVersion } = await getDevice(owner, 'Josep');

  await owner.patch(`/devices/${id}`).send({ positionIntervalMin: 1 });

  await expect
    .poll(() => getDevice(owner, 'Josep'))
    .toMatchObject({ configVersion: configVersion + 1, firmwareAckAt: expect.any(String) });
});

it('does not confirm the config of a silent pendant', async () => {
  const { id } = await getDevice(owner, 'Ramon');
  await owner.patch(`/devices/${id}`).send({ positionIntervalMin: 1 });

  await simulator.advanceClock(MINUTE_MS);

  expect((await getDevice(owner, 'Ramon')).firmwareAckAt).toBeNull();
});

it('continues from a position that another client sent', async () => {
  const { imei } = await pairUnclaimedPendant('Lluís');
  const position = { lat: 41.3874, lng: 2.1686 };
  await simulator.advanceClock(MINUTE_MS);
  await createClient(server, GATEWAY_TOKEN)
    .post('/gateway/messages')
    .send({ imei, type: 'pos', ...position });

  await simulator.advanceClock(10 * MINUTE_MS);

  expect((await getDevice(owner, 'Lluís')).lastFix).toMatchObject(position);
});

it('raises one out-of-zone alert in the 2 h after a walk out', async () => {
  const { imei } = await getDevice(owner, 'Carmen');
  await simulator.performAction(imei, { type: 'walk_out' });

  await simulator.advanceClock(2 * HOUR_MS);

  const alerts = await listAlerts(owner, { type: 'out_of_zone', state: 'open' });
  expect(alerts).toMatchObject([{ wearerName: 'Carmen' }]);
});

it('lets no pendant go offline while the clock advances', async () => {
  await simulator.advanceClock(HOUR_MS);

  const pushTypes = server.pushSender.sentPushes.map(({ data }) => data.type);
  expect(pushTypes).not.toContain('device_offline');
});
