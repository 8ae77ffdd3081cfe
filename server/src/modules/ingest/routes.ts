import { GATEWAY_BATCH_MAX_COUNT } from '@nearwell/shared';
import { Router } from 'express';

import { ingestMessages } from './ingestMessages';
import type { ServerContext } from '../../context';
import { createInputError, HttpError } from '../../errors';

export function createIngestRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/gateway/messages', async (request, response) => {
    const results = await ingestMessages(context, parseBatch(request.body));
    response.json({ results });
  });

  return router;
}

function parseBatch(body: unknown): unknown[] {
  if (body === undefined) {
    throw createInputError({ body: 'must be a message or an array of messages' });
  }
  const inputs: unknown[] = Array.isArray(body) ? body : [body];
  if (inputs.length > GATEWAY_BATCH_MAX_COUNT) {
    throw new HttpError(
      'payload_too_large',
      `body must have at most ${GATEWAY_BATCH_MAX_COUNT} messages, received ${inputs.length}`,
    );
  }
  return inputs;
}
