import { createOwner } from '../support/accounts';
import { expect, getButton, getField, getText, openApp, test } from '../support/app';

const ADDRESS = { line1: '12 Example Street', city: 'Porto', country: 'PT' };

async function openPrivacy(page, location = {}) {
  const owner = await createOwner();
  await owner.api.patch(`${owner.profilePath}/location`, location);
  await openApp(page, owner, `${owner.profilePath}/privacy`);
  return owner;
}

async function toggleAddressVisibility(page) {
  const response = page.waitForResponse((candidate) => candidate.request().method() === 'PATCH');
  await page.getByRole('switch', { name: /^Show address/ }).click();
  await response;
}

async function fetchPublicHtml(page, { profile }) {
  const response = await page.request.get(profile.publicUrl);
  await expect(response).toBeOK();
  return response.text();
}

test('acceptance check 7: with the location switch off, the public page has no address', async ({
  page,
}) => {
  const owner = await openPrivacy(page, { ...ADDRESS, showPublic: true });
  expect(await fetchPublicHtml(page, owner)).toContain('12 Example Street');

  await toggleAddressVisibility(page);

  expect(await fetchPublicHtml(page, owner)).not.toMatch(/Example Street|Porto|Portugal/);
});

test('acceptance check 12: a denied location permission shows the manual-entry note', async ({
  page,
  context,
}) => {
  // Chromium denies every permission that is not in the granted list.
  await context.grantPermissions([]);
  await openPrivacy(page);

  await getButton(page, 'Set from current location').click();

  await expect(getText(page, 'Location access was declined')).toBeVisible();
  await expect(getText(page, 'You can type your address above instead.')).toBeVisible();
  await expect(getField(page, 'Street')).toBeEditable();
});

test('a typed address appears on the public page once the switch is on', async ({ page }) => {
  const owner = await openPrivacy(page);
  await getField(page, 'Street').fill('Rua das Flores 5');
  await getField(page, 'City').fill('Porto');
  await getButton(page, /^Country/).click();
  await getField(page, 'Search countries').fill('portu');
  await page.getByRole('radio', { name: /^Portugal/ }).click();
  await getButton(page, 'Save').click();
  await getText(page, 'Address saved').waitFor();

  await toggleAddressVisibility(page);

  expect(await fetchPublicHtml(page, owner)).toContain('Rua das Flores 5, Porto, Portugal');
});

test('the current coordinates are stored and are not public', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.14961, longitude: -8.61099 });
  const owner = await openPrivacy(page, { ...ADDRESS, showPublic: true });

  await getButton(page, 'Set from current location').click();

  await expect(getText(page, '41.1496, -8.6110')).toBeVisible();
  expect(await fetchPublicHtml(page, owner)).not.toMatch(/41\.149|8\.610/);
});
