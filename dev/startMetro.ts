import { spawn } from 'node:child_process';
import type { StdioOptions } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { DEV_PORTS } from './ports';

const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve('expo/bin/cli'));
const STATUS_POLL_INTERVAL_MS = 250;

type Project = 'phone' | 'preview';

const PROJECT_OPTIONS: Record<Project, { flags: string[]; stdio: StdioOptions }> = {
  // This one owns the terminal, for its QR code and keyboard commands.
  phone: { flags: ['--go'], stdio: 'inherit' },
  preview: { flags: ['--web'], stdio: ['ignore', 'ignore', 'inherit'] },
};

/** Resolves once Metro answers. Metro and this process end together. */
export async function startMetro(project: Project): Promise<void> {
  const port = DEV_PORTS[project];
  const { flags, stdio } = PROJECT_OPTIONS[project];
  const metro = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', `${port}`, ...flags], {
    cwd: new URL(project, import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' },
    stdio,
  });
  process.on('exit', () => metro.kill());
  metro.on('exit', (exitCode) => process.exit(exitCode));

  while (!(await isMetroRunning(port))) await setTimeout(STATUS_POLL_INTERVAL_MS);
}

function isMetroRunning(port: number): Promise<boolean> {
  return fetch(`http://127.0.0.1:${port}/status`).then(
    (response) => response.ok,
    () => false,
  );
}
