import { fork } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { connectToDevServer } from '../../support/backend';
import type { DevBackend } from '../../support/backend';

/** The real server on a database of its own, running for the test file that imports this module. */
export let backend: DevBackend;

let serverProcess: ChildProcess;

beforeAll(async () => {
  serverProcess = fork(require.resolve('./serverProcess'), { execArgv: ['--import', 'tsx'] });
  const [url] = await once(serverProcess, 'message');
  backend = connectToDevServer(url);
});

afterAll(async () => {
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
});
