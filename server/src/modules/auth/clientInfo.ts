import { resolveLocale } from '@nearwell/shared';
import type { Locale } from '@nearwell/shared';
import type { Request } from 'express';

export interface ClientInfo {
  ipAddress: string;
  /** The language of the emails that the request causes. */
  locale: Locale;
}

export function getClientInfo(request: Request): ClientInfo {
  return {
    // `request.ip` is undefined once the client has disconnected.
    ipAddress: request.ip ?? 'unknown',
    locale: resolveLocale(request.acceptsLanguages()[0]),
  };
}
