import { BATTERY_LOW_PCT } from '@nearwell/shared';

const BATTERY_REARM_PCT = 25;

interface BatteryEvaluation {
  isArmed: boolean;
  shouldAlert: boolean;
}

/** Alerts once per discharge: a low reading disarms, and BATTERY_REARM_PCT or more arms again. */
export function evaluateBattery(isArmed: boolean, batteryPct: number): BatteryEvaluation {
  if (batteryPct < BATTERY_LOW_PCT) return { isArmed: false, shouldAlert: isArmed };
  return { isArmed: isArmed || batteryPct >= BATTERY_REARM_PCT, shouldAlert: false };
}
