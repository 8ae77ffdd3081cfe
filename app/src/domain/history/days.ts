import { HISTORY_RETENTION_DAYS } from '@nearwell/shared';
import dayjs from 'dayjs';

import { createTimeZoneFormatter } from '../timeZones';

export const DAYS_PER_WEEK = 7;

const DAY_PATTERN = 'YYYY-MM-DD';
/** The most that a month can touch. */
const WEEKS_PER_MONTH = 6;

/** A calendar day as "YYYY-MM-DD", so that days compare as strings. */
export type Day = string;

/** Returns "DD/MM/YYYY". */
const formatDate = createTimeZoneFormatter({ day: '2-digit', month: '2-digit', year: 'numeric' });

export function getDayInTimeZone(instantMs: number, timeZone: string): Day {
  return formatDate(new Date(instantMs), timeZone).split('/').reverse().join('-');
}

/** Returns the oldest day of which the server still has every fix. */
export function getOldestDay(today: Day): Day {
  return addDays(today, 1 - HISTORY_RETENTION_DAYS);
}

export function isInHistory(day: Day, today: Day): boolean {
  return day >= getOldestDay(today) && day <= today;
}

/** Returns runs of seven days that cover the history, oldest first. The last ends on `today`. */
export function listHistoryWeeks(today: Day): Day[][] {
  const weekCount = Math.ceil(HISTORY_RETENTION_DAYS / DAYS_PER_WEEK);
  return listWeeks(addDays(today, 1 - weekCount * DAYS_PER_WEEK), weekCount);
}

/** Returns the first day of the month that is `monthOffset` months after that of `day`. */
export function getMonthStart(day: Day, monthOffset = 0): Day {
  return dayjs(day).startOf('month').add(monthOffset, 'month').format(DAY_PATTERN);
}

/** Returns six weeks from the one that holds `monthStart`. `firstWeekday` is 0 for Sunday. */
export function listMonthWeeks(monthStart: Day, firstWeekday: number): Day[][] {
  const leadingDayCount = (dayjs(monthStart).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return listWeeks(addDays(monthStart, -leadingDayCount), WEEKS_PER_MONTH);
}

function listWeeks(firstDay: Day, weekCount: number): Day[][] {
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(firstDay, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}

function addDays(day: Day, dayCount: number): Day {
  return dayjs(day).add(dayCount, 'day').format(DAY_PATTERN);
}
