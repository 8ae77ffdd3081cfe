import { isEmergencyType } from '@nearwell/shared';

import { saveAlertChanges } from './alertWriter';
import { addZonesAndRules, lockDevicesByImei } from './deviceLoader';
import { applyEmergencyEvents } from './emergencyEvents';
import type { LocatedDevice } from './emergencyEvents';
import { loadCurrentEmergencies, recordReceipts } from './emergencyRepository';
import { loadLatestFixes } from './fixRepository';
import { groupBy } from './groupBy';
import type { GatewayMessage, MessageResult } from './parseMessage';
import type { Transaction } from '../../db/database';
import { evaluateReports } from '../../rules/device';
import type { PositionFix, TrackedDevice } from '../../rules/types';

export function isEmergencyEvent({ type }: GatewayMessage): boolean {
  return isEmergencyType(type) || type === 'fall_cancel';
}

/**
 * Turns the `sos`, `fall` and `fall_cancel` among `messages` into alerts and pushes, and writes
 * nothing else. Returns the results of the events of paired devices.
 */
export async function ingestEmergencies(
  transaction: Transaction,
  messages: GatewayMessage[],
  receivedAt: Date,
): Promise<Map<GatewayMessage, MessageResult>> {
  const imeis = messages.filter(isEmergencyEvent).map(({ imei }) => imei);
  const devices = await addZonesAndRules(transaction, await lockDevicesByImei(transaction, imeis));
  const deviceKeys = devices.map(({ key }) => key);
  const storedFixes = await loadLatestFixes(transaction, deviceKeys);
  const currentAlerts = await loadCurrentEmergencies(transaction, deviceKeys, receivedAt);

  const messagesByImei = groupBy(messages, ({ imei }) => imei);
  const getMessages = ({ imei }: TrackedDevice): GatewayMessage[] => messagesByImei.get(imei) ?? [];
  const events = devices.flatMap((device) =>
    getMessages(device)
      .filter(isEmergencyEvent)
      .map((message) => ({ deviceKey: device.key, message })),
  );
  const { duplicates } = await recordReceipts(transaction, events, receivedAt);

  const alertsByDeviceKey = groupBy(currentAlerts, ({ deviceKey }) => deviceKey);
  const changes = devices.flatMap((device) =>
    applyEmergencyEvents(
      mergeNewestReadings(
        device,
        storedFixes.get(device.key) ?? null,
        getMessages(device),
        receivedAt,
      ),
      alertsByDeviceKey.get(device.key) ?? [],
      getMessages(device).filter((event) => isEmergencyEvent(event) && !duplicates.has(event)),
      receivedAt,
    ),
  );
  await saveAlertChanges(transaction, changes, receivedAt);

  return new Map(
    events.map(({ message }) => [
      message,
      { status: duplicates.has(message) ? 'duplicate' : 'accepted' },
    ]),
  );
}

/** The batch can hold a newer fix or battery reading than the database does at this point. */
function mergeNewestReadings(
  device: TrackedDevice,
  storedFix: PositionFix | null,
  messages: GatewayMessage[],
  receivedAt: Date,
): LocatedDevice {
  const withoutRules = { ...device, zones: [], rules: [] };
  const evaluation = evaluateReports(withoutRules, messages, receivedAt);
  const { batteryPct } = evaluation.device;
  return { ...device, batteryPct, lastFix: evaluation.newFix ?? storedFix };
}
