import { describePosition } from '@nearwell/shared';
import type { Device, PositionDescription, Role } from '@nearwell/shared';

import { toFix } from './history';
import type { devices, deviceStates, fixes, pendants, zones } from '../../db/schema';
import { isDeviceSilent } from '../../rules/offline';

type ZoneRow = typeof zones.$inferSelect;

export interface DeviceRow {
  device: typeof devices.$inferSelect;
  pendant: typeof pendants.$inferSelect;
  state: typeof deviceStates.$inferSelect;
  /** Null before the first fix, and once retention has deleted the latest one. */
  fix: typeof fixes.$inferSelect | null;
  role: Role;
  ownerId: string;
  photoVersion: string | null;
  sosContactNames: string[];
  autoAnswersCaller: boolean;
  openAlertCount: number;
}

export function toDevice(row: DeviceRow, deviceZones: ZoneRow[], now: Date): Device {
  const { device, pendant, state, fix, photoVersion } = row;
  const positionDescription = fix && describePosition(fix, deviceZones);
  const isConfigConfirmed = pendant.confirmedConfigVersion === pendant.configVersion;
  const firmwareAckAt = isConfigConfirmed ? pendant.configConfirmedAt : null;

  return {
    id: device.id,
    imei: device.imei,
    simNumber: pendant.simNumber,
    ownerId: row.ownerId,
    role: row.role,
    wearerName: device.wearerName,
    wearerPhotoUrl: photoVersion && `/devices/${device.id}/photo?version=${photoVersion}`,
    timeZone: device.timeZone,
    emergencyNotes: device.emergencyNotes,
    positionIntervalMin: device.positionIntervalMin,
    configVersion: pendant.configVersion,
    firmwareAckAt: firmwareAckAt?.toISOString() ?? null,
    sosContactNames: row.sosContactNames,
    autoAnswersCaller: row.autoAnswersCaller,
    batteryPct: state.batteryPct,
    // Silence is checked here too, because the deadline worker may not have marked it yet.
    online: state.onlineSince !== null && !isDeviceSilent({ ...state, ...device }, now),
    lastSeenAt: state.lastSeenAt?.toISOString() ?? null,
    lastFixAt: fix?.at.toISOString() ?? null,
    lastFix: fix && toFix(device.id, fix),
    positionDescription,
    inZoneSince: getInZoneSince(positionDescription, deviceZones)?.toISOString() ?? null,
    openAlertCount: row.openAlertCount,
  };
}

function getInZoneSince(
  description: PositionDescription | null,
  deviceZones: ZoneRow[],
): Date | null {
  if (description?.kind !== 'in_zone') return null;
  const zone = deviceZones.find(({ id }) => id === description.zoneId);
  return zone?.lastInside ? zone.enteredAt : null;
}
