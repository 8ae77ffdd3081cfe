import { MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { countRows, RETRY } from './support';
import { createCaregiver, createPairedDevice, PASSWORD } from '../../support/factories';
import type { Caregiver } from '../../support/factories';
import { getPushes } from '../../support/queries';
import { raiseAlert, SOS } from '../alerts/support';
import { listMemberships } from '../members/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createSecondSession({ account }: Caregiver) {
  const response = await server.anonymous
    .post('/auth/login')
    .send({ email: account.email, password: PASSWORD })
    .expect(200);
  return server.createClient(response.body.token);
}

function registerToken(client: Caregiver['client'], token: string) {
  return client.post('/push-tokens').send({ token, platform: 'ios' }).expect(201);
}

describe('POST /push-tokens', () => {
  it('reports a token as deliverable when its platform has a sender', async () => {
    const { client } = await createCaregiver(server);

    const response = await registerToken(client, 'new-token');

    expect(response.body).toEqual({ isDeliverable: true });
  });

  it.each([
    ['token', { token: 'with space', platform: 'ios' }],
    ['platform', { token: 'abc', platform: 'web' }],
  ])('names an invalid %s', async (field, body) => {
    const { client } = await createCaregiver(server);

    const response = await client.post('/push-tokens').send(body).expect(400);

    expect(Object.keys(response.body.error.fields)).toEqual([field]);
  });

  it('moves a token to the session that registers it again', async () => {
    const caregiver = await createCaregiver(server);
    await registerToken(await createSecondSession(caregiver), caregiver.pushToken);

    await caregiver.client.post('/auth/logout').expect(204);

    expect(await countRows(server, 'push_tokens', caregiver)).toBe(1);
  });

  it('keeps undelivered pushes when the same account registers the token again', async () => {
    const paired = await createPairedDevice(server);
    server.pushSender.queueResults(paired.owner.pushToken, RETRY);
    await raiseAlert(server, paired, SOS);

    await registerToken(await createSecondSession(paired.owner), paired.owner.pushToken);
    await server.advanceClock(SECOND_MS);

    expect(await getPushes(server, paired.owner)).toHaveLength(1);
  });

  it('drops undelivered pushes when another account registers the token', async () => {
    const paired = await createPairedDevice(server);
    const otherCaregiver = await createCaregiver(server);
    server.pushSender.queueResults(paired.owner.pushToken, RETRY);
    await raiseAlert(server, paired, SOS);

    await registerToken(otherCaregiver.client, paired.owner.pushToken);
    await server.advanceClock(MINUTE_MS);

    expect(await getPushes(server, paired.owner)).toEqual([]);
  });

  it("removes the oldest of an account's 21 tokens", async () => {
    const caregiver = await createCaregiver(server);
    await server.advanceClock(SECOND_MS);

    for (let index = 0; index < 20; index++)
      await registerToken(caregiver.client, `phone-${index}`);

    expect(await countRows(server, 'push_tokens', caregiver)).toBe(0);
    expect(await countRows(server, 'push_tokens', { pushToken: 'phone-0' })).toBe(1);
  });
});

describe('a token with isPermitted false', () => {
  async function createBlockedOwner(rotatedToken?: string) {
    const paired = await createPairedDevice(server);
    await server.advanceClock(SECOND_MS);
    const registration = {
      token: rotatedToken ?? paired.owner.pushToken,
      platform: 'ios',
      isPermitted: false,
    };
    await paired.owner.client.post('/push-tokens').send(registration).expect(201);
    return paired;
  }

  it('is listed as not receiving pushes', async () => {
    const paired = await createBlockedOwner();

    expect(await listMemberships(paired)).toMatchObject([{ receivesPushes: false }]);
  });

  it("overrides the session's earlier token in that list", async () => {
    const paired = await createBlockedOwner('rotated-token');

    expect(await listMemberships(paired)).toMatchObject([{ receivesPushes: false }]);
  });

  it('adds no "sent" event to the timeline', async () => {
    const paired = await createBlockedOwner();

    const { events } = await raiseAlert(server, paired, SOS);

    expect(events).toMatchObject([{ type: 'raised' }]);
  });

  it('is still sent an SOS', async () => {
    const paired = await createBlockedOwner();

    await raiseAlert(server, paired, SOS);

    expect(await getPushes(server, paired.owner)).toHaveLength(1);
  });
});

describe('POST /account/test-notification', () => {
  it('sends a high-priority push', async () => {
    const caregiver = await createCaregiver(server);

    await caregiver.client.post('/account/test-notification').expect(202);

    expect(await getPushes(server, caregiver)).toMatchObject([
      { priority: 'high', title: 'Test notification', data: { type: 'test' } },
    ]);
  });

  it('does not sound the alarm 5 min after the request', async () => {
    const caregiver = await createCaregiver(server);
    server.pushSender.queueResults(caregiver.pushToken, RETRY);
    await caregiver.client.post('/account/test-notification').expect(202);
    await server.runDueWork();

    await server.advanceClock(5 * MINUTE_MS);

    expect(await getPushes(server, caregiver)).toEqual([]);
  });

  it('answers 429 to the 21st request in an hour', async () => {
    const { client } = await createCaregiver(server);
    for (let index = 0; index < 20; index++)
      await client.post('/account/test-notification').expect(202);

    const response = await client.post('/account/test-notification');

    expect(response.status).toBe(429);
  });

  it('answers 409 when the account has no token', async () => {
    const caregiver = await createCaregiver(server);
    await caregiver.client.post('/auth/logout').expect(204);
    const client = await createSecondSession(caregiver);

    const response = await client.post('/account/test-notification').expect(409);

    expect(response.body.error.code).toBe('push_token_missing');
  });
});
