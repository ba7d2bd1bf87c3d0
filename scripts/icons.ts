import { chromium } from '@playwright/test';

import { colors } from '@/constants/theme';

import { findBrowser } from './browser';

/** A putt breaking into the cup, under its flag. */
const MARK = `
  <ellipse cx="58" cy="53" rx="11" ry="4.2" fill="${colors.fringe}"/>
  <path d="M58 53V17" stroke="${colors.page}" stroke-width="2.6" stroke-linecap="round"/>
  <path d="M58 16l20 7.5-20 7.5z" fill="${colors.page}" stroke="${colors.page}" stroke-width="2" stroke-linejoin="round"/>
  <path d="M33 68Q27 57 44 54" fill="none" stroke="${colors.fringe}" stroke-width="2.6" stroke-linecap="round" stroke-dasharray="0.1 5.2"/>
  <circle cx="39" cy="77" r="7" fill="${colors.page}"/>`;

const FULL = '0 0 100 100';
/** Android's adaptive icon and the splash screen crop to a circle, so the mark sits well inside. */
const INSET = '-27 -31 160 160';
/** A maskable icon keeps more: the middle 80%. */
const MASKABLE = '-10 -13 125 125';

const PICTURES = {
  'assets/icon.png': { size: 1024, viewBox: FULL, background: colors.pine },
  'assets/mark.png': { size: 1024, viewBox: INSET, background: 'none' },
  'public/icon-192.png': { size: 192, viewBox: FULL, background: colors.pine },
  'public/icon-512.png': { size: 512, viewBox: FULL, background: colors.pine },
  'public/icon-maskable.png': { size: 512, viewBox: MASKABLE, background: colors.pine },
};

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findBrowser() });
  const page = await browser.newPage();
  for (const [path, { size, viewBox, background }] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0;background:${background}"><svg viewBox="${viewBox}" style="display:block">${MARK}</svg>`,
    );
    await page.screenshot({ path, omitBackground: background === 'none' });
  }
  await browser.close();
}

void drawIcons();
