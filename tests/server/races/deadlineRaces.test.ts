import { startDeadlineWorker } from '@nearwell/server/workers/deadlineWorker';
import { FALL_CANCEL_WINDOW_MS, MINUTE_MS } from '@nearwell/shared';
import { describe, expect, it, onTestFinished } from 'vitest';

import { holdDeviceLock, waitForLockWaiters } from './support';
import { createPairedDevice } from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { getAlerts, getPushes } from '../../support/queries';
import { createDeviceWithOutOfZoneRule } from '../../support/rules';
import { FALL, FALL_CANCEL, getNewestAlert } from '../emergencies/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createPendingFall() {
  const paired = await createPairedDevice(server);
  await sendMessages(server, paired.device, FALL);
  return paired;
}

/** Sends a cancel `delayMs` after a fall, and lets it compete with the worker at the deadline. */
async function raceCancelWithDeadline(delayMs: number) {
  const paired = await createPendingFall();
  let request: Promise<unknown> | undefined;

  await holdDeviceLock(server, paired.device, async () => {
    server.clock.advance(delayMs);
    request = sendMessages(server, paired.device, FALL_CANCEL);
    await waitForLockWaiters(server, 1);
    server.clock.advance(FALL_CANCEL_WINDOW_MS - delayMs);
  });
  await request;

  const pushCount = (await getPushes(server, paired.owner)).length;
  const { state, eventTypes } = await getNewestAlert(paired);
  return { state, pushCount, isCancelLate: eventTypes.includes('late_cancel') };
}

describe('a fall_cancel that races with the deadline worker', () => {
  const OPENED = { state: 'open', pushCount: 1, isCancelLate: true };
  const CANCELLED = { state: 'cancelled', pushCount: 0, isCancelLate: false };

  it('never cancels when it arrives at the deadline', async () => {
    expect(await raceCancelWithDeadline(FALL_CANCEL_WINDOW_MS)).toEqual(OPENED);
  });

  it('never leaves a cancelled fall pushed when it arrives 1 ms earlier', async () => {
    expect(await raceCancelWithDeadline(FALL_CANCEL_WINDOW_MS - 1)).toBeOneOf([CANCELLED, OPENED]);
  });
});

describe('the deadline worker', () => {
  it('confirms a fall while another device with a due fall is locked', async () => {
    const locked = await createPendingFall();
    const unlocked = await createPendingFall();

    await holdDeviceLock(server, locked.device, async () => {
      server.clock.advance(FALL_CANCEL_WINDOW_MS);

      await expect.poll(() => getAlerts(unlocked)).toMatchObject([{ state: 'open' }]);
    });
  });

  it('handles each deadline once when two instances sweep together', async () => {
    const secondWorker = startDeadlineWorker(server.getContext());
    onTestFinished(secondWorker.stop);
    const { owner, device } = await createDeviceWithOutOfZoneRule(server, 10);
    await sendMessages(server, device, buildPosition(900, FALL));

    server.clock.advance(30 * MINUTE_MS);
    await Promise.all([server.runDueWork(), secondWorker.runDueWork()]);

    const pushTypes = (await getPushes(server, owner)).map(({ data }) => data.type);
    expect(pushTypes.toSorted()).toEqual(['device_offline', 'fall', 'out_of_zone']);
  });
});
