import * as fc from 'fast-check';

import { anyRead, byBreak, bySlope, readOf } from '@/test-support/putts';
import { anySize, isInside, xs, ys } from '@/test-support/sketches';

import { sketchPutt } from './putt-sketch';

const LINE_WIDTH = 3;
const SIZE = { width: 300, height: 300 };

/** How far the line moves right for each pixel toward the cup, step by step. */
function leans(line) {
  const [x, y] = [xs(line), ys(line)];
  return x.slice(1).map((_, i) => (x[i + 1] - x[i]) / (y[i] - y[i + 1]));
}

test('the putt stays in the picture, ends in the cup, and aims where the words say', () => {
  fc.assert(
    fc.property(anyRead, anySize, (putt, size) => {
      const { line, aim, cup, seconds } = sketchPutt(putt, size);
      expect(isInside([...line, ...aim], size)).toBe(true);
      expect(line.slice(-2)).toEqual([expect.closeTo(cup.x, 1), expect.closeTo(cup.y, 1)]);
      expect(seconds).toEqual([...new Set(seconds)].sort((a, b) => a - b));
      if (putt.aimSide === 'straight')
        expect(Math.abs(aim[0] - cup.x)).toBeLessThan(cup.radius / 2);
      else expect(aim[0] > cup.x ? 'right' : 'left').toBe(putt.aimSide);
    }),
  );
});

test('the ball leaves along the start line', () => {
  fc.assert(
    fc.property(anyRead, (putt) => {
      const { line, aim } = sketchPutt(putt, SIZE);
      const [ballX, ballY, x, y] = line;
      const [towardX, towardY] = [aim[0] - ballX, aim[1] - ballY];
      const off = ((x - ballX) * towardY - (y - ballY) * towardX) / Math.hypot(towardX, towardY);
      expect(Math.abs(off)).toBeLessThan(LINE_WIDTH);
    }),
  );
});

// Uphill also bends a ball that is crossing it, so the side slopes are tried alone.
test('the ball bends only toward each segment’s low side', () => {
  const sides = fc.array(fc.integer({ min: -5, max: 5 }), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(sides, fc.integer({ min: 1, max: 30 }), fc.boolean(), (all, steps, isBySlope) => {
      const lengths = [[100], [50, 50], [25, 50, 25]][all.length - 1];
      const values = isBySlope
        ? bySlope(all.map((side, i) => [lengths[i], 0, side]))
        : byBreak(all.map((side, i) => [lengths[i], 10 * side]));
      const { line, bands } = sketchPutt(readOf({ ...values, steps }), SIZE);
      const [lean, y] = [leans(line), ys(line)];
      bands.forEach(({ top, bottom }, index) => {
        const turns = lean
          .slice(1)
          .map((after, i) => Math.sign(Math.round((lean[i] - after) * 1e6)) + 0)
          .filter((_, i) => y[i] <= bottom + 0.01 && y[i + 2] >= top - 0.01);
        expect(new Set(turns)).toEqual(new Set([Math.sign(all[index])]));
      });
    }),
  );
});

test('half right 2% and half left 3% starts left of the cup, as its headline says', () => {
  const putt = readOf(
    bySlope(
      [
        [50, 0, 2],
        [50, 0, -3],
      ],
      { steps: 6 },
    ),
  );
  const { line, cup } = sketchPutt(putt, SIZE);
  expect(putt.aimSide).toBe('left');
  expect(Math.max(...xs(line).slice(1, -1))).toBeLessThan(cup.x);
});

test.each([
  [2, false],
  [3, true],
  [60, true],
])('an aim of %d in is drawn outside the cup: %s', (inches, isOutside) => {
  const { aim, cup } = sketchPutt(readOf(byBreak([[100, inches]])), SIZE);
  expect(aim[0] - cup.x > cup.radius).toBe(isOutside);
});

test('each segment’s arrows point down its own slope', () => {
  const putt = readOf(
    bySlope([
      [30, 2, 2],
      [30, 0, 0],
      [40, -1, -3],
    ]),
  );
  const falls = sketchPutt(putt, SIZE).bands.map(({ arrows }) => {
    const [x0 = 0, y0 = 0, x1 = 0, y1 = 0] = (arrows.match(/-?[\d.]+/g) ?? []).map(Number);
    return { right: Math.sign(x1 - x0), towardCup: Math.sign(y0 - y1) };
  });
  expect(falls).toEqual([
    { right: -1, towardCup: -1 },
    { right: 0, towardCup: 0 },
    { right: 1, towardCup: 1 },
  ]);
});
