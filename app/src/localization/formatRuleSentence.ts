import { formatDuration } from '@nearwell/shared';
import type { InactivityRule, OutOfZoneRule } from '@nearwell/shared';
import { t } from 'i18next';

import { formatList } from './formatList';
import { formatTimeOfDay } from './formatTime';

const MAX_LISTED_ZONE_COUNT = 3;
/** A control character, which no name can contain, so that a name is never read as markup. */
const VALUE_DELIMITER = '\u001F';

/** A saved rule, or the values of its editor. `minutes` is NaN while it is not a number. */
export type RuleSettings =
  | Pick<OutOfZoneRule, 'type' | 'minutes' | 'zoneIds'>
  | Pick<InactivityRule, 'type' | 'minutes' | 'activeFrom' | 'activeTo'>;

export type ZoneNamesById = ReadonlyMap<string, string>;

export function indexZoneNames(zones: readonly { id: string; name: string }[]): ZoneNamesById {
  return new Map(zones.map(({ id, name }) => [id, name]));
}

/** Returns the sentence in parts. Those at odd indexes are the rule's values. */
export function formatRuleSentence(
  rule: RuleSettings,
  wearerName: string,
  zoneNamesById: ZoneNamesById = new Map(),
): string[] {
  return formatDelimitedSentence(rule, wearerName, zoneNamesById).split(VALUE_DELIMITER);
}

function formatDelimitedSentence(
  rule: RuleSettings,
  name: string,
  zoneNamesById: ZoneNamesById,
): string {
  const durationText = Number.isNaN(rule.minutes) ? '… min' : formatDuration(rule.minutes);
  const duration = delimitValue(durationText);

  if (rule.type === 'out_of_zone') {
    if (rule.zoneIds.length === 0) return t('rules.sentences.noZones', { name, duration });
    const zones = formatList(summarizeZones(rule.zoneIds, zoneNamesById).map(delimitValue));
    return t('rules.sentences.outOfZone', { name, duration, zones });
  }

  if (!rule.activeFrom || !rule.activeTo)
    return t('rules.sentences.inactivity', { name, duration });
  const from = delimitValue(formatTimeOfDay(rule.activeFrom));
  const to = delimitValue(formatTimeOfDay(rule.activeTo));
  return t('rules.sentences.inactivityWithHours', { name, duration, from, to });
}

/** Names the first zones and counts the rest, along with any that this phone has not loaded yet. */
function summarizeZones(zoneIds: string[], zoneNamesById: ZoneNamesById): string[] {
  const nameCount =
    zoneIds.length > MAX_LISTED_ZONE_COUNT ? MAX_LISTED_ZONE_COUNT - 1 : zoneIds.length;
  const names = zoneIds.slice(0, nameCount).flatMap((id) => zoneNamesById.get(id) ?? []);
  const count = zoneIds.length - names.length;

  if (count === 0) return names;
  if (names.length === 0) return [t('zones.count', { count })];
  return [...names, t('rules.sentences.otherZones', { count })];
}

function delimitValue(value: string): string {
  return VALUE_DELIMITER + value + VALUE_DELIMITER;
}
