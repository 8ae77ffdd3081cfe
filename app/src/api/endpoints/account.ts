import { accountSchema } from '@nearwell/shared';
import type { Account, AccountDeletionRequest, AccountUpdate } from '@nearwell/shared';

import { requestJson, sendRequest } from '../httpClient';

export function getAccount(signal: AbortSignal): Promise<Account> {
  return requestJson(accountSchema, { url: '/account', signal });
}

export function updateAccount(data: AccountUpdate): Promise<Account> {
  return requestJson(accountSchema, { method: 'PATCH', url: '/account', data });
}

export async function requestAccountDeletion(data: AccountDeletionRequest): Promise<void> {
  await sendRequest({ method: 'POST', url: '/account/deletion', data });
}

export async function sendTestNotification(): Promise<void> {
  await sendRequest({ method: 'POST', url: '/account/test-notification' });
}
