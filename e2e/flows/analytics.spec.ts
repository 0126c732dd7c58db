import { devices } from '@playwright/test';
import { createOwner } from '../support/accounts';
import { expect, openApp, test } from '../support/app';

const openAnalytics = (page, owner) => openApp(page, owner, `${owner.profilePath}/analytics`);
const getChart = (page) => page.getByRole('slider');

async function visitUrls(browser, deviceName, urls) {
  const context = await browser.newContext({ userAgent: devices[deviceName].userAgent });
  const page = await context.newPage();
  for (const url of urls) await page.goto(url);
  await context.close();
}

test('acceptance check 9: two visits from one browser and one from another are 3 views by 2 visitors', async ({
  page,
  browser,
}) => {
  const owner = await createOwner();
  const { publicUrl } = owner.profile;
  await visitUrls(browser, 'iPhone 15', [publicUrl, publicUrl]);
  await visitUrls(browser, 'Desktop Firefox', [publicUrl]);

  await openAnalytics(page, owner);

  await expect(page.getByRole('radio', { name: '7 days' })).toBeChecked();
  await expect(page.getByRole('group', { name: 'Page views: 3' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Unique visitors: 2' })).toBeVisible();
});

test('a followed link keeps its click after it is deleted', async ({ page, browser }) => {
  const owner = await createOwner();
  const { data: link } = await owner.api.post(`${owner.profilePath}/links`, {
    title: 'Menu',
    url: owner.profile.publicUrl,
  });
  await visitUrls(browser, 'iPhone 15', [`${process.env.E2E_SITE_URL}/redirect/${link.id}`]);
  await owner.api.delete(`/links/${link.id}`);

  await openAnalytics(page, owner);

  await expect(page.getByRole('listitem', { name: 'Menu, Deleted, 1 click' })).toBeVisible();
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the chart labels a bucket with its local date', async ({ page, browser }) => {
      const owner = await createOwner();
      await visitUrls(browser, 'iPhone 15', [owner.profile.publicUrl]);
      const response = page.waitForResponse('**/api/v1/profiles/*/analytics?*');

      await openAnalytics(page, owner);

      const { series } = await (await response).json();
      const dayOfMonth = Number(series.find(({ count }) => count === 1).date.slice(-2));
      await expect(getChart(page)).toHaveAttribute(
        'aria-valuetext',
        new RegExp(` ${dayOfMonth} \\w+: 1 view$`),
      );
    });
  });
}

test.describe('touch input on the chart', () => {
  test.use({ hasTouch: true });

  const DRAG_STEP_COUNT = 10;

  /** The only view is today's, so the selection starts at index 6. Returns the plot's bounds. */
  async function openChart(page, browser) {
    const owner = await createOwner();
    await visitUrls(browser, 'iPhone 15', [owner.profile.publicUrl]);
    await openAnalytics(page, owner);
    await getChart(page).locator('svg').waitFor();
    return getChart(page).locator('svg').boundingBox();
  }

  async function dragFinger(page, start, distance) {
    const devTools = await page.context().newCDPSession(page);
    const dispatchTouch = (type, touchPoints) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await dispatchTouch('touchStart', [start]);
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      const progress = step / DRAG_STEP_COUNT;
      await dispatchTouch('touchMove', [
        { x: start.x + distance.x * progress, y: start.y + distance.y * progress },
      ]);
    }
    await dispatchTouch('touchEnd', []);
  }

  test('a tap selects the nearest day', async ({ page, browser }) => {
    const plot = await openChart(page, browser);

    await page.touchscreen.tap(plot.x + plot.width / 3, plot.y + 50);

    await expect(getChart(page)).toHaveAttribute('aria-valuenow', '2');
  });

  test('a horizontal drag selects the day under the finger', async ({ page, browser }) => {
    const plot = await openChart(page, browser);

    await dragFinger(page, { x: plot.x + 10, y: plot.y + 50 }, { x: plot.width / 2 - 10, y: 8 });

    await expect(getChart(page)).toHaveAttribute('aria-valuenow', '3');
  });

  test('a vertical drag scrolls the screen', async ({ page, browser }) => {
    const plot = await openChart(page, browser);

    await dragFinger(page, { x: plot.x + 100, y: plot.y + 150 }, { x: 0, y: -250 });

    await expect(page.getByRole('radio', { name: '7 days' })).not.toBeInViewport();
  });
});
