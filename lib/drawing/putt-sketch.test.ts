import * as fc from 'fast-check';

import { readPutt } from '@/lib/golf/putt';
import { anyPutt } from '@/test-support/arbitraries';
import { anySize, isInside, xs } from '@/test-support/sketches';

import { sketchPutt } from './putt-sketch';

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
