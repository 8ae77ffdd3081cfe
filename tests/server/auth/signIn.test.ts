import { DAY_MS, SECOND_MS, sessionSchema } from '@nearwell/shared';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { countStatuses, sendConcurrently } from './support';
import { createCaregiver, PASSWORD } from '../../support/factories';
import { findTablesContaining } from '../retention/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { passwordHasher } = server.getContext();

afterEach(() => vi.restoreAllMocks());

function signIn(email: string, password: string, ipAddress = '198.51.100.1') {
  return server.anonymous
    .post('/auth/login')
    .set('X-Forwarded-For', ipAddress)
    .send({ email, password });
}

async function createAccountEmail() {
  return (await createCaregiver(server)).account.email;
}

describe('signing in', () => {
  it('accepts the email in any case and with outer spaces', async () => {
    const { account } = await createCaregiver(server);

    const response = await signIn(` ${account.email.toUpperCase()} `, PASSWORD).expect(200);

    expect(sessionSchema.parse(response.body).account).toEqual(account);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const wrongPassword = await signIn(await createAccountEmail(), 'wrong').expect(401);
    const unknownEmail = await signIn('unknown@example.com', 'wrong').expect(401);

    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  it('runs bcrypt for an unknown email too', async () => {
    const hashPassword = vi.spyOn(passwordHasher, 'hashPassword');

    await signIn('unknown@example.com', PASSWORD).expect(401);

    expect(hashPassword).toHaveBeenCalledOnce();
  });

  it('admits 20 concurrent correct sign-ins to one account', async () => {
    const email = await createAccountEmail();

    const responses = await sendConcurrently(20, () => signIn(email, PASSWORD));

    expect(countStatuses(responses)).toEqual({ 200: 20 });
  });
});

describe('the limits on failed sign-ins', () => {
  // Each test starts in a window of its own.
  afterEach(() => server.clock.advance(DAY_MS + SECOND_MS));

  function failSignIns(email: string, attemptCount: number) {
    return sendConcurrently(attemptCount, () => signIn(email, 'wrong'));
  }

  it('reveals the result of only 10 guesses of a burst', async () => {
    const responses = await failSignIns(await createAccountEmail(), 40);

    expect(countStatuses(responses)).toEqual({ 401: 10, 429: 30 });
  });

  it('refuses a correct guess that was in progress when the limit was reached', async () => {
    const email = await createAccountEmail();
    vi.spyOn(passwordHasher, 'verifyPassword').mockImplementationOnce(async () => {
      await failSignIns(email, 10);
      return true;
    });

    await signIn(email, PASSWORD).expect(429);
  });

  it('refuses the correct password for exactly Retry-After seconds', async () => {
    const email = await createAccountEmail();
    await failSignIns(email, 10);
    const response = await signIn(email, PASSWORD).expect(429);

    server.clock.advance((Number(response.get('Retry-After')) - 1) * SECOND_MS);
    await signIn(email, PASSWORD).expect(429);

    server.clock.advance(SECOND_MS);
    await signIn(email, PASSWORD).expect(200);
  });

  it('does not lock the account out on another IP address', async () => {
    const email = await createAccountEmail();

    await failSignIns(email, 10);

    await signIn(email, PASSWORD, '198.51.100.2').expect(200);
  });

  it('allows one IP address 100 failures, not counting a success', async () => {
    await signIn(await createAccountEmail(), PASSWORD).expect(200);

    const responses = await sendConcurrently(101, (index) =>
      signIn(`guess${index}@example.com`, 'wrong'),
    );

    expect(countStatuses(responses)).toEqual({ 401: 100, 429: 1 });
  });

  it('stores neither the email nor the IP address', async () => {
    await signIn('private@example.com', 'wrong', '198.51.100.77').expect(401);

    expect(await findTablesContaining(server, ['private@example.com', '198.51.100.77'])).toEqual(
      [],
    );
  });
});

describe('a session', () => {
  it('ends on sign-out, while other sessions continue', async () => {
    const { client, account } = await createCaregiver(server);
    const { body: otherSession } = await signIn(account.email, PASSWORD);

    await client.post('/auth/logout').expect(204);

    await client.get('/account').expect(401);
    await server.createClient(otherSession.token).get('/account').expect(200);
  });

  it('takes its push token with it', async () => {
    const { client, pushToken } = await createCaregiver(server);

    await client.post('/auth/logout').expect(204);

    expect(await findTablesContaining(server, [pushToken])).toEqual([]);
  });

  it('ends after 365 days unused', async () => {
    const { client } = await createCaregiver(server);

    server.clock.advance(365 * DAY_MS);

    await client.get('/account').expect(401);
  });

  it('is extended by use', async () => {
    const { client } = await createCaregiver(server);
    await server.advanceClock(364 * DAY_MS);
    await client.get('/account').expect(200);

    await server.advanceClock(364 * DAY_MS);

    await client.get('/account').expect(200);
  });
});
