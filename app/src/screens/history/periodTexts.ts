import {
  capitalizeFirstLetter,
  describePosition,
  formatDistance,
  formatDuration,
  formatPosition,
  isApproximatePosition,
} from '@nearwell/shared';
import type { PositionDescription, Zone } from '@nearwell/shared';
import { t } from 'i18next';

import type { Moment } from '../../domain/history/moments';
import { getDurationMin, hasDistantStays, sumTrips } from '../../domain/history/periods';
import type { Period, Stay } from '../../domain/history/periods';
import { isApproximate } from '../../domain/history/track';
import { formatTime } from '../../localization/formatTime';
import { getLocale } from '../../localization/i18n';

/** The end of a period that has no time: it began the day before, or it is still under way. */
export type OpenEnd = 'start' | 'end' | 'both';

export function formatTotals(periods: readonly Period[]): string {
  if (periods.every((period) => period.kind !== 'trip' && isApproximate(period.position))) {
    return t('history.routeUnknown');
  }
  const { distanceM, durationMin } = sumTrips(periods);
  if (distanceM === 0) {
    return hasDistantStays(periods) ? t('history.routeUnknown') : t('history.noTrips');
  }
  return t('history.totals', {
    distance: formatDistance(distanceM, getLocale()),
    duration: formatDuration(Math.max(1, durationMin)),
  });
}

export function getPeriodTitle(period: Period, zones: readonly Zone[]): string {
  switch (period.kind) {
    case 'stay':
      return getStayTitle(period, zones);
    case 'trip':
      return t('history.periods.trip', { distance: formatDistance(period.distanceM, getLocale()) });
    case 'gap':
      return t('history.periods.gap');
  }
}

/** Returns "9:18 to 9:42 · 24 min", "Until 9:18", "Since 9:42", or "9:18" for a single fix. */
export function formatPeriodTimes(period: Period, timeZone: string, openEnd?: OpenEnd): string {
  const start = formatTime(period.startMs, timeZone);
  const durationMin = getDurationMin(period);
  if (durationMin === Infinity) return t('history.times.after', { start });
  if (durationMin === 0) return start;
  if (openEnd === 'both') return t('history.times.allDaySoFar');
  if (openEnd === 'end') return t('history.times.since', { start });
  if (openEnd === 'start')
    return t('history.times.until', { end: formatTime(period.endMs, timeZone) });
  return `${formatRange(period, timeZone)} · ${formatDuration(durationMin)}`;
}

export function getAccuracyNote(period: Period, zones: readonly Zone[]): string | undefined {
  if (period.kind !== 'stay') return undefined;
  if (period.isPartlyApproximate) return t('history.periods.partlyApproximate');
  const { accuracyM } = period.position;
  if (!isApproximatePosition(describeStay(period, zones), accuracyM)) return undefined;
  const distance = formatDistance(accuracyM, getLocale());
  return t('history.periods.approximate', { distance });
}

export function formatMoment({ period, atMs }: Moment, timeZone: string): string {
  if (period.kind === 'stay' && getDurationMin(period) > 0) return formatRange(period, timeZone);
  const time = formatTime(atMs, timeZone);
  return period.kind === 'gap' ? t('history.times.lastSignal', { time }) : time;
}

function getStayTitle(stay: Stay, zones: readonly Zone[]): string {
  const description = describeStay(stay, zones);
  if (description.kind !== 'no_zone')
    return capitalizeFirstLetter(formatPosition(description, getLocale()));
  if (isApproximate(stay.position)) return t('history.periods.approximateStay');
  return stay.startMs === stay.endMs ? t('history.periods.singleFix') : t('history.periods.stay');
}

function describeStay({ position }: Stay, zones: readonly Zone[]): PositionDescription {
  return describePosition({ ...position, moving: false }, zones);
}

function formatRange({ startMs, endMs }: Period, timeZone: string): string {
  return t('history.times.range', {
    start: formatTime(startMs, timeZone),
    end: formatTime(endMs, timeZone),
  });
}
