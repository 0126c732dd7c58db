import { createSession, createUniqueName } from '../support/accounts';
import { failRequests, getButton, getField, goOffline, openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';

test('log-out sheet', async ({ page }) => {
  await openApp(page, await createSession(), '/account');
  await getButton(page, 'Log out').click();
  await captureScreen(page, 'account/log-out-sheet');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel').waitFor({ state: 'hidden' });

  // The sheet reads the color scheme once, when it opens.
  await page.emulateMedia({ colorScheme: 'dark' });
  await goOffline(page);
  await getButton(page, 'Log out').click();
  await captureScreen(page, 'account/log-out-sheet-opened-dark-offline');
});

test('long email', async ({ page }) => {
  const email = `${createUniqueName('wholesale.and.wedding.orders')}@rye-and-ember-bakery.example`;
  await openApp(page, await createSession(email), '/account');
  await page.getByText('Only this device').waitFor();
  await captureScreen(page, 'account/long-email');
});

test('devices', async ({ page }) => {
  const owner = await createSession();
  await openApp(page, owner, '/devices');
  await page.getByText('Only this device').waitFor();
  await captureScreen(page, 'devices/only-this');

  await createSession(owner.email, 'iPhone 17 Pro');
  await createSession(owner.email, 'Galaxy Tab S10 behind the counter of the market stall');
  await owner.api.post('/auth/device', { deviceToken: owner.deviceToken, appId: 'invoices' });
  await page.reload();
  await page.getByText('iPhone 17 Pro').waitFor();
  await captureScreen(page, 'devices/several');

  await getButton(page, 'Log out Awning on iPhone 17 Pro').click();
  await captureScreen(page, 'devices/confirmation');
});

test('organisation', async ({ page }) => {
  const json = { id: 'id', name: 'Rye & Ember Bakeries', domain: 'bakery.example', role: 'admin' };
  await page.route('**/account/organisation', (route) => route.fulfill({ json }));
  await openApp(page, await createSession(), '/organisation');
  await page.getByText('Verified domain').waitFor();
  await captureScreen(page, 'organisation/member');
});

test('feature request', async ({ page }) => {
  await openApp(page, await createSession(), '/feature-request');
  await getField(page, 'Title').fill('Opening hours');
  await getField(page, 'Details (optional)').fill('Customers keep asking when we are open.');
  await getButton(page, 'Category, Something else').click();
  await captureScreen(page, 'feature-request/category');

  await page.getByRole('radio', { name: 'Profiles' }).click();
  await failRequests(page);
  await getButton(page, 'Send').click();
  await page.getByText('Awning is unavailable').waitFor();
  await captureScreen(page, 'feature-request/send-failed');

  await page.unrouteAll();
  await getButton(page, 'Send').click();
  await page.getByText('Request sent').waitFor();
  await captureScreen(page, 'feature-request/sent');
});

test('account deletion', async ({ page }) => {
  const owner = await createSession();
  await openApp(page, owner, '/delete-account');
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'delete-account/confirmed');

  await failRequests(page, '**/account/deletion');
  await getButton(page, 'Delete my account').click();
  await page.getByText('Awning is unavailable').waitFor();
  await captureScreen(page, 'delete-account/failed');

  await page.unrouteAll();
  await getButton(page, 'Delete my account').click();
  await getField(page, 'Email').waitFor();
  await openApp(page, await createSession(owner.email));
  await getButton(page, 'Keep my account').waitFor();
  await captureScreen(page, 'deletion-pending/default');

  await goOffline(page);
  await captureScreen(page, 'deletion-pending/offline');
});
