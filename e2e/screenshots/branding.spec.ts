import { createOwner, createUniqueName } from '../support/accounts';
import {
  failRequests,
  getButton,
  getField,
  goOffline,
  openApp,
  stallRequests,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { chooseImageFile, createLogoFile } from '../support/imageFiles';
import { createOwnerWithContent } from '../support/publicPage';

const selectRadio = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('logo', async ({ page }) => {
  const owner = await createOwner();
  await openApp(page, owner, `${owner.profilePath}/identity`);
  await chooseImageFile(page, {
    name: 'notes.png',
    mimeType: 'image/png',
    buffer: Buffer.from('text'),
  });
  await page.getByText("can't be opened").waitFor();
  await captureScreen(page, 'profiles-identity/logo-unreadable');

  await chooseImageFile(page, await createLogoFile(page));
  await page.getByText('Uploads when you save').waitFor();
  await captureScreen(page, 'profiles-identity/logo-chosen');

  await failRequests(page, '**/logo');
  await getButton(page, 'Save').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'profiles-identity/logo-failed');

  await stallRequests(page, '**/logo');
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'profiles-identity/logo-uploading');
});

test('longest tagline, after only the logo was saved', async ({ page }) => {
  const owner = await createOwner();
  await openApp(page, owner, `${owner.profilePath}/identity`);
  await chooseImageFile(page, await createLogoFile(page));
  await page.getByText('Uploads when you save').waitFor();
  await getField(page, 'Tagline').fill(''.padEnd(100, 'Slow-fermented sourdough. '));
  await failRequests(page, `**/api/v1${owner.profilePath}`);
  await getButton(page, 'Save').click();
  await page.getByText('Logo saved').waitFor();
  await captureScreen(page, 'profiles-identity/only-logo-saved');
});

test('appearance with links', async ({ page }) => {
  const owner = await createOwnerWithContent();
  await openApp(page, owner, `${owner.profilePath}/appearance`);
  for (const name of ['Dark', 'Teal', 'Square']) await selectRadio(page, name);
  await captureScreen(page, 'profiles-appearance/dark-square');

  for (const name of ['Brand', 'Violet', 'Pill']) await selectRadio(page, name);
  await captureScreen(page, 'profiles-appearance/brand-pill');
});

test('appearance without links', async ({ page }) => {
  const owner = await createOwner({
    displayName: 'Wolfeschlegelsteinhausenbergerdorff Bakery & Tea Rooms Porto',
  });
  await openApp(page, owner, `${owner.profilePath}/appearance`);
  await selectRadio(page, 'Charcoal');
  await captureScreen(page, 'profiles-appearance/sample-links');
});

test('share sheet', async ({ page }) => {
  const owner = await createOwner({ status: 'draft', handle: createUniqueName('w'.repeat(21)) });
  await openApp(page, owner, owner.profilePath);
  await getButton(page, 'Share').click();
  await captureScreen(page, 'profiles/share-draft');

  await getButton(page, 'Publish').click();
  await getButton(page, 'Copy').waitFor();
  await page.getByText('Your page is live').waitFor({ state: 'hidden' });
  await captureScreen(page, 'profiles/share');
});

test('share sheet of a draft, offline', async ({ page }) => {
  const owner = await createOwner({ status: 'draft' });
  await openApp(page, owner, owner.profilePath);
  await getButton(page, 'Share').click();
  await goOffline(page);
  await captureScreen(page, 'profiles/share-draft-offline');
});

test('preview of a draft', async ({ page }) => {
  const owner = await createOwnerWithContent({ status: 'draft', theme: 'brand' });
  await openApp(page, owner, `${owner.profilePath}/preview`);
  await page.getByTitle('Your public page').waitFor();
  await captureScreen(page, 'profiles-preview/draft');
});
