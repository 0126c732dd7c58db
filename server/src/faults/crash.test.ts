import { expect, test } from 'vitest';
import { spawnServer, startFixtureServer } from '../test/server-process.ts';
import { listEvents, visitPath } from '../test/visitors.ts';

const fixtures = await startFixtureServer();
const { DATABASE_URL } = fixtures.config;

const CLIENT_COUNT = 6;
const RESPONSES_BEFORE_KILL = 90;
const MAX_REQUESTS_PER_CLIENT = 200;

/** Runs one request loop per owner and kills `server` under that load. Counts each one's 200s. */
async function killDuringRequests(server, owners, sendRequest) {
  let responseCount = 0;
  return Promise.all(
    owners.map(async (owner) => {
      for (let index = 0; index < MAX_REQUESTS_PER_CLIENT; index++) {
        const response = await sendRequest(owner, index).catch(() => null);
        if (!response) return index;
        expect(response.status).toBe(200);
        if (++responseCount === RESPONSES_BEFORE_KILL) await server.stop('SIGKILL');
      }
      throw new Error(`The server still answers after ${MAX_REQUESTS_PER_CLIENT} requests`);
    }),
  );
}

const createOwners = () =>
  Promise.all(Array.from({ length: CLIENT_COUNT }, () => fixtures.createLiveOwner()));

test('every acknowledged save is there after SIGKILL and a restart', async () => {
  const owners = await createOwners();
  await using server = await spawnServer(DATABASE_URL);

  const saveCounts = await killDuringRequests(server, owners, ({ token, profilePath }, index) =>
    server
      .createSessionClient(token)
      .put(`${profilePath}/bio`)
      .send({ bio: `Version ${index + 1}`, baseVersion: index }),
  );

  await using restartedServer = await spawnServer(DATABASE_URL);
  for (const [index, { token, profilePath }] of owners.entries()) {
    const { body } = await restartedServer.createSessionClient(token).get(profilePath);
    // The save in flight may have committed without a response.
    expect(body.bioVersion - saveCounts[index]).toBeOneOf([0, 1]);
    expect(body.bio).toBe(body.bioVersion === 0 ? '' : `Version ${body.bioVersion}`);
  }
});

test('every page that was served before SIGKILL has its view', async () => {
  const owners = await createOwners();
  await using server = await spawnServer(DATABASE_URL);

  const pageCounts = await killDuringRequests(server, owners, ({ profile }, index) =>
    visitPath(server, `/${profile.handle}`, { 'X-Forwarded-For': `203.0.113.${index}` }),
  );

  for (const [index, { profile }] of owners.entries()) {
    const views = await listEvents(fixtures, profile.id);
    expect(views.length - pageCounts[index]).toBeOneOf([0, 1]);
  }
});
