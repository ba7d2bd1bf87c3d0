import { deviceStore } from '@/test-support/fake-store';
import { freshInstall, storedRecords } from '@/test-support/fresh-data';
import { sampleRecord } from '@/test-support/samples';

import { encodePage, pageKey } from './pages';
import {
  deleteRecord,
  loadRecords,
  newestFirst,
  saveRecord,
  updateRecord,
  useRecords,
} from './record-store';
import { TABLES } from './tables';

const CHIP = sampleRecord(1);

beforeEach(freshInstall);

test('the store follows each change, just as a reload would show it', async () => {
  await loadRecords();
  for (const n of [2, 0, 5, 3, 1]) await saveRecord(sampleRecord(n));
  await updateRecord('chip', 'record-1', { note: 'edited' });
  await deleteRecord(sampleRecord(3));

  const records = newestFirst(useRecords.getState().byId.values());
  expect(records.map(({ id }) => id)).toEqual(['record-5', 'record-2', 'record-1', 'record-0']);
  expect(records).toEqual(await storedRecords());
});

test('a write keeps the fields that it does not know, in its own row and its neighbors', async () => {
  const key = pageKey(TABLES.chip, CHIP.id);
  const rows = [
    { ...CHIP, hole: 7 },
    { ...CHIP, id: 'neighbor', course: { name: 'Links' } },
  ];
  deviceStore.values.set(key, encodePage({ rows, unreadable: [] }));

  await updateRecord('chip', CHIP.id, { note: 'edited' });
  expect(JSON.parse(deviceStore.values.get(key)).rows).toMatchObject([
    { hole: 7, note: 'edited' },
    rows[1],
  ]);
});

test('an update does not bring back a record that another tab deleted', async () => {
  await saveRecord(CHIP);
  deviceStore.values.clear();
  await expect(updateRecord('chip', CHIP.id, { note: 'edited' })).rejects.toThrow(
    'has been deleted',
  );
  expect(await storedRecords()).toEqual([]);
});
