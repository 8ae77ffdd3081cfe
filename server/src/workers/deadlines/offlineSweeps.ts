import { getElapsedMs, MINUTE_MS } from '@nearwell/shared';

import { createSweep } from './sweep';
import type { DueBatch, Sweep } from './sweep';
import type { ServerContext } from '../../context';
import { isDatabaseUnavailable } from '../../db/databaseErrors';
import { deviceStates } from '../../db/schema';
import { loadDevices } from '../../modules/ingest/deviceLoader';
import { saveDeviceStates } from '../../modules/ingest/stateWriter';
import { enqueuePushes } from '../../modules/push/enqueuePushes';
import type { CaregiverPush } from '../../modules/push/enqueuePushes';
import { evaluateSilence } from '../../rules/offline';

/** After an outage every device looks silent until the gateway has delivered its backlog. */
const BACKLOG_GRACE_MS = 5 * MINUTE_MS;

interface OfflineSweeps {
  /** Marks silent devices offline. */
  silence: Sweep;
  /** Enqueues their pushes, once this instance could receive messages for BACKLOG_GRACE_MS. */
  offlinePushes: Sweep;
}

export function createOfflineSweeps({ database, clock }: ServerContext): OfflineSweeps {
  const options = { database, clock, table: deviceStates };
  const sweepSilence = createSweep({
    ...options,
    deadlineColumn: deviceStates.offlineCheckAt,
    handleBatch: checkSilence,
  });
  const sweepPushes = createSweep({
    ...options,
    deadlineColumn: deviceStates.offlinePushAt,
    handleBatch: enqueueOfflinePushes,
  });

  let availableSince = clock.now();
  return {
    silence: () =>
      sweepSilence().catch((error: unknown) => {
        // A database outage builds the same backlog as a stopped process.
        if (isDatabaseUnavailable(error)) availableSince = clock.now();
        throw error;
      }),
    offlinePushes: async () =>
      getElapsedMs(availableSince, clock.now()) >= BACKLOG_GRACE_MS && sweepPushes(),
  };
}

async function checkSilence({ transaction, deviceKeys, now }: DueBatch): Promise<void> {
  const devices = await loadDevices(transaction, deviceKeys);
  const checkedDevices = devices.map((device) => evaluateSilence(device, now));
  await saveDeviceStates(transaction, checkedDevices);
}

async function enqueueOfflinePushes({ transaction, dueCondition, now }: DueBatch): Promise<void> {
  const rows = await transaction
    .update(deviceStates)
    .set({ offlinePushAt: null })
    .where(dueCondition)
    .returning({ deviceKey: deviceStates.deviceKey });
  await enqueuePushes(transaction, rows.map(buildOfflinePush), now);
}

function buildOfflinePush({ deviceKey }: { deviceKey: number }): CaregiverPush {
  return { deviceKey, alertId: null, kind: 'device_offline', isEmergency: false };
}
