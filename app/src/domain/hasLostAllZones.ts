import type { Rule } from '@nearwell/shared';

export function hasLostAllZones(rule: Rule): boolean {
  return rule.type === 'out_of_zone' && rule.zoneIds.length === 0;
}
