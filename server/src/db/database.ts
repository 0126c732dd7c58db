import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from '../lib/logger.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** A `Database` or one of its transactions. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 5000;

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  poolOptions: pg.PoolConfig = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...poolOptions,
  });
  // An 'error' event without a listener would end the process when PostgreSQL restarts. The pool
  // listens only on idle clients, so each client needs its own listener for use in a transaction.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'PostgreSQL connection lost'));
  });
  pool.on('error', (error) => logger.debug({ error }, 'Idle PostgreSQL client removed'));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Returns the row of a statement that always yields one, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, received 0');
  return row;
}
