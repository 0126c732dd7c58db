import { createOwner, getDemoOwner } from '../support/accounts';
import { failRequests, getText, goOffline, openApp, stallRequests, test } from '../support/app';
import { captureScreen } from '../support/capture';

const ANALYTICS_URL = '**/api/v1/profiles/*/analytics?*';

const selectOption = (page, name) => page.getByRole('radio', { name }).click();

async function openDemoAnalytics(page) {
  const owner = await getDemoOwner();
  await openApp(page, owner, `${owner.profilePath}/analytics`);
  await page.getByRole('slider').waitFor();
}

/** Replaces the count of each bucket with `getCount(index)`, and the other `fields` as given. */
function stubCounts(page, getCount, fields = {}) {
  return page.route(ANALYTICS_URL, async (route) => {
    const analytics = await (await route.fetch()).json();
    const series = analytics.series.map(({ date }, index) => ({ date, count: getCount(index) }));
    const totalCount = series.reduce((sum, { count }) => sum + count, 0);
    const uniqueVisitorCount = Math.ceil(totalCount * 0.7);
    await route.fulfill({
      json: { ...analytics, series, totalCount, uniqueVisitorCount, ...fields },
    });
  });
}

test('analytics: no data', async ({ page }) => {
  const owner = await createOwner();
  await openApp(page, owner, `${owner.profilePath}/analytics`);
  await getText(page, 'No visits in this range').waitFor();
  await captureScreen(page, 'profiles-analytics/empty');
});

const countGetters = {
  'one-point': (index) => (index === 6 ? 1 : 0),
  'flat-line': () => 20,
  spike: (index) => (index === 0 ? 4870 : 12 + index),
};

for (const [name, getCount] of Object.entries(countGetters)) {
  test(`analytics: ${name}`, async ({ page }) => {
    await stubCounts(page, getCount);
    await openDemoAnalytics(page);
    await captureScreen(page, `profiles-analytics/${name}`);
  });
}

test('analytics: 90 days of clicks', async ({ page }) => {
  await openDemoAnalytics(page);
  await selectOption(page, '90 days');
  await selectOption(page, 'Link clicks');
  await page.getByRole('slider', { name: /clicks by day/ }).waitFor();
  await captureScreen(page, 'profiles-analytics/90-days-clicks');
});

test('analytics: a year', async ({ page }) => {
  await openDemoAnalytics(page);
  await selectOption(page, '1 year');
  await page.getByRole('slider', { name: /by week/ }).waitFor();
  await captureScreen(page, 'profiles-analytics/year');
});

test('analytics: seven-digit counts and the longest names', async ({ page }) => {
  await stubCounts(page, (index) => (index === 16 ? 1_234_567 : 90_000 + 2000 * index), {
    topCountries: [
      { name: 'United States', code: 'US', count: 5_204_118 },
      { name: 'South Georgia & South Sandwich Islands', code: 'GS', count: 1_030_442 },
      { name: 'Unknown', code: null, count: 1 },
    ],
    linkClicks: [
      {
        linkId: '1',
        title: 'Order a sourdough loaf, a box of buns or a cake for pick-up on Saturday morning',
        deleted: false,
        count: 2_400_310,
      },
      { linkId: '2', title: 'قائمة هذا الأسبوع', deleted: false, count: 1_100_000 },
      { linkId: '3', title: 'W'.repeat(80), deleted: true, count: 3 },
    ],
  });
  await openDemoAnalytics(page);
  await selectOption(page, '1 year');
  await page.getByRole('slider', { name: /by week/ }).waitFor();
  await captureScreen(page, 'profiles-analytics/seven-digits');

  await page.getByRole('link', { name: /DB-IP/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profiles-analytics/seven-digits-tables');
});

test('analytics: switching range', async ({ page }) => {
  await openDemoAnalytics(page);
  await stallRequests(page, ANALYTICS_URL);
  await selectOption(page, '30 days');
  await captureScreen(page, 'profiles-analytics/switching');

  await failRequests(page, ANALYTICS_URL);
  await selectOption(page, '90 days');
  await getText(page, "Couldn't load this").waitFor();
  await captureScreen(page, 'profiles-analytics/switch-failed');

  await selectOption(page, '7 days');
  await getText(page, "Couldn't update").waitFor();
  await captureScreen(page, 'profiles-analytics/update-failed');

  await goOffline(page);
  await selectOption(page, '1 year');
  await captureScreen(page, 'profiles-analytics/switch-offline');
});
