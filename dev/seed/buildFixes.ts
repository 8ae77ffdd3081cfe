import { addMs, getDestination, getElapsedMs, HOUR_MS, MINUTE_MS } from '@nearwell/shared';
import type { Coordinates } from '@nearwell/shared';

import { planWalks } from './outings';
import type { Schedule } from './schedules';
import type { PendantMessage } from '../simulator/GatewayClient';
import type { TrackPoint } from '../simulator/Wearer';

const STAY_FIX_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_DRIFT_M = 12;
const OUTDOOR_ACCURACY_M = 9;
const MIN_INDOOR_ACCURACY_M = 14;
/** The pendant charges outside these hours. */
const WAKING_HOURS = { from: 7, to: 23 };
const DISCHARGE_PCT_PER_HOUR = 2.4;
const CHARGE_PCT_PER_HOUR = 12;

export type Fix = PendantMessage & TrackPoint & { bat: number };
type Reading = TrackPoint & { acc: number; moving: boolean };

/** Returns the position messages from `startAt` to the end of `schedule`, oldest first. */
export function buildFixes(schedule: Schedule, startAt: Date): Fix[] {
  const { imei, home } = schedule.wearer.pendant;
  const readings: Reading[] = [];

  let stay = { position: home, since: startAt };
  for (const walk of schedule.outings.flatMap((outing) => planWalks(home, outing))) {
    readings.push(
      ...buildStayReadings(schedule, stay, walk.startAt),
      ...walk.points.map((point) => ({ ...point, acc: OUTDOOR_ACCURACY_M, moving: true })),
    );
    stay = { position: walk.destination, since: walk.endAt };
  }
  readings.push(...buildStayReadings(schedule, stay, schedule.endAt));

  return readings
    .filter(({ at }) => at <= schedule.endAt)
    .map((reading) => ({
      imei,
      type: 'pos',
      src: 'gps',
      bat: getBatteryPct(schedule, reading.at),
      ...reading,
    }));
}

/** The last reading is at `until`, so that a walk starts from a fix. */
function buildStayReadings(
  schedule: Schedule,
  { position, since }: { position: Coordinates; since: Date },
  until: Date,
): Reading[] {
  const readings: Reading[] = [];
  for (let at = until; at > since; at = addMs(at, -STAY_FIX_INTERVAL_MS)) {
    const driftM = Math.random() * MAX_DRIFT_M;
    readings.unshift({
      ...getDestination(position, driftM, Math.random() * 360),
      at,
      acc: Math.round(MIN_INDOOR_ACCURACY_M + driftM),
      moving: isMovingIndoors(schedule, at),
    });
  }
  return readings;
}

/** While awake, the wearer moves about once an hour. */
function isMovingIndoors({ inactivePeriod }: Schedule, at: Date): boolean {
  const isInactive =
    inactivePeriod !== undefined && at >= inactivePeriod.startAt && at <= inactivePeriod.endAt;
  const isAwake = at.getHours() >= WAKING_HOURS.from && at.getHours() < WAKING_HOURS.to;
  return isAwake && !isInactive && at.getMinutes() * MINUTE_MS < STAY_FIX_INTERVAL_MS;
}

function getBatteryPct({ chargedBatteryPct, lowBattery }: Schedule, at: Date): number {
  const hoursSinceWaking = (at.getHours() + at.getMinutes() / 60 - WAKING_HOURS.from + 24) % 24;
  const wornHours = Math.min(hoursSinceWaking, WAKING_HOURS.to - WAKING_HOURS.from);
  const chargedHours = hoursSinceWaking - wornHours;
  const dailyPct =
    chargedBatteryPct - wornHours * DISCHARGE_PCT_PER_HOUR + chargedHours * CHARGE_PCT_PER_HOUR;

  const unchargedPct =
    lowBattery && at <= lowBattery.at
      ? lowBattery.batteryPct + (getElapsedMs(at, lowBattery.at) / HOUR_MS) * DISCHARGE_PCT_PER_HOUR
      : Infinity;
  return Math.floor(Math.min(chargedBatteryPct, dailyPct, unchargedPct));
}
