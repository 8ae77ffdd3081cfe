import {
  inviteAcceptanceSchema,
  inviteRequestSchema,
  transferRequestSchema,
} from '@nearwell/shared';
import { Router } from 'express';

import { acceptInvite } from './acceptInvite';
import { inviteCaregiver } from './invites';
import { listMemberships, removeMembership, transferOwnership } from './service';
import type { ServerContext } from '../../context';
import { parseInput } from '../../errors';
import { parseIdParam, requireOwner } from '../../middleware/requireMembership';
import { getClientInfo } from '../auth/clientInfo';

export function createMembersRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/devices/:deviceId/members', async (_request, response) => {
    response.json({ items: await listMemberships(context, response.locals.access) });
  });

  router.post('/devices/:deviceId/members', requireOwner, async (request, response) => {
    const input = parseInput(inviteRequestSchema, request.body);
    const { locale } = getClientInfo(request);
    const invite = await inviteCaregiver(context, response.locals.access, input, locale);
    response.status(201).json(invite);
  });

  router.delete('/devices/:deviceId/members/:membershipId', async (request, response) => {
    const membershipId = parseIdParam(request.params, 'membershipId');
    await removeMembership(context, response.locals.access, membershipId);
    response.status(204).end();
  });

  router.post('/devices/:deviceId/transfer', requireOwner, async (request, response) => {
    const input = parseInput(transferRequestSchema, request.body);
    response.json(await transferOwnership(context, response.locals.access, input));
  });

  router.post('/invites/accept', async (request, response) => {
    const input = parseInput(inviteAcceptanceSchema, request.body);
    response.json(await acceptInvite(context, response.locals.session.accountId, input));
  });

  return router;
}
