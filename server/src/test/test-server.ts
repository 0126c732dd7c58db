import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';
import { createApp } from '../app.ts';
import { parseConfig } from '../config.ts';
import { closeDependencies, createDependencies } from '../dependencies.ts';
import { API_BASE_PATH } from '../http/api-router.ts';
import { createHttpServer } from '../http/create-http-server.ts';
import { addSeconds } from '../lib/clock.ts';
import { createLogger } from '../lib/logger.ts';
import type { Mail } from '../lib/mailer.ts';
import { upsertAccount } from '../modules/accounts/service.ts';
import { signInOnNewDevice } from '../modules/auth/sessions.ts';
import { createTemporaryDatabase } from './databases.ts';

export const createUniqueName = (prefix: string) => `${prefix}-${randomBytes(5).toString('hex')}`;
export const createUniqueEmail = () => `${createUniqueName('owner')}@bakery.example`;

export const testEnvironment = {
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Awning <no-reply@awning.example>',
  PUBLIC_BASE_URL: 'https://awning.example',
  SUPPORT_EMAIL: 'support@awning.example',
  TRUST_PROXY: '1',
};

function createTestClock() {
  let currentTime = new Date('2027-01-10T12:00:00Z');
  return {
    now: () => currentTime,
    setTime: (time: Date) => void (currentTime = time),
    advanceSeconds: (seconds: number) => void (currentTime = addSeconds(currentTime, seconds)),
  };
}

function createTestMailer() {
  const sentMails: Mail[] = [];
  return {
    sendMail: async (mail: Mail) => void sentMails.push(mail),
    listMails: (recipient: string) => sentMails.filter((mail) => mail.to === recipient),
  };
}

async function createTestDatabaseUrl(): Promise<string> {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  afterAll(database.drop);
  return database.url;
}

/**
 * Starts the real app on a temporary database, with a test clock, mailer and log. Call it at the
 * top level of a test file. Pass another server's `config.DATABASE_URL` to share its database.
 */
export async function startTestServer(environment: NodeJS.ProcessEnv = {}) {
  const DATABASE_URL = environment.DATABASE_URL ?? (await createTestDatabaseUrl());
  const config = parseConfig({ ...testEnvironment, ...environment, DATABASE_URL });
  const clock = createTestClock();
  const mailer = createTestMailer();
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const dependencies = createDependencies(config, { clock, mailer, logger });

  const httpServer = createHttpServer(createApp(dependencies)).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  afterAll(async () => {
    await httpServer[Symbol.asyncDispose]();
    await closeDependencies(dependencies);
  });
  const origin = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  const createApiClient = () => supertest.agent(origin + API_BASE_PATH);

  /** Creates a session without the mail round trip; `api` sends its token. */
  async function signIn(email = createUniqueEmail(), deviceName = 'Pixel 9') {
    const { database } = dependencies;
    const now = clock.now();
    const accountId = await upsertAccount(database, email, now);
    const result = await signInOnNewDevice(database, { accountId, deviceName, now });
    return { ...result, email, api: createApiClient().auth(result.token, { type: 'bearer' }) };
  }

  /** Signs in a new account and creates its draft profile, updated with `fields`. */
  async function createOwner(fields: object = {}) {
    const owner = await signIn();
    const creation = { handle: createUniqueName('shop'), type: 'business', categoryId: 'bakery' };
    const created = await owner.api.post('/profiles').send(creation).expect(201);
    const profilePath = `/profiles/${created.body.id}`;
    const updated = await owner.api.patch(profilePath).send(fields).expect(200);
    return { ...owner, profile: updated.body, profilePath };
  }

  return {
    ...dependencies,
    clock,
    mailer,
    logLines,
    origin,
    site: supertest(origin),
    api: createApiClient(),
    createApiClient,
    signIn,
    createOwner,
    createLiveOwner: (fields: object = {}) =>
      createOwner({ displayName: 'Rye & Ember', status: 'live', ...fields }),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
