import { getElapsedMs, MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import { z } from 'zod';

import type { PushResult } from './pushSender';

/** FCM gives these codes for a bad token, and also for a bad payload or configuration. */
const AMBIGUOUS_TOKEN_CODES = ['INVALID_ARGUMENT', 'SENDER_ID_MISMATCH'];
/** FCM asks for at least this delay after a 429. */
const MIN_QUOTA_DELAY_MS = MINUTE_MS;

const errorBodySchema = z.object({
  error: z.object({
    details: z.array(z.object({ '@type': z.string(), errorCode: z.string().optional() })),
  }),
});

export interface FcmFailure {
  httpStatus: number;
  errorCode?: string;
  hasBadRequestDetail: boolean;
  retryAfterMs?: number;
}

export function parseFcmFailure(response: Response, body: unknown, now: Date): FcmFailure {
  const details = errorBodySchema.safeParse(body).data?.error.details ?? [];
  return {
    httpStatus: response.status,
    errorCode: details.find((detail) => detail.errorCode)?.errorCode,
    hasBadRequestDetail: details.some((detail) => detail['@type'].endsWith('.BadRequest')),
    retryAfterMs: parseRetryAfterMs(response.headers.get('Retry-After'), now),
  };
}

/** `isRequestVerified` says that FCM has accepted the same kind of request for another token. */
export function classifyFcmFailure(failure: FcmFailure, isRequestVerified: boolean): PushResult {
  const { httpStatus, errorCode = 'UNSPECIFIED_ERROR', retryAfterMs } = failure;
  const reason = `FCM ${httpStatus} ${errorCode}`;

  const isTokenInvalid =
    isRequestVerified && !failure.hasBadRequestDetail && AMBIGUOUS_TOKEN_CODES.includes(errorCode);
  if (errorCode === 'UNREGISTERED' || isTokenInvalid) return { status: 'unregistered' };

  if (httpStatus === 429) {
    return {
      status: 'retry',
      reason,
      retryAfterMs: Math.max(retryAfterMs ?? 0, MIN_QUOTA_DELAY_MS),
    };
  }
  if (httpStatus >= 500 || isAccessTokenRefused(failure)) {
    return { status: 'retry', reason, retryAfterMs };
  }
  return { status: 'rejected', reason };
}

export function isAccessTokenRefused({ httpStatus, errorCode }: FcmFailure): boolean {
  return httpStatus === 401 && errorCode === undefined;
}

/** The header holds either a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null, now: Date): number | undefined {
  if (header === null) return undefined;
  const delayMs = /^\d{1,6}$/.test(header)
    ? Number(header) * SECOND_MS
    : getElapsedMs(now, new Date(header));
  return delayMs > 0 ? delayMs : undefined;
}
