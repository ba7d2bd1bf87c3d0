import { unreadableReports } from '@/lib/words/unreadable-words';
import { deviceStore } from '@/test-support/fake-store';
import { freshInstall, storedRecords } from '@/test-support/fresh-data';

import format1 from './fixtures/format-1.json';
import { loadProfile, useProfile } from './profile';
import { loadRecords, saveRecord, updateRecord, useRecords } from './record-store';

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
  await loadRecords();
  const [{ id, ...settings }] = rowsOf('settings');
  expect(useProfile.getState()).toMatchObject({
    settings,
    putter: rowsOf('putterCalibration')[0],
    clubs: rowsOf('clubYardages'),
  });

  const saved = rowsOf('puttReadings', 'chipPlans', 'approachPlans', 'aiConsults');
  expect(saved).toHaveLength(7);
  expect(byId(await storedRecords())).toMatchObject(byId(saved));
  expect(
    unreadableReports({ ...useProfile.getState().unreadable, ...useRecords.getState().unreadable }),
  ).toEqual([]);
  expect(Object.fromEntries(deviceStore.values)).toEqual(format1);
});

test('saving its records again finds each one where it lies', async () => {
  const records = await storedRecords();
  for (const record of records) await saveRecord(record);
  expect(byId(await storedRecords())).toEqual(byId(records));
});

test('a page moves to format 2 when it is next written', async () => {
  const [consult] = rowsOf('aiConsults');
  await updateRecord('caddy', consult.id, {});
  expect(JSON.parse(deviceStore.values.get('golf-caddy/aiConsults/10'))).toMatchObject({
    format: 2,
    rows: [{ ...consult, note: '', updatedAt: expect.any(String) }],
  });
});
