import type { Rule, Zone } from '@nearwell/shared';

import { hasLostAllZones } from '../../domain/hasLostAllZones';

export type RuleStatus =
  | { kind: 'noZones' | 'off' | 'paused' | 'positionUnknown' }
  | { kind: 'alerted' | 'away'; at: string }
  | { kind: 'atZone'; zoneName: string };

export interface WearerState {
  isDeviceOnline: boolean;
  /** The zones that the wearer is known to be in now, smallest first. */
  occupiedZones: readonly Pick<Zone, 'id' | 'name'>[];
}

/** Returns null for a running inactivity rule, whose count only the server knows. */
export function getRuleStatus(rule: Rule, wearer: WearerState): RuleStatus | null {
  if (hasLostAllZones(rule)) return { kind: 'noZones' };
  if (!rule.enabled) return { kind: 'off' };
  if (!wearer.isDeviceOnline) return { kind: 'paused' };
  if (rule.firedAt) return { kind: 'alerted', at: rule.firedAt };
  if (rule.type === 'inactivity') return null;
  if (rule.outsideSince) return { kind: 'away', at: rule.outsideSince };

  const zone = wearer.occupiedZones.find(({ id }) => rule.zoneIds.includes(id));
  return zone ? { kind: 'atZone', zoneName: zone.name } : { kind: 'positionUnknown' };
}
