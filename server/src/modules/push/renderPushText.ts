import {
  capitalizeFirstLetter,
  formatDistance,
  formatDuration,
  formatPosition,
  getElapsedMs,
  isApproximatePosition,
  MINUTE_MS,
} from '@nearwell/shared';

import type { AlertDelivery, Delivery, OfflineDelivery } from './leaseDeliveries';
import { PUSH_TEXTS } from '../../localization/pushTexts';

/** An event or a fix that is older than this is given with its age. */
const MAX_CURRENT_AGE_MS = 2 * MINUTE_MS;
/** A rule can have any number of zones, while a payload is limited to 4,096 bytes. */
const MAX_NAMED_ZONE_COUNT = 3;

interface PushText {
  title: string;
  body: string;
}

export function renderPushText(delivery: Delivery, now: Date): PushText {
  switch (delivery.kind) {
    case 'test':
      return PUSH_TEXTS[delivery.locale].test;
    case 'device_offline':
      return renderOfflineText(delivery, now);
    default:
      return renderAlertText(delivery, now);
  }
}

function renderOfflineText(
  { locale, wearerName, lastSeenAt }: OfflineDelivery,
  now: Date,
): PushText {
  const texts = PUSH_TEXTS[locale];
  return {
    title: texts.formatOfflineTitle(wearerName),
    body: texts.formatOfflineBody(formatAge(lastSeenAt, now)),
  };
}

function renderAlertText(delivery: AlertDelivery, now: Date): PushText {
  const texts = PUSH_TEXTS[delivery.locale];
  const headline = renderHeadline(delivery);
  const { occurredAt } = delivery;

  const sentences: string[] = [];
  if (delivery.kind === 'reminder') sentences.push(texts.unacknowledged);
  if (!isCurrent(occurredAt, now)) sentences.push(texts.formatEventAge(formatAge(occurredAt, now)));
  sentences.push(renderPosition(delivery, now));

  // A delayed first push also takes this form, so that it does not read as unanswered.
  if (delivery.isAcknowledged) {
    const title = texts.formatAcknowledgement(delivery.ackByName ?? texts.unnamedCaregiver);
    return { title, body: joinSentences([headline, ...sentences]) };
  }
  return { title: headline, body: joinSentences(sentences) };
}

function renderHeadline(delivery: AlertDelivery): string {
  const { locale, wearerName, batteryPct } = delivery;
  const texts = PUSH_TEXTS[locale];
  if (delivery.kind === 'repeated') return texts.formatRepeatedSos(wearerName);

  const headline = texts.headlines[delivery.alertType]({
    wearerName,
    zoneNames: renderZoneNames(delivery),
    ruleDuration: formatDuration(delivery.ruleMinutes ?? 0),
  });
  const showsBattery = delivery.alertType === 'battery' && batteryPct !== null;
  return showsBattery ? `${headline} (${batteryPct}%)` : headline;
}

function renderZoneNames({ locale, zoneNames }: AlertDelivery): string {
  return zoneNames.length > MAX_NAMED_ZONE_COUNT
    ? PUSH_TEXTS[locale].formatZoneCount(zoneNames.length)
    : new Intl.ListFormat(locale).format(zoneNames);
}

function renderPosition(
  { locale, positionDescription, accuracyM, fixAt }: AlertDelivery,
  now: Date,
): string {
  const texts = PUSH_TEXTS[locale];
  if (positionDescription === null || accuracyM === null || fixAt === null) return texts.noPosition;

  const phrase = formatPosition(positionDescription, locale);
  const position = isApproximatePosition(positionDescription, accuracyM)
    ? texts.formatApproximatePosition(phrase, formatDistance(accuracyM, locale))
    : phrase;

  return isCurrent(fixAt, now)
    ? capitalizeFirstLetter(position)
    : texts.formatEarlierPosition(position, formatAge(fixAt, now));
}

function isCurrent(at: Date, now: Date): boolean {
  return getElapsedMs(at, now) <= MAX_CURRENT_AGE_MS;
}

function formatAge(at: Date, now: Date): string {
  return formatDuration(Math.round(getElapsedMs(at, now) / MINUTE_MS));
}

function joinSentences(sentences: string[]): string {
  return sentences.map((sentence) => `${sentence}.`).join(' ');
}
