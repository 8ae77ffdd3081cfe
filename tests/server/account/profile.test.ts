import { describe, expect, it } from 'vitest';

import { createCaregiver } from '../../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('updating the profile', () => {
  it('changes only the fields that are given', async () => {
    const { client, account } = await createCaregiver(server);

    await client.patch('/account').send({ displayName: ' Laura Vidal ' }).expect(200);

    expect((await client.get('/account')).body).toEqual({ ...account, displayName: 'Laura Vidal' });
  });

  it.each([
    { phone: '+34 600 11 22 33', expected: '+34600112233' },
    { phone: '\u202a0034 (600) 112-233\u202c', expected: '+34600112233' },
    { phone: ' ', expected: null },
    { phone: null, expected: null },
  ])('stores the phone $phone as $expected', async ({ phone, expected }) => {
    const { client } = await createCaregiver(server);

    const response = await client.patch('/account').send({ phone }).expect(200);

    expect(response.body.phone).toBe(expected);
  });

  it('ignores fields that are not part of the profile', async () => {
    const { client, account } = await createCaregiver(server);

    const response = await client.patch('/account').send({ email: 'other@example.com' });

    expect(response.body).toEqual(account);
  });
});
