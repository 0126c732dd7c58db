import { randomUUID } from 'node:crypto';
import { PgBoss } from 'pg-boss';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { limits } from '../limits.ts';
import { spawnServer, startFixtureServer } from '../test/server-process.ts';
import { startSmtpInbox } from '../test/smtp-inbox.ts';
import { createUniqueEmail } from '../test/test-server.ts';
import { listEvents, visitPath } from '../test/visitors.ts';
import { waitUntil } from '../test/wait.ts';

const fixtures = await startFixtureServer();
const { DATABASE_URL } = fixtures.config;
const inbox = await startSmtpInbox();
afterAll(inbox.close);
const servers = await Promise.all(
  [0, 1].map(() => spawnServer(DATABASE_URL, { SMTP_URL: inbox.url })),
);
afterAll(() => Promise.all(servers.map((server) => server.stop('SIGKILL'))));
const [firstServer, secondServer] = servers;

/** Creates a live profile whose page is cached by the second process; `api` uses the first. */
async function createCachedProfile() {
  const { token, profile, profilePath } = await fixtures.createLiveOwner();
  const path = `/${profile.handle}`;
  await secondServer.site.get(path).expect(200);
  return { api: firstServer.createSessionClient(token), profile, profilePath, path };
}

test("an edit shows on the other process's next request", async () => {
  const { api, profilePath, path } = await createCachedProfile();

  await api.put(`${profilePath}/bio`).send({ bio: 'Closed on Monday', baseVersion: 0 });

  expect((await secondServer.site.get(path)).text).toContain('Closed on Monday');
});

test("an unpublish shows on the other process's next request", async () => {
  const { api, profilePath, path } = await createCachedProfile();

  await api.patch(profilePath).send({ status: 'draft' });

  expect((await secondServer.site.get(path)).status).toBe(404);
});

test("a renamed handle moves on the other process's next request", async () => {
  const { api, profile, path } = await createCachedProfile();
  const handle = `${profile.handle}-new`;

  await api.post('/profiles').send({ ...profile, handle });

  expect((await secondServer.site.get(path)).status).toBe(404);
  expect((await secondServer.site.get(`/${handle}`)).text).toContain(`.example/${handle}"`);
});

test("a revocation holds on the other process's next request", async () => {
  const { token } = await fixtures.signIn();
  await secondServer.createSessionClient(token).get('/account').expect(200);

  await firstServer.createSessionClient(token).post('/logout').send({ scope: 'app' });

  expect((await secondServer.createSessionClient(token).get('/account')).status).toBe(401);
});

test('the resend cooldown is shared', async () => {
  const email = createUniqueEmail();

  await Promise.all(servers.map(({ api }) => api.post('/auth/code').send({ email }).expect(204)));

  expect(inbox.listMails(email)).toHaveLength(1);
});

test('failed attempts are shared', async () => {
  const email = createUniqueEmail();
  await firstServer.api.post('/auth/code').send({ email });
  const code = inbox.listMails(email)[0].subject.includes('000000') ? '111111' : '000000';
  await firstServer.api.post('/auth/verify').send({ email, code });

  const response = await secondServer.api.post('/auth/verify').send({ email, code });

  expect(response.body.attemptsRemaining).toBe(limits.codeMaxAttempts - 2);
});

test('the limit of codes per IP address is shared', async () => {
  const email = createUniqueEmail();
  const requestCode = ({ api }) =>
    api.post('/auth/code').set('X-Forwarded-For', '203.0.113.9').send({ email });
  for (let index = 0; index < limits.codesPerIpPerHour; index++) {
    await requestCode(firstServer).expect(204);
  }

  expect((await requestCode(secondServer)).status).toBe(429);
});

test('a visitor has the same hash on both processes', async () => {
  const { profile } = await fixtures.createLiveOwner();

  await Promise.all(servers.map((server) => visitPath(server, `/${profile.handle}`)));

  const [firstView, secondView] = await listEvents(fixtures, profile.id);
  expect(secondView.visitorHash).toBe(firstView.visitorHash);
});

test('a job runs once', async () => {
  await Promise.all(servers.map((server) => server.waitForLog('Job runner started')));
  const boss = new PgBoss({ connectionString: DATABASE_URL, supervise: false, schedule: false });
  await boss.start();
  onTestFinished(() => boss.stop());
  const id = randomUUID();

  await boss.send('purge-accounts', null, { id });
  await waitUntil(async () => {
    expect(await boss.findJobs('purge-accounts', { id })).toMatchObject([{ state: 'completed' }]);
  });

  const listLogLines = () => servers.flatMap((server) => server.getOutput().split('\n'));
  await waitUntil(() => expect(listLogLines().filter((line) => line.includes(id))).toHaveLength(1));
});
