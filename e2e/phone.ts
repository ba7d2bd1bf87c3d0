import type { Page } from '@playwright/test';

/** Gives the page a phone's size, and the system's bars as safe-area insets. */
export async function emulatePhone(page: Page, width: number, height: number): Promise<void> {
  await page.setViewportSize({ width, height });
  const insets = height > 800 ? { top: 59, bottom: 34 } : { top: 24, bottom: 24 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
