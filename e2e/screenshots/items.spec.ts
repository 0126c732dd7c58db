import { createOwner, getDemoOwner } from '../support/accounts';
import { failRequests, getButton, getField, getText, openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { chooseImageFile, createLogoFile } from '../support/imageFiles';

const LONGEST_ITEM = {
  kind: 'service',
  name: 'Three-tier wedding cake with tasting, delivery and setting up at your own venue!',
  description: 'Baked to order with seasonal fruit and cream. '.repeat(22).slice(0, 1000),
  priceMinor: 99_999_999_999,
  currency: 'CHF',
  visible: false,
};

async function openItemList(page, items = []) {
  const owner = await createOwner();
  for (const item of items) {
    const defaults = { kind: 'product', currency: 'EUR' };
    await owner.api.post(`${owner.profilePath}/items`, { ...defaults, ...item });
  }
  await openApp(page, owner, `${owner.profilePath}/items`);
  await getButton(page, 'Add item').waitFor();
}

test('the first item', async ({ page }) => {
  await openItemList(page);
  await captureScreen(page, 'profiles-items/empty');

  await getButton(page, 'Add item').click();
  await getField(page, 'Price (optional)').fill('1.234');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'profiles-items-new/invalid');

  await getButton(page, /^Currency/).click();
  await captureScreen(page, 'profiles-items-new/currency-picker');

  await getField(page, 'Search currencies').fill('doubloon');
  await captureScreen(page, 'profiles-items-new/currency-no-match');

  await getButton(page, 'Close').click();
  await getField(page, 'Name').fill('Country loaf');
  await getField(page, 'Price (optional)').fill('5,5');
  await chooseImageFile(page, await createLogoFile(page));
  await getText(page, 'Uploads when you save').waitFor();
  await failRequests(page, '**/api/v1/items/*/image');
  await getButton(page, 'Save').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'profiles-items-new/upload-failed');
});

test('deleting', async ({ page }) => {
  const owner = await getDemoOwner();
  await openApp(page, owner, `${owner.profilePath}/items`);
  await getButton(page, /€5\.50/).click();
  await getButton(page, 'Delete item').click();
  await captureScreen(page, 'profiles-items-detail/delete');
});

test('100 items and the longest values', async ({ page }) => {
  await openItemList(page, [
    LONGEST_ITEM,
    { name: 'خبز طازج بالسمسم', priceMinor: 1250, currency: 'KWD' },
    { name: 'Tasting', kind: 'service', priceMinor: 0 },
    ...Array.from({ length: 97 }, (_, index) => ({ name: `Loaf ${index + 1}` })),
  ]);
  await captureScreen(page, 'profiles-items/at-limit');

  await getButton(page, /^Three-tier/).click();
  await captureScreen(page, 'profiles-items-detail/longest');
});
