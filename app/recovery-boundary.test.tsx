import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { tap } from '@/test-support/screen';

import { RecoveryBoundary } from './recovery-boundary';

test('a render error shows a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  const Fragile = () => {
    if (isBroken) throw new Error('boom');
    return <Text>Mended</Text>;
  };
  await render(
    <RecoveryBoundary>
      <Fragile />
    </RecoveryBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  isBroken = false;
  await tap('Back to Home');
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
