import { describe, expect, it } from 'vitest';

import {
  addMember,
  buildClaim,
  createCaregiver,
  createPairedDevice,
  PASSWORD,
  registerPendant,
} from '../../support/factories';
import type { Caregiver } from '../../support/factories';
import { sendMessages } from '../../support/gateway';
import { getAlerts, getPushes } from '../../support/queries';
import { sendConcurrently } from '../auth/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function deleteAccount({ client }: Caregiver, password = PASSWORD) {
  return client.post('/account/deletion').send({ password });
}

describe('deleting an account', () => {
  it('refuses a wrong password without ending the session', async () => {
    const caregiver = await createCaregiver(server);

    const response = await deleteAccount(caregiver, 'wrong').expect(403);

    expect(response.body.error.code).toBe('wrong_password');
    await caregiver.client.get('/account').expect(200);
  });

  it('allows 10 wrong passwords in 15 minutes', async () => {
    const caregiver = await createCaregiver(server);

    await sendConcurrently(10, () => deleteAccount(caregiver, 'wrong').expect(403));

    await deleteAccount(caregiver).expect(429);
  });

  it('ends its sessions at once', async () => {
    const caregiver = await createCaregiver(server);

    await deleteAccount(caregiver).expect(202);

    await caregiver.client.get('/account').expect(401);
  });

  it('refuses a sign-in at once', async () => {
    const caregiver = await createCaregiver(server);

    await deleteAccount(caregiver).expect(202);

    await server.anonymous
      .post('/auth/login')
      .send({ email: caregiver.account.email, password: PASSWORD })
      .expect(401);
  });

  it('frees the email for a new account, which survives the purge', async () => {
    const caregiver = await createCaregiver(server);
    await deleteAccount(caregiver).expect(202);

    const { client } = await createCaregiver(server, { email: caregiver.account.email });
    await server.runDueWork();

    await client.get('/account').expect(200);
  });

  it('unpairs a device that has no other caregiver', async () => {
    const { owner, device } = await createPairedDevice(server);
    const nextOwner = await createCaregiver(server);

    await deleteAccount(owner).expect(202);

    await nextOwner.client.post('/devices').send(buildClaim(device)).expect(201);
  });

  it('changes nothing for the owner of a device that has members', async () => {
    const { owner } = await createPairedDevice(server);
    const { body: sharedDevice } = await owner.client
      .post('/devices')
      .send(buildClaim(await registerPendant(server)));
    await addMember(server, { owner, device: sharedDevice });

    const response = await deleteAccount(owner).expect(409);

    expect(response.body.error.code).toBe('ownership_transfer_required');
    expect((await owner.client.get('/devices')).body.items).toHaveLength(2);
  });

  it('removes a member from the caregiver list at once', async () => {
    const paired = await createPairedDevice(server);

    await deleteAccount(await addMember(server, paired)).expect(202);

    const response = await paired.owner.client.get(`/devices/${paired.device.id}/members`);
    expect(response.body.items).toMatchObject([{ role: 'owner' }]);
  });

  it('stops pushes at once', async () => {
    const paired = await createPairedDevice(server);
    const member = await addMember(server, paired);
    await deleteAccount(member).expect(202);

    await sendMessages(server, paired.device, { type: 'sos' });

    expect(await getPushes(server, member)).toEqual([]);
  });

  it('keeps an alert that it acknowledged, without its name', async () => {
    const paired = await createPairedDevice(server);
    const member = await addMember(server, paired);
    await sendMessages(server, paired.device, { type: 'sos' });
    const [alert] = await getAlerts(paired);
    await member.client.post(`/alerts/${alert!.id}/ack`).expect(200);

    await deleteAccount(member).expect(202);
    await server.runDueWork();

    expect(await getAlerts(paired)).toMatchObject([
      { state: 'acknowledged', ackBy: null, ackByName: null },
    ]);
  });

  it('leaves a device with an owner when it races with a transfer to the account', async () => {
    const { owner, device } = await createPairedDevice(server);
    const member = await addMember(server, { owner, device });

    await Promise.all([
      deleteAccount(member),
      owner.client.post(`/devices/${device.id}/transfer`).send({ accountId: member.account.id }),
    ]);

    const response = await owner.client.get(`/devices/${device.id}/members`);
    expect(response.body.items[0].role).toBe('owner');
  });
});
