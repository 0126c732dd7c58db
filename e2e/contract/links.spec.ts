import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createProfile } from '../support/accounts';
import { testContract } from '../support/contract';
import { buildLinks, buildTitles, createEntries } from '../support/lists';

async function createLinkList(signIn, titles = []) {
  const { api } = await signIn();
  const listPath = `/profiles/${(await createProfile(api)).id}/links`;
  const links = await createEntries(api, listPath, buildLinks(titles));
  const listTitles = async () => (await api.get(listPath)).data.map(({ title }) => title);
  return { api, listPath, links, listTitles };
}

const menuLink = { title: 'Menu', url: 'https://bakery.example/menu' };

testContract('a link is normalized', async ({ signIn }) => {
  const { api, listPath } = await createLinkList(signIn);

  const { data } = await api.post(listPath, {
    title: ' Menu ',
    url: 'HTTPS://Bakery.example/Menu?id=aB3',
    startsAt: '2027-03-01T10:00:00+01:00',
  });

  expect(data).toMatchObject({
    title: 'Menu',
    url: 'https://bakery.example/Menu?id=aB3',
    starred: false,
    position: 0,
    startsAt: '2027-03-01T09:00:00.000Z',
    endsAt: null,
  });
});

testContract('a repeated link id updates the link', async ({ signIn }) => {
  const { api, listPath, listTitles } = await createLinkList(signIn);
  const id = randomUUID();

  await createEntries(api, listPath, [
    { ...menuLink, id },
    { ...menuLink, id, title: 'Lunch' },
  ]);

  expect(await listTitles()).toEqual(['Lunch']);
});

testContract("a link's end must be after its stored start", async ({ signIn }) => {
  const { api, listPath } = await createLinkList(signIn);
  const instant = '2027-03-01T09:00:00.000Z';
  const { data: link } = await api.post(listPath, { ...menuLink, startsAt: instant });

  const { data } = await api.patch(`/links/${link.id}`, { endsAt: instant });

  expect(data.errors).toEqual([{ field: 'endsAt', code: 'ends_before_start' }]);
});

testContract('a starred link moves to the end of the starred links', async ({ signIn }) => {
  const { api, links, listTitles } = await createLinkList(signIn, ['A', 'B', 'C']);

  await api.patch(`/links/${links[2].id}`, { starred: true });
  await api.patch(`/links/${links[1].id}`, { starred: true });

  expect(await listTitles()).toEqual(['C', 'B', 'A']);
});

testContract('an order that includes a deleted link is stale', async ({ signIn }) => {
  const { api, listPath, links } = await createLinkList(signIn, ['A', 'B']);
  await api.delete(`/links/${links[0].id}`);

  const { data } = await api.put(`${listPath}/order`, { orderedIds: links.map(({ id }) => id) });

  expect(data).toMatchObject({ status: 409, code: 'order_stale' });
});

testContract('the 51st link is refused with the limit', async ({ signIn }) => {
  const { api, listPath } = await createLinkList(signIn, buildTitles(50));

  const { data } = await api.post(listPath, menuLink);

  expect(data).toMatchObject({ status: 409, code: 'limit_reached', limit: 50 });
});

testContract("another account's link is not found", async ({ signIn }) => {
  const { links } = await createLinkList(signIn, ['A']);
  const { api } = await signIn();

  expect((await api.delete(`/links/${links[0].id}`)).status).toBe(404);
});
