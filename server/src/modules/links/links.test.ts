import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import testCases from '../../../test-cases.json' with { type: 'json' };
import { links } from '../../db/schema/index.ts';
import { limits } from '../../limits.ts';
import { startTestServer } from '../../test/test-server.ts';
import { getLinkStatus } from './status.ts';

const server = await startTestServer();

async function createLinkClient() {
  const { api, profilePath } = await server.createOwner();
  const listPath = `${profilePath}/links`;
  return {
    createLink: (fields = {}) =>
      api.post(listPath).send({ title: 'Menu', url: 'https://bakery.example/menu', ...fields }),
    updateLink: (link, fields) => api.patch(`/links/${link.id}`).send(fields),
    deleteLink: (link) => api.delete(`/links/${link.id}`).expect(204),
    reorderLinks: (orderedIds) => api.put(`${listPath}/order`).send({ orderedIds }).expect(200),
    listTitles: async () => (await api.get(listPath)).body.map((link) => link.title),
  };
}

describe('status', () => {
  test.each(testCases.linkStatus)('$name is $status', ({ startsAt, endsAt, now, status }) => {
    const schedule = {
      startsAt: startsAt ? new Date(startsAt) : null,
      endsAt: endsAt ? new Date(endsAt) : null,
    };

    expect(getLinkStatus(schedule, new Date(now))).toBe(status);
  });
});

describe('url', () => {
  test.each(testCases.linkUrl)('$name', async ({ input, normalized, violation }) => {
    const { createLink } = await createLinkClient();

    const response = await createLink({ url: input });

    expect(response.body).toMatchObject(
      violation ? { errors: [{ field: 'url', code: violation }] } : { url: normalized },
    );
  });

  test.each([
    ['no scheme', 'bakery.example', 'invalid'],
    ['NUL', 'https://bakery.example/a\0b', 'invalid'],
    [
      'one character too many',
      'https://bakery.example/'.padEnd(limits.linkUrlMaxLength + 1, 'a'),
      'too_long',
    ],
    ['too many characters once encoded', `https://bakery.example/${'é'.repeat(400)}`, 'too_long'],
  ])('%s is refused', async (_, url, code) => {
    const { createLink } = await createLinkClient();

    expect((await createLink({ url })).body.errors).toEqual([{ field: 'url', code }]);
  });

  test('the maximum length is accepted', async () => {
    const { createLink } = await createLinkClient();
    const url = 'https://bakery.example/'.padEnd(limits.linkUrlMaxLength, 'a');

    expect((await createLink({ url })).body.url).toBe(url);
  });
});

describe('schedule', () => {
  const startsAt = '2027-03-01T09:00:00.000Z';
  const endsAt = '2027-03-01T17:00:00.000Z';
  const expectedErrors = [{ field: 'endsAt', code: 'ends_before_start' }];

  test.each([
    ['2027-03-01T14:30:00+05:30', startsAt],
    ['1970-01-01T00:00:00Z', '1970-01-01T00:00:00.000Z'],
    ['9999-12-31T23:59:59Z', '9999-12-31T23:59:59.000Z'],
  ])('%s is stored as %s', async (input, expectedInstant) => {
    const { createLink } = await createLinkClient();

    expect((await createLink({ startsAt: input })).body.startsAt).toBe(expectedInstant);
  });

  test.each([
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-12:00',
    '2027-02-30T09:00:00Z',
    '2027-03-01T09:00:00',
    1e300,
  ])('startsAt=%s is invalid', async (input) => {
    const { createLink } = await createLinkClient();

    const response = await createLink({ startsAt: input });

    expect(response.body.errors).toEqual([{ field: 'startsAt', code: 'invalid' }]);
  });

  test('an end equal to the start is refused', async () => {
    const { createLink } = await createLinkClient();

    expect((await createLink({ startsAt, endsAt: startsAt })).body.errors).toEqual(expectedErrors);
  });

  test.each([{ startsAt: endsAt }, { endsAt: startsAt }])(
    'the update %j is checked against the stored other end',
    async (update) => {
      const { createLink, updateLink } = await createLinkClient();
      const { body: link } = await createLink({ startsAt, endsAt });

      expect((await updateLink(link, update)).body.errors).toEqual(expectedErrors);
    },
  );

  test('null clears one end', async () => {
    const { createLink, updateLink } = await createLinkClient();
    const { body: link } = await createLink({ startsAt, endsAt });

    expect((await updateLink(link, { endsAt: null })).body).toMatchObject({
      startsAt,
      endsAt: null,
    });
  });
});

describe('order', () => {
  async function createThreeLinks() {
    const client = await createLinkClient();
    const { body: first } = await client.createLink({ title: 'A' });
    const { body: second } = await client.createLink({ title: 'B' });
    const { body: starred } = await client.createLink({ title: 'C', starred: true });
    return { ...client, first, second, starred };
  }

  test('a starred link is listed first', async () => {
    const { listTitles } = await createThreeLinks();

    expect(await listTitles()).toEqual(['C', 'A', 'B']);
  });

  test('starring moves a link to the end of the starred links', async () => {
    const { second, updateLink, listTitles } = await createThreeLinks();

    await updateLink(second, { starred: true }).expect(200);

    expect(await listTitles()).toEqual(['C', 'B', 'A']);
  });

  test('unstarring moves a link to the end of the other links', async () => {
    const { first, updateLink, listTitles } = await createThreeLinks();
    await updateLink(first, { starred: true }).expect(200);

    await updateLink(first, { starred: false }).expect(200);

    expect(await listTitles()).toEqual(['C', 'B', 'A']);
  });

  test('an unchanged star keeps the position', async () => {
    const { first, updateLink, listTitles } = await createThreeLinks();

    await updateLink(first, { starred: false }).expect(200);

    expect(await listTitles()).toEqual(['C', 'A', 'B']);
  });

  test('a reorder keeps starred links first', async () => {
    const { first, second, starred, reorderLinks, listTitles } = await createThreeLinks();

    await reorderLinks([second.id, first.id, starred.id]);

    expect(await listTitles()).toEqual(['C', 'B', 'A']);
  });
});

describe('a deleted link', () => {
  async function createDeletedLink() {
    const client = await createLinkClient();
    const { body: link } = await client.createLink();
    await client.deleteLink(link);
    return { ...client, link };
  }

  test('keeps its title for analytics', async () => {
    const { link } = await createDeletedLink();

    const rows = await server.database.select().from(links).where(eq(links.id, link.id));

    expect(rows).toMatchObject([{ title: 'Menu', deletedAt: server.clock.now() }]);
  });

  test('cannot be updated', async () => {
    const { link, updateLink } = await createDeletedLink();

    expect((await updateLink(link, { starred: true })).status).toBe(404);
  });

  test('is not restored by a repeated create', async () => {
    const { link, createLink } = await createDeletedLink();

    expect((await createLink({ id: link.id })).status).toBe(404);
  });
});
