import {
  DAY_MS,
  getElapsedMs,
  HISTORY_RETENTION_DAYS,
  MINUTE_MS,
  VALIDATION_MESSAGES,
} from '@nearwell/shared';
import type { FixSource } from '@nearwell/shared';

import { MESSAGE_TYPES, messageFieldsSchema } from './messageFields';
import type { MessageFields, MessageType } from './messageFields';
import type { DeviceReport, ReportedPosition } from '../../rules/types';

const MAX_CLOCK_LEAD_MS = 2 * MINUTE_MS;
const MAX_MESSAGE_AGE_MS = HISTORY_RETENTION_DAYS * DAY_MS;
const DEFAULT_ACCURACY_M: Record<FixSource, number> = { gps: 30, wifi: 100, cell: 2000 };

export interface GatewayMessage extends DeviceReport {
  imei: string;
  type: MessageType;
  /** `at` as the device sent it, even when implausible. It identifies a retransmission. */
  reportedAt: Date | null;
  configVersion: number | null;
}

export type MessageResult =
  { status: 'accepted' | 'duplicate' | 'ignored' } | { status: 'rejected'; reason: string };

/** Returns the normalized message, or its rejection with a reason that names the field. */
export function parseMessage(input: unknown, receivedAt: Date): GatewayMessage | MessageResult {
  const fields = messageFieldsSchema.safeParse(input).data;
  if (!fields) return rejectMessage('message: must be a JSON object');

  const { imei, type, at: reportedAt } = fields;
  if (!imei) return rejectMessage(`imei: ${VALIDATION_MESSAGES.imei_invalid}`);
  if (!type) return rejectMessage(`type: must be one of ${MESSAGE_TYPES.join(', ')}`);
  if (type === 'pos' && fields.lat === undefined) {
    return rejectMessage('lat: must be a number from -90 to 90');
  }
  if (type === 'pos' && fields.lng === undefined) {
    return rejectMessage('lng: must be a number from -180 to 180');
  }
  if (type === 'config_ack' && fields.configVersion === undefined) {
    return rejectMessage('configVersion: must be a non-negative 32-bit integer');
  }

  const hasDeviceTime = reportedAt !== undefined && isPlausibleTime(reportedAt, receivedAt);
  return {
    imei,
    type,
    at: hasDeviceTime ? reportedAt : receivedAt,
    hasDeviceTime,
    reportedAt: reportedAt ?? null,
    position: getPosition(fields),
    batteryPct: fields.bat ?? null,
    configVersion: fields.configVersion ?? null,
  };
}

export function rejectMessage(reason: string): MessageResult {
  return { status: 'rejected', reason };
}

function isPlausibleTime(reportedAt: Date, receivedAt: Date): boolean {
  const ageMs = getElapsedMs(reportedAt, receivedAt);
  return ageMs >= -MAX_CLOCK_LEAD_MS && ageMs <= MAX_MESSAGE_AGE_MS;
}

function getPosition({ lat, lng, acc, src, moving }: MessageFields): ReportedPosition | null {
  // A receiver without a fix reports 0,0.
  if (lat === undefined || lng === undefined || (lat === 0 && lng === 0)) return null;

  // An unknown source counts as the least accurate one.
  const source = src ?? 'cell';
  return { lat, lng, accuracyM: acc ?? DEFAULT_ACCURACY_M[source], source, moving: moving ?? null };
}
