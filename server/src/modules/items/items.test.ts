import { expect, test } from 'vitest';
import { limits } from '../../limits.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();

async function createItem(fields) {
  const { api, profilePath } = await server.createOwner();
  const listPath = `${profilePath}/items`;
  const { body } = await api
    .post(listPath)
    .send({ kind: 'service', name: 'Class', currency: 'EUR', ...fields });
  return { api, body, listItems: async () => (await api.get(listPath)).body };
}

test('a new item is visible and has no price, description or image', async () => {
  const { body } = await createItem({});

  expect(body).toMatchObject({ visible: true, priceMinor: null, description: '', imageUrl: null });
});

test.each([0, 2500, limits.priceMaxMinor])(
  'priceMinor=%d is stored exactly',
  async (priceMinor) => {
    const { listItems } = await createItem({ priceMinor });

    expect(await listItems()).toMatchObject([{ priceMinor, currency: 'EUR' }]);
  },
);

test('null clears the price', async () => {
  const { api, body } = await createItem({ priceMinor: 2500 });

  const response = await api.patch(`/items/${body.id}`).send({ priceMinor: null });

  expect(response.body.priceMinor).toBeNull();
});

test('a hidden item is listed for its owner', async () => {
  const { listItems } = await createItem({ visible: false });

  expect(await listItems()).toMatchObject([{ visible: false }]);
});

test('the currency is upper-cased', async () => {
  expect((await createItem({ currency: 'gbp' })).body.currency).toBe('GBP');
});

test.each([
  ['priceMinor', -1, 'invalid'],
  ['priceMinor', 25.5, 'invalid'],
  ['priceMinor', '2500', 'invalid'],
  ['priceMinor', limits.priceMaxMinor + 1, 'too_large'],
  ['priceMinor', 1e300, 'too_large'],
  ['currency', 'XAU', 'invalid'],
  ['currency', 'BGN', 'invalid'],
  ['currency', 'EU\0', 'invalid'],
  ['name', ' \0 ', 'required'],
  ['kind', 'event', 'invalid'],
])('%s=%j is refused as %s', async (field, value, code) => {
  const { body } = await createItem({ [field]: value });

  expect(body.errors).toContainEqual({ field, code });
});
