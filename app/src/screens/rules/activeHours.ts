import { DAY_MIN } from '@nearwell/shared';

export const TIME_STEP_MIN = 30;

/** Both times are "HH:mm" in the device's time zone. */
export interface ActiveHours {
  activeFrom: string;
  activeTo: string;
}

/** Returns "HH:mm". `minuteOfDay` wraps around midnight in both directions. */
export function toTimeOfDay(minuteOfDay: number): string {
  const wrappedMin = (minuteOfDay + DAY_MIN) % DAY_MIN;
  return [Math.floor(wrappedMin / 60), wrappedMin % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function crossesMidnight({ activeFrom, activeTo }: ActiveHours): boolean {
  return activeTo < activeFrom;
}
