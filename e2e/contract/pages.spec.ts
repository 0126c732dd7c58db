import { expect } from '@playwright/test';
import { createProfile } from '../support/accounts';
import { testContract } from '../support/contract';
import { buildPages, createEntries } from '../support/lists';

async function createTwoPages(api) {
  const listPath = `/profiles/${(await createProfile(api)).id}/pages`;
  return { listPath, pages: await createEntries(api, listPath, buildPages(['A', 'B'])) };
}

testContract("another page's slug is taken", async ({ signIn }) => {
  const { api } = await signIn();
  const { pages } = await createTwoPages(api);

  const { data } = await api.patch(`/pages/${pages[1].id}`, { slug: pages[0].slug });

  expect(data).toMatchObject({ status: 409, code: 'slug_taken' });
});

testContract('two profiles may use the same slug', async ({ signIn }) => {
  const { api } = await signIn();
  await createTwoPages(api);

  const { pages } = await createTwoPages(api);

  expect(pages.map(({ slug }) => slug)).toEqual(['page-1', 'page-2']);
});

testContract('a slug with a space is invalid', async ({ signIn }) => {
  const { api } = await signIn();
  const { listPath } = await createTwoPages(api);

  const { data } = await api.post(listPath, { title: 'Our story', slug: 'our story' });

  expect(data.errors).toEqual([{ field: 'slug', code: 'invalid' }]);
});

testContract('reordered pages get consecutive positions', async ({ signIn }) => {
  const { api } = await signIn();
  const { listPath, pages } = await createTwoPages(api);

  const { data } = await api.put(`${listPath}/order`, { orderedIds: [pages[1].id, pages[0].id] });

  expect(data).toMatchObject([
    { title: 'B', position: 0 },
    { title: 'A', position: 1 },
  ]);
});
