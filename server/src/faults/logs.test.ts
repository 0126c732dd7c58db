import { expect, test } from 'vitest';
import { startDatabaseProxy } from '../test/database-proxy.ts';
import { spawnServer, startFixtureServer } from '../test/server-process.ts';
import { startSmtpInbox } from '../test/smtp-inbox.ts';
import { createUniqueEmail } from '../test/test-server.ts';
import { IPHONE_USER_AGENT, visitPath } from '../test/visitors.ts';

const fixtures = await startFixtureServer();

const CLIENT_HEADERS = { 'X-Forwarded-For': '203.0.113.77' };

test('the output holds no token, code, email or IP address, failures included', async () => {
  const { profile } = await fixtures.createLiveOwner();
  const inbox = await startSmtpInbox();
  await using proxy = await startDatabaseProxy(fixtures.config.DATABASE_URL);
  await using server = await spawnServer(proxy.url, { SMTP_URL: inbox.url });
  const post = (path, body) => server.api.post(path).set(CLIENT_HEADERS).send(body);
  const email = createUniqueEmail();

  await post('/auth/code', { email }).expect(204);
  const [code] = inbox.listMails(email)[0].subject.split(' ');
  const { token, deviceToken } = (await post('/auth/verify', { email, code }).expect(200)).body;
  const api = server.createSessionClient(token);
  await api.get(`/handles/${email}/available?token=${token}`).expect(200);
  await post('/auth/verify', `{"email": ${email}`).type('json').expect(400);
  await visitPath(server, `/${profile.handle}`, CLIENT_HEADERS).expect(200);
  await server.site.get(`/${email}%`).expect(404);

  await inbox.close();
  await post('/auth/code', { email }).expect(503);

  await fixtures.database.execute('alter table accounts add check (false) not valid');
  await api.post('/account/deletion').send({ confirmation: 'DELETE' }).expect(500);

  proxy.setMode('reset');
  await post('/auth/code', { email }).expect(503);
  await post('/auth/device', { deviceToken, appId: 'awning' }).expect(503);
  await api.get('/account').expect(503);
  await visitPath(server, `/${profile.handle}`, CLIENT_HEADERS).expect(503);
  await server.stop('SIGTERM');

  const output = server.getOutput();
  expect(output).toContain('Request failed');
  for (const secret of [token, deviceToken, email, IPHONE_USER_AGENT]) {
    expect(output).not.toContain(secret);
  }
  expect(output).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect(output).not.toMatch(/\b\d+\.\d+\.\d+\.\d+\b/);
});
