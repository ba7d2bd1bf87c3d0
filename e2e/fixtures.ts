import { test as base, expect } from '@playwright/test';

import { serveBuild } from '@/scripts/serve-build';

import { Golfer } from './golfer';

/** `golfer` is at Home on a fresh install of the built app. Any page error fails the test. */
export const test = base.extend<{ golfer: Golfer }, { appUrl: string }>({
  appUrl: [
    async ({}, use) => {
      const server = await serveBuild({ CADDY_RATE_PER_MINUTE: '1000' });
      await use(server.url);
      server.stop();
    },
    { scope: 'worker' },
  ],
  async golfer({ page, appUrl }, use) {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    const golfer = new Golfer(page);
    await golfer.launch(appUrl);
    await use(golfer);
    expect(errors).toEqual([]);
  },
});

export { expect };
