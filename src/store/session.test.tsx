import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { listProfiles } from '@/api';
import { advanceTime, createTestApp, enterText, OWNER_EMAIL, pressButton } from '@/test/testApp';
import { createFakeSession } from '../../dev/fakeApi/routes/auth';
import { startSession } from './session';

test('a 401 returns to Email entry and leaves nothing of the account on the device', async () => {
  const app = createTestApp();
  const profile = app.addProfile();
  await app.launch(`/profiles/${profile.id}/bio`);
  await enterText('Bio', 'Fresh bread');
  await app.setSwitches({ isUnauthorized: true });

  await pressButton('Save');
  await advanceTime(1000);

  expect(app.getPathname()).toBe('/sign-in');
  expect(await app.services.sessionStore.read()).toBeNull();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toMatch(
    new RegExp(`bread|rye|bakery|${profile.id}`, 'i'),
  );
});

test('a late 401 for an earlier token keeps the new session', async () => {
  const app = createTestApp();
  await app.launch();
  app.state.sessions = [];
  const releaseResponses = app.delayResponses(/GET \/profiles$/);
  const lateError = listProfiles().catch((error) => error);
  await advanceTime();
  await act(() => startSession(createFakeSession(app.state, { email: OWNER_EMAIL })));

  await releaseResponses();

  expect(await lateError).toMatchObject({ code: 'unauthenticated' });
  expect(await app.services.sessionStore.read()).not.toBeNull();
});

test.each(['ERR_NETWORK', 'ETIMEDOUT'])('%s does not end the session', async (code) => {
  const app = createTestApp();
  app.failRequests(/./, code);

  await app.launch();
  await advanceTime(3000);

  expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
  expect(await app.services.sessionStore.read()).not.toBeNull();
});

test('a cold start offline shows the cached profiles with their time', async () => {
  const app = createTestApp();
  app.addProfile();
  await app.launch();
  await app.setSwitches({ isOffline: true });

  await app.restart();

  expect(screen.getByText('Rye & Ember')).toBeOnTheScreen();
  expect(screen.getByText(/Showing what was saved (at|on) .*\d\d:\d\d/)).toBeOnTheScreen();
});

test('a warm cache shows the profiles before the network answers', async () => {
  const app = createTestApp();
  app.addProfile();
  await app.launch();
  await advanceTime(60_000);
  app.delayResponses(/./);

  await app.restart();

  expect(screen.getByText('Rye & Ember')).toBeOnTheScreen();
});

test('the cache survives a failed refetch and never holds the token', async () => {
  const app = createTestApp();
  app.addProfile();
  await app.launch();
  await advanceTime(60_000);
  app.failRequests(/./);
  await app.restart();
  await advanceTime(3000);

  await app.restart();

  expect(screen.getByText('Rye & Ember')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('queryCache')).not.toContain(app.token);
});
