import { createSession, createUniqueEmail } from '../support/accounts';
import { failRequests, getButton, getField, goOffline, goOnline, test } from '../support/app';
import { captureScreen } from '../support/capture';

test('email entry', async ({ page }) => {
  await page.goto('/');
  await getField(page, 'Email').fill('owner@bakery');
  await getButton(page, 'Continue').click();
  await page.getByText('Enter an email address').waitFor();
  await captureScreen(page, 'sign-in/invalid');

  await getField(page, 'Email').fill('owner@bakery.example');
  await goOffline(page);
  await captureScreen(page, 'sign-in/offline');

  await goOnline(page);
  await failRequests(page);
  await getButton(page, 'Continue').click();
  await page.getByText('Awning is unavailable').waitFor();
  await captureScreen(page, 'sign-in/send-failed');
});

test('code entry', async ({ page }) => {
  await page.goto('/');
  await getField(page, 'Email').fill(createUniqueEmail());
  await getButton(page, 'Continue').click();
  await getField(page, '6-digit code').waitFor();
  await captureScreen(page, 'code/empty');

  await goOffline(page);
  await getField(page, '6-digit code').fill('482913');
  await captureScreen(page, 'code/offline');

  await goOnline(page);
  await getField(page, '6-digit code').fill('482');
  await captureScreen(page, 'code/typing');

  for (const message of ['4 tries', '3 tries', '2 tries', '1 try', 'no longer works']) {
    await getField(page, '6-digit code').fill('004271');
    await page.getByText(message).waitFor();
    if (message === '4 tries') await captureScreen(page, 'code/incorrect');
  }
  await captureScreen(page, 'code/voided');
});

test('one-tap sign-in', async ({ page }) => {
  const { deviceToken } = await createSession();
  await page.addInitScript(
    (registration) => localStorage.setItem('deviceAccount', JSON.stringify(registration)),
    { deviceToken },
  );
  await page.goto('/');
  await getButton(page, 'Sign in').waitFor();
  await captureScreen(page, 'sign-in/one-tap');
});
