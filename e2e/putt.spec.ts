import { expect, test } from './fixtures';
import { centerOf } from './golfer';

for (const [width, height, lastWholeTile] of [
  [390, 844, '3 in'],
  [360, 640, '2 in'],
] as const) {
  test(`at ${width}×${height}, a single-break putt takes five touches, with no keyboard and no scrolling`, async ({
    golfer,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    const touch = async (locator) => {
      const { x, y } = await centerOf(locator);
      await page.touchscreen.tap(x, y);
    };
    await touch(golfer.button(/^Putt Calculator/));
    await expect(golfer.option('Steps', '5')).toBeInViewport();
    await golfer.slide(await centerOf(golfer.option('Steps', '6')), { x: -230, y: 0 });
    await expect(golfer.field('Steps')).toHaveValue('7');
    await touch(golfer.option('Slope', '2% Uphill'));
    await touch(golfer.option('Side to aim', /^Aim left/));
    await expect(golfer.option('Break', lastWholeTile)).toBeInViewport({ ratio: 1 });
    await touch(golfer.option('Break', lastWholeTile));

    await expect(golfer.answer).toContainText(`${lastWholeTile} left`);
    await expect(golfer.figure('Adjusted')).toContainText('24.4 ft');
    await expect(page.locator('input:focus')).toHaveCount(0);
  });
}

test('on a narrow phone, a long hint leaves its number on the label’s line', async ({
  golfer,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 1000 });
  await golfer.open('Putt');
  await golfer.setStimp(13);
  await golfer.type({ Break: 45 });
  const hint = await centerOf(golfer.view.getByText('45 in → 59 in at stimp 13'));
  expect((await centerOf(golfer.field('Break'))).y).toBeCloseTo(hint.y, 0);
});

test('a typed value between the tiles is kept, across tabs too', async ({ golfer }) => {
  await golfer.open('Putt');
  await golfer.type({ Break: 22.25, Steps: 31 });
  await golfer.open('Chip');
  await golfer.open('Putt');
  await expect(golfer.option('Steps', '31')).toBeInViewport();
  await expect(golfer.field('Break')).toHaveValue('22.25');
});

test('segments re-split by thumb, and Calculate waits for typed ones to total 100', async ({
  golfer,
}) => {
  await golfer.open('Putt');
  await golfer.tap('Add segment');
  await golfer.tap('Increase Segment 1 length');
  await expect(golfer.field('Segment 2 length')).toHaveValue('45');

  await golfer.type({ 'Segment 1 length': 25 });
  await expect(golfer.view).toContainText('Segments total 70%');
  await expect(golfer.button('Calculate')).toBeDisabled();
  await golfer.type({ 'Segment 2 length': 75 });
  await expect(golfer.button('Calculate')).toBeEnabled();

  await golfer.tap('Remove segment 1');
  await expect(golfer.field('Break')).toBeVisible();
  await expect(golfer.button('Calculate')).toBeEnabled();
});

test('Next putt clears the read and keeps today’s stimp', async ({ golfer }) => {
  await golfer.open('Putt');
  await golfer.setStimp(13);
  await golfer.type({ Break: 10 });
  await expect(golfer.view).toContainText('10 in → 13 in at stimp 13');
  await golfer.tap('Next putt');
  await expect(golfer.answer).toContainText('Straight');
  await expect(golfer.button('Stimp 13')).toBeVisible();
});

test('Adjust comes back to the same place, and Next putt to the top of a blank form', async ({
  golfer,
  page,
}) => {
  await golfer.open('Putt');
  await golfer.tap('Add segment');
  await golfer.type({ Steps: 31, 'Segment 2 break': 40 });
  await golfer.tap('Calculate');
  for (let stops = 0; stops < 20; stops++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('input:focus')).toHaveCount(0);
  }
  await golfer.tap('Adjust');
  await expect(golfer.field('Segment 2 break')).toBeInViewport();
  await expect(golfer.field('Steps')).not.toBeInViewport();

  await golfer.tap('Calculate');
  await golfer.tap('Next putt');
  for (const chosen of [golfer.option('Steps', '5'), golfer.option('Break', '0 in')]) {
    await expect(chosen).toBeChecked();
    await expect(chosen).toBeInViewport({ ratio: 1 });
  }
});

test('a double breaker is read by slope, overridden, and reopens as saved', async ({ golfer }) => {
  await golfer.open('Putt');
  await golfer.tap('Read by slope');
  await golfer.tap('Add segment');
  await golfer.choose('Segment 1 side to aim', /^Aim left/);
  await golfer.choose('Segment 1 side slope', '1%');
  await golfer.choose('Segment 2 side slope', '2%');
  await expect(golfer.field('Segment 2 break')).toHaveValue('9.1');
  await expect(golfer.answer).toContainText('4½ in right');

  await golfer.type({ Slope: -2 });
  await expect(golfer.field('Segment 2 break')).toHaveValue('12.6');
  await golfer.type({ 'Segment 1 break': 2 });
  await expect(golfer.answer).toContainText('11 in right');
  await golfer.tap('Calculate');
  await golfer.save();

  await golfer.relaunch();
  await golfer.open('Putt');
  await expect(golfer.field('Side slope')).toBeVisible();
  await golfer.open('History');
  await golfer.rows.tap();
  await expect(golfer.answer).toContainText('11 in right');
  await golfer.tap('Adjust');
  await expect(golfer.option('Segment 2 side slope', '2%')).toBeChecked();
  await expect(golfer.field('Segment 1 break')).toHaveValue('2');
});

test('a slope that cannot hold the ball shows no aim', async ({ golfer }) => {
  await golfer.open('Putt');
  await golfer.setStimp(14);
  await golfer.tap('Read by slope');
  await golfer.type({ 'Side slope': 6 });
  await expect(golfer.view).toContainText('the ball will not stop');
  await expect(golfer.answer).toHaveCount(0);
});

test('a double tap on Save makes one record', async ({ golfer }) => {
  await golfer.open('Putt');
  await golfer.tap('Calculate');
  await golfer.tap('Save');
  await golfer.button('Save').dblclick();
  await expect(golfer.button('Saved')).toBeDisabled();
  expect(await golfer.storedRows('puttReadings')).toHaveLength(1);
});

test('a double tap on Remove takes one segment', async ({ golfer }) => {
  await golfer.open('Putt');
  await golfer.tap('Add segment');
  await golfer.tap('Add segment');
  await golfer.doubleTap('Remove segment 1');
  await expect(golfer.field('Segment 2 length')).toHaveValue('50');
});
