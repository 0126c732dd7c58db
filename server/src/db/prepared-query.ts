import type { QueryExecutor } from './database.ts';

/**
 * Returns a getter that builds the query once per executor. On a `Database`, neither Drizzle nor
 * PostgreSQL then repeats work per request. Each `prepare` needs a name of its own.
 */
export function definePreparedQuery<Query extends object>(
  prepareQuery: (executor: QueryExecutor) => Query,
): (executor: QueryExecutor) => Query {
  const queries = new WeakMap<QueryExecutor, Query>();
  return (executor) => {
    const query = queries.get(executor) ?? prepareQuery(executor);
    queries.set(executor, query);
    return query;
  };
}
