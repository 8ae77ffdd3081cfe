import { addMs, DAY_MS, MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { blockSends, countRows, getSentTitles, RETRY, startPushOutage } from './support';
import { addMember, createPairedDevice } from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { getPushes } from '../../support/queries';
import { createDeviceWithHome } from '../../support/zones';
import { acknowledgeAlert, LOW_BATTERY, raiseAlert, SOS } from '../alerts/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function spyOnSends() {
  const spy = vi.spyOn(server.pushSender, 'sendPush');
  onTestFinished(() => spy.mockRestore());
  return spy;
}

/** Moves the clock in steps, so that every reminder in that time is enqueued. */
async function advanceMinutes(minuteCount: number) {
  for (let minute = 0; minute < minuteCount; minute++) await server.advanceClock(MINUTE_MS);
}

describe('dead tokens', () => {
  it("removes one caregiver's dead token, and retries the other's failed send", async () => {
    const paired = await createPairedDevice(server);
    const member = await addMember(server, paired);
    server.pushSender.queueResults(paired.owner.pushToken, { status: 'unregistered' });
    server.pushSender.queueResults(member.pushToken, RETRY);

    await raiseAlert(server, paired, SOS);
    await server.advanceClock(SECOND_MS);

    expect(await countRows(server, 'push_tokens', paired.owner)).toBe(0);
    expect(getSentTitles(server, member)).toEqual(['Carmen pressed SOS']);
  });

  it('delivers to a token that was registered after unregisteredAt', async () => {
    const paired = await createPairedDevice(server);
    const unregisteredAt = addMs(server.clock.now(), -1);
    server.pushSender.queueResults(paired.owner.pushToken, {
      status: 'unregistered',
      unregisteredAt,
    });

    await raiseAlert(server, paired, SOS);
    await server.advanceClock(SECOND_MS);

    expect(getSentTitles(server, paired.owner)).toEqual(['Carmen pressed SOS']);
  });

  it('keeps a token that is registered again while its send is in progress', async () => {
    const { owner, device } = await createPairedDevice(server);
    server.pushSender.queueResults(owner.pushToken, { status: 'unregistered' });
    const { blockedPushes, release } = blockSends(server, owner);
    await sendMessages(server, device, SOS);
    await expect.poll(() => blockedPushes).toHaveLength(1);

    server.clock.advance(1);
    await owner.client.post('/push-tokens').send({ token: owner.pushToken, platform: 'ios' });
    release();
    await server.runDueWork();

    expect(await countRows(server, 'push_tokens', owner)).toBe(1);
  });
});

describe('retries', () => {
  it('retries with the same deliveryId after the sender throws', async () => {
    const paired = await createPairedDevice(server);
    const spy = spyOnSends().mockRejectedValueOnce(new Error('socket hang up'));
    await raiseAlert(server, paired, SOS);
    const [failedPush] = spy.mock.calls[0]!;

    await server.advanceClock(SECOND_MS);

    expect(await getPushes(server, paired.owner)).toMatchObject([{ data: failedPush.data }]);
  });

  it('waits for retryAfterMs', async () => {
    const paired = await createPairedDevice(server);
    server.pushSender.queueResults(paired.owner.pushToken, {
      status: 'retry',
      reason: 'FCM 503 UNAVAILABLE',
      retryAfterMs: 30_000,
    });
    await raiseAlert(server, paired, SOS);

    await server.advanceClock(29_999);
    expect(getSentTitles(server, paired.owner)).toHaveLength(0);
    await server.advanceClock(1);
    expect(getSentTitles(server, paired.owner)).toHaveLength(1);
  });

  it('discards a rejected push and keeps its token', async () => {
    const paired = await createPairedDevice(server);
    server.pushSender.queueResults(paired.owner.pushToken, {
      status: 'rejected',
      reason: 'APNs 400 BadTopic',
    });

    await raiseAlert(server, paired, SOS);

    expect(await countRows(server, 'push_deliveries', paired.owner)).toBe(0);
    expect(await countRows(server, 'push_tokens', paired.owner)).toBe(1);
  });

  it('discards a push after 24 h', async () => {
    const paired = await createPairedDevice(server);
    server.pushSender.queueResults(paired.owner.pushToken, RETRY);
    await raiseAlert(server, paired, LOW_BATTERY);

    await server.advanceClock(DAY_MS);

    expect(getSentTitles(server, paired.owner)).toEqual(['Carmen’s device is offline']);
    expect(await countRows(server, 'push_deliveries', paired.owner)).toBe(0);
  });
});

