import { createOwner } from '../support/accounts';
import { getButton, getField, getText, openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { buildPages, buildTitles, createEntries, getRow } from '../support/lists';

async function openPages(page, pages) {
  const owner = await createOwner();
  await createEntries(owner.api, `${owner.profilePath}/pages`, pages);
  await openApp(page, owner, `${owner.profilePath}/pages`);
  await getButton(page, 'Add page').waitFor();
  return owner;
}

test('no pages', async ({ page }) => {
  await openPages(page, []);
  await captureScreen(page, 'profiles-pages/empty');
});

test('pages at the limit', async ({ page }) => {
  await openPages(page, buildPages(['Wholesale terms '.repeat(5), 'قصتنا', ...buildTitles(18)]));
  await captureScreen(page, 'profiles-pages/limit');
});

test('page with the longest text and a changed address', async ({ page }) => {
  const body = 'We mill our own rye and never rush a loaf. '.repeat(240).slice(0, 10_000);
  await openPages(page, [{ title: 'Our story', slug: 'our-story', body }]);
  await getRow(page, 'Our story').click();
  await getField(page, 'Address').fill('About us');
  await captureScreen(page, 'profiles-pages-detail/address-changed');
});

test('deleting a page', async ({ page }) => {
  await openPages(page, buildPages(['Our story']));
  await getRow(page, 'Our story').click();
  await getButton(page, 'Delete page').click();
  await captureScreen(page, 'profiles-pages-detail/delete');
});

test('page whose address was taken on another device', async ({ page }) => {
  const owner = await openPages(page, []);
  await getButton(page, 'Add page').click();
  await getField(page, 'Title').fill('Our story');
  await owner.api.post(`${owner.profilePath}/pages`, { title: 'Story', slug: 'our-story' });
  await getButton(page, 'Save').click();
  await getText(page, 'Already in use').waitFor();
  await captureScreen(page, 'profiles-pages-new/address-taken');
});
