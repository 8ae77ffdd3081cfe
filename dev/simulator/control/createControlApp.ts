import { fileURLToPath } from 'node:url';

import { parseInput } from '@nearwell/server/errors';
import { createErrorHandler } from '@nearwell/server/middleware/errorHandler';
import { MINUTE_MS } from '@nearwell/shared';
import express from 'express';
import type { Express } from 'express';
import { z } from 'zod';

import { formatCurlExample } from './formatCurlExample';
import { getFeeds } from './getFeeds';
import { DEV_PORTS } from '../../ports';
import { TEST_LOGINS, TEST_PASSWORD } from '../../seed/testLogins';
import type { DevServer } from '../../server/startDevServer';
import { FLEET } from '../fleet';
import { pendantActionSchema } from '../pendantAction';
import type { RunningSimulator } from '../startSimulator';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('./public', import.meta.url));

const ASSET_MODULES_BY_PATH = {
  '/icon.png': '@nearwell/app/assets/icon.png',
  '/urbanist-500.ttf': '@expo-google-fonts/urbanist/500Medium/Urbanist_500Medium.ttf',
  '/urbanist-700.ttf': '@expo-google-fonts/urbanist/700Bold/Urbanist_700Bold.ttf',
};

const pendantParamsSchema = z.object({ imei: z.enum(FLEET.map(({ imei }) => imei)) });
const advanceRequestSchema = z.object({ minutes: z.int().min(1).max(1440) });

/** Serves the control page and the routes that it calls. */
export function createControlApp(
  server: DevServer,
  simulator: RunningSimulator,
  { themeCss }: { themeCss: string },
): Express {
  const app = express();

  app.use(express.static(PUBLIC_DIRECTORY));
  app.get('/theme.css', (_request, response) => {
    response.type('css').send(themeCss);
  });
  for (const [path, specifier] of Object.entries(ASSET_MODULES_BY_PATH)) {
    app.get(path, (_request, response) => {
      // The repository may be inside a directory whose name starts with a dot.
      response.sendFile(fileURLToPath(import.meta.resolve(specifier)), { dotfiles: 'allow' });
    });
  }

  app.use(express.json());
  app.get('/setup', (_request, response) => {
    response.json({
      logins: TEST_LOGINS,
      password: TEST_PASSWORD,
      curlExample: formatCurlExample(server),
      ports: DEV_PORTS,
    });
  });
  app.get('/state', async (_request, response) => {
    const feeds = await getFeeds(server);
    response.json({ now: server.clock.now(), pendants: simulator.listStatuses(), ...feeds });
  });
  app.post('/pendants/:imei/actions', async (request, response) => {
    const { imei } = parseInput(pendantParamsSchema, request.params);
    await simulator.performAction(imei, parseInput(pendantActionSchema, request.body));
    response.status(204).end();
  });
  app.post('/clock/advance', async (request, response) => {
    const { minutes } = parseInput(advanceRequestSchema, request.body);
    await simulator.advanceClock(minutes * MINUTE_MS);
    response.status(204).end();
  });

  app.use(createErrorHandler(server.context.logger));
  return app;
}
