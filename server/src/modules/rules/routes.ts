import { ruleInputSchema } from '@nearwell/shared';
import { Router } from 'express';

import { createRule, deleteRule, listRules, updateRule } from './service';
import type { ServerContext } from '../../context';
import { parseInput } from '../../errors';
import { parseIdParam } from '../../middleware/requireMembership';

export function createRulesRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/devices/:deviceId/rules', async (_request, response) => {
    response.json({ items: await listRules(context, response.locals.access) });
  });

  router.post('/devices/:deviceId/rules', async (request, response) => {
    const input = parseInput(ruleInputSchema, request.body);
    response.status(201).json(await createRule(context, response.locals.access, input));
  });

  router.patch('/devices/:deviceId/rules/:ruleId', async (request, response) => {
    const ruleId = parseIdParam(request.params, 'ruleId');
    response.json(await updateRule(context, response.locals.access, ruleId, request.body));
  });

  router.delete('/devices/:deviceId/rules/:ruleId', async (request, response) => {
    await deleteRule(context, response.locals.access, parseIdParam(request.params, 'ruleId'));
    response.status(204).end();
  });

  return router;
}
