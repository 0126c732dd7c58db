import pg from 'pg';
import { expect } from 'vitest';
import type { TestServer } from './test-server.ts';
import { waitUntil } from './wait.ts';

/** Runs `statement` in an open transaction, which keeps its locks. Declare it with `await using`. */
export async function holdLock(server: TestServer, statement: string, values: unknown[] = []) {
  const client = new pg.Client({ connectionString: server.config.DATABASE_URL });
  await client.connect();
  await client.query('begin');
  await client.query(statement, values);

  async function listBlockedPids(): Promise<number[]> {
    const { rows } = await server.database.$client.query<{ pid: number }>(
      "select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rows.map(({ pid }) => pid);
  }

  return {
    waitForBlockedQueries: (queryCount: number) =>
      waitUntil(async () => expect(await listBlockedPids()).toHaveLength(queryCount)),
    release: () => client.query('commit'),
    [Symbol.asyncDispose]: () => client.end(),
  };
}

export function holdProfileLock(server: TestServer, profileId: string) {
  return holdLock(server, 'select from profiles where id = $1 for update', [profileId]);
}
