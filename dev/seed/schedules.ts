import { addMs, MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import type { Coordinates } from '@nearwell/shared';

import { planWalks } from './outings';
import type { Outing } from './outings';
import { CARMEN, JOSEP, PLACES, RAMON } from './wearers';
import type { WearerSetup } from './wearers';

const MIN_TIME_AT_HOME_MS = 20 * MINUTE_MS;

/** What happens to one wearer during the seeded week. */
export interface Schedule {
  wearer: WearerSetup;
  /** When the pendant sends its last message. */
  endAt: Date;
  outings: Outing[];
  events: { type: 'sos' | 'fall' | 'fall_cancel'; at: Date }[];
  /** The level after a night on the charger. */
  chargedBatteryPct: number;
  /** The low point after a night without charging. */
  lowBattery?: { at: Date; batteryPct: number };
  /** Hours without movement, long enough for the inactivity rule. */
  inactivePeriod?: { startAt: Date; endAt: Date };
}

/** The end of each schedule is relative to `now`, so that it is the same at any hour. */
export function buildSchedules(now: Date): Schedule[] {
  return [buildCarmenSchedule(now), buildJosepSchedule(now), buildRamonSchedule(now)];
}

/** Returns `time` ("HH:mm") on the day `daysAgo` before `now`, in this computer's time zone. */
export function getLocalTime(now: Date, daysAgo: number, time: string): Date {
  const [hour, minute] = time.split(':').map(Number);
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() - daysAgo, hour, minute);
}

function buildCarmenSchedule(now: Date): Schedule {
  const routine = buildOutings(now, [
    [6, '09:20', PLACES.dayCentre, 205],
    [5, '10:35', PLACES.market, 40],
    [4, '09:10', PLACES.dayCentre, 220],
    [4, '17:30', PLACES.gardens, 30],
    [3, '10:50', PLACES.market, 45],
    [2, '09:25', PLACES.dayCentre, 195],
    [1, '09:18', PLACES.dayCentre, 210],
    [1, '16:05', PLACES.sistersFlat, 85],
    [0, '09:15', PLACES.dayCentre, 200],
  ]);
  const startAt = addMs(now, -55 * MINUTE_MS);
  const falseFallAt = getLocalTime(now, 1, '08:12');
  return {
    wearer: CARMEN,
    endAt: now,
    outings: endWithOuting(CARMEN, routine, { startAt, destination: PLACES.gardens, stayMin: 20 }),
    events: [
      { type: 'fall', at: getLocalTime(now, 5, '19:47') },
      { type: 'sos', at: getLocalTime(now, 3, '11:53') },
      { type: 'fall', at: falseFallAt },
      { type: 'fall_cancel', at: addMs(falseFallAt, 4 * SECOND_MS) },
    ],
    chargedBatteryPct: 88,
    lowBattery: { at: getLocalTime(now, 2, '23:00'), batteryPct: 16 },
    inactivePeriod: {
      startAt: getLocalTime(now, 2, '14:10'),
      endAt: getLocalTime(now, 2, '17:40'),
    },
  };
}

function buildJosepSchedule(now: Date): Schedule {
  const routine = buildOutings(now, [
    [6, '08:40', PLACES.cafe, 45],
    [6, '17:10', PLACES.park, 50],
    [5, '08:55', PLACES.cafe, 60],
    [4, '11:00', PLACES.park, 70],
    [3, '08:45', PLACES.cafe, 40],
    [3, '16:20', PLACES.seafront, 35],
    [2, '10:30', PLACES.park, 55],
    [1, '08:50', PLACES.cafe, 50],
    [1, '17:25', PLACES.park, 45],
    [0, '08:35', PLACES.cafe, 45],
  ]);
  // He is about to reach the corner at which the simulator's stroll begins.
  const startAt = addMs(now, -19 * MINUTE_MS);
  const falseFallAt = getLocalTime(now, 4, '11:41');
  return {
    wearer: JOSEP,
    endAt: now,
    outings: endWithOuting(JOSEP, routine, { startAt, destination: PLACES.parkCorner, stayMin: 0 }),
    events: [
      { type: 'fall', at: falseFallAt },
      { type: 'fall_cancel', at: addMs(falseFallAt, 3 * SECOND_MS) },
    ],
    chargedBatteryPct: 97,
  };
}

function buildRamonSchedule(now: Date): Schedule {
  const endAt = addMs(now, -40 * MINUTE_MS);
  return {
    wearer: RAMON,
    endAt,
    outings: buildOutings(now, [
      [6, '09:45', PLACES.dayCentre, 300],
      [4, '09:50', PLACES.dayCentre, 290],
      [3, '09:40', PLACES.dayCentre, 310],
      [1, '09:55', PLACES.dayCentre, 285],
      [0, '09:45', PLACES.dayCentre, 300],
    ]),
    events: [{ type: 'sos', at: getLocalTime(now, 5, '21:14') }],
    chargedBatteryPct: 100,
    lowBattery: { at: endAt, batteryPct: 3 },
  };
}

function buildOutings(
  now: Date,
  rows: [daysAgo: number, startTime: string, destination: Coordinates, stayMin: number][],
): Outing[] {
  return rows.map(([daysAgo, startTime, destination, stayMin]) => ({
    startAt: getLocalTime(now, daysAgo, startTime),
    destination,
    stayMin,
  }));
}

/** Returns the outings of `routine` that are over before `lastOuting` starts, and `lastOuting`. */
function endWithOuting({ pendant }: WearerSetup, routine: Outing[], lastOuting: Outing): Outing[] {
  const earlierOutings = routine.filter((outing) => {
    const [, inbound] = planWalks(pendant.home, outing);
    return addMs(inbound.endAt, MIN_TIME_AT_HOME_MS) < lastOuting.startAt;
  });
  return [...earlierOutings, lastOuting];
}
