import * as fc from 'fast-check';

import { newShot, transition } from './transitions';

const BLANK = { yards: 0 };
const play = (shot, events) => events.reduce((now, event) => transition(now, event, BLANK), shot);
const halfEntered = play(newShot(BLANK), [{ type: 'edit', patch: { yards: 77 } }]);

const anyOpen = fc
  .nat()
  .map((yards) => ({ type: 'open', recordId: `r${yards}`, values: { yards } }));
const anyEdit = fc.nat().map((yards) => ({ type: 'edit', patch: { yards } }));

test('no run of opening and editing records loses the golfer’s own shot', () => {
  const exits = fc.constantFrom('next', 'close', 'restore');
  fc.assert(
    fc.property(anyOpen, fc.array(fc.oneof(anyOpen, anyEdit)), exits, (open, events, type) => {
      expect(play(halfEntered, [open, ...events, { type }])).toEqual(halfEntered);
    }),
  );
});

test('a hand-over never lands on a record, and erasing leaves nothing', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(anyOpen, anyEdit)), (events) => {
      const shot = play(halfEntered, events);
      expect(play(shot, [{ type: 'handOver', patch: { yards: 5 } }])).toMatchObject({
        values: { yards: 5 },
        recordId: null,
        isReopened: false,
      });
      expect(play(shot, [{ type: 'erased' }])).toEqual(newShot(BLANK));
    }),
  );
});

test('a save that ends after the golfer has moved on does not claim the next shot', () => {
  const saved = { type: 'saved', recordId: 'late', values: halfEntered.values };
  expect(play(halfEntered, [saved]).recordId).toBe('late');
  expect(play(halfEntered, [{ type: 'next' }, saved]).recordId).toBeNull();
});

test('edits to a record that is then deleted stay, as a shot that is not saved', () => {
  const open = { type: 'open', recordId: 'r', values: { yards: 1 } };
  const edit = { type: 'edit', patch: { yards: 2 } };
  expect(play(halfEntered, [open, { type: 'deleted' }])).toEqual(halfEntered);
  expect(play(halfEntered, [open, edit, { type: 'deleted' }])).toMatchObject({
    values: { yards: 2 },
    recordId: null,
    setAside: halfEntered,
  });
});

test('a hand-over adds to a half-entered shot, but not to one whose result is showing', () => {
  const inRough = play(newShot(BLANK), [{ type: 'edit', patch: { lie: 'rough' } }]);
  const handOver = { type: 'handOver', patch: { yards: 5 } };
  expect(play(inRough, [handOver]).values).toEqual({ yards: 5, lie: 'rough' });

  const next = play(inRough, [{ type: 'show', showsResult: true }, handOver]);
  expect(next.values).toEqual({ yards: 5 });
  expect(play(next, [{ type: 'restore' }]).values).toEqual(inRough.values);
});
