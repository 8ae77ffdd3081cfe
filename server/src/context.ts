import type { Logger } from 'pino';

import type { Database } from './db/database';
import type { Clock } from './services/clock';
import type { Mailer } from './services/mailer';
import type { Metrics } from './services/metrics';
import type { PasswordHasher } from './services/passwordHasher';
import type { PushSenders } from './services/pushSender';

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
  gatewayToken: string;
  metricsToken: string;
  /** The PEM certificate chain and private key. Without them the server speaks plain HTTP. */
  tls?: { cert: Buffer; key: Buffer };
  /** The number of proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
}

/** What an entry point hands to `startServer`. */
export interface ServerServices {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  passwordHasher: PasswordHasher;
  pushSenders: PushSenders;
}

export interface ServerContext extends ServerServices {
  config: ServerConfig;
  metrics: Metrics;
  database: Database;
  /** A separate pool for emergencies and push delivery, which other load cannot exhaust. */
  emergencyDatabase: Database;
}
