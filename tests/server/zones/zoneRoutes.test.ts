import { MINUTE_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { addMember, createPairedDevice } from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { getAlerts } from '../../support/queries';
import {
  buildCenter,
  buildZone,
  createDeviceWithHome,
  createZone,
  deleteZone,
  getZones,
  updateZone,
} from '../../support/zones';
import { sendEachMinute } from '../ingest/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('zone routes', () => {
  it('create a zone whose state is unknown before the first fix', async () => {
    const paired = await createPairedDevice(server);

    expect(await createZone(paired)).toEqual({
      ...buildZone(),
      id: expect.any(String),
      deviceId: paired.device.id,
      lastInside: null,
    });
  });

  it('list zones oldest first, also after an edit', async () => {
    const paired = await createDeviceWithHome(server);
    await createZone(paired, { name: 'Park' });
    await createZone(paired, { name: 'Bakery' });

    await updateZone(paired, paired.home.id, { name: 'Flat' });

    expect((await getZones(paired)).map(({ name }) => name)).toEqual(['Flat', 'Park', 'Bakery']);
  });

  it('let a member edit a zone', async () => {
    const paired = await createDeviceWithHome(server);
    const member = await addMember(server, paired);

    await member.client
      .patch(`/devices/${paired.device.id}/zones/${paired.home.id}`)
      .send({ radiusM: 5000 })
      .expect(200);

    expect(await getZones(paired)).toEqual([{ ...paired.home, radiusM: 5000 }]);
  });

  it('return the zone unchanged for an empty update', async () => {
    const paired = await createDeviceWithHome(server);

    expect(await updateZone(paired, paired.home.id, {})).toEqual(paired.home);
  });

  it.each([
    ['radiusM', 49],
    ['radiusM', 5001],
    ['name', ' '],
    ['name', 'n'.repeat(41)],
    ['centerLat', 90.1],
  ])('answer 400 naming %s for %j', async (field, value) => {
    const { owner, device } = await createPairedDevice(server);

    const response = await owner.client
      .post(`/devices/${device.id}/zones`)
      .send(buildZone({ [field]: value }))
      .expect(400);

    expect(response.body.error.fields).toHaveProperty(field);
  });

  it.each(['patch', 'delete'] as const)(
    'answer 404 to %s of another device’s zone',
    async (method) => {
      const { owner, device } = await createPairedDevice(server);
      const other = await createDeviceWithHome(server);

      await owner.client[method](`/devices/${device.id}/zones/${other.home.id}`)
        .send({ name: 'Flat' })
        .expect(404);

      expect(await getZones(other)).toEqual([other.home]);
    },
  );

  it('keep the name of a deleted zone in its alerts', async () => {
    const paired = await createDeviceWithHome(server);
    await sendEachMinute(server, paired.device, buildPosition(50), buildPosition(900));

    await deleteZone(paired, paired.home.id);

    expect(await getZones(paired)).toEqual([]);
    expect(await getAlerts(paired)).toMatchObject([{ type: 'zone_exit', zoneNames: ['Home'] }]);
  });
});

describe('the state of a zone', () => {
  it.each([
    { ageMin: 14, lastInside: true },
    { ageMin: 15, lastInside: null },
  ])('starts as $lastInside from a fix inside that is $ageMin min old', async (testCase) => {
    const paired = await createPairedDevice(server);
    await sendMessages(server, paired.device, buildPosition(50));
    await server.advanceClock(testCase.ageMin * MINUTE_MS);

    expect((await createZone(paired)).lastInside).toBe(testCase.lastInside);
  });

  it('starts from the latest usable fix when a coarser one follows it', async () => {
    const paired = await createPairedDevice(server);
    const coarsePosition = buildPosition(50, { acc: 2500 });
    await sendEachMinute(server, paired.device, buildPosition(900), coarsePosition);

    expect((await createZone(paired)).lastInside).toBe(false);
  });

  it.each([
    ['moved', buildCenter(3000)],
    ['resized', { radiusM: 50 }],
  ])('changes without an alert when the zone is %s', async (_name, update) => {
    const paired = await createDeviceWithHome(server);
    await sendMessages(server, paired.device, buildPosition(150));

    const zone = await updateZone(paired, paired.home.id, update);
    await sendEachMinute(server, paired.device, buildPosition(150));

    expect(zone.lastInside).toBe(false);
    expect(await getAlerts(paired)).toEqual([]);
  });

  it('survives an edit that repeats the same circle', async () => {
    const paired = await createDeviceWithHome(server);
    await sendMessages(server, paired.device, buildPosition(50));
    await server.advanceClock(20 * MINUTE_MS);

    const zone = await updateZone(paired, paired.home.id, buildZone({ name: 'Flat' }));

    expect(zone.lastInside).toBe(true);
  });
});
