import { Agent } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { startDatabaseProxy } from '../test/database-proxy.ts';
import { holdProfileLock } from '../test/locks.ts';
import { spawnServer, startFixtureServer } from '../test/server-process.ts';

const fixtures = await startFixtureServer();
const { DATABASE_URL } = fixtures.config;

test.each([
  ['a reachable', DATABASE_URL, 'Job runner started'],
  ['a missing', `${DATABASE_URL}_missing`, 'Job runner failed to start'],
])('with %s database, SIGTERM exits with code 0', async (_description, url, expectedLog) => {
  await using server = await spawnServer(url);
  await server.waitForLog(expectedLog);

  expect(await server.stop('SIGTERM')).toBe(0);
});

test('with a stalled database, SIGTERM exits with code 0', async () => {
  await using proxy = await startDatabaseProxy(DATABASE_URL);
  await using server = await spawnServer(proxy.url);
  await server.waitForLog('Job runner started');
  proxy.setMode('stall');

  expect(await server.stop('SIGTERM')).toBe(0);
});

/** Sends SIGTERM while a save on the keep-alive `agent` waits for a lock, then releases the lock. */
async function terminateDuringSave(server, agent) {
  const { token, profile, profilePath } = await fixtures.createOwner();
  await using lock = await holdProfileLock(fixtures, profile.id);
  const request = server.createSessionClient(token).put(`${profilePath}/bio`).agent(agent);
  const response = request.send({ bio: 'Saved last.', baseVersion: 0 }).then();
  await lock.waitForBlockedQueries(1);
  const exitCode = server.stop('SIGTERM');
  await server.waitForLog('Shutting down');
  await lock.release();
  return { response, exitCode };
}

function createKeepAliveAgent() {
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onTestFinished(() => agent.destroy());
  return agent;
}

test('SIGTERM finishes a request in flight', async () => {
  await using server = await spawnServer(DATABASE_URL);

  const { response, exitCode } = await terminateDuringSave(server, createKeepAliveAgent());

  expect(await response).toMatchObject({ status: 200, body: { bio: 'Saved last.' } });
  expect(await exitCode).toBe(0);
});

test('after SIGTERM, a connection that is reused is told to close', async () => {
  await using server = await spawnServer(DATABASE_URL);
  const agent = createKeepAliveAgent();
  await terminateDuringSave(server, agent);

  const response = await server.site.get('/health').agent(agent);

  expect(response.headers.connection).toBe('close');
});
