import { hash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { visitorSalts } from '../../db/schema/index.ts';
import { SECONDS_PER_DAY } from '../../lib/clock.ts';
import { createPublicProfile } from '../../test/public-profile.ts';
import { startTestServer } from '../../test/test-server.ts';
import { IPHONE_USER_AGENT, listEvents, visitPath } from '../../test/visitors.ts';

const server = await startTestServer();
const { DATABASE_URL } = server.config;
const secondServer = await startTestServer({ DATABASE_URL });
const serverWithoutProxy = await startTestServer({ DATABASE_URL, TRUST_PROXY: '0' });

const createProxyHeaders = (ipAddresses) => ({ 'X-Forwarded-For': ipAddresses });
const countEvents = async (profile) => (await listEvents(server, profile.id)).length;
const countVisitors = async (profile) =>
  new Set((await listEvents(server, profile.id)).map((event) => event.visitorHash)).size;

describe('an event is committed before the response of', () => {
  test('a profile page', async () => {
    const { profile, path } = await createPublicProfile(server);

    await visitPath(server, path, createProxyHeaders('131.111.8.42'));

    expect(await listEvents(server, profile.id)).toMatchObject([
      { kind: 'view', linkId: null, device: 'mobile', country: 'GB', at: server.clock.now() },
    ]);
  });

  test('a custom page', async () => {
    const { profile, path, addPage } = await createPublicProfile(server);
    const { slug } = await addPage();

    await visitPath(server, `${path}/${slug}`);

    expect(await listEvents(server, profile.id)).toMatchObject([{ kind: 'view' }]);
  });

  test('a revalidation', async () => {
    const { profile, path } = await createPublicProfile(server);
    const { headers } = await server.site.get(path);

    await visitPath(server, path, { 'If-None-Match': headers.etag }).expect(304);

    expect(await countEvents(profile)).toBe(1);
  });

  test('a followed link', async () => {
    const { profile, addLink } = await createPublicProfile(server);
    const link = await addLink();

    await visitPath(server, `/redirect/${link.id}`);

    expect(await listEvents(server, profile.id)).toMatchObject([
      { kind: 'click', linkId: link.id },
    ]);
  });

  test('each of 100 concurrent visitors', async () => {
    const { profile, path } = await createPublicProfile(server);
    const ipAddresses = Array.from({ length: 100 }, (_, index) => `203.0.113.${index}`);

    await Promise.all(ipAddresses.map((ip) => visitPath(server, path, createProxyHeaders(ip))));

    expect(await countEvents(profile)).toBe(100);
  });
});

describe('no event is recorded for', () => {
  test.each([
    ['Sec-Purpose', 'prefetch;prerender'],
    ['Purpose', 'prefetch'],
    ['X-Purpose', 'preview'],
    ['X-Moz', 'prefetch'],
    ['User-Agent', 'WhatsApp/2.23.20.0 A'],
  ])('a request with %s: %s', async (name, value) => {
    const { profile, path } = await createPublicProfile(server);

    await visitPath(server, path, { [name]: value }).expect(200);

    expect(await countEvents(profile)).toBe(0);
  });

  test('HEAD', async () => {
    const { profile, path } = await createPublicProfile(server);

    await server.site.head(path).set('User-Agent', IPHONE_USER_AGENT).expect(200);

    expect(await countEvents(profile)).toBe(0);
  });

  test.each([
    ['/', 301],
    ['/no-such-page', 404],
  ])('the path suffix %s, which answers %i', async (suffix, status) => {
    const { profile, path } = await createPublicProfile(server);

    await visitPath(server, path + suffix).expect(status);

    expect(await countEvents(profile)).toBe(0);
  });
});

describe('past 60 events a minute', () => {
  async function exceedLimit(ipAddress) {
    const owner = await createPublicProfile(server);
    const visit = () => visitPath(server, owner.path, createProxyHeaders(ipAddress)).expect(200);
    await Promise.all(Array.from({ length: 65 }, visit));
    return { ...owner, visit };
  }

  test('a visitor is served but not counted', async () => {
    expect(await countEvents((await exceedLimit('198.51.100.1')).profile)).toBe(60);
  });

  test('a visitor counts again a minute after the first event', async () => {
    const { profile, visit } = await exceedLimit('198.51.100.2');
    server.clock.advanceSeconds(59);
    await visit();

    server.clock.advanceSeconds(2);
    await visit();

    expect(await countEvents(profile)).toBe(61);
  });
});

describe('visitorHash', () => {
  test("is the SHA-256 of the IP address, the user agent and the day's salt", async () => {
    const { profile, path } = await createPublicProfile(server);

    await visitPath(server, path, createProxyHeaders('203.0.113.7'));

    const [{ salt }] = await server.database
      .select()
      .from(visitorSalts)
      .where(eq(visitorSalts.day, '2027-01-10'));
    expect(await listEvents(server, profile.id)).toMatchObject([
      { visitorHash: hash('sha256', `203.0.113.7${IPHONE_USER_AGENT}${salt}`) },
    ]);
  });

  test('is the same on every server process', async () => {
    const { profile, path } = await createPublicProfile(server);

    await Promise.all([visitPath(server, path), visitPath(secondServer, path)]);

    expect([await countEvents(profile), await countVisitors(profile)]).toEqual([2, 1]);
  });

  test('changes with the UTC day', async () => {
    const { profile, path } = await createPublicProfile(server);
    await visitPath(secondServer, path);

    secondServer.clock.advanceSeconds(SECONDS_PER_DAY);
    await visitPath(secondServer, path);

    expect(await countVisitors(profile)).toBe(2);
  });

  test.each([
    ['the IPv4-mapped form', server, '::ffff:203.0.113.7'],
    ['addresses before the trusted proxy', server, '198.51.100.9, 203.0.113.7'],
    ['X-Forwarded-For when TRUST_PROXY is 0', serverWithoutProxy, '198.51.100.9'],
  ])('ignores %s', async (_description, targetServer, forwardedFor) => {
    const { profile, path } = await createPublicProfile(server);

    await visitPath(targetServer, path, createProxyHeaders('203.0.113.7'));
    await visitPath(targetServer, path, createProxyHeaders(forwardedFor));

    expect([await countEvents(profile), await countVisitors(profile)]).toEqual([2, 1]);
  });
});

test('a visit sets no cookie', async () => {
  const { path } = await createPublicProfile(server);

  expect((await visitPath(server, path)).headers).not.toHaveProperty('set-cookie');
});

describe('when the insert fails', () => {
  async function visitWithFailingInsert() {
    const { path } = await createPublicProfile(server);
    await server.database.execute(
      'alter table events add constraint reject check (false) not valid',
    );
    onTestFinished(async () => {
      await server.database.execute('alter table events drop constraint reject');
    });
    server.logLines.length = 0;
    return visitPath(server, path, createProxyHeaders('203.0.113.7'));
  }

  test('the visitor still gets the page', async () => {
    expect((await visitWithFailingInsert()).status).toBe(200);
  });

  test('the error is logged without the IP address or the user agent', async () => {
    await visitWithFailingInsert();

    expect(server.logLines.join()).toContain('Event insert failed');
    expect(server.logLines.join()).not.toMatch(/203\.0\.113\.7|iPhone/);
  });
});
