import { MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { acknowledgeAlert, getAlert, LOW_BATTERY, raiseAlert, SOS } from './support';
import { addMember, createCaregiver, createPairedDevice } from '../../support/factories';
import type { Caregiver } from '../../support/factories';
import { getPushes } from '../../support/queries';
import { getMembershipPath } from '../members/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createSharedAlert(message: object) {
  const paired = await createPairedDevice(server);
  const member = await addMember(server, paired);
  return { ...paired, member, alert: await raiseAlert(server, paired, message) };
}

async function getAcknowledgementPushes(caregiver: Caregiver) {
  const pushes = await getPushes(server, caregiver);
  return pushes.filter(({ data }) => data.type === 'acknowledged');
}

describe('POST /alerts/:id/ack', () => {
  it('records who acknowledged and when', async () => {
    const { member, alert } = await createSharedAlert(SOS);
    await server.advanceClock(5 * SECOND_MS);

    expect(await acknowledgeAlert(member, alert)).toMatchObject({
      state: 'acknowledged',
      ackAt: server.clock.now().toISOString(),
      ackBy: member.account.id,
      ackByName: 'Marc',
      ackByPhone: member.account.phone,
    });
  });

  it('returns an acknowledged alert unchanged', async () => {
    const { owner, member, alert } = await createSharedAlert(SOS);
    const firstResult = await acknowledgeAlert(member, alert);
    await server.advanceClock(5 * SECOND_MS);

    expect(await acknowledgeAlert(owner, alert)).toEqual(firstResult);
  });

  it('lets one of two concurrent acknowledgements win', async () => {
    const { owner, member, alert } = await createSharedAlert(SOS);

    const [ownerResult, memberResult] = await Promise.all([
      acknowledgeAlert(owner, alert),
      acknowledgeAlert(member, alert),
    ]);

    const pushes = await Promise.all([owner, member].map(getAcknowledgementPushes));
    expect(ownerResult).toEqual(memberResult);
    expect(pushes.flat()).toHaveLength(1);
  });

  it('tells only the other caregivers who acknowledged an SOS', async () => {
    const { owner, member, alert } = await createSharedAlert(SOS);

    await acknowledgeAlert(member, alert);

    expect(await getAcknowledgementPushes(member)).toEqual([]);
    expect(await getAcknowledgementPushes(owner)).toMatchObject([
      { priority: 'normal', title: 'Marc acknowledged the alert', data: { alertId: alert.id } },
    ]);
  });

  it('pushes nothing for a routine alert', async () => {
    const { owner, member, alert } = await createSharedAlert(LOW_BATTERY);

    await acknowledgeAlert(member, alert);

    expect(await getAcknowledgementPushes(owner)).toEqual([]);
  });

  it('stops the reminders', async () => {
    const { owner, alert } = await createSharedAlert(SOS);

    await acknowledgeAlert(owner, alert);
    await server.advanceClock(MINUTE_MS);

    expect(await getPushes(server, owner)).toHaveLength(1);
  });

  it('answers 409 for a pending fall', async () => {
    const { owner, alert } = await createSharedAlert({ type: 'fall' });

    const response = await owner.client.post(`/alerts/${alert.id}/ack`).expect(409);

    expect(response.body.error.code).toBe('alert_not_open');
  });

  it('answers 409 for a cancelled fall', async () => {
    const paired = await createSharedAlert({ type: 'fall' });
    const alert = await raiseAlert(server, paired, { type: 'fall_cancel' });

    const response = await paired.owner.client.post(`/alerts/${alert.id}/ack`).expect(409);

    expect(response.body.error.message).toBe('state must be "open", received "cancelled"');
  });

  it('answers 404 to an account that is not a caregiver of the device', async () => {
    const { alert } = await createSharedAlert(SOS);
    const { client } = await createCaregiver(server);

    const response = await client.post(`/alerts/${alert.id}/ack`);

    expect(response.status).toBe(404);
  });
});

describe('an acknowledged alert', () => {
  it('keeps the name of a removed caregiver, but not their phone', async () => {
    const { owner, device, member, alert } = await createSharedAlert(SOS);
    await acknowledgeAlert(member, alert);

    await owner.client.delete(await getMembershipPath({ owner, device }, member)).expect(204);

    expect(await getAlert(owner, alert)).toMatchObject({ ackByName: 'Marc', ackByPhone: null });
  });
});
