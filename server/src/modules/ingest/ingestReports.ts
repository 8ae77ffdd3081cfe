import { lockDevicesByImei } from './deviceLoader';
import { insertFixes } from './fixRepository';
import { groupBy } from './groupBy';
import { rejectMessage } from './parseMessage';
import type { GatewayMessage, MessageResult } from './parseMessage';
import { confirmConfigs, findRegisteredImeis } from './pendantRepository';
import { saveEvaluations } from './saveEvaluations';
import type { Transaction } from '../../db/database';
import { evaluateReports } from '../../rules/device';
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

  const evaluations = devices.map((device) =>
    evaluateReports(device, messagesByImei.get(device.imei) ?? [], receivedAt),
  );
  const reportedFixes = evaluations.flatMap(({ device, fixesByReport }) =>
    Array.from(fixesByReport, ([report, fix]) => ({ deviceKey: device.key, fix, report })),
  );
  const { duplicates } = await insertFixes(transaction, reportedFixes);
  await saveEvaluations(transaction, evaluations, receivedAt);

  const configAcks = messages.filter(({ type }) => type === 'config_ack');
  await confirmConfigs(transaction, configAcks, receivedAt);

  const pairedImeis = new Set(devices.map(({ imei }) => imei));
  const unpairedMessages = messages.filter(({ imei }) => !pairedImeis.has(imei));
  const results = await getUnpairedResults(transaction, unpairedMessages);

  const duplicateReports = new Set(duplicates.map(({ report }) => report));
  for (const message of messages) {
    // Any other type means more than its fix.
    if (message.type === 'pos' && duplicateReports.has(message)) {
      results.set(message, { status: 'duplicate' });
    }
  }
  return results;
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
