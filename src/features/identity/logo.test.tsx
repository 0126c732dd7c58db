import { screen } from '@testing-library/react-native';
import { mockPickedImage, RESIZED_IMAGE_URI } from '@/test/imagePicker';
import { createTestApp, enterText, getButton, pressButton } from '@/test/testApp';

jest.mock('expo-image-picker');

const OLD_LOGO_URL = 'https://awning.example/media/old.webp';

async function openIdentityWithLogo() {
  const picker = mockPickedImage();
  const app = createTestApp();
  const profile = app.addProfile({ logoUrl: OLD_LOGO_URL });
  await app.launch(`/profiles/${profile.id}`);
  await pressButton(/^Identity/);
  return { app, profile, picker };
}

test('Save uploads the resized image', async () => {
  const { app, profile } = await openIdentityWithLogo();

  await pressButton('Change');
  await pressButton('Save');

  expect(profile.logoUrl).toBe(RESIZED_IMAGE_URI);
  expect(app.getPathname()).toBe(`/profiles/${profile.id}`);
});

test('Cancel after choosing an image sends nothing', async () => {
  const { app } = await openIdentityWithLogo();

  await pressButton('Change');
  await pressButton('Cancel');
  await pressButton('Discard changes');

  expect(app.listRequests(/logo|PATCH/)).toEqual([]);
});

test('Remove deletes the logo only on Save', async () => {
  const { profile } = await openIdentityWithLogo();

  await pressButton('Remove');
  expect(profile.logoUrl).toBe(OLD_LOGO_URL);
  await pressButton('Save');

  expect(profile.logoUrl).toBeNull();
});

test('an unchanged logo is not sent', async () => {
  const { app } = await openIdentityWithLogo();

  await enterText('Tagline', 'Baked daily');
  await pressButton('Save');

  expect(app.listRequests(/logo/)).toEqual([]);
});

test('an upload shows its progress and disables the image buttons', async () => {
  const { app } = await openIdentityWithLogo();
  const releaseResponses = app.delayResponses(/POST .*logo/);

  await pressButton('Change');
  await pressButton('Save');

  expect(screen.getByRole('progressbar', { name: 'Uploading' })).toBeOnTheScreen();
  expect(getButton('Remove')).toBeDisabled();
  await releaseResponses();
});

test('a failed upload leaves the profile unchanged', async () => {
  const { app, profile } = await openIdentityWithLogo();
  app.failRequests(/POST .*logo/);

  await pressButton('Change');
  await enterText('Tagline', 'Baked daily');
  await pressButton('Save');

  expect(screen.getByText('Not uploaded')).toBeOnTheScreen();
  expect(profile).toMatchObject({ logoUrl: OLD_LOGO_URL, tagline: '' });
});

test('Remove after an upload that timed out deletes the logo that it may have stored', async () => {
  mockPickedImage();
  const app = createTestApp();
  await app.launch(`/profiles/${app.addProfile().id}/identity`);
  app.failRequests(/POST .*logo/, 'ETIMEDOUT');
  await pressButton(/^Choose/);
  await pressButton('Save');

  await pressButton('Remove');
  await pressButton('Save');

  expect(app.listRequests(/DELETE .*logo/)).toHaveLength(1);
});

test('Retry completes a save whose upload failed', async () => {
  const { app, profile } = await openIdentityWithLogo();
  const endFailure = app.failRequests(/POST .*logo/);
  await pressButton('Change');
  await enterText('Tagline', 'Baked daily');
  await pressButton('Save');
  endFailure();

  await pressButton('Retry');

  expect(profile).toMatchObject({ logoUrl: RESIZED_IMAGE_URI, tagline: 'Baked daily' });
});

test('a failed update after the upload reports that the logo is saved', async () => {
  const { app } = await openIdentityWithLogo();
  app.failRequests(/PATCH/);

  await pressButton('Change');
  await enterText('Tagline', 'Baked daily');
  await pressButton('Save');

  expect(screen.getByText('Logo saved, but not name and tagline')).toBeOnTheScreen();
});

test('changing only the logo sends no profile update', async () => {
  const { app } = await openIdentityWithLogo();

  await pressButton('Change');
  await pressButton('Save');

  expect(app.listRequests(/PATCH/)).toEqual([]);
});

test('a second Save does not repeat an upload that succeeded', async () => {
  const { app } = await openIdentityWithLogo();
  const endFailure = app.failRequests(/PATCH/);
  await pressButton('Change');
  await enterText('Tagline', 'Baked daily');
  await pressButton('Save');
  endFailure();

  await pressButton('Save');

  expect(app.listRequests(/POST .*logo/)).toHaveLength(1);
});

test('canceling the picker keeps the current logo', async () => {
  const { picker } = await openIdentityWithLogo();
  picker.launchPicker.mockResolvedValue({ canceled: true, assets: null });

  await pressButton('Change');

  expect(screen.getByText('Shown at the top of your page')).toBeOnTheScreen();
});

test('a file that cannot be decoded shows a message', async () => {
  const { picker } = await openIdentityWithLogo();
  picker.context.renderAsync.mockRejectedValue(new Error('Decoding failed'));

  await pressButton('Change');

  expect(screen.getByText(/can't be opened/)).toBeOnTheScreen();
});
