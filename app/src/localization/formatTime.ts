import { capitalizeFirstLetter, DAY_MS, HOUR_MS, MINUTE_MS } from '@nearwell/shared';
import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import { t } from 'i18next';

import { getLocale } from './i18n';
import { createTimeZoneFormatter } from '../domain/timeZones';

/** An ISO 8601 timestamp, or milliseconds since the epoch. */
export type Instant = string | number;

/** Returns "HH:mm". */
const formatClockTime = createTimeZoneFormatter({
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

export function getPhoneTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Formats "HH:mm" in the phone's 12 or 24-hour style. */
export function formatTimeOfDay(timeOfDay: string): string {
  const pattern = getCalendars()[0].uses24hourClock === false ? 'h:mm\u00A0A' : 'H:mm';
  return dayjs(`2000-01-01T${timeOfDay}`).format(pattern);
}

/** Returns the clock time of `instant` in `timeZone`. dayjs's time zone plugin fails on Hermes. */
export function formatTime(instant: Instant, timeZone = getPhoneTimeZone()): string {
  return formatTimeOfDay(formatClockTime(new Date(instant), timeZone));
}

/** Returns "Today", "Yesterday" or "Monday 4 January". Both parameters may be "YYYY-MM-DD". */
export function formatDay(day: Instant, today: Instant): string {
  const date = dayjs(day).locale(getLocale());
  if (date.isSame(today, 'day')) return t('common.time.today');
  if (date.add(1, 'day').isSame(today, 'day')) return t('common.time.yesterday');
  const pattern = date.isSame(today, 'year')
    ? t('common.time.dayPattern')
    : t('common.time.dayWithYearPattern');
  return capitalizeFirstLetter(date.format(pattern));
}

/** Returns "Today at 9:14". */
export function formatDayAndTime(instant: Instant, nowMs: number): string {
  return t('common.time.dayAndTime', { day: formatDay(instant, nowMs), time: formatTime(instant) });
}

/** Returns "9:14" for today, and "4 Jan, 9:14" for any other day. */
export function formatShortDateTime(instant: Instant, nowMs: number): string {
  const date = dayjs(instant).locale(getLocale());
  const time = formatTime(instant);
  return date.isSame(nowMs, 'day') ? time : `${date.format('D MMM')}, ${time}`;
}

/** Returns "47 min", "2 h" or "3 days", rounded down. */
export function formatElapsed(elapsedMs: number): string {
  if (elapsedMs < 2 * HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min`;
  if (elapsedMs < 2 * DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h`;
  return t('common.time.days', { count: Math.floor(elapsedMs / DAY_MS) });
}

/** Returns "Just now" or "47 min ago". */
export function formatAge(instant: Instant, nowMs: number): string {
  const ageMs = nowMs - new Date(instant).getTime();
  if (ageMs < MINUTE_MS) return t('common.time.justNow');
  return t('common.time.ago', { elapsed: formatElapsed(ageMs) });
}
