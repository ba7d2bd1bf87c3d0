import * as fc from 'fast-check';

import { planApproach } from '@/lib/golf/approach';
import { anyApproach } from '@/test-support/arbitraries';
import { BAG } from '@/test-support/samples';
import { anySize, isInside } from '@/test-support/sketches';

import { FLAG_HEIGHT, sketchApproach, spanFor } from './approach-sketch';

const SHOT = { frontYd: 140, pinYd: 150, elevationYd: 0, slopePct: 0, stimp: 10 };

function sketchOf(shot, size = { width: 328, height: 96 }, spanYd?) {
  const plan = { ...shot, ...planApproach(shot, BAG) };
  return sketchApproach(plan, size, spanYd ?? spanFor(plan));
}

test('it is 30 points and a roll, inside the picture with its flag', () => {
  fc.assert(
    fc.property(anyApproach, anySize, (shot, size) => {
      const { flight, roll, pin, green } = sketchOf(shot, size);
      expect(flight).toHaveLength(60);
      expect(flight.slice(-2)).toEqual(roll.slice(0, 2).map((each) => expect.closeTo(each)));
      if (!planApproach(shot, BAG).outOfRange) expect(roll[0]).toBeGreaterThan(green[0]);
      expect(isInside([...flight, ...roll, pin[0] + 13, pin[1] - FLAG_HEIGHT], size)).toBe(true);
    }),
    { numRuns: 3000 },
  );
});

test('every step of stimp and of slope draws another roll', () => {
  const changes = [
    ...[6, 7, 8, 9, 11, 12, 13, 14, 15].map((stimp) => ({ stimp })),
    ...[-6, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5, 6].map((slopePct) => ({ slopePct })),
  ];
  const rolls = changes.map((change) => sketchOf({ ...SHOT, ...change }).roll.join());
  expect(new Set(rolls).size).toBe(changes.length);
});

test('on a downslope the ball runs down the green and past the flag', () => {
  const { roll, pin } = sketchOf({ ...SHOT, slopePct: -4 });
  expect(roll[2]).toBeGreaterThan(pin[0]);
  expect(roll[3]).toBeGreaterThan(roll[1] + 3);
});

test('out of range, it lands where the longest club does', () => {
  const landing = (frontYd, pinYd) => sketchOf({ ...SHOT, frontYd, pinYd }, undefined, 350).roll[0];
  expect(landing(280, 300)).toBe(landing(158, 170));
});
