import { createListSchema, ruleSchema } from '@nearwell/shared';
import type { Rule, RuleInput, RuleUpdate } from '@nearwell/shared';

import { requestJson, sendRequest } from '../httpClient';

export async function listRules(deviceId: string, signal: AbortSignal): Promise<Rule[]> {
  const { items } = await requestJson(createListSchema(ruleSchema), {
    url: `/devices/${deviceId}/rules`,
    signal,
  });
  return items;
}

export function createRule(deviceId: string, data: RuleInput): Promise<Rule> {
  return requestJson(ruleSchema, { method: 'POST', url: `/devices/${deviceId}/rules`, data });
}

export function updateRule(deviceId: string, ruleId: string, data: RuleUpdate): Promise<Rule> {
  const url = `/devices/${deviceId}/rules/${ruleId}`;
  return requestJson(ruleSchema, { method: 'PATCH', url, data });
}

export async function deleteRule(deviceId: string, ruleId: string): Promise<void> {
  await sendRequest({ method: 'DELETE', url: `/devices/${deviceId}/rules/${ruleId}` });
}
