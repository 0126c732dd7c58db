import { screen } from '@testing-library/react-native';
import { advanceTime, createTestApp, enterText, getButton, pressButton } from '@/test/testApp';
import { scheduleFakeDeletion } from '../../../dev/fakeApi/routes/account';

async function enterConfirmation(text) {
  const app = createTestApp();
  await app.launch('/delete-account');
  await enterText('Type DELETE to confirm', text);
  return app;
}

async function launchWithPendingDeletion() {
  jest.setSystemTime(new Date(2027, 0, 10, 12));
  const app = createTestApp();
  app.addProfile({ status: 'draft' });
  scheduleFakeDeletion(app.account);
  await app.launch();
  return app;
}

test('an incomplete confirmation keeps the button disabled', async () => {
  await enterConfirmation('DELET');

  expect(getButton('Delete my account')).toBeDisabled();
});

test.each(['DELETE', 'Delete '])('"%s" schedules the deletion and logs out', async (text) => {
  const app = await enterConfirmation(text);

  await pressButton('Delete my account');

  expect(app.account.purgeAt).not.toBeNull();
  expect(app.getPathname()).toBe('/sign-in');
  expect(screen.getByText(/Your account will be deleted on/)).toBeOnTheScreen();
});

test('a failed deletion stays on the screen with the error', async () => {
  const app = await enterConfirmation('DELETE');
  app.failRequests(/deletion/);

  await pressButton('Delete my account');

  expect(screen.getByText(/Couldn't reach Awning/)).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/delete-account');
});

test('a pending deletion shows the purge date', async () => {
  await launchWithPendingDeletion();

  expect(screen.getByText('Your account will be deleted on 31 January 2027')).toBeOnTheScreen();
});

test('Keep my account cancels the deletion and shows the profiles', async () => {
  const app = await launchWithPendingDeletion();

  await pressButton('Keep my account');

  expect(await screen.findByText('Rye & Ember')).toBeOnTheScreen();
  expect(app.account.purgeAt).toBeNull();
});

test('Log out leaves the deletion pending', async () => {
  const app = await launchWithPendingDeletion();

  await pressButton('Log out');

  expect(app.getPathname()).toBe('/sign-in');
  expect(app.account.purgeAt).not.toBeNull();
});

test('a 403 account_deletion_pending replaces the current screen', async () => {
  const app = createTestApp();
  await app.launch();
  scheduleFakeDeletion(app.account);

  await app.restart('/devices');
  await advanceTime();

  expect(getButton('Keep my account')).toBeOnTheScreen();
});
