import { findLatestCode } from '@nearwell/dev/server/InMemoryMailer';
import { addMs, DAY_MS, membershipSchema } from '@nearwell/shared';
import { describe, expect, it, vi } from 'vitest';

import { listMemberships } from './support';
import { addMember, createCaregiver, createPairedDevice } from '../../support/factories';
import type { Caregiver, PairedDevice } from '../../support/factories';
import { countStatuses, getWrongCode, sendConcurrently } from '../auth/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function sendInvite({ owner, device }: PairedDevice, email: string) {
  return owner.client.post(`/devices/${device.id}/members`).send({ email });
}

function acceptInvite({ client }: Caregiver, code: string) {
  return client.post('/invites/accept').send({ code });
}

async function createInvite(existingInvitee?: Caregiver) {
  const paired = await createPairedDevice(server);
  const invitee = existingInvitee ?? (await createCaregiver(server));
  const { email } = invitee.account;
  const invite = membershipSchema.parse((await sendInvite(paired, email).expect(201)).body);
  return { paired, invitee, email, invite, code: findLatestCode(server.mailer.sentEmails, email) };
}

function failNextEmail() {
  vi.spyOn(server.mailer, 'sendEmail').mockRejectedValueOnce(new Error('Connection refused'));
}

describe('inviting a caregiver', () => {
  it('returns an invite for the normalized email that lasts 7 days', async () => {
    const response = await sendInvite(await createPairedDevice(server), ' Ana@Example.com ');

    expect(response.body).toMatchObject({
      status: 'invited',
      invitedEmail: 'ana@example.com',
      inviteExpiresAt: addMs(server.clock.now(), 7 * DAY_MS).toISOString(),
    });
  });

  it('does not reveal that the address has an account', async () => {
    const { invite } = await createInvite();

    expect(invite).toMatchObject({ accountId: null, displayName: null, phone: null });
  });

  it('writes the email in the language of the request', async () => {
    await sendInvite(await createPairedDevice(server), 'ana@example.com').set(
      'Accept-Language',
      'es-ES',
    );

    expect(server.mailer.sentEmails.at(-1)?.text).toContain(
      'Laura te ha invitado a ayudar a cuidar de Carmen.',
    );
  });

  it('puts the code before a name that looks like one', async () => {
    const paired = await createPairedDevice(server, { wearerName: 'Code 00000000' });
    const invitee = await createCaregiver(server);

    await sendInvite(paired, invitee.account.email);

    await acceptInvite(
      invitee,
      findLatestCode(server.mailer.sentEmails, invitee.account.email),
    ).expect(200);
  });

  it('refuses the email of a caregiver', async () => {
    const paired = await createPairedDevice(server);
    const member = await addMember(server, paired);

    const response = await sendInvite(paired, member.account.email).expect(409);

    expect(response.body.error.code).toBe('already_member');
  });

  it('replaces the code when the invite is resent', async () => {
    const { paired, invitee, email, code } = await createInvite();

    await sendInvite(paired, email).expect(201);

    await acceptInvite(invitee, code).expect(400);
    await acceptInvite(invitee, findLatestCode(server.mailer.sentEmails, email)).expect(200);
  });

  it('stores no invite when the email fails', async () => {
    const paired = await createPairedDevice(server);
    failNextEmail();

    const response = await sendInvite(paired, 'ana@example.com').expect(502);

    expect(response.body.error.code).toBe('mail_failed');
    expect(await listMemberships(paired)).toMatchObject([{ role: 'owner' }]);
  });

  it('keeps the previous code valid when resending fails', async () => {
    const { paired, invitee, email, code } = await createInvite();
    failNextEmail();

    await sendInvite(paired, email).expect(502);

    await acceptInvite(invitee, code).expect(200);
  });

  it('sends 20 invites an hour, not counting a failed email', async () => {
    const paired = await createPairedDevice(server);
    failNextEmail();
    await sendInvite(paired, 'ana@example.com').expect(502);

    const responses = await sendConcurrently(21, (index) =>
      sendInvite(paired, `guest${index}@example.com`),
    );

    expect(countStatuses(responses)).toEqual({ 201: 20, 429: 1 });
  });
});

describe('accepting an invite', () => {
  it('makes the account a member', async () => {
    const { paired, invitee, code } = await createInvite();

    const response = await acceptInvite(invitee, code).expect(200);

    expect(response.body).toMatchObject({ id: paired.device.id, role: 'member' });
  });

  it('accepts a code typed with spaces and a dash', async () => {
    const { invitee, code } = await createInvite();

    await acceptInvite(invitee, ` ${code.slice(0, 4)} - ${code.slice(4)} `).expect(200);
  });

  it('refuses an account with another email', async () => {
    const { code } = await createInvite();

    const response = await acceptInvite(await createCaregiver(server), code).expect(400);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('uses a code once, even for concurrent requests', async () => {
    const { invitee, code } = await createInvite();

    const responses = await sendConcurrently(3, () => acceptInvite(invitee, code));

    expect(countStatuses(responses)).toEqual({ 200: 1, 400: 2 });
  });

  it.each([
    { ageMs: 7 * DAY_MS - 1, status: 200 },
    { ageMs: 7 * DAY_MS, status: 400 },
  ])('answers $status for a code that is $ageMs ms old', async ({ ageMs, status }) => {
    const { invitee, code } = await createInvite();

    server.clock.advance(ageMs);

    await acceptInvite(invitee, code).expect(status);
  });

  it.each([
    { attemptCount: 4, status: 200 },
    { attemptCount: 5, status: 400 },
  ])(
    'answers $status after $attemptCount concurrent wrong codes',
    async ({ attemptCount, status }) => {
      const { invitee, code } = await createInvite();

      await sendConcurrently(attemptCount, () => acceptInvite(invitee, getWrongCode(code)));

      await acceptInvite(invitee, code).expect(status);
    },
  );

  it('stops listing an invite that wrong codes have voided', async () => {
    const { paired, invitee, code } = await createInvite();

    await sendConcurrently(5, () => acceptInvite(invitee, getWrongCode(code)));

    expect(await listMemberships(paired)).toMatchObject([{ role: 'owner' }]);
  });

  it("does not count one invite's code as a wrong attempt on another", async () => {
    const { invitee, code } = await createInvite();

    for (let inviteIndex = 0; inviteIndex < 5; inviteIndex += 1) {
      await acceptInvite(invitee, (await createInvite(invitee)).code).expect(200);
    }

    await acceptInvite(invitee, code).expect(200);
  });

  it('refuses a revoked invite', async () => {
    const { paired, invitee, invite, code } = await createInvite();

    await paired.owner.client
      .delete(`/devices/${paired.device.id}/members/${invite.id}`)
      .expect(204);

    await acceptInvite(invitee, code).expect(400);
  });
});
