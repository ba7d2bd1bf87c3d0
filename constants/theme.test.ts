import { colors } from './theme';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

// The browser's contrast check cannot see through a drawing, and asks only 4.5 of an answer.
test.each([
  ['pine', 'page', 7],
  ['text', 'page', 7],
  ['pine', 'turf', 4.5],
  ['second', 'turf', 4.5],
  ['second', 'hairline', 4.5],
  ['outline', 'page', 3],
])('%s on %s has a contrast of %d or more', (dark, light, ratio) => {
  expect(
    (luminance(colors[light]) + 0.05) / (luminance(colors[dark]) + 0.05),
  ).toBeGreaterThanOrEqual(ratio);
});
