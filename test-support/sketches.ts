import * as fc from 'fast-check';

export const anySize = fc.record({
  width: fc.integer({ min: 72, max: 448 }),
  height: fc.integer({ min: 64, max: 340 }),
});
export const xs = (points) => points.filter((_, i) => i % 2 === 0);
export const ys = (points) => points.filter((_, i) => i % 2 === 1);
export const isInside = (points, { width, height }) =>
  xs(points).every((x) => x >= 0 && x <= width) && ys(points).every((y) => y >= 0 && y <= height);
