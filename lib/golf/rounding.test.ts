import { roundTo } from './rounding';

test.each([
  [2.5, 1, 3],
  [-2.5, 1, -3],
  [0.25, 0.5, 0.5],
  [1.005, 0.01, 1.01],
  [34.75, 0.1, 34.8],
  [0.35 / 0.1, 1, 4],
  [-0.2, 1, 0],
])('%d to the nearest %d is %d', (value, step, rounded) => {
  expect(roundTo(value, step)).toBe(rounded);
});
