import { createSweep } from './sweep';
import type { Sweep } from './sweep';
import type { ServerContext } from '../../context';
import { rules } from '../../db/schema';
import { loadDevices } from '../../modules/ingest/deviceLoader';
import { saveEvaluations } from '../../modules/ingest/saveEvaluations';
import { evaluateDeadlines } from '../../rules/device';

/** Fires out-of-zone rules at their deadline, without waiting for the next fix. */
export function createOutOfZoneSweep({ database, clock }: ServerContext): Sweep {
  return createSweep({
    database,
    clock,
    table: rules,
    deadlineColumn: rules.deadlineAt,
    handleBatch: async ({ transaction, deviceKeys, now }) => {
      const devices = await loadDevices(transaction, deviceKeys);
      const evaluations = devices.map((device) => evaluateDeadlines(device, now));
      await saveEvaluations(transaction, evaluations, now);
    },
  });
}
