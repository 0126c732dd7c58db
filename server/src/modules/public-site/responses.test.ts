import { hash } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { createPublicProfile } from '../../test/public-profile.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();

describe('a profile page', () => {
  test.each([
    ['gzip, deflate, br, zstd', 'br'],
    ['gzip, deflate', 'gzip'],
    ['gzip, br;q=0', 'gzip'],
    ['identity', undefined],
  ])('for Accept-Encoding "%s" has the encoding %s', async (acceptEncoding, expectedEncoding) => {
    const { path } = await createPublicProfile(server);

    const response = await server.site.get(path).set('Accept-Encoding', acceptEncoding);

    expect(response.headers['content-encoding']).toBe(expectedEncoding);
    expect(response.text).toContain('Rye &amp; Ember');
  });

  test('is 304 while its ETag matches', async () => {
    const { path } = await createPublicProfile(server);
    const { headers } = await server.site.get(path);

    expect((await server.site.get(path).set('If-None-Match', headers.etag)).status).toBe(304);
  });

  test('is 200 for the ETag from before an edit', async () => {
    const { path, addLink } = await createPublicProfile(server);
    const { headers } = await server.site.get(path);

    await addLink();

    expect((await server.site.get(path).set('If-None-Match', headers.etag)).status).toBe(200);
  });

  test('allows its own stylesheet in the content security policy', async () => {
    const { path } = await createPublicProfile(server);

    const { text, headers } = await server.site.get(path);

    const digest = hash('sha256', text.match(/<style>(.*)<\/style>/s)[1], 'base64');
    expect(headers['content-security-policy']).toContain(`style-src 'sha256-${digest}'`);
  });

  test('costs one query when it is cached', async () => {
    const owner = await createPublicProfile(server);
    await owner.fetchHtml();
    using querySpy = vi.spyOn(server.database.$client, 'query');

    await owner.fetchHtml();

    expect(querySpy).toHaveBeenCalledTimes(1);
  });

  test('is the right one for each of many concurrent requests', async () => {
    const names = ['Rye', 'Spelt', 'Barley', 'Oat'];
    const owners = await Promise.all(
      names.map((displayName) => createPublicProfile(server, { displayName })),
    );

    const pages = await Promise.all([...owners, ...owners].map((owner) => owner.fetchHtml()));

    expect(pages.map((html) => html.match(/<title>(.*)</)[1])).toEqual([...names, ...names]);
  });

  test('is the 503 page while the database is unavailable', async () => {
    const { path } = await createPublicProfile(server);
    using querySpy = vi.spyOn(server.database.$client, 'query');
    querySpy.mockRejectedValue(new Error('Connection terminated unexpectedly'));

    expect(await server.site.get(path)).toMatchObject({
      status: 503,
      headers: { 'retry-after': '60' },
      text: expect.stringContaining('We’ll be right back'),
    });
  });
});

describe('the site', () => {
  test.each([
    ['/', '<h1>Awning</h1>'],
    ['/policies/privacy', '<h1>Privacy Policy</h1>'],
    ['/robots.txt', 'Disallow: /redirect/'],
  ])('serves %s', async (path, expectedText) => {
    expect((await server.site.get(path).expect(200)).text).toContain(expectedText);
  });

  test('redirects a custom page to its canonical URL', async () => {
    expect(await server.site.get('/Rye-And-Ember/Our-Story/?from=qr')).toMatchObject({
      status: 301,
      headers: { location: '/rye-and-ember/our-story?from=qr' },
    });
  });

  test.each(['/policies/unknown', '/media/unknown', '/rye/a%00b', '/rye/a/b', '//rye/'])(
    'answers %s with the 404 page',
    async (path) => {
      expect(await server.site.get(path)).toMatchObject({
        status: 404,
        text: expect.stringContaining('<meta name="robots" content="noindex">'),
      });
    },
  );
});
