import { expect, test } from './fixtures';
import type { Golfer } from './golfer';

const SCREENS: Record<string, (golfer: Golfer) => Promise<unknown>> = {
  Putt: (golfer) => golfer.open('Putt'),
  'Putt by slope': async (golfer) => {
    await golfer.open('Putt');
    await golfer.choose('Read', 'By slope');
    await golfer.tap('Add segment');
  },
  Stimp: (golfer) => golfer.open('Putt').then(() => golfer.tap(/^Stimp/)),
  Chip: (golfer) => golfer.open('Chip'),
  Approach: (golfer) => golfer.open('Approach'),
  'AI Caddy': (golfer) => golfer.open('AI Caddy'),
  Settings: (golfer) => golfer.open('Settings'),
  Calibration: (golfer) => golfer.open('Calibration'),
  Club: (golfer) => golfer.open('Calibration').then(() => golfer.tap('Add a club')),
};

for (const [name, open] of Object.entries(SCREENS)) {
  test(`${name}: every number takes the forms that people type, and refuses the rest`, async ({
    golfer,
  }) => {
    await open(golfer);
    const fields = await golfer.view.locator('input[inputmode=decimal]').all();
    expect(fields.length).toBeGreaterThan(0);

    for (const field of fields) {
      const n = /stimp/i.test((await field.getAttribute('aria-label'))!) ? 9 : 2;
      const enter = (text) => field.fill(text).then(() => field.blur());
      for (const bad of ['', '2.5.1', '12abc', '1e3', '1,000', '999']) {
        await enter(bad);
        await expect(
          golfer.view
            .getByRole('alert')
            .filter({ hasText: /^Enter .*\d|^Enter a number|thousands/ }),
        ).toHaveCount(1);
        await expect(field).toHaveValue(bad);
        await expect(golfer.answer).toHaveCount(0);
      }
      for (const good of [`${n}.0`, `${n},0`, ` ${n} `, `+${n}`]) {
        await enter(good);
        await expect(field).toHaveValue(String(n));
      }
    }
  });
}

test('a setting typed past its range is left as it was', async ({ golfer }) => {
  await golfer.open('Calibration');
  await golfer.field('Step length').fill('');
  await golfer.field('Step length').pressSequentially('45');
  await golfer.field('Step length').blur();
  await expect(golfer.view).toContainText('Enter 1.5 to 4 ft');
  await expect.poll(() => golfer.storedRows('settings')).toMatchObject([{ stepLengthFt: 3 }]);
});

test('a club’s name stays text, and an overlong note is flagged but not cut', async ({
  golfer,
}) => {
  const name = '<i>八番</i> 🏌️';
  await golfer.open('Calibration');
  await golfer.addClub(name, 125, '8');
  await golfer.open('Chip');
  await golfer.type({ Carry: 5, Roll: 20 });
  await expect(golfer.answer).toContainText(name);

  await golfer.tap('Save');
  await golfer.type({ Note: '😀'.repeat(501) });
  await expect(golfer.view).toContainText('Shorten this by 1 character');
  await expect(golfer.button('Save')).toBeDisabled();
});
