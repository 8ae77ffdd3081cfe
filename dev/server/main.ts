import { createDatabaseIfMissing, getDatabaseUrl } from './databases';
import { getGatewayToken } from './gatewayToken';
import { restoreClock, startDevServer } from './startDevServer';
import { exitOnSetupError } from '../exitOnSetupError';
import { DEV_PORTS } from '../ports';

async function runDevServer(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const server = await startDevServer({
    databaseUrl,
    host: '127.0.0.1',
    port: Number(process.env.PORT ?? DEV_PORTS.api),
    gatewayToken: getGatewayToken(),
  });
  await restoreClock(server);
  console.log(`The dev API is listening at ${server.url}`);
}

await runDevServer().catch(exitOnSetupError);
