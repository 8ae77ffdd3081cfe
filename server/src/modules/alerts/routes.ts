import { Router } from 'express';

import { acknowledgeAlert } from './acknowledgeAlert';
import { alertQuerySchema } from './alertQuery';
import { getAlert, listAlerts } from './alertService';
import type { ServerContext } from '../../context';
import { parseInput } from '../../errors';
import { parseIdParam } from '../../middleware/requireMembership';

export function createAlertsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/alerts', async (request, response) => {
    const query = parseInput(alertQuerySchema, request.query);
    response.json(await listAlerts(context.database, response.locals.session.accountId, query));
  });

  router.get('/alerts/:alertId', async (request, response) => {
    const alertId = parseIdParam(request.params, 'alertId');
    response.json(await getAlert(context.database, response.locals.session.accountId, alertId));
  });

  router.post('/alerts/:alertId/ack', async (request, response) => {
    const alertId = parseIdParam(request.params, 'alertId');
    response.json(await acknowledgeAlert(context, response.locals.session.accountId, alertId));
  });

  return router;
}
