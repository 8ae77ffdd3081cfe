import { json, Router } from 'express';

import type { ServerContext } from './context';
import { requireBearerToken } from './middleware/bearerToken';
import { forceJsonContentType } from './middleware/forceJsonContentType';
import { rejectUnknownRoute } from './middleware/rejectUnknownRoute';
import { requireMembership } from './middleware/requireMembership';
import { requireSession } from './middleware/requireSession';
import { createAccountRouter } from './modules/account/routes';
import { createAlertsRouter } from './modules/alerts/routes';
import { createAuthRouter } from './modules/auth/routes';
import { createDevicesRouter } from './modules/devices/routes';
import { createGatewayRouter } from './modules/gateway/routes';
import { createIngestRouter } from './modules/ingest/routes';
import { createMembersRouter } from './modules/members/routes';
import { createOperationsRouter } from './modules/operations/routes';
import { createPushRouter } from './modules/push/routes';
import { createRulesRouter } from './modules/rules/routes';
import { createSettingsRouter } from './modules/settings/routes';
import { createZonesRouter } from './modules/zones/routes';
import type { Worker } from './workers/pollingWorker';

/** The order is the access control: each guard protects all that is mounted after it. */
export function createApiRouter(context: ServerContext, workers: Worker): Router {
  const router = Router();

  router.use(createOperationsRouter(context, workers));

  router.use('/gateway', requireBearerToken(context.config.gatewayToken));
  router.use('/gateway', forceJsonContentType, json({ limit: '1mb' }));
  router.use(createIngestRouter(context));
  router.use(createGatewayRouter(context));
  router.use('/gateway', rejectUnknownRoute);

  router.use(json({ limit: '64kb' }));
  router.use(createAuthRouter(context));

  router.use(requireSession(context));
  router.use(createAccountRouter(context));
  router.use(createPushRouter(context));
  router.use(createAlertsRouter(context));

  router.use('/devices/:deviceId', requireMembership(context));
  router.use(createDevicesRouter(context));
  router.use(createSettingsRouter(context));
  router.use(createMembersRouter(context));
  router.use(createZonesRouter(context));
  router.use(createRulesRouter(context));

  router.use(rejectUnknownRoute);
  return router;
}
