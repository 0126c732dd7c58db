import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createProfile } from '../support/accounts';
import { testContract } from '../support/contract';

async function createItemClient(signIn) {
  const { api } = await signIn();
  const listPath = `/profiles/${(await createProfile(api)).id}/items`;
  const createItem = async (fields = {}) =>
    (await api.post(listPath, { kind: 'product', name: 'Loaf', currency: 'EUR', ...fields })).data;
  const listItems = async () => (await api.get(listPath)).data;
  return { api, listPath, createItem, listItems };
}

testContract('a new item is visible and has no price or image', async ({ signIn }) => {
  const { createItem } = await createItemClient(signIn);

  expect(await createItem()).toMatchObject({ priceMinor: null, imageUrl: null, visible: true });
});

testContract('a repeated item creation updates the same item', async ({ signIn }) => {
  const { createItem, listItems } = await createItemClient(signIn);
  const id = randomUUID();

  await createItem({ id });
  await createItem({ id, name: 'Bun' });

  expect(await listItems()).toMatchObject([{ id, name: 'Bun' }]);
});

testContract('an item update keeps the fields that it omits', async ({ signIn }) => {
  const { api, createItem } = await createItemClient(signIn);
  const item = await createItem({ priceMinor: 550 });

  const { data } = await api.patch(`/items/${item.id}`, { visible: false });

  expect(data).toEqual({ ...item, visible: false });
});

for (const [field, value] of [
  ['priceMinor', -1],
  ['currency', 'XXX'],
]) {
  testContract(`an item with ${field}=${value} is rejected`, async ({ signIn }) => {
    const { createItem } = await createItemClient(signIn);

    expect((await createItem({ [field]: value })).errors).toEqual([{ field, code: 'invalid' }]);
  });
}

testContract('items are listed in the saved order', async ({ signIn }) => {
  const { api, listPath, createItem, listItems } = await createItemClient(signIn);
  const loaf = await createItem();
  const bun = await createItem({ name: 'Bun' });

  await api.put(`${listPath}/order`, { orderedIds: [bun.id, loaf.id] });

  expect(await listItems()).toMatchObject([{ name: 'Bun' }, { name: 'Loaf' }]);
});

testContract('a deleted item leaves the list', async ({ signIn }) => {
  const { api, createItem, listItems } = await createItemClient(signIn);

  await api.delete(`/items/${(await createItem()).id}`);

  expect(await listItems()).toEqual([]);
});

testContract('a currency has a symbol and an exponent', async ({ signIn }) => {
  const { api } = await signIn();

  const { data } = await api.get('/currencies');

  expect(data).toContainEqual({ code: 'JPY', name: 'Japanese Yen', symbol: '¥', exponent: 0 });
});
