import type { Tour } from './scene';

export const tourGreen: Tour = async (golfer, look) => {
  await golfer.open('Putt');
  await golfer.tap('Next putt');
  await golfer.tap(/^Stimp/);
  await golfer.type({ Stimp: 12 });
  await look('stimp-sheet');
  await golfer.tap('Done');
};
