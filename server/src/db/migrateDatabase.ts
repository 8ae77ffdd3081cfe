import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { CONNECTION_TIMEOUT_MS } from './database';

/** An arbitrary advisory lock id, shared by all instances. */
const MIGRATION_LOCK_ID = 7_301_001;

/** Applies pending migrations. Instances that start together take turns. */
export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory: string,
): Promise<void> {
  // A pooled connection has a query timeout, which a migration may exceed.
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection also rejects the query in progress, which reports it.
  client.on('error', () => undefined);
  await client.connect().catch((cause: unknown) => {
    const address = `${client.host}:${client.port}`;
    throw new Error(`Cannot connect to PostgreSQL at ${address}; check DATABASE_URL`, { cause });
  });

  try {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
  } finally {
    // Closing the connection releases the lock, whatever state the session is in.
    await client.end();
  }
}
