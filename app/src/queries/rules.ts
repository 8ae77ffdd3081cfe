import type { Rule, RuleInput, RuleUpdate } from '@nearwell/shared';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, QueryKey, UseQueryResult } from '@tanstack/react-query';

import { getDeviceKey, POLL_INTERVAL_MS } from './devices';
import { removeFromList, storeInList } from './listCache';
import type { Mutation } from './queryClient';
import { createRule, deleteRule, listRules, updateRule } from '../api/endpoints/rules';
import { hasLostAllZones } from '../domain/hasLostAllZones';

/** Polls, because the server changes `outsideSince` and `firedAt` as the wearer moves. */
export function useRules(deviceId: string): UseQueryResult<Rule[]> {
  return useQuery({
    queryKey: getRulesKey(deviceId),
    queryFn: ({ signal }) => listRules(deviceId, signal),
    enabled: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Creates a rule when `editedRule` is undefined. */
export function useSaveRule(
  deviceId: string,
  editedRule: Rule | undefined,
): Mutation<Rule, RuleInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: RuleInput) =>
      editedRule
        ? updateRule(deviceId, editedRule.id, buildRuleUpdate(editedRule, input))
        : createRule(deviceId, input),
    onSuccess: (rule) => storeInList(queryClient, getRulesKey(deviceId), rule),
    // The server refuses a zone that was deleted since the editor loaded it.
    onError: () =>
      void queryClient.invalidateQueries({ queryKey: getDeviceKey(deviceId, 'zones') }),
    onSettled: () => invalidateRules(queryClient, deviceId),
  });
}

export function useSetRuleEnabled({ id, deviceId }: Rule): Mutation<Rule, boolean> {
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations of one scope run in order, so the last of several quick taps wins.
    scope: { id },
    mutationFn: (enabled: boolean) => updateRule(deviceId, id, { enabled }),
    onSuccess: (rule) => storeInList(queryClient, getRulesKey(deviceId), rule),
    onError: () => invalidateRules(queryClient, deviceId),
  });
}

/** The mutation takes the rule's id. */
export function useDeleteRule(deviceId: string): Mutation<void, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (ruleId: string) => deleteRule(deviceId, ruleId),
    onSuccess: (_result, ruleId) => removeFromList(queryClient, getRulesKey(deviceId), ruleId),
    onSettled: () => invalidateRules(queryClient, deviceId),
  });
}

export function invalidateRules(queryClient: QueryClient, deviceId: string): void {
  void queryClient.invalidateQueries({ queryKey: getRulesKey(deviceId) });
}

/**
 * The editors do not show `enabled`, so a save must not undo another caregiver's toggle. Only a rule
 * that lost its zones is enabled, now that it has one again.
 */
function buildRuleUpdate(rule: Rule, input: RuleInput): RuleUpdate {
  return { ...input, enabled: hasLostAllZones(rule) ? true : undefined };
}

function getRulesKey(deviceId: string): QueryKey {
  return getDeviceKey(deviceId, 'rules');
}
