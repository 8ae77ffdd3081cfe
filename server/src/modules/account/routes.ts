import { accountDeletionRequestSchema, accountUpdateSchema } from '@nearwell/shared';
import { Router } from 'express';

import { getAccount, requestAccountDeletion, updateAccount } from './service';
import type { ServerContext } from '../../context';
import { parseInput } from '../../errors';

export function createAccountRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/account', async (_request, response) => {
    response.json(await getAccount(context, response.locals.session.accountId));
  });

  router.patch('/account', async (request, response) => {
    const update = parseInput(accountUpdateSchema, request.body);
    response.json(await updateAccount(context, response.locals.session.accountId, update));
  });

  router.post('/account/deletion', async (request, response) => {
    const input = parseInput(accountDeletionRequestSchema, request.body);
    await requestAccountDeletion(context, response.locals.session.accountId, input);
    response.status(202).end();
  });

  return router;
}
