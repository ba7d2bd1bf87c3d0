import {
  aimAtCup,
  aimHeadline,
  fingerWords,
  handDistanceWords,
  scaledBreakWords,
  sideLabels,
} from './putt-words';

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

test('fingers stop at four, and say where to hold the hand', () => {
  const segment = { lengthPct: 100, direction: 'left', breakIn: 60 };
  expect(plain(fingerWords(segment, 15))).toBe('4 fingers, left of the cup');
  expect(plain(fingerWords(segment, 10))).toBe('More than 4 fingers, left of the cup');
  expect(handDistanceWords(12, 'imperial')).toContain('7½ in');
});

test('the hand swaps toe and heel, and never the high side', () => {
  expect(sideLabels('right', 'right', 'right')).toEqual(['High side', 'Toe side']);
  expect(sideLabels('right', 'right', 'left')).toEqual(['High side', 'Heel side']);
  expect(sideLabels('left', 'right', 'left')).toEqual(['Low side', 'Toe side']);
});
