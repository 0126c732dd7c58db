import { fireEvent, screen } from '@testing-library/react-native';
import { createTestApp, enterText, getButton, pressButton } from '@/test/testApp';

async function openIdentity() {
  const app = createTestApp();
  const profile = app.addProfile();
  await app.launch(`/profiles/${profile.id}`);
  await pressButton(/^Identity/);
  return { app, profile };
}

test('Save sends only the changed field and the dashboard shows it', async () => {
  const { app } = await openIdentity();

  await enterText('Display name', 'Rye & Co');
  await pressButton('Save');

  expect(app.listRequests(/PATCH/)).toMatchObject([{ body: { displayName: 'Rye & Co' } }]);
  expect(app.listRequests(/PATCH/)[0].body).not.toHaveProperty('tagline');
  expect(screen.getByRole('heading', { name: 'Rye & Co' })).toBeOnTheScreen();
});

test('a double tap on Save sends once', async () => {
  const { app } = await openIdentity();
  const releaseResponses = app.delayResponses(/PATCH/);
  await enterText('Tagline', 'Baked daily');
  const saveButton = getButton('Save');

  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);
  await releaseResponses();

  expect(app.listRequests(/PATCH/)).toHaveLength(1);
});

test("a live profile's name cannot be emptied", async () => {
  await openIdentity();

  await enterText('Display name', ' ');
  await pressButton('Save');

  expect(screen.getByText('A published page needs a display name')).toBeOnTheScreen();
});

test('a failed save keeps the form filled and shows the message', async () => {
  const { app } = await openIdentity();
  app.failRequests(/PATCH/, 'ETIMEDOUT');

  await enterText('Tagline', 'Baked daily');
  await pressButton('Save');

  expect(screen.getByLabelText('Tagline')).toHaveDisplayValue('Baked daily');
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
});

test('a field that is reverted after a timeout is sent again', async () => {
  const { app } = await openIdentity();
  const restoreRequests = app.failRequests(/PATCH/, 'ETIMEDOUT');
  await enterText('Tagline', 'Baked daily');
  await pressButton('Save');
  restoreRequests();

  await enterText('Tagline', '');
  await pressButton('Save');

  expect(app.listRequests(/PATCH/).at(-1).body).toEqual({ tagline: '' });
});

test('Back during a save waits for it, and closes only the form', async () => {
  const { app, profile } = await openIdentity();
  const releaseResponses = app.delayResponses(/PATCH/);
  await enterText('Tagline', 'Baked daily');
  await pressButton('Save');

  await pressButton('Back');
  await releaseResponses();

  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  expect(app.getPathname()).toBe(`/profiles/${profile.id}`);
});

test('leaving a changed form asks first', async () => {
  const { app, profile } = await openIdentity();
  await enterText('Tagline', 'Baked daily');

  await pressButton('Cancel');
  expect(app.getPathname()).toBe(`/profiles/${profile.id}/identity`);
  await pressButton('Discard changes');

  expect(app.getPathname()).toBe(`/profiles/${profile.id}`);
});
