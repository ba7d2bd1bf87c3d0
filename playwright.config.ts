import { defineConfig } from '@playwright/test';

import { findBrowser } from './scripts/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    // A service worker would answer ahead of `page.route`. The installed app's tests allow it.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findBrowser() },
  },
});
