import { HOUR_MS, SERVER_TIME_HEADER } from '@nearwell/shared';
import supertest from 'supertest';
import { expect, it } from 'vitest';

import { createPushRecipient, startTestDevServer } from './support';

const server = await startTestDevServer();
const client = supertest(server.url);

it('lists a sent push', async () => {
  const sendPush = await createPushRecipient(server, 'listed');
  await sendPush();

  const { body } = await client.get('/dev/pushes');

  expect(body.items.at(-1)).toEqual({
    token: 'listed',
    priority: expect.any(String),
    title: expect.any(String),
    body: expect.any(String),
    data: { deliveryId: expect.any(String), type: 'test' },
  });
});

it("omits other tokens' pushes from a token's feed", async () => {
  const sendOwnPush = await createPushRecipient(server, 'own');
  const sendOtherPush = await createPushRecipient(server, 'other');
  await sendOwnPush();
  await sendOtherPush();

  const { body } = await client.get('/dev/pushes/own');

  expect(body.items).toMatchObject([{ token: 'own' }]);
});

it('lists a sent email', async () => {
  const email = { to: 'reader@example.com', subject: 'Subject', text: 'Text' };
  await server.mailer.sendEmail(email);

  expect((await client.get('/dev/emails')).body.items).toEqual([email]);
});

it('advances the clock', async () => {
  const startTimeMs = server.clock.now().getTime();

  const { body } = await client.post('/dev/clock/advance').send({ seconds: 3600 });

  expect(Date.parse(body.now)).toBeGreaterThanOrEqual(startTimeMs + HOUR_MS);
});

it('refuses to move the clock backward', async () => {
  const response = await client.post('/dev/clock/advance').send({ seconds: -1 });

  expect(response.status).toBe(400);
});

it('lets the preview read the server time of a caregiver route', async () => {
  const { headers } = await client.get('/devices');

  expect(headers['access-control-expose-headers']).toBe(SERVER_TIME_HEADER);
});

it.each(['/dev/emails', '/dev/pushes', '/gateway/configs'])(
  'lets no web page read %s',
  async (path) => {
    const { headers } = await client.get(path);

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  },
);
