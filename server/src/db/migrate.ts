import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const migrationsDirectory = path.join(import.meta.dirname, '../../migrations');

/** Applies pending migrations. An advisory lock serializes concurrent runs. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('awning_migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: migrationsDirectory });
  } finally {
    await client.end();
  }
}
