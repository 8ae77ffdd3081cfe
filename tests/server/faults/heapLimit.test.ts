import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { createTemporaryDatabase } from '@nearwell/dev/server/databases';
import type { Response, Test } from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';

import { connectToDevServer } from '../../support/backend';
import { buildClaim, createPairedDevice, PASSWORD } from '../../support/factories';
import { buildImage, uploadPhoto } from '../settings/support';

const HEAP_LIMIT_MB = 256;
const LARGER_THAN_HEAP = Buffer.alloc((HEAP_LIMIT_MB + 1) * 1024 * 1024, ' ');
/** Almost fills the 64 KB body. */
const LONG_TEXT = 'a'.repeat(65_000);

const database = await createTemporaryDatabase();
const child = fork(join(import.meta.dirname, 'heapLimitedServer.ts'), [database.url], {
  execArgv: ['--import', 'tsx', `--max-old-space-size=${HEAP_LIMIT_MB}`],
});
afterAll(async () => {
  child.kill('SIGKILL');
  await database.drop();
});
const [port] = await once(child, 'message', { signal: AbortSignal.timeout(120_000) });
const server = connectToDevServer(`http://127.0.0.1:${Number(port)}`);
const paired = await createPairedDevice(server);
const { client } = paired.owner;
const devicePath = `/devices/${paired.device.id}`;

/** superagent would otherwise serialize the Buffer as JSON. */
function sendRawJson(request: Test, body: Buffer) {
  return request
    .type('json')
    .serialize((data) => data)
    .send(body);
}

function postFromIpAddress(addressIndex: number, path: string, body: object) {
  return server.anonymous
    .post(path)
    .set('X-Forwarded-For', `198.51.100.${addressIndex}`)
    .send(body);
}

function expectTooLarge(response: Response, limit: string) {
  expect(response.body.error).toEqual({
    code: 'payload_too_large',
    message: expect.stringContaining(`at most ${limit}`),
  });
}

describe(`a server with a ${HEAP_LIMIT_MB} MB heap`, { timeout: 120_000 }, () => {
  describe.each([
    { sender: 'a caregiver', limit: '65536 bytes', createRequest: () => client.patch('/account') },
    {
      sender: 'the gateway',
      limit: '1048576 bytes',
      createRequest: () => server.gateway.post('/gateway/messages'),
    },
  ])('refuses from $sender', ({ limit, createRequest }) => {
    it('a body that is larger than the heap', async () => {
      expectTooLarge(await sendRawJson(createRequest(), LARGER_THAN_HEAP), limit);
    });

    it('a compressed body that expands beyond the heap', async () => {
      const request = createRequest().set('Content-Encoding', 'gzip');

      expectTooLarge(await sendRawJson(request, gzipSync(LARGER_THAN_HEAP)), limit);
    });
  });

  it('refuses a batch of 300,000 empty messages', async () => {
    const response = await server.gateway.post('/gateway/messages').send(Array(300_000).fill({}));

    expectTooLarge(response, '1000 messages');
  });

  it('refuses a photo that is larger than the heap', async () => {
    expectTooLarge(await uploadPhoto(paired, LARGER_THAN_HEAP), '10485760 bytes');
  });

  it('refuses a photo whose pixels would exceed the heap', async () => {
    const upload = await buildImage(10_000, 10_000).jpeg().toBuffer();

    expectTooLarge(await uploadPhoto(paired, upload), '50000000 pixels');
  });

  it.each([
    {
      field: 'password',
      code: 'password_too_long',
      createRequest: () => client.post('/auth/signup'),
    },
    { field: 'displayName', code: 'name_too_long', createRequest: () => client.patch('/account') },
    { field: 'wearerName', code: 'name_too_long', createRequest: () => client.patch(devicePath) },
    {
      field: 'emergencyNotes',
      code: 'notes_too_long',
      createRequest: () => client.patch(devicePath),
    },
    {
      field: 'name',
      code: 'zone_name_too_long',
      createRequest: () => client.post(`${devicePath}/zones`),
    },
  ])('refuses 65,000 characters as $field', async ({ field, code, createRequest }) => {
    const response = await createRequest().send({ [field]: LONG_TEXT });

    expect(response.body.error.fields).toMatchObject({ [field]: code });
  });

  it.each([
    {
      limit: 'failed sign-ins per email and IP address',
      maxCount: 10,
      sendRequest: () =>
        postFromIpAddress(1, '/auth/login', { email: 'a@example.com', password: 'incorrect' }),
    },
    {
      limit: 'failed sign-ins per IP address',
      maxCount: 100,
      sendRequest: (index: number) =>
        postFromIpAddress(2, '/auth/login', {
          email: `${index}@example.com`,
          password: 'incorrect',
        }),
    },
    {
      limit: 'sign-ups per IP address',
      maxCount: 100,
      sendRequest: (index: number) =>
        postFromIpAddress(3, '/auth/signup', {
          email: `new${index}@example.com`,
          password: PASSWORD,
        }),
    },
    {
      limit: 'reset emails per email and IP address',
      maxCount: 5,
      sendRequest: () => postFromIpAddress(4, '/auth/reset', { email: 'b@example.com' }),
    },
    {
      limit: 'reset emails per email',
      maxCount: 20,
      sendRequest: (index: number) =>
        postFromIpAddress(100 + index, '/auth/reset', { email: 'c@example.com' }),
    },
    {
      limit: 'invites per account',
      maxCount: 20,
      sendRequest: (index: number) =>
        client.post(`${devicePath}/members`).send({ email: `invitee${index}@example.com` }),
    },
    {
      limit: 'failed claims per account',
      maxCount: 10,
      sendRequest: () =>
        client
          .post('/devices')
          .send(buildClaim({ imei: '356938039999999', simNumber: '+34611999999' })),
    },
  ])('answers 429 after $maxCount $limit', async ({ maxCount, sendRequest }) => {
    const statuses = [];
    for (let index = 0; index <= maxCount; index++)
      statuses.push((await sendRequest(index)).status);

    expect(statuses.indexOf(429)).toBe(maxCount);
  });
});
