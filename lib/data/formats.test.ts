import { unreadableReports } from '@/lib/words/unreadable-words';
import { deviceStore } from '@/test-support/fake-store';
import { freshInstall, storedRecords } from '@/test-support/fresh-data';

import format1 from './fixtures/format-1.json';
import format2 from './fixtures/format-2.json';
import { loadProfile, useProfile } from './profile';
import { loadRecords, saveRecord, updateRecord, useRecords } from './record-store';

// Each fixture is a real store, written by the app. Never edit one: every later version must open it.
const rowsOf = (store, ...tables) =>
  Object.entries(store)
    .filter(([key]) => tables.includes(key.split('/')[1]))
    .flatMap(([, page]) => JSON.parse(page).rows);
const byId = (rows) => [...rows].sort((a, b) => a.id.localeCompare(b.id));

function install(store) {
  freshInstall();
  deviceStore.values = new Map(Object.entries(store));
}

describe.each([
  [1, format1],
  [2, format2],
])('a format %d store', (_, store) => {
  beforeEach(() => install(store));

  test('opens whole', async () => {
    await loadProfile();
    await loadRecords();
    const [{ id, ...settings }] = rowsOf(store, 'settings');
    expect(useProfile.getState()).toMatchObject({
      settings,
      putter: rowsOf(store, 'putterCalibration')[0],
      clubs: rowsOf(store, 'clubYardages'),
    });

    const saved = rowsOf(store, 'puttReadings', 'chipPlans', 'approachPlans', 'aiConsults');
    expect(saved).toHaveLength(7);
    expect(byId(await storedRecords())).toMatchObject(byId(saved));
    expect(
      unreadableReports({
        ...useProfile.getState().unreadable,
        ...useRecords.getState().unreadable,
      }),
    ).toEqual([]);
    expect(Object.fromEntries(deviceStore.values)).toEqual(store);
  });

  test('finds each record where it lies when it is saved again', async () => {
    const records = await storedRecords();
    for (const record of records) await saveRecord(record);
    expect(byId(await storedRecords())).toEqual(byId(records));
  });
});

test('a page moves to format 2 when it is next written', async () => {
  install(format1);
  const [consult] = rowsOf(format1, 'aiConsults');
  await updateRecord('caddy', consult.id, {});
  expect(JSON.parse(deviceStore.values.get('golf-caddy/aiConsults/10'))).toMatchObject({
    format: 2,
    rows: [{ ...consult, note: '', updatedAt: expect.any(String) }],
  });
});
