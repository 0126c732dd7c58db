import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { queryClient } from '@/api/queryClient';
import { advanceTime, createTestApp } from '@/test/testApp';
import { PrivacyRow } from './PrivacyRow';

test.each([
  [{ showPublic: false, city: 'Porto' }, 'Location is hidden'],
  [{ showPublic: true, city: 'Porto' }, 'Showing Porto'],
  [{ showPublic: true, city: '' }, 'No address to show yet'],
])('the location %j is described as "%s"', async (location, expectedSubtitle) => {
  const app = createTestApp();
  const profile = app.addProfile();
  app.state.locations.push({ profileId: profile.id, line1: '', country: '', ...location });
  await app.launch();

  await render(
    <QueryClientProvider client={queryClient}>
      <PrivacyRow profile={profile} />
    </QueryClientProvider>,
  );
  await advanceTime();

  expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
});
