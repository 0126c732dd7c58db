import { listFakeEvents } from './analyticsEvents';
import { createFakeState } from './state';

test('a profile whose handle starts with "demo" has events on each of 365 days', () => {
  const events = listFakeEvents(createFakeState(), { id: 'profile-1', handle: 'demo-bakery' });

  expect(new Set(events.map(({ daysAgo }) => daysAgo)).size).toBe(365);
});
