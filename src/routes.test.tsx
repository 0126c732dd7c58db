// Renders every route in every state; src/test/setup.ts fails a test on any console output.
import { screen } from '@testing-library/react-native';
import { usePendingCodeStore } from '@/features/auth/pendingCode';
import { appRoutes, fillRoutePattern } from '@/test/routes';
import { addSampleContent } from '@/test/sampleContent';
import { advanceTime, createTestApp, OWNER_EMAIL } from '@/test/testApp';
import { scheduleFakeDeletion } from '../dev/fakeApi/routes/account';

const stateArrangements = {
  'with data': (app, profile) => addSampleContent(app.state, profile),
  empty: () => {},
  'without profiles': (app) => (app.state.profiles = []),
  failing: (app) => app.failRequests(/./),
  offline: (app) => app.setSwitches({ isOffline: true }),
  async 'offline with cached data'(app, profile, url) {
    addSampleContent(app.state, profile);
    await app.launch(url);
    await app.setSwitches({ isOffline: true });
  },
};

function buildUrl(pattern, profile) {
  return fillRoutePattern(pattern, {
    profileId: profile.id,
    linkId: 'link-1',
    itemId: 'item-1',
    pageId: 'page-1',
    policyId: 'privacy',
  });
}

describe.each(appRoutes)('$pattern', ({ pattern, isSignedOut }) => {
  test.each(Object.keys(stateArrangements))('renders %s', async (stateName) => {
    const app = createTestApp({ isSignedIn: !isSignedOut });
    const profile = app.addProfile();
    const url = buildUrl(pattern, profile);
    // Without a pending code, /code redirects to Email entry.
    usePendingCodeStore.setState({ pendingCode: { email: OWNER_EMAIL, resendAllowedAt: 0 } });
    await stateArrangements[stateName](app, profile, url);

    await app.restart(url);
    await advanceTime(3000);

    expect(app.getPathname()).toBe(url);
    expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
    expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  });
});

const accountRoutes = appRoutes.filter(
  ({ pattern, isSignedOut }) => !isSignedOut && !/^\/(policies|\+not-found)/.test(pattern),
);

test.each(accountRoutes)('$pattern shows a pending deletion instead', async ({ pattern }) => {
  const app = createTestApp();
  scheduleFakeDeletion(app.account);

  await app.launch(buildUrl(pattern, app.addProfile()));

  expect(screen.getByRole('heading', { name: /will be deleted on/ })).toBeOnTheScreen();
});
