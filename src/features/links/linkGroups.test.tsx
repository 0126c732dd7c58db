import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { listLinksOptions } from '@/api';
import { queryClient } from '@/api/queryClient';
import { addLinks } from '@/test/sampleLinks';
import { getRow, listRowTitles, moveRow } from '@/test/sortableRows';
import { advanceTime, createTestApp, enterText, getButton, pressButton } from '@/test/testApp';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const getInstant = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();
const listActionLabels = (title) =>
  getRow(title).props.accessibilityActions.map(({ label }) => label);

async function openLinks(
  fieldSets = [{ title: 'A' }, { title: 'B' }, { title: 'C' }],
  app = createTestApp(),
) {
  const profile = app.addProfile();
  addLinks(app.state, profile, fieldSets);
  await app.launch(`/profiles/${profile.id}/bio`);
  return app;
}

describe('starring', () => {
  test('moves the link to the end of the starred links before the server answers', async () => {
    const app = await openLinks([{ title: 'A' }, { title: 'B' }, { title: 'C', starred: true }]);
    const releaseResponses = app.delayResponses(/^PATCH/);

    await pressButton('Star B');

    expect(listRowTitles()).toEqual(['C', 'B', 'A']);
    await releaseResponses();
    expect(listRowTitles()).toEqual(['C', 'B', 'A']);
  });

  test('rolls back with a message when the save fails', async () => {
    const app = await openLinks();
    app.failRequests(/^PATCH/);

    await pressButton('Star C');

    expect(listRowTitles()).toEqual(['A', 'B', 'C']);
    expect(screen.getByText(/^That change wasn't saved/)).toBeOnTheScreen();
  });

  test('puts the link first for other readers of the cache', async () => {
    const app = await openLinks();

    await pressButton('Star C');

    const { queryKey } = listLinksOptions({ path: { id: app.state.profiles[0].id } });
    expect(queryClient.getQueryData(queryKey).map(({ title }) => title)).toEqual(['C', 'A', 'B']);
  });

  test('keeps a bio that is being typed', async () => {
    await openLinks();
    await enterText('Bio', 'Half a senten');

    await pressButton('Star C');

    expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Half a senten');
  });
});

describe('reordering', () => {
  test('offers only the moves that are possible', async () => {
    await openLinks();

    expect(['A', 'B', 'C'].map(listActionLabels)).toEqual([
      ['Move down'],
      ['Move up', 'Move down'],
      ['Move up'],
    ]);
  });

  test('sends the ids of both groups', async () => {
    const app = await openLinks([{ title: 'A' }, { title: 'B' }, { title: 'C', starred: true }]);

    await moveRow('A', 'moveDown');

    expect(app.listRequests(/^PUT/)).toMatchObject([{ body: { orderedIds: ['C', 'B', 'A'] } }]);
  });

  test('shows the current list when another device changed it', async () => {
    const app = await openLinks();
    app.state.links.pop();

    await moveRow('A', 'moveDown');

    expect(screen.getByText(/This list changed on another device/)).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(['A', 'B']);
  });
});

describe('successive changes', () => {
  test('show at once and are sent one after the other', async () => {
    const app = await openLinks();
    const releaseResponses = app.delayResponses(/^PUT/);

    await moveRow('A', 'moveDown');
    await moveRow('A', 'moveDown');

    expect(listRowTitles()).toEqual(['B', 'C', 'A']);
    expect(app.listRequests(/^PUT/)).toHaveLength(1);
    await releaseResponses();
    expect(app.state.links.map(({ position }) => position)).toEqual([2, 0, 1]);
  });

  test('are kept when one between them fails', async () => {
    const app = await openLinks();
    const releaseResponses = app.delayResponses(/^PUT/);
    app.failRequests(/^PATCH \/links\/A/);
    await moveRow('A', 'moveDown');
    await pressButton('Star A');
    await pressButton('Star C');

    await releaseResponses();

    expect(listRowTitles()).toEqual(['C', 'B', 'A']);
  });
});

describe('the status badge', () => {
  test('changes at the start and at the end', async () => {
    await openLinks([
      { title: 'A', startsAt: getInstant(MINUTE_MS), endsAt: getInstant(2 * MINUTE_MS) },
    ]);
    expect(getRow('A')).toHaveAccessibleName(/Scheduled$/);

    await advanceTime(MINUTE_MS);
    expect(getRow('A')).toHaveAccessibleName(/Live$/);

    await advanceTime(MINUTE_MS);
    expect(getRow('A')).toHaveAccessibleName(/Expired$/);
  });

  test('changes when the app returns from the background', async () => {
    const listeners = new Set();
    jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    await openLinks([{ title: 'A', endsAt: getInstant(DAY_MS) }]);
    jest.setSystemTime(Date.now() + DAY_MS);

    await act(() => listeners.forEach((listener) => listener('active')));

    expect(getRow('A')).toHaveAccessibleName(/Expired$/);
  });
});

test('offline, links can be neither added, starred nor moved', async () => {
  const app = await openLinks();

  await app.setSwitches({ isOffline: true });

  expect(getButton('Add')).toBeDisabled();
  expect(getButton('Add link')).toBeDisabled();
  expect(getButton('Star A')).toBeDisabled();
  expect(listActionLabels('B')).toEqual([]);
});

test('at 50 links, Add link is disabled and the limit is named', async () => {
  await openLinks(Array.from({ length: 50 }, (_, index) => ({ title: `Link ${index}` })));

  expect(getButton('Add')).toBeDisabled();
  expect(getButton('Add link')).toBeDisabled();
  expect(screen.getByText(/^Limit of 50 links/)).toBeOnTheScreen();
});

test('Retry loads links that failed, and keeps the bio being typed', async () => {
  const app = createTestApp();
  const endFailure = app.failRequests(/links$/, 'ETIMEDOUT');
  await openLinks([{ title: 'A' }], app);
  await enterText('Bio', 'Half a senten');
  endFailure();

  await pressButton('Retry');

  expect(listRowTitles()).toEqual(['A']);
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Half a senten');
});
