import type { PushMessage, PushResult } from '@nearwell/server/services/pushSender';
import { onTestFinished, vi } from 'vitest';

import type { Caregiver } from '../../support/factories';
import type { TestServer } from '../support/testServer';

export const RETRY: PushResult = { status: 'retry', reason: 'APNs 503 ServiceUnavailable' };

type Recipient = Pick<Caregiver, 'pushToken'>;

/** Keeps each send to `recipients` pending until `release` is called or the test ends. */
export function blockSends(server: TestServer, ...recipients: Recipient[]) {
  const blockedPushes: PushMessage[] = [];
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));

  const sendPush = server.pushSender.sendPush.bind(server.pushSender);
  const spy = vi.spyOn(server.pushSender, 'sendPush').mockImplementation(async (message) => {
    if (recipients.some(({ pushToken }) => pushToken === message.token)) {
      blockedPushes.push(message);
      await released;
    }
    return sendPush(message);
  });
  onTestFinished(async () => {
    release();
    await server.runDueWork();
    spy.mockRestore();
  });
  return { blockedPushes, release };
}

/** Makes every send to `recipient` fail until the returned function is called. */
export function startPushOutage(server: TestServer, { pushToken }: Recipient) {
  server.pushSender.queueResults(pushToken, ...Array<PushResult>(1000).fill(RETRY));
  return () => server.pushSender.queueResults(pushToken);
}

/** Unlike `getPushes`, this does not wait for sends in progress. */
export function getSentTitles(server: TestServer, { pushToken }: Recipient) {
  return server.pushSender.sentPushes
    .filter(({ token }) => token === pushToken)
    .map(({ title }) => title);
}

export async function countRows(
  server: TestServer,
  table: 'push_tokens' | 'push_deliveries',
  { pushToken }: Recipient,
) {
  const pool = server.getContext().database.$client;
  const { rowCount } = await pool.query(`SELECT FROM ${table} WHERE token = $1`, [pushToken]);
  return rowCount;
}
