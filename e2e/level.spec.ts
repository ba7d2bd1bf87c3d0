import { expect, test } from './fixtures';
import { emulatePhone } from './phone';
import { emulateTilt, pickUp, zeroLevel } from './tilt';
import { touchInTurn } from './touches';

// A browser rounds its angles to 0.17%.
const about = (percent: number) => expect.closeTo(percent, 0.3);

test('from zeroing to a saved putt, up and down, left and right, each in three touches', async ({
  golfer,
  page,
}) => {
  await emulatePhone(page, 360, 640);
  const lay = await emulateTilt(page);
  await golfer.open('Putt');
  await golfer.tap('Measure');
  await zeroLevel(golfer, lay);
  await expect.poll(async () => (await golfer.storedRows('settings'))[0]?.levelZero).toBeTruthy();
  await golfer.relaunch();

  for (const [slopePct, side, aimSide] of [
    [2, 3, 'right'],
    [2, -3, 'left'],
    [-2, 3, 'right'],
    [-2, -3, 'left'],
  ] as const) {
    await golfer.open('Home');
    await touchInTurn(
      golfer.button(/^Putt Calculator/),
      golfer.option('Steps', '4'),
      golfer.button('Measure'),
    );
    await lay(slopePct, side);
    await expect(golfer.answer).toContainText(`in ${aimSide}`);
    await pickUp(lay);

    const note = `${slopePct} ${aimSide}`;
    await golfer.tap('Calculate');
    await golfer.save(note);
    await golfer.tap('Next putt');
    const saved = (await golfer.storedRows('puttReadings')).find((row) => row.note === note);
    expect(saved).toMatchObject({
      aimSide,
      segments: [
        { direction: aimSide, bySlope: { slopePct: about(slopePct), sideSlopePct: about(3) } },
      ],
    });
  }
});

test('the level shows the ground live, and its reading stands beside what was felt', async ({
  golfer,
  page,
}) => {
  const lay = await emulateTilt(page);
  await golfer.open('Putt');
  await golfer.choose('Read', 'By slope');
  await golfer.choose('Side slope', '1%');
  await golfer.tap('Measure');
  await zeroLevel(golfer, lay);

  await lay(-7.5, -2.5);
  await expect(golfer.view.getByTestId('level-slope')).toHaveText(/^7\.\d%Downhill/);
  await expect(golfer.view.getByTestId('level-side-slope')).toHaveText(/^2\.\d%Left is high/);
  await expect(golfer.view).toContainText('steeper than 6%');

  await lay(1.5, 2.5);
  const note = golfer.view.getByTestId('segment-note');
  const both = /^Measured 1\.\d% up, 2\.\d% right · felt 1% right$/;
  await expect(note).toHaveText(both);
  await golfer.choose('Side slope', '3%');
  await expect(golfer.field('Side slope')).toHaveValue('3');
  await expect(note).toHaveText(both);
});

test('no sensor and a refused permission each get a line, and change nothing', async ({
  golfer,
  page,
}) => {
  await golfer.open('Putt');
  await golfer.tap('Measure');
  await expect(golfer.view).toContainText('No tilt sensor');
  await golfer.finishSheet('Done');

  await page.evaluate('DeviceOrientationEvent.requestPermission = async () => "denied"');
  await golfer.tap('Measure');
  await expect(golfer.view).toContainText('Motion access was refused');
  await golfer.finishSheet('Done');
  await expect(golfer.option('Read', 'By break')).toBeChecked();
});
