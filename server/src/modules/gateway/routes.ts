import { createSimNumberSchema, imeiSchema } from '@nearwell/shared';
import { Router } from 'express';
import { z } from 'zod';

import { listUnconfirmedConfigs, registerPendant } from './service';
import type { ServerContext } from '../../context';
import { parseInput } from '../../errors';

const pendantParamsSchema = z.object({ imei: imeiSchema });
const registrationSchema = z.object({ simNumber: createSimNumberSchema() });
const configsQuerySchema = z.object({ cursor: z.literal('').or(imeiSchema).optional() });

export function createGatewayRouter(context: ServerContext): Router {
  const router = Router();

  router.put('/gateway/devices/:imei', async (request, response) => {
    const { imei } = parseInput(pendantParamsSchema, request.params);
    const { simNumber } = parseInput(registrationSchema, request.body);
    const { isNew } = await registerPendant(context, { imei, simNumber });
    response.status(isNew ? 201 : 200).json({ imei, simNumber });
  });

  router.get('/gateway/configs', async (request, response) => {
    const { cursor } = parseInput(configsQuerySchema, request.query);
    response.json(await listUnconfirmedConfigs(context, cursor));
  });

  return router;
}
