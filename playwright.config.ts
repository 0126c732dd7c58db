import { defineConfig, devices } from '@playwright/test';
import { findChromium } from './scripts/find-chromium.mts';

export default defineConfig({
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  webServer: {
    command: 'node server/dev/e2e-server.ts dev/dist',
    // The named groups become environment variables of the tests.
    wait: { stdout: /preview=(?<E2E_PREVIEW_URL>\S+) site=(?<E2E_SITE_URL>\S+)/ },
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
  use: {
    baseURL: process.env.E2E_PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
    // Headless Chromium's own user agent would count as a bot.
    userAgent: devices['Pixel 7'].userAgent,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'contract', testDir: 'e2e/contract' },
    { name: 'e2e', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
});
