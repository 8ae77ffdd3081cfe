import type { Queryable } from './database';

/**
 * Calls `prepareQuery` once per pool or transaction. Drizzle takes longer to build a query than
 * PostgreSQL takes to run it, and does so on the thread that also handles emergencies.
 */
export function cacheQuery<Query>(
  prepareQuery: (database: Queryable) => Query,
): (database: Queryable) => Query {
  const queriesByDatabase = new WeakMap<Queryable, Query>();
  return (database) => {
    const query = queriesByDatabase.get(database) ?? prepareQuery(database);
    queriesByDatabase.set(database, query);
    return query;
  };
}
