import { expect, test } from './fixtures';
import { centerOf } from './golfer';
import { emulatePhone } from './phone';

const landingOf = (path) => Number(/L([\d.]+) [\d.]+$/.exec(path)![1]);

const ruler = (golfer, name) => golfer.view.getByRole('radiogroup', { name });

async function rulerEnd(golfer, name) {
  const { x, y } = await centerOf(ruler(golfer, name));
  return { x: x + 100, y };
}

/** One touch, which moves as a golfer's does: until the needle is on the figure. */
async function slideTo(golfer, name, yards) {
  const finger = await rulerEnd(golfer, name);
  const session = await golfer.page.context().newCDPSession(golfer.page);
  const touch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const pixelsToGo = async () =>
    yards * 6 - (await ruler(golfer, name).evaluate((node) => node.scrollLeft));

  await touch('touchStart', [finger]);
  for (let left = await pixelsToGo(); Math.abs(left) > 1; left = await pixelsToGo()) {
    finger.x -= Math.trunc(left / 2);
    await touch('touchMove', [finger]);
    await golfer.page.waitForTimeout(150);
  }
  await touch('touchEnd', []);
}

/** Opens the approach, and records every shape that the arc takes from then on. */
async function watchArc(golfer) {
  await golfer.open('Approach');
  await golfer.type({ 'To pin': 120 });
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

test('the flag follows the finger and stays where it is left, and the front keeps its gap', async ({
  golfer,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await golfer.relaunch();
  await golfer.open('Approach');
  const flag = golfer.view.getByTestId('flag');
  const flagX = async () => Number(/M([\d.]+) [\d.]+v/.exec(await flag.getAttribute('d'))[1]);
  await expect(flag).toHaveAttribute('d', /v/);
  const start = await flagX();

  await golfer.slide(await centerOf(flag), { x: -30, y: -80 });
  await expect(golfer.field('To pin')).toHaveValue('120');

  await golfer.slide(await centerOf(flag), { x: -96, y: 0 });
  await expect(golfer.field('To pin')).toHaveValue('80');
  await expect(golfer.field('To front')).toHaveValue('60');
  expect(await flagX()).toBeCloseTo(start - 96, 0);
});

test('an ordinary approach takes four touches from Home, with no keyboard or scrolling', async ({
  golfer,
  page,
}) => {
  await emulatePhone(page, 360, 640);
  await golfer.setUp();
  await golfer.open('Home');

  await golfer.tap(/^Approach Caddy/);
  await slideTo(golfer, 'To pin', 147);
  await expect(golfer.field('To front')).toHaveValue('127');
  await expect(ruler(golfer, 'To front')).toHaveJSProperty('scrollLeft', 127 * 6);
  await slideTo(golfer, 'To front', 132);
  await expect(golfer.button('Increase Elevation')).toBeInViewport({ ratio: 1 });
  await golfer.tap('Increase Elevation');

  await expect(golfer.field('To pin')).toHaveValue('147');
  await expect(golfer.field('To front')).toHaveValue('132');
  await expect(golfer.answer).toContainText('7i 100%');
});

test('one fling takes the pin from 60 to 200', async ({ golfer, page }) => {
  await golfer.open('Approach');
  await golfer.type({ 'To pin': 60 });
  await expect(ruler(golfer, 'To pin')).toHaveJSProperty('scrollLeft', 60 * 6);

  // 200 px in a tenth of a second. The times are stated, so that a busy machine does not slow it.
  const { x, y } = await rulerEnd(golfer, 'To pin');
  const session = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  const touch = (type, step, touchPoints = [{ x: x - step * 20, y }]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: start + step / 100 });
  await touch('touchStart', 0);
  for (let step = 1; step <= 10; step++) await touch('touchMove', step);
  await touch('touchEnd', 10, []);
  await expect
    .poll(async () => Number(await golfer.field('To pin').inputValue()))
    .toBeGreaterThanOrEqual(200);
});

test('the front set first shows no error, and a pin set nearer than it does', async ({
  golfer,
}) => {
  await golfer.open('Approach');
  await golfer.type({ 'To front': 160 });
  await expect(golfer.field('To pin')).toHaveValue('180');

  for (const shot of [
    { 'To front': 100, 'To pin': 90 },
    { 'To pin': 90, 'To front': 100 },
  ]) {
    await golfer.tap('Next shot');
    await expect(golfer.answer).toBeVisible();
    await golfer.type(shot);
    await expect(golfer.view).toContainText('The pin cannot be nearer than the front');
  }
});

for (const [width, height] of [
  [360, 640],
  [320, 568],
] as const) {
  test(`at ${width}×${height} the arc and its figures are in view, and no answer moves the rulers`, async ({
    golfer,
    page,
  }) => {
    await emulatePhone(page, width, height);
    await golfer.setUp();
    await golfer.addClub('Callaway Apex Pro 7-iron', 140);
    await golfer.open('Approach');
    const place = await centerOf(ruler(golfer, 'To pin'));

    for (const [pin, front, slope, club] of [
      [150, 136, -6, 'Callaway Apex Pro 7-iron 99%'],
      [150, 130, 0, 'or Callaway'],
      [400, 380, 0, 'Out of range'],
      [250, 215, 0, 'Out of range'],
      [20, 5, 0, 'LW'],
    ]) {
      await golfer.type({ 'Green slope': slope, 'To front': front, 'To pin': pin });
      await expect(golfer.answer).toContainText(club);
      await golfer.field('To pin').evaluate((node) => node.scrollIntoView({ block: 'end' }));
      expect(await centerOf(ruler(golfer, 'To pin'))).toEqual(place);
      for (const part of [
        golfer.view.getByRole('img', { name: /^The ball/ }),
        golfer.figure('Land it at'),
        golfer.field('To front'),
      ]) {
        await expect(part).toBeInViewport({ ratio: 1 });
      }
    }
  });
}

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
  const picture = golfer.view.getByRole('img', { name: /^The ball lands/ });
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
  await golfer.type({ 'To pin': 121 });
  await expect(golfer.answer).toContainText('8i 87%');
});
