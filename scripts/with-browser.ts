import { chromium, type Browser } from '@playwright/test';

import { findBrowser } from './browser';
import { serveBuild } from './serve-build';

/** Runs `work` with a browser and the address of the built app, and then closes both. */
export async function withBrowser(
  work: (browser: Browser, url: string) => Promise<void>,
): Promise<void> {
  const server = await serveBuild();
  const browser = await chromium.launch({ executablePath: findBrowser() });
  try {
    await work(browser, server.url);
  } finally {
    await browser.close();
    server.stop();
  }
}
