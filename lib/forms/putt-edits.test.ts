import { byBreak, bySlope, readOf } from '@/test-support/putts';

import {
  addSegment,
  applyMeasured,
  removeSelected,
  switchToBreak,
  switchToSlope,
} from './putt-edits';

const after = (start, ...edits) =>
  edits.reduce((values, edit) => ({ ...values, ...edit(values) }), start);
const toBreak = (values) => switchToBreak(values, readOf(values), 'imperial');
const measure = (slopePct, sideSlopePct) => (values) =>
  applyMeasured(values, { slopePct, sideSlopePct });
const TIER = bySlope(
  [
    [40, 0, 1],
    [20, 6, 0],
    [40, 0, -2],
  ],
  { steps: 13, stimp: 12 },
);

test('a new segment re-splits evenly, is selected, and starts with the uphill before it', () => {
  const values = after(bySlope([[100, 2, 3]]), addSegment, addSegment);
  expect(values).toMatchObject({
    selected: 2,
    segments: [33, 33, 34].map((lengthPct) => ({ lengthPct, slopePct: 2 })),
  });
  expect(after(values, removeSelected)).toMatchObject({
    selected: 1,
    segments: [{ lengthPct: 50, sideSlopePct: 3 }, { lengthPct: 50 }],
  });
});

test('the found aim carries over as a break, and switching back restores the slopes', () => {
  const found = readOf(TIER);
  expect(readOf(after(TIER, toBreak))).toMatchObject({
    aimIn: expect.closeTo(found.aimIn, 0),
    aimSide: found.aimSide,
    slopePct: 1.2,
    paceFt: null,
  });
  expect(readOf(after(TIER, toBreak, switchToSlope))).toEqual(found);
});

test('a found aim past the break’s range is shown with its message, not cut short', () => {
  const [{ breakIn }] = after(bySlope([[100, -1, 3]], { steps: 14 }), toBreak).segments;
  expect(breakIn).toEqual({ text: expect.stringMatching(/^10\d/), problem: 'Enter 0 to 60 in' });
});

test('a look at the read by slope takes the uphill along, and loses no break', () => {
  const values = byBreak([[100, -9]], { slopePct: 2.25 });
  expect(after(values, switchToSlope).segments[0].slopePct).toBe(2.25);
  expect(readOf(after(values, switchToSlope, toBreak))).toEqual(readOf(values));
});

test('a reading sets the selected segment alone, in the read by slope', () => {
  const values = after(byBreak([[100, 9]]), addSegment, measure(-1.4, -2.3));
  expect(values).toMatchObject({
    breakEntry: 'slope',
    segments: [
      { slopePct: 0, sideSlopePct: 0 },
      { slopePct: -1.4, sideSlopePct: 2.3, direction: 'left', felt: undefined },
    ],
  });
});

test('what was felt outlasts a second reading, and no reading passes for a feel', () => {
  const values = after(
    bySlope([[100, 1, -3]]),
    measure(2, 2),
    measure(1.8, 2.1),
    addSegment,
    measure(0, 1),
  );
  expect(values.segments.map(({ felt }) => felt)).toEqual([
    { slopePct: 1, sideSlopePct: -3 },
    undefined,
  ]);
});
