import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { deviceStore } from '@/test-support/fake-store';
import { freshInstall, storedRecords } from '@/test-support/fresh-data';
import { button, field, launch, openTab, tap, type } from '@/test-support/screen';

beforeEach(async () => {
  freshInstall();
  jest.mocked(impactAsync).mockClear();
  await launch();
  await tap(/^Putt Calculator/);
});

test('a failed write says so, keeps the note, and a retry makes one record', async () => {
  await tap('Calculate', 'Save');
  await type({ Note: 'Keep me' });
  deviceStore.nextWrite = 'interrupted';
  await tap('Save');
  await screen.findByText(/did not take the change/);
  expect(field('Note')).toHaveDisplayValue('Keep me');
  expect(impactAsync).not.toHaveBeenCalled();

  await tap('Save');
  await screen.findByRole('button', { name: 'Saved' });
  expect(await storedRecords()).toMatchObject([{ note: 'Keep me' }]);
});

test('a new reading after a reopened one leaves the saved one alone', async () => {
  await tap('Calculate', 'Save', 'Save');
  const [saved] = await storedRecords();
  await openTab('Home');
  await tap('History', /^Putt · Straight/);

  await openTab('Home');
  await tap(/^Putt Calculator/);
  await type({ Steps: 12 });
  await tap('Calculate', 'Save', 'Save');
  expect(await storedRecords()).toEqual([expect.objectContaining({ steps: 12 }), saved]);
});

test('after Next putt, the very same putt saves as another record', async () => {
  await tap('Calculate', 'Save', 'Save', 'Next putt', 'Calculate', 'Save', 'Save');
  expect(await storedRecords()).toHaveLength(2);
});

test('a putt stops saying Saved once its record is deleted, and can be saved again', async () => {
  await tap('Calculate', 'Save', 'Save');
  await openTab('Home');
  await tap('History');
  await openTab('Putt');
  expect(button('Saved')).toBeDisabled();

  await openTab('Home');
  await tap('History', /^Delete Putt/, 'Delete');
  await openTab('Putt');
  await tap('Save', 'Save');
  expect(await storedRecords()).toHaveLength(1);
});

test('Next putt takes nothing from a save that failed', async () => {
  await type({ Steps: 12 });
  await tap('Calculate', 'Save');
  await type({ Note: 'The last hole' });
  deviceStore.nextWrite = 'interrupted';
  await tap('Save', 'Cancel', 'Next putt', 'Calculate', 'Save');
  expect(screen.queryByText(/did not take the change/)).toBeNull();

  await tap('Save');
  expect(await storedRecords()).toMatchObject([
    { steps: 5, note: '' },
    { steps: 12, note: 'The last hole' },
  ]);
});

test('Next putt leaves a reopened putt as it was saved', async () => {
  await type({ Steps: 12 });
  await tap('Calculate', 'Save', 'Save');
  await openTab('Home');
  await tap('History', /^Putt · Straight/, 'Next putt', 'Calculate', 'Save', 'Save');
  expect(await storedRecords()).toMatchObject([{ steps: 5 }, { steps: 12 }]);
});

test('Cancel in the note sheet forgets the text', async () => {
  await tap('Calculate', 'Save');
  await type({ Note: 'Never mind' });
  await tap('Cancel', 'Save', 'Save');
  expect(await storedRecords()).toMatchObject([{ note: '' }]);
});

test('a putt saved before calibrating gains its stroke, in the same record and with its note', async () => {
  await tap('Calculate', 'Save');
  await type({ Note: 'First green' });
  await tap('Save', 'Calibrate to get stroke length', 'Save putter', 'Back');
  expect(screen.getByTestId('figure-Stroke')).toHaveTextContent(/^7 in/);
  await tap('Update', 'Update');
  expect(await storedRecords()).toMatchObject([{ strokeIn: 7, note: 'First green' }]);
});
