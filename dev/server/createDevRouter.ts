import { parseInput } from '@nearwell/server/errors';
import type { PushMessage } from '@nearwell/server/services/pushSender';
import type { Worker } from '@nearwell/server/workers/pollingWorker';
import { SECOND_MS, SERVER_TIME_HEADER } from '@nearwell/shared';
import cors from 'cors';
import { json, Router } from 'express';
import { z } from 'zod';

import type { AdjustableClock } from './AdjustableClock';
import type { FakePushSender } from './FakePushSender';
import type { InMemoryMailer } from './InMemoryMailer';
import { requireLoopback } from './requireLoopback';

const MAX_ADVANCE_SECONDS = 10 * 365 * 24 * 3600;
const PREFLIGHT_MAX_AGE_SECONDS = 3600;

const advanceRequestSchema = z.object({ seconds: z.number().min(0).max(MAX_ADVANCE_SECONDS) });

export interface DevServices {
  clock: AdjustableClock;
  mailer: InMemoryMailer;
  pushSender: FakePushSender;
}

/** Mounted ahead of the API. Another host reaches only the caregiver routes and a token's own feed. */
export function createDevRouter(
  { clock, mailer, pushSender }: DevServices,
  workers: Worker,
): Router {
  const router = Router();

  // These precede the CORS headers, so that no web page can read them.
  router.get('/dev/pushes', requireLoopback, (_request, response) => {
    response.json({ items: pushSender.sentPushes.map(toFeedItem) });
  });
  router.get('/dev/emails', requireLoopback, (_request, response) => {
    response.json({ items: mailer.sentEmails });
  });
  router.post('/dev/clock/advance', requireLoopback, json(), async (request, response) => {
    const { seconds } = parseInput(advanceRequestSchema, request.body);
    clock.advance(seconds * SECOND_MS);
    await workers.runDueWork();
    response.json({ now: clock.now() });
  });
  router.post('/dev/clock/pause', requireLoopback, (_request, response) => {
    clock.pause();
    response.json({ now: clock.now() });
  });
  router.use(['/gateway', '/health', '/metrics'], requireLoopback, (_request, _response, next) => {
    next('router');
  });

  router.use(cors({ exposedHeaders: [SERVER_TIME_HEADER], maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  router.get('/dev/pushes/:token', (request, response) => {
    const pushes = pushSender.sentPushes.filter(({ token }) => token === request.params.token);
    response.json({ items: pushes.map(toFeedItem) });
  });

  return router;
}

function toFeedItem({ token, priority, title, body, data }: PushMessage): Partial<PushMessage> {
  return { token, priority, title, body, data };
}
