import { describe, expect, it } from 'vitest';

import { getTimestamp, sendEachMinute } from './support';
import { createPairedDevice, unpairDevice } from '../../support/factories';
import { sendMessages } from '../../support/gateway';
import { getLatestState } from '../../support/queries';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function buildConfigAck(configVersion: number) {
  return { type: 'config_ack', configVersion };
}

describe('config_ack', () => {
  it('confirms the current version and counts as last seen', async () => {
    const paired = await createPairedDevice(server);
    const now = getTimestamp(server);

    await sendMessages(server, paired.device, buildConfigAck(paired.device.configVersion));

    expect((await getLatestState(paired)).device).toMatchObject({
      firmwareAckAt: now,
      lastSeenAt: now,
    });
  });

  it.each([-1, 1])('does not confirm a version that differs by %i', async (offset) => {
    const paired = await createPairedDevice(server);

    await sendMessages(server, paired.device, buildConfigAck(paired.device.configVersion + offset));

    expect((await getLatestState(paired)).device.firmwareAckAt).toBeNull();
  });

  it('keeps the time of the first confirmation', async () => {
    const paired = await createPairedDevice(server);
    const configAck = buildConfigAck(paired.device.configVersion);
    const confirmedAt = getTimestamp(server);
    await sendMessages(server, paired.device, configAck, configAck);

    await sendEachMinute(server, paired.device, configAck);

    expect((await getLatestState(paired)).device.firmwareAckAt).toBe(confirmedAt);
  });

  it('confirms the empty config of an unclaimed pendant', async () => {
    const { owner, device } = await createPairedDevice(server);
    await unpairDevice({ owner, device });

    const results = await sendMessages(server, device, buildConfigAck(device.configVersion + 1));

    const response = await server.gateway.get('/gateway/configs').expect(200);
    expect(results).toEqual([{ status: 'accepted' }]);
    expect(response.body.items).not.toContainEqual(expect.objectContaining({ imei: device.imei }));
  });
});
