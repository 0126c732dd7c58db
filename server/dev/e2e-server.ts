// The real app on a temporary database and a loopback SMTP server, for the end-to-end tests.
// Usage: node dev/e2e-server.ts <directory of the exported browser preview>
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';
import { createApp } from '../src/app.ts';
import { parseConfig } from '../src/config.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { closeDependencies, createDependencies } from '../src/dependencies.ts';
import { API_BASE_PATH } from '../src/http/api-router.ts';
import { upsertAccount } from '../src/modules/accounts/service.ts';
import { signInOnNewDevice } from '../src/modules/auth/sessions.ts';
import { createTemporaryDatabase } from '../src/test/databases.ts';
import { startSmtpInbox } from '../src/test/smtp-inbox.ts';
import { seedDemoAccount } from './demo-account.ts';

async function listenOnLoopback() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { server, origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

const previewDirectory = path.resolve(process.argv[2] ?? '.');
const temporaryDatabase = await createTemporaryDatabase();
await migrateDatabase(temporaryDatabase.url);
const inbox = await startSmtpInbox();
const site = await listenOnLoopback();
const preview = await listenOnLoopback();

const dependencies = createDependencies(
  parseConfig({
    DATABASE_URL: temporaryDatabase.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Awning <no-reply@awning.example>',
    PUBLIC_BASE_URL: site.origin,
    SUPPORT_EMAIL: 'support@awning.example',
    TRUST_PROXY: '1',
    LOG_LEVEL: 'error',
  }),
);
const { database, clock } = dependencies;
await seedDemoAccount(dependencies);

const app = createApp(dependencies);
site.server.on('request', app);

// The preview's origin also serves the API, so the exported bundle needs no port.
const previewApp = express()
  .all(`${API_BASE_PATH}/*path`, app)
  .get('/test/mails/:email', (request, response) => {
    response.json(inbox.listMails(request.params.email).map(({ text }) => text));
  })
  .post('/test/sessions', express.json(), async (request, response) => {
    const now = clock.now();
    const accountId = await upsertAccount(database, request.body.email, now);
    response.json(await signInOnNewDevice(database, { ...request.body, accountId, now }));
  })
  .use(express.static(previewDirectory))
  .use((_request, response) => response.sendFile('index.html', { root: previewDirectory }));
preview.server.on('request', previewApp);

console.log(`preview=${preview.origin} site=${site.origin} database=${temporaryDatabase.name}`);

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
site.server.close().closeAllConnections();
preview.server.close().closeAllConnections();
await Promise.all([closeDependencies(dependencies), inbox.close()]);
await temporaryDatabase.drop();
