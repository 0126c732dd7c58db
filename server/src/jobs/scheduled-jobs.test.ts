import { expect, test } from 'vitest';
import { accounts, devices, sessions, signInCodes, visitorSalts } from '../db/schema/index.ts';
import { SECONDS_PER_DAY } from '../lib/clock.ts';
import { requestAccountDeletion } from '../modules/accounts/deletion.ts';
import { startTestServer } from '../test/test-server.ts';
import { scheduledJobs } from './scheduled-jobs.ts';

const server = await startTestServer();
const { database, clock } = server;

const runJob = (jobName) => scheduledJobs.find(({ name }) => name === jobName).run(server);

test('purge-accounts deletes only the accounts that are due', async () => {
  const deletedOwner = await server.signIn();
  const keptOwner = await server.signIn();
  await requestAccountDeletion(server, deletedOwner.account.id);
  clock.advanceSeconds(21 * SECONDS_PER_DAY);

  await runJob('purge-accounts');

  const emails = (await database.select().from(accounts)).map(({ email }) => email);
  expect(emails).toContain(keptOwner.email);
  expect(emails).not.toContain(deletedOwner.email);
});

test('delete-expired-codes keeps only the valid code', async () => {
  await server.api.post('/auth/code').send({ email: 'expired@bakery.example' });
  clock.advanceSeconds(1);
  await server.api.post('/auth/code').send({ email: 'valid@bakery.example' });
  clock.advanceSeconds(599);

  await runJob('delete-expired-codes');

  expect(await database.select().from(signInCodes)).toMatchObject([
    { email: 'valid@bakery.example' },
  ]);
});

test('delete-expired-sessions keeps only the active session and its device', async () => {
  await server.signIn();
  clock.advanceSeconds(180 * SECONDS_PER_DAY);
  const { account } = await server.signIn();

  await runJob('delete-expired-sessions');

  expect(await database.select().from(sessions)).toMatchObject([{ accountId: account.id }]);
  expect(await database.select().from(devices)).toMatchObject([{ accountId: account.id }]);
});

test('delete-expired-salts keeps only the salt of the current UTC day', async () => {
  await database.insert(visitorSalts).values([
    { day: '2028-03-01', salt: 'previous' },
    { day: '2028-03-02', salt: 'current' },
  ]);
  clock.setTime(new Date('2028-03-02T00:01:00Z'));

  await runJob('delete-expired-salts');

  expect(await database.select().from(visitorSalts)).toMatchObject([{ salt: 'current' }]);
});
