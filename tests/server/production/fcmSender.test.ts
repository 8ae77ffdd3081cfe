import { createFcmSender } from '@nearwell/server/services/fcmSender';
import { describe, expect, it } from 'vitest';

import { buildServiceAccount, trustCertificate } from './support/credentials';
import { startFcmMock } from './support/fcmMock';
import type { FcmResponse } from './support/fcmMock';
import { decodeJwt, NOW, SOS_PUSH } from './support/senderFixtures';
import { ManualClock } from '../support/ManualClock';

trustCertificate();

async function createSenderWithMock() {
  const fcm = await startFcmMock();
  const config = { url: fcm.url, serviceAccount: buildServiceAccount(fcm.url) };
  return { fcm, sender: createFcmSender(config, new ManualClock(NOW)) };
}

function buildErrorResponse(
  status: number,
  errorCode: string,
  ...otherDetails: object[]
): FcmResponse {
  const detail = { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode };
  return { status, body: { error: { code: status, details: [detail, ...otherDetails] } } };
}

describe('the request', () => {
  it('carries an SOS at high priority on the emergency channel', async () => {
    const { fcm, sender } = await createSenderWithMock();

    expect(await sender.sendPush(SOS_PUSH)).toEqual({ status: 'sent' });

    expect(fcm.requests[0]!.path).toBe('/v1/projects/nearwell-test/messages:send');
    expect(fcm.requests[0]!.payload).toEqual({
      message: {
        token: 'a1b2c3',
        notification: { title: 'Carmen pressed SOS', body: 'At Home.' },
        data: { body: JSON.stringify(SOS_PUSH.data), tag: 'alert-1' },
        android: {
          priority: 'HIGH',
          ttl: '86400s',
          notification: { channel_id: 'emergency_v1', tag: 'alert-1', sound: 'sos' },
        },
      },
    });
  });

  it('carries a routine push at normal priority on the routine channel', async () => {
    const { fcm, sender } = await createSenderWithMock();

    await sender.sendPush({ ...SOS_PUSH, priority: 'normal' });

    expect(fcm.requests[0]!.payload).toMatchObject({
      message: { android: { priority: 'NORMAL', notification: { channel_id: 'routine_v1' } } },
    });
  });
});

describe('the access token', () => {
  it('is requested once, for the service account and the messaging scope', async () => {
    const { fcm, sender } = await createSenderWithMock();

    await Promise.all([sender.sendPush(SOS_PUSH), sender.sendPush(SOS_PUSH)]);
    await sender.sendPush(SOS_PUSH);

    expect(fcm.tokenAssertions.map((jwt) => decodeJwt(jwt).claims)).toMatchObject([
      {
        iss: 'push@nearwell-test.example.com',
        scope: 'https://www.googleapis.com/auth/firebase.messaging',
      },
    ]);
  });

  it('is replaced after a 401, and the push is sent again', async () => {
    const { fcm, sender } = await createSenderWithMock();
    fcm.queuedResponses.push({ status: 401 });

    expect(await sender.sendPush(SOS_PUSH)).toEqual({ status: 'sent' });

    expect(fcm.requests.map(({ authorization }) => authorization)).toEqual([
      'Bearer access-token-1',
      'Bearer access-token-2',
    ]);
  });

  it('is replaced only once per send', async () => {
    const { fcm, sender } = await createSenderWithMock();
    fcm.queuedResponses.push({ status: 401 }, { status: 401 });

    expect((await sender.sendPush(SOS_PUSH)).status).toBe('retry');
  });
});

describe('the result', () => {
  const BAD_REQUEST_DETAIL = { '@type': 'type.googleapis.com/google.rpc.BadRequest' };

  it.each([
    [400, 'INVALID_ARGUMENT', 'unregistered'],
    [401, 'THIRD_PARTY_AUTH_ERROR', 'rejected'],
    [403, 'SENDER_ID_MISMATCH', 'unregistered'],
    [404, 'UNREGISTERED', 'unregistered'],
    [429, 'QUOTA_EXCEEDED', 'retry'],
    [500, 'INTERNAL', 'retry'],
    [503, 'UNAVAILABLE', 'retry'],
  ])('of %i %s after a success is "%s"', async (status, errorCode, expectedStatus) => {
    const { fcm, sender } = await createSenderWithMock();
    await sender.sendPush(SOS_PUSH);
    fcm.queuedResponses.push(buildErrorResponse(status, errorCode));

    expect((await sender.sendPush(SOS_PUSH)).status).toBe(expectedStatus);
  });

  it.each([
    [
      'a 400 with a BadRequest detail',
      buildErrorResponse(400, 'INVALID_ARGUMENT', BAD_REQUEST_DETAIL),
    ],
    ['a 403 without an FCM error code', { status: 403 }],
    ['a 404 without an FCM error code', { status: 404 }],
  ])('of %s keeps the token', async (_name, response) => {
    const { fcm, sender } = await createSenderWithMock();
    await sender.sendPush(SOS_PUSH);
    fcm.queuedResponses.push(response);

    expect((await sender.sendPush(SOS_PUSH)).status).toBe('rejected');
  });

  it.each([
    [400, 'INVALID_ARGUMENT'],
    [403, 'SENDER_ID_MISMATCH'],
  ])(
    'of %i %s keeps the token until a push of that priority succeeded',
    async (status, errorCode) => {
      const { fcm, sender } = await createSenderWithMock();
      await sender.sendPush({ ...SOS_PUSH, priority: 'normal' });
      fcm.queuedResponses.push(buildErrorResponse(status, errorCode));

      expect(await sender.sendPush(SOS_PUSH)).toEqual({
        status: 'rejected',
        reason: `FCM ${status} ${errorCode}`,
      });
    },
  );

  it.each([
    [503, '7', 7000],
    [503, 'Mon, 01 Mar 2027 09:00:30 GMT', 30_000],
    [503, 'soon', undefined],
    [429, '7', 60_000],
    [429, '120', 120_000],
  ])('of %i with Retry-After "%s" has retryAfterMs %s', async (status, header, retryAfterMs) => {
    const { fcm, sender } = await createSenderWithMock();
    fcm.queuedResponses.push({ status, headers: { 'Retry-After': header } });

    expect(await sender.sendPush(SOS_PUSH)).toMatchObject({ status: 'retry', retryAfterMs });
  });
});
