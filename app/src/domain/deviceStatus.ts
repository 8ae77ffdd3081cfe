import { BATTERY_LOW_PCT, FIX_STALE_AFTER_MS } from '@nearwell/shared';
import type { Device } from '@nearwell/shared';

/** Returns whether the device's latest fix may be presented as where the wearer is now. */
export function hasLivePosition({ online, lastFix }: Device, nowMs: number): boolean {
  return online && lastFix !== null && !isFixStale(lastFix.at, nowMs);
}

export function isFixStale(fixAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(fixAt) > FIX_STALE_AFTER_MS;
}

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct < BATTERY_LOW_PCT;
}
