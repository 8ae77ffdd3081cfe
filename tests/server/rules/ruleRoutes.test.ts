import { MINUTE_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { addMember, createPairedDevice } from '../../support/factories';
import type { PairedDevice } from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { getAlerts } from '../../support/queries';
import {
  createDeviceWithOutOfZoneRule,
  createRule,
  getRules,
  updateRule,
} from '../../support/rules';
import { createDeviceWithHome, deleteZone } from '../../support/zones';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const DAYTIME_RULE = { type: 'inactivity', minutes: 60, activeFrom: '08:00', activeTo: '22:00' };

async function getUpdateErrorFields({ owner, device }: PairedDevice, id: string, update: object) {
  const request = owner.client.patch(`/devices/${device.id}/rules/${id}`).send(update);
  return Object.keys((await request.expect(400)).body.error.fields);
}

describe('rule routes', () => {
  it('let a member create a rule, which is enabled by default', async () => {
    const paired = await createPairedDevice(server);
    const member = await addMember(server, paired);

    const response = await member.client
      .post(`/devices/${paired.device.id}/rules`)
      .send(DAYTIME_RULE)
      .expect(201);

    expect(response.body).toEqual({
      ...DAYTIME_RULE,
      id: expect.any(String),
      deviceId: paired.device.id,
      enabled: true,
      firedAt: null,
    });
  });

  it('list both types oldest first, also after an edit', async () => {
    const paired = await createDeviceWithOutOfZoneRule(server, 30);
    const secondRule = await createRule(paired, DAYTIME_RULE);

    await updateRule(paired, paired.rule.id, { minutes: 45 });

    expect(await getRules(paired)).toEqual([{ ...paired.rule, minutes: 45 }, secondRule]);
  });

  it.each([
    ['minutes', { type: 'out_of_zone', minutes: 4 }],
    ['minutes', { type: 'out_of_zone', minutes: 1441 }],
    ['zoneIds', { type: 'out_of_zone', minutes: 30, zoneIds: [] }],
    ['minutes', { ...DAYTIME_RULE, minutes: 14 }],
    ['activeFrom', { ...DAYTIME_RULE, activeFrom: '24:00' }],
    ['type', { type: 'speed', minutes: 30 }],
  ])('answer 400 naming %s for %j', async (field, input) => {
    const { owner, device, home } = await createDeviceWithHome(server);

    const response = await owner.client
      .post(`/devices/${device.id}/rules`)
      .send({ zoneIds: [home.id], ...input })
      .expect(400);

    expect(response.body.error.fields).toHaveProperty(field);
  });

  it('refuse a new rule that names another device’s zone', async () => {
    const { owner, device } = await createPairedDevice(server);
    const other = await createDeviceWithHome(server);

    const response = await owner.client
      .post(`/devices/${device.id}/rules`)
      .send({ type: 'out_of_zone', zoneIds: [other.home.id], minutes: 30 })
      .expect(400);

    expect(response.body.error.fields).toHaveProperty('zoneIds');
  });

  it('refuse an update that names another device’s zone', async () => {
    const paired = await createDeviceWithOutOfZoneRule(server, 30);
    const zoneIds = [(await createDeviceWithHome(server)).home.id];

    expect(await getUpdateErrorFields(paired, paired.rule.id, { zoneIds })).toEqual(['zoneIds']);
  });

  it('store a repeated zone once', async () => {
    const paired = await createDeviceWithOutOfZoneRule(server, 30);
    const { id } = paired.home;

    const rule = await updateRule(paired, paired.rule.id, { zoneIds: [id, id.toUpperCase()] });

    expect(rule).toMatchObject({ zoneIds: [id] });
  });

  it.each([
    ['activeTo', { activeFrom: null }],
    ['activeTo', { activeFrom: '22:00' }],
    ['type', { type: 'out_of_zone' }],
  ])('name %s when %j makes the merged rule invalid', async (field, update) => {
    const paired = await createPairedDevice(server);
    const rule = await createRule(paired, DAYTIME_RULE);

    expect(await getUpdateErrorFields(paired, rule.id, update)).toEqual([field]);
  });

  it('clear the active hours when both are null', async () => {
    const paired = await createPairedDevice(server);
    const rule = await createRule(paired, DAYTIME_RULE);
    const update = { activeFrom: null, activeTo: null };

    expect(await updateRule(paired, rule.id, update)).toEqual({ ...rule, ...update });
  });

  it('change the minutes of a rule that has no zone left', async () => {
    const paired = await createDeviceWithOutOfZoneRule(server, 30);
    await deleteZone(paired, paired.home.id);

    const response = await paired.owner.client
      .patch(`/devices/${paired.device.id}/rules/${paired.rule.id}`)
      .send({ minutes: 45 });

    expect(response.body).toMatchObject({ minutes: 45, enabled: false });
  });

  it('refuse to enable a rule that has no zone left', async () => {
    const paired = await createDeviceWithOutOfZoneRule(server, 30);
    await deleteZone(paired, paired.home.id);

    const fields = await getUpdateErrorFields(paired, paired.rule.id, { enabled: true });

    expect(fields).toEqual(['zoneIds']);
  });

  it.each(['patch', 'delete'] as const)(
    'answer 404 to %s of another device’s rule',
    async (method) => {
      const { owner, device } = await createPairedDevice(server);
      const other = await createDeviceWithOutOfZoneRule(server, 30);

      await owner.client[method](`/devices/${device.id}/rules/${other.rule.id}`)
        .send({ minutes: 45 })
        .expect(404);

      expect(await getRules(other)).toEqual([other.rule]);
    },
  );

  it('keep the details of a deleted rule in its alerts', async () => {
    const paired = await createDeviceWithOutOfZoneRule(server, 10);
    const { owner, device, rule } = paired;
    await sendMessages(server, device, buildPosition(3000));
    await server.advanceClock(10 * MINUTE_MS);

    await owner.client.delete(`/devices/${device.id}/rules/${rule.id}`).expect(204);

    expect(await getRules(paired)).toEqual([]);
    expect(await getAlerts(paired)).toMatchObject([{ zoneNames: ['Home'], ruleMinutes: 10 }]);
  });
});
