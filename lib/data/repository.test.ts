import * as fc from 'fast-check';

import { FakeStore } from '@/test-support/fake-store';
import { sampleRecord } from '@/test-support/samples';

import { pageKey } from './pages';
import { Repository, withoutRow, withRow } from './repository';
import { TABLES } from './tables';

const noLock = (work) => work();
const save = (repository, record) =>
  repository.rewrite(TABLES[record.kind], record.id, (rows) => withRow(rows, record));
const remove = (repository, { kind, id }) =>
  repository.rewrite(TABLES[kind], id, (rows) => withoutRow(rows, id));

async function loadAll(store) {
  const repository = new Repository(store, noLock);
  const tables = await Promise.all(
    ['putt', 'chip', 'approach', 'caddy'].map((kind) => repository.load(TABLES[kind])),
  );
  return tables.flatMap(({ rows }) => rows);
}

function sharedLock() {
  let last = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}

const PUTT = sampleRecord(0);
const KEY = pageKey(TABLES.putt, PUTT.id);
let store, repository;

beforeEach(() => {
  store = new FakeStore();
  repository = new Repository(store, noLock);
});

test('every acknowledged change survives 6,000 saves, edits, deletes, faults and relaunches in two tabs', async () => {
  const step = fc.record({
    action: fc.constantFrom('save', 'save', 'save', 'save', 'save', 'delete', 'delete', 'relaunch'),
    n: fc.nat(400),
    tab: fc.nat(1),
    fate: fc.constantFrom('ok', 'ok', 'ok', 'ok', 'fails', 'interrupted', 'unreadable'),
    text: fc.string({ unit: 'grapheme', maxLength: 20 }),
  });
  const lock = sharedLock();
  const tabs = [new Repository(store, lock), new Repository(store, lock)];
  const expected = new Map();
  const expectStoreToMatch = async () => {
    const rows = await loadAll(store);
    expect(rows).toHaveLength(expected.size);
    expect(JSON.stringify(rows.map(({ id, note, notes }) => [id, note ?? notes]).sort())).toBe(
      JSON.stringify([...expected].sort()),
    );
  };

  for (const { action, n, tab, fate, text } of fc.sample(step, 6000)) {
    if (action === 'relaunch') {
      tabs[tab] = new Repository(store, lock);
      if (n % 8 === 0) await expectStoreToMatch();
      continue;
    }
    const record = { ...sampleRecord(n), note: text, notes: text };
    if (fate === 'unreadable') store.unreadableKeys.add(pageKey(TABLES[record.kind], record.id));
    else store.nextWrite = fate;

    const write = action === 'save' ? save(tabs[tab], record) : remove(tabs[tab], record);
    expect(
      await write.then(
        () => true,
        () => false,
      ),
    ).toBe(fate === 'ok');
    store.unreadableKeys.clear();
    if (fate !== 'ok' && fate !== 'interrupted') continue;
    if (action === 'save') expected.set(record.id, text);
    else expected.delete(record.id);
  }
  expect(expected.size).toBeGreaterThan(200);
  await expectStoreToMatch();
});

test('two tabs saving at once lose nothing', async () => {
  const lock = sharedLock();
  const tabs = [new Repository(store, lock), new Repository(store, lock)];
  const onePage = { ...TABLES.putt, pages: 1 };
  const records = Array.from({ length: 40 }, (_, i) => sampleRecord(i * 4));
  await Promise.all(
    records.map((record, i) =>
      tabs[i % 2].rewrite(onePage, record.id, (rows) => withRow(rows, record)),
    ),
  );
  expect(await loadAll(store)).toHaveLength(40);
});

test('a corrupt record is reported and kept, and its neighbors load and save', async () => {
  const corrupt = { ...PUTT, id: 'corrupt', steps: 'many' };
  store.values.set(KEY, JSON.stringify({ format: 2, rows: [corrupt, PUTT, null] }));
  expect(await repository.load(TABLES.putt)).toEqual({ rows: [PUTT], unreadable: 2 });

  await remove(repository, PUTT);
  expect(JSON.parse(store.values.get(KEY)).rows).toEqual([corrupt, null]);
});

test.each([
  ['a corrupt key', '{"format":1,"rows":[{"id'],
  ['a newer format', JSON.stringify({ format: 3, rows: [PUTT] })],
])('%s is reported and never overwritten, and saving still works', async (_, text) => {
  store.values.set(KEY, text);
  await save(repository, PUTT);
  await save(repository, { ...PUTT, note: 'edited' });

  expect(store.values.get(KEY)).toBe(text);
  expect(await repository.load(TABLES.putt)).toEqual({
    rows: [{ ...PUTT, note: 'edited' }],
    unreadable: 1,
  });
});

test('a read error is reported, and blocks a write that would overwrite the page', async () => {
  await save(repository, PUTT);
  store.unreadableKeys.add(KEY);
  expect(await repository.load(TABLES.putt)).toEqual({ rows: [], unreadable: 1 });
  await expect(save(repository, { ...PUTT, note: 'edited' })).rejects.toMatchObject({
    reason: 'failed',
  });

  store.unreadableKeys.clear();
  expect(await loadAll(store)).toEqual([PUTT]);
});

test('a row that could not be read back is not written', async () => {
  await expect(save(repository, { ...PUTT, aimIn: NaN })).rejects.toMatchObject({
    reason: 'failed',
  });
  expect(store.values.size).toBe(0);
});

const hugeConsult = (n) => ({ ...sampleRecord(n * 4 + 3), setup: '芝'.repeat(7000) });

test('filling Android’s 6 MB refuses clearly, keeps every record, and recovers on a delete', async () => {
  let count = 0;
  const failure = await (async () => {
    for (; ; count++) await save(repository, hugeConsult(count));
  })().catch((error) => error);

  expect(failure.message).toMatch(/^Storage is full/);
  expect(count).toBeGreaterThan(250);
  expect(await loadAll(store)).toHaveLength(count);
  await remove(repository, hugeConsult(0));
  await save(repository, hugeConsult(count));
});

test('no value passes 1 MB, however much room the store has', async () => {
  const onePage = { ...TABLES.caddy, pages: 1 };
  const rows = Array.from({ length: 60 }, (_, n) => hugeConsult(n));
  const results = await Promise.allSettled(
    rows.map((row) => repository.rewrite(onePage, row.id, (all) => withRow(all, row))),
  );

  expect(results.at(-1).reason).toMatchObject({ reason: 'full' });
  expect(Buffer.byteLength([...store.values.values()][0])).toBeLessThan(1_000_000);
});

test('erasing cancels the writes still waiting', async () => {
  await save(repository, sampleRecord(1));
  const waiting = save(repository, PUTT).catch((error) => error.reason);
  await repository.erase();

  expect(await waiting).toBe('erased');
  expect(store.values.size).toBe(0);
});
