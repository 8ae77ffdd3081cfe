import { describe, expect, it } from 'vitest';

import { ROUTE_TABLE } from '../access/routeTable';
import { createFixture, resolveRoute } from '../access/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const fixture = await createFixture(server);

/** Sends the valid input of `route` with `overrides`, as the owner. */
async function sendInput(route: string, overrides: object) {
  const input = await ROUTE_TABLE.find((entry) => entry.route === route)!.buildInput!(fixture);
  const { method, path } = await resolveRoute(fixture, route);
  return fixture.owner.client[method](path).send({ ...input, ...overrides });
}

describe.each([
  { route: 'POST /auth/signup', field: 'displayName', maxLength: 60, code: 'name_too_long' },
  { route: 'POST /auth/signup', field: 'password', maxLength: 72, code: 'password_too_long' },
  {
    route: 'POST /auth/reset/confirm',
    field: 'password',
    maxLength: 72,
    code: 'password_too_long',
  },
  { route: 'PATCH /account', field: 'displayName', maxLength: 60, code: 'name_too_long' },
  { route: 'POST /devices', field: 'wearerName', maxLength: 60, code: 'name_too_long' },
  { route: 'PATCH /devices/:deviceId', field: 'wearerName', maxLength: 60, code: 'name_too_long' },
  {
    route: 'PATCH /devices/:deviceId',
    field: 'emergencyNotes',
    maxLength: 500,
    code: 'notes_too_long',
  },
  {
    route: 'POST /devices/:deviceId/zones',
    field: 'name',
    maxLength: 40,
    code: 'zone_name_too_long',
  },
])('$field of $route', ({ route, field, maxLength, code }) => {
  it(`accepts ${maxLength} characters`, async () => {
    const response = await sendInput(route, { [field]: 'a'.repeat(maxLength) });

    expect(response.ok).toBe(true);
  });

  it('names the field and its limit for one character more', async () => {
    const response = await sendInput(route, { [field]: 'a'.repeat(maxLength + 1) });

    expect(response.body.error).toEqual({
      code: 'invalid_input',
      message: expect.stringContaining(`${field}: must have at most ${maxLength}`),
      fields: { [field]: code },
    });
  });
});

describe('a password', () => {
  it.each([
    { title: '7 characters', password: 'a'.repeat(7), code: 'password_too_short' },
    { title: '37 characters of 2 bytes', password: 'ñ'.repeat(37), code: 'password_too_long' },
  ])('cannot be $title', async ({ password, code }) => {
    const response = await sendInput('POST /auth/signup', { password });

    expect(response.body.error.fields).toEqual({ password: code });
  });
});

describe.each([
  {
    title: "a caregiver's body",
    maxBytes: 64 * 1024,
    createRequest: () => fixture.owner.client.patch('/account'),
  },
  {
    title: "the gateway's body",
    maxBytes: 1024 * 1024,
    createRequest: () => server.gateway.post('/gateway/messages'),
  },
])('$title', ({ maxBytes, createRequest }) => {
  it(`can have ${maxBytes} bytes`, async () => {
    await createRequest().type('json').send('{}'.padEnd(maxBytes)).expect(200);
  });

  it('is refused with its limit for one byte more', async () => {
    const response = await createRequest()
      .type('json')
      .send('{}'.padEnd(maxBytes + 1))
      .expect(413);

    expect(response.body.error.message).toBe(`body must be at most ${maxBytes} bytes`);
  });

  it('is refused when it is not JSON', async () => {
    const response = await createRequest().type('json').send('{"displayName":').expect(400);

    expect(response.body.error.code).toBe('invalid_input');
  });

  it('causes no server error when it is nested as deeply as its size allows', async () => {
    const body = '['.repeat(maxBytes / 2) + ']'.repeat(maxBytes / 2);

    const response = await createRequest().type('json').send(body);

    expect(response.status).toBeLessThan(500);
  });
});

describe('a gateway batch', () => {
  it.each([
    { messageCount: 1000, status: 200 },
    { messageCount: 1001, status: 413 },
  ])('of $messageCount messages is answered with $status', async ({ messageCount, status }) => {
    const messages = Array(messageCount).fill({ imei: fixture.device.imei, type: 'heartbeat' });

    await server.gateway.post('/gateway/messages').send(messages).expect(status);
  });
});

describe('an auto-answer list', () => {
  it('can be as long as the body limit allows', async () => {
    const items = Array.from({ length: 2500 }, (_, index) => ({
      phone: `+${34_600_000_000 + index}`,
    }));

    const response = await sendInput('PUT /devices/:deviceId/auto-answer-numbers', { items });

    expect(response.body.items).toHaveLength(2500);
  });
});
