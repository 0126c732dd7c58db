import type { Page } from '@playwright/test';
import { createOwner, createProfile, createSession, createUniqueName } from '../support/accounts';
import { failRequests, getButton, getField, openApp, stallRequests, test } from '../support/app';
import { captureScreen } from '../support/capture';

test('wizard', async ({ page }) => {
  await openApp(page, await createSession());
  await page.getByText('No profiles yet').waitFor();
  await captureScreen(page, 'profile-list/empty');

  await getButton(page, 'Create a profile').click();
  await getField(page, 'Handle').fill('Rye and Ember');
  await page.getByText('Taken').waitFor();
  await captureScreen(page, 'profiles-new/handle-taken');

  await getField(page, 'Handle').fill(createUniqueName('Rye and Ember'));
  await page.getByText('Available').waitFor();
  await captureScreen(page, 'profiles-new/handle-available');

  await getButton(page, 'Next').click();
  await page.getByRole('radio', { name: /^Business/ }).click();
  await captureScreen(page, 'profiles-new/type');

  await getButton(page, 'Next').click();
  await page.getByRole('radio', { name: /^Ceramics/ }).click();
  await captureScreen(page, 'profiles-new/category');

  await getField(page, 'Search categories').fill('zeppelin');
  await captureScreen(page, 'profiles-new/category-no-match');

  await getButton(page, 'Finish').click();
  await page.getByRole('switch').waitFor();
  await captureScreen(page, 'profiles/new-draft');

  await page.getByRole('switch').click();
  await getField(page, 'Display name').waitFor();
  await captureScreen(page, 'profiles-identity/publish');
});

test('failed handle check', async ({ page }) => {
  await failRequests(page, '**/handles/**');
  await openApp(page, await createSession(), '/profiles/new');
  await getField(page, 'Handle').fill('clay-club');
  await page.getByText('Awning is unavailable').waitFor();
  await captureScreen(page, 'profiles-new/handle-check-failed');
});

async function openCategoryStep(page: Page) {
  await openApp(page, await createSession(), '/profiles/new');
  await getField(page, 'Handle').fill(createUniqueName('clay-club'));
  await getButton(page, 'Next').click();
  await page.getByRole('radio', { name: /^Creator/ }).click();
  await getButton(page, 'Next').click();
}

test('categories loading', async ({ page }) => {
  await stallRequests(page, '**/api/v1/categories');
  await openCategoryStep(page);
  await captureScreen(page, 'profiles-new/category-loading');
});

test('categories failing', async ({ page }) => {
  await failRequests(page, '**/api/v1/categories');
  await openCategoryStep(page);
  await page.getByText("Couldn't load this").waitFor();
  await captureScreen(page, 'profiles-new/category-error');
});

test('longest text', async ({ page }) => {
  const owner = await createOwner({
    handle: createUniqueName('w'.repeat(21)),
    displayName: 'Wolfeschlegelsteinhausenbergerdorff Bakery & Tea Rooms Porto',
    tagline:
      'Slow-fermented sourdough, cardamom buns, wedding cakes and Saturday classes for all of the town',
    bio: 'We mill our own rye and never rush a loaf. '.repeat(7),
  });
  await createProfile(owner.api, {
    displayName: 'مخبز الفجر',
    bio: 'خبز طازج كل صباح! نرحب بكم من السابعة.',
  });
  await openApp(page, owner);
  await getButton(page, /^Wolfe/).waitFor();
  await captureScreen(page, 'profile-list/longest');

  await getButton(page, /^Wolfe/).click();
  await captureScreen(page, 'profiles/longest');

  await getButton(page, 'More options').click();
  await captureScreen(page, 'profiles/options');

  await getButton(page, /^Delete profile/).click();
  await captureScreen(page, 'profiles/delete');
});

test('identity', async ({ page }) => {
  const owner = await createOwner();
  await openApp(page, owner, owner.profilePath);
  await getButton(page, /^Identity/).click();
  await getField(page, 'Display name').fill('');
  await getField(page, 'Tagline').fill('Baked before sunrise. '.repeat(5));
  await getButton(page, 'Save').click();
  await captureScreen(page, 'profiles-identity/invalid');

  await getField(page, 'Display name').fill('Rye & Ember');
  await getField(page, 'Tagline').fill('Baked before sunrise');
  await failRequests(page);
  await getButton(page, 'Save').click();
  await page.getByText('Awning is unavailable').waitFor();
  await captureScreen(page, 'profiles-identity/save-failed');

  await getButton(page, 'Cancel').click();
  await captureScreen(page, 'profiles-identity/leave');
});
