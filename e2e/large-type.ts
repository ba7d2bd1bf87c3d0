import type { Page } from '@playwright/test';

import { DISPLAY_TYPE } from '@/constants/theme';

/** Makes the page behave as a phone does with its text size set to `scale`. */
export async function enlargeType(page: Page, scale: number): Promise<void> {
  await page.route('**/_expo/static/js/**', async (route) => {
    const bundle = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: bundle.replaceAll('fontScale:1', `fontScale:${scale}`),
    });
  });
  await page.addInitScript(`{
    const grown = new WeakSet();
    new MutationObserver(() => {
      const fresh = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')]
        .filter((node) => !grown.has(node) && !node.closest('[role=tab]'))
        .map((node) => [node, ...['fontSize', 'lineHeight', 'fontFamily'].map((key) => getComputedStyle(node)[key])]);
      for (const [node, size, line, family] of fresh) {
        grown.add(node);
        if (/feather/i.test(family)) continue;
        const by = parseFloat(size) >= ${DISPLAY_TYPE.fromSize} ? ${Math.min(scale, DISPLAY_TYPE.maxScale)} : ${scale};
        node.style.fontSize = parseFloat(size) * by + 'px';
        node.style.lineHeight = parseFloat(line) * by + 'px';
      }
    }).observe(document, { childList: true, subtree: true });
  }`);
}
