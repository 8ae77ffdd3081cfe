import type { Request, RequestHandler } from 'express';

import { HttpError } from '../errors';
import { isSameSecret } from '../services/secrets';

export function getBearerToken(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) {
    throw new HttpError('unauthenticated', 'The Authorization header must be "Bearer <token>"');
  }
  return token;
}

/** Admits only requests that carry `expectedToken`, a secret from the server's configuration. */
export function requireBearerToken(expectedToken: string): RequestHandler {
  return (request, _response, next) => {
    if (!isSameSecret(getBearerToken(request), expectedToken)) {
      throw new HttpError('unauthenticated', 'The bearer token is not valid for this route');
    }
    next();
  };
}
