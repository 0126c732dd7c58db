import { act, screen } from '@testing-library/react-native';
import { endSession } from '@/store/session';
import { addSecondApp, readAsyncStorage } from '@/test/account';
import { advanceTime, createTestApp, enterText, OWNER_EMAIL, pressButton } from '@/test/testApp';

const OFFER_LABEL = 'Sign in';
const queryOffer = () => screen.queryByRole('button', { name: OFFER_LABEL });

async function createAppWithRegistration() {
  const app = createTestApp({ isSignedIn: false });
  app.state.sessions = [];
  await addSecondApp(app);
  return app;
}

test('signing in with a code registers the device', async () => {
  const app = createTestApp({ isSignedIn: false });
  await app.launch();
  await enterText('Email', OWNER_EMAIL);
  await pressButton('Continue');

  await enterText('6-digit code', app.readCode(OWNER_EMAIL));
  await screen.findByText('No profiles yet');

  const { deviceToken } = app.state.sessions.at(-1);
  expect(await app.services.deviceAccountStore.read()).toEqual({ deviceToken });
});

test("another app's registration signs in with one tap", async () => {
  const app = await createAppWithRegistration();
  await app.launch();

  await pressButton(OFFER_LABEL);

  expect(await screen.findByText('No profiles yet')).toBeOnTheScreen();
  expect(app.state.sessions).toMatchObject([{ appId: 'invoices' }, { appId: 'awning' }]);
});

test("the offer shows the account's email", async () => {
  const app = await createAppWithRegistration();

  await app.launch();

  expect(screen.getByText(OWNER_EMAIL)).toBeOnTheScreen();
});

test('the offer is not written to the query cache', async () => {
  const app = await createAppWithRegistration();

  await app.launch();
  await advanceTime(1000);

  expect(queryOffer()).toBeOnTheScreen();
  expect(await readAsyncStorage()).not.toContain(app.deviceToken);
});

test('an invalid registration is removed without an offer', async () => {
  const app = await createAppWithRegistration();
  app.state.sessions = [];

  await app.launch();

  expect(queryOffer()).not.toBeOnTheScreen();
  expect(await app.services.deviceAccountStore.read()).toBeNull();
});

test('a registration that cannot be validated is kept without an offer', async () => {
  const app = await createAppWithRegistration();
  app.failRequests(/device\/status/);

  await app.launch();
  await advanceTime(3000);

  expect(queryOffer()).not.toBeOnTheScreen();
  expect(await app.services.deviceAccountStore.read()).not.toBeNull();
});

test('a 401 from /auth/device removes the offer and the registration', async () => {
  const app = await createAppWithRegistration();
  await app.launch();
  app.state.sessions = [];

  await pressButton(OFFER_LABEL);

  expect(queryOffer()).not.toBeOnTheScreen();
  expect(await app.services.deviceAccountStore.read()).toBeNull();
});

test('the session that is being ended is never offered', async () => {
  const app = createTestApp();
  const { deviceAccountStore } = app.services;
  await deviceAccountStore.write({ deviceToken: app.deviceToken });
  await app.launch();
  // The registration stays readable, and valid, while its removal is pending.
  jest.spyOn(deviceAccountStore, 'remove').mockReturnValue(new Promise(() => {}));

  await act(() => void endSession({ shouldRevokeToken: true }));
  await advanceTime(1000);

  expect(app.getPathname()).toBe('/sign-in');
  expect(queryOffer()).not.toBeOnTheScreen();
});

test('the offer appears after a log out while another app has a session', async () => {
  const app = createTestApp();
  await addSecondApp(app);
  await app.launch();

  await act(() => endSession({ shouldRevokeToken: true }));
  await advanceTime();

  expect(queryOffer()).toBeOnTheScreen();
});
