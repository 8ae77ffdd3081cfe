import type { TestServer } from '../support/testServer';

/** Returns the names of the tables that have a row whose text contains one of `values`. */
export async function findTablesContaining(server: TestServer, values: string[]) {
  const tables = await readAllTables(server);
  return tables
    .filter(({ rows }) => rows.some((row) => values.some((value) => row.includes(value))))
    .map(({ name }) => name);
}

/** Returns every table, as PostgreSQL's catalog lists them, with each row as JSON text. */
export async function readAllTables(server: TestServer) {
  const pool = server.getContext().database.$client;
  const { rows: tables } = await pool.query<{ name: string }>(
    `SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`,
  );
  return Promise.all(
    tables.map(async ({ name }) => {
      const result = await pool.query<{ json: string }>(
        `SELECT to_jsonb(t)::text AS json FROM ${name} AS t`,
      );
      return { name, rows: result.rows.map(({ json }) => json) };
    }),
  );
}
