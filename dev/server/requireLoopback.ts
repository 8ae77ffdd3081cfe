import { HttpError } from '@nearwell/server/errors';
import type { RequestHandler } from 'express';

const LOOPBACK_ADDRESSES = new Set(['127.0.0.1', '::1', '::ffff:127.0.0.1']);

export const requireLoopback: RequestHandler = (request, _response, next) => {
  if (!LOOPBACK_ADDRESSES.has(request.socket.remoteAddress ?? '')) {
    throw new HttpError('not_found', 'This route answers on the loopback interface only');
  }
  next();
};
