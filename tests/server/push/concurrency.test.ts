import { FakePushSender } from '@nearwell/dev/server/FakePushSender';
import { extendIdleTimeout, runInTransaction } from '@nearwell/server/db/database';
import { leaseDeliveries } from '@nearwell/server/modules/push/leaseDeliveries';
import { startPushWorker } from '@nearwell/server/workers/pushWorker';
import { addMs, SECOND_MS } from '@nearwell/shared';
import { describe, expect, it, onTestFinished } from 'vitest';

import { blockSends, countRows, getSentTitles, RETRY } from './support';
import { addMember, createPairedDevice } from '../../support/factories';
import type { Caregiver } from '../../support/factories';
import { sendMessages } from '../../support/gateway';
import { LOW_BATTERY, raiseAlert, SOS } from '../alerts/support';
import { startTestServer } from '../support/testServer';

const ROUTINE_SEND_LIMIT = 50;
const EXTRA_TOKEN_COUNT = 19;

const server = await startTestServer();

async function registerTokens({ client, pushToken }: Caregiver) {
  const recipients = Array.from({ length: EXTRA_TOKEN_COUNT }, (_, index) => ({
    pushToken: `${pushToken}-${index}`,
  }));
  for (const { pushToken: token } of recipients) {
    await client.post('/push-tokens').send({ token, platform: 'ios' }).expect(201);
  }
  return recipients;
}

/** Starts the push worker of a second instance on the same database. */
function startSecondWorker(sender: FakePushSender) {
  const worker = startPushWorker({ ...server.getContext(), pushSenders: { ios: sender } });
  onTestFinished(worker.stop);
  return worker;
}

/** Returns once the push of a new SOS is in progress. */
async function startBlockedSos() {
  const { owner, device } = await createPairedDevice(server);
  const { blockedPushes, release } = blockSends(server, owner);
  await sendMessages(server, device, SOS);
  await expect.poll(() => blockedPushes).toHaveLength(1);
  return { owner, device, release };
}

async function getDeliveryRow({ pushToken }: Caregiver) {
  const pool = server.getContext().database.$client;
  const { rows } = await pool.query('SELECT * FROM push_deliveries WHERE token = $1', [pushToken]);
  return rows[0];
}

describe('a slow recipient', () => {
  it('does not delay another caregiver', async () => {
    const paired = await createPairedDevice(server);
    const member = await addMember(server, paired);
    blockSends(server, paired.owner);

    await sendMessages(server, paired.device, SOS);

    await expect.poll(() => getSentTitles(server, member)).toHaveLength(1);
    expect(await getDeliveryRow(paired.owner)).toMatchObject({ failed_attempt_count: 0 });
  });

  it('occupies one send slot, however many routine pushes await it', async () => {
    const paired = await createPairedDevice(server);
    const member = await addMember(server, paired);
    const { blockedPushes } = blockSends(server, paired.owner);

    for (const bat of [19, 30, 19, 30, 19]) {
      server.clock.advance(1);
      await sendMessages(server, paired.device, { type: 'battery', bat });
    }

    await expect.poll(() => getSentTitles(server, member)).toHaveLength(3);
    expect(blockedPushes).toHaveLength(1);
  });

  it('does not delay an emergency when every routine send slot is occupied', async () => {
    const slowPaired = await createPairedDevice(server);
    const recipients = [
      ...(await registerTokens(slowPaired.owner)),
      ...(await registerTokens(await addMember(server, slowPaired))),
      ...(await registerTokens(await addMember(server, slowPaired))),
    ];
    const { owner, device } = await createPairedDevice(server);
    const { blockedPushes } = blockSends(server, ...recipients);
    await sendMessages(server, slowPaired.device, LOW_BATTERY);
    await expect.poll(() => blockedPushes).toHaveLength(ROUTINE_SEND_LIMIT);

    await sendMessages(server, device, SOS);

    await expect.poll(() => getSentTitles(server, owner)).toHaveLength(1);
    expect(blockedPushes).toHaveLength(ROUTINE_SEND_LIMIT);
  });

  it('is scheduled for a retry after the send timeout', async () => {
    const { owner } = await startBlockedSos();

    await server.runDueWork();

    expect(await getDeliveryRow(owner)).toMatchObject({ failed_attempt_count: 1 });
  });
});

