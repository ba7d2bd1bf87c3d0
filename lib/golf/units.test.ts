import { toShown, toStored, unitOf } from './units';

test.each([
  ['a mile in yards', 'yards', 1760, 1609.344],
  ['a mile in feet', 'feet', 5280, 1609.344],
  ['a yard in inches', 'inches', 36, 91.44],
  ['a mile a minute', 'mph', 60, 96.56064],
])('%s converts by the international yard', (_, measure, imperial, metric) => {
  const unit = unitOf(measure, 'metric');
  expect(toShown(imperial, unit, 0.00001)).toBe(metric);
  expect(toStored(metric, unit)).toBe(imperial);
});
