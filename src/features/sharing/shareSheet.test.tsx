import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { createTestApp, getButton, pressButton } from '@/test/testApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('react-native-svg', () => {
  const original = jest.requireActual('react-native-svg');
  class Svg extends original.Svg {
    toDataURL = (callback) => callback('Base64 PNG');
  }
  return { __esModule: true, ...original, default: Svg };
});

async function openShareSheet(profileFields = {}) {
  const app = createTestApp();
  const profile = app.addProfile(profileFields);
  await app.launch(`/profiles/${profile.id}`);
  await pressButton('Share');
  return { app, profile };
}

test('Copy copies the public URL', async () => {
  const { profile } = await openShareSheet();

  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith(profile.publicUrl);
});

test('Share link shares the public URL', async () => {
  const { app, profile } = await openShareSheet();

  await pressButton('Share link');

  expect(app.services.shareUrl).toHaveBeenCalledWith(profile.publicUrl);
});

test('Share QR image shares a PNG named after the handle', async () => {
  const { app } = await openShareSheet();

  await pressButton('Share QR image');

  expect(app.services.sharePng).toHaveBeenCalledWith('Base64 PNG', 'rye-and-ember-qr.png');
});

test('a failed share shows a message', async () => {
  const { app } = await openShareSheet();
  app.services.sharePng.mockRejectedValue(new Error('No space left on device'));

  await pressButton('Share QR image');

  expect(screen.getByText(/couldn't be shared/)).toBeOnTheScreen();
});

test('a draft can be shared only after Publish', async () => {
  await openShareSheet({ status: 'draft' });
  expect(screen.queryByText('Share link')).not.toBeOnTheScreen();

  await pressButton('Publish');

  expect(getButton('Share link')).toBeOnTheScreen();
});

test('Publish without a display name opens Identity', async () => {
  const { app, profile } = await openShareSheet({ status: 'draft', displayName: '' });

  await pressButton('Publish');

  expect(app.getPathname()).toBe(`/profiles/${profile.id}/identity`);
  expect(screen.getByLabelText('Display name')).toBeOnTheScreen();
});

test('Publish is disabled offline', async () => {
  const { app } = await openShareSheet({ status: 'draft' });

  await app.setSwitches({ isOffline: true });

  expect(getButton('Publish')).toBeDisabled();
});
