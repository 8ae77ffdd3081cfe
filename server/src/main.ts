import { PLATFORMS } from '@nearwell/shared';
import { collectDefaultMetrics } from 'prom-client';

import { ConfigError, parseConfig } from './config/parseConfig';
import type { ProductionConfig } from './config/parseConfig';
import { createApnsSender } from './services/apnsSender';
import { systemClock } from './services/clock';
import { createFcmSender } from './services/fcmSender';
import { createLogger } from './services/logger';
import { createPasswordHasher } from './services/passwordHasher';
import { createSmtpMailer } from './services/smtpMailer';
import { startServer } from './startServer';

/** Shorter than the 30 s that Kubernetes allows between SIGTERM and SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

function parseConfigOrExit(): ProductionConfig {
  try {
    return parseConfig(process.env);
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

const config = parseConfigOrExit();
const logger = createLogger(config.logLevel);

// Node's own report would print every field of the error, such as a query's parameters.
process.on('uncaughtException', (error) => {
  logger.fatal({ err: error }, 'Server failed');
  process.exit(1);
});

const pushSenders = {
  ios: config.apns && createApnsSender(config.apns),
  android: config.fcm && createFcmSender(config.fcm, systemClock),
};
for (const platform of PLATFORMS) {
  if (!pushSenders[platform]) logger.warn({ platform }, 'Push is off: no credentials are set');
}

const server = await startServer({
  config: config.server,
  services: {
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(config.smtp),
    passwordHasher: createPasswordHasher(),
    pushSenders,
  },
});
collectDefaultMetrics({ register: server.context.metrics.registry });
// The listeners stay, because under `npm start` a Ctrl-C arrives from the terminal and from npm.
const shutdownSignal = new Promise((resolve) => {
  process.on('SIGTERM', resolve).on('SIGINT', resolve);
});
logger.info({ host: config.server.host, port: server.port }, 'Server started');

await shutdownSignal;
logger.info('Server stopping');
setTimeout(() => {
  throw new Error(`Shutdown took longer than ${SHUTDOWN_TIMEOUT_MS} ms`);
}, SHUTDOWN_TIMEOUT_MS).unref();
await server.stop();
pushSenders.ios?.close();
logger.info('Server stopped');
