import { existsSync } from 'node:fs';
import path from 'node:path';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { createUniqueIpAddress, type TestSession } from './accounts';

const previewDirectory = path.join(__dirname, '../../dev/dist');

/** Playwright's `test`, with its own IP address and a failure on any uncaught page error. */
export const test = baseTest.extend({
  extraHTTPHeaders: async ({ extraHTTPHeaders }, provideValue) => {
    await provideValue({ ...extraHTTPHeaders, 'X-Forwarded-For': createUniqueIpAddress() });
  },
  page: async ({ page }, provideValue) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provideValue(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

/** Starts the app signed in as `session`, at `route`. */
export async function openApp(page: Page, { token, accountId, email }: TestSession, route = '/') {
  await page.goto(`/test/mails/${email}`);
  await page.evaluate((session) => localStorage.setItem('session', JSON.stringify(session)), {
    token,
    accountId,
    email,
  });
  await page.goto(route);
}

/** Airplane mode. The bundle is then served from disk, as an installed app's is, so reload works. */
export async function goOffline(page: Page) {
  await page.context().route(
    (url) => url.origin === process.env.E2E_PREVIEW_URL && !url.pathname.startsWith('/api/'),
    (route) => {
      const filePath = path.join(previewDirectory, new URL(route.request().url()).pathname);
      const isAsset = path.extname(filePath) !== '' && existsSync(filePath);
      return route.fulfill({
        path: isAsset ? filePath : path.join(previewDirectory, 'index.html'),
      });
    },
  );
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
}

export async function waitForCachedText(page: Page, text: string) {
  await page.waitForFunction(
    (expected) => localStorage.getItem('queryCache')?.includes(expected),
    text,
  );
}

/** Answers the API requests that match `urlPattern` with 503. */
export async function failRequests(page: Page, urlPattern = '**/api/v1/**') {
  await page.route(urlPattern, (route) =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable' } }),
  );
}

/** Leaves the API requests that match `urlPattern` unanswered. */
export async function stallRequests(page: Page, urlPattern = '**/api/v1/**') {
  await page.route(urlPattern, () => {});
}

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const getField = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });
/** Screens beneath the current one stay in the DOM, hidden. */
export const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });
