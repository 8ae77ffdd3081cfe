import { sessionSchema } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { countStatuses, sendConcurrently } from './support';
import { createCaregiver, PASSWORD } from '../../support/factories';
import { findTablesContaining } from '../retention/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function signUp(body: object) {
  return server.anonymous.post('/auth/signup').send({ password: PASSWORD, ...body });
}

describe('signing up', () => {
  it('returns a token for the new account', async () => {
    const response = await signUp({ email: 'laura@example.com' }).expect(201);

    const { token, account } = sessionSchema.parse(response.body);
    expect((await server.createClient(token).get('/account')).body).toEqual(account);
  });

  it('normalizes the email and the phone', async () => {
    const response = await signUp({ email: ' Marc@Example.COM ', phone: '0034 (600) 11-22-33' });

    expect(response.body.account).toMatchObject({
      email: 'marc@example.com',
      phone: '+34600112233',
    });
  });

  it("defaults displayName to the email's local part", async () => {
    const response = await signUp({ email: 'rosa.vidal@example.com' });

    expect(response.body.account.displayName).toBe('rosa.vidal');
  });

  it('refuses an email that is in use', async () => {
    const { account } = await createCaregiver(server);

    const response = await signUp({ email: account.email.toUpperCase() }).expect(409);

    expect(response.body.error.code).toBe('email_taken');
  });

  it('creates one account from concurrent requests', async () => {
    const responses = await sendConcurrently(3, () => signUp({ email: 'pau@example.com' }));

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 2 });
  });

  it('stores neither the password nor the token', async () => {
    const { token } = await createCaregiver(server);

    expect(await findTablesContaining(server, [PASSWORD, token])).toEqual([]);
  });

  it('allows 100 sign-ups an hour from one IP address', async () => {
    const responses = await sendConcurrently(101, (index) =>
      signUp({ email: `bulk${index}@example.com` }).set('X-Forwarded-For', '203.0.113.1'),
    );

    expect(countStatuses(responses)).toEqual({ 201: 100, 429: 1 });
  });
});
