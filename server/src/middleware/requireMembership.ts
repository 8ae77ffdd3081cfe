import { idSchema } from '@nearwell/shared';
import type { NextFunction, RequestHandler, Response } from 'express';

import type { ServerContext } from '../context';
import { HttpError } from '../errors';
import { assertOwner, getDeviceAccess } from '../modules/devices/deviceAccess';
import type { DeviceAccess } from '../modules/devices/deviceAccess';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set by `requireMembership`. */
    access: DeviceAccess;
  }
}

/** Returns the path parameter `name` as a UUID. Any other value names no entity, so it is a 404. */
export function parseIdParam(params: Record<string, unknown>, name: string): string {
  const id = idSchema.safeParse(params[name]).data;
  if (!id) throw new HttpError('not_found', `${name} must be a UUID`);
  return id;
}

/** Guards every route under /devices/:deviceId. */
export function requireMembership(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const deviceId = parseIdParam(request.params, 'deviceId');
    const { accountId } = response.locals.session;
    response.locals.access = await getDeviceAccess(context.database, accountId, deviceId);
    next();
  };
}

export function requireOwner(_request: unknown, response: Response, next: NextFunction): void {
  assertOwner(response.locals.access);
  next();
}
