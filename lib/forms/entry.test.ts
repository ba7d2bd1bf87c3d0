import { RANGES } from '@/lib/golf/ranges';
import { toShown, UNIT_SYSTEMS, unitOf } from '@/lib/golf/units';

import { lengthProblem, readTyped, stepFrom, thumbValues } from './entry';

const EVERY_FIELD = Object.entries(RANGES).flatMap(([name, range]) =>
  UNIT_SYSTEMS.map((units) => [name, units, range]),
);

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  ['.5', 0.5],
  [',5', 0.5],
  [' 2.5 ', 2.5],
  ['+2', 2],
  ['−2', -2],
  ['-2', -2],
  ['– 2', -2],
  ['2.', 2],
  ['02', 2],
  ['-0', 0],
  ['2½', 2.5],
  ['2 1/2', 2.5],
  ['½', 0.5],
  ['0,125', 0.125],
  ['12 yd', 12],
  ['12yds', 12],
  ['12 Yards', 12],
  ['12 yd.', 12],
  ['１２．５', 12.5],
  ['٢٫٥', 2.5],
  ['१२', 12],
  ['\u00A012\u200B', 12],
])('%j reads as %d', (text, value) => {
  expect(readTyped(text, RANGES.elevationYd, 'imperial')).toBe(value);
});

test.each([
  ['', 'Enter a number'],
  ['  ', 'Enter a number'],
  ['1,000', 'decimal or thousands'],
  ['31', 'Enter −30 to 30 yd'],
  ['9'.repeat(100_000), 'too long'],
  ...[
    '2.5.1',
    '2.5.',
    '2,5,1',
    '12abc',
    '1e3',
    '0x10',
    '-',
    '.',
    '--2',
    '1 2',
    '12 mph',
    '6 steps',
    '2²',
    '11/2',
    'Infinity',
  ].map((text) => [text, 'Enter one number, in yd']),
])('bad input %# is kept, with a message', (text, message) => {
  expect(readTyped(text, RANGES.elevationYd, 'imperial')).toEqual({
    text,
    problem: expect.stringContaining(message),
  });
});

test.each([
  ['6 steps', 'steps', 6],
  ['6½ paces', 'steps', 6.5],
  ['30 ft', 'elevationYd', 10],
  ['-30 feet', 'elevationYd', -10],
  ['91.44 m', 'pinYd', 100],
  ['100 yds', 'pinYd', 100],
  ['2 ft', 'breakIn', 24],
  ['25,4 centimetres', 'breakIn', 10],
  ['30"', 'stepLengthFt', 2.5],
  ['2\'6"', 'stepLengthFt', 2.5],
  ['2 ft 6 in', 'stepLengthFt', 2.5],
  ['76.2cm', 'stepLengthFt', 2.5],
  ['16.09344 km/h', 'windMph', 10],
  ['10 MPH', 'windMph', 10],
])('%j as %s is stored as %d, whichever units are showing', (text, field, stored) => {
  for (const units of UNIT_SYSTEMS) expect(readTyped(text, RANGES[field], units)).toBe(stored);
});

test('a number with no sign keeps the direction showing, and a sign overrides it', () => {
  const typed = (text) => readTyped(text, RANGES.slopePct, 'imperial', -1);
  expect([typed('3'), typed('+3'), typed('-3'), typed('0')]).toEqual([-3, 3, -3, 0]);
});

test('steps come in halves, and segment lengths in wholes', () => {
  expect(readTyped('6.3', RANGES.steps, 'imperial').problem).toBe('Use wholes or halves');
  expect(readTyped('33.5', RANGES.lengthPct, 'imperial').problem).toBe('Use a whole number');
});

test('metric input is stored imperial, and stimp never converts', () => {
  expect(readTyped('91,44', RANGES.pinYd, 'metric')).toBe(100);
  expect(readTyped('25.4 cm', RANGES.breakIn, 'metric')).toBe(10);
  expect(readTyped('11', RANGES.stimp, 'metric')).toBe(11);
});

test.each(EVERY_FIELD)('%s in %s accepts each end as its message shows it', (_, units, range) => {
  const [, min, max] = /^Enter (\S+) to ([\d.]+)/.exec(readTyped('9999', range, units).problem);
  expect([readTyped(min, range, units), readTyped(max, range, units)]).toEqual([
    range.min,
    range.max,
  ]);
});

test.each(EVERY_FIELD)('%s in %s accepts every thumb value typed back', (_, units, range) => {
  const values = thumbValues(range, units);
  const shown = values.map((value) => String(toShown(value, unitOf(range.measure, units))));
  expect(shown.map((text) => readTyped(text, range, units))).toEqual(values);
  expect(new Set(shown).size).toBe(values.length);
});

test('a thumb step lands on a round figure and stops at the end', () => {
  expect(stepFrom(152, 1, RANGES.distanceYd, 'imperial')).toBe(155);
  expect(stepFrom(152, -1, RANGES.distanceYd, 'imperial')).toBe(150);
  expect(stepFrom(100, 1, RANGES.pinYd, 'metric') * 0.9144).toBeCloseTo(92);
  expect(stepFrom(400, 1, RANGES.pinYd, 'metric')).toBe(400);
});

test('an emoji counts as one character', () => {
  expect(lengthProblem('😀'.repeat(500), 500)).toBeUndefined();
  expect(lengthProblem('😀'.repeat(502), 500)).toBe('Shorten this by 2 characters');
});
