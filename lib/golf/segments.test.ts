import * as fc from 'fast-check';

import { sum } from './rounding';
import { evenShare, stepLength } from './segments';

test('an even split leaves its remainder at the hole', () => {
  expect([0, 1].map((i) => evenShare(i, 2))).toEqual([50, 50]);
  expect([0, 1, 2].map((i) => evenShare(i, 3))).toEqual([33, 33, 34]);
});

test('a length steps at its neighbor’s expense, as far as that can give', () => {
  expect(stepLength([33, 33, 34], 0, 1)).toEqual([38, 28, 34]);
  expect(stepLength([33, 33, 34], 2, -1)).toEqual([33, 38, 29]);
  expect(stepLength([63, 3, 34], 0, 1)).toBeNull();
  expect(stepLength([25, 45], 0, 1)).toEqual([30, 70]);
});

test('any step totals 100 in shares of 1 or more, and the opposite step undoes it', () => {
  const anySplit = fc
    .array(fc.integer({ min: 1, max: 49 }), { minLength: 1, maxLength: 2 })
    .map((shares) => [...shares, 100 - sum(shares)]);
  fc.assert(
    fc.property(anySplit, fc.nat(), fc.constantFrom(1, -1), (lengths, n, direction) => {
      const index = n % lengths.length;
      const stepped = stepLength(lengths, index, direction);
      fc.pre(stepped !== null);
      expect(sum(stepped)).toBe(100);
      expect(Math.min(...stepped)).toBeGreaterThanOrEqual(1);
      expect(stepLength(stepped, index, -direction)).toEqual(lengths);
    }),
  );
});
