import { AWKWARD_TEXT, samplePages } from '@/test-support/samples';

import { expect, test } from './fixtures';
import { Golfer } from './golfer';
import { writeStore } from './store';

const CALCULATORS = [
  { tool: 'Putt', table: 'puttReadings', field: 'Break' },
  { tool: 'Chip', table: 'chipPlans', field: 'Roll' },
  { tool: 'Approach', table: 'approachPlans', field: 'Elevation' },
  { tool: 'AI Caddy', table: 'aiConsults', field: 'Distance' },
] as const;

for (const { tool, table, field } of CALCULATORS) {
  for (const [units, otherUnits] of [
    ['Yards and feet', 'Meters'],
    ['Meters', 'Yards and feet'],
  ] as const) {
    test(`${tool} in ${units}: save, relaunch, reopen, edit, delete`, async ({ golfer }) => {
      const save = async (note) => {
        if (tool === 'AI Caddy') await golfer.type({ Notes: note });
        if (tool === 'Putt') await golfer.tap('Calculate');
        const isNewDraft = tool === 'AI Caddy' && note === AWKWARD_TEXT;
        await (isNewDraft ? golfer.tap('Save') : golfer.save(note));
        await expect
          .poll(async () => JSON.stringify(await golfer.storedRows(table)))
          .toContain(JSON.stringify(note));
      };
      const reopen = async () => {
        await golfer.relaunch();
        await golfer.open('History');
        await golfer.rows.tap();
        if (tool === 'Putt') await golfer.tap('Adjust');
        if (tool === 'AI Caddy') await golfer.tap('Edit shot');
      };

      await golfer.useUnits(units);
      await golfer.open(tool);
      await golfer.type({ [field]: 17 });
      await save(AWKWARD_TEXT);
      const [{ updatedAt, note, notes, ...saved }] = (await golfer.storedRows(table)) as [
        Record<string, unknown>,
      ];

      await golfer.useUnits(otherUnits);
      await golfer.open('History');
      await expect(golfer.rows).toContainText(AWKWARD_TEXT);
      await reopen();
      await save('Other units');
      expect(await golfer.storedRows(table)).toMatchObject([saved]);

      await golfer.useUnits(units);
      await reopen();
      await expect(golfer.field(field)).toHaveValue('17');
      await golfer.type({ [field]: 21 });
      await save('Edited');
      await reopen();
      await expect(golfer.field(field)).toHaveValue('21');
      expect(await golfer.storedRows(table)).toMatchObject([
        { id: saved.id, createdAt: saved.createdAt },
      ]);

      await golfer.open('History');
      await golfer.tap(/^Delete/);
      await golfer.finishSheet('Delete');
      expect(await golfer.storedRows(table)).toEqual([]);
      await golfer.open(tool);
      await expect(golfer.view).not.toContainText('Editing');
    });
  }
}

test('a reopened putt ignores a new step length and calibration', async ({ golfer }) => {
  await golfer.setUp();
  await golfer.open('Putt');
  await golfer.tap('Calculate');
  await golfer.save();
  await golfer.open('Calibration');
  await golfer.type({ 'Step length': 2 });
  await golfer.calibratePutter(12, 10);

  await golfer.open('History');
  await golfer.rows.tap();
  await expect(golfer.figure('Measured')).toContainText('15 ft');
  await expect(golfer.figure('Stroke')).toContainText('7 in');
});

test('two tabs keep each other’s saves, and see them', async ({ golfer, context, appUrl }) => {
  const other = new Golfer(await context.newPage());
  await other.launch(appUrl);
  for (const each of [golfer, other]) await each.open('Calibration');
  await golfer.addClub('First', 100);
  await other.addClub('Second', 90);
  await expect(golfer.button('Delete Second')).toBeVisible();
  expect(await golfer.storedRows('clubYardages')).toMatchObject([
    { name: 'First' },
    { name: 'Second' },
  ]);
});

test('Delete all data clears every key, the consent and the open forms', async ({ golfer }) => {
  await golfer.setUp();
  await golfer.type({ Backstroke: 30 });
  await golfer.open('AI Caddy');
  await golfer.askFirstTime();
  await golfer.open('Chip');
  await golfer.type({ Carry: 33 });
  await golfer.save();

  await golfer.open('Settings');
  await golfer.tap('Delete all data');
  await golfer.finishSheet('Delete');
  expect(await golfer.stored()).toEqual({});
  await golfer.open('Calibration');
  await expect(golfer.field('Backstroke')).toHaveValue('8');
  await golfer.open('Chip');
  await expect(golfer.field('Carry')).toHaveValue('5');
  await golfer.open('AI Caddy');
  await golfer.tap('Ask');
  await expect(golfer.view).toContainText('Before you ask');
});

test('a long History mounts a screenful of rows, also after it has been out of sight', async ({
  golfer,
  page,
}) => {
  await writeStore(page, samplePages(600));
  await golfer.open('History');
  await golfer.rows.first().waitFor();
  await golfer.open('Chip');
  await golfer.save('Newest');
  await golfer.open('History');
  await expect(golfer.rows.filter({ hasText: 'Newest' })).toBeInViewport();
  expect(await page.getByTestId('history-row').count()).toBeLessThan(40);
});

test('at 360 wide, every filter of History is in view', async ({ golfer, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await golfer.open('History');
  for (const filter of ['All', 'AI Caddy']) {
    await expect(golfer.option('Filter by tool', filter)).toBeInViewport({ ratio: 1 });
  }
});
