import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { advanceTime, createTestApp, enterText, getButton, pressButton } from '@/test/testApp';
import { clearPendingCode } from './pendingCode';

const EMAIL = 'new@bakery.example';

beforeEach(clearPendingCode);

async function openCodeEntry() {
  const app = createTestApp({ isSignedIn: false });
  await app.launch();
  await enterText('Email', EMAIL);
  await pressButton('Continue');
  return app;
}

test('an invalid email shows an inline error and sends nothing', async () => {
  const app = createTestApp({ isSignedIn: false });
  await app.launch();

  await enterText('Email', 'owner@bakery');
  await pressButton('Continue');

  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(app.listRequests(/auth\/code/)).toEqual([]);
});

test('the correct code stores the session and opens the profile list', async () => {
  const app = await openCodeEntry();

  await enterText('6-digit code', app.readCode(EMAIL));

  expect(await screen.findByText('No profiles yet')).toBeOnTheScreen();
  expect(await app.services.sessionStore.read()).toMatchObject({
    email: EMAIL,
    token: expect.any(String),
  });
});

test('a code that autofill delivers twice is submitted once', async () => {
  const app = await openCodeEntry();
  const releaseResponses = app.delayResponses(/auth\/verify/);
  const input = screen.getByLabelText('6-digit code');

  await fireEvent.changeText(input, app.readCode(EMAIL));
  await fireEvent.changeText(input, app.readCode(EMAIL));
  await releaseResponses();

  expect(app.listRequests(/auth\/verify/)).toHaveLength(1);
});

test('Paste code signs in with the code on the clipboard', async () => {
  const app = await openCodeEntry();
  jest.spyOn(Clipboard, 'getStringAsync').mockResolvedValue(` ${app.readCode(EMAIL)} `);

  await pressButton('Paste code');

  expect(await screen.findByText('No profiles yet')).toBeOnTheScreen();
});

test('Paste code sends nothing for a phone number', async () => {
  const app = await openCodeEntry();
  jest.spyOn(Clipboard, 'getStringAsync').mockResolvedValue('+44 1632 960000');

  await pressButton('Paste code');

  expect(app.listRequests(/auth\/verify/)).toEqual([]);
});

test('a code completed offline is not sent', async () => {
  const app = await openCodeEntry();
  await app.setSwitches({ isOffline: true });

  await enterText('6-digit code', app.readCode(EMAIL));

  expect(app.listRequests(/auth\/verify/)).toEqual([]);
});

test('Continue sends a code completed offline after reconnecting', async () => {
  const app = await openCodeEntry();
  await app.setSwitches({ isOffline: true });
  await enterText('6-digit code', app.readCode(EMAIL));
  await app.setSwitches({ isOffline: false });

  await pressButton('Continue');

  expect(await screen.findByText('No profiles yet')).toBeOnTheScreen();
});

test('Retry is disabled offline', async () => {
  const app = await openCodeEntry();
  app.failRequests(/auth\/verify/);
  await enterText('6-digit code', app.readCode(EMAIL));

  await app.setSwitches({ isOffline: true });

  expect(getButton('Retry')).toBeDisabled();
});

test('a network failure keeps the code for Retry', async () => {
  const app = await openCodeEntry();
  const restoreRequests = app.failRequests(/auth\/verify/);
  await enterText('6-digit code', app.readCode(EMAIL));
  await screen.findByText(/Couldn't reach Awning/);
  restoreRequests();

  await pressButton('Retry');

  expect(await screen.findByText('No profiles yet')).toBeOnTheScreen();
});

test('the Resend countdown elapses while timers are suspended', async () => {
  await openCodeEntry();
  expect(getButton('Resend in 60 s')).toBeDisabled();

  jest.setSystemTime(Date.now() + 60_000);
  await advanceTime(250);

  expect(getButton('Resend code')).toBeEnabled();
});

test('an expired code offers Resend', async () => {
  const app = await openCodeEntry();
  jest.setSystemTime(Date.now() + 600_000);

  await enterText('6-digit code', app.readCode(EMAIL));
  await advanceTime(250);

  expect(screen.getByText(/This code has expired/)).toBeOnTheScreen();
  expect(getButton('Resend code')).toBeEnabled();
});
