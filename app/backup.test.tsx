import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { useProfile } from '@/lib/data/profile';
import { saveRecord } from '@/lib/data/record-store';
import { deviceStore } from '@/test-support/fake-store';
import { freshInstall, storedRecords } from '@/test-support/fresh-data';
import { sampleBackup } from '@/test-support/sample-backup';
import { AWKWARD_TEXT, sampleRecord } from '@/test-support/samples';
import { choose, launch, tap } from '@/test-support/screen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const RECORD = { ...sampleRecord(1), note: AWKWARD_TEXT };
const original = new File(Paths.document, 'from-mail.txt');
const copy = new File(Paths.cache, 'picked.txt');
const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

async function pick(text: string) {
  await original.write(text);
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
    if (copyToCacheDirectory) await copy.write(text);
    return { assets: [{ uri: (copyToCacheDirectory ? copy : original).uri }] };
  });
  await tap(/^Restore\./);
}

beforeEach(async () => {
  freshInstall();
  await launch();
  await tap('Settings');
});

test('a shared backup brings back what Delete all data removed, and no copy is left', async () => {
  await saveRecord(RECORD);
  await tap(/^Back up/, /^Back up/);
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/cache\/backup\/golf-caddy-[\d-]+\.json$/),
    { mimeType: 'application/json', UTI: 'public.json' },
  );
  const text = await sharedFile().text();
  await tap('Delete all data', 'Delete');
  expect(sharedFile().exists).toBe(false);

  await pick(text);
  expect(getDocumentAsync.mock.lastCall[0]).toMatchObject({
    type: '*/*',
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  expect([original.exists, copy.exists]).toEqual([true, false]);
  expect(screen.getByText('1 chip')).toBeOnTheScreen();
  expect(await storedRecords()).toEqual([]);
  await tap('Restore');
  expect(await storedRecords()).toEqual([RECORD]);
  expect(screen.getByText('Restored')).toBeOnTheScreen();
});

test('a phone with settings of its own keeps them until the golfer says otherwise', async () => {
  await choose('Meters');
  await pick(sampleBackup(4));
  await tap('Restore');
  expect(useProfile.getState().settings.handedness).toBe('right');

  await pick(sampleBackup(4));
  await fireEvent.press(
    screen.getByRole('switch', { name: /^Use its settings, putter and 5 clubs/ }),
  );
  await tap('Restore');
  expect(useProfile.getState().settings.handedness).toBe('left');
});

test.each([
  ['over 20 MB', () => sampleBackup(4).padEnd(20_000_001)],
  ['cut short', () => sampleBackup(4).slice(0, 900)],
])('a file that is %s is refused, and changes nothing', async (cause, text) => {
  await pick(text());
  expect(await screen.findByText(new RegExp(cause))).toBeOnTheScreen();
  expect([deviceStore.values.size, copy.exists]).toEqual([0, false]);
});

test('closing the picker asks nothing', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap(/^Restore\./);
  expect(screen.queryByText(/Could not restore|Restore this backup/)).toBeNull();
});

test('a restore into a full store says so, and can be tried again', async () => {
  deviceStore.capacity = 3000;
  await pick(sampleBackup(20));
  await tap('Restore');
  expect(screen.getByText(/stopped partway.*Storage is full/)).toBeOnTheScreen();
  deviceStore.capacity = Infinity;
  await tap('Restore');
  expect(await storedRecords()).toHaveLength(20);
});

test('a backup that fails, or lacks unreadable data, says so', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No app can take this file'));
  await tap(/^Back up/);
  expect(screen.getByText('Could not back up')).toBeOnTheScreen();

  deviceStore.values.set('golf-caddy/chipPlans/0', '{"format":');
  await tap('OK', /^Back up/);
  expect(screen.getByText('Some data is left out')).toBeOnTheScreen();
});
