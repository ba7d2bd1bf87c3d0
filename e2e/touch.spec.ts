import { samplePages } from '@/test-support/samples';

import { expect, test } from './fixtures';
import { centerOf } from './golfer';
import { writeStore } from './store';

test('a touch on a History row presses nothing in the tool that opens under it', async ({
  golfer,
  page,
}) => {
  await writeStore(page, samplePages(40));
  const before = await golfer.storedRows('chipPlans');
  await golfer.open('History');
  await golfer.choose('Filter by tool', 'Chip');

  for (const [row, x, y] of [
    [1, 30, 20],
    [1, 170, 50],
    [1, 220, 35],
    [2, 90, 30],
    [2, 300, 60],
  ]) {
    await golfer.rows.filter({ hasText: `roll ${37 - 4 * row} yd` }).tap({ position: { x, y } });
    await golfer.save('Only the note');
    await golfer.tap('Back');
  }
  const shots = (rows) =>
    rows.map(({ note, updatedAt, ...shot }) => shot).sort((a, b) => a.id.localeCompare(b.id));
  expect(shots(await golfer.storedRows('chipPlans'))).toEqual(shots(before));
});

test('Back from a record finds History’s filter and place as they were', async ({
  golfer,
  page,
}) => {
  await writeStore(page, samplePages(120));
  await golfer.open('History');
  await golfer.choose('Filter by tool', 'Approach');
  for (let i = 0; i < 2; i++) await golfer.slide({ x: 150, y: 700 }, { x: 0, y: -500 });
  const row = golfer.rows.filter({ hasText: 'pin 141 yd' });
  const { y } = await centerOf(row);

  await row.tap();
  await golfer.tap('Back');
  await expect(golfer.option('Filter by tool', 'Approach')).toBeChecked();
  await expect.poll(async () => Math.abs((await centerOf(row)).y - y)).toBeLessThan(8);
});

test('a double tap on a sheet’s Save makes one record, and misses the tab bar', async ({
  golfer,
}) => {
  await golfer.open('Chip');
  await golfer.tap('Save');
  await golfer.doubleTap('Save');
  await expect(golfer.button('Saved')).toBeVisible();
  await expect(golfer.view.getByRole('heading', { level: 1 })).toHaveText('Chip');
  expect(await golfer.storedRows('chipPlans')).toHaveLength(1);
});

test('a double tap on Edit shot does not go on to New shot', async ({ golfer }) => {
  await golfer.open('AI Caddy');
  await golfer.type({ Distance: 90 });
  await golfer.askFirstTime();
  await expect(golfer.view).toContainText('Answered by');
  await golfer.doubleTap('Edit shot');
  await expect(golfer.field('Distance')).toHaveValue('90');
});

test('the toast covers neither the title nor a button', async ({ golfer, page }) => {
  await golfer.open('Chip');
  await golfer.save();
  const toast = await page.getByRole('status').boundingBox();
  expect(toast.y).toBeGreaterThan(200);
  expect(toast.y + toast.height).toBeLessThan((await golfer.button('Saved').boundingBox()).y);
});

test('a held stepper repeats, and letting go is not one more tap', async ({ golfer, page }) => {
  await golfer.open('Chip');
  const session = await page.context().newCDPSession(page);
  const touchPoints = [await centerOf(golfer.button('Increase Carry'))];
  await page.clock.pauseAt(Date.now() + 5000);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  for (const [ms, carry] of [
    [310, '6'],
    [70, '7'],
    [70, '8'],
  ] as const) {
    await page.clock.runFor(ms);
    await expect(golfer.field('Carry')).toHaveValue(carry);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.clock.runFor(1000);
  await expect(golfer.field('Carry')).toHaveValue('8');
});

test('a finger that slides off a button presses nothing, and a mouse presses once', async ({
  golfer,
}) => {
  await golfer.open('Chip');
  await golfer.button('Increase Carry').click();
  await golfer.slide(await centerOf(golfer.button('Next chip')), { x: 0, y: -80 });
  await expect(golfer.field('Carry')).toHaveValue('6');
});

test('the first frame after a touch holds every new figure', async ({ golfer, page }) => {
  await golfer.open('Putt');
  await golfer.choose('Read', 'By slope');
  await golfer.choose('Side slope', '2%');
  await golfer.tap('Add segment');
  await page.evaluate(`
    window.figures = () => [...document.querySelectorAll('[data-testid=answer], [data-testid^=figure]')].map((node) => node.textContent).join();
    addEventListener('touchend', () => requestAnimationFrame(() => (window.firstFrame = figures())), { once: true });`);
  const before = await page.evaluate('figures()');

  await golfer.choose('Steps', '6');
  await page.waitForTimeout(500);
  expect(await page.evaluate('firstFrame')).toBe(await page.evaluate('figures()'));
  expect(await page.evaluate('firstFrame')).not.toBe(before);
});

test('a button shows that it is pressed', async ({ golfer, page }) => {
  const session = await page.context().newCDPSession(page);
  const touchPoints = [await centerOf(golfer.button('History'))];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await expect(golfer.button('History')).toHaveCSS('opacity', '0.75');
});

test('a strip that changed out of sight comes back with its choice in view', async ({ golfer }) => {
  await golfer.open('Putt');
  await golfer.type({ Steps: 30 });
  await expect(golfer.option('Steps', '30')).toBeInViewport({ ratio: 1 });
  await golfer.open('Settings');
  await golfer.tap('Delete all data');
  await golfer.finishSheet('Delete');
  await golfer.open('Putt');
  await expect(golfer.option('Steps', '5')).toBeInViewport({ ratio: 1 });
});
