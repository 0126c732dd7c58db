import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import {
  accounts,
  events,
  images,
  items,
  locations,
  profiles,
  suspendedHandles,
} from '../../db/schema/index.ts';
import { SECONDS_PER_DAY } from '../../lib/clock.ts';
import { createOwnedResources } from '../../test/owned-resources.ts';
import { startTestServer } from '../../test/test-server.ts';
import { purgeAccounts, requestAccountDeletion } from './deletion.ts';

const server = await startTestServer();
// The schema walk counts every row, so it needs a database that holds one account.
const isolatedServer = await startTestServer();

const PURGE_DELAY_SECONDS = 21 * SECONDS_PER_DAY;
const sharedTableNames = ['categories', 'organisations', 'policies', 'visitor_salts'];

const countAccounts = ({ account }) =>
  server.database.$count(accounts, eq(accounts.id, account.id));

/** Reads the table names from PostgreSQL, so that a new table is included automatically. */
async function countRowsPerTable({ database: { $client: pool } }) {
  const { rows: tables } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)",
    [sharedTableNames],
  );
  const rowCounts = [];
  for (const { tablename } of tables) {
    const { rowCount } = await pool.query(`select from "${tablename}"`);
    rowCounts.push({ tablename, rowCount });
  }
  return rowCounts;
}

async function fillEveryTable(testServer) {
  const { database, clock } = testServer;
  const { api, email, account, ids, profilePath } = await createOwnedResources(testServer);
  const profileId = ids.profiles;
  await api.put(`${profilePath}/bio`).send({ bio: 'Sourdough', baseVersion: 0 }).expect(200);
  await api.patch('/account/leaderboard-prefs').send({ showName: true }).expect(200);
  await api.post('/feature-requests').send({ title: 'Opening hours' }).expect(201);
  await testServer.api.post('/auth/code').send({ email }).expect(204);
  // The per-IP counter belongs to no account.
  await database.$client.query("delete from rate_limits where key like 'codes_per_ip:%'");

  const image = { profileId, content: Buffer.from('image') };
  const [logo, itemImage] = await database.insert(images).values([image, image]).returning();
  await database.update(profiles).set({ logoImageId: logo.id });
  await database.update(items).set({ imageId: itemImage.id });
  await database.insert(locations).values({ profileId, city: 'Porto' });
  await database.insert(suspendedHandles).values({ handle: 'suspended', accountId: account.id });
  const visitor = { visitorHash: 'hash', country: 'PT', city: 'Porto', device: 'mobile' };
  await database.insert(events).values({ ...visitor, profileId, kind: 'view', at: clock.now() });
  return account;
}

test('the purge leaves no row in any table', async () => {
  const { id, email } = await fillEveryTable(isolatedServer);
  await requestAccountDeletion(isolatedServer, id);
  await isolatedServer.signIn(email);
  const rowCountsBefore = await countRowsPerTable(isolatedServer);
  isolatedServer.clock.advanceSeconds(PURGE_DELAY_SECONDS);

  await purgeAccounts(isolatedServer);

  const emptyTables = rowCountsBefore.filter(({ rowCount }) => rowCount === 0);
  expect(emptyTables, 'fillEveryTable must insert a row into each table').toEqual([]);
  const rowCountsAfter = await countRowsPerTable(isolatedServer);
  expect(rowCountsAfter.filter(({ rowCount }) => rowCount > 0)).toEqual([]);
});

test.each([
  [PURGE_DELAY_SECONDS - 1, 1],
  [PURGE_DELAY_SECONDS, 0],
])('%i s after the request, the account count is %i', async (elapsedSeconds, expectedCount) => {
  const owner = await server.signIn();
  await requestAccountDeletion(server, owner.account.id);
  server.clock.advanceSeconds(elapsedSeconds);

  await purgeAccounts(server);

  expect(await countAccounts(owner)).toBe(expectedCount);
});

test('a canceled deletion is not purged', async () => {
  const owner = await server.signIn();
  await requestAccountDeletion(server, owner.account.id);
  await (await server.signIn(owner.email)).api.delete('/account/deletion');
  server.clock.advanceSeconds(PURGE_DELAY_SECONDS);

  await purgeAccounts(server);

  expect(await countAccounts(owner)).toBe(1);
});

test('a repeated request keeps the first purge time', async () => {
  const { account } = await server.signIn();
  const { purgeAt } = await requestAccountDeletion(server, account.id);
  server.clock.advanceSeconds(SECONDS_PER_DAY);

  expect(await requestAccountDeletion(server, account.id)).toMatchObject({ purgeAt });
});
