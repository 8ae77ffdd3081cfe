import { zoneInputSchema, zoneUpdateSchema } from '@nearwell/shared';
import { Router } from 'express';

import { createZone, deleteZone, listZones, updateZone } from './service';
import type { ServerContext } from '../../context';
import { parseInput } from '../../errors';
import { parseIdParam } from '../../middleware/requireMembership';

export function createZonesRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/devices/:deviceId/zones', async (_request, response) => {
    response.json({ items: await listZones(context, response.locals.access) });
  });

  router.post('/devices/:deviceId/zones', async (request, response) => {
    const input = parseInput(zoneInputSchema, request.body);
    response.status(201).json(await createZone(context, response.locals.access, input));
  });

  router.patch('/devices/:deviceId/zones/:zoneId', async (request, response) => {
    const zoneId = parseIdParam(request.params, 'zoneId');
    const update = parseInput(zoneUpdateSchema, request.body);
    response.json(await updateZone(context, response.locals.access, zoneId, update));
  });

  router.delete('/devices/:deviceId/zones/:zoneId', async (request, response) => {
    await deleteZone(context, response.locals.access, parseIdParam(request.params, 'zoneId'));
    response.status(204).end();
  });

  return router;
}