describe('two instances', () => {
  it('send each push once', async () => {
    const { owner, device } = await createPairedDevice(server);
    const recipients = await registerTokens(owner);
    const secondWorker = startSecondWorker(server.pushSender);

    await sendMessages(server, device, SOS, LOW_BATTERY);
    await Promise.all([server.runDueWork(), secondWorker.runDueWork()]);

    const pushCounts = recipients.map((recipient) => getSentTitles(server, recipient).length);
    expect(new Set(pushCounts)).toEqual(new Set([2]));
  });

  it('do not take over a send that outlasts its first lease', async () => {
    const { owner } = await startBlockedSos();
    server.clock.advance(4 * SECOND_MS);
    await expect
      .poll(() => getDeliveryRow(owner))
      .toMatchObject({ available_at: addMs(server.clock.now(), 3 * SECOND_MS) });

    const secondSender = new FakePushSender();
    await startSecondWorker(secondSender).runDueWork();

    expect(secondSender.sentPushes).toEqual([]);
  });

  it('take over a delivery whose lease is not renewed', async () => {
    const paired = await createPairedDevice(server);
    server.pushSender.queueResults(paired.owner.pushToken, RETRY);
    await raiseAlert(server, paired, SOS);
    await leaseDeliveries(server.getContext().database, {
      isEmergency: true,
      dueAt: addMs(server.clock.now(), SECOND_MS),
      leaseEndsAt: addMs(server.clock.now(), 3000),
      excludedIds: [],
      maxCount: 100,
    });

    await server.advanceClock(2999);
    expect(getSentTitles(server, paired.owner)).toHaveLength(0);
    await server.advanceClock(1);
    expect(getSentTitles(server, paired.owner)).toHaveLength(1);
  });
});

describe('a cascading delete of a send in progress', () => {
  it.each([{ status: 'sent' }, { status: 'unregistered' }, RETRY] as const)(
    'does not block the worker when the result is "$status"',
    async (result) => {
      const otherPaired = await createPairedDevice(server);
      const { owner, device, release } = await startBlockedSos();
      server.pushSender.queueResults(owner.pushToken, result);

      await runInTransaction(server.getContext().database, async (transaction) => {
        await extendIdleTimeout(transaction);
        await transaction.$client.query('DELETE FROM devices WHERE id = $1', [device.id]);
        release();
        await sendMessages(server, otherPaired.device, SOS);

        await expect.poll(() => getSentTitles(server, otherPaired.owner)).toHaveLength(1);
      });
    },
  );
});

describe('a delivery that is locked when its send finishes', () => {
  it('is not sent again', async () => {
    const { owner, release } = await startBlockedSos();

    await runInTransaction(server.getContext().database, async (transaction) => {
      await extendIdleTimeout(transaction);
      await transaction.$client.query('SELECT FROM push_deliveries WHERE token = $1 FOR UPDATE', [
        owner.pushToken,
      ]);
      release();
      await server.runDueWork();
    });
    await server.advanceClock(4 * SECOND_MS);

    expect(getSentTitles(server, owner)).toHaveLength(1);
  });
});

describe('stopping the server', () => {
  it('waits for a send in progress and records it', async () => {
    const { owner, release } = await startBlockedSos();

    const restart = server.restartAfter(0);
    await expect(server.anonymous.get('/health')).rejects.toThrow();
    release();
    await restart;

    expect(await countRows(server, 'push_deliveries', owner)).toBe(0);
  });
});
