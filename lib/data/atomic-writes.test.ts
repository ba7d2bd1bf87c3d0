import * as fc from 'fast-check';

import { FakeIosStore } from '@/test-support/fake-ios-store';
import { sampleRecord } from '@/test-support/samples';

import { withAtomicWrites } from './atomic-writes';
import { Repository, withoutRow, withRow } from './repository';
import { TABLES } from './tables';

const TABLE = { ...TABLES.chip, pages: 1 };
const chip = (n, noteLength) => ({ ...sampleRecord(n * 4 + 1), note: 'x'.repeat(noteLength) });
const open = (store) => new Repository(store, (work) => work());

test.each([
  ['loses its other record in the bare store', (store) => store, 0],
  ['loses nothing with atomic writes', withAtomicWrites, 2],
])('on a full iPhone, a delete that shrinks a page %s', async (_, wrap, left) => {
  const store = new FakeIosStore();
  const repository = open(wrap(store));
  await repository.rewrite(TABLE, '', () => [chip(0, 500), chip(1, 500)]);

  store.writesLeft = 0;
  await expect(repository.rewrite(TABLE, '', (rows) => rows.slice(1))).rejects.toMatchObject({
    reason: 'full',
  });
  store.relaunch();
  expect((await repository.load(TABLE)).rows).toHaveLength(left);
});

test('wherever the disk fills up, a save is kept if and only if it was acknowledged', async () => {
  const step = fc.record({
    action: fc.constantFrom('save', 'save', 'delete', 'relaunch'),
    row: fc.tuple(fc.nat(2), fc.nat(500)).map(([n, length]) => chip(n, length)),
    writesLeft: fc.constantFrom(0, 1, Infinity),
  });
  const stepsKeepRows = async (startsInline, steps) => {
    const store = new FakeIosStore();
    const repository = open(withAtomicWrites(store));
    let expected = await open(store).rewrite(TABLE, '', () => (startsInline ? [chip(0, 0)] : []));

    for (const { action, row, writesLeft } of steps) {
      const change = (rows) => (action === 'save' ? withRow(rows, row) : withoutRow(rows, row.id));
      store.writesLeft = writesLeft;
      if (action === 'relaunch') store.relaunch();
      else expected = await repository.rewrite(TABLE, row.id, change).catch(() => expected);

      const { rows } = await repository.load(TABLE);
      // Deleting a page's last record can report a failure after its file has gone.
      if (action === 'delete' && rows.length === 0) expected = change(expected);
      expect(rows).toEqual(expected);
    }
  };
  await fc.assert(fc.asyncProperty(fc.boolean(), fc.array(step, { minLength: 8 }), stepsKeepRows));
});
