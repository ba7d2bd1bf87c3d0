import * as fc from 'fast-check';

import { anyRead, byBreak, bySlope, readOf } from '@/test-support/putts';

import { aimAtCup, aimHeadline, fingerWords, scaledBreakWords, sideLabels } from './putt-words';
import { groundLines } from './segment-words';

const plain = (text) => text.replaceAll('\u00A0', ' ');

test.each([
  [1, 'Inside right edge'],
  [1.74, 'Inside right edge'],
  [1.75, 'Right edge'],
  [2.62, 'Right edge'],
  [2.625, '1 in outside right edge'],
  [4.25, '2 in outside right edge · ½ cup'],
  [6, '4 in outside right edge · 1 cup'],
  [9, '7 in outside right edge · 1½ cups'],
])('%d in is %s', (aimIn, words) => {
  expect(plain(aimAtCup({ aimIn, aimSide: 'right' }, 'imperial'))).toBe(words);
});

test('the aim reads in either units', () => {
  expect(aimHeadline({ aimIn: 7.4, aimSide: 'left' }, 'imperial')).toBe('7½ in left');
  expect(aimHeadline({ aimIn: 10, aimSide: 'left' }, 'metric')).toBe('25 cm left');
  expect(aimHeadline({ aimIn: 0.5, aimSide: 'straight' }, 'metric')).toBe('Straight');
});

test('stimp’s effect on the break is spelled out', () => {
  expect(scaledBreakWords(10, 13, 'imperial')).toBe('10 in → 13 in at stimp 13');
  expect(scaledBreakWords(10, 10, 'imperial')).toBeNull();
});

test('a solved lag is given in feet and steps, and an entered break stays in inches', () => {
  const lag = readOf(bySlope([[100, -1, 3]], { steps: 40 / 3, stimp: 11 }));
  expect(aimHeadline(lag, 'imperial')).toBe('9.6 ft right');
  expect(aimHeadline(lag, 'metric')).toBe('2.9 m right');
  expect(plain(aimAtCup(lag, 'imperial'))).toBe('About 3 steps to the right');
  expect(aimHeadline(readOf(byBreak([[100, -60]], { stimp: 15 })), 'imperial')).toBe('90 in left');
});

test.each([
  [bySlope([[100, 0, 2]]), '2 fingers, right of the cup', '15 in'],
  [byBreak([[100, -60]], { stimp: 12 }), '4 fingers, left of the cup', '7½ in'],
  [byBreak([[100, 6]], { steps: 10 }), '½ finger, right of the cup', '23 in'],
  [byBreak([[100, 3]], { steps: 10 }), 'Under ½ finger', 'by eye'],
  [byBreak([[100, 60]], { steps: 2 }), 'More than 4 fingers', 'by eye'],
  [byBreak([[100, 0]]), 'No fingers', 'center'],
])('finger instruction %#', (values, count, how) => {
  const words = fingerWords(readOf(values), 'imperial');
  expect([plain(words.count), words.how]).toEqual([count, expect.stringContaining(how)]);
});

test('the one finger instruction covers the aim, on its side, with a hand that can be held', () => {
  const figure = (text) => Number(text.match(/[\d½]+/)[0].replace('½', '.5'));
  fc.assert(
    fc.property(anyRead, (putt) => {
      const { count, how } = fingerWords(putt, 'imperial');
      const covered = (fingers, handIn) => (fingers * 0.75 * 12 * putt.measuredFt) / handIn;
      const canCover = putt.aimIn >= Math.max(1, covered(0.5, 24)) && putt.aimIn <= covered(4, 6);
      expect(groundLines(putt, 'imperial').join()).not.toContain('of the cup');
      expect(count.endsWith(`${putt.aimSide} of the cup`)).toBe(canCover);
      if (!canCover) return;
      expect(Math.abs(figure(how) - 15)).toBeLessThanOrEqual(9);
      expect(Math.abs(covered(figure(count), figure(how)) / putt.aimIn - 1)).toBeLessThan(0.051);
    }),
  );
});

test('each segment is described, and one step is not “1 steps”', () => {
  const lines = (values) => groundLines(readOf(values), 'imperial').map(plain);
  expect(lines(byBreak([[100, 0]], { steps: 1 }))).toEqual(['1 step · Flat · stimp 10']);
  expect(
    lines(
      bySlope(
        [
          [50, 0, 2],
          [50, 1, -5],
        ],
        { steps: 6 },
      ),
    ).slice(0, 2),
  ).toEqual([
    'First 9 ft · curves left · 2 fingers · flat',
    'Last 9 ft · curves right · more than 4 fingers · 1% uphill',
  ]);
});

test('the hand swaps toe and heel, and never the high side', () => {
  const putt = readOf(byBreak([[100, 6]]));
  expect(sideLabels('right', putt, 'right')).toEqual(['High side', 'Toe side']);
  expect(sideLabels('right', putt, 'left')).toEqual(['High side', 'Heel side']);
  expect(sideLabels('left', putt, 'left')).toEqual(['Low side', 'Toe side']);
});

describe.each([
  ['break', (halves) => byBreak(halves.map((inches) => [50, inches]))],
  ['slope', (halves) => bySlope(halves.map((percent) => [50, 0, percent]))],
])('read by %s', (_, read) => {
  test.each([
    [4, 1, ['High side', 'Toe side']],
    [-4, 0, ['Low side', 'Toe side']],
    [-1, 4, ['Toe side']],
    [0, 0, ['Toe side']],
  ])('a side is high or low only if it is all the way: %d then %d', (first, last, labels) => {
    expect(sideLabels('right', readOf(read([first, last])), 'right')).toEqual(labels);
  });
});
