import { addMs, DAY_MS, MINUTE_MS } from '@nearwell/shared';
import { expect, it } from 'vitest';

import { createPairedDevice } from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { getPushes } from '../../support/queries';
import { createZone } from '../../support/zones';
import { LOW_BATTERY, raiseAlert, SOS } from '../alerts/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

it('gives an SOS push the wearer, the position and the ids that the app opens', async () => {
  const paired = await createPairedDevice(server);
  await createZone(paired);

  const alert = await raiseAlert(server, paired, buildPosition(320, SOS));

  expect(await getPushes(server, paired.owner)).toEqual([
    {
      token: paired.owner.pushToken,
      priority: 'high',
      title: 'Carmen pressed SOS',
      body: '320 m north of Home.',
      data: {
        deliveryId: expect.any(String),
        type: 'sos',
        deviceId: paired.device.id,
        alertId: alert.id,
      },
      allowsCriticalAlerts: false,
      expiresAt: addMs(server.clock.now(), DAY_MS),
    },
  ]);
});

it('sends a routine alert at normal priority', async () => {
  const paired = await createPairedDevice(server);

  await raiseAlert(server, paired, LOW_BATTERY);

  expect(await getPushes(server, paired.owner)).toMatchObject([
    { priority: 'normal', data: { type: 'battery' } },
  ]);
});

it("gives a reminder the alert's type and a deliveryId of its own", async () => {
  const paired = await createPairedDevice(server);
  const alert = await raiseAlert(server, paired, SOS);

  await server.advanceClock(MINUTE_MS);

  const [firstPush, reminder] = await getPushes(server, paired.owner);
  expect(reminder!.data).toMatchObject({ type: 'sos', alertId: alert.id });
  expect(reminder!.data.deliveryId).not.toBe(firstPush!.data.deliveryId);
});

it("follows the token's locale and its consent to critical alerts", async () => {
  const paired = await createPairedDevice(server);
  const { client, pushToken } = paired.owner;
  await client
    .post('/push-tokens')
    .send({ token: pushToken, platform: 'ios', locale: 'es-MX', allowsCriticalAlerts: true })
    .expect(201);

  await raiseAlert(server, paired, SOS);

  expect(await getPushes(server, paired.owner)).toMatchObject([
    { title: 'Carmen ha pulsado SOS', body: 'Posición desconocida.', allowsCriticalAlerts: true },
  ]);
});

it('says for how long an offline device has been silent', async () => {
  const { owner, device } = await createPairedDevice(server);
  await sendMessages(server, device, { type: 'heartbeat' });

  await server.advanceClock(31 * MINUTE_MS);

  expect(await getPushes(server, owner)).toMatchObject([
    {
      body: 'No signal for 31 min. It cannot send alerts until it reconnects.',
      data: { type: 'device_offline', deviceId: device.id },
    },
  ]);
});
