import { describe, expect, test } from 'vitest';
import { startDatabaseProxy } from '../test/database-proxy.ts';
import { holdProfileLock } from '../test/locks.ts';
import { spawnServer, startFixtureServer } from '../test/server-process.ts';
import { visitPath } from '../test/visitors.ts';
import { waitUntil } from '../test/wait.ts';

const fixtures = await startFixtureServer();
const { DATABASE_URL } = fixtures.config;

/** Returns the statuses of one request to each kind of route that needs the database. */
async function getStatuses(server, { token, email, profile, profilePath }) {
  const api = server.createSessionClient(token);
  const responses = await Promise.all([
    server.site.get('/health'),
    visitPath(server, `/${profile.handle}`),
    server.site.get('/policies/terms'),
    api.get(profilePath),
    api.get(`${profilePath}/analytics`),
    api.patch(profilePath).send({ tagline: 'Open today' }),
    server.api.post('/auth/verify').send({ email, code: '000000' }),
  ]);
  return responses.map(({ status }) => status);
}

const HEALTHY_STATUSES = [200, 200, 200, 200, 200, 200, 410];

// Each stalled connection is discarded only after its pool's timeout.
describe.each(['reset', 'stall'])('while connections %s', { timeout: 120_000 }, (mode) => {
  test('requests answer 503, and succeed again afterwards without a restart', async () => {
    const owner = await fixtures.createLiveOwner();
    await using proxy = await startDatabaseProxy(DATABASE_URL);
    await using server = await spawnServer(proxy.url);
    expect(await getStatuses(server, owner)).toEqual(HEALTHY_STATUSES);

    proxy.setMode(mode);
    expect(await getStatuses(server, owner)).toEqual(HEALTHY_STATUSES.map(() => 503));

    proxy.setMode('forward');
    await waitUntil(async () => expect(await getStatuses(server, owner)).toEqual(HEALTHY_STATUSES));
  });

  test('a transaction in flight answers 503 and stores nothing', async () => {
    const { api, token, profile, profilePath } = await fixtures.createOwner();
    await using proxy = await startDatabaseProxy(DATABASE_URL);
    await using server = await spawnServer(proxy.url);
    await using lock = await holdProfileLock(fixtures, profile.id);
    const request = server.createSessionClient(token).put(`${profilePath}/bio`);
    const response = request.send({ bio: 'Interrupted', baseVersion: 0 }).then();
    await lock.waitForBlockedQueries(1);

    proxy.setMode(mode);
    await lock.release();

    expect(await response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
    expect((await api.get(profilePath)).body.bio).toBe('');
  });
});

test('a process started during an outage reports it on /health', async () => {
  await using proxy = await startDatabaseProxy(DATABASE_URL);
  proxy.setMode('reset');
  await using server = await spawnServer(proxy.url);

  const response = await server.site.get('/health');

  expect(response).toMatchObject({ status: 503, body: { status: 'database_unavailable' } });
});

test('connections lost at BEGIN do not exhaust the pool', async () => {
  const { token, profilePath } = await fixtures.createOwner();
  await using proxy = await startDatabaseProxy(DATABASE_URL);
  await using server = await spawnServer(proxy.url);
  const updateProfile = () => server.createSessionClient(token).patch(profilePath).send({});
  proxy.setMode('resetOnBegin');
  for (let index = 0; index < fixtures.database.$client.options.max; index++) {
    await updateProfile().expect(503);
  }

  proxy.setMode('forward');

  expect((await updateProfile()).status).toBe(200);
});
