import { FakePushSender } from '@nearwell/dev/server/FakePushSender';
import { describe, expect, it } from 'vitest';

import { getMembershipPath, listMemberships } from './support';
import { addMember, createCaregiver, createPairedDevice, PASSWORD } from '../../support/factories';
import type { Caregiver, PairedDevice } from '../../support/factories';
import { sendMessages } from '../../support/gateway';
import { getLatestState } from '../../support/queries';
import { getAutoAnswerPhones } from '../../support/settings';
import { startTestServer } from '../support/testServer';

const iosSender = new FakePushSender();
const server = await startTestServer({ pushSenders: { ios: iosSender } });

const MEMBER_PHONE = '+34633000001';
const DOCTOR_PHONE = '+34633000002';

async function createSharedDevice() {
  const paired = await createPairedDevice(server);
  const member = await addMember(server, paired, { phone: MEMBER_PHONE });
  return { paired, member, memberPath: await getMembershipPath(paired, member) };
}

function transferOwnership({ owner, device }: PairedDevice, { account }: Caregiver) {
  return owner.client.post(`/devices/${device.id}/transfer`).send({ accountId: account.id });
}

async function putAutoAnswerPhones({ owner, device }: PairedDevice, phones: string[]) {
  const items = phones.map((phone) => ({ phone }));
  await owner.client.put(`/devices/${device.id}/auto-answer-numbers`).send({ items }).expect(200);
}

describe('the caregiver list', () => {
  it('has the owner, then members, then invites', async () => {
    const { paired, member } = await createSharedDevice();
    await paired.owner.client
      .post(`/devices/${paired.device.id}/members`)
      .send({ email: 'ana@example.com' });

    await transferOwnership(paired, member).expect(200);

    expect(await listMemberships(paired)).toMatchObject([
      { status: 'active', role: 'owner', displayName: 'Marc' },
      { status: 'active', role: 'member', displayName: 'Laura' },
      { status: 'invited', invitedEmail: 'ana@example.com' },
    ]);
  });

  it('shows that a caregiver on a platform without a sender receives no pushes', async () => {
    const { paired, member } = await createSharedDevice();

    await member.client.post('/push-tokens').send({ token: member.pushToken, platform: 'android' });

    expect(await listMemberships(paired)).toMatchObject([
      { receivesPushes: true },
      { receivesPushes: false },
    ]);
  });

  it('shows that a signed-out caregiver receives no pushes', async () => {
    const { paired, member } = await createSharedDevice();

    await member.client.post('/auth/logout').expect(204);

    expect(await listMemberships(paired)).toMatchObject([
      { receivesPushes: true },
      { receivesPushes: false },
    ]);
  });
});

describe('removing a caregiver', () => {
  it('stops their pushes at once', async () => {
    const { paired, memberPath } = await createSharedDevice();
    await paired.owner.client.delete(memberPath).expect(204);

    await sendMessages(server, paired.device, { type: 'sos' });
    await server.runDueWork();

    expect(iosSender.sentPushes).toMatchObject([{ token: paired.owner.pushToken }]);
  });

  it('lets a member leave', async () => {
    const { member, memberPath } = await createSharedDevice();

    await member.client.delete(memberPath).expect(204);

    expect((await member.client.get('/devices')).body.items).toEqual([]);
  });

  it.each(['toLowerCase', 'toUpperCase'] as const)(
    'does not let the owner leave, with the id %s',
    async (convertCase) => {
      const paired = await createPairedDevice(server);
      const ownerPath = await getMembershipPath(paired, paired.owner);

      const response = await paired.owner.client.delete(ownerPath[convertCase]()).expect(409);

      expect(response.body.error.code).toBe('ownership_transfer_required');
    },
  );

  it('removes the auto-answer number added for them, whatever their profile now says', async () => {
    const { paired, member, memberPath } = await createSharedDevice();
    await putAutoAnswerPhones(paired, [MEMBER_PHONE]);
    await member.client.patch('/account').send({ phone: null }).expect(200);
    await putAutoAnswerPhones(paired, [DOCTOR_PHONE, MEMBER_PHONE]);
    await member.client.patch('/account').send({ phone: DOCTOR_PHONE }).expect(200);

    await paired.owner.client.delete(memberPath).expect(204);

    expect(await getAutoAnswerPhones(paired)).toEqual([DOCTOR_PHONE]);
  });

  it('removes their auto-answer number that was added before they joined', async () => {
    const paired = await createPairedDevice(server);
    await putAutoAnswerPhones(paired, [MEMBER_PHONE]);
    const member = await addMember(server, paired, { phone: MEMBER_PHONE });

    await paired.owner.client.delete(await getMembershipPath(paired, member)).expect(204);

    expect(await getAutoAnswerPhones(paired)).toEqual([]);
  });

  it.each([
    {
      title: 'raises configVersion when a number goes with them',
      phone: MEMBER_PHONE,
      expected: 3,
    },
    {
      title: 'keeps configVersion when no number goes with them',
      phone: DOCTOR_PHONE,
      expected: 2,
    },
  ])('$title', async ({ phone, expected }) => {
    const { paired, memberPath } = await createSharedDevice();
    await putAutoAnswerPhones(paired, [phone]);

    await paired.owner.client.delete(memberPath).expect(204);

    expect((await getLatestState(paired)).device.configVersion).toBe(expected);
  });
});

describe('transferring ownership', () => {
  it('makes the previous owner a member', async () => {
    const { paired, member } = await createSharedDevice();

    const response = await transferOwnership(paired, member).expect(200);

    expect(response.body).toMatchObject({ ownerId: member.account.id, role: 'member' });
  });

  it('lets the previous owner delete their account', async () => {
    const { paired, member } = await createSharedDevice();

    await transferOwnership(paired, member).expect(200);

    await paired.owner.client.post('/account/deletion').send({ password: PASSWORD }).expect(202);
  });

  it('refuses an account that is not a caregiver, and keeps the owner', async () => {
    const paired = await createPairedDevice(server);

    await transferOwnership(paired, await createCaregiver(server)).expect(404);

    expect((await getLatestState(paired)).device.role).toBe('owner');
  });

  it('lets exactly one of two concurrent transfers win', async () => {
    const paired = await createPairedDevice(server);
    const members = [await addMember(server, paired), await addMember(server, paired)];

    const responses = await Promise.all(members.map((member) => transferOwnership(paired, member)));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 403]);
  });
});
