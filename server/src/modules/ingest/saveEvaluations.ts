import { buildAlert } from './alertRecord';
import { saveAlertChanges } from './alertWriter';
import type { AlertChange } from './alertWriter';
import { loadLatestFixes } from './fixRepository';
import { saveDeviceStates, saveRuleStates, saveZoneStates } from './stateWriter';
import type { Transaction } from '../../db/database';
import type { DeviceEvaluation } from '../../rules/device';

/** Writes the devices' states, the zones and rules that changed, and the alerts with their pushes. */
export async function saveEvaluations(
  transaction: Transaction,
  evaluations: DeviceEvaluation[],
  now: Date,
): Promise<void> {
  const devices = evaluations.map(({ device }) => device);
  const changedZones = evaluations.flatMap(({ device, previousDevice }) =>
    device.zones.filter((zone, index) => zone !== previousDevice.zones[index]),
  );
  const changedRules = evaluations.flatMap(({ device, previousDevice }) =>
    device.rules.filter((rule, index) => rule !== previousDevice.rules[index]),
  );

  await Promise.all([
    saveDeviceStates(transaction, devices),
    saveZoneStates(transaction, changedZones),
    saveRuleStates(transaction, changedRules),
  ]);
  await raiseAlerts(transaction, evaluations, now);
}

async function raiseAlerts(
  transaction: Transaction,
  evaluations: DeviceEvaluation[],
  now: Date,
): Promise<void> {
  const deviceKeys = evaluations
    .filter(({ causes }) => causes.some(({ fix }) => fix === null))
    .map(({ device }) => device.key);
  const latestFixes = await loadLatestFixes(transaction, deviceKeys);

  const changes = evaluations.flatMap(({ device, causes }) =>
    causes.map((cause): AlertChange => {
      const fix = cause.fix ?? latestFixes.get(device.key) ?? null;
      return { alert: buildAlert(device, { ...cause, fix }, now), pushKind: 'alert' };
    }),
  );
  await saveAlertChanges(transaction, changes, now);
}
