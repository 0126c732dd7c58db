// Renders every route in every state; src/test/setup.ts fails a test on any console output.
import { screen } from '@testing-library/react-native';
import { appRoutes, fillRoutePattern } from '@/test/routes';
import { addSampleContent } from '@/test/sampleContent';
import { advanceTime, createTestApp } from '@/test/testApp';
import { scheduleFakeDeletion } from '../dev/fakeApi/routes/account';

const stateArrangements = {
  'with data': (app, profile) => addSampleContent(app.state, profile),
  empty: () => {},
  failing: (app) => app.failRequests(/./),
  offline: (app) => app.setSwitches({ isOffline: true }),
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
    await stateArrangements[stateName](app, profile);

    await app.launch(buildUrl(pattern, profile));
    await advanceTime(3000);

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
