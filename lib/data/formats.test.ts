import { deviceStore } from '@/test-support/fake-store';
import { freshInstall, storedRecords } from '@/test-support/fresh-data';

import format1 from './fixtures/format-1.json';
import { readHistory, saveRecord } from './history';
import { loadProfile, useProfile } from './profile';

// The fixture is a real store, written by the app. Never edit it: every later version must open it.
const rowsOf = (...tables) =>
  Object.entries(format1)
    .filter(([key]) => tables.includes(key.split('/')[1]))
    .flatMap(([, page]) => JSON.parse(page).rows);
const byId = (rows) => [...rows].sort((a, b) => a.id.localeCompare(b.id));

beforeEach(() => {
  freshInstall();
  deviceStore.values = new Map(Object.entries(format1));
});

test('a format 1 store opens whole', async () => {
  await loadProfile();
  expect(useProfile.getState()).toMatchObject({
    settings: rowsOf('settings')[0],
    putter: rowsOf('putterCalibration')[0],
    clubs: rowsOf('clubYardages'),
    unreadable: 0,
  });

  const saved = rowsOf('puttReadings', 'chipPlans', 'approachPlans', 'aiConsults');
  expect(saved).toHaveLength(7);
  expect(byId(await storedRecords())).toMatchObject(byId(saved));
  expect((await readHistory()).unreadable).toBe(0);
});

test('saving its records again finds each one where it lies', async () => {
  const records = await storedRecords();
  for (const record of records) await saveRecord(record);
  expect(byId(await storedRecords())).toEqual(byId(records));
});
