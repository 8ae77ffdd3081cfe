import { createLogger } from '@nearwell/server/services/logger';
import { createPasswordHasher } from '@nearwell/server/services/passwordHasher';
import { startServer } from '@nearwell/server/startServer';
import type { RunningServer } from '@nearwell/server/startServer';

import { AdjustableClock } from './AdjustableClock';
import { createDevRouter } from './createDevRouter';
import type { DevServices } from './createDevRouter';
import { FakePushSender } from './FakePushSender';
import { InMemoryMailer } from './InMemoryMailer';
import { getLatestStoredTime } from './queries';

const METRICS_TOKEN = 'dev-metrics-token';

export interface DevServerOptions {
  databaseUrl: string;
  /** "127.0.0.1", or "0.0.0.0" to serve the local network too. */
  host: string;
  /** 0 selects a free port. */
  port: number;
  gatewayToken: string;
  /** The time at which the clock starts; by default, the system time. */
  startTime?: Date;
  bcryptCost?: number;
  /** LOG_LEVEL overrides it. */
  logLevel?: string;
}

export interface DevServer extends RunningServer, DevServices {
  /** The API's address on the loopback interface. */
  url: string;
}

/** Starts the real server with stand-ins for its clock, mailer and push senders. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { startTime, bcryptCost, logLevel = 'warn', ...config } = options;
  const clock = new AdjustableClock(startTime);
  const mailer = new InMemoryMailer();
  const pushSender = new FakePushSender();
  const devServices = { clock, mailer, pushSender };

  const server = await startServer({
    config: { ...config, metricsToken: METRICS_TOKEN, trustedProxyCount: 0 },
    services: {
      clock,
      mailer,
      pushSenders: { ios: pushSender, android: pushSender },
      passwordHasher: createPasswordHasher(bcryptCost),
      logger: createLogger(process.env.LOG_LEVEL ?? logLevel),
    },
    createExtraRouter: (_context, workers) => createDevRouter(devServices, workers),
  });
  return { ...server, ...devServices, url: `http://127.0.0.1:${server.port}` };
}

/** An earlier run may have advanced the clock. Before its time, every new fix would count as late. */
export async function restoreClock({ clock, context }: DevServer): Promise<void> {
  clock.advanceTo(await getLatestStoredTime(context.database));
}
