import type { RequestHandler } from 'express';

import type { ServerContext } from '../context';
import { HttpError } from '../errors';
import { getBearerToken } from './bearerToken';
import { resumeSession } from '../modules/auth/sessions';
import type { ActiveSession } from '../modules/auth/sessions';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set by `requireSession`. */
    session: ActiveSession;
  }
}

export function requireSession(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const session = await resumeSession(context, getBearerToken(request));
    if (!session) throw new HttpError('unauthenticated', 'The session is unknown or has ended');
    response.locals.session = session;
    next();
  };
}
