import { deviceUpdateSchema, fixesQuerySchema, unpairRequestSchema } from '@nearwell/shared';
import { Router } from 'express';

import { listFixesOfDay } from './history';
import { claimDevice, parseClaimRequest, unpairDevice } from './pairing';
import { getDevice, getLatestState, listDevices, updateDevice } from './service';
import type { ServerContext } from '../../context';
import { parseInput } from '../../errors';
import { requireOwner } from '../../middleware/requireMembership';

export function createDevicesRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/devices', async (_request, response) => {
    response.json({ items: await listDevices(context, response.locals.session.accountId) });
  });

  router.post('/devices', async (request, response) => {
    const claim = await parseClaimRequest(context, request.body);
    response.status(201).json(await claimDevice(context, response.locals.session.accountId, claim));
  });

  router.get('/devices/:deviceId', async (_request, response) => {
    response.json(await getDevice(context, response.locals.access));
  });

  router.patch('/devices/:deviceId', requireOwner, async (request, response) => {
    const update = parseInput(deviceUpdateSchema, request.body);
    response.json(await updateDevice(context, response.locals.access, update));
  });

  router.get('/devices/:deviceId/latest', async (_request, response) => {
    response.json(await getLatestState(context, response.locals.access));
  });

  router.get('/devices/:deviceId/fixes', async (request, response) => {
    const { day } = parseInput(fixesQuerySchema, request.query);
    response.json({ items: await listFixesOfDay(context, response.locals.access, day) });
  });

  router.post('/devices/:deviceId/unpair', requireOwner, async (request, response) => {
    const input = parseInput(unpairRequestSchema, request.body);
    await unpairDevice(context, response.locals.access, input);
    response.status(204).end();
  });

  return router;
}
