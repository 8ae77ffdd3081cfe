import { Router } from 'express';

import { getHealth } from './health';
import { renderMetrics } from './renderMetrics';
import type { ServerContext } from '../../context';
import { requireBearerToken } from '../../middleware/bearerToken';
import type { Worker } from '../../workers/pollingWorker';

export function createOperationsRouter(context: ServerContext, workers: Worker): Router {
  const router = Router();
  const requireMetricsToken = requireBearerToken(context.config.metricsToken);

  router.get('/health', async (_request, response) => {
    const health = await getHealth(context.database, workers);
    const isHealthy = health.isDatabaseAvailable && health.areWorkersHealthy;
    response.status(isHealthy ? 200 : 503).json(health);
  });

  router.get('/metrics', requireMetricsToken, async (_request, response) => {
    const text = await renderMetrics(context);
    response.type(context.metrics.registry.contentType).send(text);
  });

  return router;
}
