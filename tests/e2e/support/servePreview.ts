import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import express from 'express';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../../dev/preview', import.meta.url));

/** Builds and serves the browser preview, unless PREVIEW_URL names one that is already running. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;

  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = express()
    .use(express.static(join(PREVIEW_DIRECTORY, 'dist')))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}
