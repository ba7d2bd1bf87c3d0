import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { useProfile } from '@/lib/data/profile';
import { freshInstall } from '@/test-support/fresh-data';
import {
  button,
  field,
  launch,
  openTab,
  relaunch,
  tap,
  type,
  typeKeys,
} from '@/test-support/screen';

beforeEach(async () => {
  freshInstall();
  await launch();
  await tap(/^Putt Calculator/);
});

const strip = () =>
  screen.getAllByLabelText('Steps', { hidden: true }).find((node) => node.props.horizontal);
const scrollTo = (x) => fireEvent.scroll(strip(), { nativeEvent: { contentOffset: { x, y: 0 } } });
const tileOffset = (name) =>
  StyleSheet.flatten(screen.getByRole('radio', { name }).props.style).left;

test('a drag on the strip chooses, and the strip’s own scrolling does not', async () => {
  const atEight = tileOffset('8') - tileOffset('0.5');
  await scrollTo(300);
  expect(field('Steps')).toHaveDisplayValue('5');
  await fireEvent(strip(), 'scrollBeginDrag');
  await fireEvent(strip(), 'touchCancel');
  await scrollTo(atEight);
  expect(field('Steps')).toHaveDisplayValue('8');
});

test('a drag that never reports its end does not overwrite what is typed next', async () => {
  await fireEvent(strip(), 'scrollBeginDrag');
  await type({ Steps: 12 });
  await scrollTo(300);
  expect(field('Steps')).toHaveDisplayValue('12');
});

test('a fling stops choosing once a button is pressed', async () => {
  await fireEvent(strip(), 'scrollBeginDrag');
  await scrollTo(300);
  await tap('Next putt');
  await scrollTo(2000);
  expect(field('Steps')).toHaveDisplayValue('5');
});

test('on Android a number takes touches only once a tap has focused it', async () => {
  const covers = () => screen.queryAllByTestId('focus-Steps');
  expect(covers()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  await fireEvent(field('Steps'), 'focus');
  expect(covers()).toHaveLength(0);
});

test('bad input hides the answer at once, and explains itself on blur', async () => {
  await fireEvent.changeText(field('Steps'), '2.5.1');
  expect(screen.queryByTestId('answer')).toBeNull();
  expect(screen.queryByText(/Enter one number/)).toBeNull();

  await fireEvent(field('Steps'), 'blur');
  expect(screen.getByText(/Enter one number/)).toBeOnTheScreen();
  expect(field('Steps')).toHaveDisplayValue('2.5.1');
  expect(button('Calculate')).toBeDisabled();
});

test('downhill is reached with no minus key, and stays downhill when retyped', async () => {
  await type({ Slope: '2,5' });
  await tap(/Switch to downhill/);
  await type({ Slope: '1' });
  expect(screen.getByRole('radio', { name: '1% Downhill' })).toBeChecked();
});

test('correcting rejected text keeps the direction that it was typed over', async () => {
  await type({ Slope: -2 });
  await type({ Slope: 33 });
  await type({ Slope: 3 });
  expect(screen.getByRole('radio', { name: '3% Downhill' })).toBeChecked();
});

test('a rejected stimp leaves today’s as it was, though its first digit was valid', async () => {
  await tap('Stimp 10');
  await type({ Stimp: 12 });
  await typeKeys('Stimp', '95');
  await relaunch();
  await tap('Settings');
  await typeKeys('Default stimp', '95');
  await openTab('Putt');
  expect(button('Stimp 12')).toBeOnTheScreen();
});

test('a stepper steps from the value under rejected text', async () => {
  await tap('Calibrate to get stroke length');
  await type({ 'Step length': 30 });
  await tap('Increase Step length');
  expect(useProfile.getState().settings.stepLengthFt).toBe(3.1);
});

test('a typed setting is stored without a blur', async () => {
  await tap('Calibrate to get stroke length');
  await typeKeys('Step length', '2.5');
  await relaunch();
  expect(useProfile.getState().settings.stepLengthFt).toBe(2.5);
});

test('a number that disables Save says why, without a blur', async () => {
  await tap('Calibrate to get stroke length');
  await typeKeys('Backstroke', '80');
  expect(button('Save putter')).toBeDisabled();
  expect(await screen.findByText('Enter 1 to 36 in', {}, { timeout: 10_000 })).toBeOnTheScreen();
});
