import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { queryClient } from '@/api/queryClient';
import { advanceTime, createTestApp } from '@/test/testApp';
import { ItemsRow } from './ItemsRow';

test.each([
  [[], 'Add what you offer'],
  [[true], '1 item'],
  [[true, true, false], '3 items, 1 hidden'],
])('items with visible=%j are described as "%s"', async (visibilities, expectedSubtitle) => {
  const app = createTestApp();
  const profile = app.addProfile();
  app.state.items.push(
    ...visibilities.map((visible, position) => ({ profileId: profile.id, position, visible })),
  );
  await app.launch();

  await render(
    <QueryClientProvider client={queryClient}>
      <ItemsRow profile={profile} />
    </QueryClientProvider>,
  );
  await advanceTime();

  expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
});
