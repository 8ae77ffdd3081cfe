import { SERVER_TIME_HEADER } from '@nearwell/shared';
import express from 'express';
import type { Express, Router } from 'express';
import helmet from 'helmet';

import type { ServerContext } from './context';
import { createErrorHandler } from './middleware/errorHandler';

export function createApp(context: ServerContext, routers: Router[]): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);

  app.use(helmet());
  app.use((_request, response, next) => {
    // A cached response could present an old position as current.
    response.set('Cache-Control', 'no-store');
    response.set(SERVER_TIME_HEADER, context.clock.now().toISOString());
    next();
  });
  app.use(routers);
  app.use(createErrorHandler(context.logger));
  return app;
}
