import type { AlertState, AlertType, DescribedFix, FixSource, NamedZone } from '@nearwell/shared';

import type { ConnectionState } from './offline';

export interface ReportedPosition extends DescribedFix {
  source: FixSource;
}

export interface PositionFix extends ReportedPosition {
  at: Date;
}

/** The readings of one gateway message, whatever its type. */
export interface DeviceReport {
  at: Date;
  /** False when `at` is the receipt time, because the message had no plausible time. */
  hasDeviceTime: boolean;
  position: ReportedPosition | null;
  batteryPct: number | null;
}

export interface TrackedZone extends NamedZone {
  notifyEntry: boolean;
  notifyExit: boolean;
  lastInside: boolean | null;
  enteredAt: Date | null;
}

export interface TrackedRule {
  id: string;
  type: 'out_of_zone' | 'inactivity';
  minutes: number;
  enabledAt: Date;
  firedAt: Date | null;
  zoneIds: string[];
  outsideSince: Date | null;
  deadlineAt: Date | null;
  activeFrom: string | null;
  activeTo: string | null;
}

/** All that the rules know of one device. The database schema documents the fields. */
export interface TrackedDevice extends ConnectionState {
  key: number;
  imei: string;
  timeZone: string;
  unpairedAt: Date | null;
  batteryPct: number | null;
  batteryAt: Date | null;
  isBatteryArmed: boolean;
  lastFixAt: Date | null;
  lastMovedAt: Date | null;
  zones: TrackedZone[];
  /** Enabled rules only. */
  rules: TrackedRule[];
}

/** The fields of an alert that the SOS, fall and reminder rules read and change. */
export interface EmergencyState {
  type: AlertType;
  state: AlertState;
  createdAt: Date;
  occurredAt: Date;
  fallDeadlineAt: Date | null;
  implausibleAtMs: number | null;
  openedAt: Date | null;
  lastPressAt: Date | null;
  lastPressReceivedAt: Date | null;
  nextReminderAt: Date | null;
}

/** A reason to alert, with the readings at that moment. */
export interface AlertCause {
  type: AlertType;
  occurredAt: Date;
  /** Null when no fix came with the cause. The alert then shows the latest stored fix. */
  fix: PositionFix | null;
  batteryPct: number | null;
  refId?: string;
  zoneNames?: string[];
  ruleMinutes?: number;
}
