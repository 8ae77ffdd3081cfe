import { pushTokenRequestSchema } from '@nearwell/shared';
import { Router } from 'express';

import { registerPushToken } from './pushTokens';
import { enqueueTestPush } from './testPush';
import type { ServerContext } from '../../context';
import { parseInput } from '../../errors';

export function createPushRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/push-tokens', async (request, response) => {
    const registration = parseInput(pushTokenRequestSchema, request.body);
    const { session } = response.locals;
    response.status(201).json(await registerPushToken(context, session, registration));
  });

  router.post('/account/test-notification', async (_request, response) => {
    await enqueueTestPush(context, response.locals.session.accountId);
    response.status(202).end();
  });

  return router;
}
