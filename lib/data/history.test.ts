import { freshInstall, storedRecords } from '@/test-support/fresh-data';
import { sampleRecord } from '@/test-support/samples';

import { loadHistory, saveRecord, stamp, useHistory } from './history';
import { deleteRecord } from './lifecycle';

beforeEach(freshInstall);

test('the open list follows each change, newest first, just as a reload would show it', async () => {
  await loadHistory();
  for (const n of [2, 0, 5, 3, 1]) await saveRecord(sampleRecord(n));
  await saveRecord({ ...sampleRecord(1), ...stamp('record-1', sampleRecord(1)), note: 'edited' });
  await deleteRecord(sampleRecord(3));

  const { records } = useHistory.getState();
  expect(records.map(({ id }) => id)).toEqual(['record-5', 'record-2', 'record-1', 'record-0']);
  expect(records).toEqual(await storedRecords());
});
