import * as fc from 'fast-check';

import { planApproach } from '@/lib/golf/approach';
import { readPutt } from '@/lib/golf/putt';
import { anyApproach, anyPutt } from '@/test-support/arbitraries';
import { BAG } from '@/test-support/samples';

import { FLAG_HEIGHT, sketchApproach, spanFor } from './approach-sketch';
import { sketchPutt } from './putt-sketch';

const anySize = fc.record({
  width: fc.integer({ min: 72, max: 448 }),
  height: fc.integer({ min: 64, max: 340 }),
});
const xs = (points) => points.filter((_, i) => i % 2 === 0);
const ys = (points) => points.filter((_, i) => i % 2 === 1);
const isInside = (points, { width, height }) =>
  xs(points).every((x) => x >= 0 && x <= width) && ys(points).every((y) => y >= 0 && y <= height);

describe('the putt', () => {
  const sketchOf = (putt, size) => sketchPutt({ ...readPutt(putt), stimp: putt.stimp }, size);

  test('stays in the picture, ends in the cup, and aims where the words say', () => {
    fc.assert(
      fc.property(anyPutt, anySize, (putt, size) => {
        const { line, aim, cup, marks } = sketchOf(putt, size);
        const { aimIn, aimSide } = readPutt(putt);
        expect(isInside([...line, ...aim, ...marks], size)).toBe(true);
        expect(line.slice(-2)).toEqual([expect.closeTo(cup[0]), expect.closeTo(cup[1])]);
        expect(Math.sign(aim[0] - cup[0])).toBe({ left: -1, straight: 0, right: 1 }[aimSide]);
        expect(Math.abs(aim[0] - cup[0]) > cup[2]).toBe(aimIn > 2.125);
      }),
    );
  });

  test('is an S when two breaks cancel', () => {
    const segments = ['left', 'right'].map((direction) => ({
      lengthPct: 50,
      direction,
      breakIn: 4,
    }));
    const putt = {
      steps: 10,
      stepLengthFt: 3,
      stimp: 10,
      slopePct: 0,
      segments,
      calibration: null,
    };
    const across = xs(sketchOf(putt, { width: 300, height: 300 }).line);
    expect(Math.min(...across.slice(0, 16))).toBeLessThan(143);
    expect(Math.max(...across.slice(16))).toBeGreaterThan(157);
  });
});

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
