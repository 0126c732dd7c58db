import { fireEvent, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { Linking } from 'react-native';
import { addSampleContent } from '@/test/sampleContent';
import { advanceTime, createTestApp, pressButton } from '@/test/testApp';
import { addFakeEvents } from '../../../dev/fakeApi/analyticsEvents';

const ANALYTICS_REQUEST = /analytics/;
const MENU_LINK = { id: 'link-1', title: 'Menu' };

// 3 views in 7 days, 4 views in 30 days, and 1 click.
const SAMPLE_EVENTS = [
  { daysAgo: 0 },
  { daysAgo: 1 },
  { daysAgo: 1 },
  { daysAgo: 20 },
  { link: MENU_LINK },
];

// Set once: the cache persister's throttle stalls if the clock moves backward between tests.
beforeAll(() => jest.setSystemTime(new Date('2027-03-14T12:00:00Z')));

async function openAnalytics(events = SAMPLE_EVENTS) {
  const app = createTestApp();
  const profile = app.addProfile();
  addSampleContent(app.state, profile);
  addFakeEvents(profile, events);
  const path = `/profiles/${profile.id}/analytics`;
  await app.launch(path);
  return { app, path };
}

async function selectOption(name) {
  await fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

const getChart = () => screen.getByRole('adjustable');
const adjustChart = (actionName) =>
  fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName } });

describe('figures', () => {
  test('the screen opens on the views and unique visitors of 7 days', async () => {
    await openAnalytics();

    expect(screen.getByLabelText('Page views: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Unique visitors: 2')).toBeOnTheScreen();
  });

  test("the request names the device's time zone", async () => {
    const calendars = [{ timeZone: 'Asia/Calcutta', uses24hourClock: true }];
    await getCalendars.withImplementation(
      () => calendars,
      async () => {
        const { app } = await openAnalytics();

        expect(app.listRequests(/timeZone=Asia%2FCalcutta/)).toHaveLength(1);
      },
    );
  });

  test.each(['Portugal, 3 views', 'Porto, 3 views', 'Phone, 3 views', 'Menu, 1 click'])(
    'the tables list "%s"',
    async (rowLabel) => {
      await openAnalytics();

      expect(screen.getByLabelText(rowLabel)).toBeOnTheScreen();
    },
  );

  test('a deleted link keeps its clicks', async () => {
    await openAnalytics([{ link: { id: 'deleted-link', title: 'Holiday boxes' } }]);

    expect(screen.getByLabelText('Holiday boxes, Deleted, 1 click')).toBeOnTheScreen();
  });

  test('the credit opens the DB-IP website', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openAnalytics();

    await fireEvent.press(screen.getByRole('link', { name: 'IP Geolocation by DB-IP' }));

    expect(openUrl).toHaveBeenCalledWith('https://db-ip.com');
  });

  test('a range without events shows the empty state', async () => {
    await openAnalytics([]);

    expect(screen.getByText('No visits in this range')).toBeOnTheScreen();
  });

  test('the caption says that today is incomplete', async () => {
    await openAnalytics();

    expect(screen.getByText(/Today is still being counted/)).toBeOnTheScreen();
  });

  test('the empty state opens the share sheet', async () => {
    await openAnalytics([]);

    await pressButton('Share');

    expect(screen.getByRole('button', { name: /^Copy/ })).toBeOnTheScreen();
  });

  test('views without clicks are not reported as "No visits"', async () => {
    await openAnalytics([{ daysAgo: 0 }]);

    await selectOption('Link clicks');

    expect(screen.getByText('No link clicks in this range')).toBeOnTheScreen();
  });
});

describe('chart with a screen reader', () => {
  test('the label summarizes the series', async () => {
    await openAnalytics();

    expect(getChart()).toHaveAccessibleName(
      'Chart of 3 views by day, from 8 Mar to 14 Mar. The busiest day was Sat 13 Mar, with 2 views.',
    );
  });

  test('decrement selects the previous day', async () => {
    await openAnalytics();

    await adjustChart('decrement');

    expect(getChart()).toHaveAccessibilityValue({ text: 'Fri 12 Mar: 0 views' });
  });

  test('increment stops at the last day', async () => {
    await openAnalytics();

    await adjustChart('increment');
    await adjustChart('increment');

    expect(getChart()).toHaveAccessibilityValue({ text: 'Sun 14 Mar: 1 view' });
  });
});

describe('switching', () => {
  test('the previous chart stays until the new range arrives', async () => {
    const { app } = await openAnalytics();
    const releaseResponses = app.delayResponses(ANALYTICS_REQUEST);

    await selectOption('1 year');
    expect(getChart()).toHaveAccessibleName(/3 views by day/);
    await releaseResponses();

    expect(getChart()).toHaveAccessibleName(/4 views by week/);
  });

  test('the previous total keeps the name of its own metric', async () => {
    const { app } = await openAnalytics();
    const releaseResponses = app.delayResponses(ANALYTICS_REQUEST);

    await selectOption('Link clicks');
    expect(screen.getByLabelText('Page views: 3')).toBeOnTheScreen();
    await releaseResponses();

    expect(screen.getByLabelText('Link clicks: 1')).toBeOnTheScreen();
  });

  test('the empty state does not stay for a range that is still loading', async () => {
    const { app } = await openAnalytics([{ daysAgo: 20 }]);
    app.delayResponses(ANALYTICS_REQUEST);

    await selectOption('30 days');

    expect(screen.queryByText('No visits in this range')).not.toBeOnTheScreen();
  });

  test('a failed switch replaces the chart with an error', async () => {
    const { app } = await openAnalytics();
    app.failRequests(ANALYTICS_REQUEST, 'ETIMEDOUT');

    await selectOption('30 days');

    expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();
  });

  test('Retry loads the range that failed', async () => {
    const { app } = await openAnalytics();
    const endFailure = app.failRequests(ANALYTICS_REQUEST, 'ETIMEDOUT');
    await selectOption('30 days');
    endFailure();

    await pressButton('Retry');

    expect(screen.getByLabelText('Page views: 4')).toBeOnTheScreen();
  });

  test('a cached range that fails to update states its time', async () => {
    const { app } = await openAnalytics();
    await selectOption('30 days');
    app.failRequests(ANALYTICS_REQUEST, 'ETIMEDOUT');

    await selectOption('7 days');

    expect(screen.getByLabelText('Page views: 3')).toBeOnTheScreen();
    expect(screen.getByText(/^As of 14 Mar, \d\d:\d\d$/)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('cached figures appear with their time after a restart', async () => {
    const { app, path } = await openAnalytics();
    await app.setSwitches({ isOffline: true });

    await app.restart(path);

    expect(screen.getByLabelText('Page views: 3')).toBeOnTheScreen();
    expect(screen.getByText(/^Showing what was saved at \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('an uncached range replaces the chart with the offline state', async () => {
    const { app } = await openAnalytics();
    await app.setSwitches({ isOffline: true });

    await selectOption('30 days');

    expect(screen.getByText(/isn't on your phone yet/)).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();
  });

  test('the selector returns from an uncached range to a cached one', async () => {
    const { app } = await openAnalytics();
    await app.setSwitches({ isOffline: true });
    await selectOption('30 days');

    await selectOption('7 days');

    expect(screen.getByLabelText('Page views: 3')).toBeOnTheScreen();
  });

  test('an uncached range loads after reconnecting', async () => {
    const { app } = await openAnalytics();
    await app.setSwitches({ isOffline: true });
    await selectOption('30 days');

    await app.setSwitches({ isOffline: false });

    expect(screen.getByLabelText('Page views: 4')).toBeOnTheScreen();
  });
});
