import * as fc from 'fast-check';

import { within } from '@/test-support/arbitraries';
import { seeded } from '@/test-support/seeded';
import { hitPutt } from '@/test-support/stepped-green';

import { solvePutt } from './green-roll';
import { RANGES } from './ranges';

const puttOf = (distanceFt, stimp, text) => ({
  distanceFt,
  stimp,
  segments: text.split('; ').map((row) => {
    const [lengthPct, slopePct, sideSlopePct] = row.split(' ').map(Number);
    return { lengthPct, slopePct, sideSlopePct };
  }),
});

// Whole percentages put the fall exactly along or across the line, where the formulas are at their edges.
const anyGrade = fc.oneof(within(RANGES.slopePct), fc.integer({ min: -2, max: 2 }));
const anySloped = fc.record({
  distanceFt: within({ ...RANGES.rollFt, max: 160 }),
  stimp: within(RANGES.stimp),
  segments: fc
    .array(fc.record({ slopePct: anyGrade, sideSlopePct: anyGrade }), {
      minLength: 1,
      maxLength: 3,
    })
    .map((all) => all.map((each) => ({ ...each, lengthPct: 100 / all.length }))),
});

/** Each segment's grade, as a share of the steepest on which a ball can stop. */
const steepness = ({ segments, stimp }) =>
  segments.map((each) => (Math.hypot(each.slopePct, each.sideSlopePct) * stimp) / 78.32);

test.each([
  [15, 10, '100 0 0', 0, 16.4],
  [30, 12, '100 -3 0', 0, 14.1],
  [30, 12, '100 3 0', 0, 38.2],
  [10, 10, '100 2 2', 8.7, 14.2],
  [10, 10, '100 -2 -2', -15.4, 8.4],
  [20, 10, '50 0 2; 50 0 0', 14.0, 21.5],
  [20, 10, '50 0 0; 50 0 2', 11.2, 21.2],
  [20, 10, '50 0 2; 50 0 -2', 3.0, 21.2],
  [40, 10, '40 0 1; 20 6 0; 40 0 -2', -8.5, 47.2],
  [40, 11, '100 -1 3', 115.3, 32.8],
])(
  '%d ft at stimp %d over %s aims %d in, at a pace of %d ft',
  (feet, stimp, rows, aimIn, paceFt) => {
    const solved = solvePutt(puttOf(feet, stimp, rows));
    expect(Math.abs(solved.aimIn - aimIn)).toBeLessThan(0.1);
    expect(Math.abs(solved.paceFt / paceFt - 1)).toBeLessThan(0.01);
  },
);

test.each([
  [5, 10, 3, 7.0],
  [10, 10, 1, 5.4],
  [10, 10, 2, 11.1],
  [15, 10, 2, 18.2],
  [20, 10, 2, 25.5],
  [10, 8, 2, 8.8],
  [10, 12, 2, 13.5],
])('%d ft at stimp %d, %d percent across, aims %d in', (feet, stimp, side, inches) => {
  const { aimIn } = solvePutt(puttOf(feet, stimp, `100 0 ${side}`));
  expect(Math.abs(aimIn - inches)).toBeLessThan(0.1);
});

test('of 1,000 reads hit as told on a step-by-step green, at least 995 are holed at the right pace', () => {
  const { between } = seeded(1744);
  const putts = Array.from({ length: 1000 }, (_, n) => {
    const lengths = Array.from({ length: 1 + (n % 3) }, () => between(1, 4));
    const total = lengths.reduce((a, b) => a + b);
    const segments = lengths.map((length) => ({
      lengthPct: (100 * length) / total,
      slopePct: between(-3, 3),
      sideSlopePct: between(-3, 3),
    }));
    if (segments.length > 1 && n % 5 < 2) segments.at(-2).slopePct = n % 5 ? 6 : -6;
    return { distanceFt: between(3, 50), stimp: between(8, 12), segments };
  });

  const holed = putts.filter((putt) => {
    const solved = solvePutt(putt);
    if (!solved) return false;
    const { missIn, pastIn } = hitPutt(putt, solved);
    return missIn <= 0.75 && pastIn >= 12 && pastIn <= 22;
  });
  expect(holed.length).toBeGreaterThanOrEqual(995);
});

test('the path takes as long as the ball does', () => {
  const putt = puttOf(40, 10, '40 0 1; 20 6 0; 40 0 -2');
  const solved = solvePutt(putt);
  expect(solved.path.at(-1).seconds).toBeCloseTo(hitPutt(putt, solved).seconds, 1);
});

test('a band before the cup may be too steep to stop on, unless no ball comes off it slowly enough', () => {
  const tier = puttOf(30, 14, '40 0 0; 10 -6 1; 50 0 1');
  expect(hitPutt(tier, solvePutt(tier)).missIn).toBeLessThan(0.25);
  expect(solvePutt(puttOf(60, 15, '95 -6 0; 5 -4 0'))).toBeNull();
});

test('there is an answer wherever the ball stops well, and none where it cannot', () => {
  fc.assert(
    fc.property(anySloped, (putt) => {
      const solved = solvePutt(putt);
      if (steepness(putt).at(-1) > 1) expect(solved).toBeNull();
      if (Math.max(...steepness(putt)) < 0.95) expect(solved).not.toBeNull();
      if (solved) expect(Number.isFinite(solved.aimIn) && solved.paceFt > 0).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

test('mirroring the green mirrors the aim and keeps the pace', () => {
  fc.assert(
    fc.property(anySloped, (putt) => {
      fc.pre(Math.max(...steepness(putt)) < 0.9);
      const segments = putt.segments.map((each) => ({ ...each, sideSlopePct: -each.sideSlopePct }));
      const { aimIn, paceFt } = solvePutt(putt);
      expect(solvePutt({ ...putt, segments })).toMatchObject({
        aimIn: expect.closeTo(-aimIn, 1),
        paceFt: expect.closeTo(paceFt, 1),
      });
    }),
  );
});

test('cutting one slope into segments changes nothing', () => {
  const { aimIn, paceFt } = solvePutt(puttOf(45, 12, '100 -4 2'));
  expect(solvePutt(puttOf(45, 12, '10 -4 2; 89 -4 2; 1 -4 2'))).toMatchObject({ aimIn, paceFt });
});
