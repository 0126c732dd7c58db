import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { listProfiles } from '@/api';
import { queryClient } from '@/api/queryClient';
import { readAsyncStorage } from '@/test/account';
import { advanceTime, createTestApp, enterText, OWNER_EMAIL, pressButton } from '@/test/testApp';
import { createFakeSession } from '../../dev/fakeApi/routes/auth';
import { endSession, startSession } from './session';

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
  expect(await readAsyncStorage()).not.toMatch(new RegExp(`bread|rye|bakery|${profile.id}`, 'i'));
});

test.each([
  ['write', /PUT .*bio$/],
  ['read', /GET /],
])('a %s in flight when the session ends stores nothing', async (_name, requestPattern) => {
  const app = createTestApp();
  const profile = app.addProfile();
  await app.launch(`/profiles/${profile.id}/bio`);
  await enterText('Bio', 'Fresh bread');
  const releaseResponses = app.delayResponses(requestPattern);
  await pressButton('Save');
  await act(() => void queryClient.invalidateQueries());
  await act(() => endSession());

  await releaseResponses();
  await advanceTime(1000);

  expect(await readAsyncStorage()).not.toMatch(/bread|rye|bakery/i);
});

test('a 401 closes an open confirmation sheet', async () => {
  const app = createTestApp();
  await app.launch('/devices');
  await pressButton('Log out Awning on iPhone 17');
  app.state.sessions = [];

  await act(() => Promise.allSettled([listProfiles()]));

  expect(screen.queryByText('Log out of this app?')).not.toBeOnTheScreen();
});

test('a 401 leaves a changed form without asking', async () => {
  const app = createTestApp();
  await app.launch('/feature-request');
  await enterText('Title', 'Opening hours');
  app.state.sessions = [];

  await pressButton('Send');

  expect(app.getPathname()).toBe('/sign-in');
  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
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

test('a late success for an earlier token is withheld from the next account', async () => {
  const app = createTestApp();
  await app.launch();
  const releaseResponses = app.delayResponses(/GET \/profiles$/);
  const lateResult = listProfiles().catch((error) => error);
  await advanceTime();
  await act(() => startSession(createFakeSession(app.state, { email: 'next@bakery.example' })));

  await releaseResponses();

  expect(await lateResult).toMatchObject({ code: 'unauthenticated' });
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

test('the cache survives a failed refetch', async () => {
  const app = createTestApp();
  app.addProfile();
  await app.launch();
  await advanceTime(60_000);
  app.failRequests(/./);
  await app.restart();
  await advanceTime(3000);

  await app.restart();

  expect(screen.getByText('Rye & Ember')).toBeOnTheScreen();
});

test('the stored cache never holds the token', async () => {
  const app = createTestApp();
  app.addProfile();
  await app.launch();

  await advanceTime(3000);

  const storedCache = await AsyncStorage.getItem('queryCache');
  expect(storedCache).toContain('Rye & Ember');
  expect(storedCache).not.toContain(app.token);
});
