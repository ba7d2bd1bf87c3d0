import { expect, test } from './fixtures';
import type { Golfer } from './golfer';
import { emulatePhone } from './phone';
import { emulateTilt, pickUp, zeroLevel, type Lay } from './tilt';

const PINS = [150, 90, 130, 70, 160, 110];

async function playApproach(golfer: Golfer, hole: number, unit: string) {
  await golfer.open('Approach');
  await golfer.tap('Next shot');
  await golfer.choose('To pin', `${PINS[hole % PINS.length]} ${unit}`);
  await golfer.tap(`${hole % 2 ? 'Increase' : 'Decrease'} Elevation`);
  await golfer.save();
  if (hole % 4 > 0) return;

  await golfer.tap(/Ask the AI caddy/);
  await golfer.choose('Lie', hole % 8 ? 'Rough' : 'Deep rough');
  await golfer.tap('Increase Wind speed');
  await golfer.tap('Rulebook');
  await expect(golfer.view.getByTestId('advice-mistake')).toBeInViewport();
}

async function playChip(golfer: Golfer) {
  await golfer.open('Chip');
  await golfer.tap('Increase Roll');
  await golfer.choose('Slope', '2% Uphill');
  await golfer.save();
}

async function playPutt(golfer: Golfer, hole: number, lay: Lay) {
  await golfer.open('Putt');
  await golfer.tap('Next putt');
  await golfer.choose('Steps', String(2 + (hole % 7)));
  await golfer.tap('Measure');
  await golfer.button('Cancel').waitFor();
  if (hole === 1) await zeroLevel(golfer, lay);
  await lay((hole % 5) - 2, hole % 2 ? 2 : -1);
  await golfer.page.locator('[aria-modal=true]').waitFor({ state: 'detached' });
  await pickUp(lay);
  await expect(golfer.option('Steps', String(2 + (hole % 7)))).toBeInViewport({ ratio: 1 });
  await golfer.tap('Calculate');
  await expect(golfer.answer).toContainText(hole % 2 ? 'right' : 'left');
  await golfer.save();
}

for (const [units, unit, width, height] of [
  ['Yards and feet', 'yd', 390, 844],
  ['Meters', 'm', 360, 640],
] as const) {
  test(`${units}: a new golfer plays 18 holes by touch alone, with a relaunch at the turn`, async ({
    golfer,
    page,
  }) => {
    test.setTimeout(600_000);
    await emulatePhone(page, width, height);
    await golfer.relaunch();
    const lay = await emulateTilt(page);
    await golfer.tap(/^Set your step length/);
    await golfer.choose('Units', units);
    for (const button of [/^Calibration/, 'Save putter', 'Use the starter bag'])
      await golfer.tap(button);
    await golfer.open('Putt');
    await golfer.tap('Stimp 10');
    await golfer.choose('Stimp', '11');
    await golfer.finishSheet('Done');

    for (let hole = 1; hole <= 18; hole++) {
      await playApproach(golfer, hole, unit);
      if (hole % 3 === 0) await playChip(golfer);
      await playPutt(golfer, hole, lay);
      if (hole === 9) await golfer.relaunch();
    }

    for (const table of ['puttReadings', 'approachPlans']) {
      expect(await golfer.storedRows(table)).toMatchObject(Array(18).fill({ stimp: 11 }));
    }
    expect(await golfer.storedRows('chipPlans')).toHaveLength(6);
    await golfer.open('History');
    await expect(golfer.rows.first()).toContainText(/^Putt.* left/);
  });
}
