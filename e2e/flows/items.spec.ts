import { createOwner } from '../support/accounts';
import { expect, failRequests, getButton, getField, getText, openApp, test } from '../support/app';
import { chooseImageFile, createLogoFile } from '../support/imageFiles';
import { buildTitles, createEntries, getRow, getRowTop, startDrag } from '../support/lists';

async function openItemList(page, itemNames = []) {
  const owner = await createOwner();
  const listPath = `${owner.profilePath}/items`;
  for (const name of itemNames)
    await owner.api.post(listPath, { kind: 'product', name, currency: 'GBP' });
  await openApp(page, owner, listPath);
  return {
    listItems: async () => (await owner.api.get(listPath)).data,
    publicUrl: owner.profile.publicUrl,
  };
}

test('acceptance check 8: a service at 25.00 EUR reopens as €25.00 and is stored as 2500', async ({
  page,
}) => {
  const { listItems } = await openItemList(page, ['Loaf']);
  await getButton(page, 'Add item').click();
  await page.getByRole('radio', { name: 'Service' }).click();
  await getField(page, 'Name').fill('Sourdough class');
  await getField(page, 'Price (optional)').fill('25.00');
  await getButton(page, 'Currency, GBP').click();
  await getField(page, 'Search currencies').fill('eur');
  await page.getByRole('radio', { name: /^Euro/ }).click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Sourdough class, Service · €25.00').click();

  await expect(getText(page, 'Shown as €25.00')).toBeVisible();
  expect((await listItems())[1]).toMatchObject({
    kind: 'service',
    priceMinor: 2500,
    currency: 'EUR',
  });
});

test("Retry uploads a new item's image after a failure", async ({ page }) => {
  const { listItems } = await openItemList(page);
  await getButton(page, 'Add item').click();
  await getField(page, 'Name').fill('Loaf');
  await chooseImageFile(page, await createLogoFile(page));
  await getText(page, 'Uploads when you save').waitFor();
  await failRequests(page, '**/api/v1/items/*/image');
  await getButton(page, 'Save').click();
  await getButton(page, 'Retry').waitFor();
  await page.unrouteAll();

  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Loaf, Product')).toBeVisible();
  expect(await listItems()).toMatchObject([{ name: 'Loaf', imageUrl: expect.any(String) }]);
});

test('an item that the owner hides leaves the public page', async ({ page }) => {
  const { publicUrl } = await openItemList(page, ['Country loaf', 'Cardamom bun']);

  await getButton(page, /^Country loaf/).click();
  await page.getByRole('switch', { name: /^Show on my page/ }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Country loaf, Product, Hidden').waitFor();

  const html = await (await page.request.get(publicUrl)).text();
  expect(html).toContain('Cardamom bun');
  expect(html).not.toContain('Country loaf');
});

test('a drag that scrolls a list of 100 items with images moves the first item to the end', async ({
  page,
}) => {
  const owner = await createOwner();
  const listPath = `${owner.profilePath}/items`;
  const names = buildTitles(100);
  const bodies = names.map((name) => ({ kind: 'product', name, currency: 'GBP' }));
  const imageForm = new FormData();
  imageForm.append('file', new Blob([(await createLogoFile(page)).buffer]));
  for (const { id } of await createEntries(owner.api, listPath, bodies))
    await owner.api.post(`/items/${id}/image`, imageForm);
  await openApp(page, owner, listPath);
  await getRow(page, 'Title 1').locator('img').waitFor();

  const footerTop = (await getButton(page, 'Add item').boundingBox()).y;
  await startDrag(page, 'Title 1', footerTop);
  await expect
    .poll(async () => (await getRowTop(page, 'Title 1')) - (await getRowTop(page, 'Title 100')), {
      timeout: 60_000,
    })
    .toBeGreaterThan(0);
  await Promise.all([page.waitForResponse('**/order'), page.mouse.up()]);

  const { data: items } = await owner.api.get(listPath);
  expect(items.map(({ name }) => name)).toEqual([...names.slice(1), 'Title 1']);
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('a full stop before three digits separates thousands', async ({ page }) => {
    await openItemList(page, ['Loaf']);
    await getButton(page, /^Loaf/).click();

    await getField(page, 'Price (optional)').fill('1.234');

    await expect(getText(page, 'Shown as £1,234.00')).toBeVisible();
  });
});
