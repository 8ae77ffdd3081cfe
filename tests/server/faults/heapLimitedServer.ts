// A child process: serves the database named by its argument, and sends its port to the parent.

import { InMemoryMailer } from '@nearwell/dev/server/InMemoryMailer';
import { createLogger } from '@nearwell/server/services/logger';
import { createPasswordHasher } from '@nearwell/server/services/passwordHasher';
import { startServer } from '@nearwell/server/startServer';

import { GATEWAY_TOKEN, MIN_BCRYPT_COST } from '../../support/backend';
import { ManualClock } from '../support/ManualClock';

const { port } = await startServer({
  config: {
    databaseUrl: process.argv[2]!,
    host: '127.0.0.1',
    port: 0,
    gatewayToken: GATEWAY_TOKEN,
    metricsToken: 'unused',
    trustedProxyCount: 1,
  },
  services: {
    // A running clock could start a new rate limit window in the middle of a test.
    clock: new ManualClock(new Date('2027-03-01T09:00:00Z')),
    logger: createLogger('error'),
    mailer: new InMemoryMailer(),
    passwordHasher: createPasswordHasher(MIN_BCRYPT_COST),
    pushSenders: {},
  },
});
process.on('disconnect', () => process.exit());
process.send!(port);
