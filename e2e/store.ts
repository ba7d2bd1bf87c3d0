import type { Page } from '@playwright/test';

/** Every key and value in the app's storage. */
export function readStore(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => ({ ...localStorage }));
}

export function writeStore(page: Page, values: Record<string, string>): Promise<void> {
  return page.evaluate((pages) => void Object.assign(localStorage, pages), values);
}
