import { expect, test } from 'vitest';
import { limits } from '../../limits.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();

async function createPageClient() {
  const { api, profilePath } = await server.createOwner();
  const createPage = (fields = {}) =>
    api.post(`${profilePath}/pages`).send({ title: 'Our story', slug: 'story', ...fields });
  return { api, createPage };
}

test('the slug is trimmed and lower-cased', async () => {
  const { createPage } = await createPageClient();

  expect((await createPage({ slug: ' Our-Story ' })).body.slug).toBe('our-story');
});

test('the body keeps its paragraphs and markup characters', async () => {
  const { createPage } = await createPageClient();

  const response = await createPage({ body: '<b>Rye</b>\r\n\r\n\r\n& Ember' });

  expect(response.body.body).toBe('<b>Rye</b>\n\n& Ember');
});

test.each([
  ['', 'invalid'],
  ['our story', 'invalid'],
  ['our/story', 'invalid'],
  ['story\0', 'invalid'],
  ['a'.repeat(limits.slugMaxLength + 1), 'too_long'],
])('slug=%j is refused as %s', async (slug, code) => {
  const { createPage } = await createPageClient();

  expect((await createPage({ slug })).body.errors).toEqual([{ field: 'slug', code }]);
});

test("a create with another page's slug is slug_taken", async () => {
  const { createPage } = await createPageClient();
  await createPage().expect(201);

  expect(await createPage()).toMatchObject({ status: 409, body: { code: 'slug_taken' } });
});

test("an update to another page's slug is slug_taken", async () => {
  const { api, createPage } = await createPageClient();
  await createPage().expect(201);
  const { body: page } = await createPage({ slug: 'wholesale' });

  const response = await api.patch(`/pages/${page.id}`).send({ slug: 'story' });

  expect(response).toMatchObject({ status: 409, body: { code: 'slug_taken' } });
});

test('two profiles can use the same slug', async () => {
  const firstClient = await createPageClient();
  const secondClient = await createPageClient();
  await firstClient.createPage().expect(201);

  expect((await secondClient.createPage()).status).toBe(201);
});
