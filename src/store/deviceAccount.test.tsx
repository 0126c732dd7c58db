import { act } from '@testing-library/react-native';
import { listProfiles } from '@/api';
import { addSecondApp } from '@/test/account';
import { advanceTime, createTestApp } from '@/test/testApp';
import { endSession } from './session';

async function launchApp({ hasSecondApp }) {
  const app = createTestApp();
  const { deviceAccountStore } = app.services;
  await deviceAccountStore.write({ deviceToken: app.deviceToken });
  if (hasSecondApp) await addSecondApp(app);
  await app.launch();
  return { ...app, readRegistration: deviceAccountStore.read };
}

async function startLogOut() {
  await act(() => void endSession({ shouldRevokeToken: true }));
  await advanceTime();
}

async function receiveUnauthorized(app) {
  app.state.sessions = app.state.sessions.filter(({ token }) => token !== app.token);
  await act(() => Promise.allSettled([listProfiles()]));
  await advanceTime();
}

describe.each([
  ['a log out', startLogOut],
  ['a 401', receiveUnauthorized],
])('%s', (_name, triggerSessionEnd) => {
  test('removes the registration of the only app', async () => {
    const app = await launchApp({ hasSecondApp: false });

    await triggerSessionEnd(app);

    expect(await app.readRegistration()).toBeNull();
  });

  test("keeps the registration when the server confirms another app's session", async () => {
    const app = await launchApp({ hasSecondApp: true });

    await triggerSessionEnd(app);

    expect(await app.readRegistration()).toEqual({ deviceToken: app.deviceToken });
  });

  test('removes the registration when the confirmation fails', async () => {
    const app = await launchApp({ hasSecondApp: true });
    app.failRequests(/device\/status/);

    await triggerSessionEnd(app);

    expect(await app.readRegistration()).toBeNull();
  });
});

test('a log out that never reached the server removes the still valid registration', async () => {
  const app = await launchApp({ hasSecondApp: false });
  app.failRequests(/logout/);

  await startLogOut();

  expect(await app.readRegistration()).toBeNull();
});

test('a process killed before the response to its log out leaves no registration', async () => {
  const app = await launchApp({ hasSecondApp: true });
  app.delayResponses(/logout/);
  await startLogOut();

  await app.restart();

  expect(app.getPathname()).toBe('/sign-in');
  expect(await app.readRegistration()).toBeNull();
});

test('a late confirmation does not overwrite a newer registration', async () => {
  const app = await launchApp({ hasSecondApp: true });
  const releaseResponses = app.delayResponses(/logout/);
  await startLogOut();
  await app.services.deviceAccountStore.write({ deviceToken: 'newer' });
  const writeRegistration = jest.spyOn(app.services.deviceAccountStore, 'write');

  await releaseResponses();

  expect(writeRegistration).not.toHaveBeenCalled();
});
