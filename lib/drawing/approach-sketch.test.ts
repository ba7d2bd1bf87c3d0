import * as fc from 'fast-check';

import { planApproach } from '@/lib/golf/approach';
import { anyApproach } from '@/test-support/arbitraries';
import { BAG } from '@/test-support/samples';
import { anySize, isInside } from '@/test-support/sketches';

import { FLAG_HEIGHT, sketchApproach, spanFor } from './approach-sketch';

describe('the approach', () => {
  test('is 30 points and a flat roll, inside the picture with its flag', () => {
    fc.assert(
      fc.property(anyApproach, anySize, (shot, size) => {
        const plan = { ...shot, ...planApproach(shot, BAG) };
        const { flight, roll, pin, green } = sketchApproach(plan, size, spanFor(plan));
        expect(flight).toHaveLength(60);
        expect(flight.slice(-2)).toEqual(roll.slice(0, 2));
        expect(roll[3]).toBe(roll[1]);
        expect(roll[0]).toBeGreaterThan(green[0]);
        expect(isInside([...flight, ...roll, pin[0] + 13, pin[1] - FLAG_HEIGHT], size)).toBe(true);
      }),
    );
  });
});
