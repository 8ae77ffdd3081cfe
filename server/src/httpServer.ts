import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { Server } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';

import type { ServerConfig } from './context';
import { waitWithTimeout } from './services/timeout';

/** Longer than the app's 10 s polling interval and a load balancer's usual 60 s idle timeout. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 10_000;
const DRAIN_INTERVAL_MS = 50;

export async function openHttpServer({ tls, port, host }: ServerConfig): Promise<Server> {
  const server = tls ? createHttpsServer(tls) : createHttpServer();
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server.listen(port, host), 'listening');
  return server;
}

/** Stops listening, and gives the requests in progress DRAIN_TIMEOUT_MS to finish. */
export async function closeHttpServer(server: Server): Promise<void> {
  // `close` ends only the keep-alive connections that are idle at the time of the call.
  const timer = setInterval(() => server.closeIdleConnections(), DRAIN_INTERVAL_MS);
  try {
    await waitWithTimeout(once(server.close(), 'close'), DRAIN_TIMEOUT_MS);
  } catch {
    server.closeAllConnections();
  } finally {
    clearInterval(timer);
  }
}
