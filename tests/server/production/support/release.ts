import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, realpath, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, onTestFinished } from 'vitest';

export const ROOT_DIRECTORY = resolve(import.meta.dirname, '../../../..');
const SERVER_DIRECTORY = join(ROOT_DIRECTORY, 'server');

/**
 * Builds the server into a temporary directory from which only its declared production
 * dependencies resolve, and no workspace. Call it at the top level of a test file.
 */
export async function buildRelease() {
  const directory = await realpath(await mkdtemp(join(tmpdir(), 'nearwell-release-')));
  afterAll(() => rm(directory, { recursive: true }));

  const buildArguments = ['--import', 'tsx', 'build.ts', join(directory, 'dist')];
  await promisify(execFile)(process.execPath, buildArguments, { cwd: SERVER_DIRECTORY });
  for (const name of ['migrations', 'package.json']) {
    await cp(join(SERVER_DIRECTORY, name), join(directory, name), { recursive: true });
  }

  const { dependencies } = JSON.parse(await readFile(join(directory, 'package.json'), 'utf8'));
  for (const name of Object.keys(dependencies)) {
    if (!name.startsWith('@nearwell/')) await linkPackage(name, directory);
  }
  return directory;
}

async function linkPackage(name: string, releaseDirectory: string) {
  const nestedPath = join(SERVER_DIRECTORY, 'node_modules', name);
  const hoistedPath = join(ROOT_DIRECTORY, 'node_modules', name);
  const linkPath = join(releaseDirectory, 'node_modules', name);
  await mkdir(dirname(linkPath), { recursive: true });
  await symlink(existsSync(nestedPath) ? nestedPath : hoistedPath, linkPath, 'junction');
}

/** Runs the release with `environment` and no other variable, at most until the end of the test. */
export function spawnServer(releaseDirectory: string, environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--enable-source-maps', 'dist/main.js'], {
    cwd: releaseDirectory,
    env: environment,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }
  const exitCode = once(child, 'close').then(() => child.exitCode);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  return { child, exitCode, getOutput: () => output };
}
