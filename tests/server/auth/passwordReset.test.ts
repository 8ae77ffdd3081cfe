import { findLatestCode } from '@nearwell/dev/server/InMemoryMailer';
import { passwordResets } from '@nearwell/server/db/schema/index';
import { MINUTE_MS } from '@nearwell/shared';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { countStatuses, getWrongCode, sendConcurrently } from './support';
import { createCaregiver, createPairedDevice, PASSWORD } from '../../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const NEW_PASSWORD = 'a different password';

afterEach(() => vi.restoreAllMocks());

function requestReset(email: string, ipAddress = '198.51.100.1') {
  return server.anonymous.post('/auth/reset').set('X-Forwarded-For', ipAddress).send({ email });
}

function confirmReset(email: string, code: string) {
  return server.anonymous.post('/auth/reset/confirm').send({ email, code, password: NEW_PASSWORD });
}

function signIn(email: string, password: string) {
  return server.anonymous.post('/auth/login').send({ email, password });
}

async function createReset() {
  const { owner } = await createPairedDevice(server);
  const { email } = owner.account;
  await requestReset(email).expect(202);
  return { client: owner.client, email, code: findLatestCode(server.mailer.sentEmails, email) };
}

describe('requesting a password reset', () => {
  it('tells an unknown address by email, not in the response, that it has no account', async () => {
    await requestReset('unknown@example.com').expect(202, '');

    expect(server.mailer.sentEmails.at(-1)).toMatchObject({
      to: 'unknown@example.com',
      subject: 'No Nearwell account uses this address',
      text: expect.not.stringMatching(/\d/),
    });
  });

  it('reports a mail failure alike for a known and an unknown address', async () => {
    const { account } = await createCaregiver(server);
    vi.spyOn(server.mailer, 'sendEmail').mockRejectedValue(new Error('Connection refused'));

    const known = await requestReset(account.email).expect(502);
    const unknown = await requestReset('unknown@example.com').expect(502);

    expect(unknown.body).toEqual(known.body);
  });

  it('can be retried after any number of mail failures', async () => {
    const { account } = await createCaregiver(server);
    const sendEmail = vi.spyOn(server.mailer, 'sendEmail').mockRejectedValue(new Error('Timeout'));
    await sendConcurrently(5, () => requestReset(account.email).expect(502));

    sendEmail.mockRestore();

    await requestReset(account.email).expect(202);
  });

  it('writes the email in the most preferred language', async () => {
    const { account } = await createCaregiver(server);

    await requestReset(account.email).set('Accept-Language', 'en;q=0.5, es-MX');

    expect(server.mailer.sentEmails.at(-1)?.subject).toBe('Restablece tu contraseña de Nearwell');
  });

  it('stores the code as a bcrypt hash', async () => {
    await createReset();

    const [reset] = await server.getContext().database.select().from(passwordResets);

    expect(reset?.codeHash).toMatch(/^\$2b\$/);
  });

  it('sends 5 emails an hour to one address from one IP address', async () => {
    const responses = await sendConcurrently(6, () => requestReset('five@example.com'));

    expect(countStatuses(responses)).toEqual({ 202: 5, 429: 1 });
  });

  it('sends 20 emails an hour to one address', async () => {
    const responses = await sendConcurrently(21, (index) =>
      requestReset('twenty@example.com', `203.0.113.${index}`),
    );

    expect(countStatuses(responses)).toEqual({ 202: 20, 429: 1 });
  });

  it('sends 100 emails an hour from one IP address', async () => {
    const responses = await sendConcurrently(101, (index) =>
      requestReset(`bulk${index}@example.com`, '198.51.100.2'),
    );

    expect(countStatuses(responses)).toEqual({ 202: 100, 429: 1 });
  });
});

describe('confirming a password reset', () => {
  it('replaces the password', async () => {
    const { email, code } = await createReset();

    await confirmReset(email, code).expect(204);

    await signIn(email, PASSWORD).expect(401);
    await signIn(email, NEW_PASSWORD).expect(200);
  });

  it('ends every session', async () => {
    const { client, email, code } = await createReset();

    await confirmReset(email, code).expect(204);

    await client.get('/account').expect(401);
  });

  it('refuses a sign-in with the old password that was in progress', async () => {
    const { email, code } = await createReset();
    const { passwordHasher } = server.getContext();
    vi.spyOn(passwordHasher, 'verifyPassword').mockImplementationOnce(async () => {
      await confirmReset(email, code).expect(204);
      return true;
    });

    await signIn(email, PASSWORD).expect(401);
  });

  it('uses a code once, even for concurrent requests', async () => {
    const { email, code } = await createReset();

    const responses = await sendConcurrently(3, () => confirmReset(email, code));

    expect(countStatuses(responses)).toEqual({ 204: 1, 400: 2 });
  });

  it('answers a wrong code and an unknown email alike', async () => {
    const { email, code } = await createReset();

    const wrongCode = await confirmReset(email, getWrongCode(code)).expect(400);
    const unknownEmail = await confirmReset('unknown@example.com', code).expect(400);

    expect(unknownEmail.body).toEqual(wrongCode.body);
  });

  it('refuses a code that a newer one has replaced', async () => {
    const { email, code } = await createReset();

    await requestReset(email).expect(202);

    await confirmReset(email, code).expect(400);
  });

  it.each([
    { ageMs: 30 * MINUTE_MS - 1, status: 204 },
    { ageMs: 30 * MINUTE_MS, status: 400 },
  ])('answers $status for a code that is $ageMs ms old', async ({ ageMs, status }) => {
    const { email, code } = await createReset();

    server.clock.advance(ageMs);

    await confirmReset(email, code).expect(status);
  });

  it.each([
    { attemptCount: 4, status: 204 },
    { attemptCount: 5, status: 400 },
  ])('answers $status after $attemptCount wrong codes', async ({ attemptCount, status }) => {
    const { email, code } = await createReset();

    await sendConcurrently(attemptCount, () => confirmReset(email, getWrongCode(code)));

    await confirmReset(email, code).expect(status);
  });

  it('compares only 5 guesses of a burst with the code', async () => {
    const { email, code } = await createReset();
    const verifyPassword = vi.spyOn(server.getContext().passwordHasher, 'verifyPassword');

    await sendConcurrently(30, () => confirmReset(email, getWrongCode(code)));

    expect(verifyPassword).toHaveBeenCalledTimes(5);
  });

  it('allows one IP address 100 wrong codes', async () => {
    const responses = await sendConcurrently(101, (index) =>
      confirmReset(`guess${index}@example.com`, '00000000').set('X-Forwarded-For', '198.51.100.3'),
    );

    expect(countStatuses(responses)).toEqual({ 400: 100, 429: 1 });
  });
});
