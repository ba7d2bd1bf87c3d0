import { AxeBuilder } from '@axe-core/playwright';

import { tour } from '@/e2e/tour/whole';

import { expect, test } from './fixtures';
import { enlargeType } from './large-type';

test.describe.configure({ timeout: 300_000 });

/** Runs in the page: controls under 44 pt, and text that is cut off or runs off the screen. */
function findLayoutFaults(view: Element) {
  const faults: string[] = [];
  const strips = [...view.querySelectorAll('div')].filter(
    (node) => getComputedStyle(node).overflowX === 'auto',
  );
  for (const node of view.querySelectorAll<HTMLElement>('*')) {
    const { width, height, left, right } = node.getBoundingClientRect();
    if (width === 0 || node.closest('svg') || /feather/.test(node.style.fontFamily)) continue;
    const name = node.ariaLabel ?? node.textContent;
    if (node.matches('input, textarea, [role=button], [role=radio], [role=switch]')) {
      if (Math.min(node.offsetWidth, node.offsetHeight) < 44) faults.push(`small: ${name}`);
    }
    if (!node.matches('[dir=auto]') || height === 0) continue;
    const tile = node.closest('[role=radio]')?.getBoundingClientRect();
    const isInStrip = strips.some((strip) => strip.contains(node));
    const isOutside = tile
      ? left < tile.left || right > tile.right
      : !isInStrip && (left < 0 || right > innerWidth);
    if (isOutside || node.scrollWidth > node.clientWidth + 1) faults.push(`clipped: ${name}`);
  }
  return faults;
}

test('no screen or sheet has an axe violation, and nothing is requested but the app and /caddy', async ({
  golfer,
  page,
  appUrl,
}) => {
  const requests = new Set<string>();
  page.on('request', (request) =>
    requests.add(`${request.method()} ${request.url().replace(appUrl, '')}`),
  );
  await golfer.relaunch();

  await tour(golfer, async (scene) => {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    expect
      .soft(
        violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 160)}`),
        scene,
      )
      .toEqual([]);
  });

  const ownFile =
    /^GET \/(|favicon\.ico|manifest\.json|icon-\w+\.png|_expo\/static\/[^?]+|assets\/[^?]+)$/;
  expect([...requests].filter((request) => !ownFile.test(request))).toEqual(['POST /caddy']);
});

for (const scale of [1, 2]) {
  test(`at 320×568 with type at ${scale * 100}%, targets are 44 pt and nothing clips`, async ({
    golfer,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await enlargeType(page, scale);
    await golfer.relaunch();
    await expect(golfer.button('History').getByText('History')).toHaveCSS(
      'font-size',
      `${18 * scale}px`,
    );

    await tour(golfer, async (scene) => {
      await expect
        .configure({ soft: true, timeout: 3000 })
        .poll(() => golfer.view.evaluate(findLayoutFaults), scene)
        .toEqual([]);
    });
  });
}

test('a putt is read, saved, reopened and deleted by keyboard alone', async ({ golfer, page }) => {
  const reach = async (target) => {
    await target.waitFor();
    for (
      let i = 0;
      i < 60 && !(await target.evaluate((node) => node === document.activeElement));
      i++
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  };
  const press = (target) => reach(target).then(() => page.keyboard.press('Enter'));
  const enter = async (label, text) => {
    await reach(golfer.field(label));
    await page.keyboard.press('ControlOrMeta+A');
    await page.keyboard.type(text);
  };

  await press(golfer.button(/^Putt Calculator/));
  await enter('Steps', '10');
  await press(golfer.option('Side to aim', /^Aim left/));
  await enter('Break', '12');
  await press(golfer.button('Calculate'));
  await press(golfer.button('Save'));
  await enter('Note', 'By keyboard');
  await press(golfer.button('Save'));
  await press(page.getByRole('tab', { name: 'Home' }));
  await press(golfer.button('History'));
  await press(golfer.rows);
  await expect(golfer.answer).toContainText('12 in left');

  await press(page.getByRole('tab', { name: 'Home' }));
  await press(golfer.button('History'));
  await press(golfer.button(/^Delete Putt/));
  await press(golfer.button('Delete'));
  await expect(golfer.view).toContainText('No saved reads yet');
});
