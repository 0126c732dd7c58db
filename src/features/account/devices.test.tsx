import { screen } from '@testing-library/react-native';
import { createTestApp, getButton, OWNER_EMAIL, pressButton } from '@/test/testApp';
import { createFakeSession } from '../../../dev/fakeApi/routes/auth';

const REVOKE_LABEL = 'Log out Awning on Pixel 9';

async function openDevices() {
  const app = createTestApp();
  createFakeSession(app.state, { email: OWNER_EMAIL, deviceName: 'Pixel 9' });
  app.state.sessions[1].lastActiveAt = new Date(2020, 2, 1, 9, 30).toISOString();
  await app.launch('/devices');
  return app;
}

test('a session shows its app and its last activity', async () => {
  await openDevices();

  expect(screen.getByText('Awning · 1 Mar 2020, 09:30')).toBeOnTheScreen();
});

test('revoking another session removes its row', async () => {
  const app = await openDevices();

  await pressButton(REVOKE_LABEL);
  await pressButton('Log out');

  expect(screen.queryByText('Pixel 9')).not.toBeOnTheScreen();
  expect(app.state.sessions).toMatchObject([{ deviceName: 'iPhone 17' }]);
});

test('a failed revocation keeps the row and shows the error', async () => {
  const app = await openDevices();
  app.failRequests(/DELETE/);

  await pressButton(REVOKE_LABEL);
  await pressButton('Log out');

  expect(screen.getByText(/Couldn't reach Awning/)).toBeOnTheScreen();
  expect(await screen.findByText('Pixel 9')).toBeOnTheScreen();
});

test('revoking the current session is a local log out', async () => {
  const app = await openDevices();

  await pressButton('Log out Awning on iPhone 17');
  await pressButton('Log out');

  expect(app.getPathname()).toBe('/sign-in');
  expect(app.state.sessions).toMatchObject([{ deviceName: 'Pixel 9' }]);
});

test('another session cannot be revoked offline', async () => {
  const app = await openDevices();

  await app.setSwitches({ isOffline: true });

  expect(getButton(REVOKE_LABEL)).toBeDisabled();
});
