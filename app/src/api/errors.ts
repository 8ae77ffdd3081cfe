import type { ApiErrorCode, ErrorResponse } from '@nearwell/shared';

/** The server answered with an error. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, { code, message, fields = {} }: ErrorResponse['error']) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** The server did not answer within the timeout, or something else answered in its place. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
