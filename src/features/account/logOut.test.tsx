import { act, screen } from '@testing-library/react-native';
import { storeBioDraft } from '@/store/bioDrafts';
import { addSecondApp, readAsyncStorage, selectLogOutOption } from '@/test/account';
import { advanceTime, createTestApp, pressButton } from '@/test/testApp';

async function openAccountTab() {
  const app = createTestApp();
  await addSecondApp(app);
  await app.launch('/account');
  return app;
}

test('This app only revokes this session and no other', async () => {
  const app = await openAccountTab();

  await selectLogOutOption('This app only');

  expect(app.getPathname()).toBe('/sign-in');
  expect(app.state.sessions).toMatchObject([{ appId: 'invoices' }]);
});

test('This app only works offline', async () => {
  const app = await openAccountTab();
  await app.setSwitches({ isOffline: true });

  await selectLogOutOption('This app only');

  expect(app.getPathname()).toBe('/sign-in');
  expect(await app.services.sessionStore.read()).toBeNull();
});

test('All apps revokes every session and removes the registration', async () => {
  const app = await openAccountTab();

  await selectLogOutOption('All apps');

  expect(app.getPathname()).toBe('/sign-in');
  expect(app.state.sessions).toEqual([]);
  expect(await app.services.deviceAccountStore.read()).toBeNull();
});

test('All apps is disabled offline', async () => {
  const app = await openAccountTab();
  await app.setSwitches({ isOffline: true });

  await selectLogOutOption('All apps');

  expect(app.listRequests(/logout/)).toEqual([]);
});

test('a failed All apps stays signed in and says so', async () => {
  const app = await openAccountTab();
  app.failRequests(/logout/);

  await selectLogOutOption('All apps');

  expect(screen.getByText(/Couldn't log out of all apps/)).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/account');
});

test('All apps with a revoked session says that it failed', async () => {
  const app = await openAccountTab();
  app.state.sessions.shift();

  await selectLogOutOption('All apps');

  expect(screen.getByText(/Couldn't log out of all apps/)).toBeOnTheScreen();
});

test('logging out warns about a draft whose profile is not cached', async () => {
  const app = createTestApp();
  const profile = app.addProfile();
  app.failRequests(/GET \/profiles$/);
  await app.launch('/account');
  await act(() =>
    storeBioDraft(profile.id, { text: 'Fresh bread', baseVersion: 0, unconfirmedTexts: [] }),
  );

  await selectLogOutOption('This app only');

  expect(screen.getByText(/An unsaved bio is only on this phone/)).toBeOnTheScreen();
});

describe.each(['This app only', 'All apps'])('%s with a bio draft', (optionName) => {
  async function selectOptionWithDraft() {
    const app = createTestApp();
    const profile = app.addProfile();
    await app.launch();
    await act(() =>
      storeBioDraft(profile.id, { text: 'Fresh bread', baseVersion: 0, unconfirmedTexts: [] }),
    );
    await app.restart('/account');
    await selectLogOutOption(optionName);
    return app;
  }

  test('warns before logging out', async () => {
    const app = await selectOptionWithDraft();

    expect(screen.getByText(/The unsaved bio of Rye & Ember/)).toBeOnTheScreen();
    expect(app.listRequests(/logout/)).toEqual([]);
  });

  test('deletes the draft once confirmed', async () => {
    await selectOptionWithDraft();

    await pressButton('Log out');
    await advanceTime(1000);

    expect(await readAsyncStorage()).not.toMatch(/bread/);
  });
});
