import { expect, type Locator } from '@playwright/test';

/** Touches each control where it stands. One that would need scrolling to fails the test. */
export async function touchInTurn(...controls: Locator[]): Promise<void> {
  for (const control of controls) {
    await expect(control).toBeInViewport({ ratio: 0.99 });
    await control.tap();
  }
}
