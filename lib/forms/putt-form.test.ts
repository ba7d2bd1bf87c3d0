import * as fc from 'fast-check';

import { FIRST_RUN_SETTINGS } from '@/lib/data/schemas/settings';
import { anyPutt } from '@/test-support/arbitraries';

import { addSegment, evaluatePutt, newPuttValues, puttValuesOf } from './putt-form';

const [FLAT] = newPuttValues('slope').segments;

function bySlope(segments, putt = {}) {
  const values = {
    ...newPuttValues('slope'),
    steps: 5,
    stimp: 10,
    segments: segments.map((segment) => ({ ...FLAT, ...segment })),
    ...putt,
  };
  return evaluatePutt(values, FIRST_RUN_SETTINGS, null);
}

test('switching units changes nothing stored, nor does reopening in the other units', () => {
  fc.assert(
    fc.property(anyPutt, (putt) => {
      const segments = putt.segments.map((segment) => ({ ...FLAT, ...segment }));
      const values = { ...putt, segments, breakEntry: 'length' };
      const saved = evaluatePutt(values, FIRST_RUN_SETTINGS, null).reading.value;
      const metric = { ...FIRST_RUN_SETTINGS, units: 'metric' };
      expect(evaluatePutt(values, metric, null).reading.value).toEqual(saved);
      expect(evaluatePutt(puttValuesOf(saved), metric, null).reading.value).toEqual(saved);
    }),
  );
});

test('segments that do not total 100 give no answer', () => {
  expect(bySlope([{ lengthPct: 50 }, { lengthPct: 40 }]).reading).toEqual({
    problem: 'Segments total 90%. They must total 100%.',
  });
});

test('adding a segment re-splits evenly', () => {
  expect(addSegment(addSegment([FLAT])).map(({ lengthPct }) => lengthPct)).toEqual([33, 33, 34]);
});

test('a segment read by slope takes its share of the whole putt’s aim', () => {
  const { reading, foundBreaks } = bySlope([
    { lengthPct: 25, sideSlopePct: 2, direction: 'left' },
    { lengthPct: 75, sideSlopePct: 2 },
  ]);
  expect(foundBreaks).toEqual([expect.closeTo(4.55, 1), expect.closeTo(13.66, 1)]);
  expect(reading.value).toMatchObject({ aimIn: expect.closeTo(9.1, 1), aimSide: 'right' });
});

test('green speed counts once in a break read by slope', () => {
  const { reading } = bySlope([{ sideSlopePct: 2 }], { steps: 10 / 3, stimp: 12 });
  expect(reading.value.aimIn).toBeCloseTo(13.5, 1);
});

test('an override replaces the found break, and reopens as an override', () => {
  const { reading } = bySlope([{ sideSlopePct: 2, overrideIn: 12 }]);
  expect(reading.value.aimIn).toBe(12);
  expect(puttValuesOf(reading.value)).toMatchObject({
    breakEntry: 'slope',
    segments: [{ sideSlopePct: 2, overrideIn: 12 }],
  });
});

test.each([
  [{ stimp: 15 }, 6, 'will not stop'],
  [{ steps: 20 }, 4, 'more than 60 in'],
])('%j across %d percent shows no aim', (putt, sideSlopePct, reason) => {
  expect(bySlope([{ sideSlopePct }], putt).reading).toEqual({
    problem: expect.stringContaining(reason),
  });
});
