import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveRecord } from '@/lib/data/record-store';
import { deviceStore } from '@/test-support/fake-store';
import { freshInstall, storedRecords } from '@/test-support/fresh-data';
import { sampleRecord } from '@/test-support/samples';
import { choose, launch, relaunch, tap, type } from '@/test-support/screen';

const rows = () => screen.queryAllByTestId('history-row');

beforeEach(async () => {
  freshInstall();
  for (const n of [0, 1, 2, 3]) await saveRecord(sampleRecord(n));
  await launch();
});

test('a screen reader deletes a row by its action, after a confirmation', async () => {
  await tap('History');
  await waitFor(() => expect(rows()).toHaveLength(4));
  await choose('Chip');
  await fireEvent(rows()[0], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  expect(await storedRecords()).toHaveLength(4);

  await tap('Delete');
  await screen.findByText('Nothing saved from Chip');
  expect((await storedRecords()).map(({ kind }) => kind)).toEqual(['caddy', 'approach', 'putt']);
});

test('a reopened chip keeps its saved club until the shot is edited', async () => {
  await saveRecord({ ...sampleRecord(1), club: 'Old wedge' });
  await tap('History', /^Chip · Old wedge/);
  expect(screen.getByTestId('answer')).toHaveTextContent(/Old wedge/);
  await type({ Carry: 5, Roll: 20, Slope: 0 });
  expect(screen.getByTestId('answer')).toHaveTextContent(/8-ironBump and run/);
});

test('what cannot be read is named beside the rest, until it is dismissed', async () => {
  deviceStore.values.set('golf-caddy/chipPlans/63', '{oops');
  await tap('History');
  await screen.findByText(/^Could not read some saved chips:/);
  expect(rows()).toHaveLength(4);

  await tap('Dismiss');
  await relaunch();
  await tap('History');
  await waitFor(() => expect(rows()).toHaveLength(4));
  expect(screen.queryByText(/^Could not read/)).toBeNull();
});

test('Delete all data empties the store and the list', async () => {
  await tap('History', 'Back', 'Settings');
  await choose('Meters');
  await tap('Delete all data', 'Delete');
  await waitFor(() => expect(screen.getByRole('radio', { name: 'Yards and feet' })).toBeChecked());
  await tap('Back', 'History');
  await screen.findByText('No saved reads yet');
  expect(deviceStore.values.size).toBe(0);
});

test('a row tells shots apart by their slope', async () => {
  await tap('History');
  expect(await screen.findByLabelText(/^Chip .* 2% downhill/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Putt .* 3% downhill/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Approach .* 1% downhill/)).toBeOnTheScreen();
});

test('only the Delete action deletes, and TalkBack’s click opens a row', async () => {
  await tap('History');
  const row = await screen.findByLabelText(/^Chip ·/);
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(screen.queryByText('Delete this read?')).toBeNull();

  await fireEvent(row, 'click', { nativeEvent: {} });
  expect(await screen.findByText(/^Editing/)).toBeOnTheScreen();
});
