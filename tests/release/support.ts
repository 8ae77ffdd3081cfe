import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');

export const VALID_ENVIRONMENT = parseEnv(
  readFileSync(path.join(import.meta.dirname, 'release.env'), 'utf8'),
) as Record<string, string>;