describe('after the push channel was down', () => {
  it('sends an SOS from 10 min ago within 5 s, without its ten reminders', async () => {
    const paired = await createPairedDevice(server);
    const endOutage = startPushOutage(server, paired.owner);
    await raiseAlert(server, paired, SOS);
    await advanceMinutes(10);

    endOutage();
    await server.advanceClock(5 * SECOND_MS);

    expect(await getPushes(server, paired.owner)).toMatchObject([
      { title: 'Carmen pressed SOS', body: 'This happened 10 min ago. Position not known.' },
    ]);
  });

  it('sends an emergency before an older routine push', async () => {
    const paired = await createPairedDevice(server);
    const endOutage = startPushOutage(server, paired.owner);
    await raiseAlert(server, paired, LOW_BATTERY);
    await raiseAlert(server, paired, SOS);
    await advanceMinutes(10);

    endOutage();
    await server.advanceClock(5 * MINUTE_MS);

    const pushTypes = (await getPushes(server, paired.owner)).map(({ data }) => data.type);
    expect([...new Set(pushTypes)]).toEqual(['sos', 'battery']);
  });

  it('sends a failed zone entry before the exit that followed it', async () => {
    const paired = await createDeviceWithHome(server);
    await sendMessages(server, paired.device, buildPosition(900));
    await server.advanceClock(MINUTE_MS);
    server.pushSender.queueResults(paired.owner.pushToken, RETRY);
    await raiseAlert(server, paired, buildPosition(50));
    await server.advanceClock(1);

    await raiseAlert(server, paired, buildPosition(900));
    await server.advanceClock(SECOND_MS);

    expect(getSentTitles(server, paired.owner)).toEqual([
      'Carmen arrived at Home',
      'Carmen left Home',
    ]);
  });

  it('sends no acknowledgement of an earlier SOS after a new one', async () => {
    const paired = await createPairedDevice(server);
    const member = await addMember(server, paired);
    const firstSos = await raiseAlert(server, paired, SOS);
    server.pushSender.queueResults(paired.owner.pushToken, RETRY);
    await acknowledgeAlert(member, firstSos);
    await server.advanceClock(1);

    await raiseAlert(server, paired, SOS);
    await server.advanceClock(SECOND_MS);

    expect(getSentTitles(server, paired.owner)).toEqual([
      'Carmen pressed SOS',
      'Carmen pressed SOS',
    ]);
  });

  it('sends no reminder for an alert that was acknowledged meanwhile', async () => {
    const paired = await createPairedDevice(server);
    const alert = await raiseAlert(server, paired, SOS);
    const endOutage = startPushOutage(server, paired.owner);
    await advanceMinutes(10);
    await acknowledgeAlert(paired.owner, alert);

    endOutage();
    await advanceMinutes(1);

    expect(getSentTitles(server, paired.owner)).toEqual(['Carmen pressed SOS']);
  });

  it('sends no repeated press for an alert that was acknowledged meanwhile', async () => {
    const paired = await createPairedDevice(server);
    await raiseAlert(server, paired, SOS);
    const endOutage = startPushOutage(server, paired.owner);
    await server.advanceClock(SECOND_MS);
    await acknowledgeAlert(paired.owner, await raiseAlert(server, paired, SOS));

    endOutage();
    await advanceMinutes(1);

    expect(getSentTitles(server, paired.owner)).toEqual(['Carmen pressed SOS']);
  });

  it('still sends the first push of an acknowledged SOS, and says who acknowledged', async () => {
    const paired = await createPairedDevice(server);
    const member = await addMember(server, paired);
    const endOutage = startPushOutage(server, member);
    await acknowledgeAlert(paired.owner, await raiseAlert(server, paired, SOS));

    endOutage();
    await advanceMinutes(1);

    const pushes = await getPushes(server, member);
    expect(pushes.filter(({ data }) => data.type === 'sos')).toMatchObject([
      { title: 'Laura acknowledged the alert', body: 'Carmen pressed SOS. Position not known.' },
    ]);
  });

  it('sends no offline push for a device that is back online', async () => {
    const { owner, device } = await createPairedDevice(server);
    await sendMessages(server, device, { type: 'heartbeat' });
    const endOutage = startPushOutage(server, owner);
    await server.advanceClock(31 * MINUTE_MS);
    expect(await countRows(server, 'push_deliveries', owner)).toBe(1);
    await sendMessages(server, device, { type: 'heartbeat' });

    endOutage();
    await advanceMinutes(1);

    expect(getSentTitles(server, owner)).toEqual([]);
  });
});
