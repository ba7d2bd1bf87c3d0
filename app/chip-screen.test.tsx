import { screen } from '@testing-library/react-native';

import { freshInstall } from '@/test-support/fresh-data';
import { launch, tap, type } from '@/test-support/screen';

beforeEach(async () => {
  freshInstall();
  await launch();
  await tap(/^Chip Calculator/);
});

test('it says when the bag lacks the club, and leads to the bag', async () => {
  expect(screen.getByText('No club of yours has chip number 10.')).toBeOnTheScreen();
  await tap('Edit clubs', 'Add a club');
  await type({ Name: 'Pitching wedge' });
  await tap('Save club', 'Back');
  expect(screen.getByTestId('answer')).toHaveTextContent(/Pitching wedge/);
  expect(screen.queryByText(/No club of yours/)).toBeNull();
});

test('it shows no negative ratio', async () => {
  await type({ Carry: 20, Roll: 2, Slope: -2 });
  expect(screen.getByTestId('answer')).toHaveTextContent(/roll ratio 0Outside Rule of 12/);
});
