import {
  createOwner,
  createSession,
  createUniqueEmail,
  createUniqueName,
  readLatestCode,
} from '../support/accounts';
import { expect, getButton, getField, getText, goOffline, openApp, test } from '../support/app';

async function requestCode(page, email) {
  await page.goto('/');
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Continue').click();
  await getField(page, '6-digit code').waitFor();
  return readLatestCode(email);
}

test('acceptance check 1: a new email signs in and sees the empty profile list', async ({
  page,
}) => {
  const code = await requestCode(page, createUniqueEmail());

  await getField(page, '6-digit code').pressSequentially(code);

  await expect(page.getByText('No profiles yet')).toBeVisible();
});

test('acceptance check 2: after five incorrect codes only Resend works', async ({ page }) => {
  await page.clock.install();
  const code = await requestCode(page, createUniqueEmail());
  const incorrectCode = code === '000000' ? '111111' : '000000';

  for (const expectedMessage of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
    'no longer works',
  ]) {
    await getField(page, '6-digit code').fill(incorrectCode);
    await expect(page.getByText(expectedMessage)).toBeVisible();
  }
  await page.clock.fastForward(60_000);

  await expect(getField(page, '6-digit code')).not.toBeEditable();
  await expect(getButton(page, 'Resend code')).toBeEnabled();
});

test("acceptance check 3: another account's handle shows Taken and disables Next", async ({
  page,
}) => {
  const { profile } = await createOwner();
  await openApp(page, await createSession(), '/profiles/new');

  await getField(page, 'Handle').fill(profile.handle);

  await expect(page.getByText('Taken')).toBeVisible();
  await expect(getButton(page, 'Next')).toBeDisabled();
});

test('acceptance check 11: offline, editing the tagline shows the banner and disables Save', async ({
  page,
}) => {
  const owner = await createOwner();
  await openApp(page, owner, `${owner.profilePath}/identity`);
  await getField(page, 'Tagline').waitFor();

  await goOffline(page);
  await getField(page, 'Tagline').fill('Baked daily');

  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('a new owner signs in, creates a profile, writes a bio, publishes and reads it', async ({
  page,
}) => {
  const handle = createUniqueName('rye');
  const code = await requestCode(page, createUniqueEmail());
  await getField(page, '6-digit code').fill(` ${code.slice(0, 3)} ${code.slice(3)}`);

  await getButton(page, 'Create a profile').click();
  await getField(page, 'Handle').fill(handle.toUpperCase().replace('-', ' '));
  await getButton(page, 'Next').click();
  await page.getByRole('radio', { name: /^Business/ }).click();
  await getButton(page, 'Next').click();
  await getField(page, 'Search categories').fill('bakery');
  await page.getByRole('radio', { name: /^Bakery/ }).click();
  await getButton(page, 'Finish').click();

  await getButton(page, /^Bio & Links/).click();
  await getField(page, 'Bio').fill('Baked before sunrise 🥐\nTue–Sun, 7 till sold out.');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await getButton(page, 'Back').click();

  await page.getByRole('switch', { name: 'Published' }).click();
  await getField(page, 'Display name').fill('Rye & Ember');
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('switch', { name: 'Published' })).toBeChecked();

  await page.goto(`${process.env.E2E_SITE_URL}/${handle}`);
  await expect(page.getByRole('heading', { name: 'Rye & Ember' })).toBeVisible();
  await expect(page.locator('.bio p')).toHaveText([
    'Baked before sunrise 🥐',
    'Tue–Sun, 7 till sold out.',
  ]);
});
