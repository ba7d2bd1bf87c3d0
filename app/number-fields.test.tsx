import { fireEvent, screen } from '@testing-library/react-native';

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

test('a drag on the strip chooses, and the strip’s own scrolling does not', async () => {
  const strip = screen.getAllByLabelText('Steps').find((node) => node.props.horizontal);
  const scrollTo = (stop) =>
    fireEvent.scroll(strip, { nativeEvent: { contentOffset: { x: stop * 102, y: 0 } } });

  await scrollTo(3);
  expect(field('Steps')).toHaveDisplayValue('5');
  await fireEvent(strip, 'scrollBeginDrag');
  await fireEvent(strip, 'touchCancel');
  await scrollTo(19);
  expect(field('Steps')).toHaveDisplayValue('10');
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
