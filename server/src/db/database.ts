import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from '../lib/logger.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** A `Database` or one of its transactions. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

interface PoolOptions {
  max?: number;
  /** How long one query or transaction may hold its connection. */
  checkoutTimeoutMs?: number;
}

// Together shorter than the app's 15 s timeout, so that it gets a 503 from a stalled database.
const CONNECTION_TIMEOUT_MS = 5000;
const CHECKOUT_TIMEOUT_MS = 8000;
/** For work that grows with the data, such as deleting a profile with millions of events. */
export const BULK_TIMEOUT_MS = 600_000;
// Releases the locks of a transaction whose client was cut off without closing its socket.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

const checkoutTimers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();

/**
 * Ending the client rejects its pending query and makes the pool discard it. pg's `query_timeout`
 * would return a stalled client to the pool with its transaction open.
 */
function setCheckoutTimeout(client: pg.PoolClient, timeoutMs: number): void {
  clearTimeout(checkoutTimers.get(client));
  const timer = setTimeout(() => void client.end(), timeoutMs);
  checkoutTimers.set(client, timer);
}

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  { max = 10, checkoutTimeoutMs = CHECKOUT_TIMEOUT_MS }: PoolOptions = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // A stalled idle connection never finishes closing, and would block the exit after SIGTERM.
    allowExitOnIdle: true,
  });
  pool.on('acquire', (client) => setCheckoutTimeout(client, checkoutTimeoutMs));
  pool.on('release', (_error, client) => clearTimeout(checkoutTimers.get(client)));
  // An 'error' event without a listener would end the process when PostgreSQL restarts. The pool
  // listens only on idle clients, so each client needs its own listener for use in a transaction.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'PostgreSQL connection lost'));
  });
  pool.on('error', (error) => logger.debug({ error }, 'Idle PostgreSQL client removed'));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/**
 * Replaces `database.transaction`, which never releases its client when BEGIN fails: each outage
 * would shrink the pool for good. `timeoutMs` overrides the pool's `checkoutTimeoutMs`.
 */
export async function runTransaction<Result>(
  database: Database,
  runStatements: (transaction: QueryExecutor) => Promise<Result>,
  { timeoutMs }: { timeoutMs?: number } = {},
): Promise<Result> {
  const client = await database.$client.connect();
  if (timeoutMs) setCheckoutTimeout(client, timeoutMs);
  try {
    // eslint-disable-next-line no-restricted-properties -- Given a client, it checks none out.
    return await drizzle({ client, casing: 'snake_case' }).transaction(runStatements);
  } finally {
    client.release();
  }
}

/** Returns the row of a statement that always yields one, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, received 0');
  return row;
}
