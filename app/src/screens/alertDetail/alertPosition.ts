import {
  capitalizeFirstLetter,
  formatDistance,
  formatPosition,
  getDistanceM,
  isApproximatePosition,
  MINUTE_MS,
} from '@nearwell/shared';
import type { Alert, Device, Fix } from '@nearwell/shared';
import { t } from 'i18next';

import { hasLivePosition, isFixStale } from '../../domain/deviceStatus';
import { getAlertPositionText } from '../../localization/alertTexts';
import { formatAge, formatDayAndTime, formatShortDateTime } from '../../localization/formatTime';
import { getLocale } from '../../localization/i18n';
import { isActiveEmergency } from '../../queries/alerts';

/** After this long, the wearer may have left the alert's exact position. */
const MAX_EXACT_FIX_AGE_MS = 5 * MINUTE_MS;

export interface AlertPosition {
  fix: Pick<Fix, 'lat' | 'lng' | 'accuracyM' | 'at'>;
  isStale: boolean;
  title: string;
  details: string[];
}

/** An active emergency follows the wearer. Any other alert shows where it happened. */
export function getAlertPosition(
  alert: Alert,
  device: Device,
  nowMs: number,
): AlertPosition | null {
  return isActiveEmergency(alert)
    ? getCurrentPosition(alert, device, nowMs)
    : getRecordedPosition(alert, device, nowMs);
}

export function getShareMessage(name: string, { fix }: AlertPosition, nowMs: number): string {
  return t('alertDetail.position.shareMessage', {
    name,
    time: formatDayAndTime(fix.at, nowMs),
    distance: formatDistance(fix.accuracyM, getLocale()),
    link: `https://www.google.com/maps/search/?api=1&query=${fix.lat.toFixed(5)},${fix.lng.toFixed(5)}`,
  });
}

function getCurrentPosition(alert: Alert, device: Device, nowMs: number): AlertPosition | null {
  // The device and the alert are polled separately, so either can be the newer one.
  const isDeviceNewer = (device.lastFixAt ?? '') > (alert.fixAt ?? '');
  const { batteryPct } = isDeviceNewer ? device : alert;
  const recordedFix = getRecordedFix(alert);
  const usesDeviceFix = isDeviceNewer && !hasCoarserFixAround(device, recordedFix);
  const fix = usesDeviceFix ? device.lastFix : recordedFix;
  const { positionDescription } = usesDeviceFix ? device : alert;
  if (!fix || !positionDescription) return null;

  const position = formatPosition(positionDescription, getLocale());
  const isStale = isFixStale(fix.at, nowMs);
  const facts = [formatAge(fix.at, nowMs), getAccuracyText(fix.accuracyM)];
  if (batteryPct !== null) facts.push(t('common.status.battery', { batteryPct }));
  return {
    fix,
    isStale,
    title: isStale ? t('devices.lastKnownPosition', { position }) : capitalizeFirstLetter(position),
    details: [facts.join(' · ')],
  };
}

/** An approximate fix whose accuracy circle contains `recordedFix` is no evidence of a move. */
function hasCoarserFixAround(
  { lastFix, positionDescription }: Device,
  recordedFix: AlertPosition['fix'] | null,
): boolean {
  if (!lastFix || !recordedFix) return false;
  return (
    Date.parse(lastFix.at) - Date.parse(recordedFix.at) <= MAX_EXACT_FIX_AGE_MS &&
    isApproximatePosition(positionDescription, lastFix.accuracyM) &&
    lastFix.accuracyM > recordedFix.accuracyM &&
    getDistanceM(lastFix, recordedFix) <= lastFix.accuracyM
  );
}

function getRecordedPosition(alert: Alert, device: Device, nowMs: number): AlertPosition | null {
  const fix = getRecordedFix(alert);
  if (!fix) return null;

  const occurredAtMs = Date.parse(alert.occurredAt);
  const fixTime = t('alertDetail.position.fixTime', {
    time: formatShortDateTime(fix.at, occurredAtMs),
  });
  const details = [`${fixTime} · ${getAccuracyText(fix.accuracyM)}`];
  if (device.positionDescription && device.lastFixAt !== fix.at && hasLivePosition(device, nowMs)) {
    const position = formatPosition(device.positionDescription, getLocale());
    details.push(t('alertDetail.position.current', { name: device.wearerName, position }));
  }
  const isStale = isFixStale(fix.at, occurredAtMs);
  return { fix, isStale, title: getAlertPositionText(alert), details };
}

function getRecordedFix({ lat, lng, accuracyM, fixAt }: Alert): AlertPosition['fix'] | null {
  if (lat === null || lng === null || accuracyM === null || fixAt === null) return null;
  return { lat, lng, accuracyM, at: fixAt };
}

function getAccuracyText(accuracyM: number): string {
  return t('common.status.accuracy', { distance: formatDistance(accuracyM, getLocale()) });
}
