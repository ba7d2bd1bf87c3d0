import * as fc from 'fast-check';

import { sum } from './rounding';
import { evenShare, resplit } from './segments';

test('an even split leaves its remainder at the hole', () => {
  expect([0, 1].map((i) => evenShare(i, 2))).toEqual([50, 50]);
  expect([0, 1, 2].map((i) => evenShare(i, 3))).toEqual([33, 33, 34]);
});

test('the next segment gives way first', () => {
  expect(resplit([33, 33, 34], 0, 40)).toEqual([40, 26, 34]);
  expect(resplit([33, 33, 34], 0, 80)).toEqual([80, 1, 19]);
});

test('any re-split totals 100 in shares of 1 or more', () => {
  const share = fc.integer({ min: 1, max: 100 });
  fc.assert(
    fc.property(
      fc.array(share, { minLength: 2, maxLength: 3 }),
      fc.nat(),
      share,
      (lengths, n, wanted) => {
        const result = resplit(lengths, n % lengths.length, wanted);
        expect(sum(result)).toBe(100);
        expect(Math.min(...result)).toBeGreaterThanOrEqual(1);
      },
    ),
  );
});
