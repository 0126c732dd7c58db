import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();
const secondServer = await startTestServer({ DATABASE_URL: server.config.DATABASE_URL });

async function renderBio(bio, profileFields = {}) {
  const { api, profile, profilePath } = await server.createLiveOwner(profileFields);
  await api.put(`${profilePath}/bio`).send({ bio, baseVersion: 0 }).expect(200);
  return (await server.site.get(`/${profile.handle}`).expect(200)).text;
}

const listBioLinks = (html) =>
  [...html.matchAll(/<a href="([^"]*)" rel="nofollow ugc noopener">/g)].map((match) => match[1]);

describe('the bio', () => {
  test('each line is a paragraph with its own direction, blank lines included', async () => {
    const html = await renderBio('Fresh bread!\n\nخبز طازج!');

    const lines = [...html.matchAll(/<p dir="auto">(.*?)<\/p>/g)].map((match) => match[1]);
    expect(lines).toEqual(['Fresh bread!', '', 'خبز طازج!']);
  });

  test.each([
    ['See https://bakery.example/menu.', ['https://bakery.example/menu']],
    ['(https://bakery.example/menu), daily', ['https://bakery.example/menu']],
    ['"https://bakery.example/menu"!', ['https://bakery.example/menu']],
    ['“https://bakery.example/menu”', ['https://bakery.example/menu']],
    ['メニュー：https://bakery.example/menu。毎日', ['https://bakery.example/menu']],
    ['https://bakery.example/menu، يوميا', ['https://bakery.example/menu']],
    ['Menu https://bakery.example/menu🥐', ['https://bakery.example/menu']],
    ['https://bakery.example/Rye_(bread)', ['https://bakery.example/Rye_(bread)']],
    ['https://bakery.example/?a=1&b=2', ['https://bakery.example/?a=1&amp;b=2']],
    ['Order at example.com/rye', ['https://example.com/rye']],
    ['Write to hello@example.com.', ['mailto:hello@example.com']],
    ['Big orders: hello@bakery.example.', ['mailto:hello@bakery.example']],
    ['Follow @rye.ember, buns 2@3.50', []],
    ['javascript:alert(1) ftp://example.com file:///etc/hosts', []],
    ['Open 7.30 till 12.00, e.g. Mondays', []],
  ])('%s links to %j', async (bio, expectedLinks) => {
    expect(listBioLinks(await renderBio(bio))).toEqual(expectedLinks);
  });

  test('markup in any text is escaped in the body and the meta tags', async () => {
    const markup = '"><b>Hi</b>';

    const html = await renderBio(markup, { displayName: markup, tagline: markup });

    expect(html).not.toContain('<b>');
    expect(html).toContain('<meta name="description" content="&quot;&gt;&lt;b&gt;Hi&lt;/b&gt;">');
  });

  test('the descriptions for link previews are one line', async () => {
    const html = await renderBio('Fresh bread\n\nEvery day');

    expect(html).toContain('<meta property="og:description" content="Fresh bread Every day">');
    expect(html).toContain('<meta name="twitter:description" content="Fresh bread Every day">');
  });
});

describe('the response', () => {
  test('forbids scripts', async () => {
    const { profile } = await server.createLiveOwner();

    const response = await server.site.get(`/${profile.handle}`);

    expect(response.headers['content-security-policy']).toMatch(/^default-src 'none'/);
    expect(response.headers['content-security-policy']).not.toMatch(/script-src|unsafe/);
  });

  test('names its canonical URL', async () => {
    const { profile } = await server.createLiveOwner();

    const response = await server.site.get(`/${profile.handle}`);

    expect(response.text).toContain(`<link rel="canonical" href="${profile.publicUrl}">`);
  });

  test('is the same 404 page for draft, deleted and unknown handles', async () => {
    const draftOwner = await server.createOwner();
    const deletedOwner = await server.createLiveOwner();
    await deletedOwner.api.delete(deletedOwner.profilePath);
    const unknown = await server.site.get('/no-such-shop');

    for (const { profile } of [draftOwner, deletedOwner]) {
      expect(await server.site.get(`/${profile.handle}`)).toMatchObject({
        status: 404,
        text: unknown.text,
      });
    }
  });

  test.each([
    ['/Rye-And-Ember', '/rye-and-ember'],
    ['/rye-and-ember/', '/rye-and-ember'],
    ['/RYE-and-ember/?utm_source=flyer', '/rye-and-ember?utm_source=flyer'],
  ])('redirects %s to %s', async (path, location) => {
    expect(await server.site.get(path)).toMatchObject({ status: 301, headers: { location } });
  });

  test.each(['/%E0%A4%A', '/a%00b'])('is the 404 page for the malformed path %s', async (path) => {
    expect(await server.site.get(path)).toMatchObject({ status: 404, type: 'text/html' });
  });
});

describe('another server instance', () => {
  test('shows a saved bio on the next request', async () => {
    const { api, profile, profilePath } = await server.createLiveOwner();
    await secondServer.site.get(`/${profile.handle}`);

    await api.put(`${profilePath}/bio`).send({ bio: 'Closed this Friday', baseVersion: 0 });

    expect((await secondServer.site.get(`/${profile.handle}`)).text).toContain(
      'Closed this Friday',
    );
  });

  test('answers 404 on the next request after an unpublish', async () => {
    const { api, profile, profilePath } = await server.createLiveOwner();
    await secondServer.site.get(`/${profile.handle}`);

    await api.patch(profilePath).send({ status: 'draft' });

    expect((await secondServer.site.get(`/${profile.handle}`)).status).toBe(404);
  });
});
