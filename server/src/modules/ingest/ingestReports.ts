import { addZonesAndRules, lockDevicesByImei } from './deviceLoader';
import type { DeviceRow } from './deviceLoader';
import { insertFixes } from './fixRepository';
import { groupBy } from './groupBy';
import { rejectMessage } from './parseMessage';
import type { GatewayMessage, MessageResult } from './parseMessage';
import { confirmConfigs, findRegisteredImeis } from './pendantRepository';
import { saveEvaluations } from './saveEvaluations';
import type { Transaction } from '../../db/database';
import { evaluateReports } from '../../rules/device';
import type { DeviceEvaluation } from '../../rules/device';
import { resolveFixes } from '../../rules/fix';
import type { DeviceReport } from '../../rules/types';

/**
 * Stores the fixes, battery readings, last-seen times and config confirmations of `messages`, and
 * the alerts that they raise. Returns the result of each message that is not "accepted".
 */
export async function ingestReports(
  transaction: Transaction,
  messages: GatewayMessage[],
  receivedAt: Date,
): Promise<Map<DeviceReport, MessageResult>> {
  const messagesByImei = groupBy(messages, ({ imei }) => imei);
  const devices = await lockDevicesByImei(transaction, [...messagesByImei.keys()]);

  // PostgreSQL inserts the fixes while this process evaluates the rules.
  const [evaluations, { duplicateReports }] = await Promise.all([
    evaluateDevices(transaction, devices, messagesByImei, receivedAt),
    storeFixes(transaction, devices, messagesByImei),
  ]);
  await saveEvaluations(transaction, evaluations, receivedAt);

  const configAcks = messages.filter(({ type }) => type === 'config_ack');
  await confirmConfigs(transaction, configAcks, receivedAt);

  const pairedImeis = new Set(devices.map(({ imei }) => imei));
  const unpairedMessages = messages.filter(({ imei }) => !pairedImeis.has(imei));
  const results = await getUnpairedResults(transaction, unpairedMessages);

  for (const message of messages) {
    // Any other type means more than its fix.
    if (message.type === 'pos' && duplicateReports.has(message)) {
      results.set(message, { status: 'duplicate' });
    }
  }
  return results;
}

async function evaluateDevices(
  transaction: Transaction,
  deviceRows: DeviceRow[],
  messagesByImei: Map<string, GatewayMessage[]>,
  receivedAt: Date,
): Promise<DeviceEvaluation[]> {
  const devices = await addZonesAndRules(transaction, deviceRows);
  return devices.map((device) =>
    evaluateReports(device, messagesByImei.get(device.imei) ?? [], receivedAt),
  );
}

async function storeFixes(
  transaction: Transaction,
  devices: DeviceRow[],
  messagesByImei: Map<string, GatewayMessage[]>,
): Promise<{ duplicateReports: Set<DeviceReport> }> {
  const entries = devices.flatMap((device) => {
    const fixesByReport = resolveFixes(device, messagesByImei.get(device.imei) ?? []);
    return [...fixesByReport].map(([report, fix]) => ({ deviceKey: device.key, fix, report }));
  });
  const { duplicates } = await insertFixes(transaction, entries);
  return { duplicateReports: new Set(duplicates.map(({ report }) => report)) };
}

async function getUnpairedResults(
  transaction: Transaction,
  messages: GatewayMessage[],
): Promise<Map<DeviceReport, MessageResult>> {
  const imeis = messages.map(({ imei }) => imei);
  const registeredImeis = await findRegisteredImeis(transaction, imeis);

  const results = new Map<DeviceReport, MessageResult>();
  for (const message of messages) {
    if (!registeredImeis.has(message.imei)) {
      results.set(message, rejectMessage(`imei: ${message.imei} is not registered`));
    } else if (message.type !== 'config_ack') {
      results.set(message, { status: 'ignored' });
    }
  }
  return results;
}
