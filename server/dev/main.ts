import pretty from 'pino-pretty';
import { parseConfig } from '../src/config.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createDependencies } from '../src/dependencies.ts';
import { createLogger } from '../src/lib/logger.ts';
import { runServer } from '../src/run-server.ts';
import { consoleMailer } from './console-mailer.ts';
import { createDatabaseIfMissing } from './create-database.ts';
import { DEMO_EMAIL, seedDemoAccount } from './demo-account.ts';
import { findLanAddress } from './lan-address.ts';
import { createPreviewApp } from './preview-app.ts';

const config = parseConfig({
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/awning_dev',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Awning <no-reply@awning.example>',
  PUBLIC_BASE_URL: `http://${findLanAddress()}:${process.env.PORT ?? 3000}`,
  SUPPORT_EMAIL: 'support@awning.example',
  TRUST_PROXY: '0',
  ...process.env,
});

await createDatabaseIfMissing(config.DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
  console.error(
    `Cannot use PostgreSQL at ${new URL(config.DATABASE_URL).host} (${error.message || error.code}). ` +
      'Start it, or set DATABASE_URL in server/.env to its address.',
  );
  process.exit(1);
});
await migrateDatabase(config.DATABASE_URL);

const dependencies = createDependencies(config, {
  mailer: consoleMailer,
  logger: createLogger(config.LOG_LEVEL, pretty({ singleLine: true })),
});
await seedDemoAccount(dependencies);

console.log(`
  API and public pages  ${config.PUBLIC_BASE_URL}
  Demo page             ${config.PUBLIC_BASE_URL}/rye-and-ember
  Demo account          ${DEMO_EMAIL} (sign-in codes are printed here)
`);
await runServer(createPreviewApp(dependencies), dependencies);
