import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';

import type { Router } from 'express';

import type { ServerConfig, ServerContext, ServerServices } from './context';
import { createApiRouter } from './createApiRouter';
import { createApp } from './createApp';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { closeHttpServer, openHttpServer } from './httpServer';
import { createMetrics } from './services/metrics';
import { startDeadlineWorker } from './workers/deadlineWorker';
import { combineWorkers } from './workers/pollingWorker';
import type { Worker } from './workers/pollingWorker';
import { startPushWorker } from './workers/pushWorker';
import { startRetentionWorker } from './workers/retentionWorker';

const POOL_CONFIG = { maxConnectionCount: 10, planCacheMode: 'auto' } as const;
/** The outbox is usually empty, and a plan cached for that size would scan all of a backlog. */
const EMERGENCY_POOL_CONFIG = {
  maxConnectionCount: 5,
  planCacheMode: 'force_custom_plan',
} as const;
/** A sibling of both src/ and dist/. */
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

export interface ServerOptions {
  config: ServerConfig;
  services: ServerServices;
  /** Returns routes that the entry point mounts ahead of the API. */
  createExtraRouter?: (context: ServerContext, workers: Worker) => Router;
}

export interface RunningServer {
  port: number;
  context: ServerContext;
  workers: Worker;
  stop: () => Promise<void>;
}

/** Migrates the database, listens, and starts the workers. A failure leaves nothing running. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, services, createExtraRouter } = options;
  await migrateDatabase(config.databaseUrl, MIGRATIONS_DIRECTORY);
  const httpServer = await openHttpServer(config);

  // Nothing below is awaited before the handler is attached, so no request can be missed.
  const context: ServerContext = {
    ...services,
    config,
    metrics: createMetrics(),
    database: createDatabase(config.databaseUrl, POOL_CONFIG, services.logger),
    emergencyDatabase: createDatabase(config.databaseUrl, EMERGENCY_POOL_CONFIG, services.logger),
  };
  const workers = combineWorkers([
    startDeadlineWorker(context),
    startPushWorker(context),
    startRetentionWorker(context),
  ]);

  async function stopServer(): Promise<void> {
    // The workers outlive the requests, so that a fall still opens while those drain.
    await closeHttpServer(httpServer);
    await workers.stop();
    await Promise.all([context.database.$client.end(), context.emergencyDatabase.$client.end()]);
  }

  try {
    const extraRouters = createExtraRouter ? [createExtraRouter(context, workers)] : [];
    const app = createApp(context, [...extraRouters, createApiRouter(context, workers)]);
    httpServer.on('request', app);
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { port: (httpServer.address() as AddressInfo).port, context, workers, stop: stopServer };
}
