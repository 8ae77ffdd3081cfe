import type { NextFunction, Request } from 'express';

/** Has any body read as UTF-8 JSON, so that a gateway with a wrong type or charset loses no SOS. */
export function forceJsonContentType(
  request: Request,
  _response: unknown,
  next: NextFunction,
): void {
  request.headers['content-type'] = 'application/json';
  next();
}
