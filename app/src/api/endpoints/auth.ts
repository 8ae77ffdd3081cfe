import { sessionSchema } from '@nearwell/shared';
import type {
  ResetConfirmation,
  ResetRequest,
  Session,
  SignInRequest,
  SignUpRequest,
} from '@nearwell/shared';

import { requestJson, sendRequest } from '../httpClient';

export function signUp(data: SignUpRequest): Promise<Session> {
  return requestJson(sessionSchema, { method: 'POST', url: '/auth/signup', data });
}

export function signIn(data: SignInRequest): Promise<Session> {
  return requestJson(sessionSchema, { method: 'POST', url: '/auth/login', data });
}

export async function signOut(): Promise<void> {
  await sendRequest({ method: 'POST', url: '/auth/logout' });
}

export async function requestPasswordReset(data: ResetRequest): Promise<void> {
  await sendRequest({ method: 'POST', url: '/auth/reset', data });
}

export async function confirmPasswordReset(data: ResetConfirmation): Promise<void> {
  await sendRequest({ method: 'POST', url: '/auth/reset/confirm', data });
}
