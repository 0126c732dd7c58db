import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { holdLock } from '../../test/locks.ts';
import { startTestServer } from '../../test/test-server.ts';
import { buildCountQuery } from './count-events.ts';
import { buildPeriod } from './period.ts';

const server = await startTestServer();

const QUERY_CANCELED_SQLSTATE = '57014';
const FIREFOX = 'Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0';

test('the covering index has every column that the query reads', async () => {
  const { profile } = await server.createOwner();
  const period = buildPeriod('1y', 'UTC', server.clock.now());
  const query = buildCountQuery({ profileId: profile.id, kind: 'view', period });
  await server.database.execute(sql`
    insert into events (profile_id, kind, visitor_hash, country, city, device, at)
    select ${profile.id}, 'view', 'a', 'PT', 'Porto', 'mobile', ${period.startsAt}
  `);
  await server.database.execute(sql`vacuum events`);

  const plan = await server.database.transaction(async (transaction) => {
    await transaction.execute(sql`set local enable_seqscan = off`);
    return transaction.execute(sql`explain ${query}`);
  });

  const scans = plan.rows.map((row) => row['QUERY PLAN']).filter((line) => / on events/.test(line));
  expect(scans).toEqual(Array(4).fill(expect.stringContaining('Index Only Scan')));
});

test('blocked analytics requests do not hold up a public page', async () => {
  const owner = await server.createLiveOwner();
  const reportingPool = server.reportingDatabase.$client;
  const busyClients = await Promise.all(
    Array.from({ length: reportingPool.options.max }, () => reportingPool.connect()),
  );
  const requestCount = server.database.$client.options.max;
  const analyticsResponses = Promise.all(
    Array.from({ length: requestCount }, () => owner.api.get(`${owner.profilePath}/analytics`)),
  );
  onTestFinished(async () => {
    for (const client of busyClients) client.release();
    await analyticsResponses;
  });
  await vi.waitUntil(() => reportingPool.waitingCount === requestCount, { timeout: 30_000 });

  const pageResponse = await server.site.get(`/${owner.profile.handle}`).set('User-Agent', FIREFOX);

  expect(pageResponse.status).toBe(200);
  expect(reportingPool.waitingCount).toBe(requestCount);
});

test('a query that reaches the statement timeout answers 503', async () => {
  const { api, profilePath } = await server.createOwner();
  await using lock = await holdLock(server, 'lock table events');

  const response = await api.get(`${profilePath}/analytics`);
  await lock.release();

  expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  expect(server.logLines.join()).toContain(QUERY_CANCELED_SQLSTATE);
});
