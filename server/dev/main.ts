import pretty from 'pino-pretty';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createDependencies } from '../src/dependencies.ts';
import { createLogger } from '../src/lib/logger.ts';
import { runServer } from '../src/run-server.ts';
import { devConfig as config } from './config.ts';
import { consoleMailer } from './console-mailer.ts';
import { DEMO_EMAIL, seedDemoAccount } from './demo-account.ts';
import { createPreviewApp } from './preview-app.ts';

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
