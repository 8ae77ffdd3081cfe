import { groupBy } from './groupBy';
import { prepareArrayStatement } from './preparedStatement';
import { extendIdleTimeout } from '../../db/database';
import type { Transaction } from '../../db/database';
import type { TrackedDevice, TrackedRule, TrackedZone } from '../../rules/types';

export type DeviceRow = Omit<TrackedDevice, 'zones' | 'rules'>;

/** Up to this many zones and rules, a device's longest backlog is evaluated in under a second. */
const MAX_ORDINARY_ZONE_AND_RULE_COUNT = 40;

const SELECT_DEVICES_SQL = `
  SELECT devices.key, imei, time_zone AS "timeZone",
    position_interval_min AS "positionIntervalMin", unpaired_at AS "unpairedAt",
    last_seen_at AS "lastSeenAt", online_since AS "onlineSince",
    offline_check_at AS "offlineCheckAt", offline_push_at AS "offlinePushAt",
    battery_pct AS "batteryPct", battery_at AS "batteryAt", is_battery_armed AS "isBatteryArmed",
    last_moved_at AS "lastMovedAt", last_fix_at AS "lastFixAt"
  FROM devices
  JOIN device_states ON device_states.device_key = devices.key`;

// Every transaction takes its device locks in key order, so overlapping batches cannot deadlock.
// After a wait, PostgreSQL reads the locked row again. The joined settings may predate the wait,
// which is the same as if the batch had come first.
export const lockDevicesByImei = prepareArrayStatement<string, DeviceRow>(
  'lock_tracked_devices',
  `${SELECT_DEVICES_SQL} WHERE imei = ANY($1) ORDER BY devices.key FOR UPDATE OF device_states`,
);

const selectDevices = prepareArrayStatement<number, DeviceRow>(
  'select_tracked_devices',
  `${SELECT_DEVICES_SQL} WHERE devices.key = ANY($1)`,
);

const selectZones = prepareArrayStatement<number, TrackedZone & { deviceKey: number }>(
  'select_tracked_zones',
  `SELECT id, device_key AS "deviceKey", name, center_lat AS "centerLat", center_lng AS "centerLng",
     radius_m AS "radiusM", notify_entry AS "notifyEntry", notify_exit AS "notifyExit",
     last_inside AS "lastInside", entered_at AS "enteredAt"
   FROM zones
   WHERE device_key = ANY($1)
   ORDER BY device_key, sequence_number`,
);

// pg parses JSON natively, and an array literal character by character.
const selectEnabledRules = prepareArrayStatement<number, TrackedRule & { deviceKey: number }>(
  'select_tracked_rules',
  `SELECT id, device_key AS "deviceKey", type, minutes, enabled_at AS "enabledAt",
     fired_at AS "firedAt", to_json(zone_ids) AS "zoneIds", outside_since AS "outsideSince",
     deadline_at AS "deadlineAt", active_from AS "activeFrom", active_to AS "activeTo"
   FROM rules
   WHERE device_key = ANY($1) AND enabled
   ORDER BY device_key, sequence_number`,
);

/** Loads devices that `transaction` has already locked. */
export async function loadDevices(
  transaction: Transaction,
  deviceKeys: number[],
): Promise<TrackedDevice[]> {
  return addZonesAndRules(transaction, await selectDevices(transaction, deviceKeys));
}

/** The locking statement cannot read these: it would see them as they were before its wait. */
export async function addZonesAndRules(
  transaction: Transaction,
  deviceRows: DeviceRow[],
): Promise<TrackedDevice[]> {
  const deviceKeys = deviceRows.map(({ key }) => key);
  const [zoneRows, ruleRows] = await Promise.all([
    selectZones(transaction, deviceKeys),
    selectEnabledRules(transaction, deviceKeys),
  ]);

  const zonesByDeviceKey = groupBy(zoneRows, ({ deviceKey }) => deviceKey);
  const rulesByDeviceKey = groupBy(ruleRows, ({ deviceKey }) => deviceKey);
  const devices = deviceRows.map((row) =>
    Object.assign(row, {
      zones: zonesByDeviceKey.get(row.key) ?? [],
      rules: rulesByDeviceKey.get(row.key) ?? [],
    }),
  );

  // Zones and rules have no cap, and a batch that timed out once would do so on every retry.
  const hasLargeDevice = devices.some(
    ({ zones, rules }) => zones.length + rules.length > MAX_ORDINARY_ZONE_AND_RULE_COUNT,
  );
  if (hasLargeDevice) await extendIdleTimeout(transaction);
  return devices;
}
