import { capitalizeFirstLetter, formatDuration, formatPosition } from '@nearwell/shared';
import type { Alert } from '@nearwell/shared';
import { t } from 'i18next';

import { formatList } from './formatList';
import { getLocale } from './i18n';
import { isFixStale } from '../domain/deviceStatus';

interface AlertTextValues extends Record<string, unknown> {
  name: string;
  zoneName: string;
  duration: string;
  batteryPct: number;
}

/** Returns a row title such as "Left Home". */
export function getAlertSummary(alert: Alert): string {
  const isUnconfirmedFall = alert.type === 'fall' && ['pending', 'cancelled'].includes(alert.state);
  if (isUnconfirmedFall) return t('alerts.summaries.possibleFall');
  return t(`alerts.summaries.${alert.type}`, getTextValues(alert));
}

/** Returns what happened as a sentence, such as "Carmen left Home". */
export function getAlertSentence(alert: Alert): string {
  return t(`alerts.sentences.${alert.type}`, getTextValues(alert));
}

export function getEmergencyHeadline({
  type,
  wearerName,
}: Pick<Alert, 'type' | 'wearerName'>): string {
  return t(`alerts.headlines.${type === 'sos' ? 'sos' : 'fall'}`, { name: wearerName });
}

/** Returns where the alert happened. A fix that was already old by then is marked as such. */
export function getAlertPositionText({ positionDescription, fixAt, occurredAt }: Alert): string {
  if (!positionDescription || !fixAt) return t('alerts.noPosition');
  const position = formatPosition(positionDescription, getLocale());
  const wasStale = isFixStale(fixAt, Date.parse(occurredAt));
  return wasStale ? t('alerts.lastKnownPosition', { position }) : capitalizeFirstLetter(position);
}

function getTextValues(alert: Alert): AlertTextValues {
  return {
    name: alert.wearerName,
    zoneName: formatList(alert.zoneNames),
    duration: formatDuration(alert.ruleMinutes ?? 0),
    batteryPct: alert.batteryPct ?? 0,
  };
}
