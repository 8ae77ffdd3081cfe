import { runInTransaction } from '@nearwell/server/db/database';
import { addZonesAndRules, lockDevicesByImei } from '@nearwell/server/modules/ingest/deviceLoader';
import { describe, expect, it } from 'vitest';

import { createPairedDevice } from '../../support/factories';
import type { PairedDevice } from '../../support/factories';
import { createZone } from '../../support/zones';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function getIdleTimeoutWhileLocked({ device }: PairedDevice) {
  return runInTransaction(server.getContext().database, async (transaction) => {
    await addZonesAndRules(transaction, await lockDevicesByImei(transaction, [device.imei]));
    const { rows } = await transaction.$client.query('SHOW idle_in_transaction_session_timeout');
    return rows[0].idle_in_transaction_session_timeout;
  });
}

describe('a transaction that loads a device', () => {
  it.each([
    { zoneCount: 40, expectedTimeout: '3s' },
    { zoneCount: 41, expectedTimeout: '30s' },
  ])(
    'with $zoneCount zones may be idle for $expectedTimeout',
    async ({ zoneCount, expectedTimeout }) => {
      const paired = await createPairedDevice(server);
      for (let index = 0; index < zoneCount; index++) await createZone(paired);

      expect(await getIdleTimeoutWhileLocked(paired)).toBe(expectedTimeout);
    },
  );
});
