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
  await golfer.tap('Read by slope');
  await golfer.type({ Steps: 4, Slope: -1, 'Side slope': 2 });
  await look('putt-by-slope');
  await golfer.tap('Read in inches');
  await golfer.tap('Add segment');
  await golfer.tap('Add segment');
  await golfer.choose('Segment 2 side to aim', /^Aim left/);
  await golfer.type({
    Steps: 40,
    'Segment 1 break': 40,
    'Segment 2 break': 60,
    'Segment 3 break': 45,
  });
  await look('putt-triple');
  await golfer.tap('Calculate');
  await look('putt-triple-read');
};
