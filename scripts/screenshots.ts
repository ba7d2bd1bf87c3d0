import { readFileSync } from 'node:fs';

import type { Browser } from '@playwright/test';

import { colors } from '@/constants/theme';
import { Golfer } from '@/e2e/golfer';
import { enlargeType } from '@/e2e/large-type';
import { emulatePhone } from '@/e2e/phone';
import { tour, TOURS } from '@/e2e/tour/whole';

import { withBrowser } from './with-browser';

const FOLDER = 'dist/screenshots';
const PHONES = [
  { width: 390, height: 844, typeScale: 1 },
  { width: 360, height: 640, typeScale: 1 },
  { width: 320, height: 568, typeScale: 1 },
  { width: 320, height: 568, typeScale: 2 },
];
const IN_THE_README = ['putt', 'level', 'putt-measured-read', 'approach-uphill', 'caddy-answer'];
/** `npm run screenshots -- putt` takes one tour, on a phone that is already calibrated. */
const ONLY = TOURS[process.argv[2] ?? ''];
const GLIDE_AND_SCROLL_MS = 800;

/** Pictures every scene of the tour on each phone, and lays a few side by side for the README. */
async function takeScreenshots(browser: Browser, url: string): Promise<void> {
  await Promise.all(PHONES.map((phone) => pictureTour(browser, url, phone)));
  if (!ONLY) await layOut(browser);
}

async function pictureTour(
  browser: Browser,
  url: string,
  phone: (typeof PHONES)[number],
): Promise<void> {
  const { typeScale, ...viewport } = phone;
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    serviceWorkers: 'block',
  });
  await emulatePhone(page, viewport.width, viewport.height);
  if (typeScale > 1) await enlargeType(page, typeScale);
  const golfer = new Golfer(page);
  await golfer.launch(url);
  if (ONLY) await golfer.setUp();

  const folder = `${FOLDER}/${viewport.width}x${viewport.height}${typeScale > 1 ? '-large-type' : ''}`;
  await (ONLY ?? tour)(golfer, async (scene) => {
    await page.getByRole('status').getByText(/./).first().waitFor({ state: 'detached' });
    await page.waitForTimeout(GLIDE_AND_SCROLL_MS);
    await page.screenshot({ path: `${folder}/${scene}.png` });
  });
}

async function layOut(browser: Browser): Promise<void> {
  const images = IN_THE_README.map((scene) => {
    const png = readFileSync(`${FOLDER}/390x844/${scene}.png`, 'base64');
    return `<img src="data:image/png;base64,${png}" width="390" style="border-radius:24px">`;
  });
  const page = await browser.newPage();
  await page.setContent(
    `<main style="display:inline-flex;gap:20px;padding:20px;background:${colors.fringe}">${images.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: 'docs/screens.png' });
}

void withBrowser(takeScreenshots);
