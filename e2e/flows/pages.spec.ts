import { createOwner } from '../support/accounts';
import { expect, getButton, getField, getText, openApp, test } from '../support/app';
import { buildPages, createEntries, dragRow, getRow } from '../support/lists';

async function openPages(page, titles) {
  const owner = await createOwner();
  await createEntries(owner.api, `${owner.profilePath}/pages`, buildPages(titles));
  await openApp(page, owner, `${owner.profilePath}/pages`);
  await getButton(page, 'Add page').waitFor();
  return owner.profile;
}

test('a new page is public at the address made from its title', async ({ page }) => {
  const { publicUrl } = await openPages(page, []);
  await getButton(page, 'Add page').click();
  await getField(page, 'Title').fill('Große Smørrebrød');
  await getField(page, 'Text (optional)').fill('Baked on Fridays.');

  await getButton(page, 'Save').click();

  await getRow(page, 'Große Smørrebrød').waitFor();
  await page.goto(`${publicUrl}/grosse-smorrebrod`);
  await expect(page.getByText('Baked on Fridays.')).toBeVisible();
});

test('a drag reorders the pages of the public page', async ({ page }) => {
  const { publicUrl } = await openPages(page, ['Story', 'Hours', 'Wholesale']);

  await dragRow(page, 'Story', 'Hours');

  await page.goto(publicUrl);
  await expect(page.locator('.page-row')).toHaveText(['Hours', 'Story', 'Wholesale']);
});

test("a deleted page's address is not found", async ({ page }) => {
  const { publicUrl } = await openPages(page, ['Story']);
  await getRow(page, 'Story').click();

  await getButton(page, 'Delete page').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'No pages yet')).toBeVisible();
  expect((await page.goto(`${publicUrl}/page-1`)).status()).toBe(404);
});
