import { describe, expect, it } from 'vitest';

import { createPairedDevice } from '../../support/factories';
import { getLatestState } from '../../support/queries';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('updating a device', () => {
  it.each([
    { wearerName: "Carmen O'Neill; DROP TABLE devices" },
    { timeZone: 'Atlantic/Canary' },
    { emergencyNotes: 'Diabetic.\nThe neighbour has a key.' },
    {},
  ])('changes nothing but %j', async (update) => {
    const paired = await createPairedDevice(server);

    await paired.owner.client.patch(`/devices/${paired.device.id}`).send(update).expect(200);

    expect((await getLatestState(paired)).device).toEqual({ ...paired.device, ...update });
  });

  it.each([{ positionIntervalMin: 2 }, { timeZone: '+01:00' }, { wearerName: ' ' }])(
    'refuses %j',
    async (update) => {
      const { owner, device } = await createPairedDevice(server);

      const response = await owner.client.patch(`/devices/${device.id}`).send(update).expect(400);

      expect(Object.keys(response.body.error.fields)).toEqual(Object.keys(update));
    },
  );
});
