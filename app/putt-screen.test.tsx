import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { freshInstall } from '@/test-support/fresh-data';
import { choose, field, launch, relaunch, tap, type } from '@/test-support/screen';

const answer = () => screen.getByTestId('answer');

beforeEach(async () => {
  freshInstall();
  jest.mocked(impactAsync).mockClear();
  await launch();
  await tap(/^Putt Calculator/);
});

test('a putt is read by thumb, saved with a light tap, and reopened after a relaunch', async () => {
  await choose('6');
  await choose('2% Uphill');
  await choose(/^Aim left/);
  await choose('9 in');
  expect(answer()).toHaveTextContent(/9 in left7 in outside left edge/);
  expect(screen.getByTestId('figure-Adjusted')).toHaveTextContent(/^20.9 ft/);

  await tap('Calculate', 'Save');
  await type({ Note: 'Seventh' });
  await tap('Save');
  await screen.findByText('Saved to History');
  expect(jest.mocked(impactAsync).mock.calls).toEqual([['light']]);

  await relaunch();
  await tap('History', /Seventh/);
  expect(answer()).toHaveTextContent(/^9 in left/);
  expect(screen.getByText(/^Editing/)).toBeOnTheScreen();
});

test('the form is out of reach behind the read, and Adjust brings it back as it was', async () => {
  await type({ Steps: 12 });
  await tap('Calculate');
  expect(screen.queryByRole('radio')).toBeNull();
  await tap('Adjust');
  expect(field('Steps')).toHaveDisplayValue('12');
});
