import { act, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { changeSettings, useProfile } from '@/lib/data/profile';
import { accelerometer } from '@/test-support/accelerometer';
import { freshInstall, storedRecords } from '@/test-support/fresh-data';
import { button, field, launch, relaunch, tap, type } from '@/test-support/screen';

const HOUR_MS = 3_600_000;
/** Flat and face up, z is −1 on iOS and +1 on Android. */
const UP = Platform.OS === 'ios' ? -1 : 1;

/** Lays a phone with a 3% camera bump on the ground, where it gives five samples a second. */
async function lay(uphill, side, { seconds = 2.4, shake = 0 } = {}) {
  for (let n = 0; n < 5 * seconds; n++) {
    const reading = {
      x: (UP * (side + shake * (n % 2))) / 100,
      y: (UP * (uphill + 3)) / 100,
      z: UP,
    };
    await act(async () => {
      jest.advanceTimersByTime(200);
      accelerometer.listeners.forEach((listener) => listener(reading));
    });
  }
}

const zeroAt = (slopePct) =>
  act(() => changeSettings({ levelZero: { slopePct, sideSlopePct: 0 } }));

beforeEach(async () => {
  freshInstall();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await launch();
  await tap(/^Putt Calculator/);
});

afterEach(() => jest.useRealTimers());

describe('the level', () => {
  test('is zeroed once, and then saves a putt on each of the four tilts', async () => {
    await tap('Measure');
    await lay(1, 1);
    await lay(-1, -1);
    await relaunch();
    await tap(/^Putt Calculator/);

    for (const [slopePct, side, aimSide] of [
      [1.8, 2.3, 'right'],
      [1.8, -2.3, 'left'],
      [-1.8, 2.3, 'right'],
      [-1.8, -2.3, 'left'],
    ]) {
      jest.mocked(impactAsync).mockClear();
      await tap('Measure');
      await lay(slopePct, side);
      expect(impactAsync).toHaveBeenCalledTimes(1);
      expect(accelerometer.listeners.size).toBe(0);

      await tap('Calculate', 'Save', 'Save', 'Next putt');
      expect((await storedRecords())[0]).toMatchObject({
        aimSide,
        segments: [{ direction: aimSide, bySlope: { slopePct, sideSlopePct: 2.3 } }],
      });
    }
  });

  test('can be zeroed again, on a level floor too', async () => {
    await zeroAt(1);
    await tap('Measure', 'Zero again');
    await lay(0, 0);
    await tap('I’ve turned it');
    await lay(0, 0);
    await tap('Cancel');
    expect(useProfile.getState().settings.levelZero.slopePct).toBeCloseTo(3);
  });

  test('says so, and changes nothing, with no sensor, no stillness or too much slope', async () => {
    await zeroAt(3);
    accelerometer.isAvailableAsync.mockResolvedValueOnce(false);
    await tap('Measure');
    expect(screen.getByText(/^No tilt sensor/)).toBeOnTheScreen();
    expect(accelerometer.listeners.size).toBe(0);

    await tap('Done', 'Measure');
    await lay(1, 1, { seconds: 11, shake: 3 });
    expect(screen.getByText(/has not settled/)).toBeOnTheScreen();
    await lay(7, 0);
    expect(screen.getByText(/steeper than 6%/)).toBeOnTheScreen();

    await tap('Cancel');
    expect(accelerometer.listeners.size).toBe(0);
    expect(screen.getByRole('radio', { name: 'By break' })).toBeChecked();
    expect(field('Slope')).toHaveDisplayValue('0');
  });
});

describe('today’s speed', () => {
  test('is found from two rolls, once the putter is calibrated', async () => {
    await tap('Stimp 10', 'Find today’s speed', 'Calibrate your putter', 'Save putter', 'Back');
    await tap('Stimp 10', 'Find today’s speed');
    await type({ 'Steps out': 2, 'Steps back': 2 });
    expect(button('Use stimp')).toBeDisabled();
    await type({ 'Steps out': 4.5, 'Steps back': 7.5 });
    await tap('Use stimp 8.5');
    expect(button('Stimp 8.5')).toBeOnTheScreen();
  });

  test('survives a relaunch, and lapses after 12 hours though the app stays open', async () => {
    await tap('Stimp 10');
    await type({ Stimp: 12 });
    await tap('Done');
    jest.setSystemTime(Date.now() + 11.9 * HOUR_MS);
    await relaunch();
    await tap(/^Putt Calculator/);
    expect(button('Stimp 12')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTime(0.15 * HOUR_MS));
    expect(button('Stimp 10')).toBeOnTheScreen();
  });

  test('starts the calibration, and is set by it', async () => {
    await tap('Stimp 10');
    await type({ Stimp: 9 });
    await tap('Done', 'Calibrate to get stroke length');
    expect(field('That green’s stimp')).toHaveDisplayValue('9');

    await type({ Backstroke: 8, 'It rolled': 15, 'That green’s stimp': 8 });
    await tap('Save putter', 'Back');
    expect(button('Stimp 8')).toBeOnTheScreen();
    expect(screen.getByTestId('figure-Stroke')).toHaveTextContent(/^8 in/);
  });
});
