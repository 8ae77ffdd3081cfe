import { z } from 'zod';

/** Every API error code, with its HTTP status. */
export const API_ERROR_STATUSES = {
  invalid_input: 400,
  invalid_code: 400,
  invalid_photo: 400,
  wearer_name_mismatch: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  wrong_password: 403,
  owner_required: 403,
  not_found: 404,
  device_not_found: 404,
  email_taken: 409,
  device_already_claimed: 409,
  already_member: 409,
  alert_not_open: 409,
  ownership_transfer_required: 409,
  push_token_missing: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_failed: 502,
  database_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export function isApiErrorCode(text: string): text is ApiErrorCode {
  return Object.keys(API_ERROR_STATUSES).includes(text);
}

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Maps a field path such as "sosContact.phone" to a ValidationCode or a technical message. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
