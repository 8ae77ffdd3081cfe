import { extendIdleTimeout, runInTransaction } from '@nearwell/server/db/database';
import { expect } from 'vitest';

import type { TestServer } from '../support/testServer';

/** Holds the device's lock, as a slow transaction would, until `callback` has finished. */
export async function holdDeviceLock(
  server: TestServer,
  device: { id: string },
  callback: () => Promise<void>,
) {
  await runInTransaction(server.getContext().database, async (transaction) => {
    await extendIdleTimeout(transaction);
    await transaction.$client.query(
      `SELECT FROM device_states JOIN devices ON devices.key = device_key
       WHERE devices.id = $1 FOR UPDATE OF device_states`,
      [device.id],
    );
    await callback();
  });
}

/** Starts both operations, queued on the device's lock in this order, then releases the lock. */
export async function raceForDeviceLock<First, Second>(
  server: TestServer,
  device: { id: string },
  startFirst: () => Promise<First>,
  startSecond: () => Promise<Second>,
) {
  const operations: Promise<unknown>[] = [];
  await holdDeviceLock(server, device, async () => {
    for (const startOperation of [startFirst, startSecond]) {
      // A supertest request is sent only once something awaits it.
      operations.push(Promise.resolve(startOperation()));
      await waitForLockWaiters(server, operations.length);
    }
  });
  return (await Promise.all(operations)) as [First, Second];
}

export async function waitForLockWaiters(server: TestServer, expectedCount: number) {
  await expect.poll(() => countLockWaiters(server)).toBe(expectedCount);
}

async function countLockWaiters(server: TestServer) {
  const { rowCount } = await server.getContext().database.$client.query(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}
