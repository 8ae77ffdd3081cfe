import { createApnsSender } from '@nearwell/server/services/apnsSender';
import { describe, expect, it, onTestFinished } from 'vitest';

import { startApnsMock } from './support/apnsMock';
import { apnsKey, trustCertificate } from './support/credentials';
import { decodeJwt, NOW, SOS_PUSH } from './support/senderFixtures';

trustCertificate();

async function createSenderWithMock() {
  const apns = await startApnsMock();
  const sender = createApnsSender({
    url: apns.url,
    key: Buffer.from(apnsKey),
    keyId: 'KEY1234567',
    teamId: 'TEAM123456',
    bundleId: 'com.example.nearwell',
  });
  onTestFinished(sender.close);
  return { apns, sender };
}

describe('the request', () => {
  it('carries an SOS as a time-sensitive alert with the alarm sound', async () => {
    const { apns, sender } = await createSenderWithMock();

    expect(await sender.sendPush(SOS_PUSH)).toEqual({ status: 'sent' });

    expect(apns.requests[0]!.payload).toEqual({
      aps: {
        alert: { title: 'Carmen pressed SOS', body: 'At Home.' },
        sound: 'sos.wav',
        'interruption-level': 'time-sensitive',
        'thread-id': 'device-1',
      },
      body: SOS_PUSH.data,
    });
  });

  it('has the priority, topic, collapse id and expiration headers', async () => {
    const { apns, sender } = await createSenderWithMock();

    await sender.sendPush(SOS_PUSH);

    expect(apns.requests[0]!.headers).toMatchObject({
      ':method': 'POST',
      ':path': '/3/device/a1b2c3',
      'apns-push-type': 'alert',
      'apns-priority': '10',
      'apns-topic': 'com.example.nearwell',
      'apns-collapse-id': 'alert-1',
      'apns-expiration': String(Date.parse('2027-03-02T09:00:00Z') / 1000),
    });
  });

  it('is authorized by an ES256 token of the team', async () => {
    const { apns, sender } = await createSenderWithMock();

    await sender.sendPush(SOS_PUSH);

    const jwt = apns.requests[0]!.headers.authorization!.replace('bearer ', '');
    expect(decodeJwt(jwt)).toMatchObject({
      header: { alg: 'ES256', kid: 'KEY1234567' },
      claims: { iss: 'TEAM123456' },
    });
  });

  it.each([
    ['high', 'critical', { critical: 1, name: 'sos.wav', volume: 1 }],
    ['normal', 'active', 'default'],
  ] as const)(
    'at %s priority has the level "%s" where critical alerts are allowed',
    async (priority, level, sound) => {
      const { apns, sender } = await createSenderWithMock();

      await sender.sendPush({ ...SOS_PUSH, priority, allowsCriticalAlerts: true });

      expect(apns.requests[0]!.payload).toMatchObject({
        aps: { 'interruption-level': level, sound },
      });
    },
  );

  it('escapes the token in its path', async () => {
    const { apns, sender } = await createSenderWithMock();

    await sender.sendPush({ ...SOS_PUSH, token: '../a?b' });

    expect(apns.requests[0]!.headers[':path']).toBe('/3/device/..%2Fa%3Fb');
  });
});

describe('the result', () => {
  it.each([
    [400, 'BadDeviceToken', 'unregistered'],
    [400, 'DeviceTokenNotForTopic', 'unregistered'],
    [400, 'BadTopic', 'rejected'],
    [400, 'IdleTimeout', 'retry'],
    [403, 'InvalidProviderToken', 'rejected'],
    [413, 'PayloadTooLarge', 'rejected'],
    [429, 'TooManyProviderTokenUpdates', 'rejected'],
    [429, 'TooManyRequests', 'retry'],
    [500, 'InternalServerError', 'retry'],
    [503, 'ServiceUnavailable', 'retry'],
    [503, 'Shutdown', 'retry'],
  ])('of %i %s after a success is "%s"', async (status, reason, expectedStatus) => {
    const { apns, sender } = await createSenderWithMock();
    await sender.sendPush(SOS_PUSH);
    apns.queuedResponses.push({ status, reason });

    expect((await sender.sendPush(SOS_PUSH)).status).toBe(expectedStatus);
  });

  it.each(['BadDeviceToken', 'DeviceTokenNotForTopic'])(
    'of %s before any success keeps the token',
    async (reason) => {
      const { apns, sender } = await createSenderWithMock();
      apns.queuedResponses.push({ status: 400, reason });

      expect(await sender.sendPush(SOS_PUSH)).toEqual({
        status: 'rejected',
        reason: `APNs 400 ${reason}`,
      });
    },
  );

  it.each(['Unregistered', 'ExpiredToken'])('of 410 %s has its timestamp', async (reason) => {
    const { apns, sender } = await createSenderWithMock();
    apns.queuedResponses.push({ status: 410, reason, timestamp: NOW.getTime() });

    expect(await sender.sendPush(SOS_PUSH)).toEqual({
      status: 'unregistered',
      unregisteredAt: NOW,
    });
  });

  it('is "retry" when the connection is lost during the request', async () => {
    const { apns, sender } = await createSenderWithMock();
    apns.queuedResponses.push('no_response');
    const result = sender.sendPush(SOS_PUSH);
    await expect.poll(() => apns.requests).toHaveLength(1);

    apns.stop();

    expect((await result).status).toBe('retry');
  });
});

describe('recovery', () => {
  const EXPIRED_JWT = { status: 403, reason: 'ExpiredProviderToken' };

  it('sends again with a new JWT after ExpiredProviderToken', async () => {
    const { apns, sender } = await createSenderWithMock();
    apns.queuedResponses.push(EXPIRED_JWT);

    expect(await sender.sendPush(SOS_PUSH)).toEqual({ status: 'sent' });

    expect(new Set(apns.requests.map(({ headers }) => headers.authorization)).size).toBe(2);
  });

  it('leaves a second ExpiredProviderToken to the outbox', async () => {
    const { apns, sender } = await createSenderWithMock();
    apns.queuedResponses.push(EXPIRED_JWT, EXPIRED_JWT);

    expect((await sender.sendPush(SOS_PUSH)).status).toBe('retry');
  });

  it('opens a new connection after a request times out', async () => {
    const { apns, sender } = await createSenderWithMock();
    apns.queuedResponses.push('no_response');

    const results = [await sender.sendPush(SOS_PUSH), await sender.sendPush(SOS_PUSH)];

    expect(results.map(({ status }) => status)).toEqual(['retry', 'sent']);
    expect(apns.connections).toHaveLength(2);
  });
});
