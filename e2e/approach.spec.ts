import { expect, test } from './fixtures';
import { centerOf } from './golfer';

const landingOf = (path) => Number(/L([\d.]+) [\d.]+$/.exec(path)![1]);

/** Opens the approach, and records every shape that the arc takes from then on. */
async function watchArc(golfer) {
  await golfer.open('Approach');
  const arc = golfer.view.getByTestId('arc');
  await expect(arc).toHaveAttribute('d', /^M/);
  const shapes = await arc.evaluateHandle((path) => {
    const seen = [path.getAttribute('d')];
    new MutationObserver(() => seen.push(path.getAttribute('d'))).observe(path, {
      attributes: true,
    });
    return seen;
  });
  return async () => [...new Set<string>(await shapes.jsonValue())];
}

/** Front 100 and pin 120 at 390 wide: 140 yd span 337 px, from 6 px in. */
const pixelsAt = (yards) => expect.closeTo(6 + (yards * 337) / 140, 0);

test.describe('the arc', () => {
  test.beforeEach(({ page }) => page.clock.install());

  test('passes through other shapes, can be interrupted, and ends on the right one', async ({
    golfer,
    page,
  }) => {
    const shapes = await watchArc(golfer);
    await page.clock.pauseAt(Date.now() + 60_000);
    await golfer.field('To front').fill('120');
    await page.clock.runFor(80);
    const outward = (await shapes()).map(landingOf);
    expect(outward.length).toBeGreaterThan(3);
    expect(outward).toEqual([...outward].sort((a, b) => a - b));
    expect(outward.at(-1)).toBeLessThan(6 + (122 * 337) / 140 - 1);

    await golfer.field('To front').fill('110');
    await page.clock.runFor(400);
    const all = await shapes();
    const turned = landingOf(all[outward.length]!);
    expect(turned).toBeLessThan(outward.at(-1)!);
    expect(outward.at(-1)! - turned).toBeLessThan(5);
    expect(landingOf(all.at(-1)!)).toEqual(pixelsAt(112));
    expect(all.at(-1)!.match(/[ML]/g)).toHaveLength(30);
  });

  test('jumps under Reduce Motion', async ({ golfer, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await golfer.relaunch();
    const shapes = await watchArc(golfer);
    await golfer.field('To front').fill('120');
    await page.clock.runFor(400);
    expect((await shapes()).map(landingOf)).toEqual([pixelsAt(108), pixelsAt(122)]);
  });
});

test('the flag follows the finger, and the front keeps its gap', async ({ golfer }) => {
  await golfer.open('Approach');
  await golfer.slide(await centerOf(golfer.view.getByTestId('flag')), { x: -96, y: 0 });
  await expect(golfer.field('To pin')).toHaveValue('80');
  await expect(golfer.field('To front')).toHaveValue('60');
});

for (const [width, height] of [
  [390, 520],
  [360, 430],
] as const) {
  test(`answer, arc and field stay in view when a keyboard leaves ${width}×${height}`, async ({
    golfer,
    page,
  }) => {
    await golfer.open('Approach');
    await golfer.field('Green slope').fill('2');
    await page.setViewportSize({ width, height });
    for (const part of [
      golfer.answer,
      golfer.view.getByTestId('arc'),
      golfer.field('Green slope'),
    ]) {
      await expect(part).toBeInViewport({ ratio: 0.95 });
    }
  });
}

test('at 360 wide, the link to the chip calculator leaves the picture where it was', async ({
  golfer,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await golfer.setUp();
  await golfer.open('Approach');
  const picture = golfer.view.getByRole('img', { name: /^The ball peaks/ });
  await expect(golfer.answer).toContainText('9i 94%');
  const before = await centerOf(picture);
  await golfer.type({ 'To front': 20, 'To pin': 30 });
  await expect(golfer.button('Try the chip calculator')).toBeInViewport({ ratio: 1 });
  expect((await centerOf(picture)).y).toBeCloseTo(before.y, 0);
});

test('a saved plan reopens as saved after its club is deleted, until the shot is edited', async ({
  golfer,
}) => {
  await golfer.setUp();
  await golfer.open('Approach');
  await golfer.save();
  await golfer.open('Calibration');
  await golfer.tap('Delete 9i');
  await golfer.finishSheet('Delete');

  await golfer.open('History');
  await golfer.rows.tap();
  await golfer.save('Only the note');
  await expect(golfer.answer).toContainText('9i 94%');
  await golfer.tap('Increase To pin');
  await expect(golfer.answer).toContainText('8i 87%');
});
