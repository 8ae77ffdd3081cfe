import type { ErrorResponse } from '@nearwell/shared';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { isDatabaseUnavailable } from '../db/databaseErrors';
import { HttpError } from '../errors';

/** The errors that Express and its body parser raise for a malformed request. */
const requestErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
});

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const { status, code, message, details } = toHttpError(error);
    if (status >= 500) {
      logger.error({ err: error, method: request.method, status }, 'Request failed');
    }
    if (details.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    const body: ErrorResponse = { error: { code, message, fields: details.fields } };
    response.status(status).json(body);
  };
}

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;

  const requestError = requestErrorSchema.safeParse(error).data;
  if (requestError?.limit !== undefined) {
    return new HttpError('payload_too_large', `body must be at most ${requestError.limit} bytes`);
  }
  if (requestError) {
    return new HttpError('invalid_input', `The request is malformed: ${requestError.message}`);
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError('database_unavailable', 'The database is unavailable; retry the request');
  }
  return new HttpError('internal_error', 'The server failed to handle the request');
}
