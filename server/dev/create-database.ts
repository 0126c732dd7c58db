// Runs before the watched dev server, so that an unreachable PostgreSQL ends `npm run dev`.
import pg from 'pg';
import { devConfig } from './config.ts';

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const maintenanceUrl = new URL(databaseUrl);
  const databaseName = decodeURIComponent(maintenanceUrl.pathname.slice(1));
  maintenanceUrl.pathname = 'postgres';
  const client = new pg.Client({
    connectionString: maintenanceUrl.href,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);
  } finally {
    await client.end();
  }
}

await createDatabaseIfMissing(devConfig.DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
  console.error(
    `Cannot use PostgreSQL at ${new URL(devConfig.DATABASE_URL).host} (${error.message || error.code}). ` +
      'Start it, or set DATABASE_URL in server/.env to its address.',
  );
  process.exit(1);
});
