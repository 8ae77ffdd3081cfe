import { prepareRecordStatement, toUnixSeconds } from './preparedStatement';
import type { Transaction } from '../../db/database';
import type { deviceStates } from '../../db/schema';
import type { TrackedDevice, TrackedRule, TrackedZone } from '../../rules/types';

type UpdatedColumn = Exclude<keyof typeof deviceStates.$inferSelect, 'unpairedAt'>;
type DeviceStateRow = Record<UpdatedColumn, number | boolean | null>;

// Each UPDATE repeats its keys as $2. The planner assumes 100 rows for json_to_recordset, and
// would otherwise scan a medium-sized table instead of using its primary key.

// Assigning an indexed column its current value still allows a heap-only (HOT) update.
const updateDeviceStates = prepareRecordStatement<DeviceStateRow>(
  'update_device_states',
  `UPDATE device_states SET
     last_seen_at = to_timestamp("lastSeenAt"),
     online_since = to_timestamp("onlineSince"),
     offline_check_at = to_timestamp("offlineCheckAt"),
     offline_push_at = to_timestamp("offlinePushAt"),
     battery_pct = "batteryPct",
     battery_at = to_timestamp("batteryAt"),
     is_battery_armed = "isBatteryArmed",
     last_fix_at = to_timestamp("lastFixAt"),
     last_moved_at = to_timestamp("lastMovedAt")
   FROM json_to_recordset($1) AS input (
     "deviceKey" integer, "lastSeenAt" float8, "onlineSince" float8, "offlineCheckAt" float8,
     "offlinePushAt" float8, "batteryPct" smallint, "batteryAt" float8, "isBatteryArmed" boolean,
     "lastFixAt" float8, "lastMovedAt" float8
   )
   WHERE device_key = "deviceKey" AND device_key = ANY($2)`,
);

const updateZoneStates = prepareRecordStatement<TrackedZone>(
  'update_zone_states',
  `UPDATE zones SET last_inside = "lastInside", entered_at = "enteredAt"
   FROM json_to_recordset($1) AS input (id uuid, "lastInside" boolean, "enteredAt" timestamptz)
   WHERE zones.id = input.id AND zones.id = ANY($2)`,
);

const updateRuleStates = prepareRecordStatement<TrackedRule>(
  'update_rule_states',
  `UPDATE rules SET outside_since = "outsideSince", deadline_at = "deadlineAt", fired_at = "firedAt"
   FROM json_to_recordset($1) AS input (
     id uuid, "outsideSince" timestamptz, "deadlineAt" timestamptz, "firedAt" timestamptz
   )
   WHERE rules.id = input.id AND rules.id = ANY($2)`,
);

export async function saveDeviceStates(
  transaction: Transaction,
  devices: TrackedDevice[],
): Promise<void> {
  const deviceKeys = devices.map(({ key }) => key);
  await updateDeviceStates(transaction, devices.map(toDeviceStateRow), deviceKeys);
}

export async function saveRuleStates(
  transaction: Transaction,
  rules: TrackedRule[],
): Promise<void> {
  const ruleIds = rules.map(({ id }) => id);
  await updateRuleStates(transaction, rules, ruleIds);
}

export async function saveZoneStates(
  transaction: Transaction,
  zones: TrackedZone[],
): Promise<void> {
  const zoneIds = zones.map(({ id }) => id);
  await updateZoneStates(transaction, zones, zoneIds);
}

function toDeviceStateRow(device: TrackedDevice): DeviceStateRow {
  return {
    deviceKey: device.key,
    lastSeenAt: toUnixSeconds(device.lastSeenAt),
    onlineSince: toUnixSeconds(device.onlineSince),
    offlineCheckAt: toUnixSeconds(device.offlineCheckAt),
    offlinePushAt: toUnixSeconds(device.offlinePushAt),
    batteryPct: device.batteryPct,
    batteryAt: toUnixSeconds(device.batteryAt),
    isBatteryArmed: device.isBatteryArmed,
    lastFixAt: toUnixSeconds(device.lastFixAt),
    lastMovedAt: toUnixSeconds(device.lastMovedAt),
  };
}
