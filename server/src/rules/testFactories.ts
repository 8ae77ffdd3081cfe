import { addMs, getDestination, MINUTE_MS } from '@nearwell/shared';

import type {
  DeviceReport,
  EmergencyState,
  PositionFix,
  TrackedDevice,
  TrackedRule,
  TrackedZone,
} from './types';

const HOME = { lat: 41.3874, lng: 2.1686 };
export const START_TIME = new Date('2027-03-01T10:00:00Z');

export function getTimeAtMinute(minute: number): Date {
  return addMs(START_TIME, minute * MINUTE_MS);
}

/** Returns an accurate, moving fix north of Home. */
export function buildFix(distanceM: number, overrides: Partial<PositionFix> = {}): PositionFix {
  const point = getDestination(HOME, distanceM, 0);
  return { ...point, accuracyM: 12, source: 'gps', moving: true, at: START_TIME, ...overrides };
}

export function buildReport(
  distanceM: number,
  minute: number,
  overrides: Partial<PositionFix> = {},
): DeviceReport {
  const { at, ...position } = buildFix(distanceM, { at: getTimeAtMinute(minute), ...overrides });
  return { at, hasDeviceTime: true, position, batteryPct: null };
}

export function buildZone(overrides: Partial<TrackedZone> = {}): TrackedZone {
  return {
    id: 'home',
    name: 'Home',
    centerLat: HOME.lat,
    centerLng: HOME.lng,
    radiusM: 200,
    notifyEntry: true,
    notifyExit: true,
    lastInside: null,
    enteredAt: null,
    ...overrides,
  };
}

export function buildRule(overrides: Partial<TrackedRule> = {}): TrackedRule {
  return {
    id: 'rule',
    type: 'out_of_zone',
    minutes: 30,
    enabledAt: START_TIME,
    firedAt: null,
    zoneIds: ['home'],
    outsideSince: null,
    deadlineAt: null,
    activeFrom: null,
    activeTo: null,
    ...overrides,
  };
}

/** Returns a device that came online at START_TIME. */
export function buildDevice(overrides: Partial<TrackedDevice> = {}): TrackedDevice {
  return {
    key: 1,
    imei: '356938035643809',
    timeZone: 'Europe/Madrid',
    positionIntervalMin: 5,
    unpairedAt: null,
    lastSeenAt: START_TIME,
    onlineSince: START_TIME,
    offlineCheckAt: getTimeAtMinute(30),
    offlinePushAt: null,
    batteryPct: null,
    batteryAt: null,
    isBatteryArmed: true,
    lastFixAt: null,
    lastMovedAt: null,
    zones: [],
    rules: [],
    ...overrides,
  };
}

export function buildEmergency(overrides: Partial<EmergencyState>): EmergencyState {
  return {
    type: 'sos',
    state: 'open',
    createdAt: START_TIME,
    occurredAt: START_TIME,
    fallDeadlineAt: null,
    implausibleAtMs: null,
    openedAt: null,
    lastPressAt: null,
    lastPressReceivedAt: null,
    nextReminderAt: null,
    ...overrides,
  };
}
