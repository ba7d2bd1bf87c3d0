import { STAND_IN_ANSWER, standInCaddy } from '@/lib/caddy/stand-in';

import { expect, test } from './fixtures';
import { centerOf } from './golfer';

test('1. fresh install', async ({ golfer }) => {
  await golfer.tap('History');
  await expect(golfer.view).toContainText('No saved reads yet');
});

test('2. basic putt', async ({ golfer }) => {
  await golfer.tap(/^Putt Calculator/);
  await golfer.type({ Steps: 10, Break: 6 });
  await golfer.choose('Side to aim', /^Aim right/);
  await golfer.tap('Calculate');
  await expect(golfer.figure('Measured')).toContainText('30 ft');
  await expect(golfer.figure('Adjusted')).toContainText('30 ft');
  await expect(golfer.answer).toContainText('6 in right');
});

test('3. stroke length', async ({ golfer }) => {
  await golfer.open('Putt');
  await golfer.type({ Steps: 8 });
  await golfer.tap('Calibrate to get stroke length');
  await golfer.type({ 'Step length': 2.5 });
  await golfer.calibratePutter(8, 20);
  await golfer.tap('Back');
  await expect(golfer.figure('Adjusted')).toContainText('20 ft');
  await expect(golfer.figure('Stroke')).toContainText('8 in');
});

test('4. break segments', async ({ golfer }) => {
  await golfer.open('Putt');
  await golfer.tap('Add segment');
  await golfer.type({ 'Segment 2 break': 4 });
  await golfer.choose('Segment', /^Segment 1/);
  await golfer.type({ 'Segment 1 break': 4 });
  await expect(golfer.answer).toContainText('8 in right');
  await golfer.choose('Segment 1 side to aim', /^Aim left/);
  await expect(golfer.answer).toContainText('Straight');
});

test('5. handedness', async ({ golfer }) => {
  await golfer.open('Putt');
  await golfer.type({ Steps: 10, Break: 6 });
  await golfer.tap('Calculate');
  await expect(golfer.view.getByTestId('right-of-line')).toHaveText('High side Toe side');
  const figures = async () => (await golfer.view.innerText()).match(/[\d.½]+/g);
  const before = await figures();

  await golfer.open('Settings');
  await golfer.choose('Handedness', 'Left-handed');
  await golfer.open('Putt');
  await expect(golfer.view.getByTestId('right-of-line')).toHaveText('High side Heel side');
  await expect(golfer.view.getByTestId('left-of-line')).toHaveText('Low side Toe side');
  expect(await figures()).toEqual(before);
});

test('6. chip, and 7. chip slope', async ({ golfer }) => {
  await golfer.tap(/^Chip Calculator/);
  await golfer.type({ Carry: 5, Roll: 20 });
  await expect(golfer.answer).toContainText('8-ironBump and run · roll ratio 4');
  await golfer.type({ Slope: '−4' });
  await expect(golfer.answer).toContainText('PWStandard chip · roll ratio 2');
});

test('8. approach', async ({ golfer }) => {
  await golfer.tap(/^Approach Caddy/);
  await golfer.type({ 'To front': 100, 'To pin': 120 });
  await golfer.tap('Add club distances');
  await golfer.addClub('9i', 130);
  await golfer.addClub('PW', 115);
  await golfer.tap('Back');
  await expect(golfer.answer).toHaveText('PW 94%or 9i at 83%');
  await expect(golfer.view).toContainText('Carry 108 yd');
});

test('9. approach validation', async ({ golfer }) => {
  await golfer.open('Approach');
  await golfer.type({ 'To front': 100, 'To pin': 90 });
  await expect(golfer.view).toContainText('The pin cannot be nearer than the front');
  await expect(golfer.answer).toHaveCount(0);
  await expect(golfer.button('Save')).toBeDisabled();
});

test('10. AI offline', async ({ golfer, context }) => {
  await golfer.open('AI Caddy');
  await golfer.choose('Lie', 'Flyer');
  await golfer.type({ Distance: 135, Notes: 'Tree on the left' });
  await context.setOffline(true);
  await expect(golfer.button(/Needs internet/)).toBeDisabled();
  await expect(golfer.field('Notes')).toHaveValue('Tree on the left');
  await expect(golfer.option('Lie', 'Flyer')).toBeChecked();

  await context.setOffline(false);
  await expect(golfer.button('Ask')).toBeEnabled();
  await expect(golfer.field('Distance')).toHaveValue('135');
});

test('11. AI answer', async ({ golfer, page }) => {
  await page.route('**/caddy', async (route) =>
    route.fulfill({ json: await standInCaddy().ask(route.request().postDataJSON()) }),
  );
  await golfer.open('AI Caddy');
  await golfer.choose('Lie', 'Rough');
  await golfer.askFirstTime();
  await expect.poll(() => golfer.storedRows('aiConsults')).toMatchObject([{ status: 'answered' }]);

  await golfer.relaunch();
  await golfer.open('History');
  await golfer.rows.tap();
  for (const text of Object.values(STAND_IN_ANSWER)) await expect(golfer.view).toContainText(text!);
  await expect(golfer.view.getByRole('heading')).toContainText([
    'Setup',
    'Swing',
    'Club',
    'One mistake to avoid',
  ]);
});

test('12. edit and delete', async ({ golfer }) => {
  await golfer.open('Chip');
  await golfer.save('First thought');
  await golfer.open('History');
  await golfer.rows.tap();
  await golfer.save('Second thought');

  await golfer.relaunch();
  await golfer.open('History');
  await expect(golfer.rows).toHaveText([/Second thought/]);
  await golfer.slide(await centerOf(golfer.rows), { x: -140, y: 0 });
  await golfer.finishSheet('Delete');

  await golfer.relaunch();
  await golfer.open('History');
  await expect(golfer.view).toContainText('No saved reads yet');
});
