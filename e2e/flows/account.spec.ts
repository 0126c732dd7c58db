import { createOwner, createSession, readLatestCode } from '../support/accounts';
import {
  expect,
  getButton,
  getField,
  getText,
  goOffline,
  goOnline,
  openApp,
  test,
  waitForCachedText,
} from '../support/app';

const readRegistration = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('deviceAccount') ?? 'null'));

const openAccountTab = (page) => page.getByRole('tab', { name: 'Account' }).click();

async function signInWithCode(page, email) {
  await page.goto('/');
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Continue').click();
  await getField(page, '6-digit code').waitFor();
  await getField(page, '6-digit code').fill(await readLatestCode(email));
}

async function logOut(page, optionName) {
  await openAccountTab(page);
  await getButton(page, 'Log out').click();
  // The sheet ignores taps until its opening animation has ended.
  await expect(async () => {
    await getButton(page, optionName).click({ timeout: 1000 });
    await getButton(page, optionName).waitFor({ state: 'hidden', timeout: 2000 });
  }).toPass();
  await getField(page, 'Email').waitFor();
}

test('acceptance check 10: All apps on device A returns device B to Email entry', async ({
  page: deviceA,
  browser,
}) => {
  const owner = await createOwner();
  const contextB = await browser.newContext();
  const deviceB = await contextB.newPage();
  await openApp(deviceA, owner);
  await signInWithCode(deviceB, owner.email);
  await expect(deviceB.getByText('Rye & Ember')).toBeVisible();

  await logOut(deviceA, 'All apps');
  await openAccountTab(deviceB);

  await expect(getField(deviceB, 'Email')).toBeVisible();
  await expect
    .poll(() => deviceB.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Ember|bakery\.example|deviceToken/);
  await contextB.close();
});

test('Devices revokes the session of another device', async ({ page }) => {
  const owner = await createSession();
  const tablet = await createSession(owner.email, 'iPad Air');
  await openApp(page, owner, '/devices');

  await getButton(page, 'Log out Awning on iPad Air').click();
  await getButton(page, 'Log out').click();

  await expect(getText(page, 'Only this device')).toBeVisible();
  await expect(tablet.api.get('/account')).rejects.toMatchObject({ status: 401 });
});

test('one tap signs in again while another app on the device has a session', async ({ page }) => {
  const owner = await createOwner();
  await signInWithCode(page, owner.email);
  await page.getByText('Rye & Ember').waitFor();
  await owner.api.post('/auth/device', { ...(await readRegistration(page)), appId: 'invoices' });
  await logOut(page, 'This app only');

  await expect(page.getByText(owner.email)).toBeVisible();
  await getButton(page, 'Sign in').click();

  await expect(getText(page, 'Rye & Ember')).toBeVisible();
});

test('an offline log out leaves no registration', async ({ page }) => {
  const owner = await createOwner();
  await signInWithCode(page, owner.email);
  await page.getByText('Rye & Ember').waitFor();
  await goOffline(page);

  await logOut(page, 'This app only');
  await goOnline(page);
  await page.reload();

  await expect(getField(page, 'Email')).toBeVisible();
  expect(await readRegistration(page)).toBeNull();
});

test('the Privacy Policy opens from Email entry after an offline start', async ({ page }) => {
  await page.goto('/');
  await waitForCachedText(page, 'Privacy Policy');
  await goOffline(page);
  await page.reload();

  await page.getByRole('link', { name: 'Privacy Policy' }).click();

  await expect(page.frameLocator('iframe').getByText('How long we keep it')).toBeVisible();
});

test('a deleted account is kept by signing in, and its profile is a draft', async ({ page }) => {
  const owner = await createOwner();
  await openApp(page, owner, '/delete-account');
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();
  await getField(page, 'Email').waitFor();

  await signInWithCode(page, owner.email);
  await getButton(page, 'Keep my account').click();

  await expect(page.getByText('Draft', { exact: true })).toBeVisible();
});
