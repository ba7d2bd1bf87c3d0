import type { Tour } from './scene';

export const tourPutt: Tour = async (golfer, look) => {
  await golfer.open('Putt');
  await golfer.type({ Steps: 6, Slope: 2, Break: 9 });
  await look('putt');
  await golfer.tap('Calculate');
  await look('putt-read');
  await golfer.tap('Save');
  await golfer.type({ Note: '7th green, died at the hole' });
  await look('note-sheet');
  await golfer.finishSheet('Save');

  await golfer.tap('Next putt');
  await golfer.setStimp(12);
  await golfer.type({ Steps: '2.5.1' });
  await look('putt-bad-input');
  await golfer.choose('Read', 'By slope');
  await golfer.type({ Steps: 4, Slope: -1, 'Side slope': 2 });
  await look('putt-by-slope');
  await golfer.type({ Slope: -5, 'Side slope': 5 });
  await look('putt-too-steep');
  await golfer.type({ Steps: 13.5, Slope: -1.5, 'Side slope': 3 });
  await look('putt-lag');

  await golfer.type({ Slope: 0, 'Side slope': 2 });
  await golfer.tap('Add segment');
  await golfer.type({ 'Segment 2 slope': 5 });
  await golfer.tap('Add segment');
  await golfer.choose('Segment 3 side to aim', /^Aim left/);
  await golfer.type({ 'Segment 3 slope': -1, 'Segment 3 side slope': 3 });
  await look('putt-triple');
  await golfer.tap('Calculate');
  await look('putt-triple-read');
  await golfer.tap('Adjust');
  await golfer.choose('Read', 'By break');
  await golfer.choose('Segment', /^Segment 1/);
  await golfer.type({ 'Segment 1 break': 45 });
  await look('putt-triple-by-break');
};
