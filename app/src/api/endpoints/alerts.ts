import { alertPageSchema, alertSchema } from '@nearwell/shared';
import type { Alert, AlertPage, AlertState, AlertType } from '@nearwell/shared';

import { requestJson } from '../httpClient';

export interface AlertQuery {
  deviceId?: string;
  states?: readonly AlertState[];
  types?: readonly AlertType[];
  cursor?: string | null;
}

export function listAlerts(
  { deviceId, states, types, cursor }: AlertQuery,
  signal: AbortSignal,
): Promise<AlertPage> {
  const params = { deviceId, state: states?.join(','), type: types?.join(','), cursor };
  return requestJson(alertPageSchema, { url: '/alerts', params, signal });
}

export function getAlert(alertId: string, signal: AbortSignal): Promise<Alert> {
  return requestJson(alertSchema, { url: `/alerts/${alertId}`, signal });
}

export function acknowledgeAlert(alertId: string): Promise<Alert> {
  return requestJson(alertSchema, { method: 'POST', url: `/alerts/${alertId}/ack` });
}
