import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { queryClient } from '@/api/queryClient';
import { advanceTime, createTestApp, enterText, getButton, pressButton } from '@/test/testApp';
import { formatHandleInput, parseHandle } from './handle';

test.each([
  ['Rye and Ember', 'rye-and-ember'],
  [' @Café  Olé ', 'cafe-ole'],
  ['north_light—studio', 'north-light-studio'],
])('%j becomes the handle %s', (text, expectedHandle) => {
  expect(parseHandle(formatHandleInput(text))).toBe(expectedHandle);
});

describe('the wizard', () => {
  async function openWizard() {
    const app = createTestApp();
    await app.launch('/profiles/new');
    return app;
  }

  async function enterHandle(handle) {
    await enterText('Handle', handle);
    await advanceTime(400);
    await advanceTime();
  }

  async function completeSteps() {
    await enterHandle('clay-club');
    await pressButton('Next');
    await fireEvent.press(screen.getByRole('radio', { name: /^Creator/ }));
    await pressButton('Next');
    await enterText('Search categories', 'POTTERY');
    await fireEvent.press(await screen.findByRole('radio', { name: /^Ceramics/ }));
  }

  test('checks availability once, 400 ms after typing stops', async () => {
    const app = await openWizard();
    await enterText('Handle', 'clay');
    await advanceTime(399);
    await enterText('Handle', 'clay-club');
    await advanceTime(399);
    expect(app.listRequests(/handles/)).toEqual([]);

    await advanceTime(1);

    expect(await screen.findByText('awning.example/clay-club')).toBeOnTheScreen();
    expect(app.listRequests(/handles/)).toHaveLength(1);
  });

  test('ignores a late answer for an earlier handle', async () => {
    const app = await openWizard();
    const releaseResponses = app.delayResponses(/handles\/clay-club/);
    await enterHandle('clay-club');
    await enterHandle('admin');

    await releaseResponses();

    expect(screen.getByText(/This handle is reserved/)).toBeOnTheScreen();
    expect(getButton('Next')).toBeDisabled();
  });

  test('a rejected handle is not shown as the address', async () => {
    await openWizard();
    await enterHandle('clay-club');

    await enterHandle('admin');

    expect(screen.queryByText('awning.example/admin')).not.toBeOnTheScreen();
  });

  test('a search by parent category lists its children under its heading', async () => {
    await openWizard();
    await completeSteps();

    await enterText('Search categories', 'food');

    expect(screen.getByRole('heading', { name: 'Food & drink' })).toBeOnTheScreen();
    expect(screen.getAllByRole('radio', { name: /Bakery|Café/ })).toHaveLength(2);
  });

  test('the selected category stays visible when the search excludes it', async () => {
    await openWizard();
    await completeSteps();

    await enterText('Search categories', 'zeppelin');

    expect(screen.getByText('Selected: Ceramics & pottery')).toBeOnTheScreen();
  });

  test('Finish creates a draft and opens its dashboard', async () => {
    const app = await openWizard();
    await completeSteps();

    await pressButton('Finish');

    expect(app.state.profiles).toMatchObject([
      { handle: 'clay-club', type: 'creator', categoryId: 'ceramics-pottery', status: 'draft' },
    ]);
    expect(app.getPathname()).toBe(`/profiles/${app.state.profiles[0].id}`);
  });

  test('losing the race for the handle returns to step 1 with the choices kept', async () => {
    const app = await openWizard();
    await completeSteps();
    await app.setSwitches({ isConflicting: true });

    await pressButton('Finish');
    expect(await screen.findByText(/^Taken/)).toBeOnTheScreen();
    await enterHandle('clay-club-leeds');
    await pressButton('Next');

    expect(screen.getByRole('radio', { name: /^Creator/ })).toBeChecked();
  });

  test('Back returns to the previous step', async () => {
    await openWizard();
    await completeSteps();

    await pressButton('Back');

    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  });
});

describe('the dashboard', () => {
  async function openDashboard(fields) {
    const app = createTestApp();
    const profile = app.addProfile(fields);
    await app.launch(`/profiles/${profile.id}`);
    return { app, profile };
  }

  async function togglePublished() {
    await fireEvent.press(screen.getByRole('switch', { name: 'Published' }));
    await advanceTime();
  }

  test.each([
    ['draft', 'live'],
    ['live', 'draft'],
  ])('the switch turns a %s profile %s', async (status, expectedStatus) => {
    const { profile } = await openDashboard({ status });

    await togglePublished();

    expect(profile.status).toBe(expectedStatus);
  });

  test('a failed publish reverts the switch with a message', async () => {
    const { app } = await openDashboard({ status: 'draft' });
    app.failRequests(/PATCH/);

    await togglePublished();

    expect(screen.getByRole('switch', { name: 'Published' })).not.toBeChecked();
    expect(screen.getByText(/Couldn't reach Awning/)).toBeOnTheScreen();
  });

  test('a publish that timed out but was applied shows as published', async () => {
    const { app, profile } = await openDashboard({ status: 'draft' });
    app.failRequests(/PATCH/, 'ETIMEDOUT');
    profile.status = 'live';

    await togglePublished();
    await advanceTime();

    expect(screen.getByRole('switch', { name: 'Published' })).toBeChecked();
  });

  test('publishing without a display name leads to that field', async () => {
    const { app, profile } = await openDashboard({ status: 'draft', displayName: '' });

    await togglePublished();

    expect(app.getPathname()).toBe(`/profiles/${profile.id}/identity`);
  });

  test('deleting asks first, by name', async () => {
    const { app } = await openDashboard();
    await pressButton('More options');
    await pressButton(/^Delete profile/);
    expect(screen.getByText(/“Rye & Ember” at .* will be deleted/)).toBeOnTheScreen();
    expect(app.state.profiles).toHaveLength(1);

    await pressButton('Delete');

    expect(await screen.findByText('No profiles yet')).toBeOnTheScreen();
  });

  async function confirmDeletion() {
    await pressButton('More options');
    await pressButton(/^Delete profile/);
    await pressButton('Delete');
  }

  test("deleting removes the profile's queries from the cache", async () => {
    const { profile } = await openDashboard();

    await confirmDeletion();
    await advanceTime(1000);

    const queryHashes = queryClient
      .getQueryCache()
      .getAll()
      .map(({ queryHash }) => queryHash);
    expect(queryHashes.join()).not.toContain(profile.id);
  });

  test('the options button is busy during the deletion', async () => {
    const { app } = await openDashboard();
    app.delayResponses(/DELETE/);

    await confirmDeletion();

    expect(getButton('More options')).toBeBusy();
  });

  test('a deletion that completes late keeps the current screen open', async () => {
    const { app } = await openDashboard();
    const releaseResponses = app.delayResponses(/DELETE/);
    await confirmDeletion();
    await pressButton('Back');
    await act(() => router.navigate('/devices'));

    await releaseResponses();

    expect(app.getPathname()).toBe('/devices');
  });
});
