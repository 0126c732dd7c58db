import { createOwner } from '../support/accounts';
import { failRequests, getButton, getField, getText, openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';

async function openPrivacy(page, location = {}) {
  const owner = await createOwner();
  await owner.api.patch(`${owner.profilePath}/location`, location);
  await openApp(page, owner, `${owner.profilePath}/privacy`);
  await getText(page, 'Show my activity').waitFor();
}

test('editing the address', async ({ page }) => {
  await openPrivacy(page);
  await captureScreen(page, 'profiles-privacy/empty');

  await getButton(page, /^Country/).click();
  await captureScreen(page, 'profiles-privacy/country-picker');

  await getField(page, 'Search countries').fill('portu');
  await page.getByRole('radio', { name: /^Portugal/ }).click();
  await getField(page, 'Street').fill('Rua das Flores 5');
  await failRequests(page);
  await getButton(page, 'Save').click();
  await getText(page, /unavailable/).waitFor();
  await captureScreen(page, 'profiles-privacy/save-failed');
});

test('permission denied', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openPrivacy(page);
  await getButton(page, 'Set from current location').click();
  await getText(page, 'Location access was declined').waitFor();
  await getText(page, 'Show my activity').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profiles-privacy/permission-denied');
});

test('longest values and a failed switch', async ({ page }) => {
  await openPrivacy(page, {
    line1: 'Unit 14, The Old Biscuit Factory, '.repeat(4).slice(0, 120),
    city: 'الإسكندرية',
    country: 'GS',
    lat: -54.28111,
    lng: -136.50922,
    showPublic: true,
  });
  await captureScreen(page, 'profiles-privacy/longest');

  await failRequests(page);
  await page.getByRole('switch', { name: /^Show address/ }).click();
  await getText(page, /Couldn't confirm/).waitFor();
  await captureScreen(page, 'profiles-privacy/switch-failed');
});

test('deleting the coordinates', async ({ page }) => {
  await openPrivacy(page, { lat: 41.14961, lng: -8.61099 });
  await getButton(page, 'Delete coordinates').click();
  await captureScreen(page, 'profiles-privacy/delete-coordinates');
});
