import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addSeconds } from '../../lib/clock.ts';
import { createPublicProfile } from '../../test/public-profile.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();

const listLinkIds = (html) =>
  [...html.matchAll(/href="\/redirect\/([^"]+)"/g)].map((match) => match[1]);
const getInstantAfter = (seconds) => addSeconds(server.clock.now(), seconds).toISOString();

describe('the link list', () => {
  test('has starred links first, then the rest in order', async () => {
    const owner = await createPublicProfile(server);
    const first = await owner.addLink();
    const second = await owner.addLink();
    const starred = await owner.addLink({ starred: true });

    expect(listLinkIds(await owner.fetchHtml())).toEqual([starred.id, first.id, second.id]);
  });

  test('gains a link exactly at its start, although the page was cached', async () => {
    const owner = await createPublicProfile(server);
    const link = await owner.addLink({ startsAt: getInstantAfter(60) });

    server.clock.advanceSeconds(59);
    expect(listLinkIds(await owner.fetchHtml())).toEqual([]);
    server.clock.advanceSeconds(1);
    expect(listLinkIds(await owner.fetchHtml())).toEqual([link.id]);
  });

  test('loses each link exactly at its end, although the page was cached', async () => {
    const owner = await createPublicProfile(server);
    const later = await owner.addLink({ endsAt: getInstantAfter(61) });
    const earlier = await owner.addLink({ endsAt: getInstantAfter(60) });

    server.clock.advanceSeconds(59);
    expect(listLinkIds(await owner.fetchHtml())).toEqual([later.id, earlier.id]);
    server.clock.advanceSeconds(1);
    expect(listLinkIds(await owner.fetchHtml())).toEqual([later.id]);
    server.clock.advanceSeconds(1);
    expect(listLinkIds(await owner.fetchHtml())).toEqual([]);
  });

  test('loses a deleted link on the next request', async () => {
    const owner = await createPublicProfile(server);
    const link = await owner.addLink();
    await owner.fetchHtml();

    await owner.api.delete(`/links/${link.id}`).expect(204);

    expect(listLinkIds(await owner.fetchHtml())).toEqual([]);
  });
});

describe('/redirect/:linkId', () => {
  test.each([
    'https://bakery.example/Menu?id=aB3#Top',
    'https://bakery.example/?offer=50%&filter={rye}',
  ])('is an uncacheable 302 to %s', async (url) => {
    const link = await (await createPublicProfile(server)).addLink({ url });

    expect(await server.site.get(`/redirect/${link.id}`)).toMatchObject({
      status: 302,
      headers: { location: url, 'cache-control': 'no-store' },
    });
  });

  test('answers concurrent requests each with its own URL', async () => {
    const owner = await createPublicProfile(server);
    const urls = ['https://bakery.example/a', 'https://bakery.example/b'];
    const links = await Promise.all(urls.map((url) => owner.addLink({ url })));
    const linkIds = [links[1].id, 'malformed', randomUUID(), links[0].id.toUpperCase()];

    const responses = await Promise.all(linkIds.map((id) => server.site.get(`/redirect/${id}`)));

    const locations = responses.map((response) => response.headers.location);
    expect(locations).toEqual([urls[1], undefined, undefined, urls[0]]);
  });

  test.each([
    ['is scheduled', (owner, path) => owner.api.patch(path).send({ startsAt: getInstantAfter(1) })],
    ['has expired', (owner, path) => owner.api.patch(path).send({ endsAt: getInstantAfter(0) })],
    ['is deleted', (owner, path) => owner.api.delete(path)],
    ['belongs to a draft', (owner) => owner.unpublish()],
  ])('is the 404 page once the link %s', async (_condition, hideLink) => {
    const owner = await createPublicProfile(server);
    const link = await owner.addLink();
    await server.site.get(`/redirect/${link.id}`).expect(302);

    await hideLink(owner, `/links/${link.id}`);

    expect(await server.site.get(`/redirect/${link.id}`)).toMatchObject({
      status: 404,
      text: expect.stringContaining('This page isn’t here'),
    });
  });
});
