import pg from 'pg';

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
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
