import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { advanceTime, createTestApp, getButton, pressButton } from '@/test/testApp';

async function openPreview(profileFields = {}) {
  const app = createTestApp();
  const profile = app.addProfile(profileFields);
  await app.launch(`/profiles/${profile.id}/preview`);
  return { app, profile };
}

async function reopenPreview(profile) {
  await pressButton('Back');
  await act(() => router.navigate(`/profiles/${profile.id}/preview`));
  await advanceTime(2000);
}

const getHtml = () => screen.getByTestId('html-view').props.html;

test('the page is fetched again on each open', async () => {
  const { profile } = await openPreview();
  profile.tagline = 'Baked daily';

  await reopenPreview(profile);

  expect(getHtml()).toContain('Baked daily');
});

test("a draft's preview says that it is private", async () => {
  await openPreview({ status: 'draft' });

  expect(screen.getByText(/Only you can see this/)).toBeOnTheScreen();
});

test('a draft can be published from its preview', async () => {
  const { profile } = await openPreview({ status: 'draft' });

  await pressButton('Publish');

  expect(profile.status).toBe('live');
});

test('a live page can be shared from its preview', async () => {
  await openPreview({ status: 'live' });

  await pressButton('Share');

  expect(getButton('Share link')).toBeOnTheScreen();
});

test('offline, the cached page shows', async () => {
  const { app, profile } = await openPreview({ tagline: 'Baked daily' });
  await app.setSwitches({ isOffline: true });

  await reopenPreview(profile);

  expect(getHtml()).toContain('Baked daily');
});

test('a failed refresh marks the cached page and offers Retry', async () => {
  const { app, profile } = await openPreview();
  app.failRequests(/preview/);

  await reopenPreview(profile);

  expect(screen.getByText('Your latest changes may be missing')).toBeOnTheScreen();
  expect(getButton('Retry')).toBeOnTheScreen();
});

test('a profile deleted on another device is not found', async () => {
  const { app, profile } = await openPreview();
  app.state.profiles = [];

  await reopenPreview(profile);

  expect(screen.getByText("This isn't here any more")).toBeOnTheScreen();
});
