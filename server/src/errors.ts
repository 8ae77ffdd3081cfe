import { API_ERROR_STATUSES, isValidationCode, VALIDATION_MESSAGES } from '@nearwell/shared';
import type { ApiErrorCode } from '@nearwell/shared';
import type { z } from 'zod';

/** Bounds the size of the error response for a long invalid list. */
const MAX_REPORTED_ISSUE_COUNT = 20;

interface HttpErrorDetails {
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** An expected refusal. The error handler sends it with the status that belongs to `code`. */
export class HttpError extends Error {
  readonly status: number;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: HttpErrorDetails = {},
  ) {
    super(message);
    this.status = API_ERROR_STATUSES[code];
  }
}

/** `fields` maps each invalid field's path to a ValidationCode or a technical message. */
export function createInputError(fields: Record<string, string>): HttpError {
  const message = Object.entries(fields)
    .map(
      ([path, cause]) => `${path}: ${isValidationCode(cause) ? VALIDATION_MESSAGES[cause] : cause}`,
    )
    .join('; ');
  return new HttpError('invalid_input', message, { fields });
}

/** Returns `input` parsed by `schema`, or throws a 400 that names each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT)) {
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw createInputError(fields);
}
