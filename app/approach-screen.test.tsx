import { act, fireEvent, screen } from '@testing-library/react-native';

import format1 from '@/lib/data/fixtures/format-1.json';
import { changeSettings } from '@/lib/data/profile';
import { deviceStore } from '@/test-support/fake-store';
import { freshInstall } from '@/test-support/fresh-data';
import { button, field, launch, openTab, relaunch, tap, type } from '@/test-support/screen';

beforeEach(async () => {
  freshInstall();
  await launch();
  await tap(/^Approach Caddy/);
});

afterEach(() => jest.useRealTimers());

test('with no clubs it still plans, and the starter bag is a choice that keeps the shot', async () => {
  await type({ 'To pin': 150, 'To front': 140, Elevation: 15 });
  expect(screen.getByTestId('answer')).toHaveTextContent(/^Carry 157/);
  expect(screen.getByLabelText(/lands at 142 yd and rolls 16 yd/)).toBeOnTheScreen();
  expect(
    screen.getByText('May run 8 yd past: only 10 yd of green before the pin'),
  ).toBeOnTheScreen();

  await tap('Add club distances', 'Use the starter bag', 'Back');
  expect(screen.getByTestId('answer')).toHaveTextContent('4i 95%or 3W at 79%');
});

test('a pin nearer than the front gives an error and no output', async () => {
  await type({ 'To pin': 90, 'To front': 100 });
  expect(screen.getByText(/cannot be nearer/)).toBeOnTheScreen();
  expect(screen.queryByTestId('arc')).toBeNull();
  expect(button('Save')).toBeDisabled();
});

test('a held stepper repeats until it is let go', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const wait = async (ticks) => {
    for (let i = 0; i < ticks; i++) await act(() => jest.advanceTimersByTime(70));
  };
  await fireEvent(button('Increase Elevation'), 'pressIn');
  await act(() => jest.advanceTimersByTime(300));
  await wait(12);
  await fireEvent(button('Increase Elevation'), 'pressOut');
  await wait(3);
  expect(field('Elevation')).toHaveDisplayValue('13');
});

test('the shot is handed to the AI caddy', async () => {
  await type({ 'To pin': 135, Elevation: -5 });
  await tap(/Ask the AI caddy/);
  expect(field('Distance')).toHaveDisplayValue('135');
  expect(screen.getByTestId('figure-Plays like')).toHaveTextContent(/^130 yd/);
});

test('the caddy keeps Approach’s club, and the wind that it already had', async () => {
  await tap('Add club distances', 'Use the starter bag');
  await openTab('AI Caddy');
  await type({ 'Wind speed': 10 });
  await openTab('Approach');
  await type({ 'To pin': 150 });
  expect(screen.getByTestId('answer')).toHaveTextContent(/^7i 100%/);
  await tap(/Ask the AI caddy/);
  expect(field('Wind speed')).toHaveDisplayValue('10');
  await type({ 'Wind speed': 0 });
  expect(screen.getByTestId('answer')).toHaveTextContent(/^7i 100%.*Carry 135 yd · roll 15 yd/);
  await tap('Dismiss');
  expect(screen.getByTestId('answer')).toHaveTextContent(/^6i 97%/);
});

test('the chip calculator is handed the shot', async () => {
  await tap('Add club distances', 'Use the starter bag', 'Back');
  await type({ 'To pin': 24, 'To front': 6, 'Green slope': 2 });
  await tap('Try the chip calculator');
  expect(field('Carry')).toHaveDisplayValue('8');
  expect(field('Roll')).toHaveDisplayValue('16');
  expect(screen.getByTestId('answer')).toHaveTextContent(/9iStandard chip/);
});

test('a wedge’s part swing is offered beside the club', async () => {
  await tap('Add club distances', 'Use the starter bag', /^SW\./, 'Add ¾ swing');
  await type({ '¾ swing carry': 54 });
  await tap('Save club', 'Back');
  await type({ 'To pin': 58 });
  expect(screen.getByTestId('answer')).toHaveTextContent('LW 80%or SW, ¾ swing');
});

test('a plan from format 1 reopens with the roll that it was saved with', async () => {
  deviceStore.values = new Map(Object.entries(format1));
  await relaunch();
  await act(() => changeSettings({ units: 'imperial' }));
  await tap('History', /^Approach ·/);
  expect(screen.getByLabelText(/lands at 142 yd and rolls 8 yd/)).toBeOnTheScreen();
  expect(screen.queryByText(/May run/)).toBeNull();
});
