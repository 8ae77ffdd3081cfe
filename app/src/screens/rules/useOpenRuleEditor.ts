import type { Rule } from '@nearwell/shared';

import { useAppNavigation } from '../../navigation/routes';

const EDITOR_ROUTES = {
  out_of_zone: 'OutOfZoneRuleEditor',
  inactivity: 'InactivityRuleEditor',
} as const;

/** Without a `ruleId`, the returned function opens the editor for a new rule. */
export function useOpenRuleEditor(): (type: Rule['type'], ruleId?: string) => void {
  const navigation = useAppNavigation();
  return (type, ruleId) => navigation.navigate(EDITOR_ROUTES[type], { ruleId });
}
