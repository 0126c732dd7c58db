import { parseDatabaseUrl } from '../config.ts';
import { migrateDatabase } from '../db/migrate.ts';

await migrateDatabase(parseDatabaseUrl(process.env));
console.log('The database is up to date.');
