import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/nearwell_dev';
const DATABASE_URL_PATTERN = /^postgres(ql)?:\/\/[^/]*\/[^/?]+/;
const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url));
/** A PostgreSQL SQLSTATE. */
const INSUFFICIENT_PRIVILEGE = '42501';

export class DatabaseSetupError extends Error {}

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Adds the variables of the root .env file to `process.env`, without overriding any. */
export function loadEnvFile(): void {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
}

export function getDatabaseUrl(): string {
  loadEnvFile();
  const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl) || !DATABASE_URL_PATTERN.test(databaseUrl)) {
    throw new DatabaseSetupError(
      'DATABASE_URL must have the form postgres://user:password@host:port/database.',
    );
  }
  return databaseUrl;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const existing = await runAdminQuery(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (existing.rowCount === 0) {
    await runAdminQuery(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

/** Creates an empty database with a random name on the DATABASE_URL server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `nearwell_tmp_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await runAdminQuery(url, `CREATE DATABASE ${name}`);
  return {
    url,
    drop: async () => {
      await runAdminQuery(url, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

/** Runs `text` in the maintenance database of the server at `databaseUrl`. */
export async function runAdminQuery(
  databaseUrl: string,
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: unknown) => {
    throw createSetupError(databaseUrl, error);
  });
  try {
    return await client.query(text, values);
  } catch (error) {
    const isRefused = error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE;
    throw isRefused ? createSetupError(databaseUrl, error) : error;
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function createSetupError(databaseUrl: string, error: unknown): DatabaseSetupError {
  const { host, username } = new URL(databaseUrl);
  return new DatabaseSetupError(
    error instanceof pg.DatabaseError
      ? `PostgreSQL at ${host} refused the user "${username}" (${error.message}). Set DATABASE_URL in .env to a login that can create databases.`
      : `PostgreSQL is not reachable at ${host}. Start it, or set DATABASE_URL in .env to its address.`,
  );
}
