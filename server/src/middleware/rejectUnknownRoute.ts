import type { Request } from 'express';

import { HttpError } from '../errors';

export function rejectUnknownRoute(request: Request): never {
  const path = request.baseUrl + request.path;
  throw new HttpError('not_found', `No route matches ${request.method} ${path}`);
}
