import type { Page } from '@playwright/test';

const PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const MAX_FULL_HEIGHT = 3000;

/** Lets layout callbacks and color scheme listeners run, and React commit what they change. */
async function waitForRendering(page: Page) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 6; frameIndex++) await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  });
}

async function saveScreenshot(page: Page, fileName: string) {
  await waitForRendering(page);
  await page.screenshot({ path: `screenshots/${fileName}.png`, caret: 'initial' });
}

function measureScrollOverflow(page: Page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(
      0,
      ...scrollViews.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
}

/** Saves the current state in light and dark at both phone sizes, and unscrolled if it scrolls. */
export async function captureScreen(page: Page, name: string) {
  const devTools = await page.context().newCDPSession(page);
  for (const { width, height, insets } of [SMALL_PHONE, PHONE]) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await waitForRendering(page);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}.${colorScheme}-${width}`);
    }
  }

  await page.emulateMedia({ colorScheme: 'light' });
  const { width, height } = PHONE;
  const overflow = await measureScrollOverflow(page);
  if (overflow === 0) return;
  await page.setViewportSize({ width, height: Math.min(height + overflow, MAX_FULL_HEIGHT) });
  await saveScreenshot(page, `${name}.light-full`);
  await page.setViewportSize({ width, height });
}
