import { expect, test } from './fixtures';
import { centerOf, type Golfer } from './golfer';
import { emulatePhone } from './phone';
import { touchInTurn } from './touches';

/** How far anything on the screen can be scrolled up or down. */
const scrollRoom = (golfer: Golfer) =>
  golfer.view.evaluate((view) =>
    Math.max(
      ...[...view.querySelectorAll('*')]
        .filter((node) => /auto|scroll/.test(getComputedStyle(node).overflowY))
        .map((node) => node.scrollHeight - node.clientHeight),
    ),
  );

for (const [width, height] of [
  [390, 844],
  [360, 640],
] as const) {
  test(`inside the bars at ${width}×${height}, a single-break putt takes five touches, with no keyboard and no scrolling`, async ({
    golfer,
    page,
  }) => {
    await emulatePhone(page, width, height);
    await touchInTurn(golfer.button(/^Putt Calculator/));
    await golfer.option('Steps', '6').tap({ trial: true });
    await golfer.slide(await centerOf(golfer.option('Steps', '6')), { x: -218, y: 0 });
    await expect(golfer.field('Steps')).toHaveValue('7');
    await touchInTurn(
      golfer.option('Slope', '2% Uphill'),
      golfer.option('Side to aim', /^Aim left/),
      golfer.option('Break', '4 in'),
    );

    await expect(golfer.answer).toContainText('4 in left');
    await expect(golfer.figure('Adjusted')).toContainText('24.4 ft');
    await expect(page.locator('input:focus')).toHaveCount(0);
    expect(await scrollRoom(golfer)).toBe(0);

    await touchInTurn(golfer.option('Read', 'By slope'), golfer.option('Side slope', '2%'));
    await expect(golfer.figure('Pace')).toBeVisible();
    expect(await scrollRoom(golfer)).toBe(0);
  });
}

test('inside the bars at 390×844, a double breaker takes eight touches, and a triple needs no scrolling', async ({
  golfer,
  page,
}) => {
  await emulatePhone(page, 390, 844);
  await touchInTurn(
    golfer.button(/^Putt Calculator/),
    golfer.option('Read', 'By slope'),
    golfer.option('Steps', '6'),
    golfer.option('Slope', '1% Uphill'),
    golfer.option('Side slope', '1%'),
    golfer.button('Add segment'),
    golfer.option('Segment 2 side to aim', /^Aim left/),
    golfer.option('Segment 2 side slope', '2%'),
  );
  await expect(golfer.option('Segment 2 slope', '1% Uphill')).toBeChecked();
  await expect(
    golfer.view.getByRole('img', { name: /curves left, then curves right. Aim: .* left/ }),
  ).toBeVisible();

  await touchInTurn(golfer.button('Add segment'), golfer.option('Segment 3 side slope', '2%'));
  expect(await scrollRoom(golfer)).toBe(0);
  const markY = async () => (await centerOf(golfer.view.getByTestId('marked-segment'))).y;
  const atCup = await markY();
  await touchInTurn(golfer.option('Segment', /^Segment 1/), golfer.option('Read', 'By break'));
  await expect(golfer.field('Segment 1 break')).toBeVisible();
  expect(await markY()).toBeGreaterThan(atCup + 60);
  expect(await scrollRoom(golfer)).toBe(0);
});

test('a strip that starts at zero slides up from there, and all the way back', async ({
  golfer,
}) => {
  await golfer.open('Putt');
  const from = await centerOf(golfer.option('Break', '4 in'));
  await golfer.slide(from, { x: -218, y: 0 });
  await expect(golfer.field('Break')).toHaveValue('6');
  await golfer.slide({ ...from, x: 130 }, { x: 240, y: 0 });
  await expect(golfer.field('Break')).toHaveValue('0');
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
  await golfer.tap('Increase Segment 2 length');
  await golfer.choose('Segment', /^Segment 1/);
  await expect(golfer.field('Segment 1 length')).toHaveValue('45');

  await golfer.type({ 'Segment 1 length': 25 });
  await expect(golfer.view).toContainText('Segments total 80%');
  await expect(golfer.button('Calculate')).toBeDisabled();
  await golfer.choose('Segment', /^Segment 2/);
  await golfer.type({ 'Segment 2 length': 75 });
  await expect(golfer.button('Calculate')).toBeEnabled();

  await golfer.tap('Remove segment 2');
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
  await emulatePhone(page, 320, 568);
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
  await expect(golfer.option('Break', '0 in')).toBeChecked();
  await expect(golfer.option('Steps', '5')).toBeChecked();
  await expect(golfer.option('Steps', '5')).toBeInViewport({ ratio: 1 });
});

test('a double breaker by slope has one line, carries its aim to the read by break, and reopens as saved', async ({
  golfer,
}) => {
  await golfer.open('Putt');
  await golfer.choose('Read', 'By slope');
  await golfer.type({ Steps: 6, 'Side slope': 2 });
  await golfer.tap('Add segment');
  await golfer.choose('Segment 2 side to aim', /^Aim left/);
  await golfer.type({ 'Segment 2 side slope': 4 });
  await expect(golfer.answer).toContainText('9½ in left');

  await golfer.choose('Read', 'By break');
  await expect(golfer.answer).toContainText('9½ in left');
  await golfer.type({ 'Segment 2 break': 12 });
  await expect(golfer.answer).toContainText('12 in left');
  await golfer.choose('Read', 'By slope');
  await golfer.tap('Calculate');
  await expect(golfer.view.getByText(/of the cup/)).toHaveText('1 finger, left of the cup');
  await golfer.save();

  await golfer.relaunch();
  await golfer.open('Putt');
  await expect(golfer.field('Side slope')).toBeVisible();
  await golfer.open('History');
  await golfer.rows.tap();
  await expect(golfer.answer).toContainText('9½ in left');
  await golfer.tap('Adjust');
  await expect(golfer.option('Segment 1 side slope', '2%')).toBeChecked();
  await expect(golfer.option('Segment', 'Segment 2 · 4% left')).toBeVisible();
});

test('the ball rolls into the cup, again on a tap, and not at all under Reduce Motion', async ({
  golfer,
  page,
}) => {
  const ball = golfer.view.getByTestId('rolling-ball');
  await golfer.open('Putt');
  await golfer.tap('Calculate');
  await expect(ball).toBeVisible();
  await expect(ball).toBeHidden();
  await golfer.tap('Roll the ball again');
  await expect(ball).toBeVisible();

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await golfer.relaunch();
  await golfer.open('Putt');
  await golfer.tap('Calculate');
  await expect(golfer.view).toContainText('Aim here');
  await expect(ball).toHaveCount(0);
});

test('a slope that cannot hold the ball shows no aim', async ({ golfer }) => {
  await golfer.open('Putt');
  await golfer.setStimp(14);
  await golfer.choose('Read', 'By slope');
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
  await golfer.doubleTap('Remove segment 3');
  await expect(golfer.field('Segment 2 length')).toHaveValue('50');
});
