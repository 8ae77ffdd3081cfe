import { once } from 'node:events';

import { exitOnSetupError } from './exitOnSetupError';
import { formatBanner } from './formatBanner';
import { DEV_PORTS } from './ports';
import { seedDatabase } from './seed/seedDatabase';
import { createDatabaseIfMissing, getDatabaseUrl } from './server/databases';
import { getGatewayToken } from './server/gatewayToken';
import { restoreClock, startDevServer } from './server/startDevServer';
import { createControlApp } from './simulator/control/createControlApp';
import { renderThemeCss } from './simulator/control/renderThemeCss';
import { startSimulator } from './simulator/startSimulator';
import { assertPortIsFree, forwardPort } from './sockets';
import { startMetro } from './startMetro';

async function startDevEnvironment(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  const gatewayToken = getGatewayToken();
  await createDatabaseIfMissing(databaseUrl);
  // Metro would offer another port, which no other part knows.
  for (const port of Object.values(DEV_PORTS)) await assertPortIsFree(port);

  // The phone's Metro starts first, so that its QR code does not scroll the banner out of view.
  await startMetro('phone');
  await Promise.all([startMetro('preview'), startBackend(databaseUrl, gatewayToken)]);
  await forwardPort(DEV_PORTS.secondPreview, DEV_PORTS.preview);
  console.log(formatBanner(gatewayToken));
}

async function startBackend(databaseUrl: string, gatewayToken: string): Promise<void> {
  await seedDatabase(databaseUrl);
  const server = await startDevServer({
    databaseUrl,
    gatewayToken,
    host: '0.0.0.0',
    port: DEV_PORTS.api,
  });
  await restoreClock(server);

  const simulator = await startSimulator(server);
  const controlApp = createControlApp(server, simulator, { themeCss: renderThemeCss() });
  await once(controlApp.listen(DEV_PORTS.simulator, '127.0.0.1'), 'listening');
}

// A signal's default action skips the "exit" handlers that stop Metro.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

await startDevEnvironment().catch(exitOnSetupError);
