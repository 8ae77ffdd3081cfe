import {
  resetConfirmationSchema,
  resetRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from '@nearwell/shared';
import { Router } from 'express';

import { getClientInfo } from './clientInfo';
import { confirmPasswordReset, requestPasswordReset } from './passwordReset';
import { signIn, signOut, signUp } from './service';
import type { ServerContext } from '../../context';
import { parseInput } from '../../errors';
import { requireSession } from '../../middleware/requireSession';

export function createAuthRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/signup', async (request, response) => {
    const input = parseInput(signUpRequestSchema, request.body);
    response.status(201).json(await signUp(context, input, getClientInfo(request)));
  });

  router.post('/auth/login', async (request, response) => {
    const input = parseInput(signInRequestSchema, request.body);
    response.json(await signIn(context, input, getClientInfo(request)));
  });

  router.post('/auth/logout', requireSession(context), async (_request, response) => {
    await signOut(context, response.locals.session.sessionId);
    response.status(204).end();
  });

  router.post('/auth/reset', async (request, response) => {
    const input = parseInput(resetRequestSchema, request.body);
    await requestPasswordReset(context, input, getClientInfo(request));
    response.status(202).end();
  });

  router.post('/auth/reset/confirm', async (request, response) => {
    const input = parseInput(resetConfirmationSchema, request.body);
    await confirmPasswordReset(context, input, getClientInfo(request));
    response.status(204).end();
  });

  return router;
}
