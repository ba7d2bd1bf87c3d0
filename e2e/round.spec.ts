import { expect, test } from './fixtures';

test('a round of 18 holes keeps every shot, with one stimp set on the first green', async ({
  golfer,
}) => {
  test.slow();
  await golfer.setUp();
  await golfer.open('Putt');
  await golfer.setStimp(11.5);

  for (let hole = 1; hole <= 18; hole++) {
    await golfer.open('Approach');
    await golfer.type({
      'To pin': 80 + hole * 5,
      'To front': 70 + hole * 5,
      Elevation: `${hole % 2 ? '+' : '-'}4`,
    });
    await golfer.save(`Hole ${hole}`);

    if (hole % 3 === 0) {
      await golfer.open('Chip');
      await golfer.type({ Roll: hole });
      await golfer.save(`Hole ${hole}`);
    }

    await golfer.open('Putt');
    await golfer.type({ Steps: hole / 2, Break: hole });
    await golfer.tap('Calculate');
    await golfer.save(`Hole ${hole}`);
    await golfer.tap('Next putt');
  }

  await golfer.relaunch();
  for (const table of ['puttReadings', 'approachPlans']) {
    expect(await golfer.storedRows(table)).toMatchObject(Array(18).fill({ stimp: 11.5 }));
  }
  expect(await golfer.storedRows('chipPlans')).toHaveLength(6);
  await golfer.open('History');
  await expect(golfer.rows.first()).toContainText(/^Putt.*21 in right.*Hole 18$/);
});
