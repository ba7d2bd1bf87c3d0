import { expect, test } from './fixtures';

test('a full store refuses the save and keeps the form', async ({ golfer, page }) => {
  await page.evaluate(() => {
    for (let size = 4_000_000, n = 0; size >= 1; n++) {
      try {
        localStorage.setItem(`filler${n}`, 'x'.repeat(size));
      } catch {
        size = Math.floor(size / 2);
      }
    }
  });
  await golfer.open('Chip');
  await golfer.tap('Save');
  await golfer.type({ Note: 'Keep me' });
  await golfer.tap('Save');
  await expect(golfer.view).toContainText('Storage is full');
  await expect(golfer.field('Note')).toHaveValue('Keep me');

  await page.evaluate(() => localStorage.clear());
  await golfer.finishSheet('Save');
  expect(await golfer.storedRows('chipPlans')).toMatchObject([{ note: 'Keep me' }]);
});
