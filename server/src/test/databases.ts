import { randomBytes } from 'node:crypto';
import pg from 'pg';

const serverUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(serverUrl);
  url.pathname = databaseName;
  return url.href;
}

async function executeMaintenanceQuery(statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: buildDatabaseUrl('postgres') });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates a database with a random name on the DATABASE_URL server; the named one is untouched. */
export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `awning_test_${randomBytes(6).toString('hex')}`;
  await executeMaintenanceQuery(`create database ${name} template ${templateName}`);
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () => executeMaintenanceQuery(`drop database ${name} with (force)`),
  };
}
