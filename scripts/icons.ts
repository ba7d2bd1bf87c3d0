import { chromium } from '@playwright/test';

import { colors } from '@/constants/theme';

import { findBrowser } from './browser';

const SIZE = 1024;

/** A putt breaking into the cup, under its flag. */
const MARK = `
  <ellipse cx="58" cy="53" rx="11" ry="4.2" fill="${colors.fringe}"/>
  <path d="M58 53V17" stroke="${colors.page}" stroke-width="2.6" stroke-linecap="round"/>
  <path d="M58 16l20 7.5-20 7.5z" fill="${colors.page}" stroke="${colors.page}" stroke-width="2" stroke-linejoin="round"/>
  <path d="M33 68Q27 57 44 54" fill="none" stroke="${colors.fringe}" stroke-width="2.6" stroke-linecap="round" stroke-dasharray="0.1 5.2"/>
  <circle cx="39" cy="77" r="7" fill="${colors.page}"/>`;

const PICTURES = {
  'assets/icon.png': { viewBox: '0 0 100 100', background: colors.pine },
  // Android's adaptive icon and the splash screen crop to a circle, so the mark sits well inside.
  'assets/mark.png': { viewBox: '-27 -31 160 160', background: 'none' },
};

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findBrowser() });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [path, { viewBox, background }] of Object.entries(PICTURES)) {
    await page.setContent(
      `<body style="margin:0;background:${background}"><svg viewBox="${viewBox}" style="display:block">${MARK}</svg>`,
    );
    await page.screenshot({ path, omitBackground: background === 'none' });
  }
  await browser.close();
}

void drawIcons();
