import { MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { FALL, FALL_CANCEL, getNewestAlert, SOS } from './support';
import { createPairedDevice } from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { getAlerts, getPushes } from '../../support/queries';
import { createDeviceWithHome } from '../../support/zones';
import { getStatuses, getTimestamp } from '../ingest/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('a fall', () => {
  it('acceptance check 4: is cancelled without a push by a cancel 6 s later', async () => {
    const paired = await createPairedDevice(server);
    await sendMessages(server, paired.device, FALL);
    await server.advanceClock(6 * SECOND_MS);

    await sendMessages(server, paired.device, FALL_CANCEL);
    await server.advanceClock(2 * MINUTE_MS);

    expect(await getNewestAlert(paired)).toMatchObject({
      state: 'cancelled',
      eventTypes: ['raised', 'cancelled'],
    });
    expect(await getPushes(server, paired.owner)).toEqual([]);
  });

  it('acceptance check 5: opens and is pushed after 10 s without a cancel', async () => {
    const paired = await createPairedDevice(server);
    await sendMessages(server, paired.device, FALL);

    await server.advanceClock(10 * SECOND_MS);

    expect(await getAlerts(paired)).toMatchObject([{ type: 'fall', state: 'open' }]);
    expect(await getPushes(server, paired.owner)).toMatchObject([
      { priority: 'high', data: { type: 'fall' } },
    ]);
  });

  it('is pending and not pushed 9,999 ms after its receipt, however old it is', async () => {
    const paired = await createPairedDevice(server);
    const fallDeadlineAt = getTimestamp(server, 10 * SECOND_MS);
    await sendMessages(server, paired.device, { ...FALL, at: getTimestamp(server, -MINUTE_MS) });

    await server.advanceClock(9999);

    expect(await getAlerts(paired)).toMatchObject([{ state: 'pending', fallDeadlineAt }]);
    expect(await getPushes(server, paired.owner)).toEqual([]);
  });

  it('opens on restart, with no zone alert, after an outage from 4 s to 30 s', async () => {
    const paired = await createDeviceWithHome(server);
    await sendMessages(server, paired.device, buildPosition(50, FALL));
    await server.advanceClock(4 * SECOND_MS);

    await server.restartAfter(26 * SECOND_MS);
    await sendMessages(server, paired.device, buildPosition(50));

    expect(await getAlerts(paired)).toMatchObject([{ type: 'fall', state: 'open' }]);
    expect(await getPushes(server, paired.owner)).toHaveLength(1);
  });

  it('stays cancelled when it is retransmitted after its cancel', async () => {
    const paired = await createPairedDevice(server);

    const results = await sendMessages(server, paired.device, FALL, FALL_CANCEL, FALL);

    expect(getStatuses(results)).toEqual(['accepted', 'accepted', 'duplicate']);
    expect(await getAlerts(paired)).toMatchObject([{ state: 'cancelled' }]);
  });
});

describe('a fall_cancel', () => {
  it('leaves the alert open after the deadline, and is noted in the timeline', async () => {
    const paired = await createPairedDevice(server);
    await sendMessages(server, paired.device, FALL);
    await server.advanceClock(15 * SECOND_MS);

    await sendMessages(server, paired.device, FALL_CANCEL);

    expect(await getNewestAlert(paired)).toMatchObject({
      state: 'open',
      eventTypes: ['raised', 'opened', 'sent', 'late_cancel'],
    });
  });

  it('never cancels an SOS', async () => {
    const paired = await createPairedDevice(server);

    await sendMessages(server, paired.device, SOS, FALL_CANCEL);

    expect(await getAlerts(paired)).toMatchObject([{ type: 'sos', state: 'open' }]);
  });

  it('is not kept for a later fall', async () => {
    const paired = await createPairedDevice(server);

    await sendMessages(server, paired.device, FALL_CANCEL, FALL);
    await server.advanceClock(10 * SECOND_MS);

    expect(await getAlerts(paired)).toMatchObject([{ state: 'open' }]);
  });

  it('does not cancel a fall dated after it', async () => {
    const paired = await createPairedDevice(server);
    const earlierCancel = { ...FALL_CANCEL, at: getTimestamp(server, -SECOND_MS) };

    await sendMessages(server, paired.device, FALL, earlierCancel);
    await server.advanceClock(10 * SECOND_MS);

    expect(await getAlerts(paired)).toMatchObject([{ state: 'open' }]);
  });

  it('does not cancel an earlier fall in the backlog of a device with a wrong clock', async () => {
    const paired = await createPairedDevice(server);
    await sendMessages(server, paired.device, { ...FALL, at: '2001-01-01T10:00:00Z' });
    await sendMessages(server, paired.device, { ...FALL, at: '2001-01-01T10:30:00Z' });

    await sendMessages(server, paired.device, { ...FALL_CANCEL, at: '2001-01-01T10:30:05Z' });

    expect(await getAlerts(paired)).toMatchObject([{ state: 'cancelled' }, { state: 'pending' }]);
  });

  it('does not cancel the fall of another device in the batch', async () => {
    const paired = await createPairedDevice(server);
    const other = await createPairedDevice(server);

    await sendMessages(server, paired.device, FALL, { ...FALL_CANCEL, imei: other.device.imei });

    expect(await getAlerts(paired)).toMatchObject([{ state: 'pending' }]);
  });
});
