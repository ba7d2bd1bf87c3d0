import { act, fireEvent, screen } from '@testing-library/react-native';

import { freshInstall } from '@/test-support/fresh-data';
import { button, field, launch, tap, type } from '@/test-support/screen';

beforeEach(async () => {
  freshInstall();
  await launch();
  await tap(/^Approach Caddy/);
});

afterEach(() => jest.useRealTimers());

test('with no clubs it still plans, and the starter bag is a choice that keeps the shot', async () => {
  await type({ 'To pin': 150, 'To front': 140, Elevation: 15 });
  expect(screen.getByTestId('answer')).toHaveTextContent(/^Carry 157/);
  expect(screen.getByLabelText(/lands at 142 yd and rolls 8 yd/)).toBeOnTheScreen();

  await tap('Add club distances', 'Use the starter bag', 'Back');
  expect(screen.getByTestId('answer')).toHaveTextContent('4i 95%or 3W at 79%');
});

test('a pin nearer than the front gives an error and no output', async () => {
  await type({ 'To pin': 90 });
  expect(screen.getByText(/cannot be nearer/)).toBeOnTheScreen();
  expect(screen.queryByTestId('arc')).toBeNull();
  expect(button('Save')).toBeDisabled();
});

test('a held stepper repeats until it is let go', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const wait = async (ticks) => {
    for (let i = 0; i < ticks; i++) await act(() => jest.advanceTimersByTime(70));
  };
  await fireEvent(button('Increase To pin'), 'longPress');
  await wait(12);
  await fireEvent(button('Increase To pin'), 'pressOut');
  await wait(3);
  expect(field('To pin')).toHaveDisplayValue('141');
});

test('the shot is handed to the AI caddy', async () => {
  await type({ 'To pin': 135, Elevation: -5 });
  await tap(/Ask the AI caddy/);
  expect(field('Distance')).toHaveDisplayValue('135');
  expect(screen.getByTestId('figure-Plays like')).toHaveTextContent(/^130 yd/);
});
