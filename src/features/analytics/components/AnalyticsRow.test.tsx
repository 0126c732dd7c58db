import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { queryClient } from '@/api/queryClient';
import { advanceTime, createTestApp } from '@/test/testApp';
import { addFakeEvents } from '../../../../dev/fakeApi/analyticsEvents';
import { AnalyticsRow } from './AnalyticsRow';

test.each([
  [0, 'No views in the last 7 days'],
  [1, '1 view in the last 7 days'],
  [1284, '1,284 views in the last 7 days'],
])('with %i views the row reads "%s"', async (viewCount, expectedSubtitle) => {
  const app = createTestApp();
  const profile = app.addProfile();
  addFakeEvents(profile, Array(viewCount).fill({ daysAgo: 6 }));
  await app.launch();

  await render(
    <QueryClientProvider client={queryClient}>
      <AnalyticsRow profile={profile} />
    </QueryClientProvider>,
  );
  await advanceTime();

  expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
});
